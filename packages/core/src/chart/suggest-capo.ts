import * as Interval from "@tonaljs/interval";
import { suggestCapoFret } from "../music/capo";
import { type Chord, transposeChord } from "../music/chord";
import { extractChords } from "../music/chord-text";
import type { Arrangement } from "./arrange-chart";

/** Returns the arrangement's chords at sounding pitch, in order, whatever its view and capo. */
export function getSoundingChords({ keys, view, sections }: Arrangement): Chord[] {
  const interval =
    keys && view === "standard" ? Interval.distance(keys.shapes.tonic, keys.sounding.tonic) : "1P";
  return sections
    .flatMap(({ lines }) => lines)
    .flatMap((line) => (line.type === "lyric" ? line.segments : []))
    .flatMap(({ symbol }) => extractChords(symbol))
    .map((chord) => transposeChord(chord, interval));
}

export function suggestArrangementCapo(arrangement: Arrangement): number {
  return suggestCapoFret(getSoundingChords(arrangement));
}
