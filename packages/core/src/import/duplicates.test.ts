import { expect, test } from "vitest";
import { CHORDED_VERSE, VERSE } from "@/dev/import/text-fixtures";
import { EMPTY_SONG_FIELDS } from "../songs/song";
import { createDuplicateIndex } from "./duplicates";

const hymn = { ...EMPTY_SONG_FIELDS, title: "Amazing Grace", body: VERSE };
const bhajan = { ...EMPTY_SONG_FIELDS, title: "येशू कस्तो", body: "येशू कस्तो प्यारो मित्र" };
const index = createDuplicateIndex([hymn, bhajan]);

test("finds an identical song", () => {
  expect(index.find({ ...hymn })).toEqual({ song: hymn, isIdentical: true });
});

test.each([
  ["added chords", { ...hymn, body: CHORDED_VERSE }, hymn],
  ["another title", { ...hymn, title: "New Britain" }, hymn],
  [
    "another Nepali spelling",
    { ...bhajan, title: "Mitra", body: "येसु कस्तो प्\u200Dयारो मित्र" },
    bhajan,
  ],
])("finds a song with %s", (_, fields, song) => {
  expect(index.find(fields)).toEqual({ song, isIdentical: false });
});

test("another song with the same title is not a duplicate", () => {
  expect(index.find({ ...hymn, body: "Who breaks the power of sin and darkness" })).toBeNull();
});
