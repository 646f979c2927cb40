import { foldText } from "../../search/fold-text";
import { createNamedLexicon } from "../language/lexicon";
import { selectQuotedTokens } from "../language/quoted-tokens";
import { createTermSet, isInsideSpans, type Span } from "../language/tokens";
import { searchMostWords, searchWordRuns, searchWords } from "../music/search-words";
import { extractSongCriteria, MAX_SINGLE_SONG_MINUTES } from "../music/song-criteria";
import { findSongsWithTerm, scoreSongsByThemes, THEME_SCORES } from "../music/theme-scores";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";
import type { Skill } from "./skill";
import { createSongEntry, listSongs } from "./song-blocks";

const MAX_RESULT_COUNT = 8;
/** A longer period than this asks for a reading plan. */
const DAYS_PER_WEEK = 7;

const findAvailabilityQuestions = createNamedLexicon({
  question:
    "do you|u have, have you|u got, आपके|तुम्हारे|aapke|apke|tumhare पास|paas|pas, तिमीसँग, तपाईंसँग, timisanga, tapaisanga",
});
const NON_TITLE_WORDS = createTermSet("a an any some to कोई कुछ कुनै केही koi kuch kunai kehi");

/** Returns the first words of "do you have Oceans", but not those of "do you have any tips". */
function findTitleQuestions({
  tokens,
  contentTokens,
  nonThemeTokens,
  hasConcept,
}: Request): Span[] {
  if (hasConcept("about", "something", "musician")) return [];
  return findAvailabilityQuestions(tokens, () => true).filter(({ end }) => {
    const nextTerm = tokens[end]?.term ?? "";
    // A theme is a title in "do you have The Blessing", but not in "do you have hope".
    const titleTokens = nextTerm === "the" ? contentTokens : nonThemeTokens;
    return titleTokens.length > 0 && !NON_TITLE_WORDS.has(nextTerm);
  });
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
  const titleQuestions = findTitleQuestions(request);
  const asksIfSaved = hasConcept("possess") || titleQuestions.length > 0;
  // One loose word matches some song in any large library, so it needs other evidence.
  const hasEnoughWords =
    contentTokens.length > 1 ||
    tokens.length === 1 ||
    titleQuestions.length > 0 ||
    (hasConcept("song", "lyric") && !hasFilter);
  const lyricTokens = selectQuotedTokens(request).filter(
    (token) => !isInsideSpans(tokens.indexOf(token), titleQuestions),
  );
  const isWholeTitle = asksIfSaved && contentTokens.length === 1 && lyricTokens.length > 2;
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
  if (asksIfSaved && hasOtherWords && !hasFilter && !hasConcept("about", "something")) return [];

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
    const asksForTitle =
      findTitleQuestions(request).length > 0 ||
      (request.likelySkill === "searchSongs" && hasConcept("search", "lyric"));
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
