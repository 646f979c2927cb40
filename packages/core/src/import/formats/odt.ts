import { mapInTimeSlices } from "../../async/time-slicer";
import { ImportError } from "../import-errors";
import { findElement, findElements, getNodeText, type XmlElement } from "../parsers/xml";
import { readZipText, readZipXml, type ZipArchive } from "../parsers/zip";
import { convertDocumentToText, type DocumentParagraph } from "../sheet/document-text";
import { readSheet } from "../sheet/read-sheet";
import type { SongFormat } from "../song-format";

const MAX_SPACE_COUNT = 200;

function replaceElement(element: XmlElement): string | undefined {
  switch (element.name) {
    case "text:s":
      return " ".repeat(Math.min(Number(element.attributes["text:c"] ?? 1), MAX_SPACE_COUNT));
    case "text:tab":
      return "\t";
    case "text:line-break":
      return "\n";
    case "office:annotation":
    case "text:note":
      return "";
    case "draw:frame":
      return findElements(element, "text:p")
        .map((paragraph) => `${getNodeText(paragraph, replaceElement)}\n`)
        .join("");
    default:
      return undefined;
  }
}

function readParagraphs(content: XmlElement): Promise<DocumentParagraph[]> {
  const stylesByName = new Map(
    findElements(content, "style:style").map((style) => [style.attributes["style:name"], style]),
  );
  const paragraphs = findElements(content, "text:p", "text:h", "text:tracked-changes").filter(
    ({ name }) => name !== "text:tracked-changes",
  );
  return mapInTimeSlices(paragraphs, (paragraph) => {
    const styleName = paragraph.attributes["text:style-name"] ?? "";
    const style = stylesByName.get(styleName);
    const font = findElement(style, "style:text-properties")?.attributes ?? {};
    const startsPage =
      findElement(style, "style:paragraph-properties")?.attributes["fo:break-before"] === "page";
    const baseStyleName = style?.attributes["style:parent-style-name"] ?? styleName;
    return {
      text: (startsPage ? "\f" : "") + getNodeText(paragraph, replaceElement),
      fontName:
        font["style:font-name"] ??
        (baseStyleName.startsWith("Preformatted") ? "Liberation Mono" : "Liberation Serif"),
      fontSize: parseFloat(font["fo:font-size"] ?? "") || 12,
      isProminent:
        paragraph.name === "text:h" ||
        baseStyleName === "Title" ||
        font["fo:font-weight"] === "bold",
    };
  });
}

export const odtFormat: SongFormat<ZipArchive> = {
  name: "OpenDocument",
  matchesContent: async (archive) =>
    (await readZipText(archive, "mimetype")).includes("opendocument.text"),
  readSongs: async (archive, { fileStem }) => {
    if ((await readZipText(archive, "META-INF/manifest.xml")).includes("encryption-data"))
      throw new ImportError("password-protected", "manifest lists encrypted entries");
    const paragraphs = await readParagraphs(await readZipXml(archive, "content.xml"));
    return readSheet(await convertDocumentToText(paragraphs), { fileStem });
  },
};
