import type { Translation } from "@worship/core/bible/bible";
import { useSettings } from "@/lib/settings/use-settings";

/** The language of book names and digits: a Nepali or Hindi interface's, else the translation's. */
export function useReferenceLanguage(translation: Translation): string {
  const uiLang = useSettings((settings) => settings.uiLang);
  return uiLang === "en" ? translation.lang : uiLang;
}
