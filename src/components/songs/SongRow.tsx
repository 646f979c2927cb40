import type { SongSummary } from "@worship/core/songs/song";
import { RADII, SPACING } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { playHaptic } from "@/lib/device/haptics";
import { prefetchSong } from "@/lib/songs/prefetch-song";
import { useDatabase } from "@/lib/storage/use-database";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { KeyBadge } from "./KeyBadge";

interface SongRowProps {
  readonly song: SongSummary;
  readonly isSelected: boolean;
  /** Makes the row a checkbox, unless undefined. */
  readonly isChecked?: boolean;
  readonly onPress: (songId: string) => void;
  readonly onLongPress?: (songId: string) => void;
}

export const SongRow = memo(function SongRow({
  song,
  isSelected,
  isChecked,
  onPress,
  onLongPress,
}: SongRowProps): ReactNode {
  const styles = useStyles();
  const database = useDatabase();
  const details = [song.hymnNumber, song.artist].filter(Boolean).join(" · ");
  const isCheckbox = isChecked !== undefined;
  const handleLongPress = (): void => {
    playHaptic("longPress");
    onLongPress?.(song.id);
  };
  return (
    <Touchable
      testID="song-row"
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isChecked}
      accessibilityState={{ selected: isSelected }}
      onPressIn={isCheckbox ? undefined : () => prefetchSong(database, song.id)}
      onPress={() => onPress(song.id)}
      onLongPress={onLongPress && handleLongPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {isCheckbox && <Icon name={isChecked ? "checkbox-marked" : "checkbox-blank-outline"} />}
      <View style={styles.texts}>
        <Text variant="title" color="textStrong" numberOfLines={3}>
          {song.title}
        </Text>
        {details ? (
          <Text variant="supporting" color="textMuted" numberOfLines={1}>
            {details}
          </Text>
        ) : null}
      </View>
      <KeyBadge keyName={song.key} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.row,
  },
  selected: { backgroundColor: colors.tonal },
  texts: { flex: 1 },
}));
