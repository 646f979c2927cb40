import { memoizeByText } from "../text/memoize";
import { type Chord, parseChord } from "./chord";

/** A chord, or the literal text between chords. */
type ChordTextPart = Chord | string;

const SEPARATOR_PATTERN = /(\s+|[|:]+)/;
const MARK_PATTERN =
  /^(?:[\s|:/\\.…,\-–—~>*%()^'"!_♦♢◇→⇒]*|\(?(?:N\.?C|D\.[CS])\.?\)?|\(?(?:[x×]\d*|\d+[x×])\)?|\(\d\.?\)|add\d{1,2}|sus[24])$/i;
/** Rhythm marks, or the number of an ending: "1.G". */
const LEADING_MARK_PATTERN = /^(?:\d[.:])?[(/.…<>^*]*/;
/** Rhythm marks, a repeat count, a fret position or a cue: "C//", "Gx2", "C(III)", "A(hold)". */
const TRAILING_MARK_PATTERN =
  /^(?:[/\\.…,*!~>^')_–-]|\(?(?:[x×]\d|\d[x×])|\((?:[IV]{1,4}|[A-Za-z][a-z]{3,12})(?=\)))*$/;
/** Tried in order. The last divides alternatives such as "G/Em", whose slash names no bass note. */
const SEQUENCE_SEPARATOR_PATTERNS = [
  /([-–~>,.…(]+|\/{2,})(?=[A-H])/,
  /([-–~>,.…(]+|\/{2,}|(?<=[^/]))(?=[A-H])/,
  /([-–~>,.…(/]+)(?=[A-H])/,
];
/** Note letters that may be a word or a section code: "FADE", "CH2". */
const CAPITAL_WORD_PATTERN = /^\W*(?:[A-Z]+-)*[A-Z]{2,}\d?[^\w#]*$/;
const MAX_TOKEN_LENGTH = 48;

/** Splits a chord from the marks or parentheses attached to it: `"C//"`, `"(G7)"`. */
function splitDecoratedChord(token: string): ChordTextPart[] | null {
  const startIndex = LEADING_MARK_PATTERN.exec(token)![0].length;
  if (!/[A-H]/i.test(token.charAt(startIndex))) return null;
  for (let endIndex = token.length; endIndex > startIndex; endIndex--) {
    const marks = token.slice(endIndex);
    const chord =
      TRAILING_MARK_PATTERN.test(marks) && parseChord(token.slice(startIndex, endIndex));
    // The parentheses of "G(Dsus)" hold a second chord, not a cue.
    if (chord && !parseChord(/\((\w+)\)/.exec(marks)?.[1] ?? ""))
      return [token.slice(0, startIndex), chord, marks];
  }
  return null;
}

/** Splits chords joined without spaces: `"G-D-Em"`, `"G(D)"`, `"G//D//"`, `"DsusD"`. */
function splitChordSequence(token: string, separatorPattern: RegExp): ChordTextPart[] | null {
  const parts: ChordTextPart[] = [];
  for (const piece of token.split(separatorPattern)) {
    const pieceParts = MARK_PATTERN.test(piece) ? [piece] : splitDecoratedChord(piece);
    if (!pieceParts) return null;
    parts.push(...pieceParts);
  }
  return parts;
}

function splitToken(token: string): ChordTextPart[] | null {
  if (MARK_PATTERN.test(token)) return [token];
  if (token.length > MAX_TOKEN_LENGTH) return null;
  let parts = splitDecoratedChord(token);
  if (!/.[A-H]/.test(token) || CAPITAL_WORD_PATTERN.test(token)) return parts;
  for (const pattern of SEQUENCE_SEPARATOR_PATTERNS) parts ??= splitChordSequence(token, pattern);
  return parts;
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
