import { ImportError, mapRecords } from "../import-errors";
import type { DatabaseRow } from "../import-readers";
import { getText, groupByField } from "../parsers/json";
import { convertRtfToText } from "../parsers/rtf";
import { readDatabase, type SongDatabase } from "../parsers/sqlite";
import { findZipEntry, type ZipArchive } from "../parsers/zip";
import {
  createTextSong,
  type FormatEntry,
  requireCompanion,
  type SongFormat,
} from "../song-format";

// No query sorts or compares text: those columns use a collation that only EasyWorship has.
const SCHEDULE_SONGS_SQL =
  "SELECT rowid AS song_id, title, author, copyright, reference_number FROM presentation WHERE presentation_type = 6 ORDER BY rowid";
const SCHEDULE_SLIDES_SQL = `
  SELECT slide.presentation_id AS song_id, resource_text.rtf AS words FROM slide
  JOIN element ON element.slide_id = slide.rowid
  JOIN resource_text ON resource_text.resource_id = element.foreground_resource_id
  WHERE element.element_style_type = 4 ORDER BY slide.order_index`;

function joinSongWords(
  songRows: readonly DatabaseRow[],
  wordRows: readonly DatabaseRow[],
): Iterable<FormatEntry> {
  const wordsBySong = groupByField(wordRows, "song_id");
  return mapRecords(songRows, (row) => {
    const slides = wordsBySong.get(getText(row, "song_id")) ?? [];
    return createTextSong(
      {
        title: getText(row, "title"),
        artist: getText(row, "author"),
        copyright: getText(row, "copyright"),
        ccli: /^\d+$/.exec(getText(row, "reference_number"))?.[0],
        tag: getText(row, "tags"),
      },
      slides.map((slide) => convertRtfToText(getText(slide, "words"))).join("\n\n"),
    );
  });
}

function assertTables(database: SongDatabase, names: readonly string[]): void {
  if (!names.every(database.hasTable))
    throw new ImportError(
      "damaged-file",
      `database lacks one of ${names.join(", ")}`,
      "EasyWorship",
    );
}

/** Songs.db of EasyWorship 6 and 7, whose lyrics are in SongWords.db. */
export const easyWorshipSongsFormat: SongFormat<SongDatabase> = {
  name: "EasyWorship 6",
  matchesContent: ({ hasTable }) => hasTable("song"),
  readSongs: async (database, context) => {
    const wordsFile = requireCompanion(context, /songwords.*\.db$/i, "SongWords.db");
    const songRows = await database.queryRows(
      "SELECT rowid AS song_id, * FROM song ORDER BY rowid",
    );
    const wordRows = await readDatabase(await wordsFile.readBytes(), context.readers, (words) => {
      assertTables(words, ["word"]);
      return words.queryRows("SELECT song_id, CAST(words AS TEXT) AS words FROM word");
    });
    return joinSongWords(songRows, wordRows);
  },
};

export const easyWorshipWordsFormat: SongFormat<SongDatabase> = {
  name: "EasyWorship 6",
  matchesContent: ({ hasTable }) => hasTable("word"),
  readSongs: (_, context) => {
    requireCompanion(context, /songs.*\.db$/i, "Songs.db");
    return ["companion"];
  },
};

/** An .ewsx schedule. EasyWorship stores a wrong checksum for its database. */
export const easyWorshipPackageFormat: SongFormat<ZipArchive> = {
  name: "EasyWorship 6 schedule",
  matchesContent: (archive) => findZipEntry(archive, "main.db") !== undefined,
  readSongs: async (archive, { readers }) => {
    const bytes = await findZipEntry(archive, "main.db")!.readBytes({ ignoreChecksum: true });
    return readDatabase(bytes, readers, async (database) => {
      assertTables(database, ["presentation", "slide", "element", "resource_text"]);
      return joinSongWords(
        await database.queryRows(SCHEDULE_SONGS_SQL),
        await database.queryRows(SCHEDULE_SLIDES_SQL),
      );
    });
  },
};
