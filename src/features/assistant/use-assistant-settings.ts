import { CLOUD_PROVIDERS, MODEL_ID_PATTERN } from "@worship/core/assistant/models/cloud-contract";
import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const useAssistantSettings = createSettingsStore(
  "assistant",
  v.object({
    onDevice: v.fallback(v.boolean(), true),
    cloudAI: v.fallback(v.boolean(), false),
    webResearch: v.fallback(v.boolean(), false),
    provider: v.fallback(v.picklist(CLOUD_PROVIDERS), "openai"),
    /** Null selects the provider's default. */
    model: v.fallback(v.nullable(v.pipe(v.string(), v.regex(MODEL_ID_PATTERN))), null),
  }),
);
