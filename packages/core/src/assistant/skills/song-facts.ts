import { type AnswerBlock, createTextBlock } from "../answer";
import { extractSongCriteria } from "../music/song-criteria";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { type LibrarySong, listSetlistSongs } from "../user-data";
import { appendToGroup } from "../language/lexicon";
import type { Skill } from "./skill";
import { createSongEntry, listSongs } from "./song-blocks";

const MAX_LISTED_SONGS = 8;
const FACT_QUESTION_PATTERN =
  /\b(?:(?:what|which|whats)\b.{0,8}\b(?:key|tempo|bpm)|time sig|how (?:long|fast) is|who (?:wrote|composed))|(?:कुन|कौन|किस|kun|kis).{0,4} (?:स्केल|scale|key)/i;
const SHOW_SONG_PATTERN =
  /^(?:(?:open|show|me|the|what about) )*(?:this song|lyrics|words|chart)\W*$/i;

export const describeSong: Skill = {
  name: "describeSong",
  canAnswer: ({ song }) => song !== null,
  scoreRequest: ({ song, prompt, chords, contentTokens, songMentions }) => {
    if (!song || chords.length > 0) return 0;
    if (SHOW_SONG_PATTERN.test(prompt)) return 78;
    if (!FACT_QUESTION_PATTERN.test(prompt) || /\b(?:should|best|good)\b/i.test(prompt)) return 0;
    return songMentions.length > 0 && contentTokens.length <= 2 ? 78 : 66;
  },
  answerRequest: (request) =>
    listSongs(request, request.formatPhrase("foundSongs"), [
      createSongEntry(request.song!, request.song!.artist ?? ""),
    ]),
};

/** Chooses the songs that a question about past services asks for. `datesBySongId` is newest first. */
function selectSungSongs(
  request: Request,
  datesBySongId: ReadonlyMap<string, string[]>,
): LibrarySong[] {
  const { song, songMentions, prompt, userData, hasConcept } = request;
  if (song && (songMentions.length > 0 || hasConcept("this", "why", "count"))) return [song];
  const { isAllowed } = extractSongCriteria(request);
  const newestFirst = [...datesBySongId.keys()]
    .flatMap((id) => userData.songsById.get(id) ?? [])
    .filter(isAllowed);
  if (/most|often|धेरै|ज़्यादा/i.test(prompt))
    return sortByScore(newestFirst, ({ id }) => datesBySongId.get(id)!.length).slice(
      0,
      MAX_LISTED_SONGS,
    );
  if (/n['’]?t\b|\bnot\b/i.test(prompt)) return newestFirst.reverse().slice(0, MAX_LISTED_SONGS);
  return listSetlistSongs(
    userData.setlists.find(({ pastDate }) => pastDate)!,
    userData,
  );
}

export const recallSungSongs: Skill = {
  name: "recallSungSongs",
  scoreRequest: ({ hasConcept, quantities, contentTokens }) =>
    hasConcept("sung") &&
    !hasConcept("build", "lyric", "next", "chord", "bible", "recall") &&
    quantities.minutes === null &&
    contentTokens.length <= 2
      ? 84
      : 0,
  answerRequest: (request) => {
    const { formatPhrase, userData } = request;
    const datesBySongId = new Map<string, string[]>();
    for (const { pastDate, items } of userData.setlists)
      for (const songId of new Set(items.map((item) => item.songId)))
        if (pastDate) appendToGroup(datesBySongId, songId, pastDate);
    const link: AnswerBlock = {
      type: "link",
      label: formatPhrase("openUsage"),
      route: "/settings/usage",
    };
    if (datesBySongId.size === 0) return [createTextBlock(formatPhrase("noPastServices")), link];
    const entries = selectSungSongs(request, datesBySongId).map((song) => {
      const dates = datesBySongId.get(song.id);
      return createSongEntry(
        song,
        dates
          ? formatPhrase("lastSung", { date: dates[0]!, count: dates.length })
          : formatPhrase("neverSung"),
      );
    });
    return listSongs(request, formatPhrase("pastServices"), entries, [link]);
  },
};
