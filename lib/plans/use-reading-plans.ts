import type { UseQueryResult } from "@tanstack/react-query";
import type { ReadingPlan } from "@worship/core/plans/reading-plan";
import { useDatabase, useDatabaseQuery } from "../storage/use-database";
import { reportWriteFailure } from "../storage/write-failures";
import { updateReadingPlan } from "./plan-commands";
import { getReadingPlan, listReadingPlans, READING_PLANS_TABLE } from "./plan-repository";

export function useReadingPlans(): UseQueryResult<ReadingPlan[]> {
  return useDatabaseQuery({
    queryKey: ["reading-plans"],
    tables: [READING_PLANS_TABLE.name],
    load: listReadingPlans,
  });
}

/** The data is null when no plan has `planId`. */
export function useReadingPlan(planId: string): UseQueryResult<ReadingPlan | null> {
  return useDatabaseQuery({
    queryKey: ["reading-plan", planId],
    tables: [READING_PLANS_TABLE.name],
    load: (database) => getReadingPlan(database, planId),
  });
}

/** Returns a function that changes the stored plan and reports a failed write. */
export function usePlanUpdate(
  planId: string,
): (update: (plan: ReadingPlan) => ReadingPlan) => void {
  const database = useDatabase();
  return (update) => void updateReadingPlan(database, planId, update).catch(reportWriteFailure);
}
