import type { ChartSegment } from "../chart/chart";
import { getLyricText } from "../chart/chart-content";

/** Directions to the band that charts write inside a lyric line. */
const DIRECTION_PATTERNS = [
  // Numbered endings: "(1.)"
  /\(\d\.?\)/g,
  // Jumps: "(To Ch. 1a)", "(Repeat chorus)"
  /\((?:(?:to|repeat) (?:v|ch|br|verse|(?:pre-?)?chorus|pre-?ch|bridge|tag|intro|outro|coda|end(?:ing)?|inst(?:rumental)?|interlude|turnaround)\.? ?(?:\d[a-z]?)?|repeat)\)/gi,
  /\((?:key change|(?:1st|2nd|3rd|last) (?:time|x))\)/gi,
  // Repeat counts: "x3", "(2x)"
  /(?:^|[ ~(]{1,2})(?:[x×] ?\d|\d ?[x×])\)?$/gi,
];

/** Bar lines and beat marks, which remain of an instrumental line once its chords are removed. */
const NOTATION_PATTERN = /^[\s\d|:/.,%*()x×–-]*$/i;

/** Returns the words of a line that the congregation sings, or an empty string if it has none. */
export function getSungText(segments: readonly ChartSegment[]): string {
  const text = DIRECTION_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, "").trim(),
    getLyricText(segments),
  );
  return NOTATION_PATTERN.test(text) ? "" : text;
}
