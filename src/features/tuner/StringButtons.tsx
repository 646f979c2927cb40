import { useLingui } from "@lingui/react/macro";
import { parseMidiNote } from "@worship/core/music/pitch";
import { PRESSED_SCALES, RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface StringButtonsProps {
  /** Note names such as `"E2"`. */
  readonly strings: readonly string[];
  readonly activeNote: number | null;
  readonly onPress: (note: number) => void;
}

export function StringButtons({ strings, activeNote, onPress }: StringButtonsProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {strings.map((noteName) => {
          const note = parseMidiNote(noteName);
          const isActive = note === activeNote;
          return (
            <Touchable
              key={noteName}
              aria-label={t`Play the tone ${noteName}`}
              pressedScale={PRESSED_SCALES.icon}
              style={[styles.string, isActive && styles.activeString]}
              onPress={() => onPress(note)}
            >
              <Text
                variant="bodyStrong"
                color={isActive ? "onPrimary" : "text"}
                maxFontSizeMultiplier={1.5}
              >
                {noteName}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Text
        variant="supporting"
        color="textMuted"
        maxFontSizeMultiplier={1.5}
      >{t`Tap to hear a tone`}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { alignItems: "center", gap: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
  string: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.tonal,
  },
  activeString: { backgroundColor: colors.primary },
}));
