import type { Chart, ChartSection } from "../chart/chart";
import { getSungOrder, resolveRepeats } from "../chart/section-order";
import { getSungText } from "../slides/sung-text";

/** Indexes into PerformanceOrder.sectionIndexes. `endIndex` is exclusive. */
interface SectionRange {
  readonly startIndex: number;
  readonly endIndex: number;
}

interface PerformanceOrder {
  /** The chart's sections as scrollPos counts them: the sung order, then those that it omits. */
  readonly sectionIndexes: readonly number[];
  /** The sung order, then each omitted section with its stanzas. Scrolling stays within one. */
  readonly ranges: readonly SectionRange[];
}

function getSectionLyrics({ lines }: ChartSection): string {
  return lines
    .map((line) => (line.type === "lyric" ? getSungText(line.segments) : ""))
    .filter(Boolean)
    .join("\n");
}

/** Returns the indexes of the sections whose lyrics the sung order never reaches, without repeats. */
function listOmittedSections(chart: Chart): number[] {
  const sourceIndexes = resolveRepeats(chart.sections);
  const sectionLyrics = chart.sections.map(getSectionLyrics);
  const shownLyrics = new Set(
    getSungOrder(chart).map((index) => sectionLyrics[sourceIndexes[index]!]),
  );
  const omittedIndexes: number[] = [];
  for (const [index, lyrics] of sectionLyrics.entries()) {
    if (lyrics && !shownLyrics.has(lyrics)) omittedIndexes.push(index);
    shownLyrics.add(lyrics);
  }
  return omittedIndexes;
}

/** An unlisted intro, interlude or instruction follows the section that precedes it in the chart. */
function listPlayedSections(chart: Chart): number[] {
  const order = getSungOrder(chart);
  const sungIndexes = new Set(order);
  let precedingIndex = -1;
  for (const [index, sourceIndex] of resolveRepeats(chart.sections).entries()) {
    if (!sungIndexes.has(index)) {
      if (getSectionLyrics(chart.sections[sourceIndex]!)) continue;
      order.splice(order.indexOf(precedingIndex) + 1, 0, index);
    }
    precedingIndex = index;
  }
  return order;
}

export function getPerformanceOrder(chart: Chart): PerformanceOrder {
  const playedIndexes = listPlayedSections(chart);
  const omittedIndexes = listOmittedSections(chart);
  const sectionIndexes = [...playedIndexes, ...omittedIndexes];
  const startIndexes = [0];
  for (const [index, chartIndex] of omittedIndexes.entries()) {
    const isContinuation =
      !chart.sections[chartIndex]!.kind && omittedIndexes[index - 1] === chartIndex - 1;
    if (!isContinuation) startIndexes.push(playedIndexes.length + index);
  }
  const ranges = startIndexes.map((startIndex, index) => ({
    startIndex,
    endIndex: startIndexes[index + 1] ?? sectionIndexes.length,
  }));
  return { sectionIndexes, ranges };
}

/** A `scrollPos` past every range, as from a leader with a longer chart, gives the sung order. */
export function findSectionRange(ranges: readonly SectionRange[], scrollPos: number): SectionRange {
  return ranges.find(({ endIndex }) => scrollPos < endIndex) ?? ranges[0]!;
}
