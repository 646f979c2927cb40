import { getLyricLines } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import type { SongFields } from "../songs/song";
import { splitSearchTerms } from "./fold-text";
import {
  addTerms,
  createTermIndex,
  hasTermWithPrefix,
  scoreDocuments,
  type TermIndex,
} from "./term-index";

export interface SongIndex {
  readonly termIndex: TermIndex;
  readonly documents: { songId: string; title: string; firstLine: string }[];
}

/** Weights of the lines of a search text: title, hymn number, first line, artist and tags, lyrics. */
const FIELD_WEIGHTS = [6, 10, 4, 3, 1.5];
const TITLE_PREFIX_BONUS = 3;
const PHRASE_BONUS = 1;
const MAX_QUERY_TERMS = 12;

/** Like splitSearchTerms, and splits hymn numbers from their series: `"C064"` gives `c`, `64`. */
function splitSongTerms(text: string): string[] {
  return splitSearchTerms(text).flatMap((term) => term.match(/[1-9]\d*|\D+/g) ?? [term]);
}

/** Returns the folded terms of a song, one field per line. Stored so that indexing parses no chart. */
export function createSongSearchText(song: SongFields): string {
  const lyricLines = getLyricLines(parseChart(song.body), { includeTranslations: true });
  return [
    splitSongTerms(song.title),
    splitSongTerms(song.hymnNumber ?? ""),
    splitSearchTerms(lyricLines[0] ?? ""),
    splitSongTerms(`${song.artist ?? ""} ${song.tags.join(" ")}`),
    [...new Set(splitSearchTerms(lyricLines.join(" ")))],
  ]
    .map((terms) => terms.join(" "))
    .join("\n");
}

export function createSongIndex(): SongIndex {
  return { termIndex: createTermIndex(), documents: [] };
}

/** Adds a song to `index`. `searchText` is the result of createSongSearchText. */
export function addSongToIndex(index: SongIndex, songId: string, searchText: string): void {
  const fields = searchText.split("\n");
  for (const [fieldIndex, field] of fields.entries()) {
    if (field)
      addTerms(
        index.termIndex,
        index.documents.length,
        field.split(" "),
        FIELD_WEIGHTS[fieldIndex]!,
      );
  }
  index.documents.push({ songId, title: fields[0] ?? "", firstLine: fields[2] ?? "" });
}

/** Typos are tolerated when a query term is unknown, or when no song has all terms as typed. */
function scoreSongs(
  { termIndex, documents }: SongIndex,
  queryTerms: readonly string[],
): Float32Array {
  if (queryTerms.every((term) => hasTermWithPrefix(termIndex, term))) {
    const scores = scoreDocuments(termIndex, documents.length, queryTerms, false);
    if (scores.some((score) => score > 0)) return scores;
  }
  return scoreDocuments(termIndex, documents.length, queryTerms, true);
}

/** Returns the ids of the songs that match every term of `query`, best first. */
export function searchSongIndex(index: SongIndex, query: string): string[] {
  const queryTerms = splitSongTerms(query).slice(0, MAX_QUERY_TERMS);
  const phrase = queryTerms.join(" ");
  const scores = scoreSongs(index, queryTerms);
  const matchIndexes: number[] = [];
  index.documents.forEach(({ title, firstLine }, documentIndex) => {
    let score = scores[documentIndex]!;
    if (score === 0) return;
    if (title.startsWith(phrase))
      score += (TITLE_PREFIX_BONUS * (1 + phrase.length / title.length)) / 2;
    if (title.includes(phrase) || firstLine.includes(phrase)) score += PHRASE_BONUS;
    scores[documentIndex] = score;
    matchIndexes.push(documentIndex);
  });
  matchIndexes.sort((left, right) => scores[right]! - scores[left]! || left - right);
  return matchIndexes.map((documentIndex) => index.documents[documentIndex]!.songId);
}
