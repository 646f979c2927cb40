import { formatKey } from "../../music/key";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";

const EASY_CHORD_COUNT = 4;
const MIN_LISTED_CHORDS = 3;
const COUNT_WORDS = ["two", "three", "four", "five"];

/** Reads "easy", "only 3 chords" or "with G C D" as a test of a song's chords. Null without one. */
export function createChordFilter({
  prompt,
  chords,
  hasConcept,
}: Request): ((song: LibrarySong) => boolean) | null {
  const knownTriads = chords
    .filter(({ role }) => role === "chord")
    .map(({ key }) => formatKey(key));
  if (
    knownTriads.length >= MIN_LISTED_CHORDS &&
    hasConcept("play", "chord", "include") &&
    !hasConcept("key")
  )
    return ({ triads }) =>
      triads.length > 0 && triads.every((triad) => knownTriads.includes(triad));

  const [, count] = /\b([2-5]|two|three|four|five)[ -]chord/.exec(prompt.toLowerCase()) ?? [];
  const asksForEasy = hasConcept("easyToPlay");
  if (!count && !asksForEasy) return null;
  const maxCount = count ? Number(count) || COUNT_WORDS.indexOf(count) + 2 : EASY_CHORD_COUNT;
  return ({ triads }) => triads.length > 0 && triads.length <= maxCount;
}
