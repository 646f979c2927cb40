import { foldText, splitSearchTerms } from "../../search/fold-text";
import type { SongIndex } from "../../search/song-index";
import { memoizeByText } from "../../text/memoize";
import type { Theme } from "../knowledge";
import type { LibrarySong, UserData } from "../user-data";

/** Words in a title or lyric add up to less than `relatedTag`, so tagged songs always come first. */
export const THEME_SCORES = { tag: 100, relatedTag: 40, maxWords: 20 } as const;

const OCCASIONAL_TAG_PATTERN =
  /christmas|advent|easter|funeral|wedding|children|क्रिसमस|बडादिन|विवाह|बाल/i;
const CHRISTMAS_PATTERN = /christmas|advent|क्रिसमस|बडादिन/i;

const foldTag = memoizeByText(foldText);

/** True for a song that suits one season or occasion, and so is not offered unasked. */
export function isOccasionalSong({ tags }: LibrarySong): boolean {
  return tags.some((tag) => OCCASIONAL_TAG_PATTERN.test(tag));
}

/** True for a Christmas song when none of `themes` is Christmas. */
export function isOutOfSeason({ tags }: LibrarySong, themes: readonly Theme[]): boolean {
  return (
    tags.some((tag) => CHRISTMAS_PATTERN.test(tag)) &&
    !themes.some(({ songTerms, relatedTags }) => CHRISTMAS_PATTERN.test(songTerms + relatedTags))
  );
}

/** Returns, by song id, the weight of the strongest field that has exactly the folded `term`. */
export function findSongsWithTerm(
  { termIndex, documents }: SongIndex,
  term: string,
): Map<string, number> {
  const postings = termIndex.entriesByTerm.get(term)?.postings ?? [];
  const weights = new Map<string, number>();
  for (let offset = 0; offset < postings.length; offset += 2) {
    const { songId } = documents[postings[offset]!]!;
    weights.set(songId, Math.max(weights.get(songId) ?? 0, postings[offset + 1]!));
  }
  return weights;
}

/** Returns a score by song id for the songs that suit any of `themes`. */
export function scoreSongsByThemes(
  themes: readonly Theme[],
  { songsById, songIndex }: UserData,
): Map<string, number> {
  const scores = new Map<string, number>();
  if (themes.length === 0) return scores;
  const terms = new Set(themes.flatMap(({ songTerms }) => splitSearchTerms(songTerms)));
  const relatedTags = new Set(themes.flatMap((theme) => splitSearchTerms(theme.relatedTags)));
  for (const term of terms) {
    for (const [songId, weight] of findSongsWithTerm(songIndex, term))
      scores.set(songId, Math.min(THEME_SCORES.maxWords, (scores.get(songId) ?? 0) + weight));
  }
  for (const { id, tags } of songsById.values()) {
    const wordScore = scores.get(id) ?? 0;
    if (tags.some((tag) => terms.has(foldTag(tag)))) scores.set(id, THEME_SCORES.tag + wordScore);
    else if (tags.some((tag) => relatedTags.has(foldTag(tag))))
      scores.set(id, THEME_SCORES.relatedTag + wordScore);
  }
  return scores;
}
