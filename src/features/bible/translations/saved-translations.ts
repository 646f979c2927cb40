import type { Translation } from "@worship/core/bible/bible";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";

/** Keeps an online translation in the user's list, so that it is offered without the catalog. */
export function saveOnlineTranslation(translation: Translation): void {
  if (translation.storage !== "online") return;
  useBibleSettings.setState(({ onlineTranslations }) =>
    onlineTranslations.some(({ id }) => id === translation.id)
      ? {}
      : { onlineTranslations: [...onlineTranslations, { ...translation, storage: "online" }] },
  );
}

export function forgetTranslation(translationId: string): void {
  useBibleSettings.setState(({ onlineTranslations, pinnedTranslationIds }) => ({
    onlineTranslations: onlineTranslations.filter(({ id }) => id !== translationId),
    pinnedTranslationIds: pinnedTranslationIds.filter((id) => id !== translationId),
  }));
}

export function setTranslationPinned(translation: Translation, isPinned: boolean): void {
  saveOnlineTranslation(translation);
  useBibleSettings.setState(({ pinnedTranslationIds }) => {
    const otherIds = pinnedTranslationIds.filter((id) => id !== translation.id);
    return { pinnedTranslationIds: isPinned ? [...otherIds, translation.id] : otherIds };
  });
}

export function useIsPinned({ id }: Translation): boolean {
  return useBibleSettings(({ pinnedTranslationIds }) => pinnedTranslationIds.includes(id));
}
