import type { PositionedSlide } from "./build-slides";

/** Returns the index of the slide that shows at `scrollPos`, or -1 when `slides` is empty. */
function findSlideIndex(slides: readonly PositionedSlide[], scrollPos: number): number {
  const nextIndex = slides.findIndex((slide) => slide.scrollPos > scrollPos);
  return nextIndex === -1 ? slides.length - 1 : Math.max(0, nextIndex - 1);
}

export function findSlide(
  slides: readonly PositionedSlide[],
  scrollPos: number,
): PositionedSlide | undefined {
  return slides[findSlideIndex(slides, scrollPos)];
}

export function isInSungOrder(slides: readonly PositionedSlide[], scrollPos: number): boolean {
  return (findSlide(slides, scrollPos)?.rangeStartIndex ?? 0) === 0;
}

/** Returns undefined at either end of the sung order, and at either end of an omitted section. */
export function findAdjacentSlide(
  slides: readonly PositionedSlide[],
  scrollPos: number,
  direction: 1 | -1,
): PositionedSlide | undefined {
  const index = findSlideIndex(slides, scrollPos);
  const slide = slides[index + direction];
  return slide?.rangeStartIndex === slides[index]?.rangeStartIndex ? slide : undefined;
}

/**
 * Returns the slide at which the sung order resumes after an omitted section, which sits after the
 * section at `lastSungScrollPos`. Returns undefined past the end of the sung order.
 */
export function findResumeSlide(
  slides: readonly PositionedSlide[],
  lastSungScrollPos: number,
  direction: 1 | -1,
): PositionedSlide | undefined {
  const sectionIndex = Math.floor(lastSungScrollPos) + (direction === 1 ? 1 : 0);
  return slides.find((slide) => slide.rangeStartIndex === 0 && slide.scrollPos >= sectionIndex);
}
