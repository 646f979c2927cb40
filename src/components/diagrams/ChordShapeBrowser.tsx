import { useLingui } from "@lingui/react/macro";
import { createStrum } from "@worship/core/audio/note-events";
import { renderNotes } from "@worship/core/audio/synthesizer";
import type { Chord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { listChordShapes } from "@worship/core/music/chord-shapes";
import type { Instrument } from "@worship/core/music/instruments";
import { getNoteName } from "@worship/core/music/pitch";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { VoiceOverAnnouncement } from "../text/VoiceOverAnnouncement";
import { describeFrets, FretboardDiagram } from "./FretboardDiagram";
import { PianoKeysDiagram } from "./PianoKeysDiagram";
import { useSoundPlayer } from "./use-sound-player";

const FRETBOARD_WIDTH = 180;
const KEYBOARD_WIDTH = 280;
const CHORD_DURATION_SEC = 1.8;
const ARPEGGIO_GAP_SEC = 0.3;

/** Steps through the voicings of a chord and plays them. Key it by chord and instrument. */
export function ChordShapeBrowser({
  chord,
  instrument,
}: {
  chord: Chord;
  instrument: Instrument;
}): ReactNode {
  const { t } = useLingui();
  const { playSound } = useSoundPlayer();
  const shapes = useMemo(() => listChordShapes(chord, instrument), [chord, instrument]);
  const [shapeNumber, setShapeNumber] = useState(1);
  const shape = shapes[shapeNumber - 1];
  const shapeCount = shapes.length;
  const notes = getChordNotes(chord).join(" · ");
  const { bass } = chord;
  const gapSec = instrument === "bass" ? ARPEGGIO_GAP_SEC : undefined;

  return (
    <View style={styles.browser}>
      <View style={styles.diagram}>
        {!shape && (
          <Text
            variant="quote"
            color="textMuted"
          >{t`One hand cannot play this chord here. Leave out a note.`}</Text>
        )}
        {shape?.frets && <FretboardDiagram voicing={shape.frets} width={FRETBOARD_WIDTH} />}
        {shape?.frets === null && <PianoKeysDiagram notes={shape.notes} width={KEYBOARD_WIDTH} />}
      </View>
      <Text variant="bodyStrong" style={styles.notes}>
        {bass ? t`${notes}, with ${bass} in the bass` : notes}
      </Text>
      {shape && (
        <View style={styles.controls}>
          <VoiceOverAnnouncement
            text={
              shape.frets ? t(describeFrets(shape.frets)) : shape.notes.map(getNoteName).join(", ")
            }
          />
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t`Previous voicing`}
              disabled={shapeNumber === 1}
              onPress={() => setShapeNumber(shapeNumber - 1)}
            />
            <Text
              variant="supporting"
              color="textMuted"
              aria-live="polite"
            >{`${shapeNumber} / ${shapeCount}`}</Text>
            <IconButton
              icon="chevron-right"
              label={t`Next voicing`}
              disabled={shapeNumber === shapeCount}
              onPress={() => setShapeNumber(shapeNumber + 1)}
            />
          </View>
          <Button
            icon="volume-high"
            label={t`Hear it`}
            onPress={() =>
              playSound(renderNotes(createStrum(shape.notes, CHORD_DURATION_SEC, gapSec)))
            }
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { alignItems: "center", gap: SPACING.sm },
  diagram: { minHeight: FRETBOARD_WIDTH, justifyContent: "center" },
  notes: { textAlign: "center" },
  controls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.lg },
  pager: { flexDirection: "row", alignItems: "center" },
});
