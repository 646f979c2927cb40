import { parseKey } from "../../music/key";
import { transposeNote } from "../../music/note";
import { formatDuration } from "../../text/duration";
import { createTextBlock } from "../answer";
import { listCandidateTiers } from "../music/build-set";
import { sumDurations } from "../music/fit-duration";
import { findBetterOrder, rateFlow, rateTransition, type Transition } from "../music/rate-flow";
import { extractSongCriteria, hasPace, MAX_SINGLE_SONG_MINUTES } from "../music/song-criteria";
import { isOccasionalSong } from "../music/theme-scores";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { type LibrarySong, listSetlistSongs } from "../user-data";
import type { Skill } from "./skill";
import { createSongEntry, listSongs } from "./song-blocks";

const SUGGESTION_COUNT = 3;
const MIN_SMOOTH_SCORE = 7;
const FIT_SCORES = { sameOccasion: 6, sharedTag: 1.5, otherOccasion: -4, sameLanguage: 0.5 };

function describeTransition(
  { formatPhrase }: Request,
  { keyRelation, isTempoJump }: Transition,
): string {
  return [
    formatPhrase(`${keyRelation}Key`),
    ...(isTempoJump ? [formatPhrase("tempoJump")] : []),
  ].join(", ");
}

function scoreThemeFit(current: LibrarySong, next: LibrarySong): number {
  if (next.tags.some((tag) => current.tags.includes(tag)))
    return isOccasionalSong(current) ? FIT_SCORES.sameOccasion : FIT_SCORES.sharedTag;
  return isOccasionalSong(next) ? FIT_SCORES.otherOccasion : 0;
}

function scoreNextSong(current: LibrarySong, next: LibrarySong): number {
  const languageScore = next.language === current.language ? FIT_SCORES.sameLanguage : 0;
  return rateTransition(current, next).score + scoreThemeFit(current, next) + languageScore;
}

export const suggestNextSong: Skill = {
  name: "suggestNextSong",
  canAnswer: ({ song, setlist }) => song !== null || setlist !== null,
  scoreRequest: ({
    hasConcept,
    song,
    setlist,
    songMentions,
    contentTokens,
    quantities,
    passage,
  }) => {
    if (hasConcept("bible", "read", "chord", "capo", "app")) return 0;
    // "20 minutes, end with Doxology" places a song in a new set.
    const hasSetSize =
      (quantities.minutes ?? 0) > MAX_SINGLE_SONG_MINUTES ||
      ((quantities.songCount ?? 0) > 1 && hasConcept("first", "last"));
    if (!setlist && hasSetSize) return 0;
    if (!song && !setlist)
      return hasConcept("next") &&
        (hasConcept("song") || (hasConcept("what") && !passage)) &&
        !hasConcept("how") &&
        contentTokens.length === 0
        ? 53
        : 0;
    if (hasConcept("next")) return hasConcept("how") && !hasConcept("fast", "slow") ? 57 : 85;
    if (hasConcept("related") || (setlist && hasConcept("last") && !hasConcept("flow"))) return 76;
    if (song && !setlist && hasConcept("flow") && songMentions.length < 2) return 55;
    if (
      songMentions.length > 0 ||
      !hasConcept("fast", "slow") ||
      hasConcept("flow", "how", "musician")
    )
      return 0;
    return hasConcept("song", "this") || setlist ? 46 : 64;
  },
  answerRequest: (request) => {
    const { userData, formatPhrase, setlist } = request;
    const setSongs = setlist ? listSetlistSongs(setlist, userData) : [];
    const current = request.songMentions[0]?.song ?? setSongs.at(-1) ?? request.song;
    if (!current) return [createTextBlock(formatPhrase("whichSong"))];
    const criteria = extractSongCriteria(request);
    const usedIds = new Set([current, ...setSongs].map(({ id }) => id));
    const needsSameKey =
      /same (?:key|scale)|(?:उही|यही|त्यही|उसी|इसी) स्केल|(?:yahi|tei|usi|isi) (?:key|scale)|without changing|no key change/i.test(
        request.prompt,
      );
    const tiers = listCandidateTiers(criteria, userData).map((songs) =>
      songs.filter(
        (song) =>
          !usedIds.has(song.id) &&
          hasPace(song, criteria.lastPace) &&
          (!needsSameKey || song.key === current.key),
      ),
    );
    const candidates =
      criteria.themes.length > 0 ? tiers.find(({ length }) => length > 0) : tiers.at(-1);
    const songs = sortByScore(candidates ?? [], (song) => scoreNextSong(current, song));
    const entries = songs
      .slice(0, SUGGESTION_COUNT)
      .map((song) =>
        createSongEntry(song, describeTransition(request, rateTransition(current, song))),
      );
    return listSongs(
      request,
      formatPhrase(request.hasConcept("before") ? "previousSongs" : "nextSongs", {
        title: current.title,
      }),
      entries,
    );
  },
};

export const rateSetFlow: Skill = {
  name: "rateSetFlow",
  canAnswer: ({ setlist, songMentions }) => setlist !== null || songMentions.length > 1,
  scoreRequest: ({ hasConcept, setlist, songMentions, contentTokens, prompt }) => {
    if (hasConcept("offTopic")) return 0;
    if (!setlist && songMentions.length < 2)
      return hasConcept("flow") && hasConcept("set") && !hasConcept("build") ? 54 : 0;
    if (songMentions.length > 1 && hasConcept("flow", "check")) return 86;
    if (hasConcept("flow")) return 80;
    if (hasConcept("this") && hasConcept("set") && !hasConcept("how")) return 56;
    return hasConcept("check", "key", "set", "fast", "slow", "musician") ||
      contentTokens.length === 0
      ? 47
      : hasConcept("this", "song", "transpose") ||
          contentTokens.length === 1 ||
          /\b(?:is|does|will) it\b/i.test(prompt)
        ? 32
        : 0;
  },
  answerRequest: (request) => {
    const { songMentions, setlist, userData, formatPhrase } = request;
    const songs =
      setlist && songMentions.length < 2
        ? listSetlistSongs(setlist, userData)
        : songMentions.map(({ song }) => song);
    const rating = rateFlow(songs);
    if (!rating) return [createTextBlock(formatPhrase("cannotRate"))];
    const { from, to, score: weakestScore } = rating.weakestTransition;
    const betterOrder = findBetterOrder(songs);
    const targetKey = parseKey(to.key);
    const sentences = [
      formatPhrase("flowScore", { score: rating.score }),
      formatPhrase("weakestTransition", { from: from.title, to: to.title }),
      weakestScore < MIN_SMOOTH_SCORE &&
        targetKey &&
        formatPhrase("bridgeTransition", { chord: `${transposeNote(targetKey.tonic, "5P")}7` }),
      rating.uniformPace && formatPhrase(rating.uniformPace === "slow" ? "allSlow" : "allFast"),
      betterOrder &&
        formatPhrase("betterOrder", { titles: betterOrder.map(({ title }) => title).join("; ") }),
      formatPhrase("setDuration", { duration: formatDuration(sumDurations(songs)) }),
    ];
    const entries = songs.map((song, index) => {
      const transition = rating.transitions[index - 1];
      return createSongEntry(song, transition && describeTransition(request, transition));
    });
    return listSongs(request, sentences.filter(Boolean).join(" "), entries);
  },
};
