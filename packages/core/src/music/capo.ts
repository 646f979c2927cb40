import type { Chord } from "./chord";
import { getTriadQuality } from "./chord-notes";
import { getPitchClass, wrapPitchClass } from "./note";

export const MAX_CAPO_FRET = 11;
const MAX_SUGGESTED_FRET = 7;
const COST_PER_FRET = 0.06;

/** Difficulty of a guitar shape by root pitch class: 0 is an open chord, 3 a full barre. */
const MAJOR_SHAPE_COSTS = [0, 3, 0, 3, 0, 1.5, 3, 0, 3, 0, 3, 2.5];
const MINOR_SHAPE_COSTS = [3, 2.5, 0.5, 3, 0, 3, 2, 3, 3, 0, 3, 1.5];

function getShapeCost(chord: Chord, capoFret: number): number {
  const costs = getTriadQuality(chord.suffix) === "minor" ? MINOR_SHAPE_COSTS : MAJOR_SHAPE_COSTS;
  return costs[wrapPitchClass(getPitchClass(chord.root) - capoFret)]!;
}

/** Returns the capo fret, 0..7, that gives the easiest guitar shapes for `soundingChords`. */
export function suggestCapoFret(soundingChords: readonly Chord[]): number {
  const fretCosts = Array.from({ length: MAX_SUGGESTED_FRET + 1 }, (_, fret) =>
    soundingChords.reduce(
      (sum, chord) => sum + getShapeCost(chord, fret) + fret * COST_PER_FRET,
      0,
    ),
  );
  return fretCosts.indexOf(Math.min(...fretCosts));
}
