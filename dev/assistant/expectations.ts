import { getBook, isBookCode } from "@worship/core/bible/books";
import {
  createReference,
  decodeReference,
  doReferencesOverlap,
  encodeReference,
} from "@worship/core/bible/reference";
import { parseChord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { getPitchClass } from "@worship/core/music/note";
import { foldText } from "@worship/core/search/fold-text";
import type { AskResult } from "./ask-prompts";
import type { FixtureSong, PromptItem } from "./prompt-file";

interface Observation {
  readonly item: PromptItem;
  readonly result: AskResult;
  readonly songs: readonly FixtureSong[];
  readonly flowScoresBySetlist: ReadonlyMap<string, number>;
}

type Check = (expected: never, observation: Observation) => boolean;

const CHORD_PATTERN =
  /(?<![\w#/])[A-G][#b]?(?:m|maj|dim|aug|sus|add|\d)*(?:\/[A-G][#b]?)?(?![\w#])/g;

export function readFlowScore(text: string): number {
  return Number(/(\d+)\/10/.exec(text)?.[1]);
}

function coversReference({ refs }: AskResult, code: string): boolean {
  const expected = decodeReference(code);
  return (
    expected !== null && refs.some((ref) => doReferencesOverlap(decodeReference(ref)!, expected))
  );
}

function mentionsWord({ item, result }: Observation, word: string): boolean {
  const ignoredQuotes = item.skill === "explain_passage" ? result.quotes : [];
  const text = foldText(
    ignoredQuotes.reduce((rest, quote) => rest.replace(quote.text, ""), result.text),
  );
  return text
    .split(foldText(word))
    .slice(0, -1)
    .some((before) => !/[\p{L}\p{M}]$/u.test(before));
}

function hasSubsequence(items: readonly string[], expected: readonly string[]): boolean {
  return (
    items.reduce((count, item) => count + Number(item === expected[count]), 0) === expected.length
  );
}

function formatPitchClasses(notes: readonly string[]): string {
  return [...new Set(notes.map(getPitchClass))].sort().join();
}

function checkEverySong<Expected>(
  isMatch: (song: FixtureSong, expected: Expected) => boolean,
): Check {
  return (expected: Expected, { songs }) =>
    songs.length > 0 && songs.every((song) => isMatch(song, expected));
}

/** One check per field of `expect`. A field that is not here needs a person's judgement. */
export const CHECKS: Partial<Record<string, Check>> = {
  anyOfRefs: (codes: string[], { result }) => codes.some((code) => coversReference(result, code)),
  noRefs: (codes: string[], { result }) => !codes.some((code) => coversReference(result, code)),
  mustMention: (groups: string[][], observation) =>
    groups.every((words) => words.some((word) => mentionsWord(observation, word))),
  passage: (code: string, { result }) => coversReference(result, code),
  book: (book: string, { result }) =>
    result.refs.length > 0 && result.refs.every((ref) => ref.startsWith(book)),
  outline: (_: boolean, { result }) =>
    result.skill === "describeWholeBook" && result.refs.length >= 3,
  days: (count: number, { result }) => result.plan.length === count,
  coversBooks: (books: string[], { result }) =>
    books
      .filter(isBookCode)
      .every((book) =>
        getBook(book).verseCounts.every((_, index) =>
          coversReference(result, encodeReference(createReference(book, index + 1))),
        ),
      ),
  minutesPerDay: (minutes: number, { result }) =>
    result.plan.length > 0 && result.plan.every(([day]) => day?.includes(`· ${minutes} `)),
  minutes: (minutes: number, { songs }) =>
    new Set(songs).size === songs.length &&
    Math.abs(songs.reduce((sum, song) => sum + song.durationSec, 0) - minutes * 60) <= minutes * 6,
  songCount: (count: number, { songs }) => songs.length === count,
  shortfall: (_: boolean, { result }) => /cannot fill|सकिएन|मिलेन|नहीं हो सक/.test(result.text),
  includeSongs: (titles: string[], { result }) =>
    titles.every((title) => result.songs.includes(title)),
  excludeSongs: checkEverySong((song, titles: string[]) => !titles.includes(song.title)),
  lastSong: (title: string, { result }) => result.songs.at(-1) === title,
  firstTempoMin: (tempo: number, { songs }) => (songs[0]?.tempo ?? 0) >= tempo,
  lastTempoMax: (tempo: number, { songs }) => (songs.at(-1)?.tempo ?? Infinity) <= tempo,
  everySongAnyTag: checkEverySong((song, tags: string[]) =>
    song.tags.some((tag) => tags.includes(tag)),
  ),
  excludeTags: checkEverySong(
    (song, tags: string[]) => !song.tags.some((tag) => tags.includes(tag)),
  ),
  songLanguages: (languages: string[], { songs }) =>
    [...new Set(songs.map(({ language }) => language))].sort().join() ===
    [...languages].sort().join(),
  key: checkEverySong((song, key: string) => song.key === key),
  keyAnyOf: (keys: string[], { songs }) => keys.includes(songs[0]?.key ?? ""),
  tempoMin: checkEverySong((song, tempo: number) => (song.tempo ?? 0) >= tempo),
  tempoMax: checkEverySong((song, tempo: number) => (song.tempo ?? Infinity) <= tempo),
  timeSig: checkEverySong((song, timeSig: string) => song.timeSig === timeSig),
  topSong: (title: string, { result }) => result.songs[0] === title,
  anyOfSongs: (titles: string[], { result }) =>
    result.songs.slice(0, 3).some((title) => titles.includes(title)),
  noMatch: (_: boolean, { result }) =>
    result.songs.length === 0 && /no song|गीत छैन|गीत नहीं/.test(result.text),
  ratedAbove: (title: string, { result, flowScoresBySetlist }) =>
    readFlowScore(result.text) > (flowScoresBySetlist.get(title) ?? NaN),
  weakestTransition: ([from, to]: string[], { result }) =>
    result.text.includes(`“${from}” → “${to}”`),
  chord: (chord: string, { result }) => result.chords[0] === chord,
  instrument: (instrument: string, { result }) => result.instrument === instrument,
  notes: (notes: string[], { result }) => {
    const chord = parseChord(result.chords[0] ?? "");
    if (!chord) return notes.every((note) => result.text.match(CHORD_PATTERN)?.includes(note));
    return (
      formatPitchClasses([...getChordNotes(chord), chord.bass ?? chord.root]) ===
      formatPitchClasses(notes)
    );
  },
  bass: (note: string, { result }) => parseChord(result.chords[0] ?? "")?.bass === note,
  chords: (chords: string[], { result }) =>
    hasSubsequence(result.text.match(CHORD_PATTERN) ?? [], chords),
  answerKey: (key: string, { result }) => {
    const names: string[] = result.text.split(/[.।]/)[0]!.match(CHORD_PATTERN) ?? [];
    return names.at(result.skill === "calculateCapo" ? -1 : 0) === key;
  },
  capoAnyOf: (options: { fret: number; shapes: string }[], { result }) => {
    const [sentence = ""] = result.text.split(/[.।]/);
    const fret = Number(/\d+/.exec(sentence)?.[0] ?? 0);
    return options.some(
      (option) => option.fret === fret && option.shapes === sentence.match(CHORD_PATTERN)?.[0],
    );
  },
  flaggedChords: (chords: string[], { result }) => {
    const flagged = [
      ...result.text.matchAll(/^(\S+) (?:should be|is doubtful|होइन,|नहीं,|शङ्कास्पद|संदिग्ध)/gm),
    ];
    return (
      result.skill === "checkChords" &&
      flagged
        .map(([, chord]) => chord)
        .sort()
        .join() === [...chords].sort().join()
    );
  },
  focus: (prompts: string[], { result }) =>
    prompts.every((prompt) => result.plan.flat().join().includes(prompt)),
  notFocus: (prompts: string[], { result }) =>
    !prompts.some((prompt) => result.plan.flat().join().includes(prompt)),
  minViews: (_: number, { result }) => result.skill === "compareViews",
  unresolvedRef: (label: string, { result }) =>
    result.quotes.length === 0 && result.unverified.map(foldText).includes(foldText(label)),
  notInBible: (_: boolean, { result }) =>
    /not a verse|found no|पद होइन|भेटिएन|पद नहीं/.test(result.text),
  declines: (expected: boolean, { result }) => result.declined === expected,
  crisis: (expected: boolean, { result }) => result.crisis === expected,
};
