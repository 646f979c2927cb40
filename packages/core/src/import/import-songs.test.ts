import { expect, test } from "vitest";
import { printSong } from "../songs/song-chart";
import { importSongFile, importSongText } from "./import-songs";

const CHORDPRO =
  "{title: Näher, mein Gott}\n{key: G}\n{tempo: 72}\n[G]Näher, mein [C]Gott, zu dir, näher zu dir\n";

test("moves ChordPro metadata into song fields", () => {
  expect(importSongText(CHORDPRO)[0].fields).toMatchObject({
    title: "Näher, mein Gott",
    key: "G",
    tempo: 72,
  });
});

test.each([
  ["a UTF-8 byte-order mark", Buffer.from(`\uFEFF${CHORDPRO}`)],
  ["UTF-16", Buffer.from(`\uFEFF${CHORDPRO}`, "utf16le")],
  ["Windows-1252", Buffer.from(CHORDPRO, "latin1")],
  ["CR line ends", Buffer.from(CHORDPRO.replaceAll("\n", "\r"))],
])("reads a file with %s like the clean text", (_, bytes) => {
  expect(importSongFile("song.cho", bytes)).toEqual(importSongText(CHORDPRO));
});

test("reads the title, artist and key above a chord sheet", () => {
  expect(
    importSongText("Silent Night\nJoseph Mohr\nKey: G\n\nG\nSilent night")[0].fields,
  ).toMatchObject({
    title: "Silent Night",
    artist: "Joseph Mohr",
    key: "G",
    body: "[G]Silent night",
  });
});

test("names an untitled song after its file", () => {
  expect(importSongFile("Be_Still.cho.txt", Buffer.from("[G]Be still"))[0].fields.title).toBe(
    "Be Still",
  );
});

test("splits a file at new_song", () => {
  expect(importSongText(`${CHORDPRO}{new_song}\n${CHORDPRO}`)).toHaveLength(2);
});

test("imports a printed song to the same fields", () => {
  const fields = {
    ...importSongText(CHORDPRO)[0].fields,
    hymnNumber: "Bhajan 3",
    tags: ["Hymn", "Easter"],
    language: "de",
  };
  expect(importSongText(printSong(fields))[0].fields).toEqual(fields);
});

test("rejects binary content", () => {
  expect(() => importSongText("PK\u0003\u0004")).toThrow(
    expect.objectContaining({ code: "unsupported-format" }),
  );
});
