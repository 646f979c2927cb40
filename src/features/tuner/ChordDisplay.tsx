import { useLingui } from "@lingui/react/macro";
import type { RecognizedChord } from "@worship/core/audio/chord-recognizer";
import type { TunerInstrument } from "@worship/core/audio/tunings";
import { formatChord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { createChord } from "@worship/core/music/identify-chord";
import type { Instrument } from "@worship/core/music/instruments";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChordDiagram } from "@/src/components/diagrams/ChordDiagram";
import { EmptyState } from "@/src/components/states/EmptyState";
import { Text } from "@/src/components/text/Text";
import { DebouncedAnnouncement } from "./DebouncedAnnouncement";
import type { TunerSetup } from "./use-tuner-settings";

const DIAGRAM_WIDTH = 220;
const FRETBOARD_INSTRUMENTS: Partial<Record<TunerInstrument, Instrument>> = {
  guitar: "guitar",
  twelveString: "guitar",
  bass: "bass",
  ukulele: "ukulele",
  mandolin: "mandolin",
};

/** Fretboard diagrams assume standard tuning, so any other setup shows piano keys. */
function getDiagramInstrument({ instrument, tuning }: TunerSetup): Instrument {
  const hasStandardShapes = tuning.id === "standard" || tuning.id === "lowG";
  return (hasStandardShapes && FRETBOARD_INSTRUMENTS[instrument]) || "piano";
}

export function ChordDisplay({
  recognized,
  setup,
}: {
  recognized: RecognizedChord | null;
  setup: TunerSetup;
}): ReactNode {
  const { t } = useLingui();
  if (!recognized) {
    return (
      <EmptyState
        icon="guitar-pick-outline"
        title={t`Strum a chord`}
        message={t`Let every string ring. Major, minor, seventh and sus4 chords are named.`}
      />
    );
  }
  const chord = createChord(recognized.rootPitchClass, recognized.suffix);
  return (
    <View style={styles.display}>
      <DebouncedAnnouncement text={formatChord(chord)} />
      <Text
        testID="tuner-chord"
        aria-live="polite"
        variant="hero"
        color="textStrong"
        scale={2.4}
        allowFontScaling={false}
      >
        {formatChord(chord)}
      </Text>
      <ChordDiagram chord={chord} instrument={getDiagramInstrument(setup)} width={DIAGRAM_WIDTH} />
      <Text variant="bodyStrong">{getChordNotes(chord).join(" · ")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ display: { alignItems: "center", gap: SPACING.md } });
