import type { Chart, ChartSection } from "../chart/chart";
import { getSungOrder, resolveRepeats } from "../chart/section-order";
import { getSungText } from "../slides/sung-text";

function getSectionLyrics({ lines }: ChartSection): string {
  return lines
    .map((line) => (line.type === "lyric" ? getSungText(line.segments) : ""))
    .filter(Boolean)
    .join("\n");
}

/** Returns the indexes of the sections whose lyrics the sung order never reaches, without repeats. */
export function listOmittedSections(chart: Chart): number[] {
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

/**
 * Returns the section indexes that scrollPos counts: the sung order, then the omitted sections with
 * lyrics. An omitted intro, interlude or instruction follows the section that precedes it in the chart.
 */
export function getPerformanceOrder(chart: Chart): number[] {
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
  return [...order, ...listOmittedSections(chart)];
}
