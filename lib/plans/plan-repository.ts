import type { ReadingPlan } from "@worship/core/plans/reading-plan";
import { queryJsonItems, type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

export const READING_PLANS_TABLE: TableDefinition<ReadingPlan> = {
  name: "readingPlans",
  primaryKey: ["id"],
  columns: ["id", "title", "days", "startDate", "completedDays"],
};

const SELECT_PLANS = `
  SELECT json_object('id', id, 'title', title, 'days', json(days), 'startDate', startDate,
    'completedDays', json(completedDays)) AS item
  FROM readingPlans`;

/** Returns every plan, the most recently added first. */
export function listReadingPlans(reader: SqlReader): Promise<ReadingPlan[]> {
  return queryJsonItems(reader, `${SELECT_PLANS} ORDER BY rowid DESC`);
}

export async function getReadingPlan(
  reader: SqlReader,
  planId: string,
): Promise<ReadingPlan | null> {
  const [plan] = await queryJsonItems<ReadingPlan>(reader, `${SELECT_PLANS} WHERE id = ?`, [
    planId,
  ]);
  return plan ?? null;
}

export function saveReadingPlan(transaction: Transaction, plan: ReadingPlan): Promise<void> {
  return upsertRows(transaction, READING_PLANS_TABLE, [plan]);
}
