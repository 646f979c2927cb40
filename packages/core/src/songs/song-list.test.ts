import { expect, test } from "vitest";
import { createTestSong } from "@/dev/testing/sample-songs";
import { filterSongs, NO_SONG_FILTERS, sortSongs } from "./song-list";

test("sorts hymn numbers numerically within each series, unnumbered last", () => {
  const songs = [null, "Chorus 1", "Bhajan 12", "Bhajan ७"].map((hymnNumber) =>
    createTestSong({ hymnNumber }),
  );
  expect(sortSongs(songs, "hymnNumber").map(({ hymnNumber }) => hymnNumber)).toEqual([
    "Bhajan ७",
    "Bhajan 12",
    "Chorus 1",
    null,
  ]);
});

test("filters by tag without regard to case", () => {
  const songs = [["Easter"], ["easter"], ["Advent"]].map((tags) => createTestSong({ tags }));
  expect(filterSongs(songs, { ...NO_SONG_FILTERS, tag: "Easter" })).toHaveLength(2);
});
