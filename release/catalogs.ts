import { i18n, type Messages } from "@lingui/core";
import type { UiLanguage } from "@worship/core/text/ui-language";
import { useSettings } from "@/lib/settings/use-settings";

const catalogModules = require.context("../src", true, /\/locales\/\w+\.po$/);

function activateLanguage(locale: UiLanguage): void {
  if (i18n.locale === locale) return;
  const catalogs = catalogModules
    .keys()
    .filter((path) => path.endsWith(`/${locale}.po`))
    .map((path) => catalogModules<{ messages: Messages }>(path).messages);
  i18n.loadAndActivate({ locale, messages: Object.assign({}, ...catalogs) });
}

/** Activates every feature's catalog for the `uiLang` setting, now and whenever it changes. */
export function followUiLanguage(): void {
  activateLanguage(useSettings.getState().uiLang);
  useSettings.subscribe(({ uiLang }) => activateLanguage(uiLang));
}
