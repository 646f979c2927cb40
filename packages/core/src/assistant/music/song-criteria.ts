import { formatKey, parseKey } from "../../music/key";
import { memoizeByText } from "../../text/memoize";
import type { Theme } from "../knowledge";
import type { Concept } from "../language/concepts";
import type { LexiconMatch } from "../language/lexicon";
import { getGap, isNegated, MAX_MODIFIER_DISTANCE } from "../language/modifiers";
import { doSpansOverlap, isInsideSpans, type Span } from "../language/tokens";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";
import { createChordFilter } from "./chord-filter";
import { TEMPO_BOUNDS } from "./rate-flow";
import { scoreSongsByThemes, THEME_SCORES } from "./theme-scores";

type Pace = "fast" | "slow";

/** What a request asks of songs. */
export interface SongCriteria {
  readonly themes: readonly Theme[];
  /** By song id, how well a song suits the passage that a set is for. */
  readonly passageScores?: ReadonlyMap<string, number>;
  readonly languages: readonly string[];
  readonly pace: Pace | null;
  readonly firstPace: Pace | null;
  readonly lastPace: Pace | null;
  readonly includedSongs: readonly LibrarySong[];
  /** Each asks for at least `count` songs of one kind. */
  readonly quotas: readonly {
    readonly count: number;
    readonly isMatch: (song: LibrarySong) => boolean;
  }[];
  readonly firstSong: LibrarySong | null;
  readonly lastSong: LibrarySong | null;
  /** True when `isAllowed` restricts key, tempo, metre, chords or language. */
  readonly hasFilter: boolean;
  /** Applies every condition but `themes`. */
  readonly isAllowed: (song: LibrarySong) => boolean;
}

const LANGUAGE_CODES: Partial<Record<Concept, string[]>> = {
  english: ["en"],
  nepali: ["ne"],
  hindi: ["hi"],
  bilingual: ["en", "ne"],
};
const BPM_MARGIN = 8;
const SHORT_SONG_MINUTES = 3;
/** A time up to this is the length of one song, not of a set. */
export const MAX_SINGLE_SONG_MINUTES = 4;

const normalizeKey = memoizeByText((key) => formatKey(parseKey(key)));

export function hasPace({ tempo }: LibrarySong, pace: Pace | null): boolean {
  if (!pace) return true;
  if (tempo === null) return false;
  return pace === "fast" ? tempo >= TEMPO_BOUNDS.minFast : tempo <= TEMPO_BOUNDS.maxSlow;
}

/** Returns the end of the set that the nearest word assigns to `span`: "start fast", "slow ending". */
function getPosition(request: Request, span: Span): "first" | "last" | null {
  if (
    request.tokens[span.end]?.term === "last" &&
    !/^w/.test(request.tokens[span.end + 1]?.term ?? "")
  )
    return "last";
  const markers = request.concepts.filter(({ value }) => value === "first" || value === "last");
  const paces = request.concepts.filter(({ value }) => value === "fast" || value === "slow");
  // In "start fast end slow" each marker leads, and in "fast start slow end" each one follows.
  const doMarkersLead = [...paces, ...request.songMentions].every(
    ({ start }) => start > (markers[0]?.start ?? 0),
  );
  const [nearest] = markers
    .map((marker) => ({
      position: marker.value as "first" | "last",
      gap: Math.min(
        getGap(request, marker, span) + (doMarkersLead ? 0 : 0.5),
        getGap(request, span, marker) + (doMarkersLead ? MAX_MODIFIER_DISTANCE + 0.5 : 0),
      ),
    }))
    .sort((left, right) => left.gap - right.gap);
  return nearest && nearest.gap <= MAX_MODIFIER_DISTANCE ? nearest.position : null;
}

function getTempoRange({ quantities, prompt }: Request): [number, number] | null {
  const bpm =
    quantities.bpm ??
    Number(
      /(?:around|tempo|under|over|above|below|than) ([5-9]\d|1\d\d)\b(?! ?min)/i.exec(prompt)?.[1],
    );
  if (!bpm) return null;
  const lowerBound = /(\d{2,3}) ?(?:-|to|and) ?\d{2,3} ?bpm/i.exec(prompt)?.[1];
  if (lowerBound) return [Number(lowerBound), bpm];
  const isBelow = /under|below|less|slower|max|<|कम|मुनि|\bkam\b/i.test(prompt);
  const isAbove = /over|above|more|faster|least|>|\+|माथि|बढी|ऊपर|ज्यादा|mathi/i.test(prompt);
  const isReversed =
    /\b(?:no|not|nothing|none)(?: \w+)? (?:under|below|slower|over|above|more|faster)\b/i.test(
      prompt,
    );
  if (isBelow || isAbove) return isBelow === isReversed ? [bpm, Infinity] : [1, bpm];
  return [bpm - BPM_MARGIN, bpm + BPM_MARGIN];
}

function listPaces(request: Request): { pace: Pace; position: "first" | "last" | null }[] {
  const paces = request.concepts
    .filter(({ value }) => value === "fast" || value === "slow")
    .map((match) => ({
      pace: ((match.value === "fast") !== isNegated(request, match) ? "fast" : "slow") as Pace,
      position: getPosition(request, match),
    }));
  const contrast = paces.find(({ pace }) => pace !== paces[0]!.pace);
  if (!contrast) return paces;
  // "Fast then slow" gives the shape by word order alone.
  const isReversed = paces[0]!.position
    ? paces[0]!.position === "last"
    : contrast.position === "first";
  return [
    { pace: paces[0]!.pace, position: isReversed ? "last" : "first" },
    { pace: contrast.pace, position: isReversed ? "first" : "last" },
  ];
}

/** "A worship set", "calm songs", "sick of it" and the aside in "20 min, the band is tired" name no theme. */
function isSongTheme(
  { concepts, tokens, quantities, language }: Request,
  theme: LexiconMatch<Theme>,
): boolean {
  if (
    concepts.some(
      (word) =>
        word.value === "negationBefore" && word.start === theme.start && word.end > theme.end,
    )
  )
    return false;
  if (theme.wordCount > 1 || tokens[theme.start]!.forms.includes("carol")) return true;
  const genericWords = concepts.filter(({ value }) =>
    ["worship", "song", "set", "slow"].includes(value),
  );
  if (genericWords.some((word) => doSpansOverlap(word, theme))) return false;
  if (!theme.value.isFeeling || quantities.minutes === null || language !== "en") return true;
  return (
    genericWords.some(({ start }) => start === theme.end) ||
    tokens
      .slice(Math.max(0, theme.start - MAX_MODIFIER_DISTANCE), theme.start)
      .some(({ term }) => /^(?:about|on|for|of|theme)$/.test(term))
  );
}

export function extractSongCriteria(request: Request): SongCriteria {
  const { songMentions, quantities, hasConcept, userData } = request;
  const concepts = request.concepts.filter(
    ({ start }) => !isInsideSpans(start, quantities.songQuotas),
  );
  const isPlayable = createChordFilter(request);
  const chords = isPlayable ? request.chords.filter(({ role }) => role === "key") : request.chords;
  const selectByNegation = <Item extends Span>(items: readonly Item[], negated: boolean): Item[] =>
    items.filter((item) => isNegated(request, item) === negated);
  const listLanguages = (negated: boolean): string[] => [
    ...new Set(
      selectByNegation(concepts, negated).flatMap(({ value }) => LANGUAGE_CODES[value] ?? []),
    ),
  ];
  const themeMatches = request.themes.filter((theme) => isSongTheme(request, theme));
  const listThemes = (negated: boolean): Theme[] => [
    ...new Set(selectByNegation(themeMatches, negated).map(({ value }) => value)),
  ];

  const paces = listPaces({ ...request, concepts });
  const findPace = (position: "first" | "last" | null): Pace | null =>
    paces.find((entry) => entry.position === position)?.pace ?? null;
  const included = selectByNegation(songMentions, false);
  const findSongAt = (position: "first" | "last"): LibrarySong | null =>
    included.find((mention) => getPosition(request, mention) === position)?.song ?? null;

  const languages = listLanguages(false);
  const excludedLanguages = listLanguages(true);
  const excludedIds = [
    ...request.skippedIds,
    ...selectByNegation(songMentions, true).map(({ song }) => song.id),
  ];
  const keptSongs = request.keptSongIds.flatMap((id) => userData.songsById.get(id) ?? []);
  const excludedThemeScores = scoreSongsByThemes(listThemes(true), userData);
  const keys = selectByNegation(chords, false).map(({ key }) => formatKey(key));
  const excludedKeys = selectByNegation(chords, true).map(({ key }) => formatKey(key));
  const isMinorOnly = chords.length === 0 && hasConcept("minor");
  const maxMinutes = quantities.minutes ?? (hasConcept("short") ? SHORT_SONG_MINUTES : Infinity);
  const isShortOnly = maxMinutes <= MAX_SINGLE_SONG_MINUTES && !hasConcept("set");
  const tempoRange = getTempoRange(request);
  const pace = tempoRange ? null : findPace(null);
  const excludedTimeSignatures = request.tokens.flatMap(({ term }, start) =>
    quantities.timeSignatures.includes(term) && isNegated(request, { start, end: start + 1 })
      ? term
      : [],
  );
  const timeSignatures = quantities.timeSignatures.filter(
    (timeSig) => !excludedTimeSignatures.includes(timeSig),
  );

  return {
    themes: listThemes(false),
    languages,
    pace,
    firstPace: findPace("first"),
    lastPace: findPace("last"),
    includedSongs: [...new Set([...included.map(({ song }) => song), ...keptSongs])],
    quotas: quantities.songQuotas.map(({ kind, count }) => ({
      count,
      isMatch: (song) =>
        kind === "fast" || kind === "slow"
          ? hasPace(song, kind)
          : LANGUAGE_CODES[kind]!.includes(song.language),
    })),
    firstSong: findSongAt("first"),
    lastSong: findSongAt("last"),
    hasFilter:
      [languages, keys, timeSignatures, paces].some(({ length }) => length > 0) ||
      isMinorOnly ||
      isPlayable !== null ||
      isShortOnly ||
      tempoRange !== null,
    isAllowed: (song) =>
      hasPace(song, pace) &&
      (isPlayable?.(song) ?? true) &&
      (languages.length === 0 || languages.includes(song.language)) &&
      (keys.length === 0 || keys.includes(normalizeKey(song.key))) &&
      (timeSignatures.length === 0 || timeSignatures.includes(song.timeSig ?? "")) &&
      (!tempoRange || ((song.tempo ?? 0) >= tempoRange[0] && (song.tempo ?? 0) <= tempoRange[1])) &&
      (!isMinorOnly || normalizeKey(song.key).endsWith("m")) &&
      (!isShortOnly || song.durationSec <= maxMinutes * 60) &&
      !excludedTimeSignatures.includes(song.timeSig ?? "") &&
      !excludedLanguages.includes(song.language) &&
      !excludedKeys.includes(normalizeKey(song.key)) &&
      !excludedIds.includes(song.id) &&
      (excludedThemeScores.get(song.id) ?? 0) < THEME_SCORES.tag,
  };
}
