import type { Flashcard } from "@worship/core/learn/flashcards";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

/** Holds every memory verse, and each built-in card from its first review. */
export const FLASHCARDS_TABLE: TableDefinition<Flashcard> = {
  name: "flashcards",
  primaryKey: ["id"],
  columns: ["id", "subject", "schedule"],
};

export function listStoredFlashcards(reader: SqlReader): Promise<Flashcard[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object('id', id, 'subject', json(subject), 'schedule', json(schedule)) AS item
     FROM flashcards ORDER BY rowid`,
  );
}

export function saveFlashcard(database: Database, card: Flashcard): Promise<void> {
  return database.write([FLASHCARDS_TABLE.name], (transaction) =>
    upsertRows(transaction, FLASHCARDS_TABLE, [card]),
  );
}

/** Adds an unreviewed card. A card that is already stored keeps its schedule. */
export function addFlashcard(database: Database, { id, subject }: Flashcard): Promise<void> {
  return database.write([FLASHCARDS_TABLE.name], (transaction) =>
    transaction.run("INSERT OR IGNORE INTO flashcards (id, subject) VALUES (?, ?)", [
      id,
      JSON.stringify(subject),
    ]),
  );
}
