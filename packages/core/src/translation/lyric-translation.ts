import type { Chart, ChartLine } from "../chart/chart";
import { getDirectiveValue, getLyricText } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { printChart } from "../chart/print-chart";

interface TranslatedLine {
  readonly original: string;
  /** Empty when the line has no translation. */
  readonly translation: string;
}

/** A song's second language. A line that the song repeats is listed once. */
export interface LyricTranslation {
  /** A BCP 47 code. Romanised lyrics have the script subtag, as in `"ne-Latn"`. */
  readonly language: string;
  readonly isMachineMade: boolean;
  readonly lines: TranslatedLine[];
}

const LANGUAGE_DIRECTIVE = "x_translation_language";
const SOURCE_DIRECTIVE = "x_translation_source";

export function isMachineTranslated(chart: Chart): boolean {
  return getDirectiveValue(chart, SOURCE_DIRECTIVE) === "machine";
}

export function readTranslation(body: string): LyricTranslation {
  const chart = parseChart(body);
  const translations = new Map<string, string>();
  let original = "";
  for (const line of chart.sections.flatMap(({ lines }) => lines)) {
    if (line.type === "lyric") original = getLyricText(line.segments);
    if (original && !translations.get(original))
      translations.set(original, line.type === "translation" ? line.text : "");
  }
  return {
    language: getDirectiveValue(chart, LANGUAGE_DIRECTIVE) ?? "",
    isMachineMade: isMachineTranslated(chart),
    lines: [...translations].map(([text, translation]) => ({ original: text, translation })),
  };
}

/** Returns `body` with its second language replaced. Chords and lyrics are unchanged. */
export function writeTranslation(
  body: string,
  { language, isMachineMade, lines }: LyricTranslation,
): string {
  const chart = parseChart(body);
  // A brace would end the directive that holds the translation.
  const translations = new Map(
    lines.map(({ original, translation }) => [
      original,
      translation.replace(/\{/g, "(").replace(/\}/g, ")").trim(),
    ]),
  );
  const translateLine = (line: ChartLine): ChartLine[] => {
    if (line.type === "translation") return [];
    const text = line.type === "lyric" && translations.get(getLyricText(line.segments));
    return text ? [line, { type: "translation", text }] : [line];
  };
  const directives = chart.directives.filter(
    ({ name }) => name !== LANGUAGE_DIRECTIVE && name !== SOURCE_DIRECTIVE,
  );
  if ([...translations.values()].some(Boolean)) {
    directives.push({ name: LANGUAGE_DIRECTIVE, value: language });
    if (isMachineMade) directives.push({ name: SOURCE_DIRECTIVE, value: "machine" });
  }
  return printChart({
    directives,
    sections: chart.sections.map((section) => ({
      ...section,
      lines: section.lines.flatMap(translateLine),
    })),
  });
}
