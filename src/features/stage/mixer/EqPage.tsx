import { useLingui } from "@lingui/react/macro";
import { EQ_TYPES, type EqType } from "@worship/core/stage/mixer/model";
import { listParameterIndexes } from "@worship/core/stage/mixer/parameter-map";
import { type ReactNode, useState } from "react";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { ListRow } from "@/src/components/layout/ListRow";
import { ChoiceField } from "../controls/ChoiceField";
import { EqGraph } from "./EqGraph";
import { SliderRow, ToggleRow } from "./ParameterRows";
import { ProcessorFrame } from "./ProcessorFrame";
import { type StripProps, useParameter } from "./use-mixer";

function BandTypeField({ band, ...stripProps }: StripProps & { band: number }): ReactNode {
  const { t } = useLingui();
  const { value, isEditable, setValue } = useParameter<EqType>(stripProps, "eqType", band);
  const labels: Record<EqType, string> = {
    lowCut: t`Low cut`,
    lowShelf: t`Low shelf`,
    peq: t`Bell (PEQ)`,
    veq: t`Vintage bell (VEQ)`,
    highShelf: t`High shelf`,
    highCut: t`High cut`,
  };
  if (!value) return null;
  if (!isEditable) return <ListRow title={t`Band shape`} subtitle={labels[value]} />;
  const options = EQ_TYPES.map((type) => ({ value: type, label: labels[type] }));
  return <ChoiceField label={t`Band shape`} options={options} value={value} onChange={setValue} />;
}

export function EqPage(stripProps: StripProps): ReactNode {
  const { t } = useLingui();
  const bands = listParameterIndexes(
    stripProps.session.driver.parameters,
    stripProps.strip,
    "eqGain",
  );
  const [band, setBand] = useState(1);
  return (
    <ProcessorFrame {...stripProps} processor="eq" switchLabel={t`EQ on`}>
      <EqGraph {...stripProps} bands={bands} selectedBand={band} onSelectBand={setBand} />
      <SegmentedControl
        label={t`EQ band`}
        options={bands.map((value) => ({ value, label: String(value) }))}
        value={band}
        onChange={setBand}
      />
      <SliderRow {...stripProps} name="eqGain" index={band} label={t`Gain`} />
      <SliderRow {...stripProps} name="eqFrequency" index={band} label={t`Frequency`} />
      <SliderRow {...stripProps} name="eqQ" index={band} label={t`Narrowness (Q)`} />
      <ToggleRow {...stripProps} name="eqBandOn" index={band} label={t`This band on`} />
      <BandTypeField {...stripProps} band={band} />
    </ProcessorFrame>
  );
}
