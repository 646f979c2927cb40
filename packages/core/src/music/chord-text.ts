import { memoizeByText } from "../text/memoize";
import { type Chord, parseChord } from "./chord";

/** A chord, or the literal text between chords. */
export type ChordTextPart = Chord | string;

const SEPARATOR_PATTERN = /(\s+|[|:]+)/;
const MARK_PATTERN =
  /^(?:[\s|:/\\.,\-–—~>*%()^'"!_]*|\(?N\.?C\.?\)?|\(?(?:[x×]\d*|\d+[x×])\)?|\(\d\.?\))$/i;
const LEADING_MARK_PATTERN = /^[(/.<>^]*/;
const TRAILING_MARK_CHARACTERS = "/.,*!~>^')_";
const MAX_TOKEN_LENGTH = 48;

/** Splits a chord from the rhythm marks or parentheses attached to it: `"C//"`, `"(G7)"`. */
function splitDecoratedChord(token: string): ChordTextPart[] | null {
  const startIndex = LEADING_MARK_PATTERN.exec(token)![0].length;
  for (let endIndex = token.length; endIndex > startIndex; endIndex--) {
    const chord = parseChord(token.slice(startIndex, endIndex));
    if (chord) return [token.slice(0, startIndex), chord, token.slice(endIndex)];
    if (!TRAILING_MARK_CHARACTERS.includes(token.charAt(endIndex - 1))) return null;
  }
  return null;
}

/** Splits chords joined without spaces: `"G-D-Em"`, `"G(D)"`, `"G//D//"`. */
function splitChordSequence(token: string): ChordTextPart[] | null {
  const parts: ChordTextPart[] = [];
  for (const piece of token.split(/([-–~>,.(]+|\/{2,})(?=[A-H])/)) {
    const pieceParts = MARK_PATTERN.test(piece) ? [piece] : splitDecoratedChord(piece);
    if (!pieceParts) return null;
    parts.push(...pieceParts);
  }
  return parts;
}

function splitToken(token: string): ChordTextPart[] | null {
  if (MARK_PATTERN.test(token)) return [token];
  if (token.length > MAX_TOKEN_LENGTH) return null;
  return splitDecoratedChord(token) ?? splitChordSequence(token);
}

/**
 * Splits the content of a ChordPro bracket into chords and marks: `"| G / D/F# |"`, `"N.C."`.
 * Returns null for prose such as `"Chorus"` or `"To Bridge A"`, which must not be transposed.
 */
export const splitChordText = memoizeByText((text): readonly ChordTextPart[] | null => {
  const parts: ChordTextPart[] = [];
  // Odd indexes hold a parenthesised remark after a chord, as in "G (hold)".
  for (const [index, chunk] of text.split(/( \([A-Za-z][a-z ]{3,40}\))/).entries()) {
    if (index % 2 === 1 && !splitToken(chunk.trim())) {
      parts.push(chunk);
      continue;
    }
    for (const token of chunk.split(SEPARATOR_PATTERN)) {
      const tokenParts = splitToken(token);
      if (!tokenParts) return null;
      parts.push(...tokenParts);
    }
  }
  return parts.filter((part) => part !== "");
});

/** Returns the chords in a bracket's content, in order. */
export function extractChords(text: string): Chord[] {
  return splitChordText(text)?.filter((part) => typeof part !== "string") ?? [];
}

/** Rewrites each chord in a bracket's content and keeps everything else. */
export function mapChordText(text: string, formatPart: (chord: Chord) => string): string {
  const parts = splitChordText(text);
  if (!parts) return text;
  return parts.map((part) => (typeof part === "string" ? part : formatPart(part))).join("");
}
