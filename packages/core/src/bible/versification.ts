/**
 * Maps a verse id (BBCCCVVV) to the verse that holds its words in a translation that lacks it.
 * The doxology of Romans is 14:24-26 in the WEB and 16:25-27 elsewhere. 3 John 1:15 and
 * Revelation 12:18 are the end of 1:14 and the start of 13:1 in the standard numbering.
 */
export const COUNTERPART_VERSE_IDS: ReadonlyMap<number, number> = new Map([
  [45_014_024, 45_016_025],
  [45_014_025, 45_016_026],
  [45_014_026, 45_016_027],
  [45_016_025, 45_014_024],
  [45_016_026, 45_014_025],
  [45_016_027, 45_014_026],
  [64_001_015, 64_001_014],
  [66_012_018, 66_013_001],
]);
