import { getSum } from "../layout/statistics";
import type { Component } from "./connected-components";
import {
  type Box,
  estimateSkew,
  getHeight,
  getWidth,
  type Glyph,
  measureGlyph,
  NO_SKEW,
  type Point,
  type Skew,
} from "./page-geometry";
import { splitTouchingRows } from "./split-touching-rows";
import { type Fragment, groupIntoFragments } from "./text-fragments";

interface PageSegments {
  readonly skew: Skew;
  readonly fragments: readonly Fragment[];
}

const MIN_GLYPH_AREA = 3;
const MIN_TEXT_HEIGHT = 6;
/** A dense two-column page has about 6,000 glyphs and 600 fragments. More is a picture of something else. */
const MAX_GLYPH_COUNT = 8000;
const MAX_FRAGMENT_COUNT = 1500;
const MAX_SKEW_SAMPLE_COUNT = 800;

/** Returns the median glyph height, weighted by height so that specks count little. */
function estimateTextHeight(glyphs: readonly Glyph[], maxHeight: number): number {
  const heights = glyphs
    .map(getHeight)
    .filter((height) => height >= MIN_TEXT_HEIGHT && height <= maxHeight)
    .sort((first, second) => first - second);
  let remainingWeight = getSum(heights) / 2;
  return heights.find((height) => (remainingWeight -= height) <= 0) ?? MIN_TEXT_HEIGHT;
}

/** A stave or a chord diagram. */
function isGrid(glyph: Glyph, textHeight: number): boolean {
  return (
    getHeight(glyph) > 2.2 * textHeight &&
    getHeight(glyph) < 20 * textHeight &&
    glyph.holeCount >= 10
  );
}

/** A frame, a picture, a rule or the bar beside a chorus. */
function isDecoration(glyph: Glyph, textHeight: number): boolean {
  const height = getHeight(glyph) / textHeight;
  const width = getWidth(glyph) / textHeight;
  return (
    height > 6 ||
    (height > 3.5 && width < 0.1 * height) ||
    (width > 2 && height < 0.4) ||
    width > 25 * height
  );
}

/** A diagram's name, string marks and finger numbers lie just outside its grid. */
function isDiagramLabel(glyph: Box, diagram: Box, textHeight: number): boolean {
  return (
    glyph.left > diagram.left - 1.5 * textHeight &&
    glyph.right < diagram.right + 1.5 * textHeight &&
    glyph.bottom > diagram.top - 2 * textHeight &&
    glyph.top < diagram.bottom + 0.7 * textHeight
  );
}

/** Finds the text of a page whose image has the midpoint `centre`, and leaves its drawings out. */
export function segmentPage(components: readonly Component[], centre: Point): PageSegments {
  const imageGlyphs = components
    .map((component) => measureGlyph(component, NO_SKEW))
    .filter(({ area }) => area >= MIN_GLYPH_AREA)
    .sort((first, second) => second.area - first.area)
    .slice(0, MAX_GLYPH_COUNT);
  const textHeight = estimateTextHeight(imageGlyphs, Math.max(centre.x, centre.y) / 4);
  const letters = imageGlyphs.filter(
    (glyph) =>
      Math.abs(Math.log2(getHeight(glyph) / textHeight)) < 1 && getWidth(glyph) < 10 * textHeight,
  );
  const skew = estimateSkew(letters.slice(0, MAX_SKEW_SAMPLE_COUNT), centre, textHeight);

  const glyphs = imageGlyphs
    .filter(({ area }) => area >= 0.008 * textHeight ** 2)
    .map((glyph) => measureGlyph(glyph, skew));
  const grids = glyphs.filter((glyph) => isGrid(glyph, textHeight));
  const staves = grids.filter((grid) => getWidth(grid) > 16 * textHeight);
  const diagrams = grids.filter((grid) => !staves.includes(grid));
  const textGlyphs = glyphs.filter(
    (glyph) =>
      !isGrid(glyph, textHeight) &&
      !isDecoration(glyph, textHeight) &&
      !diagrams.some((diagram) => isDiagramLabel(glyph, diagram, textHeight)) &&
      !staves.some(
        (stave) =>
          glyph.right > stave.left &&
          glyph.left < stave.right &&
          Math.abs(glyph.meanY - stave.meanY) < 2.2 * stave.deviationY &&
          stave.deviationY < 2 * textHeight,
      ),
  );
  const fragments = groupIntoFragments(splitTouchingRows(textGlyphs, skew, textHeight), textHeight);
  return { skew, fragments: fragments.length > MAX_FRAGMENT_COUNT ? [] : fragments };
}
