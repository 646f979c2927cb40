import { CHART_VIEWS } from "@worship/core/chart/chord-renderer";
import { INSTRUMENTS } from "@worship/core/music/instruments";
import { UI_LANGUAGES } from "@worship/core/text/ui-language";
import * as v from "valibot";
import { getDeviceLanguage } from "../i18n/device-language";
import { createSettingsStore } from "./create-settings-store";

export const THEME_PREFERENCES = ["light", "dark", "system"] as const;
export const TEXT_SIZE_PERCENT = { min: 70, max: 250, step: 10 } as const;

export const useSettings = createSettingsStore(
  "general",
  v.object({
    uiLang: v.fallback(v.picklist(UI_LANGUAGES), getDeviceLanguage),
    theme: v.fallback(v.picklist(THEME_PREFERENCES), "system"),
    instrument: v.fallback(v.picklist(INSTRUMENTS), "guitar"),
    chartView: v.fallback(v.picklist(CHART_VIEWS), "standard"),
    chartTextPercent: v.fallback(
      v.pipe(v.number(), v.minValue(TEXT_SIZE_PERCENT.min), v.maxValue(TEXT_SIZE_PERCENT.max)),
      100,
    ),
    haptics: v.fallback(v.boolean(), true),
  }),
);
