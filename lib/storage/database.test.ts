import { describe, expect, test, vi } from "vitest";
import { openMemoryConnection } from "@/dev/testing/memory-database";
import { migrateDatabase } from "./migrate-database";

const CREATE_NOTES = "CREATE TABLE notes (text TEXT)";
const ADD_COLOR = "ALTER TABLE notes ADD COLUMN color TEXT";

async function createNotesDatabase() {
  const connection = await openMemoryConnection();
  return { connection, database: await migrateDatabase(connection, [CREATE_NOTES]) };
}

function insertNote(database, text, { shouldFail = false } = {}) {
  return database.write(["notes"], async (transaction) => {
    await transaction.run("INSERT INTO notes (text) VALUES (?)", [text]);
    if (shouldFail) throw new Error("Simulated failure");
  });
}

describe("transactions", () => {
  test("a failed write leaves no row and does not affect an overlapping write", async () => {
    const { database } = await createNotesDatabase();
    await Promise.allSettled([
      insertNote(database, "lost", { shouldFail: true }),
      insertNote(database, "kept"),
    ]);
    expect(await database.query("SELECT text FROM notes")).toEqual([{ text: "kept" }]);
  });

  test("subscribers are notified of committed writes only", async () => {
    const { database } = await createNotesDatabase();
    const listener = vi.fn();
    database.subscribe(listener);
    await Promise.allSettled([
      insertNote(database, "lost", { shouldFail: true }),
      insertNote(database, "kept"),
    ]);
    expect(listener.mock.calls).toEqual([[["notes"]]]);
  });
});

describe("migrations", () => {
  test("a snapshot holds the data as it was before a migration", async () => {
    const { connection, database } = await createNotesDatabase();
    await insertNote(database, "old");
    await migrateDatabase(connection, [CREATE_NOTES, ADD_COLOR]);
    const snapshot = await openMemoryConnection(connection.snapshots[0]);
    expect(await snapshot.getAllAsync("SELECT * FROM notes", [])).toEqual([{ text: "old" }]);
  });

  test("a failed migration leaves the data whole", async () => {
    const { connection, database } = await createNotesDatabase();
    await insertNote(database, "old");
    await expect(
      migrateDatabase(connection, [CREATE_NOTES, "DELETE FROM notes; INVALID"]),
    ).rejects.toMatchObject({ code: "migration-failed" });
    expect(await database.query("SELECT text FROM notes")).toEqual([{ text: "old" }]);
  });

  test("a database from a newer release is refused", async () => {
    const { connection } = await createNotesDatabase();
    await expect(migrateDatabase(connection, [])).rejects.toMatchObject({ code: "newer-version" });
  });
});
