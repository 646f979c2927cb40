import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { decodeBackup } from "@worship/core/backup/decode-backup";
import { beforeEach, describe, expect, test } from "vitest";
import { createMemoryDatabase, openMemoryConnection } from "@/dev/testing/memory-database";
import { getSong, listSongSummaries, saveSongs } from "../songs/song-repository";
import { migrateDatabase } from "../storage/migrate-database";
import { MIGRATIONS } from "../storage/migrations";
import { listTableNames } from "../storage/schema-info";
import { BACKUP_TABLES, EXCLUDED_TABLES } from "./backup-tables";
import BACKUP from "./fixtures/content-1.json";
import { readBackupTables } from "./read-tables";
import { restoreBackupTables } from "./restore-tables";

const EDITED_AT = "2027-02-01T00:00:00.000Z";
let database;

const readFixture = (name) => readFileSync(`lib/backup/fixtures/${name}`);
const openDatabaseFixture = (version) =>
  openMemoryConnection(gunzipSync(readFixture(`database-${version}.sqlite.gz`)));
const readTables = async (source = database) => (await readBackupTables(source)).tables;
const restoreBackup = (backup = BACKUP) => restoreBackupTables(database, backup, "From backup");
const runSql = (sql) => database.write([], (transaction) => transaction.run(sql));
const replaceTable = (name, rows) => ({ ...BACKUP, tables: { ...BACKUP.tables, [name]: rows } });

async function renameLocalSong(title) {
  const song = await getSong(database, "song-1");
  await database.write([], (transaction) =>
    saveSongs(transaction, [{ ...song, title, updatedAt: EDITED_AT }]),
  );
}

beforeEach(async () => {
  database = await createMemoryDatabase();
});

test("every table is either backed up or deliberately excluded", async () => {
  expect((await listTableNames(database)).sort()).toEqual(
    [...BACKUP_TABLES, ...EXCLUDED_TABLES].sort(),
  );
});

// Released files: add a fixture for a new version, and never change an existing one.
describe("stored formats", () => {
  test.each([
    ["plain-1.wmbbackup", null],
    ["encrypted-1.wmbbackup", "still waters"],
  ])("%s restores whole", async (name, passphrase) => {
    await restoreBackup(await decodeBackup(readFixture(name), passphrase));
    expect(await readTables()).toMatchObject(BACKUP.tables);
  });

  test.each([7, 8])("database version %i opens whole", async (version) => {
    expect(
      await readTables(await migrateDatabase(await openDatabaseFixture(version))),
    ).toMatchObject(BACKUP.tables);
  });

  test("a database whose migration failed can still be exported", async () => {
    const error = await migrateDatabase(await openDatabaseFixture(7), [
      ...MIGRATIONS,
      "DELETE FROM songs; INVALID",
    ]).catch((reason) => reason);
    expect(await readTables(error.storedDatabase)).toMatchObject(BACKUP.tables);
  });
});

describe("a refused restore", () => {
  test("changes nothing when its last table has an invalid row", async () => {
    await expect(
      restoreBackup(replaceTable("cues", [{ id: "cue-without-fields" }])),
    ).rejects.toThrow("NOT NULL");
    expect(await listSongSummaries(database)).toEqual([]);
  });

  test("names a later schema as a newer format", async () => {
    await expect(
      restoreBackup({ ...BACKUP, schemaVersion: MIGRATIONS.length + 1 }),
    ).rejects.toMatchObject({ code: "newer-format" });
  });
});

describe("merging", () => {
  const editedBackup = replaceTable("songs", [
    { ...BACKUP.tables.songs[0], title: "Backup title", updatedAt: EDITED_AT },
  ]);
  const listEnglishTitles = async () =>
    (await listSongSummaries(database))
      .filter(({ language }) => language === "en")
      .map(({ title }) => title);

  beforeEach(async () => {
    await restoreBackup();
  });

  test("keeps both versions of a song that both sides changed", async () => {
    await renameLocalSong("Local title");
    await restoreBackup(editedBackup);
    expect(await listEnglishTitles()).toEqual(["Backup title", "Local title"]);
  });

  test("updates a song that only the backup changed", async () => {
    await restoreBackup(editedBackup);
    expect(await listEnglishTitles()).toEqual(["Backup title"]);
  });

  test("keeps both texts of a changed note", async () => {
    await runSql("UPDATE annotations SET text = 'Changed'");
    await restoreBackup();
    expect((await readTables()).annotations.map(({ text }) => text)).toEqual([
      "Changed",
      "Read before the offering",
    ]);
  });

  test("combines the days read of a plan", async () => {
    await runSql("UPDATE readingPlans SET completedDays = '[2]'");
    await restoreBackup();
    expect((await readTables()).readingPlans).toMatchObject([{ completedDays: "[0,2]" }]);
  });

  test("changes nothing the second time", async () => {
    await renameLocalSong("Local title");
    await runSql("UPDATE annotations SET text = 'Changed'");
    await restoreBackup(editedBackup);
    const expected = await readTables();
    await restoreBackup(editedBackup);
    expect(await readTables()).toEqual(expected);
  });
});
