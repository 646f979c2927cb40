import fc from "fast-check";
import { expect, test, vi } from "vitest";
import {
  CHORD_BINARY_FIXTURES,
  createDatabase,
  createLyricBinaryFixtures,
  createZip,
} from "@/dev/import/binary-fixtures";
import { nodeReaders } from "@/dev/import/node-readers";
import { createSources, importDraft, importDrafts, importFiles } from "@/dev/import/run-import";
import { CHORD_TEXT_FIXTURES, LYRIC_TEXT_FIXTURES } from "@/dev/import/text-fixtures";
import { EMPTY_SONG_FIELDS } from "../songs/song";
import { printSong } from "../songs/song-chart";
import { importBatch } from "./import-batch";
import { isCleanDraft } from "./song-draft";

const SONG = CHORD_TEXT_FIXTURES.chordpro;
const binaryFixtures = await createLyricBinaryFixtures();

const listOutcomes = async (files) =>
  (await importFiles(files)).map((result) => result.code ?? result.type);

/** Overwrites a field of the first entry in the central directory. */
function patchZipEntry(zip, fieldOffset, value, byteCount) {
  const bytes = Buffer.from(zip);
  bytes.writeUIntLE(value, bytes.indexOf("PK\x01\x02") + fieldOffset, byteCount);
  return bytes;
}

test("a failed file does not stop the batch", async () => {
  expect(await listOutcomes({ a: " \n", b: SONG })).toEqual(["empty-file", "draft"]);
});

test("names each entry of nested archives and skips system files", async () => {
  const zip = createZip({
    "a/one.cho": SONG,
    "__MACOSX/a/._one.cho": "\0",
    "b.zip": createZip({ two: SONG }),
  });
  expect((await importFiles({ "all.zip": zip })).map(({ name }) => name)).toEqual([
    "all.zip/a/one.cho",
    "all.zip/b.zip/two",
  ]);
});

test.each([
  ["an encrypted entry", 8, 1, 2, "password-protected"],
  ["a wrong checksum", 16, 1, 4, "damaged-file"],
  ["an understated size", 24, 10, 4, "damaged-file"],
  ["an oversized entry", 24, 200_000_000, 4, "file-too-large"],
])("%s fails alone", async (_, fieldOffset, value, byteCount, expectedCode) => {
  const zip = patchZipEntry(createZip({ a: SONG, b: SONG }), fieldOffset, value, byteCount);
  expect(await listOutcomes({ zip })).toEqual([expectedCode, "draft"]);
});

test("refuses an archive whose unpacked size exceeds the limit", async () => {
  const zip = patchZipEntry(createZip({ a: SONG }), 24, 600_000_000, 4);
  expect(await listOutcomes({ zip })).toEqual(["archive-too-large"]);
});

test("refuses an archive with too many entries", async () => {
  const zip = Buffer.from(createZip({ a: SONG }));
  zip.writeUInt16LE(30_001, zip.length - 12);
  expect(await listOutcomes({ zip })).toEqual(["too-many-entries"]);
});

test("refuses the fourth level of archives", async () => {
  const zip = [1, 2, 3, 4].reduce((inner) => createZip({ inner }), SONG);
  expect(await listOutcomes({ zip })).toEqual(["archive-too-deep"]);
});

test("refuses an oversized file without reading it", async () => {
  const readBytes = vi.fn();
  const { value } = await importBatch([{ name: "a", byteCount: 2 ** 30, readBytes }], {
    readers: nodeReaders,
  }).next();
  expect([value.code, readBytes.mock.calls]).toEqual(["file-too-large", []]);
});

test("refuses text that is too long for one song", async () => {
  expect(await listOutcomes({ book: "Amazing grace\n".repeat(10_000) })).toEqual(["song-too-long"]);
});

test("stops inside an archive when the signal is aborted", async () => {
  const controller = new AbortController();
  const sources = createSources({ zip: createZip({ a: SONG, b: SONG }), c: SONG });
  const batch = importBatch(sources, { readers: nodeReaders, signal: controller.signal });
  await batch.next();
  controller.abort();
  expect((await batch.next()).done).toBe(true);
});

test.each(["easyworship-6", "easyworship-2009"])(
  "finds the companion of %s in an archive",
  async (name) => {
    expect(await listOutcomes({ zip: createZip(binaryFixtures[name]) })).toEqual([
      "draft",
      "companion",
    ]);
  },
);

test.each([
  ["easyworship-6", "Songs.db", "SongWords.db"],
  ["easyworship-6", "SongWords.db", "Songs.db"],
  ["easyworship-2009", "Songs.DB", "Songs.MB"],
  ["easyworship-2009", "Songs.MB", "Songs.DB"],
])("%s: %s alone asks for %s", async (format, name, detail) => {
  expect(await importFiles({ [name]: binaryFixtures[format][name] })).toMatchObject([
    { code: "missing-companion", detail },
  ]);
});

test("reports a database record without lyrics by its title", async () => {
  const songs = await createDatabase(
    "CREATE TABLE song (title); INSERT INTO song VALUES ('Amazing Grace'), ('No Words')",
  );
  const results = await importFiles({ ...binaryFixtures["easyworship-6"], "Songs.db": songs });
  expect(results[1]).toMatchObject({ code: "empty-song", detail: "No Words" });
});

test("reads a database that was saved in write-ahead-log mode", async () => {
  const bytes = Buffer.from(binaryFixtures["openlp-database"].song).fill(2, 18, 20);
  expect(await listOutcomes({ bytes })).toEqual(["draft"]);
});

test.each([
  ["XML", CHORD_TEXT_FIXTURES.opensong],
  ["JSON", CHORD_TEXT_FIXTURES.videopsalm],
  ["RTF", CHORD_TEXT_FIXTURES.rtf],
  ["CSV", CHORD_TEXT_FIXTURES["worship-assistant"]],
  ["ZIP", createZip({ a: SONG })],
  ["protocol buffer", CHORD_BINARY_FIXTURES.propresenter7],
])("a truncated %s file fails as damaged", async (_, content) => {
  expect(await listOutcomes({ song: content.slice(0, -25) })).toEqual(["damaged-file"]);
});

test("keeps the complete songs of a truncated collection", async () => {
  const text = LYRIC_TEXT_FIXTURES.easyslides.replace("</EasiSlides>", "<Item><Title1>Cut");
  expect(await listOutcomes({ text })).toEqual(["draft", "damaged-file"]);
});

const createCompoundFile = (streamName) =>
  Buffer.concat([Buffer.from("d0cf11e0", "hex"), Buffer.from(streamName, "utf16le")]);

test.each([
  ["Word 97-2003 (.doc)", "unsupported-document", createCompoundFile("WordDocument")],
  ["PowerPoint 97-2003 (.ppt)", "unsupported-slides", createCompoundFile("PowerPoint Document")],
  ["Microsoft Office", "password-protected", createCompoundFile("EncryptedPackage")],
  ["Excel (.xlsx)", "unsupported-format", createZip({ "xl/workbook.xml": "" })],
  ["RAR", "unsupported-archive", "Rar!\x1A\x07"],
  ["MP3", "unsupported-media", "ID3\x03\0"],
  ["XML <bible>", "unsupported-format", "<bible><verse>In the beginning</verse></bible>"],
  ["JSON", "unsupported-format", '{"name": "settings"}'],
  ["", "unsupported-format", "\x7FELF\x02\x01\x01 program"],
])("refuses %j as %s", async (detail, code, content) => {
  expect(await importFiles({ "song.txt": content })).toMatchObject([{ code, detail }]);
});

test.each([
  [
    "prose",
    "The council met on Tuesday and agreed that the roof must be repaired before the monsoon begins.\n".repeat(
      3,
    ),
  ],
  ["a table", "date,amount,fund\n2024-01-07,1200,building\n2024-01-14,950,mission"],
  ["a settings file", "[window]\nwidth=800\nheight=600\nlast_file=none"],
])("holds %s back from the clean drafts", async (_, text) => {
  expect(isCleanDraft(await importDraft(text))).toBe(false);
});

test("a printed song imports to the same fields", async () => {
  const line = fc
    .string({ unit: fc.constantFrom(..."aB ü:{}[]य़े,#1’"), minLength: 1 })
    .map((text) => `x${text}x`);
  const bodyLine = fc.constantFrom(
    "",
    "  ",
    "१. [G]येशू",
    "G   C",
    "Chorus",
    "{key: A}",
    "Page 1",
    "[Ern",
    "CCLI Song # 1",
    "Lcrd",
  );
  const song = fc.record({
    title: line,
    artist: fc.option(line),
    key: fc.constantFrom("", "F#m"),
    tempo: fc.constantFrom(null, 72),
    timeSig: fc.constantFrom(null, "6/8"),
    language: fc.constantFrom("en", "ne"),
    hymnNumber: fc.option(line),
    tags: fc.array(line, { maxLength: 2 }),
    body: fc.array(bodyLine).map((lines) => lines.join("\n")),
  });
  await fc.assert(
    fc.asyncProperty(song, async (fields) => {
      expect((await importDraft(printSong(fields))).fields).toEqual(fields);
    }),
  );
});

test("corrections leave a printed song unchanged", async () => {
  const fields = { ...EMPTY_SONG_FIELDS, title: "Song", body: "Praise the Lcrd" };
  const corrections = [{ field: "word", before: "Lcrd", after: "Lord" }];
  expect(await importDrafts({ song: printSong(fields) }, { corrections })).toMatchObject([
    { fields },
  ]);
});

test("English lyrics with one curly apostrophe are read as UTF-8", async () => {
  const line =
    "And the light of the King is in the land, and it’s shining on the nations of the earth";
  expect((await importDraft(line)).fields.body).toBe(line);
});
