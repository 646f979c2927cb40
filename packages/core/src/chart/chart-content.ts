import type { Chord } from "../music/chord";
import { extractChords } from "../music/chord-text";
import type { Chart, ChartSegment } from "./chart";

export function getDirectiveValues(chart: Pick<Chart, "directives">, name: string): string[] {
  return chart.directives
    .filter((directive) => directive.name === name && directive.value)
    .map(({ value }) => value);
}

/** Returns the first non-empty value of the directive `name`, or null. */
export function getDirectiveValue(chart: Pick<Chart, "directives">, name: string): string | null {
  return getDirectiveValues(chart, name)[0] ?? null;
}

/** Skips single spaces, because Hermes is slow at each replacement. */
const IRREGULAR_SPACE_PATTERN = /\s\s+|[^\S ]/g;

/** Returns a line's words without chords or padding, with split syllables ("Ome - ga") joined. */
export function getLyricText(segments: readonly ChartSegment[]): string {
  return segments
    .map(({ lyric }) => lyric)
    .join("")
    .replace(IRREGULAR_SPACE_PATTERN, " ")
    .replace(/([A-Za-zÀ-ÿ]) - (?=[a-zß-ÿ])/g, "$1")
    .trim();
}

/** Returns the chart's non-empty lyric lines as plain text, in written order. */
export function getLyricLines(
  chart: Pick<Chart, "sections">,
  { includeTranslations = false }: { includeTranslations?: boolean } = {},
): string[] {
  const lyricLines: string[] = [];
  for (const section of chart.sections) {
    for (const line of section.lines) {
      if (line.type === "lyric") lyricLines.push(getLyricText(line.segments));
      else if (line.type === "translation" && includeTranslations) lyricLines.push(line.text);
    }
  }
  return lyricLines.filter(Boolean);
}

/** Returns every chord of the chart's lyric lines in written order, repeats included. */
export function getChartChords(chart: Pick<Chart, "sections">): Chord[] {
  return chart.sections
    .flatMap(({ lines }) => lines)
    .flatMap((line) => (line.type === "lyric" ? line.segments : []))
    .flatMap(({ chord }) => extractChords(chord));
}
