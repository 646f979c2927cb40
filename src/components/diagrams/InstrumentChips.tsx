import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type Instrument, INSTRUMENTS } from "@worship/core/music/instruments";
import type { ReactNode } from "react";
import { useSettings } from "@/lib/settings/use-settings";
import { ChoiceChips } from "../controls/ChoiceChips";

const INSTRUMENT_NAMES: Record<Instrument, MessageDescriptor> = {
  guitar: msg`Guitar`,
  ukulele: msg`Ukulele`,
  bass: msg`Bass`,
  mandolin: msg`Mandolin`,
  piano: msg`Piano`,
};

/** Chooses the `instrument` setting. */
export function InstrumentChips(): ReactNode {
  const { t } = useLingui();
  const selectedInstrument = useSettings((settings) => settings.instrument);
  return (
    <ChoiceChips
      label={t`Instrument`}
      options={INSTRUMENTS.map((value) => ({ value, label: t(INSTRUMENT_NAMES[value]) }))}
      value={selectedInstrument}
      onChange={(instrument) => useSettings.setState({ instrument })}
    />
  );
}
