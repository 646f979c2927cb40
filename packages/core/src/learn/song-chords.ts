import type { ArrangedSection } from "../chart/arrange-chart";
import { type Chord, formatChord } from "../music/chord";
import { getBackingNotes } from "../music/chord-shapes";
import { extractChords } from "../music/chord-text";
import { findBarre, type Voicing } from "../music/fingering";
import type { Instrument } from "../music/instruments";
import { isBlackKey } from "../music/pitch";
import { findVoicings } from "../music/voicings";

interface ChordChange {
  readonly from: Chord;
  readonly to: Chord;
  readonly occurrenceCount: number;
}

const HARDEST_CHANGE_COUNT = 3;
const BARRE_COST = 3;
const BLACK_KEY_COST = 0.5;

/** Returns a section's chords in playing order. */
export function listSectionChords({ kind, lines }: ArrangedSection): Chord[] {
  return lines.flatMap((line) => {
    if (line.type === "lyric") return line.segments.flatMap(({ symbol }) => extractChords(symbol));
    return line.type === "literal" && kind === "grid"
      ? line.text.split(/\s+/).flatMap(extractChords)
      : [];
  });
}

export function listDistinctChords(chords: readonly Chord[]): Chord[] {
  return [...new Map(chords.map((chord) => [formatChord(chord), chord])).values()];
}

/** Counts the fingers to place and the frets to shift, plus a penalty for forming a barre. */
function getFrettedChangeCost(from: Voicing | undefined, to: Voicing | undefined): number {
  if (!from || !to) return 0;
  const placedFingerCount = to.filter((fret, index) => fret > 0 && fret !== from[index]).length;
  return (
    placedFingerCount +
    Math.abs(Math.max(...to) - Math.max(...from)) +
    (findBarre(to) ? BARRE_COST : 0)
  );
}

/** Counts the keys that change, with a penalty for each black key among them. */
function getPianoChangeCost({ from, to }: ChordChange): number {
  const heldNotes = getBackingNotes(from);
  const newNotes = getBackingNotes(to).filter((note) => !heldNotes.includes(note));
  return newNotes.length + BLACK_KEY_COST * newNotes.filter(isBlackKey).length;
}

/** Lists each pair of neighbouring chords once, in the direction in which it first occurs. */
function listChanges(chords: readonly Chord[]): ChordChange[] {
  const changes = new Map<string, ChordChange>();
  for (const [index, to] of chords.slice(1).entries()) {
    const from = chords[index]!;
    if (formatChord(from) === formatChord(to)) continue;
    const key = [from, to].map(formatChord).sort().join(" ");
    const change = changes.get(key) ?? { from, to, occurrenceCount: 0 };
    changes.set(key, { ...change, occurrenceCount: change.occurrenceCount + 1 });
  }
  return [...changes.values()];
}

/** Returns the changes in `chords` that move the hand most on `instrument`, hardest first. */
export function findHardestChanges(
  chords: readonly Chord[],
  instrument: Instrument,
): ChordChange[] {
  function getCost(change: ChordChange): number {
    if (instrument === "piano") return getPianoChangeCost(change);
    const [from] = findVoicings(change.from, instrument);
    const [to] = findVoicings(change.to, instrument);
    return getFrettedChangeCost(from, to) + getFrettedChangeCost(to, from);
  }
  return listChanges(chords)
    .map((change) => ({ change, cost: getCost(change) }))
    .sort(
      (left, right) =>
        right.cost - left.cost || right.change.occurrenceCount - left.change.occurrenceCount,
    )
    .slice(0, HARDEST_CHANGE_COUNT)
    .map(({ change }) => change);
}
