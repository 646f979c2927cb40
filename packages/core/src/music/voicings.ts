import { type Chord, formatChord } from "./chord";
import { getChordIntervals, getChordNotes } from "./chord-notes";
import { getFingeringCost, MUTED, type Voicing } from "./fingering";
import { type FrettedInstrument, STANDARD_TUNINGS } from "./instruments";
import { getPitchClass, wrapPitchClass } from "./note";

const HAND_SPAN_FRETS = 4;
const HIGHEST_POSITION = 12;
const MIN_SOUNDING_STRINGS = 4;
const COMPACT_STRING_COUNT = 3;

/** Chord tones that a voicing may omit, first to last, when there are too few strings or fingers. */
const OMISSION_ORDER = ["5P", "9M", "11P", "1P"];

/** Guitar shapes that players learn first, though the fingering cost ranks another shape lower. */
// oxfmt-ignore
const CONVENTIONAL_SHAPES = new Set([
  "x35543", "355333", "x24232", "242222", "xx3210", "330013", "x32033",
]);

/** Grows only with the distinct chords whose diagrams are drawn. */
const voicingCache = new Map<string, readonly Voicing[]>();

function isConventionalShape(voicing: Voicing): boolean {
  return CONVENTIONAL_SHAPES.has(voicing.map((fret) => (fret === MUTED ? "x" : fret)).join(""));
}

function getRequiredPitchClasses(chord: Chord): number[] {
  const intervals = getChordIntervals(chord.suffix);
  const omissionCount =
    intervals.length < 4 ? 0 : Math.max(intervals.includes("5P") ? 1 : 0, intervals.length - 4);
  const omitted = OMISSION_ORDER.filter((interval) => intervals.includes(interval)).slice(
    0,
    omissionCount,
  );
  return getChordNotes(chord)
    .filter((_, index) => !omitted.includes(intervals[index]!))
    .map(getPitchClass);
}

/** Lists every way to sound only `pitchClasses` in one hand position, muting low strings only. */
function listPositionVoicings(
  tuning: readonly number[],
  position: number,
  pitchClasses: readonly number[],
  bassPitchClass: number | null,
): Voicing[] {
  const frets = [0, ...Array.from({ length: HAND_SPAN_FRETS }, (_, offset) => position + offset)];
  let voicings: Voicing[] = [[]];
  for (const [stringIndex, openNote] of tuning.entries()) {
    voicings = voicings.flatMap((voicing) => {
      const isLowestString = voicing.every((fret) => fret === MUTED);
      const allowed = isLowestString && bassPitchClass !== null ? [bassPitchClass] : pitchClasses;
      const choices = frets.filter((fret) => allowed.includes(wrapPitchClass(openNote + fret)));
      if (isLowestString && tuning.length - stringIndex > MIN_SOUNDING_STRINGS) choices.push(MUTED);
      return choices.map((fret) => [...voicing, fret]);
    });
  }
  return voicings;
}

/** Lists the voicings of one hand position that use only three adjacent strings. */
function listCompactVoicings(
  tuning: readonly number[],
  position: number,
  pitchClasses: readonly number[],
  bassPitchClass: number | null,
): Voicing[] {
  return tuning.slice(COMPACT_STRING_COUNT - 1).flatMap((_, firstIndex) => {
    const strings = tuning.slice(firstIndex, firstIndex + COMPACT_STRING_COUNT);
    return listPositionVoicings(strings, position, pitchClasses, bassPitchClass).map((frets) =>
      tuning.map((_, index) => frets[index - firstIndex] ?? MUTED),
    );
  });
}

/** Returns the bass note and its octave, starting on each of the two lowest strings. */
function findBassVoicings(bassPitchClass: number): Voicing[] {
  const tuning = STANDARD_TUNINGS.bass;
  const voicings = [0, 1].map((stringIndex) => {
    const voicing = tuning.map(() => MUTED);
    const fret = wrapPitchClass(bassPitchClass - tuning[stringIndex]!);
    voicing[stringIndex] = fret;
    voicing[stringIndex + 2] = fret + 2;
    return voicing;
  });
  return voicings.sort((left, right) => Math.max(...left) - Math.max(...right));
}

/** Returns what to play for `chord` in a song, easiest first. A bass plays only the bass note. */
export function findVoicings(chord: Chord, instrument: FrettedInstrument): readonly Voicing[] {
  if (instrument === "bass") return findBassVoicings(getPitchClass(chord.bass ?? chord.root));
  return findFullVoicings(chord, instrument);
}

/** Returns the playable voicings of `chord`, easiest first. Only guitar and bass play a slash bass. */
export function findFullVoicings(chord: Chord, instrument: FrettedInstrument): readonly Voicing[] {
  const cacheKey = `${instrument} ${formatChord(chord)}`;
  const voicings = voicingCache.get(cacheKey) ?? searchVoicings(chord, instrument);
  voicingCache.set(cacheKey, voicings);
  return voicings;
}

function searchVoicings(chord: Chord, instrument: FrettedInstrument): Voicing[] {
  const bassPitchClass = getPitchClass(chord.bass ?? chord.root);
  const tuning = STANDARD_TUNINGS[instrument];
  const pitchClasses = getChordNotes(chord).map(getPitchClass);
  const requiredPitchClasses = getRequiredPitchClasses(chord);
  const lowestPitchClass = instrument === "guitar" || instrument === "bass" ? bassPitchClass : null;
  const allowsCompactVoicings = instrument === "bass" || pitchClasses.length === 2;
  const candidates = new Map<string, { voicing: Voicing; cost: number }>();
  for (let position = 1; position <= HIGHEST_POSITION; position++) {
    const voicings = [
      ...listPositionVoicings(tuning, position, pitchClasses, lowestPitchClass),
      ...(allowsCompactVoicings
        ? listCompactVoicings(tuning, position, pitchClasses, lowestPitchClass)
        : []),
    ];
    for (const voicing of voicings) {
      const sounding = getVoicingNotes(voicing, instrument).map(wrapPitchClass);
      if (!requiredPitchClasses.every((pitchClass) => sounding.includes(pitchClass))) continue;
      const omittedCount = pitchClasses.filter(
        (pitchClass) => !sounding.includes(pitchClass),
      ).length;
      const cost = isConventionalShape(voicing)
        ? 0
        : getFingeringCost(voicing) + omittedCount * 0.5;
      if (cost < Infinity) candidates.set(voicing.join(), { voicing, cost });
    }
  }
  return [...candidates.values()]
    .sort((left, right) => left.cost - right.cost)
    .map(({ voicing }) => voicing);
}

/** Returns the MIDI note numbers that `voicing` sounds. */
export function getVoicingNotes(voicing: Voicing, instrument: FrettedInstrument): number[] {
  const tuning = STANDARD_TUNINGS[instrument];
  return voicing.flatMap((fret, index) => (fret === MUTED ? [] : [tuning[index]! + fret]));
}
