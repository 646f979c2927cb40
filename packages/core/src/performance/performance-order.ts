import type { Chart, ChartSection } from "../chart/chart";
import { getSungOrder, resolveRepeats } from "../chart/section-order";
import { getSungText } from "../slides/sung-text";

function hasSungText({ lines }: ChartSection): boolean {
  return lines.some((line) => line.type === "lyric" && getSungText(line.segments) !== "");
}

/**
 * Returns the section indexes that scrollPos counts: the sung order, plus the intros, interludes
 * and instructions that it omits, each after the section that precedes it in the chart.
 */
export function getPerformanceOrder(chart: Chart): number[] {
  const order = getSungOrder(chart);
  const sungIndexes = new Set(order);
  let precedingIndex = -1;
  for (const [index, sourceIndex] of resolveRepeats(chart.sections).entries()) {
    if (!sungIndexes.has(index)) {
      if (hasSungText(chart.sections[sourceIndex]!)) continue;
      order.splice(order.indexOf(precedingIndex) + 1, 0, index);
    }
    precedingIndex = index;
  }
  return order;
}
