import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { printSong } from "@worship/core/songs/song-chart";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { createTestSong } from "@/dev/testing/sample-songs";
import { getSong, listSongSummaries, saveSongs } from "../songs/song-repository";
import { readStoredFile } from "./file-repository";
import { countJobs, getReviewJobs, listJobIds, listJobs } from "./job-repository";
import { processQueue } from "./process-queue";
import { queueSources } from "./queue-sources";
import { correctDrafts, saveDrafts, saveReviewedDraft } from "./save-drafts";
import { PAGE_SIZE } from "../storage/split-into-pages";

vi.mock("expo-crypto", () => ({ randomUUID: () => crypto.randomUUID() }));

const { signal } = new AbortController();
const readers = {
  recognizeImage: async () => ({ text: "Doxology\n\n[G]Praise God", isRecognized: true }),
};
let database;
let storage;

beforeEach(async () => {
  database = await createMemoryDatabase();
  storage = { database, mediaStore: null };
});

afterEach(() => vi.useRealTimers());

function createFile(name, text) {
  return { name, byteCount: null, readBytes: async () => new TextEncoder().encode(text) };
}

function createSongFile(...songs) {
  return createFile("songs.cho", songs.map(printSong).join("\n{new_song}\n"));
}

async function importFiles(...files) {
  await queueSources(storage, files, signal);
  await processQueue({ ...storage, readers, signal });
}

test("an interrupted import resumes without repeating or losing a song", async () => {
  // With a fixed clock, the second write is the first full page.
  vi.useFakeTimers({ toFake: ["Date"] });
  const songs = Array.from({ length: PAGE_SIZE + 10 }, (_, index) =>
    createTestSong({ title: `Song ${index}` }),
  );
  await queueSources(storage, [createFile("empty.txt", ""), createSongFile(...songs)], signal);
  const controller = new AbortController();
  let writeCount = 0;
  const unsubscribe = database.subscribe(() => ++writeCount === 2 && controller.abort());
  await processQueue({ ...storage, readers, signal: controller.signal });
  unsubscribe();
  expect(await countJobs(database)).toMatchObject({ pending: 1, clean: PAGE_SIZE - 1 });

  await importFiles();
  const titles = (await listJobs(database, null, 1000)).map(
    ({ title, fileName }) => title ?? fileName,
  );
  expect(titles).toEqual(["empty.txt", ...songs.map(({ title }) => title)]);
});

test("an oversized file fails without being read", async () => {
  const readBytes = vi.fn();
  await importFiles({ name: "huge.zip", byteCount: 2 ** 31, readBytes });
  expect(await listJobs(database, null, 10)).toMatchObject([{ error: "file-too-large" }]);
  expect(readBytes).not.toHaveBeenCalled();
});

test("a failed write returns only the sources that are not stored", async () => {
  const largeFile = { name: "a.jpg", byteCount: null, readBytes: async () => new Uint8Array(5e6) };
  const pastedText = { name: "Pasted text", text: "Amazing grace" };
  storage.mediaStore = { put: async () => undefined };
  database.subscribe(() => vi.spyOn(database, "write").mockRejectedValue(new Error("SQLITE_FULL")));
  expect(await queueSources(storage, [largeFile, pastedText], signal)).toEqual([pastedText]);
});

test("a file's copy is deleted once it has been read", async () => {
  await importFiles(createSongFile(createTestSong()));
  expect(await database.query("SELECT id FROM importFiles")).toEqual([]);
});

test.each([
  ["skip", 1, null],
  ["replace", 1, 90],
  ["keep-both", 2, null],
])("the duplicate action %s leaves %i songs", async (action, expectedCount, expectedTempo) => {
  await database.write([], (transaction) => saveSongs(transaction, [createTestSong()]));
  await importFiles(createSongFile(createTestSong({ tempo: 90 })));
  await saveDrafts(storage, "duplicate", action);
  expect(await listSongSummaries(database)).toHaveLength(expectedCount);
  expect((await getSong(database, "song-1")).tempo).toBe(expectedTempo);
});

test("songs of one file are not duplicates of each other", async () => {
  await importFiles(createSongFile(createTestSong(), createTestSong()));
  expect(await countJobs(database)).toMatchObject({ clean: 2, duplicate: 0 });
});

test("a draft is no longer a duplicate once its original is discarded", async () => {
  await importFiles(createSongFile(createTestSong()), createSongFile(createTestSong()));
  const [originalId] = await listJobIds(database, ["clean"]);
  await database.write([], ({ run }) => run("DELETE FROM importJobs WHERE id = ?", [originalId]));
  expect(await listJobs(database, null, 10)).toMatchObject([
    { category: "clean", duplicateSongId: originalId },
  ]);
});

test("a correction reaches the drafts that are still under review", async () => {
  const song = createTestSong({ artist: "John Newtn" });
  await importFiles(
    createSongFile(song),
    createFile("b.cho", "{title: Zion}\n{artist: John Newtn}\n[C]Glorious things"),
  );
  const [jobId, otherJobId] = await listJobIds(database, ["clean"]);
  const savedFields = { ...song, artist: "John Newton" };
  await correctDrafts(
    database,
    await saveReviewedDraft(database, {
      jobId,
      shownFields: song,
      savedFields,
      action: "keep-both",
    }),
  );
  expect(await getReviewJobs(database, [otherJobId])).toMatchObject([
    { draft: { fields: { artist: "John Newton" } } },
  ]);
});

test("a photo stays in the MediaStore until its draft is saved", async () => {
  const photos = new Map();
  storage.mediaStore = {
    put: async (name, bytes) => photos.set(name, bytes),
    get: async (name) => photos.get(name),
    remove: async (name) => photos.delete(name),
  };
  await importFiles({
    name: "page.jpg",
    byteCount: 4,
    readBytes: async () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0),
  });
  expect([...photos.keys()]).toEqual([expect.stringMatching(/^import-photo-.*\.jpg$/)]);
  await saveDrafts(storage, "check", "keep-both");
  expect(photos.size).toBe(0);
});

test("an unchecked Preeti draft is saved in Unicode", async () => {
  await importFiles(
    createFile("a.txt", 'o]z" d]/f] /fhf\n\nwGojfb o]z" tkfO{+sf] dlxdf\nd]/f] hLjg tkfO{+sf] xf]'),
  );
  await saveDrafts(storage, "check", "keep-both");
  expect(await listSongSummaries(database)).toMatchObject([{ title: "येशू मेरो राजा" }]);
});

test("a file of several chunks is stored byte for byte", async () => {
  const bytes = Uint8Array.from({ length: 600_000 }, (_, index) => index % 251);
  await queueSources(
    storage,
    [{ name: "a.zip", byteCount: null, readBytes: async () => bytes }],
    signal,
  );
  const [fileId] = await listJobIds(database, ["pending"]);
  expect(Buffer.compare(await readStoredFile(storage, fileId, "file"), bytes)).toBe(0);
});
