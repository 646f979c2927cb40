import { SEMITONES_PER_OCTAVE, wrapPitchClass } from "@worship/core/music/note";
import {
  getKeyCenter,
  getNoteName,
  isBlackKey,
  MIDDLE_C,
  WHITE_KEYS_PER_OCTAVE,
} from "@worship/core/music/pitch";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface OnScreenKeysProps {
  /** Notes of any octave are shown on the key of their pitch class. */
  readonly soundingNotes: readonly number[];
  readonly onToggle: (note: number) => void;
}

const KEY_WIDTH_PERCENT = 100 / WHITE_KEYS_PER_OCTAVE;
const PITCH_CLASSES = Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) => pitchClass);

/** One octave of latching keys. A black key's touch target is as wide as a white key. */
export function OnScreenKeys({ soundingNotes, onToggle }: OnScreenKeysProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keyboard}>
      {PITCH_CLASSES.map((pitchClass) => {
        const isBlack = isBlackKey(pitchClass);
        const isSounding = soundingNotes.some((note) => wrapPitchClass(note) === pitchClass);
        const left = `${(getKeyCenter(pitchClass) - 0.5) * KEY_WIDTH_PERCENT}%` as const;
        return (
          <Touchable
            key={pitchClass}
            role="checkbox"
            aria-checked={isSounding}
            aria-label={getNoteName(pitchClass)}
            pressedScale={1}
            style={[styles.target, isBlack && styles.blackTarget, { left }]}
            onPress={() => onToggle(MIDDLE_C + pitchClass)}
          >
            <View
              style={[styles.key, isBlack && styles.blackKey, isSounding && styles.soundingKey]}
            >
              {isSounding && <Icon name="circle" color="blackKey" size={12} />}
              <Text
                variant="label"
                color={isBlack && !isSounding ? "whiteKey" : "blackKey"}
                maxFontSizeMultiplier={1.3}
              >
                {getNoteName(pitchClass)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keyboard: { height: 156 },
  target: { position: "absolute", top: 0, width: `${KEY_WIDTH_PERCENT}%`, height: "100%" },
  blackTarget: { zIndex: 1, height: "56%", paddingHorizontal: 6 },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderBottomLeftRadius: RADII.chip,
    borderBottomRightRadius: RADII.chip,
    backgroundColor: colors.whiteKey,
  },
  blackKey: { backgroundColor: colors.blackKey },
  soundingKey: { backgroundColor: colors.gold },
}));
