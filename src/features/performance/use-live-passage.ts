import type { UseQueryResult } from "@tanstack/react-query";
import type { LiveItem } from "@worship/core/performance/live-set";
import { type LivePassage, pairPassages } from "@worship/core/performance/pair-passages";
import { DOWNLOAD_TABLES } from "@/lib/bible/download-repository";
import { loadPassage } from "@/lib/bible/local-bibles";
import { useDefaultTranslationKey } from "@/lib/bible/use-passage";
import type { SqlReader } from "@/lib/storage/database";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { usePerformanceSettings } from "./use-performance-settings";

export type LivePassageResult = UseQueryResult<LivePassage | null>;

/**
 * Reads a verse item from the Bibles on this device, so that no licensed text is shown or sent.
 * Returns null for any other item.
 */
export async function loadLivePassage(
  reader: SqlReader,
  { verseRef, translationId }: Pick<LiveItem, "verseRef" | "translationId">,
): Promise<LivePassage | null> {
  if (!verseRef) return null;
  const { secondTranslationId } = usePerformanceSettings.getState();
  const passage = await loadPassage(reader, verseRef, translationId ?? undefined);
  if (!passage) return null;
  if (!secondTranslationId) return pairPassages(passage, null);
  // An item that is already in the second translation is paired with the default one.
  const pairedTranslationId =
    secondTranslationId === translationId ? undefined : secondTranslationId;
  return pairPassages(passage, await loadPassage(reader, verseRef, pairedTranslationId));
}

/** The result of loadLivePassage, which follows the translation settings. */
export function useLivePassage(item: LiveItem | null): LivePassageResult {
  const { verseRef = null, translationId = null } = item ?? {};
  const secondTranslationId = usePerformanceSettings((settings) => settings.secondTranslationId);
  const defaultTranslationKey = useDefaultTranslationKey();
  return useDatabaseQuery({
    queryKey: ["live-passage", verseRef, translationId, secondTranslationId, defaultTranslationKey],
    tables: DOWNLOAD_TABLES,
    load: (database) => loadLivePassage(database, { verseRef, translationId }),
  });
}
