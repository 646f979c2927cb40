import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

export function SongHeading({ song }: { song: Song }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { tempo } = song;
  const details = [song.artist, tempo && t`${tempo} BPM`, song.timeSig].filter(Boolean).join(" · ");
  return (
    <View style={styles.heading}>
      {song.hymnNumber ? (
        <Text variant="eyebrow" color="accent">
          {song.hymnNumber}
        </Text>
      ) : null}
      <Text role="heading" variant="screenTitle" color="textStrong">
        {song.title}
      </Text>
      {details ? (
        <Text variant="supporting" color="textMuted">
          {details}
        </Text>
      ) : null}
      {song.tags.length > 0 && (
        <View style={styles.tags}>
          {song.tags.map((tag) => (
            <Text key={tag} variant="label" style={styles.tag}>
              {tag}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: SPACING.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
  tag: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.row,
    overflow: "hidden",
    backgroundColor: colors.tonal,
  },
}));
