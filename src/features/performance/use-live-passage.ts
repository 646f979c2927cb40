import type { UseQueryResult } from "@tanstack/react-query";
import type { LiveItem } from "@worship/core/performance/live-set";
import { type LivePassage, pairPassages } from "@worship/core/performance/pair-passages";
import { loadPassage } from "@/lib/bible/local-bibles";
import { usePassage } from "@/lib/bible/use-passage";
import type { SqlReader } from "@/lib/storage/database";
import { useMemo } from "react";
import { usePerformanceSettings } from "./use-performance-settings";

export type LivePassageResult = Pick<UseQueryResult<LivePassage | null>, "data" | "error"> & {
  readonly refetch: () => unknown;
};

/** An item that is already in the second translation is paired with the default one. */
function getPairedTranslationId(
  translationId: string | undefined,
  secondTranslationId: string | null,
): string | undefined {
  return secondTranslationId && secondTranslationId !== translationId
    ? secondTranslationId
    : undefined;
}

export async function loadLivePassage(
  reader: SqlReader,
  verseRef: string,
  translationId: string | undefined,
): Promise<LivePassage | null> {
  const { secondTranslationId } = usePerformanceSettings.getState();
  const passage = await loadPassage(reader, verseRef, translationId);
  const secondPassage = secondTranslationId
    ? await loadPassage(
        reader,
        verseRef,
        getPairedTranslationId(translationId, secondTranslationId),
      )
    : null;
  return passage && pairPassages(passage, secondPassage);
}

/** Reads a verse item from the Bibles on this device, so that no licensed text is shown or sent. */
export function useLivePassage(item: LiveItem | null): LivePassageResult {
  const verseRef = item?.verseRef ?? "";
  const secondTranslationId = usePerformanceSettings((settings) => settings.secondTranslationId);
  const translationId = item?.translationId ?? undefined;
  const { data: passage, error, refetch } = usePassage(verseRef, translationId);
  const { data: secondPassage = null, isPending } = usePassage(
    secondTranslationId ? verseRef : "",
    getPairedTranslationId(translationId, secondTranslationId),
  );
  const data = useMemo(
    () => (isPending ? undefined : passage && pairPassages(passage, secondPassage)),
    [passage, secondPassage, isPending],
  );
  return { data, error, refetch };
}
