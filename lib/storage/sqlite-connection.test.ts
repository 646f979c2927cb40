import { afterEach, expect, test, vi } from "vitest";
import { expoSqlite } from "@/dev/libraries/storage";
import { openSqliteConnection } from "./sqlite-connection";

vi.mock("expo-sqlite", () => expoSqlite);

afterEach(() => vi.restoreAllMocks());

test("a snapshot copies the app's database to the snapshot file", async () => {
  const backup = vi.spyOn(expoSqlite, "backupDatabaseAsync");
  await (await openSqliteConnection()).saveSnapshot();
  expect(backup.mock.lastCall[0]).toMatchObject({
    sourceDatabase: { databasePath: "worship-music-bible.db" },
    destDatabase: { databasePath: "before-migration.db" },
  });
});

test("a failed snapshot closes its file", async () => {
  let closeSnapshot;
  vi.spyOn(expoSqlite, "backupDatabaseAsync").mockImplementation(async ({ destDatabase }) => {
    closeSnapshot = vi.spyOn(destDatabase, "closeAsync");
    throw new Error("disk is full");
  });
  await expect((await openSqliteConnection()).saveSnapshot()).rejects.toThrow("disk is full");
  expect(closeSnapshot).toHaveBeenCalledOnce();
});

test("a database that cannot be opened rejects", async () => {
  vi.spyOn(expoSqlite, "openDatabaseAsync").mockRejectedValue(new Error("unable to open"));
  await expect(openSqliteConnection()).rejects.toThrow("unable to open");
});
