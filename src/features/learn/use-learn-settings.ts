import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const useLearnSettings = createSettingsStore(
  "learn",
  v.object({
    earLevel: v.fallback(v.picklist(["beginner", "all"]), "beginner"),
    /** The chord trainer's best score, keyed by level. */
    bestScores: v.fallback(v.record(v.string(), v.number()), {}),
  }),
);
