import { backupDatabaseAsync, openDatabaseAsync } from "expo-sqlite";
import { expect, test, vi } from "vitest";
import { openSqliteConnection } from "./sqlite-connection";

vi.mock("expo-sqlite", () => ({
  openDatabaseAsync: vi.fn(async (name) => ({ name, closeAsync: vi.fn() })),
  backupDatabaseAsync: vi.fn(),
}));

test("a snapshot copies the app's database to the snapshot file", async () => {
  await (await openSqliteConnection()).saveSnapshot();
  expect(backupDatabaseAsync.mock.lastCall[0]).toMatchObject({
    sourceDatabase: { name: "worship-music-bible.db" },
    destDatabase: { name: "before-migration.db" },
  });
});

test("a failed snapshot closes its file", async () => {
  backupDatabaseAsync.mockRejectedValueOnce(new Error("disk is full"));
  await expect((await openSqliteConnection()).saveSnapshot()).rejects.toThrow("disk is full");
  expect(backupDatabaseAsync.mock.lastCall[0].destDatabase.closeAsync).toHaveBeenCalledOnce();
});

test("a database that cannot be opened rejects", async () => {
  openDatabaseAsync.mockRejectedValueOnce(new Error("unable to open"));
  await expect(openSqliteConnection()).rejects.toThrow("unable to open");
});
