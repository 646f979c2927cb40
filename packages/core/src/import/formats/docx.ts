import { findElement, findElements, getNodeText, parseXml, type XmlElement } from "../parsers/xml";
import { findZipEntry, readZipText, type ZipArchive } from "../parsers/zip";
import {
  convertDocumentToText,
  type DocumentParagraph,
  mergeTableRows,
} from "../sheet/document-text";
import { getFieldText } from "../sheet/page-furniture";
import { readSheet } from "../sheet/read-sheet";
import { parseFieldLine } from "../sheet/sheet-fields";
import { splitSheetLines } from "../sheet/sheet-lines";
import { findSheetTitle } from "../sheet/sheet-title";
import type { SongFormat } from "../song-format";

interface DocumentStyles {
  readonly stylesById: ReadonlyMap<string | undefined, XmlElement>;
  readonly defaults: XmlElement | undefined;
}

/** Properties, tracked deletions, field codes and the second copy of a text box. */
const HIDDEN_ELEMENTS = new Set([
  "w:ppr",
  "w:rpr",
  "w:del",
  "w:movefrom",
  "w:instrtext",
  "mc:fallback",
]);

function readText(element: XmlElement): string {
  const { name, attributes, children } = element;
  if (HIDDEN_ELEMENTS.has(name)) return "";
  if (name === "w:t") return getNodeText(element);
  if (name === "w:tab") return "\t";
  if (name === "w:nobreakhyphen") return "-";
  if (name === "w:br" || name === "w:cr") return attributes["w:type"] === "page" ? "\f" : "\n";
  if (name === "w:txbxcontent")
    return findElements(element, "w:p")
      .map((paragraph) => `${readText(paragraph)}\n`)
      .join("");
  // Text outside w:t is indentation of the XML or a drawing's coordinates.
  return children.map((child) => (typeof child === "string" ? "" : readText(child))).join("");
}

function hasFlag(element: XmlElement, name: string): boolean {
  const flag = findElement(element, name);
  return flag !== undefined && !/^(?:0|false)$/.test(flag.attributes["w:val"] ?? "");
}

function readParagraph(
  paragraph: XmlElement,
  { stylesById, defaults }: DocumentStyles,
): DocumentParagraph {
  const runs = findElements(paragraph, "w:r").filter((run) => readText(run).trim());
  const styleId = findElement(paragraph, "w:pstyle")?.attributes["w:val"] ?? "Normal";
  const findProperty = (name: string, attribute: string): string | undefined =>
    [runs[0], stylesById.get(styleId), defaults]
      .map((source) => findElement(source, name)?.attributes[attribute])
      .find(Boolean);
  return {
    text: (hasFlag(paragraph, "w:pagebreakbefore") ? "\f" : "") + readText(paragraph),
    // Without a font name, the theme's font applies, which is Calibri or the similar Aptos.
    fontName: findProperty("w:rfonts", "w:ascii") ?? "Calibri",
    fontSize: Number(findProperty("w:sz", "w:val")) / 2 || undefined,
    isProminent:
      /^(?:title|heading)/i.test(styleId) ||
      (runs.length > 0 && runs.every((run) => hasFlag(run, "w:b"))),
  };
}

/** A table either holds chords above syllables, or lays out columns that are read cell by cell. */
function readTable(table: XmlElement, styles: DocumentStyles): DocumentParagraph[] {
  const rows = findElements(table, "w:tr").map((row) => findElements(row, "w:tc"));
  const paragraphs: DocumentParagraph[][] = [];
  for (let index = 0; index < rows.length; index++) {
    const text = mergeTableRows(rows[index]!.map(readText), rows[index + 1]?.map(readText) ?? []);
    paragraphs.push(text ? [{ text }] : rows[index]!.flatMap((cell) => readBlocks(cell, styles)));
    if (text) index++;
  }
  return paragraphs.flat();
}

function readBlocks(parent: XmlElement, styles: DocumentStyles): DocumentParagraph[] {
  return findElements(parent, "w:p", "w:tbl").flatMap((block) =>
    block.name === "w:p" ? [readParagraph(block, styles)] : readTable(block, styles),
  );
}

function readMarginLines(archive: ZipArchive, pathPattern: RegExp): string[] {
  const lines = archive
    .filter(({ path }) => pathPattern.test(path))
    .flatMap(({ path }) => findElements(parseXml(readZipText(archive, path)), "w:p"))
    .flatMap((paragraph) =>
      readText(paragraph)
        .split(/[\t\n]/)
        .map(getFieldText),
    );
  return [...new Set(lines)].filter(Boolean);
}

function readDocumentText(archive: ZipArchive): string {
  const styleSheet = parseXml(readZipText(archive, "word/styles.xml"));
  const styles = {
    stylesById: new Map(
      findElements(styleSheet, "w:style").map((style) => [style.attributes["w:styleid"], style]),
    ),
    defaults: findElement(styleSheet, "w:docdefaults"),
  };
  const body = convertDocumentToText(
    readBlocks(parseXml(readZipText(archive, "word/document.xml")), styles),
  );
  // The page header counts only when it holds the title, and the footer only for its credits.
  const hasTitle = findSheetTitle(splitSheetLines(body.trimStart()), { fileStem: "" }) !== null;
  const headerLines = hasTitle ? [] : readMarginLines(archive, /^word\/header\d\.xml$/);
  const creditLines = readMarginLines(archive, /^word\/footer\d\.xml$/).filter(parseFieldLine);
  return [...headerLines, "", body, "", ...creditLines].join("\n");
}

export const docxFormat: SongFormat<ZipArchive> = {
  name: "Word",
  matchesContent: (archive) => findZipEntry(archive, "word/document.xml") !== undefined,
  readSongs: (archive, { fileStem }) => readSheet(readDocumentText(archive), { fileStem }),
};
