import { extractChords } from "../../music/chord-text";
import type { PositionedWord } from "./positioned-word";

const SCALE_DEGREE_PATTERN = /^[#b♯♭]?[1-7][#b♯♭]?(?:\/[#b♯♭]?[1-7][#b♯♭]?)?$/;
const MAX_DEGREE_SIZE_RATIO = 0.8;
/** In ems of the chord. */
const MAX_DEGREE_RISE = 0.5;

function isSuperscriptOf(word: PositionedWord, chord: PositionedWord): boolean {
  const rise = chord.baseline - word.baseline;
  return (
    word.fontSize < MAX_DEGREE_SIZE_RATIO * chord.fontSize &&
    rise > 0 &&
    rise < MAX_DEGREE_RISE * chord.fontSize
  );
}

/** Removes each Nashville number that is printed as a superscript directly before its chord. */
export function removeScaleDegrees(words: readonly PositionedWord[]): PositionedWord[] {
  const chordsByLeft = new Map<number, PositionedWord[]>();
  for (const word of words) {
    if (!/^[A-H]/.test(word.text) || extractChords(word.text).length === 0) continue;
    const chords = chordsByLeft.get(Math.round(word.left)) ?? [];
    chords.push(word);
    chordsByLeft.set(Math.round(word.left), chords);
  }
  const isScaleDegree = (word: PositionedWord): boolean =>
    SCALE_DEGREE_PATTERN.test(word.text) &&
    [Math.floor(word.right), Math.ceil(word.right)].some((left) =>
      chordsByLeft.get(left)?.some((chord) => isSuperscriptOf(word, chord)),
    );
  return words.filter((word) => !isScaleDegree(word));
}
