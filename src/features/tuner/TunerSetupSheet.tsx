import { useLingui } from "@lingui/react/macro";
import { A4_RANGE_HZ, TUNER_INSTRUMENTS, TUNINGS } from "@worship/core/audio/tunings";
import type { ReactNode } from "react";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { Stepper } from "@/src/components/controls/Stepper";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { Sheet } from "@/src/components/overlays/Sheet";
import { TUNER_INSTRUMENT_NAMES, TUNING_NAMES } from "./tuner-names";
import { useTunerSettings, useTunerSetup } from "./use-tuner-settings";

export function TunerSetupSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { instrument, tuning, a4Hz } = useTunerSetup();
  return (
    <Sheet title={t`Instrument and tuning`} onClose={onClose}>
      <ChoiceChips
        label={t`Instrument`}
        options={TUNER_INSTRUMENTS.map((value) => ({
          value,
          label: t(TUNER_INSTRUMENT_NAMES[value]),
        }))}
        value={instrument}
        onChange={(value) => useTunerSettings.setState({ instrument: value, tuningId: null })}
      />
      {TUNINGS[instrument].length > 1 && (
        <Section title={t`Tuning`}>
          <ChoiceChips
            label={t`Tuning`}
            options={TUNINGS[instrument].map(({ id }) => ({
              value: id,
              label: t(TUNING_NAMES[id]),
            }))}
            value={tuning.id}
            onChange={(tuningId) => useTunerSettings.setState({ instrument, tuningId })}
          />
        </Section>
      )}
      <ListRow
        title={t`Pitch of A4`}
        subtitle={t`Usually 440 Hz`}
        trailing={
          <Stepper
            {...A4_RANGE_HZ}
            value={a4Hz}
            valueText={String(a4Hz)}
            decreaseLabel={t`Lower A4`}
            increaseLabel={t`Raise A4`}
            onChange={(value) => useTunerSettings.setState({ a4Hz: value })}
          />
        }
      />
    </Sheet>
  );
}
