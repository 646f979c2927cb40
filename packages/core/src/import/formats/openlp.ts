import { mapRecords } from "../import-errors";
import type { DatabaseRow } from "../import-readers";
import { getList, getText, getValue, groupByField } from "../parsers/json";
import { expandSectionCode, expandSectionOrder } from "../parsers/section-codes";
import type { SongDatabase } from "../parsers/sqlite";
import { findElements, getNodeText, parseXml } from "../parsers/xml";
import { readZipText, type ZipArchive } from "../parsers/zip";
import {
  type FormatEntry,
  formatHymnNumber,
  joinValues,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";
import { readOpenLyricsSong } from "./openlyrics";

/** Formatting tags such as "{y}", and the optional and forced slide splits. */
const MARKUP_PATTERN = /\{\/?\w{1,12}\}|\[--(?:-|\}\{--)\]\n?/g;

function createSection(code: string, text: string): SourceSection {
  return {
    label: expandSectionCode(code),
    text: text.replaceAll("{br}", "\n").replace(MARKUP_PATTERN, ""),
  };
}

function readVerses(lyrics: string): SourceSection[] {
  if (!lyrics.includes("<verse")) return [createSection("", getNodeText(parseXml(lyrics)))];
  return findElements(parseXml(lyrics), "verse").map((verse) =>
    createSection(
      `${verse.attributes.type ?? ""}${verse.attributes.label ?? ""}`,
      getNodeText(verse),
    ),
  );
}

/** Returns the rows of `table` by song id. Older files lack some link tables. */
async function queryLinkedRows(
  database: SongDatabase,
  linkTable: string,
  table: string,
  linkColumn: string,
): Promise<Map<string, DatabaseRow[]>> {
  if (!database.hasTable(linkTable) || !database.hasTable(table)) return new Map();
  const sql = `SELECT * FROM ${linkTable} JOIN ${table} ON ${table}.id = ${linkColumn}`;
  return groupByField(await database.queryRows(sql), "song_id");
}

async function readDatabaseSongs(database: SongDatabase): Promise<Iterable<FormatEntry>> {
  const authors = await queryLinkedRows(database, "authors_songs", "authors", "author_id");
  const topics = await queryLinkedRows(database, "songs_topics", "topics", "topic_id");
  const books = await queryLinkedRows(database, "songs_songbooks", "song_books", "songbook_id");
  const oldBookRows = database.hasTable("song_books")
    ? await database.queryRows("SELECT * FROM song_books")
    : [];
  const oldBooks = groupByField(oldBookRows, "id");
  return mapRecords(await database.queryRows("SELECT * FROM songs ORDER BY id"), (row) => {
    const id = getText(row, "id");
    const [book] = books.get(id) ?? oldBooks.get(getText(row, "song_book_id")) ?? [];
    return {
      metadata: {
        title: getText(row, "title"),
        artist: authors
          .get(id)
          ?.map((author) => getText(author, "display_name"))
          .join("|"),
        copyright: getText(row, "copyright"),
        ccli: getText(row, "ccli_number"),
        tag: joinValues(topics.get(id)?.map((topic) => getText(topic, "name")) ?? []),
        x_hymn_number: formatHymnNumber(
          getText(book, "name"),
          getText(book, "entry") || getText(row, "song_number"),
        ),
        x_order: expandSectionOrder(getText(row, "verse_order")),
      },
      sections: readVerses(getText(row, "lyrics")),
    };
  });
}

export const openLpDatabaseFormat: SongFormat<SongDatabase> = {
  name: "OpenLP",
  matchesContent: ({ hasTable }) => hasTable("songs") && hasTable("authors_songs"),
  readSongs: readDatabaseSongs,
};

/** An item carries its song as OpenLyrics, and also as the slides that were shown. */
function readServiceItem(item: unknown): SourceSong {
  const openLyricsText = getText(item, "header", "xml_version");
  if (openLyricsText) return readOpenLyricsSong(openLyricsText);
  return {
    metadata: {
      title: getText(item, "header", "title"),
      artist: getText(item, "header", "data", "authors"),
    },
    sections: getList(item, "data").map((slide) =>
      createSection(getText(slide, "verseTag"), getText(slide, "raw_slide")),
    ),
  };
}

function findServicePath(archive: ZipArchive): string | undefined {
  return archive.find(({ path }) => /^[^/]+\.osj$/.test(path))?.path;
}

export const openLpServiceFormat: SongFormat<ZipArchive> = {
  name: "OpenLP service",
  matchesContent: (archive) => findServicePath(archive) !== undefined,
  readSongs: async (archive) => {
    const songItems = getList(JSON.parse(await readZipText(archive, findServicePath(archive)!)))
      .map((entry) => getValue(entry, "serviceitem"))
      .filter((item) => getText(item, "header", "name") === "songs");
    return mapRecords(songItems, readServiceItem);
  },
};
