import type { EarExercise } from "@worship/core/learn/ear-prompts";
import type { EarTrainingResult } from "@worship/core/learn/ear-results";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, SqlReader } from "../storage/database";

const RECENT_RESULT_LIMIT = 1000;

export const EAR_RESULTS_TABLE: TableDefinition<EarTrainingResult> = {
  name: "earTrainingResults",
  primaryKey: ["id"],
  columns: ["id", "exercise", "prompt", "correct", "at"],
};

export function saveEarResult(database: Database, result: EarTrainingResult): Promise<void> {
  return database.write([EAR_RESULTS_TABLE.name], (transaction) =>
    upsertRows(transaction, EAR_RESULTS_TABLE, [result]),
  );
}

/** Returns the latest 1,000 results of `exercise`, newest first. */
export function listEarResults(
  reader: SqlReader,
  exercise: EarExercise,
): Promise<EarTrainingResult[]> {
  return queryJsonItems(
    reader,
    `SELECT json_object('id', id, 'exercise', exercise, 'prompt', prompt, 'at', at,
       'correct', json(iif(correct, 'true', 'false'))) AS item
     FROM earTrainingResults WHERE exercise = ? ORDER BY at DESC LIMIT ?`,
    [exercise, RECENT_RESULT_LIMIT],
  );
}
