import { getLyricLines } from "../chart/chart-content";
import { parseChart } from "../chart/parse-chart";
import { splitSearchTerms } from "../search/fold-text";
import { createPhoneticKey } from "../search/phonetic-key";
import type { SongFields } from "../songs/song";
import { printSong } from "../songs/song-chart";

export interface DuplicateMatch<Entry> {
  readonly song: Entry;
  /** Whether every field is equal, so that skipping the draft loses nothing. */
  readonly isIdentical: boolean;
}

interface DuplicateIndex<Entry> {
  readonly add: (song: Entry) => void;
  readonly find: (fields: SongFields) => DuplicateMatch<Entry> | null;
}

const OPENING_WORD_COUNT = 10;
/** Enough of a body to hold its directives and opening words. */
const OPENING_LENGTH = 800;
const MAX_CANDIDATES_PER_KEY = 4;
const MIN_SHARED_WORD_RATIO = 0.6;

function getLyricWords(body: string): string[] {
  return splitSearchTerms(getLyricLines(parseChart(body)).join(" "));
}

/** Returns keys for the title, hymn number, CCLI number and opening words. */
function createLookupKeys({ title, hymnNumber, body }: SongFields): string[] {
  const openingWords = getLyricWords(body.slice(0, OPENING_LENGTH)).slice(0, OPENING_WORD_COUNT);
  const titleWords = splitSearchTerms(title.replace(/\([^()]*\)/g, ""));
  return Object.entries({
    title: titleWords.join(""),
    hymnNumber: splitSearchTerms(hymnNumber ?? "").join(""),
    ccli: /^\{ccli: ?(\d+)\}/m.exec(body)?.[1],
    opening: openingWords.map(createPhoneticKey).join(""),
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}:${value}`);
}

function createWordSet(body: string): Set<string> {
  return new Set([...new Set(getLyricWords(body))].map(createPhoneticKey));
}

function haveSimilarWords(left: ReadonlySet<string>, right: ReadonlySet<string>): boolean {
  const sharedCount = [...left].filter((word) => right.has(word)).length;
  return sharedCount >= MIN_SHARED_WORD_RATIO * Math.min(left.size, right.size);
}

/**
 * Indexes `songs` for duplicate look-ups in constant time. A duplicate shares a look-up key and
 * most of its words, so two different songs with one title are not duplicates.
 */
export function createDuplicateIndex<Entry extends SongFields>(
  songs: readonly Entry[],
): DuplicateIndex<Entry> {
  const songsByText = new Map<string, Entry>();
  const songsByKey = new Map<string, Entry[]>();

  function add(song: Entry): void {
    songsByText.set(printSong(song), song);
    for (const key of createLookupKeys(song)) {
      const candidates = songsByKey.get(key) ?? [];
      if (candidates.length < MAX_CANDIDATES_PER_KEY) songsByKey.set(key, [...candidates, song]);
    }
  }

  function find(fields: SongFields): DuplicateMatch<Entry> | null {
    if (songsByText.size === 0) return null;
    const identicalSong = songsByText.get(printSong(fields));
    if (identicalSong) return { song: identicalSong, isIdentical: true };
    const candidates = new Set(
      createLookupKeys(fields).flatMap((key) => songsByKey.get(key) ?? []),
    );
    if (candidates.size === 0) return null;
    const words = createWordSet(fields.body);
    const song = [...candidates].find(({ body }) => haveSimilarWords(words, createWordSet(body)));
    return song ? { song, isIdentical: false } : null;
  }

  songs.forEach(add);
  return { add, find };
}
