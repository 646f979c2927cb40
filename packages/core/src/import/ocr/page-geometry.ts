import { findMaxBy } from "../layout/statistics";
import type { Component } from "./connected-components";

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Box {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

/** The direction of a photo's text lines. Perspective makes their slope change down the page. */
export interface Skew {
  readonly centre: Point;
  readonly slope: number;
  readonly slopeChangePerPixel: number;
}

/** A component measured in page coordinates, where text lines are horizontal. */
export interface Glyph extends Component, Box {
  readonly area: number;
  /** The mean and the standard deviation of the ink's y coordinate. */
  readonly meanY: number;
  readonly deviationY: number;
}

export const NO_SKEW: Skew = { centre: { x: 0, y: 0 }, slope: 0, slopeChangePerPixel: 0 };

/** About 14 degrees. */
const MAX_SLOPE = 0.25;

export function getHeight({ top, bottom }: Box): number {
  return bottom - top;
}

export function getWidth({ left, right }: Box): number {
  return right - left;
}

export function getBounds(boxes: readonly Box[]): Box {
  return boxes.reduce(
    (bounds, box) => ({
      left: Math.min(bounds.left, box.left),
      right: Math.max(bounds.right, box.right),
      top: Math.min(bounds.top, box.top),
      bottom: Math.max(bounds.bottom, box.bottom),
    }),
    { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity },
  );
}

function convertToPagePoint(
  { centre, slope, slopeChangePerPixel }: Skew,
  x: number,
  y: number,
): Point {
  const offsetY = y - centre.y;
  return {
    x: x + offsetY * slope,
    y: y - (x - centre.x) * (slope + slopeChangePerPixel * offsetY),
  };
}

/** Inverts convertToPagePoint by fixed-point iteration. */
export function convertToImagePoint(skew: Skew, x: number, y: number): Point {
  let estimate = { x, y };
  for (let iteration = 0; iteration < 8; iteration++) {
    const pagePoint = convertToPagePoint(skew, estimate.x, estimate.y);
    estimate = { x: estimate.x + x - pagePoint.x, y: estimate.y + y - pagePoint.y };
  }
  return estimate;
}

export function measureGlyph({ runs, holeCount }: Component, skew: Skew): Glyph {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  let [area, sumY, sumSquaredY] = [0, 0, 0];
  for (const { y, startX, endX } of runs) {
    const start = convertToPagePoint(skew, startX, y);
    const end = convertToPagePoint(skew, endX, y);
    left = Math.min(left, start.x);
    right = Math.max(right, end.x);
    top = Math.min(top, start.y, end.y);
    bottom = Math.max(bottom, start.y + 1, end.y + 1);
    const middleY = (start.y + end.y + 1) / 2;
    area += endX - startX;
    sumY += (endX - startX) * middleY;
    sumSquaredY += (endX - startX) * middleY ** 2;
  }
  const meanY = sumY / area;
  const deviationY = Math.sqrt(Math.max(0, sumSquaredY / area - meanY ** 2));
  return { runs, holeCount, left, right, top, bottom, area, meanY, deviationY };
}

/** Scores how tightly `glyphs` gather into horizontal lines under `skew`. */
function scoreSkew(glyphs: readonly Glyph[], skew: Skew, textHeight: number): number {
  const binsPerWindow = 4;
  const binHeight = textHeight / (2 * binsPerWindow);
  const margin = skew.centre.x;
  const bins = new Float32Array(Math.ceil((2 * (skew.centre.y + margin)) / binHeight));
  for (const glyph of glyphs) {
    const { y } = convertToPagePoint(skew, (glyph.left + glyph.right) / 2, glyph.meanY);
    const firstBin = Math.round((y + margin) / binHeight);
    for (let bin = firstBin; bin < firstBin + binsPerWindow; bin++) bins[bin]! += getWidth(glyph);
  }
  return bins.reduce((score, weight) => score + weight ** 2, 0);
}

/** Returns 0, ±step, ±2 step and so on up to ±limit, so that a tie selects the smallest offset. */
function listOffsets(limit: number, step: number): number[] {
  const offsets = [0];
  for (let offset = step; offset <= limit; offset += step) offsets.push(offset, -offset);
  return offsets;
}

/** Estimates the skew from letter-sized `glyphs` that were measured with NO_SKEW. */
export function estimateSkew(glyphs: readonly Glyph[], centre: Point, textHeight: number): Skew {
  const selectBest = (candidates: Skew[]): Skew =>
    findMaxBy(candidates, (skew) => scoreSkew(glyphs, skew, textHeight))!;
  const coarseSkew = selectBest(
    listOffsets(MAX_SLOPE, 0.008).map((slope) => ({ ...NO_SKEW, centre, slope })),
  );
  const fineSkew = selectBest(
    listOffsets(0.08, 0.01).flatMap((slopeChange) =>
      listOffsets(0.024, 0.003).map((offset) => ({
        centre,
        slope: coarseSkew.slope + offset,
        slopeChangePerPixel: slopeChange / (2 * centre.y),
      })),
    ),
  );
  // A straight page must not be turned for a gain that is only noise.
  const straightScore = scoreSkew(glyphs, { ...NO_SKEW, centre }, textHeight);
  return scoreSkew(glyphs, fineSkew, textHeight) > 1.05 * straightScore ? fineSkew : NO_SKEW;
}
