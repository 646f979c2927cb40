import { mapRecords } from "../import-errors";
import { groupByField } from "../parsers/json";
import { expandSectionCode } from "../parsers/section-codes";
import { findElements, getNodeText, getRootName, parseXml, splitRecords } from "../parsers/xml";
import type { FormatEntry, SongFormat } from "../song-format";

type TableRow = Partial<Record<string, string>>;

/** Values escape line ends and tabs even inside CDATA, and write an apostrophe as ^`^. */
function unescapeValue(text: string): string {
  return text
    .replace(/&#x0D;(?:&#x0A;)?|&#x0A;/g, "\n")
    .replaceAll("&#x09;", " ")
    .replaceAll("^`^", "'")
    .trim();
}

function readTable(tables: readonly string[], name: string): TableRow[] {
  const table = tables.find((markup) => markup.startsWith(`<BaseObjectData Name="${name}"`)) ?? "";
  if (!table.includes("</BaseObjectData>"))
    throw new Error(`table ${name} is missing or truncated`);
  return splitRecords(table, "Record").map((record) =>
    Object.fromEntries(
      findElements(parseXml(record), "f").map((field) => [
        field.attributes.n,
        unescapeValue(getNodeText(field)),
      ]),
    ),
  );
}

function readSongs(text: string): Iterable<FormatEntry> {
  const tables = splitRecords(text, "BaseObjectData");
  const slidesBySong = groupByField(readTable(tables, "SlideColSlides"), "SlideCol_rowid");
  const songRows = readTable(tables, "SlideCol").filter(
    (row) => row.Type?.toLowerCase() === "song",
  );
  return mapRecords(songRows, (row) => ({
    metadata: { title: row.Title, artist: row.Author, copyright: row.Copyright, ccli: row.CCLI },
    sections: (slidesBySong.get(row._rowid ?? "") ?? []).map((slide) => ({
      label: expandSectionCode(slide.Description ?? ""),
      text: slide.kText ?? "",
    })),
  }));
}

/** The XML dump of LiveWorship's Valentina database. */
export const liveWorshipFormat: SongFormat<string> = {
  name: "LiveWorship",
  matchesContent: (text) => getRootName(text) === "database" && text.includes('Name="SlideCol"'),
  readSongs,
};
