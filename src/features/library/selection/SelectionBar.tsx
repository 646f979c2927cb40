import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { SongSummary } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { useHardwareBack } from "@/src/components/layout/use-hardware-back";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { SelectionActions } from "./SelectionActions";

interface SelectionBarProps {
  readonly checkedSongIds: ReadonlySet<string>;
  /** The songs that match the search and filters. */
  readonly visibleSongs: readonly SongSummary[];
  readonly onChange: (checkedSongIds: ReadonlySet<string>) => void;
  readonly onClose: () => void;
}

/** The height of the header that the bar replaces, so that the list stays under a held finger. */
const BAR_HEIGHT = 88;

/** The Library's header in selection mode. */
export function SelectionBar({
  checkedSongIds,
  visibleSongs,
  onChange,
  onClose,
}: SelectionBarProps): ReactNode {
  const { t } = useLingui();
  useHardwareBack(onClose);
  const songCount = checkedSongIds.size;
  const countText = t`${plural(songCount, { one: "# selected", other: "# selected" })}`;
  const visibleSongIds = visibleSongs.map(({ id }) => id);
  const areAllChecked = visibleSongIds.every((songId) => checkedSongIds.has(songId));
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t`Stop selecting`} onPress={onClose} />
      <Text
        role="heading"
        aria-live="polite"
        variant="title"
        color="textStrong"
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {countText}
      </Text>
      <VoiceOverAnnouncement speaksOnMount text={countText} />
      <IconButton
        icon="check-all"
        variant={areAllChecked ? "tonal" : "plain"}
        label={areAllChecked ? t`Deselect all` : t`Select all`}
        onPress={() =>
          onChange(new Set(areAllChecked ? [] : [...checkedSongIds, ...visibleSongIds]))
        }
      />
      <SelectionActions songIds={[...checkedSongIds]} onFinished={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  count: { flex: 1 },
});
