import { findMaxBy } from "../layout/statistics";
import { getHeight, getWidth, type Glyph, measureGlyph, type Skew } from "./page-geometry";

/** Returns whether `letter` is a whole letter that stands beside only the upper part of `glyph`. */
function isInUpperRow(letter: Glyph, glyph: Glyph, textHeight: number): boolean {
  return (
    getHeight(letter) > 0.7 * textHeight &&
    getWidth(letter) > 0.5 * textHeight &&
    Math.abs(letter.top - glyph.top) < 0.3 * textHeight &&
    letter.bottom < glyph.bottom - 0.9 * textHeight &&
    Math.max(letter.left - glyph.right, glyph.left - letter.right) < 8 * textHeight
  );
}

/** Separates a chord from the vowel sign or ascender below it that blur has joined it to. */
export function splitTouchingRows(
  glyphs: readonly Glyph[],
  skew: Skew,
  textHeight: number,
): Glyph[] {
  return glyphs.flatMap((glyph) => {
    if (getHeight(glyph) < 1.8 * textHeight) return glyph;
    const upperLetters = glyphs.filter((letter) => isInUpperRow(letter, glyph, textHeight));
    const nearestLetter = findMaxBy(upperLetters, ({ left }) => -Math.abs(left - glyph.left));
    if (!nearestLetter) return glyph;
    const cutY = nearestLetter.bottom + 0.15 * textHeight;
    const isAboveCut = glyph.runs.map(
      (run) => measureGlyph({ runs: [run], holeCount: 0 }, skew).meanY < cutY,
    );
    return [true, false]
      .map((isAbove) => glyph.runs.filter((_, index) => isAboveCut[index] === isAbove))
      .filter((runs) => runs.length > 0)
      .map((runs) => measureGlyph({ runs, holeCount: 0 }, skew));
  });
}
