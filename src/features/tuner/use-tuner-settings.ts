import {
  A4_RANGE_HZ,
  TUNER_INSTRUMENTS,
  type TunerInstrument,
  type Tuning,
  TUNINGS,
} from "@worship/core/audio/tunings";
import { STANDARD_A4_HZ } from "@worship/core/music/pitch";
import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";
import { useSettings } from "@/lib/settings/use-settings";

export const useTunerSettings = createSettingsStore(
  "tuner",
  v.object({
    /** Null follows the instrument of the general settings. */
    instrument: v.fallback(v.nullable(v.picklist(TUNER_INSTRUMENTS)), null),
    tuningId: v.fallback(v.nullable(v.string()), null),
    a4Hz: v.fallback(
      v.pipe(v.number(), v.minValue(A4_RANGE_HZ.min), v.maxValue(A4_RANGE_HZ.max)),
      STANDARD_A4_HZ,
    ),
  }),
);

export interface TunerSetup {
  readonly instrument: TunerInstrument;
  readonly tuning: Tuning;
  readonly a4Hz: number;
}

/** Returns the tuner's settings with their defaults resolved. */
export function useTunerSetup(): TunerSetup {
  const generalInstrument = useSettings((settings) => settings.instrument);
  const { instrument: storedInstrument, tuningId, a4Hz } = useTunerSettings();
  const instrument =
    storedInstrument ?? (generalInstrument === "piano" ? "chromatic" : generalInstrument);
  const tunings = TUNINGS[instrument];
  return { instrument, a4Hz, tuning: tunings.find(({ id }) => id === tuningId) ?? tunings[0] };
}
