/** Sections fill rows of `columnCount` from left to right. Lengths are in pixels. */
export interface ScrollGeometry {
  readonly sectionHeights: readonly number[];
  readonly columnCount: number;
  readonly viewportHeight: number;
}

/** The current line settles this far down the viewport, so that the line before it stays visible. */
const READING_LINE_FRACTION = 0.2;
const PAGE_FRACTION = 0.7;

function getRowHeights({ sectionHeights, columnCount }: ScrollGeometry): number[] {
  return Array.from({ length: Math.ceil(sectionHeights.length / columnCount) }, (_, rowIndex) =>
    Math.max(...sectionHeights.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
  );
}

function sumHeights(heights: readonly number[]): number {
  return heights.reduce((total, height) => total + height, 0);
}

export function convertPositionToOffset(geometry: ScrollGeometry, scrollPos: number): number {
  const { sectionHeights, columnCount, viewportHeight } = geometry;
  const sectionHeight = sectionHeights[Math.floor(scrollPos)] ?? 0;
  const rowTop = sumHeights(getRowHeights(geometry).slice(0, Math.floor(scrollPos / columnCount)));
  // A row of several columns is read from its top more than once, so it moves only if it overflows.
  const travel =
    columnCount === 1 ? sectionHeight : Math.max(0, sectionHeight - viewportHeight * PAGE_FRACTION);
  const lineTop = rowTop + (scrollPos % 1) * travel;
  return lineTop - Math.min(lineTop / 2, viewportHeight * READING_LINE_FRACTION);
}

/** Returns the scrollPos at the reading line, in hundredths of a section. */
export function convertOffsetToPosition(geometry: ScrollGeometry, offset: number): number {
  const { sectionHeights, columnCount, viewportHeight } = geometry;
  const lastPosition = Math.max(0, sectionHeights.length - 0.01);
  let distance = Math.max(0, offset + Math.min(offset, viewportHeight * READING_LINE_FRACTION));
  for (const [rowIndex, rowHeight] of getRowHeights(geometry).entries()) {
    if (distance < rowHeight) {
      const position = (rowIndex + distance / rowHeight) * columnCount;
      return Math.min(lastPosition, Math.round(position * 100) / 100);
    }
    distance -= rowHeight;
  }
  return lastPosition;
}

/** Returns the offset one page away, or null when that end of the content is already visible. */
export function getPageOffset(
  geometry: ScrollGeometry,
  offset: number,
  direction: 1 | -1,
): number | null {
  const { viewportHeight } = geometry;
  const hiddenHeight =
    direction === 1 ? sumHeights(getRowHeights(geometry)) - offset - viewportHeight : offset;
  if (hiddenHeight <= 1) return null;
  return Math.max(0, offset + direction * viewportHeight * PAGE_FRACTION);
}
