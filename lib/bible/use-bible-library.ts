import type { Bible, Translation } from "@worship/core/bible/bible";
import { createEsvBible } from "@worship/core/bible/online/esv-api";
import { ESV_TRANSLATION } from "@worship/core/bible/online/esv-translation";
import { createOnlineBible } from "@worship/core/bible/online/free-use-api";
import { useMemo } from "react";
import { useServices } from "../services/services";
import { readSecret } from "../settings/secret-storage";
import { useSecret } from "../settings/use-secret";
import { useSettings } from "../settings/use-settings";
import { useDatabase, useDatabaseQuery } from "../storage/use-database";
import type { BibleEndpoints } from "./bible-endpoints";
import { DOWNLOAD_TABLES } from "./download-repository";
import { getLocalBible, listLocalTranslations, selectDefaultTranslation } from "./local-bibles";
import { useBibleSettings } from "./use-bible-settings";

export interface BibleLibrary {
  /** Every Bible that the user has: pinned ones first, then those on the device. */
  readonly bibles: readonly Bible[];
  /** Always on the device. */
  readonly defaultBible: Bible;
}

interface BibleLibraryQuery {
  readonly data: BibleLibrary | undefined;
  readonly error: unknown;
  readonly refetch: () => unknown;
}

const remoteBiblesById = new Map<string, Bible>();

function getRemoteBible(endpoints: BibleEndpoints, translation: Translation): Bible {
  if (!remoteBiblesById.has(translation.id)) {
    const bible =
      translation.storage === "keyed"
        ? createEsvBible(endpoints.esvApi, () => readSecret("esvKey"))
        : createOnlineBible(endpoints.freeUseApi, translation);
    remoteBiblesById.set(translation.id, bible);
  }
  return remoteBiblesById.get(translation.id)!;
}

export function findBible(
  { bibles }: BibleLibrary,
  translationId: string | null | undefined,
): Bible | undefined {
  return bibles.find(({ translation }) => translation.id === translationId);
}

/** Lists the user's Bibles without a network request. */
export function useBibleLibrary(): BibleLibraryQuery {
  const database = useDatabase();
  const { bibleEndpoints } = useServices();
  const hasEsvKey = useSecret("esvKey") !== null;
  const uiLang = useSettings((settings) => settings.uiLang);
  const defaultId = useBibleSettings((settings) => settings.defaultTranslationId);
  const onlineTranslations = useBibleSettings((settings) => settings.onlineTranslations);
  const pinnedIds = useBibleSettings((settings) => settings.pinnedTranslationIds);
  const {
    data: localTranslations,
    error,
    refetch,
  } = useDatabaseQuery({
    queryKey: ["local-translations"],
    tables: DOWNLOAD_TABLES,
    load: listLocalTranslations,
  });

  const data = useMemo(() => {
    if (!localTranslations) return undefined;
    const remoteTranslations = [
      ...onlineTranslations,
      ...(hasEsvKey ? [ESV_TRANSLATION] : []),
    ].filter((remote) => !localTranslations.some(({ id }) => id === remote.id));
    const bibles = [
      ...localTranslations.map((translation) => getLocalBible(database, translation)),
      ...remoteTranslations.map((translation) => getRemoteBible(bibleEndpoints, translation)),
    ];
    const isPinned = ({ translation }: Bible): boolean => pinnedIds.includes(translation.id);
    return {
      bibles: [...bibles.filter(isPinned), ...bibles.filter((bible) => !isPinned(bible))],
      defaultBible: getLocalBible(
        database,
        selectDefaultTranslation(localTranslations, defaultId, uiLang),
      ),
    };
  }, [
    localTranslations,
    onlineTranslations,
    hasEsvKey,
    pinnedIds,
    defaultId,
    uiLang,
    database,
    bibleEndpoints,
  ]);
  return { data, error, refetch };
}
