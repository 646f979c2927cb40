import * as Interval from "@tonaljs/interval";
import { arrangeChart, type Arrangement } from "../../chart/arrange-chart";
import { parseChart } from "../../chart/parse-chart";
import { type Chord, formatChord, transposeChord } from "../../music/chord";
import type { Instrument } from "../../music/instruments";
import { convertToMode, formatKey, type MusicalKey, transposeKey } from "../../music/key";
import { respellChordInKey } from "../../music/respell";
import type { AnswerBlock } from "../answer";
import type { ChordMention } from "../language/chord-mentions";
import type { Request } from "../request";
import type { LibrarySong } from "../user-data";

const MAX_PROGRESSION_LENGTH = 12;
const MAX_DIAGRAM_COUNT = 8;

export function getInstrument({ hasConcept, userData }: Request): Instrument {
  // "Bass guitar" names both, so the bass is tried first.
  const instruments = ["bass", "ukulele", "mandolin", "piano", "guitar"] as const;
  return instruments.find((instrument) => hasConcept(instrument)) ?? userData.instrument;
}

export function formatChords(chords: readonly Chord[]): string {
  return chords.map(formatChord).join(" ");
}

export function removeRepeatedChords(chords: readonly Chord[]): Chord[] {
  return [...new Map(chords.map((chord) => [formatChord(chord), chord])).values()];
}

/** Returns a short progression in full, and only the distinct chords of a long one. */
export function shortenProgression(chords: readonly Chord[]): Chord[] {
  return chords.length <= MAX_PROGRESSION_LENGTH ? [...chords] : removeRepeatedChords(chords);
}

export function drawChords(request: Request, chords: readonly Chord[]): AnswerBlock {
  const symbols = removeRepeatedChords(chords).slice(0, MAX_DIAGRAM_COUNT).map(formatChord);
  return { type: "chords", instrument: getInstrument(request), chords: symbols };
}

export function transposeChords(
  chords: readonly Chord[],
  from: MusicalKey,
  to: MusicalKey,
): Chord[] {
  const interval = Interval.distance(from.tonic, to.tonic);
  return chords.map((chord) => transposeChord(respellChordInKey(chord, from), interval));
}

export function findKeyByRole(
  { chords }: Request,
  ...roles: ChordMention["role"][]
): MusicalKey | null {
  return chords.find(({ role }) => roles.includes(role))?.key ?? null;
}

/** Returns the signed semitones of "a whole step lower" or "up 2", or 0. */
export function getShiftSemitones({ quantities, hasConcept, prompt }: Request): number {
  const bareNumber = /\b(?:up|down|raise|lower)(?: it)?(?: by)? (\d+)\b|(?:^|\s)[+-](\d+)\b/i.exec(
    prompt,
  );
  const size = quantities.semitones ?? Number(bareNumber?.[1] ?? bareNumber?.[2] ?? 0);
  return hasConcept("down") || /(?:^|\s)-\d/.test(prompt) ? -size : size;
}

export async function arrangeSong(
  { userData }: Request,
  song: LibrarySong,
  key: MusicalKey | null = null,
): Promise<Arrangement> {
  const chart = parseChart(await userData.readSongBody(song.id));
  return arrangeChart(chart, { songKey: song.key, keyOverride: formatKey(key) });
}

/** Returns the key that the request moves to: "to A", "E ma", "up 2". */
export function findTargetKey(request: Request, origin: MusicalKey): MusicalKey | null {
  const shift = getShiftSemitones(request);
  const named =
    findKeyByRole(request, "target") ??
    request.chords.filter(({ role, key }) => role === "key" && key !== origin).at(-1)?.key;
  if (named && (shift === 0 || named.tonic !== origin.tonic))
    return convertToMode(named, origin.isMinor);
  return shift === 0 ? null : transposeKey(origin, shift);
}
