import type { Chord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { getPitchClass } from "@worship/core/music/note";
import { memo, type ReactNode } from "react";
import { PianoKeysDiagram } from "./PianoKeysDiagram";

/** One octave with the chord's notes marked. */
export const KeyboardDiagram = memo(function KeyboardDiagram({
  chord,
  width,
}: {
  chord: Chord;
  width: number;
}): ReactNode {
  const noteNames = [...new Set([chord.bass ?? chord.root, ...getChordNotes(chord)])];
  return (
    <PianoKeysDiagram
      notes={noteNames.map(getPitchClass)}
      noteNames={noteNames}
      minOctaveCount={1}
      width={width}
    />
  );
});
