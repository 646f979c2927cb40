import type { NoteEvent } from "./synthesizer";

const STRUM_GAP_SEC = 0.03;

/** Starts `notes` in turn, `gapSec` apart, and releases them together at `durationSec`. */
export function createStrum(
  notes: readonly number[],
  durationSec: number,
  gapSec: number = STRUM_GAP_SEC,
): NoteEvent[] {
  return notes.map((note, index) => ({
    note,
    startSec: index * gapSec,
    durationSec: durationSec - index * gapSec,
  }));
}

/** Plays each group of simultaneous notes for `stepSec`. An empty group is a rest. */
export function createSequence(
  groups: readonly (readonly number[])[],
  stepSec: number,
): NoteEvent[] {
  return groups.flatMap((notes, index) => {
    const durationSec = index === groups.length - 1 ? Math.max(1, stepSec) : stepSec;
    return notes.map((note) => ({ note, startSec: index * stepSec, durationSec }));
  });
}
