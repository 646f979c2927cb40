import { getSoundingChords } from "../../chart/suggest-capo";
import { type Chord, formatChord, parseChord } from "../../music/chord";
import { getChordNotes } from "../../music/chord-notes";
import { detectKey } from "../../music/detect-key";
import { formatVoicing } from "../../music/fingering";
import { convertToMode, formatKey, type MusicalKey, parseKey, transposeKey } from "../../music/key";
import { findVoicings } from "../../music/voicings";
import { type AnswerBlock, createTextBlock } from "../answer";
import { listProgressions } from "../language/chord-mentions";
import {
  type ChordDoubt,
  findArrangementDoubts,
  findChordDoubt,
  removeRepeatedDoubts,
} from "../music/doubtful-chords";
import { getSemitonesBetween } from "../music/scales";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";
import {
  arrangeSong,
  drawChords,
  findKeyByRole,
  formatChords,
  getInstrument,
  getShiftSemitones,
  removeRepeatedChords,
  shortenProgression,
  transposeChords,
} from "./chord-blocks";
import type { Skill } from "./skill";

/** For the common barre chords of a guitar, a chord that serves as well and needs no barre. */
const OPEN_SUBSTITUTES: Partial<Record<string, string>> = {
  F: "Fmaj7",
  B: "B7",
  Bm: "Bm7",
  "F#m": "F#m7",
  "C#m": "C#m7",
};

function describeChord(request: Request, chord: Chord): string {
  const { formatPhrase } = request;
  const instrument = getInstrument(request);
  const voicing = instrument === "piano" ? undefined : findVoicings(chord, instrument)[0];
  return [
    formatPhrase("chordNotes", {
      chord: formatChord(chord),
      instrument: formatPhrase(instrument),
      notes: getChordNotes(chord).join(" "),
    }),
    chord.bass && formatPhrase("chordBass", { bass: chord.bass }),
    voicing &&
      formatPhrase("chordFrets", {
        frets: formatVoicing(voicing),
      }),
  ]
    .filter(Boolean)
    .join(" ");
}

export const showChordDiagrams: Skill = {
  name: "showChordDiagrams",
  scoreRequest: ({ chords, song, hasConcept, contentTokens }) => {
    if (chords.length === 0) {
      if (!song || !hasConcept("chord") || contentTokens.length > 1) return 0;
      return hasConcept("play", "guitar", "piano", "ukulele", "mandolin", "bass") ? 72 : 56;
    }
    if (hasConcept("something") && !hasConcept("chord") && chords[0]!.role === "key") return 25;
    if (hasConcept("play", "shape", "note", "guitar", "piano", "ukulele", "mandolin", "bass"))
      return 68;
    return hasConcept("chord", "define", "explain") || contentTokens.length === 0
      ? 59
      : hasConcept("offTopic")
        ? 0
        : 25;
  },
  answerRequest: async (request) => {
    const { song, findBestMatch, sources, language } = request;
    const typed = request.chords.map(({ chord }) => chord);
    const chords = removeRepeatedChords(
      typed.length > 0 || !song ? typed : getSoundingChords(await arrangeSong(request, song)),
    );
    if (chords.length === 0) return null;
    const substitutes =
      request.hasConcept("easier") && getInstrument(request) === "guitar"
        ? chords.flatMap((chord) => parseChord(OPEN_SUBSTITUTES[formatChord(chord)] ?? "") ?? [])
        : [];
    const article = findBestMatch(sources.findMusicArticles)?.value;
    return [
      ...(article ? [createTextBlock(article[language])] : []),
      createTextBlock(chords.map((chord) => describeChord(request, chord)).join("\n")),
      ...(substitutes.length > 0
        ? [
            createTextBlock(
              request.formatPhrase("easierChords", { chords: formatChords(substitutes) }),
            ),
          ]
        : []),
      drawChords(request, [...chords, ...substitutes]),
    ];
  },
};

/** Returns the key that the request moves to: "to A", "E ma", "up 2". */
function findTargetKey(request: Request, origin: MusicalKey): MusicalKey | null {
  const shift = getShiftSemitones(request);
  const named =
    findKeyByRole(request, "target") ??
    request.chords.filter(({ role, key }) => role === "key" && key !== origin).at(-1)?.key;
  if (named && (shift === 0 || named.tonic !== origin.tonic))
    return convertToMode(named, origin.isMinor);
  return shift === 0 ? null : transposeKey(origin, shift);
}

export const transposeProgression: Skill = {
  name: "transposeProgression",
  scoreRequest: (request) => {
    const { chords, song, hasConcept } = request;
    const hasProgression = listProgressions(chords).some(({ length }) => length > 1);
    if (getShiftSemitones(request) !== 0) return chords.length > 0 || song ? 77 : 0;
    if (!findKeyByRole(request, "target", "key")) return 0;
    return hasProgression ||
      (findKeyByRole(request, "origin") && chords.length > 2) ||
      (song && hasConcept("transpose", "chord", "up", "down")) ||
      hasConcept("transpose")
      ? 77
      : 0;
  },
  answerRequest: async (request) => {
    const { song, formatPhrase } = request;
    const typed = sortByScore(listProgressions(request.chords), ({ length }) => length)[0] ?? [];
    const arrangement = song && typed.length === 0 ? await arrangeSong(request, song) : null;
    const chords = arrangement ? shortenProgression(getSoundingChords(arrangement)) : typed;
    const keys = request.chords.filter(({ role }) => role !== "chord");
    const statedOrigin =
      findKeyByRole(request, "origin") ?? (keys.length > 1 ? keys[0]!.key : null);
    const origin = arrangement?.keys?.sounding ?? statedOrigin ?? detectKey(chords) ?? keys[0]?.key;
    const target = origin && findTargetKey(request, origin);
    if (!origin || !target) return null;
    const values = { from: formatKey(origin), to: formatKey(target) };
    if (chords.length === 0)
      return getShiftSemitones(request) === 0 && !song
        ? null
        : [createTextBlock(formatPhrase("shiftedKey", values))];
    const transposed = transposeChords(chords, origin, target);
    return [
      createTextBlock(formatPhrase("transposed", { ...values, chords: formatChords(transposed) })),
      ...(request.hasConcept("check") ? ((await checkChords.answerRequest(request)) ?? []) : []),
      drawChords(request, transposed),
    ];
  },
};

function isSameChord(left: Chord, right: Chord): boolean {
  return (
    left.suffix === right.suffix &&
    getSemitonesBetween(left.root, right.root) === 0 &&
    getSemitonesBetween(left.bass ?? left.root, right.bass ?? right.root) === 0
  );
}

/** Compares the user's own transposition with ours. The shift is the one that most chords agree on. */
function checkTransposition(
  request: Request,
  before: readonly Chord[],
  after: readonly Chord[],
): AnswerBlock[] {
  const { formatPhrase } = request;
  const shifts = before.map(({ root }, index) => getSemitonesBetween(root, after[index]!.root));
  const [shift = 0] = sortByScore(
    shifts,
    (candidate) => shifts.filter((other) => other === candidate).length,
  );
  const statedOrigin = findKeyByRole(request, "origin");
  const origin = statedOrigin ?? detectKey(before) ?? { tonic: before[0]!.root, isMinor: false };
  const target =
    (statedOrigin && findKeyByRole(request, "target")) ??
    transposeKey(origin, getShiftSemitones(request) || shift);
  const expected = transposeChords(before, origin, target);
  const corrections = after.flatMap((chord, index) =>
    isSameChord(chord, expected[index]!)
      ? []
      : formatPhrase("wrongChord", {
          chord: formatChord(chord),
          expected: formatChord(expected[index]!),
        }),
  );
  const values = { from: formatKey(origin), to: formatKey(target), chords: formatChords(expected) };
  const summary = formatPhrase(
    corrections.length > 0 ? "transposed" : "transpositionIsRight",
    values,
  );
  return [
    createTextBlock([...new Set(corrections), summary].join("\n")),
    drawChords(request, expected),
  ];
}

function reportDoubts(
  { formatPhrase }: Request,
  doubts: readonly ChordDoubt[],
  key: MusicalKey | null,
): AnswerBlock[] {
  if (doubts.length === 0)
    return [createTextBlock(formatPhrase("chordsAreFine", { key: formatKey(key) }))];
  const lines = removeRepeatedDoubts(doubts).map((doubt) => {
    const reason = formatPhrase(doubt.reason === "outside-key" ? "outsideKey" : "bassClash", {
      chord: doubt.chord,
      key: formatKey(doubt.key),
    });
    return doubt.suggestion
      ? `${reason} ${formatPhrase("didYouMean", { chord: doubt.suggestion })}`
      : reason;
  });
  return [createTextBlock([...lines, formatPhrase("nothingChanged")].join("\n"))];
}

function findProgressionPair({ chords }: Request): [Chord[], Chord[]] | null {
  const [before, after] = listProgressions(chords).filter(({ length }) => length > 1);
  return before && before.length === after?.length ? [before, after] : null;
}

export const checkChords: Skill = {
  name: "checkChords",
  canAnswer: ({ song, chords }) => song !== null || chords.length > 1,
  scoreRequest: (request) => {
    const { hasConcept, chords, song } = request;
    if (findProgressionPair(request) && !hasConcept("capo")) return 93;
    const target = findKeyByRole(request, "target");
    const typed = listProgressions(chords).flat();
    // "From G to Bb I wrote Bb Eb F" shows the result, so it asks for a check.
    if (typed.length > 2 && findKeyByRole(request, "origin") && typed[0]!.root === target?.tonic)
      return 88;
    // Any other question about a song's chords or transposition is most often a doubt about them.
    if (!hasConcept("check")) {
      if (!song || chords.length > 0 || !hasConcept("chord", "transpose")) return 0;
      return hasConcept("something") && !hasConcept("play", "easier") ? 57 : 27;
    }
    if (chords.length > 2 || (song && hasConcept("chord", "transpose"))) return 88;
    return chords.length > 1 || (song && chords.length > 0) ? 72 : song ? 39 : 0;
  },
  answerRequest: async (request) => {
    const { song, formatPhrase } = request;
    const pair = findProgressionPair(request);
    if (pair) return checkTransposition(request, ...pair);
    const typed = listProgressions(request.chords).flat();
    const songKey = parseKey(song?.key ?? "");
    const statedKey = findKeyByRole(request, "target") ?? findKeyByRole(request, "key");
    if (typed.length > 1 || !song) {
      const key = statedKey ?? detectKey(typed);
      return (
        key &&
        reportDoubts(
          request,
          typed.flatMap((chord) => findChordDoubt(chord, key) ?? []),
          key,
        )
      );
    }
    const arrangement = await arrangeSong(
      request,
      song,
      statedKey ?? (songKey && findTargetKey(request, songKey)),
    );
    if (getSoundingChords(arrangement).length === 0)
      return [createTextBlock(formatPhrase("noChords", { title: song.title }))];
    const key = arrangement.keys?.sounding ?? null;
    const report = reportDoubts(request, findArrangementDoubts(arrangement).flat(), key);
    if (!statedKey || !songKey || formatKey(key) === formatKey(songKey)) return report;
    const chords = formatChords(shortenProgression(getSoundingChords(arrangement)));
    const values = { from: formatKey(songKey), to: formatKey(key), chords };
    return [...report, createTextBlock(formatPhrase("transposed", values))];
  },
};
