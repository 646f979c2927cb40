import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const STAGE_SECTIONS = ["cues", "mixer", "feedback", "cameras", "keyboards"] as const;

export type StageSection = (typeof STAGE_SECTIONS)[number];

const midiOutputSchema = v.object({
  transport: v.picklist(["web", "usb", "bluetooth"]),
  id: v.string(),
  name: v.string(),
});

/** Device state, stored so that the operator resumes at the same cue after a restart. */
export const useStageSettings = createSettingsStore(
  "stage",
  v.object({
    section: v.fallback(v.picklist(STAGE_SECTIONS), "mixer"),
    midiOutput: v.fallback(v.nullable(midiOutputSchema), null),
    followsPerformance: v.fallback(v.boolean(), false),
    cueCursor: v.fallback(v.nullable(v.object({ cueId: v.string(), hasFired: v.boolean() })), null),
  }),
);
