import { getLyricLines } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { getTypoAllowance, isWithinEditDistance } from "../../search/edit-distance";
import { splitSearchTerms } from "../../search/fold-text";
import { searchSongIndex } from "../../search/song-index";
import { isFunctionWord } from "../language/function-words";
import { getPhoneticKey, isInsideSpans, type Token } from "../language/tokens";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import type { LibrarySong } from "../user-data";

/** A search hit may have its words scattered, so this many are checked against their lyrics. */
const MAX_VERIFIED_HITS = 20;
const MAX_WORD_GAP = 4;
const MAX_SEARCHED_RUNS = 8;
const TRIMMED_QUERY_WORDS = { min: 3, max: 6 };

function isSameWord(queryTerm: string, term: string): boolean {
  return (
    term.startsWith(queryTerm) ||
    getPhoneticKey(term) === getPhoneticKey(queryTerm) ||
    (queryTerm[0] === term[0] &&
      term.length > 4 &&
      isWithinEditDistance(term, queryTerm, getTypoAllowance(queryTerm)))
  );
}

/** Returns whether all of `queryTerms` occur close together in `text`. */
function containsPhrase(text: string, queryTerms: readonly string[]): boolean {
  const terms = splitSearchTerms(text);
  const radius = queryTerms.length + MAX_WORD_GAP;
  return terms.some((term, index) => {
    if (!isSameWord(queryTerms[0]!, term)) return false;
    const neighbors = terms.slice(Math.max(0, index - radius), index + radius);
    return queryTerms.every((queryTerm) =>
      neighbors.some((neighbor) => isSameWord(queryTerm, neighbor)),
    );
  });
}

/** Finds the songs that have all of `tokens` close together in their details or lyrics. */
export async function searchWords(
  { userData }: Request,
  tokens: readonly Token[],
): Promise<LibrarySong[]> {
  const queryTerms = tokens.flatMap(({ text }) => splitSearchTerms(text));
  if (queryTerms.length === 0) return [];
  const songs: LibrarySong[] = [];
  for (const songId of searchSongIndex(userData.songIndex, queryTerms.join(" ")).slice(
    0,
    MAX_VERIFIED_HITS,
  )) {
    const song = userData.songsById.get(songId);
    if (!song) continue;
    const isMatch =
      containsPhrase([song.title, song.artist, ...song.tags].join(" "), queryTerms) ||
      containsPhrase(
        getLyricLines(parseChart(await userData.readSongBody(songId)), {
          includeTranslations: true,
        }).join(" "),
        queryTerms,
      );
    if (isMatch) songs.push(song);
  }
  return songs;
}

/** Tolerates one word that is misremembered or is not part of the lyric. */
export async function searchMostWords(
  request: Request,
  tokens: readonly Token[],
): Promise<LibrarySong[]> {
  if (tokens.length < TRIMMED_QUERY_WORDS.min || tokens.length > TRIMMED_QUERY_WORDS.max) return [];
  for (const omitted of tokens) {
    const songs = await searchWords(
      request,
      tokens.filter((token) => token !== omitted),
    );
    if (songs.length > 0) return songs;
  }
  return [];
}

/** Finds a lyric that ends a clause, after words that are not part of it. */
export async function searchWordRuns(request: Request): Promise<LibrarySong[]> {
  const { tokens, contentTokens, themes } = request;
  const isDistinctive = (token: Token): boolean =>
    !isFunctionWord(token) && !isInsideSpans(tokens.indexOf(token), themes);
  const runs = tokens
    .map((first, start) =>
      tokens.slice(start).filter(({ clauseIndex }) => clauseIndex === first.clauseIndex),
    )
    .filter(
      (run) =>
        run.length >= TRIMMED_QUERY_WORDS.min &&
        run.length <= TRIMMED_QUERY_WORDS.max &&
        run.filter((token) => !isFunctionWord(token)).length > 1 &&
        run.some(isDistinctive) &&
        run.some((token) => contentTokens.includes(token)),
    );
  // Someone who forgot the title may remember only one word.
  const singleWords =
    request.hasConcept("recall") && contentTokens.length < TRIMMED_QUERY_WORDS.min
      ? contentTokens.map((token) => [token])
      : [];
  for (const run of sortByScore([...runs, ...singleWords], ({ length }) => length).slice(
    0,
    MAX_SEARCHED_RUNS,
  )) {
    const songs = await searchWords(request, run);
    if (songs.length > 0) return songs;
  }
  return [];
}
