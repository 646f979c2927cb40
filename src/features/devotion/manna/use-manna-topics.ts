import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { loadMannaTopics, type MannaTopic } from "@worship/core/devotion/manna";
import { bundledContent } from "@/lib/content/bundled-content";

export function useMannaTopics(): UseQueryResult<MannaTopic[]> {
  return useQuery({ queryKey: ["manna-topics"], queryFn: () => loadMannaTopics(bundledContent) });
}
