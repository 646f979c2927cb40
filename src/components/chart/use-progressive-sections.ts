import type { ArrangedSection } from "@worship/core/chart/arrange-chart";
import { useHasPainted } from "../layout/use-has-painted";

/** About one phone screen of lyric lines with chords. */
const FIRST_PAINT_LINE_COUNT = 8;

/** Returns the top of `sections` for the first paint, and all of them in a background render. */
export function useProgressiveSections(
  sections: readonly ArrangedSection[],
): readonly ArrangedSection[] {
  const hasPainted = useHasPainted();
  if (hasPainted) return sections;
  let sectionCount = 0;
  let lineCount = 0;
  while (sectionCount < sections.length && lineCount < FIRST_PAINT_LINE_COUNT)
    lineCount += sections[sectionCount++]!.lines.filter(({ type }) => type === "lyric").length;
  return sections.slice(0, sectionCount);
}
