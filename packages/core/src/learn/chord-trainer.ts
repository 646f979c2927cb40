import type { KeyboardState } from "../midi/keyboard-state";
import type { Chord } from "../music/chord";
import { extractChords } from "../music/chord-text";
import { createChord, matchesChord } from "../music/identify-chord";
import { SEMITONES_PER_OCTAVE } from "../music/note";

export const TRAINER_LEVELS = ["common", "triads", "extended"] as const;
export type TrainerLevel = (typeof TRAINER_LEVELS)[number];
export const ROUND_LENGTH = 10;

/** A chord scores 100 up to `fullScoreMs`, falling linearly to `minScore` at `minScoreMs`. */
const SCORING = { fullScoreMs: 1500, minScoreMs: 10_000, minScore: 10 };

export interface TrainerRound {
  readonly targets: readonly Chord[];
  /** One entry per finished target: its response time, or null when it was skipped. */
  readonly responseTimesMs: readonly (number | null)[];
  readonly targetShownAtMs: number;
}

function listLevelChords(level: TrainerLevel): Chord[] {
  if (level === "common") return extractChords("C D E F G A Am Bm Dm Em");
  const suffixes = level === "triads" ? ["", "m"] : ["7", "m7", "maj7", "sus4", "add9"];
  return suffixes.flatMap((suffix) =>
    Array.from({ length: SEMITONES_PER_OCTAVE }, (_, root) => createChord(root, suffix)),
  );
}

export function startRound(level: TrainerLevel, nowMs: number, random: () => number): TrainerRound {
  const remaining = listLevelChords(level);
  const targets = Array.from({ length: ROUND_LENGTH }, () =>
    remaining.splice(Math.floor(random() * remaining.length), 1),
  ).flat();
  return { targets, responseTimesMs: [], targetShownAtMs: nowMs };
}

/** Returns null when the round is complete. */
export function getCurrentTarget(round: TrainerRound): Chord | null {
  return round.targets[round.responseTimesMs.length] ?? null;
}

/** Accepts the pressed keys alone, or with the notes that the pedal holds, as in an arpeggio. */
export function isTargetPlayed(round: TrainerRound, keyboard: KeyboardState): boolean {
  const target = getCurrentTarget(round);
  return (
    target !== null &&
    (matchesChord(keyboard.pressedNotes, target) || matchesChord(keyboard.soundingNotes, target))
  );
}

export function advanceRound(
  round: TrainerRound,
  outcome: "played" | "skipped",
  nowMs: number,
): TrainerRound {
  const responseTimeMs = outcome === "played" ? nowMs - round.targetShownAtMs : null;
  return {
    ...round,
    responseTimesMs: [...round.responseTimesMs, responseTimeMs],
    targetShownAtMs: nowMs,
  };
}

export function scoreRound({ responseTimesMs }: TrainerRound): number {
  const { fullScoreMs, minScoreMs, minScore } = SCORING;
  return responseTimesMs
    .filter((timeMs) => timeMs !== null)
    .map((timeMs) => Math.min(1, Math.max(0, (timeMs - fullScoreMs) / (minScoreMs - fullScoreMs))))
    .reduce(
      (score, delayFraction) => score + Math.round(100 - delayFraction * (100 - minScore)),
      0,
    );
}
