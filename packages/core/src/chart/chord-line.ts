import { extractChords, splitChordText } from "../music/chord-text";
import { findClusterStart } from "../text/devanagari";

export interface PositionedChord {
  readonly text: string;
  /** Zero-based index into the lyric line. */
  readonly column: number;
}

/** A parenthesised remark such as "(last time)", a bar line, or a run of other characters. */
const TOKEN_PATTERN = /\([A-Za-z\d][a-z]{1,12} [\w .]{1,30}\)|\|+|[^\s|]+/g;
const REMARK_PATTERN = /^\([\w .]+\)$/;
/** One cue such as "hold", or one mistyped chord, may stand among this many chords. */
const MIN_CHORDS_BESIDE_WORD = 3;
const WORD_PATTERN = /^[\w#/.!]{1,12}$/;
const NO_CHORD_PATTERN = /^\(?N\.?C\.?\)?$/;

/** A lower-case root is valid inside brackets, but on a plain line "a" and "am" are words. */
function isChordToken(token: string): boolean {
  return splitChordText(token) !== null && !/^\(?[a-g]|[,!]$/.test(token);
}

/** Returns the tokens of a line that holds only chords, marks and remarks. Returns null for lyrics. */
export function parseChordLine(line: string): PositionedChord[] | null {
  const tokens: PositionedChord[] = [];
  let hasWord = false;
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    const [text] = match;
    if (!isChordToken(text) && !REMARK_PATTERN.test(text)) {
      if (hasWord || tokens.length === 0 || !WORD_PATTERN.test(text)) return null;
      hasWord = true;
    }
    tokens.push({ text, column: match.index });
  }
  if (hasWord) {
    const chordCount = tokens.filter(({ text }) => extractChords(text).length > 0).length;
    return chordCount >= MIN_CHORDS_BESIDE_WORD ? tokens : null;
  }
  const hasChord = tokens.some(
    ({ text }) =>
      NO_CHORD_PATTERN.test(text) || (isChordToken(text) && extractChords(text).length > 0),
  );
  return hasChord ? tokens : null;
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
