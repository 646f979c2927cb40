import { UI_LANGUAGES, type UiLanguage } from "@worship/core/text/ui-language";
import { getLocales } from "expo-localization";

/** Returns the first of the device's preferred languages that the interface has, else English. */
export function getDeviceLanguage(): UiLanguage {
  const [language = "en"] = getLocales().flatMap(({ languageCode }) =>
    UI_LANGUAGES.filter((code) => code === languageCode),
  );
  return language;
}
