import { parseChord } from "../../music/chord";
import {
  findElement,
  findElements,
  findText,
  getNodeText,
  getRootName,
  parseDocument,
  type XmlElement,
  type XmlNode,
} from "../parsers/xml";
import { mergeTableRows } from "../sheet/document-text";
import { readSheet } from "../sheet/read-sheet";
import { hasChords } from "../sheet/sheet-lines";
import { getPhrase } from "../sheet/sheet-title";
import type { SongFormat } from "../song-format";

const ROOT_NAME_PATTERN = /^(?:html|head|body|meta|title|div|pre|p|h[1-6]|table|article|section)$/;
const HIDDEN_ELEMENT_PATTERN =
  /^(?:head|title|script|style|nav|aside|button|select|noscript|template|svg|iframe)$/;
const LINE_ELEMENT_PATTERN = /^(?:div|li|section|article|header|footer|blockquote)$/;
/** Marks the edge of a block. Adjacent edges make one line break. */
const BLOCK_EDGE = "\v";

function printChildren(element: XmlElement): string {
  return element.children.map(printNode).join("");
}

function printTable(table: XmlElement): string {
  const rows = findElements(table, "tr").map((row) =>
    findElements(row, "td", "th").map(printChildren),
  );
  const lines: string[] = [];
  for (let index = 0; index < rows.length; index++) {
    const chordCells = rows[index]!.map((cell) => cell.replace(/[[\]]/g, ""));
    const mergedLine = mergeTableRows(chordCells, rows[index + 1] ?? []);
    lines.push(mergedLine ?? rows[index]!.join(" "));
    if (mergedLine) index++;
  }
  return BLOCK_EDGE + lines.join(BLOCK_EDGE) + BLOCK_EDGE;
}

function printNode(node: XmlNode): string {
  if (typeof node === "string") return node.replace(/[ \t\n]+/g, " ");
  const { name, attributes } = node;
  if (HIDDEN_ELEMENT_PATTERN.test(name)) return "";
  if (name === "br") return "\n";
  if (name === "table") return printTable(node);
  if (name === "pre") {
    const text = getNodeText(node, (element) => (element.name === "br" ? "\n" : undefined));
    // Non-breaking spaces keep their columns when the other spaces are collapsed.
    return `\n\n${text.replaceAll(" ", "\u00A0")}\n\n`;
  }
  const content = printChildren(node);
  if (/chord/i.test(attributes.class ?? "") && parseChord(content.trim()))
    return `[${content.trim()}]`;
  if (/^h[12]$/.test(name)) return `\n\n\f${content.trim()}\n\n`;
  if (/^(?:p|h[3-6])$/.test(name)) return `\n\n${content}\n\n`;
  return LINE_ELEMENT_PATTERN.test(name) ? BLOCK_EDGE + content + BLOCK_EDGE : content;
}

/** A row of chord elements spaced above its lyric is aligned by column, so it loses its brackets. */
function restoreChordRow(line: string): string {
  return line.replace(/\[[^[\]]*\]/g, "").trim() ? line : line.replace(/[[\]]/g, "");
}

/** Returns whether the page's title names the first line of `block`, and its heading names the site. */
function holdsPageTitle(block: XmlElement, page: XmlElement): boolean {
  const pageTitle = getPhrase(findText(page, "title"));
  const firstLine = getPhrase(printNode(block).trim().split("\n", 1)[0]!);
  return (
    firstLine.trim() !== "" &&
    pageTitle.startsWith(firstLine) &&
    !pageTitle.startsWith(getPhrase(findText(page, "h1")))
  );
}

/** On a saved chord site, the song is the heading and the preformatted text; the rest is navigation. */
function selectContent(page: XmlElement): XmlElement[] {
  const chordBlocks = findElements(page, "pre").filter((block) =>
    printNode(block).split("\n").some(hasChords),
  );
  if (chordBlocks[0] && findElement(page, "h1") && holdsPageTitle(chordBlocks[0], page))
    return findElements(page, "pre");
  const isSitePage = chordBlocks.length > 0 && findElements(page, "a").length > 5;
  if (isSitePage) return [...findElements(page, "h1").slice(0, 1), ...findElements(page, "pre")];
  return [findElement(page, "main") ?? page];
}

export const htmlFormat: SongFormat<string> = {
  name: "HTML",
  matchesContent: (text) =>
    /^\s*<!doctype html/i.test(text) || ROOT_NAME_PATTERN.test(getRootName(text)),
  readSongs: async (html, { fileStem }) => {
    const page = await parseDocument(html, "html");
    const lines = selectContent(page)
      .map(printNode)
      .join("")
      .replace(/ +/g, " ")
      .replace(/\n? ?\v[ \v]*/g, "\n")
      .replace(/ ?\n ?/g, "\n")
      .replace(/\n{3,}/g, "\n\n")
      .split("\n");
    return readSheet(lines.map(restoreChordRow).join("\n"), {
      fileStem,
      fallbackTitle:
        findElements(page, "meta").find(({ attributes }) => attributes.property === "og:title")
          ?.attributes.content ?? findText(page, "title"),
    });
  },
};
