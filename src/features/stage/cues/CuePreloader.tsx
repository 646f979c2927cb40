import type { ReactNode } from "react";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { useCues } from "@/lib/stage/use-cues";
import { useServiceSelection } from "./use-service-selection";

function ServiceQueries({ setlistId }: { setlistId: string }): ReactNode {
  useServicePlan(setlistId);
  useCues(setlistId);
  return null;
}

/**
 * Keeps the queries of CuesPanel cached while it is unmounted. Started with the panel, each of
 * their database round trips would wait for a frame of the live mixer.
 */
export function CuePreloader(): ReactNode {
  const { service } = useServiceSelection();
  return service && <ServiceQueries setlistId={service.value} />;
}
