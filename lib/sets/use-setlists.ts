import type { UseQueryResult } from "@tanstack/react-query";
import { useDatabaseQuery } from "../storage/use-database";
import { getServicePlan, type ServicePlan } from "./service-plan";
import { listSetlistSummaries, type SetlistSummary } from "./setlist-repository";

export function useSetlistSummaries(): UseQueryResult<SetlistSummary[]> {
  return useDatabaseQuery({
    queryKey: ["setlist-summaries"],
    tables: ["setlists", "setItems"],
    load: listSetlistSummaries,
  });
}

/** The data is null when no setlist has `setlistId`. */
export function useServicePlan(setlistId: string): UseQueryResult<ServicePlan | null> {
  return useDatabaseQuery({
    queryKey: ["service-plan", setlistId],
    tables: ["setlists", "setItems", "songs"],
    load: (database) => getServicePlan(database, setlistId),
  });
}
