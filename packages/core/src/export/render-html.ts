import type { ArrangedSegment } from "../chart/arrange-chart";
import { layoutLyricLine } from "../chart/layout-line";
import type {
  PrintableDocument,
  PrintableLine,
  PrintablePage,
  PrintableSection,
} from "./printable-document";

// A browser registers the app's own families; phones use their system's Devanagari font.
const STYLE_SHEET = `
@page { margin: 15mm }
body { margin: 0; color: #000; background: #fff; font: 12pt/1.45 Inter, Devanagari, system-ui, sans-serif; font-variant-ligatures: no-common-ligatures no-contextual }
article + article { break-before: page }
h1 { margin: 0; font: 22pt/1.4 Lora, Devanagari, Georgia, serif }
h2 { margin: 0 0 2pt; font-size: 11pt; break-after: avoid }
p, pre { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
pre { font-size: 9pt }
header { padding-bottom: 6pt; border-bottom: 0.5pt solid #888; font-size: 10pt }
footer { margin-top: 18pt; font-size: 8pt }
section { margin-top: 14pt; break-inside: avoid }
.chorus { padding-left: 10pt; border-left: 1.5pt solid #888 }
.line { display: flex; flex-wrap: wrap; break-inside: avoid }
.word { display: flex; white-space: pre }
.word b, .word span { display: block; min-height: 1.45em }
.word b:not(:empty) { padding-right: 0.4em }
.comment, .translation { color: #444 }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderParagraphs(lines: readonly string[]): string {
  return lines.map((line) => `<p>${escapeHtml(line)}</p>`).join("");
}

function renderCell({ chord, lyric }: ArrangedSegment): string {
  return `<div><b>${escapeHtml(chord)}</b><span>${escapeHtml(lyric)}</span></div>`;
}

function renderLyricLine(segments: readonly ArrangedSegment[]): string {
  if (!segments.some(({ chord }) => chord))
    return renderParagraphs([segments.map(({ lyric }) => lyric).join("")]);
  const words = layoutLyricLine(segments).map(
    (cells) => `<div class="word">${cells.map(renderCell).join("")}</div>`,
  );
  return `<div class="line">${words.join("")}</div>`;
}

function renderLine(line: PrintableLine): string {
  switch (line.type) {
    case "lyric":
      return renderLyricLine(line.segments);
    case "blank":
      return "<br>";
    case "literal":
      return `<pre>${escapeHtml(line.text)}</pre>`;
    default:
      return `<p class="${line.type}">${escapeHtml(line.text)}</p>`;
  }
}

function renderSection({ name, isChorus, lines }: PrintableSection): string {
  const heading = name ? `<h2>${escapeHtml(name)}</h2>` : "";
  return `<section${isChorus ? ' class="chorus"' : ""}>${heading}${lines.map(renderLine).join("")}</section>`;
}

function renderPage({ title, headerLines, sections, footerLines }: PrintablePage): string {
  return `<article>
<header><h1>${escapeHtml(title)}</h1>${renderParagraphs(headerLines)}</header>
${sections.map(renderSection).join("\n")}
<footer>${renderParagraphs(footerLines)}</footer>
</article>`;
}

/** Renders a self-contained HTML document for printing. Each page starts on a new sheet. */
export function renderHtml({ title, pages }: PrintableDocument, language: string): string {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(language)}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>
<body>${pages.map(renderPage).join("\n")}</body>
</html>`;
}
