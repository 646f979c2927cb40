import { DEFAULT_PEDAL_BINDINGS, PEDAL_ACTIONS } from "@worship/core/performance/pedal-keys";
import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const usePerformanceSettings = createSettingsStore(
  "performance",
  v.object({
    isLyricsOnly: v.fallback(v.boolean(), false),
    usesTwoColumns: v.fallback(v.boolean(), true),
    /** The translation shown beneath each verse, or null for one language. */
    secondTranslationId: v.fallback(v.nullable(v.string()), null),
    pedalBindings: v.fallback(
      v.record(v.string(), v.picklist(PEDAL_ACTIONS)),
      DEFAULT_PEDAL_BINDINGS,
    ),
  }),
);
