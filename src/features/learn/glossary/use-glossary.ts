import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { type GlossaryTerm, loadGlossary } from "@worship/core/learn/glossary";
import { bundledContent } from "@/lib/content/bundled-content";

export const glossaryQueryOptions = queryOptions({
  queryKey: ["glossary"],
  queryFn: () => loadGlossary(bundledContent),
});

export function useGlossary(): UseQueryResult<GlossaryTerm[]> {
  return useQuery(glossaryQueryOptions);
}
