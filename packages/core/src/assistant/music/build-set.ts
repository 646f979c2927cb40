import type { LibrarySong, UserData } from "../user-data";
import { fitDuration, sumDurations } from "./fit-duration";
import { rateTransition } from "./rate-flow";
import { hasPace, type SongCriteria } from "./song-criteria";
import { isOccasionalSong, isOutOfSeason, scoreSongsByThemes, THEME_SCORES } from "./theme-scores";
import { sortByScore } from "../sort-by-score";

/** At least one of the two is set. When both cannot be met, the time wins. */
export interface SetSize {
  readonly targetSec: number | null;
  readonly songCount: number | null;
}

const ANCHOR_ATTEMPT_COUNT = 6;
const MAX_COUNTED_CANDIDATES = 40;
const RECENT_SETLIST_COUNT = 3;
const DEFAULT_TEMPO = 90;

/** Returns 0..1. It breaks ties, so that sets do not all start at "A", and changes with each saved set. */
function getShuffleScore(songIndex: number, { setlists }: UserData): number {
  return ((songIndex + setlists.length) * Math.SQRT2) % 1;
}

/** Returns the allowed songs in tiers of decreasing fit. Each tier includes the ones before it. */
export function listCandidateTiers(criteria: SongCriteria, userData: UserData): LibrarySong[][] {
  const themeScores = scoreSongsByThemes(criteria.themes, userData);
  const listSongIds = (setlists: UserData["setlists"]): Set<string> =>
    new Set(setlists.flatMap(({ items }) => items.map(({ songId }) => songId)));
  const familiarIds = listSongIds(userData.setlists);
  const recentIds = listSongIds(userData.setlists.slice(0, RECENT_SETLIST_COUNT));
  // Songs that the church knows, but has not just sung, come first.
  const songs = sortByScore(
    [...userData.songsById.values()].filter(
      (song) => criteria.isAllowed(song) && !criteria.includedSongs.includes(song),
    ),
    ({ id, tempo }, index) =>
      getShuffleScore(index, userData) +
      (criteria.passageScores?.get(id) ?? 0) +
      (themeScores.get(id) ?? 0) +
      (familiarIds.has(id) && !recentIds.has(id) ? 2 : 0) +
      (recentIds.has(id) ? -1 : 0) +
      (tempo ? 1 : 0),
  );
  if (criteria.themes.length === 0)
    return [
      songs.filter(
        (song) =>
          !isOccasionalSong(song) ||
          (criteria.passageScores?.get(song.id) ?? 0) >= THEME_SCORES.tag,
      ),
      songs,
    ];
  const selectByScore = (candidates: LibrarySong[], minScore: number): LibrarySong[] =>
    candidates.filter(({ id }) => (themeScores.get(id) ?? 0) >= minScore);
  const themedSongs = selectByScore(songs, 1);
  const inSeason = themedSongs.filter((song) => !isOutOfSeason(song, criteria.themes));
  return [
    selectByScore(inSeason, THEME_SCORES.tag),
    selectByScore(inSeason, THEME_SCORES.relatedTag),
    themedSongs,
  ];
}

function interleaveLanguages(songs: readonly LibrarySong[]): LibrarySong[] {
  const counts = new Map<string, number>();
  return sortByScore(songs, ({ language }) => {
    counts.set(language, (counts.get(language) ?? 0) + 1);
    return -counts.get(language)!;
  });
}

/** Returns the named songs, plus one song for each tempo or language that the set must have. */
function chooseAnchors(
  criteria: SongCriteria,
  candidates: readonly LibrarySong[],
  attempt: number,
): LibrarySong[] {
  const anchors = [...criteria.includedSongs];
  const chooseSong = (isMatch: (song: LibrarySong) => boolean, minCount = 1): void => {
    if (anchors.filter(isMatch).length >= minCount) return;
    const matches = candidates.filter((song) => isMatch(song) && !anchors.includes(song));
    if (matches.length > 0) anchors.push(matches[attempt % matches.length]!);
  };
  const { firstPace, lastPace, languages } = criteria;
  for (const { isMatch, count } of criteria.quotas)
    for (let minCount = 1; minCount <= count; minCount++) chooseSong(isMatch, minCount);
  if (criteria.themes.length > 0 || criteria.passageScores)
    chooseSong((song) => song === candidates[attempt % candidates.length]);
  if (firstPace) chooseSong((song) => hasPace(song, firstPace));
  if (lastPace) chooseSong((song) => hasPace(song, lastPace), lastPace === firstPace ? 2 : 1);
  for (const language of languages) chooseSong((song) => song.language === language);
  return anchors;
}

function chooseSongs(
  criteria: SongCriteria,
  candidates: readonly LibrarySong[],
  { targetSec, songCount }: SetSize,
): readonly LibrarySong[] | null {
  for (let attempt = 0; attempt <= ANCHOR_ATTEMPT_COUNT; attempt++) {
    // The last attempt has no anchors, so that any subset that fits the time is found.
    const anchors =
      attempt < ANCHOR_ATTEMPT_COUNT
        ? chooseAnchors(criteria, candidates, attempt)
        : criteria.includedSongs;
    const others = candidates.filter((song) => !anchors.includes(song));
    if (targetSec === null) {
      const count = Math.max(songCount ?? 0, criteria.includedSongs.length);
      const songs = [...anchors, ...others].slice(0, count);
      const meetsQuotas = criteria.quotas.every(
        (quota) => songs.filter(quota.isMatch).length >= quota.count,
      );
      return songs.length === count && meetsQuotas ? songs : null;
    }
    const songs = fitDuration(
      anchors,
      songCount ? others.slice(0, MAX_COUNTED_CANDIDATES) : others,
      targetSec,
      songCount,
    );
    if (songs) return songs;
  }
  return null;
}

/** Takes songs while they fit, for a request that the library cannot fill. */
function choosePartialSet(
  criteria: SongCriteria,
  candidates: readonly LibrarySong[],
  size: SetSize,
): LibrarySong[] {
  if (criteria.quotas.length > 0 && size.targetSec === null)
    return chooseAnchors(criteria, candidates, 0);
  const songs = [...criteria.includedSongs];
  let remainingSec = (size.targetSec ?? Infinity) - sumDurations(songs);
  for (const song of candidates) {
    if (song.durationSec > remainingSec) continue;
    songs.push(song);
    remainingSec -= song.durationSec;
  }
  return songs;
}

/** Orders from fast to slow unless asked otherwise, swapping neighbours where the keys then join better. */
function orderSongs(songs: readonly LibrarySong[], criteria: SongCriteria): LibrarySong[] {
  const { firstSong, lastSong, firstPace, lastPace } = criteria;
  const isRising = firstPace === "slow" || (lastPace === "fast" && !firstPace);
  const remaining = sortByScore(
    songs.filter((song) => song !== firstSong && song !== lastSong),
    ({ tempo }) => (tempo ?? DEFAULT_TEMPO) * (isRising ? -1 : 1),
  );
  const ordered = firstSong ? [firstSong] : remaining.splice(0, 1);
  const closerIndex = lastPace && lastPace === firstPace ? 0 : -1;
  const closers =
    lastSong && lastSong !== firstSong ? [lastSong] : remaining.splice(closerIndex, 1);
  while (remaining.length > 0) {
    const [next] = sortByScore(
      remaining.slice(0, 2),
      (song) => rateTransition(ordered.at(-1)!, song).score,
    );
    ordered.push(...remaining.splice(0, remaining.indexOf(next!) + 1).reverse());
  }
  return [...ordered, ...closers];
}

/** Builds a set from the library. When nothing fits `size`, the result is the nearest shorter set. */
export function buildSet(criteria: SongCriteria, size: SetSize, userData: UserData): LibrarySong[] {
  const tiers = listCandidateTiers(criteria, userData).map((songs) =>
    criteria.languages.length > 1 ? interleaveLanguages(songs) : songs,
  );
  const sizes = size.targetSec && size.songCount ? [size, { ...size, songCount: null }] : [size];
  for (const attemptedSize of sizes) {
    for (const candidates of tiers) {
      const songs = chooseSongs(criteria, candidates, attemptedSize);
      if (songs) return orderSongs(songs, criteria);
    }
  }
  return orderSongs(choosePartialSet(criteria, tiers.at(-1)!, size), criteria);
}
