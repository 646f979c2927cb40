import { formatReference, type Reference } from "../../bible/reference";
import { formatDuration } from "../../text/duration";
import { type AnswerBlock, createTextBlock } from "../answer";
import { MAX_SET_SONGS } from "../language/quantities";
import { createTermSet, doSpansOverlap, getSpanText } from "../language/tokens";
import { buildSet, type SetSize } from "../music/build-set";
import { isWithinTolerance, sumDurations } from "../music/fit-duration";
import { extractSongCriteria, MAX_SINGLE_SONG_MINUTES } from "../music/song-criteria";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";
import type { Skill } from "./skill";
import { createSongEntry, reportNoSong } from "./song-blocks";
import { scoreSongsForPassage } from "./song-links";

const DEFAULT_SONG_COUNT = 4;
const MAX_SET_MINUTES = 240;
/** These words for a set also mean the meeting itself, which a prompt may only mention. */
const MEETING_WORDS = createTermSet("service services सङ्गति सभा");
/** The words before a title or theme that a set must have. */
const REQUIREMENT_PATTERN =
  /(?:(?:start|open|end|clos|finish)\w* with|includ\w+|(?<!how |what )about|theme(?: is| of)?)$/i;

function getSetSize({ quantities: { minutes, songCount } }: Request): SetSize {
  return {
    targetSec: minutes && Math.round(Math.min(minutes, MAX_SET_MINUTES) * 60),
    songCount: songCount ? Math.min(songCount, MAX_SET_SONGS) : minutes ? null : DEFAULT_SONG_COUNT,
  };
}

/** Returns the passage that the set is for. The open one counts only when the prompt points at it. */
function getSetPassage({ passage, passageOrigin, hasConcept }: Request): Reference | null {
  return passageOrigin !== "subject" || hasConcept("this") ? passage : null;
}

/** Returns a required title or theme that is neither in the library nor a known theme, or "". */
function findUnmetRequirement(request: Request): string {
  const { prompt, tokens, nonThemeTokens, songMentions, themes, concepts } = request;
  const start = tokens.findIndex(({ offset }) =>
    REQUIREMENT_PATTERN.test(prompt.slice(0, offset).trimEnd()),
  );
  if (start < 0 || getSetPassage(request)) return "";
  const end = tokens.findIndex(
    ({ term, clauseIndex }, index) =>
      index >= start &&
      (clauseIndex !== tokens[start]!.clauseIndex || /^(?:\d|and$|then$|for$)/.test(term)),
  );
  const span = { start, end: end < 0 ? tokens.length : end };
  const understoodSpans = [
    ...songMentions,
    ...themes,
    ...request.quantities.spans,
    ...concepts.filter(({ value }) => ["fast", "slow", "song", "something"].includes(value)),
  ];
  const isUnmet =
    tokens.slice(span.start, span.end).some((token) => nonThemeTokens.includes(token)) &&
    !understoodSpans.some((other) => doSpansOverlap(other, span));
  return isUnmet ? getSpanText(tokens, span) : "";
}

/** Presents `songs` as a set that can be saved, saying so when it misses the time or count. */
export function presentSet(request: Request, songs: readonly LibrarySong[]): AnswerBlock[] {
  const {
    formatPhrase,
    language,
    quantities: { minutes, songCount },
  } = request;
  const totalSec = sumDurations(songs);
  const values = {
    duration: formatDuration(totalSec),
    minutes: minutes ?? 0,
    count: songs.length,
    requested: songCount ?? 0,
  };
  const missesTime = minutes !== null && !isWithinTolerance(totalSec, minutes * 60);
  const missesCount = songCount !== null && songs.length !== songCount;
  const sentences = [
    formatPhrase(
      missesTime ? "timeShortfall" : missesCount ? "countShortfall" : "builtSet",
      values,
    ),
  ];
  const passage = getSetPassage(request);
  if (passage)
    sentences.push(
      formatPhrase("setForPassage", { reference: formatReference(passage, language) }),
    );
  const words = findUnmetRequirement(request);
  if (words) sentences.push(formatPhrase("unmetRequirement", { words }));
  if (songs.some(({ isDurationEstimated }) => isDurationEstimated))
    sentences.push(formatPhrase("estimatedDurations"));
  const setName = extractSongCriteria(request).themes[0]?.name[language] ?? formatPhrase("setName");
  return [
    createTextBlock(sentences.join(" ")),
    { type: "songs", songs: songs.map((song) => createSongEntry(song)), setName },
  ];
}

function namesMusic({ hasConcept, songMentions, concepts, tokens }: Request): boolean {
  return (
    hasConcept("song", "worship", "fast", "slow") ||
    songMentions.length > 0 ||
    concepts.some(
      ({ value, start }) =>
        value === "set" && !tokens[start]!.forms.some((form) => MEETING_WORDS.has(form)),
    )
  );
}

function scoreTimedRequest(request: Request, minutes: number): number {
  const { hasConcept, quantities, themes, contentTokens } = request;
  if (minutes <= MAX_SINGLE_SONG_MINUTES && !hasConcept("set") && quantities.songCount === null)
    return 40;
  if (hasConcept("set") || namesMusic(request)) return 91;
  const isTerse = (contentTokens.length < 3 || hasConcept("build")) && !hasConcept("how");
  return themes.length > 0 || isTerse ? 61 : 0;
}

/** True when the time, count or service in the prompt belongs to a question about something else. */
function isOtherRequest(request: Request): boolean {
  const { hasConcept, quantities, nonThemeTokens, setlist, likelySkill } = request;
  const hasSize = quantities.minutes !== null || quantities.songCount !== null;
  return (
    hasConcept("ear") ||
    (hasConcept("offTopic") && !(hasSize && namesMusic(request))) ||
    ((quantities.dayCount === 1 || /\b(?:a|per|each|every) day\b|daily/i.test(request.prompt)) &&
      !hasConcept("set", "song")) ||
    (!hasSize &&
      hasConcept("bible") &&
      !hasConcept("song", "build") &&
      request.passageOrigin === null) ||
    (setlist !== null && hasConcept("flow") && hasConcept("this") && !hasConcept("build")) ||
    (!hasSize &&
      !namesMusic(request) &&
      nonThemeTokens.length > (likelySkill === "proposeSet" ? 2 : 0))
  );
}

export const proposeSet: Skill = {
  name: "proposeSet",
  canAnswer: (request) =>
    !isOtherRequest(request) &&
    (request.quantities.minutes !== null || request.hasConcept("song", "set", "worship")),
  scoreRequest: (request) => {
    const { hasConcept, themes, setlist, passageOrigin, appFeatures } = request;
    const { minutes, songCount } = request.quantities;
    if (isOtherRequest(request)) return 0;
    // "50 songs in a PDF" counts what to import, and "stop reading after 20 minutes" sets a timer.
    if (!hasConcept("set", "build", "worship") && appFeatures.length > 0 && (minutes ?? songCount))
      return 30;
    if (minutes !== null) return scoreTimedRequest(request, minutes);
    if (songCount !== null && songCount > 1)
      return passageOrigin === "citation" || hasConcept("flow") ? 70 : 86;
    if (!hasConcept("set") || hasConcept("how", "flow") || (setlist && hasConcept("next")))
      return hasConcept("build") && hasConcept("song", "worship") && !hasConcept("how") ? 55 : 0;
    if (hasConcept("build")) return 83;
    if (setlist) return 30;
    if (hasConcept("first") && request.songMentions.length > 0) return 87;
    return themes.length > 0 || hasConcept("fast", "slow", "nepali", "hindi") ? 75 : 43;
  },
  answerRequest: async (request) => {
    const passage = getSetPassage(request);
    const passageScores = passage ? await scoreSongsForPassage(request, passage) : undefined;
    const criteria = { ...extractSongCriteria(request), passageScores };
    const songs = buildSet(criteria, getSetSize(request), request.userData);
    return songs.length > 0 ? presentSet(request, songs) : reportNoSong(request);
  },
};
