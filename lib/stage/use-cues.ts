import type { UseQueryResult } from "@tanstack/react-query";
import type { Cue } from "@worship/core/stage/cues/cue";
import { useDatabaseQuery } from "../storage/use-database";
import { listCues } from "./cue-repository";

export function useCues(setlistId: string): UseQueryResult<Cue[]> {
  return useDatabaseQuery({
    queryKey: ["cues", setlistId],
    tables: ["cues", "setItems"],
    load: (database) => listCues(database, setlistId),
  });
}
