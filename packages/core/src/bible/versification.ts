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

/** The bundled Nepali text and its copy in the online catalog. */
const NEPALI_ULB_IDS = ["NPIULB", "npi_ulb"];

/** JOS 3:16-17, NUM 18:3-4 and TIT 2:11-13. */
const NEPALI_ULB_MOVED_BOUNDARIES = [6_003_016, 4_018_003, 56_002_011, 56_002_012];

/** Returns whether the translations may divide a verse from the next one at different words. */
export function hasMovedBoundary(verseId: number, translationIds: readonly string[]): boolean {
  if (translationIds.length < 2) return false;
  if (COUNTERPART_VERSE_IDS.get(verseId + 1) === verseId) return true;
  return (
    NEPALI_ULB_MOVED_BOUNDARIES.includes(verseId) &&
    translationIds.some((id) => NEPALI_ULB_IDS.includes(id))
  );
}
