import { type CsvTable, findDelimiter, parseCsv } from "../parsers/csv";
import { createTextSong, type FormatEntry, type SongFormat } from "../song-format";

/** A spreadsheet may save the id as "1.0". */
const ROW_ID_PATTERN = /^ ?\d[\d.E+]* ?$/i;
const MIN_COLUMN_COUNT = 4;

function isSongRow([rowId = "", , , lyrics = ""]: readonly string[]): boolean {
  return ROW_ID_PATTERN.test(rowId) && lyrics.includes("\n");
}

function* readTable({ rows, isTruncated }: CsvTable): Generator<FormatEntry> {
  const firstSongIndex = rows.findIndex(
    (cells) => cells.length >= MIN_COLUMN_COUNT && ROW_ID_PATTERN.test(cells[0]!),
  );
  for (const [, title, , lyrics = "", artist, copyright, tag] of rows.slice(firstSongIndex))
    yield createTextSong({ title, artist, copyright, tag }, lyrics);
  if (isTruncated) throw new Error("CSV ends inside a quoted field");
}

/** CSV without a header: row id, title, second title, lyrics, writer, copyright, keywords. */
export const zionWorxFormat: SongFormat<string> = {
  name: "ZionWorx",
  matchesContent: (text) =>
    /^"? ?\d[\d.E+]* ?"?[,;\t|]/im.test(text.slice(0, 500)) &&
    findDelimiter(text, isSongRow).then(Boolean),
  readSongs: async (text) => readTable(await parseCsv(text, await findDelimiter(text, isSongRow))),
};
