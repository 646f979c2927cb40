import { useLingui } from "@lingui/react/macro";
import type { AudioClip } from "@worship/core/audio/audio-clip";
import { renderClicks } from "@worship/core/audio/click-track";
import { createSequence } from "@worship/core/audio/note-events";
import { renderNotes } from "@worship/core/audio/synthesizer";
import type { GlossaryExample } from "@worship/core/learn/glossary";
import { listDistinctChords } from "@worship/core/learn/song-chords";
import { getBackingNotes } from "@worship/core/music/chord-shapes";
import { extractChords } from "@worship/core/music/chord-text";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { PianoKeysDiagram } from "@/src/components/diagrams/PianoKeysDiagram";
import { useSoundPlayer } from "@/src/components/diagrams/use-sound-player";
import { Card } from "@/src/components/layout/Card";
import { Text } from "@/src/components/text/Text";
import { ChordGrid } from "../chords/ChordGrid";

const KEYBOARD_WIDTH = 280;
const MELODY_STEP_SEC = 0.4;
const CHORD_STEP_SEC = 1.1;
const METER_BAR_COUNT = 3;

function renderExampleSound(example: GlossaryExample): AudioClip {
  switch (example.type) {
    case "melody":
      return renderNotes(
        createSequence(
          example.notes.map((note) => [note]),
          MELODY_STEP_SEC,
        ),
      );
    case "chords":
      return renderNotes(
        createSequence(extractChords(example.symbols).map(getBackingNotes), CHORD_STEP_SEC),
      );
    case "meter":
      return renderClicks(example, METER_BAR_COUNT * example.beatsPerBar);
  }
}

export function TermExample({ example }: { example: GlossaryExample }): ReactNode {
  const { t } = useLingui();
  const { isPlaying, playSound } = useSoundPlayer();
  return (
    <Card style={styles.card}>
      {example.type === "melody" && (
        <PianoKeysDiagram notes={example.notes} width={KEYBOARD_WIDTH} />
      )}
      {example.type === "chords" && (
        <ChordGrid chords={listDistinctChords(extractChords(example.symbols))} />
      )}
      {example.type === "meter" && (
        <View style={styles.beats}>
          {Array.from({ length: example.beatsPerBar }, (_, index) => (
            <Text
              key={index}
              variant={index === 0 ? "hero" : "title"}
              color={index === 0 ? "accent" : "textMuted"}
            >
              {index + 1}
            </Text>
          ))}
        </View>
      )}
      <Button
        icon={isPlaying ? "stop" : "volume-high"}
        label={isPlaying ? t`Stop` : t`Hear it`}
        onPress={() => playSound(isPlaying ? null : renderExampleSound(example))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.lg },
  beats: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", gap: SPACING.xl },
});
