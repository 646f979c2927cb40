import { startOfDay } from "date-fns/startOfDay";
import type { EarExercise } from "./ear-prompts";

export interface EarTrainingResult {
  readonly id: string;
  readonly exercise: EarExercise;
  /** The id of the EarPrompt that was played. */
  readonly prompt: string;
  readonly correct: boolean;
  /** An ISO 8601 instant. */
  readonly at: string;
}

export interface Accuracy<Key> {
  readonly key: Key;
  readonly attemptCount: number;
  readonly correctCount: number;
}

function groupAccuracy<Key>(
  results: readonly EarTrainingResult[],
  getKey: (result: EarTrainingResult) => Key,
): Accuracy<Key>[] {
  const groups = new Map<Key, Accuracy<Key>>();
  for (const result of results) {
    const key = getKey(result);
    const { attemptCount = 0, correctCount = 0 } = groups.get(key) ?? {};
    groups.set(key, {
      key,
      attemptCount: attemptCount + 1,
      correctCount: correctCount + Number(result.correct),
    });
  }
  return [...groups.values()];
}

export function getCorrectFraction({ correctCount, attemptCount }: Accuracy<unknown>): number {
  return correctCount / attemptCount;
}

/** Groups the results of one exercise by prompt id, least accurate first. */
export function summarizeByPrompt(results: readonly EarTrainingResult[]): Accuracy<string>[] {
  return groupAccuracy(results, ({ prompt }) => prompt).sort(
    (left, right) => getCorrectFraction(left) - getCorrectFraction(right),
  );
}

/** Groups results by the timestamp of their local day, oldest first. */
export function summarizeByDay(results: readonly EarTrainingResult[]): Accuracy<number>[] {
  return groupAccuracy(results, ({ at }) => startOfDay(at).getTime()).sort(
    (left, right) => left.key - right.key,
  );
}
