import { createSequence, createStrum } from "../audio/note-events";
import type { NoteEvent } from "../audio/synthesizer";
import { getBackingNotes } from "../music/chord-shapes";
import { getDiatonicChord } from "../music/diatonic-chords";
import { SEMITONES_PER_OCTAVE } from "../music/note";
import { getNoteName } from "../music/pitch";
import { EAR_PROMPTS, type EarExercise, type EarPrompt } from "./ear-prompts";
import type { EarTrainingResult } from "./ear-results";

export interface EarQuestion {
  readonly exercise: EarExercise;
  readonly prompt: EarPrompt;
  /** The MIDI note of the root or tonic. It varies so that absolute pitch gives no clue. */
  readonly rootNote: number;
}

export interface EarDrill {
  readonly exercise: EarExercise;
  readonly choices: readonly EarPrompt[];
  /** The ids of the choices that are asked most. The others only serve as contrast. */
  readonly focusIds: readonly string[];
}

const MIN_CHOICE_COUNT = 4;
const LOWEST_ROOT_NOTE = 55;
const RECENT_ATTEMPT_COUNT = 6;
/** A prompt that is always missed is asked this many times more than one that never is, plus one. */
const MISS_WEIGHT = 4;
const UNSEEN_MISS_RATE = 0.5;
const CONTRAST_WEIGHT = 0.25;
const KEY_CADENCE_DEGREES = [1, 4, 5, 1];

/** Creates a drill on `focusIds`, padded with their nearest neighbours. Unknown ids are ignored. */
export function createDrill(exercise: EarExercise, focusIds: readonly string[]): EarDrill {
  const prompts = EAR_PROMPTS[exercise];
  const focusIndexes = prompts.flatMap(({ id }, index) => (focusIds.includes(id) ? [index] : []));
  const getDistance = (index: number): number =>
    Math.min(prompts.length, ...focusIndexes.map((focusIndex) => Math.abs(focusIndex - index)));
  const choiceIndexes = prompts
    .map((_, index) => index)
    .sort((left, right) => getDistance(left) - getDistance(right))
    .slice(0, Math.max(MIN_CHOICE_COUNT, focusIndexes.length));
  return {
    exercise,
    focusIds,
    choices: prompts.filter((_, index) => choiceIndexes.includes(index)),
  };
}

function getPromptWeight(promptId: string, results: readonly EarTrainingResult[]): number {
  const attempts = results
    .filter(({ prompt }) => prompt === promptId)
    .slice(0, RECENT_ATTEMPT_COUNT);
  const missCount = attempts.filter(({ correct }) => !correct).length;
  return 1 + MISS_WEIGHT * (attempts.length > 0 ? missCount / attempts.length : UNSEEN_MISS_RATE);
}

/** Draws a question, favouring recent misses. `results` are the exercise's, newest first. */
export function drawQuestion(
  { exercise, choices, focusIds }: EarDrill,
  results: readonly EarTrainingResult[],
  random: () => number,
): EarQuestion {
  const weights = choices.map(
    ({ id }) => getPromptWeight(id, results) * (focusIds.includes(id) ? 1 : CONTRAST_WEIGHT),
  );
  let remainingWeight = random() * weights.reduce((sum, weight) => sum + weight);
  let index = 0;
  while (index < choices.length - 1 && remainingWeight >= weights[index]!)
    remainingWeight -= weights[index++]!;
  return {
    exercise,
    prompt: choices[index]!,
    rootNote: LOWEST_ROOT_NOTE + Math.floor(random() * SEMITONES_PER_OCTAVE),
  };
}

export function createQuestionNotes({ exercise, prompt, rootNote }: EarQuestion): NoteEvent[] {
  const notes = prompt.steps.map((semitones) => rootNote + semitones);
  const getDegreeNotes = (degree: number): number[] =>
    getBackingNotes(getDiatonicChord(getNoteName(rootNote), degree));
  switch (exercise) {
    case "interval":
      return createSequence(
        notes.map((note) => [note]),
        0.7,
      );
    case "chord":
      return createStrum(notes, 1.8);
    case "degree":
      return createSequence([...KEY_CADENCE_DEGREES.map(getDegreeNotes), [], notes], 0.5);
    case "progression":
      return createSequence(prompt.steps.map(getDegreeNotes), 0.9);
  }
}
