import type { Bible, BookListing, Translation, Verse } from "@worship/core/bible/bible";
import type { BibleDownload, DownloadedChapter } from "@worship/core/bible/online/download-bible";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

export const DOWNLOAD_TABLES = ["downloadedBibles", "downloadedChapters"];

const CHAPTERS_TABLE: TableDefinition<DownloadedChapter & { translationId: string }> = {
  name: "downloadedChapters",
  primaryKey: ["translationId", "book", "chapter"],
  columns: ["translationId", "book", "chapter", "verses"],
};

export function listDownloadedTranslations(reader: SqlReader): Promise<Translation[]> {
  return queryJsonItems(reader, "SELECT translation AS item FROM downloadedBibles ORDER BY rowid");
}

/** Stores a whole translation in one transaction, so that a failure leaves none of it. */
export function installDownload(
  database: Database,
  translation: Translation,
  { books, chapters, searchIndex }: BibleDownload,
): Promise<void> {
  return database.write(DOWNLOAD_TABLES, async (transaction) => {
    await transaction.run(
      "INSERT INTO downloadedBibles (id, translation, books, searchIndex) VALUES (?, ?, ?, ?)",
      [
        translation.id,
        JSON.stringify({ ...translation, storage: "downloaded" } satisfies Translation),
        JSON.stringify(books),
        searchIndex,
      ],
    );
    await upsertRows(
      transaction,
      CHAPTERS_TABLE,
      chapters.map((chapter) => ({ ...chapter, translationId: translation.id })),
    );
  });
}

export function deleteDownload(database: Database, translationId: string): Promise<void> {
  return database.write(DOWNLOAD_TABLES, (transaction) =>
    transaction.run("DELETE FROM downloadedBibles WHERE id = ?", [translationId]),
  );
}

export function createDownloadedBible(reader: SqlReader, translation: Translation): Bible {
  const { id } = translation;
  return {
    translation,
    listBooks: async () => {
      const [books = []] = await queryJsonItems<BookListing[]>(
        reader,
        "SELECT books AS item FROM downloadedBibles WHERE id = ?",
        [id],
      );
      return books;
    },
    readChapter: async ({ book, chapter }) => {
      const [verses = []] = await queryJsonItems<Verse[]>(
        reader,
        "SELECT verses AS item FROM downloadedChapters WHERE translationId = ? AND book = ? AND chapter = ?",
        [id, book, chapter],
      );
      return verses;
    },
    readSearchIndex: async () => {
      const [row] = await reader.query<{ searchIndex: Uint8Array }>(
        "SELECT searchIndex FROM downloadedBibles WHERE id = ?",
        [id],
      );
      if (!row) throw new Error(`No downloaded Bible has id "${id}"`);
      return row.searchIndex;
    },
  };
}
