import { foldText } from "../search/fold-text";
import type { SongSummary } from "./song";

export const SONG_SORT_ORDERS = ["title", "artist", "hymnNumber", "newest", "edited"] as const;
export type SongSortOrder = (typeof SONG_SORT_ORDERS)[number];

export type SongFacet = "tag" | "language" | "key";

/** The selected value of each facet, or null for all songs. */
export type SongFilters = Readonly<Record<SongFacet, string | null>>;

export const NO_SONG_FILTERS: SongFilters = { tag: null, language: null, key: null };

/** Returns a key that sorts by code unit in natural order: no leading punctuation, 7 before 12. */
export function createSortKey(text: string): string {
  return foldText(text)
    .replace(/^[\s"“‘([¡¿]+/, "")
    .replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}

/** Sorts after every real sort key. */
const MISSING_VALUE_KEY = "\uFFFF";

function sortByKey(
  songs: readonly SongSummary[],
  getKey: (song: SongSummary) => string,
  direction: 1 | -1,
): SongSummary[] {
  return songs
    .map((song, index) => ({ song, index, key: getKey(song) }))
    .sort((left, right) => {
      if (left.key === right.key) return left.index - right.index;
      return left.key < right.key ? -direction : direction;
    })
    .map(({ song }) => song);
}

/** Sorts `songsByTitle`, which must be in title order; ties stay in that order. */
export function sortSongs(
  songsByTitle: readonly SongSummary[],
  order: SongSortOrder,
): readonly SongSummary[] {
  switch (order) {
    case "title":
      return songsByTitle;
    case "artist":
    case "hymnNumber":
      return sortByKey(
        songsByTitle,
        (song) => createSortKey(song[order] ?? "") || MISSING_VALUE_KEY,
        1,
      );
    case "newest":
      return sortByKey(songsByTitle, (song) => song.createdAt, -1);
    case "edited":
      return sortByKey(songsByTitle, (song) => song.updatedAt, -1);
  }
}

export function filterSongs(
  songs: readonly SongSummary[],
  { tag, language, key }: SongFilters,
): readonly SongSummary[] {
  if (tag === null && language === null && key === null) return songs;
  return songs.filter(
    (song) =>
      (language === null || song.language === language) &&
      (key === null || song.key === key) &&
      (tag === null || includesTag(song.tags, tag)),
  );
}

interface FacetValue {
  readonly value: string;
  songCount: number;
}

/** Returns the distinct values of `facet`, ignoring case, in alphabetical order. */
export function listFacetValues(songs: readonly SongSummary[], facet: SongFacet): FacetValue[] {
  const facetValues = new Map<string, FacetValue>();
  for (const song of songs) {
    for (const value of facet === "tag" ? song.tags : [song[facet]]) {
      const facetValue = facetValues.get(value.toLowerCase()) ?? { value, songCount: 0 };
      facetValue.songCount++;
      facetValues.set(value.toLowerCase(), facetValue);
    }
  }
  return [...facetValues.keys()].sort().map((lowerCaseValue) => facetValues.get(lowerCaseValue)!);
}

/** Compares tags ignoring case. */
export function includesTag(tags: readonly string[], tag: string): boolean {
  const lowerCaseTag = tag.toLowerCase();
  return tags.some((candidate) => candidate.toLowerCase() === lowerCaseTag);
}
