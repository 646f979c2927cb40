import { expect, test } from "vitest";
import { createTestSong } from "@/dev/testing/sample-songs";
import { splitSearchTerms } from "./fold-text";
import {
  addSongToIndex,
  createSongIndex,
  createSongSearchText,
  searchSongIndex,
} from "./song-index";

const index = createSongIndex();
for (const fields of [
  {
    id: "lyric",
    title: "Come Thou Fount",
    body: "Come thou fount\nTune my heart to sing amazing [G]grace",
  },
  {
    id: "grace",
    title: "Amazing Grace",
    artist: "John Newton",
    body: "That [G]saved a wre[D]tch like me",
  },
  { id: "thanks", title: "धन्यवाद येशू", hymnNumber: "Bhajan ३९७", body: "प्रभु तपाईंको महिमा गाउँछु" },
  { id: "nearer", title: "Näher, mein Gott", hymnNumber: "C064", body: "Alpha and Ome - [G]ga" },
]) {
  addSongToIndex(index, fields.id, createSongSearchText(createTestSong(fields)));
}

test.each([
  ["a title prefix", "amaz", "grace"],
  ["an artist", "newton", "grace"],
  ["a lyric word split by a chord", "wretch", "grace"],
  ["a lyric word split by a hyphen", "omega", "nearer"],
  ["transposed letters", "amazign grcae", "grace"],
  ["romanised Nepali", "dhanyabad", "thanks"],
  ["another romanisation", "dhanyawaad yesu", "thanks"],
  ["romanised nasal vowels", "tapaiko gauchu", "thanks"],
  ["ASCII digits", "397", "thanks"],
  ["a series letter and number", "b397", "thanks"],
  ["a number without leading zeros", "64", "nearer"],
  ["a missing accent", "naher", "nearer"],
  ["a zero-width joiner", "धन्\u200Dयवाद", "thanks"],
])("finds a song by %s", (_, query, expectedId) => {
  expect(searchSongIndex(index, query)[0]).toBe(expectedId);
});

test("ranks a title match above a lyric match", () => {
  expect(searchSongIndex(index, "amazing grace")).toEqual(["grace", "lyric"]);
});

test("does not treat a different number as a typo", () => {
  expect(searchSongIndex(index, "398")).toEqual([]);
});

test("keeps Devanagari vowel signs distinct when folding", () => {
  expect(new Set(splitSearchTerms("दिन दान दीन।")).size).toBe(3);
});
