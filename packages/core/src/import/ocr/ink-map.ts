import type { RasterImage } from "./recognition-engine";

/** A grey image in which 0 is paper and 255 is full ink, whatever the lighting or the colours. */
export interface InkMap extends RasterImage {
  /** The value from which a pixel counts as ink, for each block of BLOCK_SIDE pixels squared. */
  readonly thresholds: RasterImage;
  /** The typical value of bare paper. */
  readonly noiseLevel: number;
}

export const BLOCK_SHIFT = 2;
const BLOCK_SIDE = 1 << BLOCK_SHIFT;

/** In blocks. The window must be wider than the thickest stroke of a title. */
const WINDOW_RADIUS = 3;
const THRESHOLD_RATIO = 0.45;
const MIN_THRESHOLD = 24;
/** Keeps sensor noise in dark surroundings from being amplified into ink. */
const MIN_PAPER_BRIGHTNESS = 96;

/** Ink covers less of a page than paper, so a strip's mean lies nearer to the paper's extreme. */
function hasLightInk({ pixels }: RasterImage): boolean {
  const stripByteCount = 64 * 4;
  let skewness = 0;
  for (let start = 0; start + stripByteCount <= pixels.length; start += stripByteCount * 7) {
    let [min, max, sum] = [765, 0, 0];
    for (let offset = start; offset < start + stripByteCount; offset += 4) {
      const value = pixels[offset]! + pixels[offset + 1]! + pixels[offset + 2]!;
      if (value < min) min = value;
      if (value > max) max = value;
      sum += value;
    }
    skewness += (max - min) * (min + max - sum / 32);
  }
  return skewness > 0;
}

/** Returns a grey image with dark ink. On a dark page the brightest channel counts, so red stays visible. */
function convertToGrey(image: RasterImage): RasterImage {
  const { width, height, pixels } = image;
  const isInverted = hasLightInk(image);
  const grey = new Uint8Array(width * height);
  for (let index = 0; index < grey.length; index++) {
    const red = pixels[index * 4]!;
    const green = pixels[index * 4 + 1]!;
    const blue = pixels[index * 4 + 2]!;
    grey[index] = isInverted ? 255 - Math.max(red, green, blue) : (red + green + blue) / 3;
  }
  return { width, height, pixels: grey };
}

function getBlockMaxima(image: RasterImage): RasterImage {
  const width = Math.ceil(image.width / BLOCK_SIDE);
  const height = Math.ceil(image.height / BLOCK_SIDE);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < image.height; y++) {
    const row = image.pixels.subarray(y * image.width, (y + 1) * image.width);
    const blockRowStart = (y >> BLOCK_SHIFT) * width;
    for (let x = 0; x < row.length; x++) {
      const blockIndex = blockRowStart + (x >> BLOCK_SHIFT);
      if (row[x]! > pixels[blockIndex]!) pixels[blockIndex] = row[x]!;
    }
  }
  return { width, height, pixels };
}

type Selector = (first: number, second: number) => number;

function filterRowsAndTranspose(
  { width, height, pixels }: RasterImage,
  select: Selector,
  radius: number,
): RasterImage {
  const result = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const endX = Math.min(width - 1, x + radius);
      let value = pixels[y * width + endX]!;
      for (let windowX = Math.max(0, x - radius); windowX < endX; windowX++)
        value = select(value, pixels[y * width + windowX]!);
      result[x * height + y] = value;
    }
  }
  return { width: height, height: width, pixels: result };
}

/** Dilates with Math.max and erodes with Math.min, over a square window. */
function filterImage(image: RasterImage, select: Selector, radius: number): RasterImage {
  return filterRowsAndTranspose(filterRowsAndTranspose(image, select, radius), select, radius);
}

/** Separates ink from paper in an RGBA `image`. A morphological closing estimates the paper, shadows included. */
export function createInkMap(image: RasterImage): InkMap {
  const ink = convertToGrey(image);
  const { width, height, pixels } = ink;
  // The wider erosion keeps a block that straddles the edge of the sheet from looking like ink.
  const paper = filterImage(
    filterImage(getBlockMaxima(ink), Math.max, WINDOW_RADIUS),
    Math.min,
    WINDOW_RADIUS + 1,
  );
  const histogram = new Uint32Array(256);
  for (let y = 0; y < height; y++) {
    const paperRow = paper.pixels.subarray((y >> BLOCK_SHIFT) * paper.width);
    for (let x = 0, index = y * width; x < width; x++, index++) {
      const brightness = paperRow[x >> BLOCK_SHIFT]!;
      const range = brightness > MIN_PAPER_BRIGHTNESS ? brightness : MIN_PAPER_BRIGHTNESS;
      const darkness = brightness - pixels[index]!;
      pixels[index] = darkness > 0 ? (255 * darkness) / range : 0;
      histogram[pixels[index]!]!++;
    }
  }

  let noiseLevel = 0;
  for (let count = histogram[0]!; count < pixels.length / 2; count += histogram[noiseLevel]!)
    noiseLevel++;
  const minThreshold = Math.min(255, MIN_THRESHOLD + 2 * noiseLevel);
  const peaks = filterImage(getBlockMaxima(ink), Math.max, WINDOW_RADIUS);
  const thresholds = {
    ...peaks,
    pixels: peaks.pixels.map((peak) =>
      Math.max(minThreshold, noiseLevel + THRESHOLD_RATIO * (peak - noiseLevel)),
    ),
  };
  return { ...ink, thresholds, noiseLevel };
}
