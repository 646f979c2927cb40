import { i18n, type Messages } from "@lingui/core";
import type { UiLanguage } from "@worship/core/text/ui-language";
import { setDocumentLanguage } from "@/lib/i18n/document-language";
import { waitForSettings } from "@/lib/settings/create-settings-store";
import { useSettings } from "@/lib/settings/use-settings";

/** A browser downloads only the language in use. */
const CATALOG_LOADERS: Record<UiLanguage, () => Promise<typeof import("./en")>> = {
  en: () => import("./en"),
  ne: () => import("./ne"),
  hi: () => import("./hi"),
};

async function activateUiLanguage(): Promise<void> {
  const locale = useSettings.getState().uiLang;
  if (i18n.locale === locale) return;
  const { catalogModules } = await CATALOG_LOADERS[locale]();
  // The user may have chosen another language during the download.
  if (useSettings.getState().uiLang !== locale) return;
  const catalogs = catalogModules
    .keys()
    .map((path) => catalogModules<{ messages: Messages }>(path).messages);
  i18n.loadAndActivate({ locale, messages: Object.assign({}, ...catalogs) });
  setDocumentLanguage(locale);
}

/** Activates every feature's catalog for the `uiLang` setting, now and whenever it changes. */
export async function followUiLanguage(): Promise<void> {
  await waitForSettings();
  useSettings.subscribe(() => void activateUiLanguage());
  await activateUiLanguage();
}
