import { decodeReference } from "@worship/core/bible/reference";
import type { ReadingPlan } from "@worship/core/plans/reading-plan";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { randomUUID } from "expo-crypto";
import type { Database } from "../storage/database";
import { getReadingPlan, READING_PLANS_TABLE, saveReadingPlan } from "./plan-repository";

/** Saves a plan whose first day is today, and returns its id. */
export async function startReadingPlan(
  database: Database,
  { title, days }: Pick<ReadingPlan, "title" | "days">,
): Promise<string> {
  if (days.length === 0 || days.some((readings) => readings.length === 0))
    throw new RangeError("days must hold at least one day, each with at least one reading");
  const invalidCode = days.flat().find((code) => !decodeReference(code));
  if (invalidCode !== undefined)
    throw new RangeError(`days holds the invalid reference "${invalidCode}"`);

  const plan = {
    id: randomUUID(),
    title,
    days,
    startDate: formatIsoDate(new Date()),
    completedDays: [],
  };
  await database.write([READING_PLANS_TABLE.name], (transaction) =>
    saveReadingPlan(transaction, plan),
  );
  return plan.id;
}

/** Applies `update` to the stored plan in one transaction, so rapid changes never overwrite one another. */
export function updateReadingPlan(
  database: Database,
  planId: string,
  update: (plan: ReadingPlan) => ReadingPlan,
): Promise<void> {
  return database.write([READING_PLANS_TABLE.name], async (transaction) => {
    const plan = await getReadingPlan(transaction, planId);
    if (plan) await saveReadingPlan(transaction, update(plan));
  });
}
