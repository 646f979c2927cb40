import { getSoundingChords } from "../../chart/suggest-capo";
import { type Chord, formatChord } from "../../music/chord";
import { detectKey } from "../../music/detect-key";
import { formatKey, type MusicalKey, parseKey, transposeKey } from "../../music/key";
import { getSemitonesBetween } from "../../music/note";
import { type AnswerBlock, createTextBlock } from "../answer";
import { listProgressions } from "../language/chord-mentions";
import {
  type ChordDoubt,
  findArrangementDoubts,
  findChordDoubt,
  removeRepeatedDoubts,
} from "../music/doubtful-chords";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import {
  arrangeSong,
  drawChords,
  findKeyByRole,
  findTargetKey,
  formatChords,
  getShiftSemitones,
  shortenProgression,
  transposeChords,
} from "./chord-blocks";
import type { Skill } from "./skill";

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

/** Checks the typed chords, else the song's. Returns null when their key cannot be estimated. */
export async function reportChordCheck(request: Request): Promise<AnswerBlock[] | null> {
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
  answerRequest: reportChordCheck,
};
