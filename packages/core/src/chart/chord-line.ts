import { extractChords, splitChordText } from "../music/chord-text";
import { findClusterStart } from "../text/devanagari";

export interface PositionedChord {
  readonly text: string;
  /** Zero-based index into the lyric line. */
  readonly column: number;
}

/** A parenthesised remark such as "(last time)", a bar line, or a run of other characters. */
const TOKEN_PATTERN = /\((?:[A-Za-z\d][a-z]{1,12}|\d) [\w .,…]{1,30}\)|\|+|[^\s|]+/g;
const REMARK_PATTERN = /^\([\w .,…]+\)$/;
/** One cue such as "hold", or one mistyped chord, may stand among this many chords. */
const MIN_CHORDS_BESIDE_WORD = 3;
const WORD_PATTERN = /^[\w#/.!]{1,12}$/;
const NO_CHORD_PATTERN = /^\(?N\.?C\.?\)?$/;

/** Valid inside brackets, but on a plain line "a", "am", "As", "A," and "B2B" may be words. */
const AMBIGUOUS_CHORD_PATTERN = /^\W*(?:[a-h]|(?:As|Es|Des|Dis)\W*$|[A-H]+\d[A-H])|[,!]$/;
/** An ambiguous token is a chord when the line has this many chords with a capital root. */
const MIN_CHORDS_BESIDE_AMBIGUOUS = 2;

function countCapitalChords(tokens: readonly PositionedChord[]): number {
  return tokens.filter(({ text }) => !/^\W*[a-h]/.test(text) && extractChords(text).length > 0)
    .length;
}

/** Returns the tokens of a line that holds only chords, marks and remarks. Returns null for lyrics. */
export function parseChordLine(line: string): PositionedChord[] | null {
  const tokens: PositionedChord[] = [];
  let hasWord = false;
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    const [text] = match;
    if (!splitChordText(text) && !REMARK_PATTERN.test(text)) {
      if (hasWord || tokens.length === 0 || !WORD_PATTERN.test(text)) return null;
      hasWord = true;
    }
    tokens.push({ text, column: match.index });
  }
  const chordCount = countCapitalChords(tokens);
  if (hasWord) return chordCount >= MIN_CHORDS_BESIDE_WORD ? tokens : null;
  if (tokens.some(({ text }) => AMBIGUOUS_CHORD_PATTERN.test(text) && !REMARK_PATTERN.test(text)))
    return chordCount >= MIN_CHORDS_BESIDE_AMBIGUOUS ? tokens : null;
  return chordCount > 0 || tokens.some(({ text }) => NO_CHORD_PATTERN.test(text)) ? tokens : null;
}

/** Returns a ChordPro line with each of `chords`, in ascending column order, inserted into `lyric`. */
export function insertChords(lyric: string, chords: readonly PositionedChord[]): string {
  let result = "";
  let copiedLength = 0;
  for (const { text, column } of chords) {
    const index = findClusterStart(lyric, Math.min(column, lyric.length));
    const separator = column > lyric.length ? " " : "";
    result += `${lyric.slice(copiedLength, index)}${separator}[${text}]`;
    copiedLength = index;
  }
  return (result + lyric.slice(copiedLength)).trim();
}
