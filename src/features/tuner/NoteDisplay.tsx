import { useLingui } from "@lingui/react/macro";
import { LOCK_TOLERANCE_CENTS, type TunerReading } from "@worship/core/audio/note-tuner";
import type { Tuning } from "@worship/core/audio/tunings";
import { getNoteName, getOctave, parseMidiNote } from "@worship/core/music/pitch";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { DebouncedAnnouncement } from "./DebouncedAnnouncement";
import { formatCents } from "./format-cents";
import { StrobeBand } from "./StrobeBand";

interface NoteDisplayProps {
  readonly reading: TunerReading | null;
  readonly tuning: Tuning;
  readonly isPlayingTone: boolean;
}

/** The note name's font size as a fraction of the window height. */
const NOTE_SIZE_FRACTION = 0.2;
/** Larger text would push the strobe off a phone's screen. */
const MAX_FONT_SCALE = 1.3;

export function NoteDisplay({ reading, tuning, isPlayingTone }: NoteDisplayProps): ReactNode {
  const { t } = useLingui();
  const fontSize = Math.round(useWindowDimensions().height * NOTE_SIZE_FRACTION);
  const lineHeight = Math.round(1.15 * fontSize);
  const stringName = tuning.strings.find((name) => parseMidiNote(name) === reading?.targetNote);
  const noteName = reading && (stringName?.slice(0, -1) ?? getNoteName(reading.targetNote));

  function getAdvice(): { icon: IconName | null; text: string } {
    if (isPlayingTone) return { icon: null, text: t`Listen to the tone` };
    if (!reading) return { icon: null, text: t`Play one note` };
    if (reading.isLocked) return { icon: "check-circle", text: t`In tune` };
    if (Math.abs(reading.cents) < LOCK_TOLERANCE_CENTS)
      return { icon: null, text: t`Hold it there` };
    return reading.cents < 0
      ? { icon: "arrow-up-bold", text: t`Tighten` }
      : { icon: "arrow-down-bold", text: t`Loosen` };
  }

  function describeReading({ cents: exactCents, frequencyHz }: TunerReading): string {
    const cents = formatCents(exactCents);
    const frequency = frequencyHz.toFixed(1);
    const measurement = t`${cents} cents · ${frequency} Hz`;
    return stringName || tuning.strings.length === 0
      ? measurement
      : t`${measurement} · not an open string`;
  }

  const advice = getAdvice();
  return (
    <View style={styles.display}>
      <DebouncedAnnouncement text={noteName ? `${noteName}. ${advice.text}` : ""} />
      <View style={styles.readout}>
        <View style={[styles.note, { height: lineHeight }]}>
          {reading ? (
            <>
              <Text
                testID="tuner-note"
                variant="hero"
                color="textStrong"
                allowFontScaling={false}
                style={{ fontSize, lineHeight }}
              >
                {noteName}
              </Text>
              <Text
                variant="hero"
                color="textMuted"
                allowFontScaling={false}
                style={{ marginTop: fontSize / 2 }}
              >
                {getOctave(reading.targetNote)}
              </Text>
            </>
          ) : (
            <Icon
              name={isPlayingTone ? "volume-high" : "microphone-outline"}
              color="gold"
              size={fontSize / 2}
            />
          )}
        </View>
        <View style={styles.advice}>
          {advice.icon && <Icon name={advice.icon} color="accent" size={32} />}
          <Text
            aria-live="polite"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centered}
          >
            {advice.text}
          </Text>
        </View>
        <Text
          testID="tuner-cents"
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color="textMuted"
          style={[styles.centered, styles.figures]}
        >
          {reading ? describeReading(reading) : " "}
        </Text>
      </View>
      <StrobeBand cents={reading?.cents ?? null} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { gap: SPACING.md },
  readout: { alignItems: "center", gap: SPACING.xs },
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  advice: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  centered: { flexShrink: 1, textAlign: "center" },
  figures: { minHeight: SPACING.xl, fontVariant: ["tabular-nums"] },
});
