import type { QueryKey, UseQueryResult } from "@tanstack/react-query";
import type { Passage } from "@worship/core/bible/passage";
import { useSettings } from "../settings/use-settings";
import { useDatabaseQuery } from "../storage/use-database";
import { DOWNLOAD_TABLES } from "./download-repository";
import { loadPassage } from "./local-bibles";
import { useBibleSettings } from "./use-bible-settings";

/** The settings that select the default translation, for the key of a query that depends on it. */
export function useDefaultTranslationKey(): QueryKey {
  const defaultTranslationId = useBibleSettings((settings) => settings.defaultTranslationId);
  const uiLang = useSettings((settings) => settings.uiLang);
  return [defaultTranslationId, uiLang];
}

/** The result of loadPassage, which follows the user's default translation. */
export function usePassage(
  referenceCode: string,
  translationId?: string,
): UseQueryResult<Passage | null> {
  const defaultTranslationKey = useDefaultTranslationKey();
  return useDatabaseQuery({
    queryKey: ["passage", referenceCode, translationId, defaultTranslationKey],
    tables: DOWNLOAD_TABLES,
    load: (database) => loadPassage(database, referenceCode, translationId),
  });
}
