import { getLyricLines } from "../../chart/chart-content";
import { parseChart } from "../../chart/parse-chart";
import { getTypoAllowance, isWithinEditDistance } from "../../search/edit-distance";
import { foldText, splitSearchTerms } from "../../search/fold-text";
import { searchSongIndex } from "../../search/song-index";
import { isFunctionWord } from "../language/function-words";
import { selectQuotedTokens } from "../language/quoted-tokens";
import { getPhoneticKey, isInsideSpans, type Token } from "../language/tokens";
import { extractSongCriteria, MAX_SINGLE_SONG_MINUTES } from "../music/song-criteria";
import { findSongsWithTerm, scoreSongsByThemes, THEME_SCORES } from "../music/theme-scores";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";
import type { Skill } from "./skill";
import { createSongEntry, listSongs } from "./song-blocks";

const MAX_RESULT_COUNT = 8;
/** A search hit may have its words scattered, so this many are checked against their lyrics. */
const MAX_VERIFIED_HITS = 20;
/** A longer period than this asks for a reading plan. */
const DAYS_PER_WEEK = 7;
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
    const neighbours = terms.slice(Math.max(0, index - radius), index + radius);
    return queryTerms.every((queryTerm) =>
      neighbours.some((neighbour) => isSameWord(queryTerm, neighbour)),
    );
  });
}

async function searchWords(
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
async function searchMostWords(request: Request, tokens: readonly Token[]): Promise<LibrarySong[]> {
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
async function searchWordRuns(request: Request): Promise<LibrarySong[]> {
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

/** Puts the longest, shortest, fastest or slowest song first, if `request` asks for one of those. */
function sortByRequestedExtreme(request: Request, songs: LibrarySong[]): LibrarySong[] {
  if (request.hasConcept("longer")) return sortByScore(songs, ({ durationSec }) => durationSec);
  if (request.hasConcept("shorter")) return sortByScore(songs, ({ durationSec }) => -durationSec);
  const { pace } = extractSongCriteria(request);
  return pace ? sortByScore(songs, ({ tempo }) => tempo! * (pace === "fast" ? 1 : -1)) : songs;
}

async function findMatchingSongs(request: Request): Promise<LibrarySong[]> {
  const { tokens, contentTokens, hasConcept, userData } = request;
  const { includedSongs, themes, isAllowed, hasFilter } = extractSongCriteria(request);
  if (includedSongs.length > 0) return [...includedSongs];
  const isExplicit = hasConcept("song", "something") || hasFilter;
  const hasOtherWords = request.nonThemeTokens.length > 0;
  // One loose word matches some song in any large library, so it needs other evidence.
  const hasEnoughWords =
    contentTokens.length > 1 || tokens.length === 1 || (hasConcept("song", "lyric") && !hasFilter);
  const lyricTokens = selectQuotedTokens(request);
  const isWholeTitle =
    hasConcept("possess") && contentTokens.length === 1 && lyricTokens.length > 2;
  const canSearch =
    hasEnoughWords &&
    !isWholeTitle &&
    (hasOtherWords || (hasConcept("lyric") && contentTokens.length > 1) || !isExplicit);
  const wordMatches = canSearch
    ? (await searchWords(request, contentTokens)).filter(isAllowed)
    : [];
  if (wordMatches.length > 0) return wordMatches;
  const lyricMatches = lyricTokens.length > 2 ? await searchWords(request, lyricTokens) : [];
  if (lyricMatches.length > 0) return lyricMatches;
  const runMatches =
    (request.likelySkill === "searchSongs" || hasConcept("recall")) && !hasFilter
      ? await searchWordRuns(request)
      : [];
  if (runMatches.length > 0) return runMatches;
  // "Do we have Goodness of God" asks for one title, and songs on its theme are no answer.
  if (hasConcept("possess") && hasOtherWords && !hasFilter && !hasConcept("about", "something"))
    return [];

  const allowedSongs = [...userData.songsById.values()].filter(isAllowed);
  if (themes.length > 0 && isExplicit) {
    const scores = scoreSongsByThemes(themes, userData);
    const typedWordMatches = contentTokens.map(({ text }) =>
      findSongsWithTerm(userData.songIndex, foldText(text)),
    );
    const songs = sortByScore(
      allowedSongs.filter(({ id }) => scores.has(id)),
      ({ id }) =>
        scores.get(id)! +
        (typedWordMatches.some((match) => match.has(id)) ? THEME_SCORES.maxWords : 0),
    );
    const bestScore = scores.get(songs[0]?.id ?? "") ?? 0;
    const minScore =
      [THEME_SCORES.tag, THEME_SCORES.relatedTag].find((score) => bestScore >= score) ?? 0;
    return songs.filter(({ id }) => scores.get(id)! >= minScore);
  }
  const hasNumber = tokens.some(({ term }) => /^\d+$/.test(term));
  const asksForAll = hasConcept("song") && contentTokens.length === 0 && !hasNumber;
  if (asksForAll || (hasFilter && (hasConcept("song", "something") || contentTokens.length === 0)))
    return sortByRequestedExtreme(request, allowedSongs);
  return hasConcept("song", "lyric") ? searchMostWords(request, contentTokens) : [];
}

export const searchSongs: Skill = {
  name: "searchSongs",
  scoreRequest: ({
    hasConcept,
    songMentions,
    quantities,
    themes,
    chords,
    appFeatures,
    likelySkill,
    contentTokens,
  }) => {
    if (
      hasConcept("offTopic") ||
      (!hasConcept("song") && (quantities.dayCount ?? 0) > DAYS_PER_WEEK)
    )
      return 0;
    if ((quantities.minutes ?? 0) > MAX_SINGLE_SONG_MINUTES) return 35;
    const namesFeature = appFeatures.some(({ value }) => value !== "import files");
    const asksIfSaved =
      hasConcept("possess") &&
      !hasConcept("debate", "bible", "set", "why", "chord") &&
      !namesFeature;
    if (asksIfSaved && !hasConcept("song", "something")) return 68;
    const hasFilter =
      hasConcept("fast", "slow", "minor") ||
      quantities.bpm !== null ||
      quantities.timeSignatures.length === 1 ||
      chords.some(({ role }) => role === "key");
    if (hasConcept("song") || (hasConcept("something") && !hasConcept("read", "bible"))) {
      if (hasConcept("how") && !hasConcept("locate") && !hasFilter)
        return hasConcept("song") ? 44 : 20;
      // Someone in hardship who asks for "something" wants Scripture before songs.
      const prefersScripture =
        likelySkill === "findPassagesByTopic" ||
        (hasConcept("speaker") && themes.some(({ value }) => value.isFeeling));
      if (
        !hasConcept("song") &&
        !hasFilter &&
        (prefersScripture || namesFeature || (quantities.dayCount ?? 0) > 1)
      )
        return 35;
      return hasFilter || themes.length > 0
        ? hasConcept("bible")
          ? 60
          : 74
        : hasConcept("song")
          ? 52
          : 35;
    }
    if (songMentions.length > 0) return 48;
    if (hasConcept("lyric") && contentTokens.length > 2 && !hasConcept("bible", "app", "how"))
      return 72;
    return hasConcept("bible", "how") ? 0 : 35;
  },
  answerRequest: async (request) => {
    const { formatPhrase, hasConcept } = request;
    const songs = (await findMatchingSongs(request)).filter(
      ({ id }) => !request.skippedIds.includes(id),
    );
    const asksForSong = hasConcept("song")
      ? !hasConcept("how") || hasConcept("possess", "locate", "about")
      : (hasConcept("possess") && !hasConcept("debate")) ||
        (hasConcept("something") &&
          !hasConcept("chord", "check") &&
          extractSongCriteria(request).hasFilter);
    const asksForTitle = request.likelySkill === "searchSongs" && hasConcept("search", "lyric");
    if (songs.length === 0 && !asksForSong && !asksForTitle && request.skippedIds.length === 0)
      return null;
    const entries = songs
      .slice(0, MAX_RESULT_COUNT)
      .map((song) => createSongEntry(song, song.artist ?? ""));
    const heading = formatPhrase(songs.length > entries.length ? "foundManySongs" : "foundSongs", {
      count: entries.length,
      total: songs.length,
    });
    return listSongs(request, heading, entries);
  },
};
