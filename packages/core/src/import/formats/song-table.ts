import { mapRecords } from "../import-errors";
import { type CsvTable, findDelimiter, parseCsv } from "../parsers/csv";
import { parseDotChordText } from "../parsers/dot-chords";
import { expandSectionOrder } from "../parsers/section-codes";
import { getPhrase } from "../sheet/sheet-title";
import {
  type FormatEntry,
  formatHymnNumber,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

function normalizeColumnName(cell: string): string {
  return cell.toLowerCase().replace(/[\s_"-]/g, "");
}

function isHeaderRow(cells: readonly string[]): boolean {
  const names = cells.map(normalizeColumnName);
  return names.includes("title") && (names.includes("lyrics") || names.includes("lyrics2"));
}

/** Worship Assistant keeps chords in LYRICS and labels in LYRICS2, so stanzas are matched by their words. */
function readSections(chordText: string, labelledText: string): SourceSection[] {
  const labelledSections = parseDotChordText(
    labelledText.replace(/<\/?\w[^<>]*>/g, "").replace(/^(?!\[)/gm, " "),
  );
  if (!/^\./m.test(chordText))
    return labelledText ? labelledSections : [{ label: "", text: chordText }];
  const chordSections = parseDotChordText(chordText);
  if (chordSections.some(({ label }) => label)) return chordSections;
  const labelsByPhrase = new Map(
    labelledSections.map(({ label, text }) => [getPhrase(text), label]),
  );
  return chordSections
    .flatMap(({ text }) => text.split("\n\n"))
    .map((text) => ({ label: labelsByPhrase.get(getPhrase(text)) ?? "", text }));
}

function readRow(columnNames: readonly string[], cells: readonly string[]): SourceSong {
  const getCell = (...names: string[]): string =>
    names
      .map((name) => cells[columnNames.indexOf(name)])
      .find((cell) => cell?.trim() && cell.trim() !== "NULL") ?? "";
  return {
    metadata: {
      title: getCell("title"),
      artist: getCell("author", "artist"),
      key: getCell("prikey", "key"),
      tempo: getCell("tempo", "bpm"),
      time: getCell("timesig", "time"),
      copyright: getCell("copyright"),
      ccli: getCell("cclinr", "ccli"),
      tag: getCell("theme", "tags"),
      x_hymn_number: formatHymnNumber("", getCell("songnr", "number")),
      x_order: expandSectionOrder(getCell("roadmap")),
    },
    sections: readSections(getCell("lyrics"), getCell("lyrics2")),
  };
}

function* readTable({ rows, isTruncated }: CsvTable): Generator<FormatEntry> {
  const headerIndex = rows.findIndex(isHeaderRow);
  const columnNames = rows[headerIndex]!.map(normalizeColumnName);
  // Worship Assistant repeats the header in the middle of the file.
  const songRows = rows.slice(headerIndex).filter((cells) => !isHeaderRow(cells));
  yield* mapRecords(songRows, (cells) => readRow(columnNames, cells));
  if (isTruncated) throw new Error("CSV ends inside a quoted field");
}

/** Worship Assistant's export, and any other CSV with Title and Lyrics columns in any order. */
export const songTableFormat: SongFormat<string> = {
  name: "Worship Assistant CSV",
  matchesContent: (text) =>
    /lyrics/i.test(text.slice(0, 2000)) && findDelimiter(text, isHeaderRow).then(Boolean),
  readSongs: async (text) =>
    readTable(await parseCsv(text, await findDelimiter(text, isHeaderRow))),
};
