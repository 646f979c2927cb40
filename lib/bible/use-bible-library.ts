import { type Bible, isLocalTranslation, type Translation } from "@worship/core/bible/bible";
import { renumberBible } from "@worship/core/bible/numbering/renumber-bible";
import { createEsvBible } from "@worship/core/bible/online/esv-api";
import { createOnlineBible } from "@worship/core/bible/online/free-use-api";
import { useMemo } from "react";
import { useServices } from "../services/services";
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

const onlineBiblesById = new Map<string, Bible>();
let esvSession: { readonly key: string; readonly bible: Bible } | null = null;

function getOnlineBible({ freeUseApi }: BibleEndpoints, translation: Translation): Bible {
  if (!onlineBiblesById.has(translation.id))
    onlineBiblesById.set(translation.id, renumberBible(createOnlineBible(freeUseApi, translation)));
  return onlineBiblesById.get(translation.id)!;
}

/** One instance serves every screen, so that the ESV's limits hold for the whole app. */
function getEsvBible({ esvApi }: BibleEndpoints, key: string): Bible {
  if (esvSession?.key !== key) esvSession = { key, bible: createEsvBible(esvApi, key) };
  return esvSession.bible;
}

export function findBible(
  { bibles }: BibleLibrary,
  translationId: string | null | undefined,
): Bible | undefined {
  return bibles.find(({ translation }) => translation.id === translationId);
}

export function listLocalBibles({ bibles }: BibleLibrary): Bible[] {
  return bibles.filter(({ translation }) => isLocalTranslation(translation));
}

/** Returns `bible` when it is on the device, else one in its language that is, else the default. */
export function findClosestLocalBible(library: BibleLibrary, bible: Bible): Bible {
  if (isLocalTranslation(bible.translation)) return bible;
  return (
    listLocalBibles(library).find(
      ({ translation }) => translation.lang === bible.translation.lang,
    ) ?? library.defaultBible
  );
}

/** Lists the user's Bibles without a network request. */
export function useBibleLibrary(): BibleLibraryQuery {
  const database = useDatabase();
  const { bibleEndpoints } = useServices();
  const esvKey = useSecret("esvKey");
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
    const bibles = [
      ...localTranslations.map((translation) => getLocalBible(database, translation)),
      ...onlineTranslations
        .filter((online) => !localTranslations.some(({ id }) => id === online.id))
        .map((translation) => getOnlineBible(bibleEndpoints, translation)),
      ...(esvKey ? [getEsvBible(bibleEndpoints, esvKey)] : []),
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
    esvKey,
    pinnedIds,
    defaultId,
    uiLang,
    database,
    bibleEndpoints,
  ]);
  return { data, error, refetch };
}
