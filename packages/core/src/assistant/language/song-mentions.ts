import type { SongIndex } from "../../search/song-index";
import { convertDigitsToAscii } from "../../text/devanagari";
import { sortByScore } from "../sort-by-score";
import type { LibrarySong, UserData } from "../user-data";
import { isFunctionWord } from "./function-words";
import { appendToGroup } from "./lexicon";
import {
  createTermSet,
  doSpansOverlap,
  getPhoneticKey,
  type Span,
  type Token,
  tokenize,
} from "./tokens";

export interface SongMention extends Span {
  readonly song: LibrarySong;
}

interface TitlePosition {
  readonly songId: string;
  readonly titleKeys: readonly string[];
  readonly position: number;
}

/** Words too frequent in titles to identify one. */
const DIVINE_NAMES = createTermSet(
  "god lord lords jesus christ holy spirit प्रभु येशू यीशु prabhu yesu",
);
const SERIES_SYNONYMS = new Map(
  Object.entries({ chorus: "koras", hymn: "bhajan", hymnal: "bhajan" }),
);
const HYMN_NUMBER_PATTERN = /^(.*?)([\d०-९]+)$/;
const NUMBER_WORDS = createTermSet("no number num नं नम्बर");

const getSeriesKey = (term: string): string => getPhoneticKey(SERIES_SYNONYMS.get(term) ?? term);
const titleIndexes = new WeakMap<SongIndex, Map<string, TitlePosition[]>>();

/** Indexes each title by its pairs of adjacent words, or by its only word. */
function getTitleIndex(songIndex: SongIndex): Map<string, TitlePosition[]> {
  const cachedIndex = titleIndexes.get(songIndex);
  if (cachedIndex) return cachedIndex;
  const titleIndex = new Map<string, TitlePosition[]>();
  for (const { songId, title } of songIndex.documents) {
    // People who romanise Nepali often type a postposition as its own word.
    for (const spelling of new Set([title, title.replace(/(\S)(को|मा|ले|लाई)(?= |$)/g, "$1 $2")])) {
      const titleKeys = spelling.split(" ").map(getPhoneticKey);
      for (let position = 0; position < Math.max(1, titleKeys.length - 1); position++) {
        const pair = titleKeys.slice(position, position + 2).join(" ");
        appendToGroup(titleIndex, pair, { songId, titleKeys, position });
      }
    }
  }
  titleIndexes.set(songIndex, titleIndex);
  return titleIndex;
}

/** Finds whole titles and distinctive parts of titles, in either script. */
export function findTitleMentions(
  tokens: readonly Token[],
  { songIndex, songsById }: UserData,
  isCommandWord: (tokenIndex: number) => boolean,
  isThemeWord: (tokenIndex: number) => boolean,
): SongMention[] {
  const titleIndex = getTitleIndex(songIndex);
  const tokenKeys = tokens.map(({ forms }) => [...new Set(forms.map(getPhoneticKey))]);
  const isDistinctive = tokens.map(
    (token, index) =>
      !isFunctionWord(token) && !isCommandWord(index) && !DIVINE_NAMES.has(token.term),
  );
  const candidates: (SongMention & { rank: number })[] = [];
  tokenKeys.forEach((keys, start) => {
    const pairs = keys.flatMap((key) =>
      (tokenKeys[start + 1] ?? []).map((next) => `${key} ${next}`),
    );
    const positions = [...pairs, ...keys].flatMap((pair) => titleIndex.get(pair) ?? []);
    for (const { songId, titleKeys, position } of positions) {
      let length = 0;
      while (tokenKeys[start + length]?.includes(titleKeys[position + length] ?? " ")) length++;
      const distinctiveCount = isDistinctive.slice(start, start + length).filter(Boolean).length;
      const isWhole = length === titleKeys.length;
      const isMention =
        length === 1
          ? distinctiveCount === 1 && !isThemeWord(start) && titleKeys[0]!.length > 3
          : distinctiveCount >= 2 ||
            (isWhole && length + distinctiveCount >= 3) ||
            (position === 0 && length + distinctiveCount >= 4);
      const song = songsById.get(songId);
      if (isMention && song)
        candidates.push({
          song,
          start,
          end: start + length,
          rank: length + length / titleKeys.length,
        });
    }
  });

  const mentions: SongMention[] = [];
  for (const candidate of candidates.sort((left, right) => right.rank - left.rank))
    if (!mentions.some((mention) => doSpansOverlap(mention, candidate))) mentions.push(candidate);
  return mentions.sort((left, right) => left.start - right.start);
}

/** Finds hymn numbers such as "कोरस ७". The longest series wins, so "Bal Chorus 7" is not "Chorus 7". */
export function findHymnNumberMentions(
  tokens: readonly Token[],
  { songsById }: UserData,
): SongMention[] {
  return tokens.flatMap(({ term }, numberIndex) => {
    if (!/^\d+$/.test(term)) return [];
    const seriesEnd = numberIndex - (NUMBER_WORDS.has(tokens[numberIndex - 1]?.term ?? "") ? 1 : 0);
    const mentions: SongMention[] = [];
    for (const song of songsById.values()) {
      const [, series, number] = HYMN_NUMBER_PATTERN.exec(song.hymnNumber ?? "") ?? [];
      if (!number || Number(convertDigitsToAscii(number)) !== Number(term)) continue;
      const seriesKeys = tokenize(series || "hymn").map((token) => getSeriesKey(token.term));
      const start = seriesEnd - seriesKeys.length;
      if (seriesEnd === 0 && numberIndex === tokens.length - 1)
        mentions.push({ song, start: 0, end: tokens.length });
      else if (
        start < seriesEnd &&
        seriesKeys.every((key, offset) => getSeriesKey(tokens[start + offset]?.term ?? "") === key)
      )
        mentions.push({ song, start, end: numberIndex + 1 });
    }
    // "Bhajan 12" is not "Hymnal 12" when the library has both.
    const seriesTerm = tokens[seriesEnd - 1]?.term ?? "";
    const isSeriesAsTyped = (song: LibrarySong): boolean =>
      song.hymnNumber!.toLowerCase().includes(seriesTerm);
    return sortByScore(
      mentions,
      ({ song, start }) => Number(isSeriesAsTyped(song)) / 2 - start,
    ).slice(0, 1);
  });
}
