import { splitLines } from "../text/lines";
import type { Chart, ChartLine, ChartSection, Directive } from "./chart";

export function printDirective({ name, value }: Directive): string {
  return value ? `{${name}: ${splitLines(value).join(" ")}}` : `{${name}}`;
}

export function printChartLine(line: ChartLine): string {
  switch (line.type) {
    case "lyric":
      return line.segments
        .map(({ chord, lyric }) => (chord ? `[${chord}]${lyric}` : lyric))
        .join("");
    case "translation":
      return printDirective({ name: "x_translation", value: line.text });
    case "comment":
      return printDirective({ name: "comment", value: line.text });
    case "directive":
      return printDirective(line);
    case "literal":
    case "remark":
      return line.text;
    case "blank":
      return "";
  }
}

function printSection({ kind, label, lines }: ChartSection): string {
  if (kind === "chorus" && lines.length === 0)
    return printDirective({ name: "chorus", value: label });
  const printedLines = lines.map(printChartLine);
  if (!kind && !label) return printedLines.join("\n");
  const environment = kind || "part";
  const start = printDirective({ name: `start_of_${environment}`, value: label });
  return [start, ...printedLines, `{end_of_${environment}}`].join("\n");
}

/** Prints ChordPro that parseChart reads back to the same directives and sections. */
export function printChart(chart: Pick<Chart, "directives" | "sections">): string {
  const header = chart.directives.map(printDirective).join("\n");
  return [header, ...chart.sections.map(printSection)].filter(Boolean).join("\n\n");
}
