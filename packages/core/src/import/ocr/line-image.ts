import type { InkMap } from "./ink-map";
import {
  convertToImagePoint,
  getBounds,
  getHeight,
  getWidth,
  type Point,
  type Skew,
} from "./page-geometry";
import type { RasterImage } from "./recognition-engine";
import type { Fragment } from "./text-fragments";

interface LineImage extends RasterImage {
  /** The page's x coordinate at pixel column 0. */
  readonly pageLeft: number;
  /** Pixels of this image per pixel of the page. */
  readonly scale: number;
}

const PADDING = 12;
/** The soft edge of a stroke lies outside its thresholded runs. */
const EDGE_WIDTH = 2;

/** Copies only the fragment's own ink, at full contrast, so that no neighbouring line shows. */
function isolateInk(ink: InkMap, { glyphs }: Fragment): RasterImage & { origin: Point } {
  const spans = glyphs
    .flatMap(({ runs }) => runs)
    .map(({ y, startX, endX }) => ({
      left: Math.max(0, startX - EDGE_WIDTH),
      right: Math.min(ink.width, endX + EDGE_WIDTH),
      top: Math.max(0, y - EDGE_WIDTH),
      bottom: Math.min(ink.height, y + 1 + EDGE_WIDTH),
    }));
  const bounds = getBounds(spans);
  const [width, height] = [getWidth(bounds), getHeight(bounds)];
  const pixels = new Uint8Array(width * height);
  let peak = ink.noiseLevel + 1;
  for (const { left, right, top, bottom } of spans) {
    for (let y = top; y < bottom; y++) {
      for (let x = left; x < right; x++) {
        const value = ink.pixels[y * ink.width + x]!;
        pixels[(y - bounds.top) * width + x - bounds.left] = value;
        if (value > peak) peak = value;
      }
    }
  }
  const paperLevel = ink.noiseLevel + 0.12 * (peak - ink.noiseLevel);
  const gain = 255 / (0.85 * (peak - paperLevel));
  for (let index = 0; index < pixels.length; index++)
    pixels[index] =
      pixels[index]! <= paperLevel ? 0 : Math.min(255, (pixels[index]! - paperLevel) * gain);
  return { width, height, pixels, origin: { x: bounds.left, y: bounds.top } };
}

function sampleBilinear({ width, height, pixels }: RasterImage, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const index = Math.floor(y) * width + Math.floor(x);
  const fractionX = x % 1;
  const upper = pixels[index]! * (1 - fractionX) + pixels[index + 1]! * fractionX;
  const lower = pixels[index + width]! * (1 - fractionX) + pixels[index + width + 1]! * fractionX;
  return upper + (lower - upper) * (y % 1);
}

/** Draws `fragment` straight, black on white, with its tall letters `ascent` pixels high. */
export function renderLineImage(
  ink: InkMap,
  skew: Skew,
  fragment: Fragment,
  ascent: number,
): LineImage {
  const source = isolateInk(ink, fragment);
  const scale = ascent / fragment.ascent;
  const width = Math.ceil(getWidth(fragment) * scale) + 2 * PADDING;
  const height = Math.ceil(getHeight(fragment) * scale) + 2 * PADDING;
  const pageLeft = fragment.left - PADDING / scale;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const pageY = fragment.top + (y - PADDING) / scale;
    const start = convertToImagePoint(skew, pageLeft, pageY);
    const end = convertToImagePoint(skew, pageLeft + width / scale, pageY);
    const [startX, startY] = [start.x - source.origin.x, start.y - source.origin.y];
    const [stepX, stepY] = [(end.x - start.x) / width, (end.y - start.y) / width];
    for (let x = 0; x < width; x++)
      pixels[y * width + x] = 255 - sampleBilinear(source, startX + x * stepX, startY + x * stepY);
  }
  return { width, height, pixels, pageLeft, scale };
}

/** Returns `copyCount` copies of a grey image side by side. */
export function repeatImage(
  { width, height, pixels }: RasterImage,
  copyCount: number,
): RasterImage {
  const result = new Uint8Array(pixels.length * copyCount);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * width, (y + 1) * width);
    for (let copyIndex = 0; copyIndex < copyCount; copyIndex++)
      result.set(row, (y * copyCount + copyIndex) * width);
  }
  return { width: width * copyCount, height, pixels: result };
}
