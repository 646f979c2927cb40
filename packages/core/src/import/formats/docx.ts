import { mapInTimeSlices } from "../../async/time-slicer";
import { findElement, findElements, getNodeText, type XmlElement } from "../parsers/xml";
import { findZipEntry, readZipXml, type ZipArchive } from "../parsers/zip";
import {
  convertDocumentToText,
  type DocumentParagraph,
  mergeTableRows,
} from "../sheet/document-text";
import { getFieldText } from "../sheet/page-furniture";
import { readSheet } from "../sheet/read-sheet";
import { parseFieldLine } from "../sheet/sheet-fields";
import { findPageTitle } from "../sheet/split-songs";
import type { SongFormat } from "../song-format";

interface DocumentStyles {
  readonly stylesById: ReadonlyMap<string | undefined, XmlElement>;
  readonly defaults: XmlElement | undefined;
}

const BLOCK_NAMES = ["w:p", "w:tbl"];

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
    paragraphs.push(
      text
        ? [{ text }]
        : rows[index]!.flatMap((cell) =>
            findElements(cell, ...BLOCK_NAMES).flatMap((block) => readBlock(block, styles)),
          ),
    );
    if (text) index++;
  }
  return paragraphs.flat();
}

function readBlock(block: XmlElement, styles: DocumentStyles): DocumentParagraph[] {
  return block.name === "w:p" ? [readParagraph(block, styles)] : readTable(block, styles);
}

async function readMarginLines(archive: ZipArchive, pathPattern: RegExp): Promise<string[]> {
  const entries = archive.filter(({ path }) => pathPattern.test(path));
  const parts = await mapInTimeSlices(entries, ({ path }) => readZipXml(archive, path));
  const lines = parts
    .flatMap((part) => findElements(part, "w:p"))
    .flatMap((paragraph) =>
      readText(paragraph)
        .split(/[\t\n]/)
        .map(getFieldText),
    );
  return [...new Set(lines)].filter(Boolean);
}

async function readDocumentText(archive: ZipArchive): Promise<string> {
  const styleSheet = await readZipXml(archive, "word/styles.xml");
  const styles = {
    stylesById: new Map(
      findElements(styleSheet, "w:style").map((style) => [style.attributes["w:styleid"], style]),
    ),
    defaults: findElement(styleSheet, "w:docdefaults"),
  };
  const blocks = findElements(await readZipXml(archive, "word/document.xml"), ...BLOCK_NAMES);
  const paragraphs = await mapInTimeSlices(blocks, (block) => readBlock(block, styles));
  const body = await convertDocumentToText(paragraphs.flat());
  // The page header counts only when it holds the title, and the footer only for its credits.
  const hasTitle = findPageTitle(body.trimStart(), { fileStem: "" }) !== null;
  const headerLines = hasTitle ? [] : await readMarginLines(archive, /^word\/header\d\.xml$/);
  const creditLines = (await readMarginLines(archive, /^word\/footer\d\.xml$/)).filter(
    parseFieldLine,
  );
  return [...headerLines, "", body, "", ...creditLines].join("\n");
}

export const docxFormat: SongFormat<ZipArchive> = {
  name: "Word",
  matchesContent: (archive) => findZipEntry(archive, "word/document.xml") !== undefined,
  readSongs: async (archive, { fileStem }) =>
    readSheet(await readDocumentText(archive), { fileStem }),
};
