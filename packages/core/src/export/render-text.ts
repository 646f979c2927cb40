import type { ArrangedSegment } from "../chart/arrange-chart";
import { layoutLyricLine } from "../chart/layout-line";
import type { PrintableDocument, PrintableLine, PrintablePage } from "./printable-document";

const PAGE_SEPARATOR = `\n\n${"=".repeat(32)}\n\n`;

/** Pads the lyric where a chord is wider than its syllable, so that each chord keeps its column. */
function renderChordsOverLyric(segments: readonly ArrangedSegment[]): string {
  let chordLine = "";
  let lyricLine = "";
  for (const { chord, lyric } of layoutLyricLine(segments).flat()) {
    if (chord) {
      const isInsideWord = /\S$/.test(lyricLine) && /^\S/.test(lyric);
      lyricLine = lyricLine.padEnd(chordLine.length, isInsideWord ? "-" : " ");
      chordLine = `${chordLine.padEnd(lyricLine.length)}${chord} `;
    }
    lyricLine += lyric;
  }
  return [chordLine.trimEnd(), lyricLine.trimEnd()].filter(Boolean).join("\n");
}

function renderLine(line: PrintableLine): string {
  if (line.type === "blank") return "";
  return line.type === "lyric" ? renderChordsOverLyric(line.segments) : line.text;
}

function renderPage({ title, headerLines, sections, footerLines }: PrintablePage): string {
  const blocks = [
    [title, ...headerLines],
    ...sections.map(({ name, lines }) => [...(name ? [name] : []), ...lines.map(renderLine)]),
    footerLines,
  ];
  return blocks
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}

/** Renders plain text with each chord line above its lyric. */
export function renderText({ pages }: PrintableDocument): string {
  return `${pages.map(renderPage).join(PAGE_SEPARATOR)}\n`;
}
