import * as v from "valibot";
import { createSettingsStore } from "../settings/create-settings-store";
import { TEXT_SIZE_PERCENT } from "../settings/use-settings";

export const LINE_SPACINGS = { compact: 0.9, normal: 1, relaxed: 1.25 } as const;
export const SPEECH_RATES = [0.75, 1, 1.25, 1.5, 2] as const;

const onlineTranslationSchema = v.object({
  id: v.string(),
  name: v.string(),
  abbreviation: v.string(),
  lang: v.string(),
  languageName: v.string(),
  direction: v.picklist(["ltr", "rtl"]),
  storage: v.literal("online"),
  notice: v.string(),
  licenceUrl: v.string(),
});
const translationIdSchema = v.fallback(v.nullable(v.string()), null);

export const useBibleSettings = createSettingsStore(
  "bible",
  v.object({
    /** A translation on the device. Null follows the interface language. */
    defaultTranslationId: translationIdSchema,
    /** Null follows the default translation. */
    readerTranslationId: translationIdSchema,
    parallelTranslationId: translationIdSchema,
    /** Catalog entries that the user has opened or pinned. */
    onlineTranslations: v.fallback(v.array(onlineTranslationSchema), () => []),
    pinnedTranslationIds: v.fallback(v.array(v.string()), () => []),
    textPercent: v.fallback(
      v.pipe(v.number(), v.minValue(TEXT_SIZE_PERCENT.min), v.maxValue(TEXT_SIZE_PERCENT.max)),
      100,
    ),
    lineSpacing: v.fallback(v.picklist(Object.values(LINE_SPACINGS)), LINE_SPACINGS.normal),
    face: v.fallback(v.picklist(["serif", "sans"]), "serif"),
    speechRate: v.fallback(v.picklist(SPEECH_RATES), 1),
    voiceIdsByLanguage: v.fallback(v.record(v.string(), v.string()), {}),
  }),
);

/** Separate from useBibleSettings, because it is written while the user scrolls. */
export const useReadingPosition = createSettingsStore(
  "bible-position",
  v.object({ reference: v.fallback(v.string(), "JHN 1") }),
);
