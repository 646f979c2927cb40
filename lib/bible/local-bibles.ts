import type { Bible, Translation } from "@worship/core/bible/bible";
import {
  createBundledBible,
  FALLBACK_TRANSLATION_ID,
  listBundledTranslations,
} from "@worship/core/bible/bundled-bible";
import { renumberBible } from "@worship/core/bible/numbering/renumber-bible";
import { findPassage, type Passage } from "@worship/core/bible/passage";
import { decodeReference } from "@worship/core/bible/reference";
import { bundledContent } from "../content/bundled-content";
import { useSettings } from "../settings/use-settings";
import type { SqlReader } from "../storage/database";
import { createDownloadedBible, listDownloadedTranslations } from "./download-repository";
import { useBibleSettings } from "./use-bible-settings";

const biblesById = new Map<string, Bible>();

export async function listLocalTranslations(reader: SqlReader): Promise<Translation[]> {
  return [
    ...listBundledTranslations(bundledContent),
    ...(await listDownloadedTranslations(reader)),
  ];
}

/** Returns the one Bible object of a bundled translation. It needs no database. */
function getBundledBible(translationId: string): Bible {
  if (!biblesById.has(translationId))
    biblesById.set(translationId, createBundledBible(bundledContent, translationId));
  return biblesById.get(translationId)!;
}

/** Returns the one Bible object of a bundled or downloaded translation. */
export function getLocalBible(reader: SqlReader, translation: Translation): Bible {
  if (translation.storage === "bundled") return getBundledBible(translation.id);
  if (!biblesById.has(translation.id))
    biblesById.set(translation.id, renumberBible(createDownloadedBible(reader, translation)));
  return biblesById.get(translation.id)!;
}

/** Selects `preferredId`, else the first translation in `language`, else the first of all. */
export function selectDefaultTranslation(
  localTranslations: readonly Translation[],
  preferredId: string | null,
  language: string,
): Translation {
  return (
    localTranslations.find(({ id }) => id === preferredId) ??
    localTranslations.find(({ lang }) => lang === language) ??
    localTranslations[0]!
  );
}

/** Opens `translationId` when it is on the device, else the user's default translation. */
export async function openLocalBible(reader: SqlReader, translationId?: string): Promise<Bible> {
  const translations = await listLocalTranslations(reader);
  const translation =
    translations.find(({ id }) => id === translationId) ??
    selectDefaultTranslation(
      translations,
      useBibleSettings.getState().defaultTranslationId,
      useSettings.getState().uiLang,
    );
  return getLocalBible(reader, translation);
}

/**
 * Reads a stored reference without the network. A passage that the translation lacks comes from
 * the WEB, or from the KJV for the few verses that the WEB omits. Returns null when none has it.
 */
export async function loadPassage(
  reader: SqlReader,
  referenceCode: string,
  translationId?: string,
): Promise<Passage | null> {
  const reference = decodeReference(referenceCode);
  if (!reference) return null;
  const bible = await openLocalBible(reader, translationId);
  return findPassage(
    [bible, getBundledBible(FALLBACK_TRANSLATION_ID), getBundledBible("KJV")],
    reference,
  );
}
