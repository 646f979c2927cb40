import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import {
  type EffectControl,
  type EffectControlName,
  getEffectParameterIndex,
} from "@worship/core/stage/mixer/effects";
import type { MixerSession } from "@worship/core/stage/mixer/mixer-session";
import { MAIN_STRIP } from "@worship/core/stage/mixer/model";
import { Fragment, type ReactNode } from "react";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";
import { STAGE_ERROR_MESSAGES } from "../stage-errors";
import { SteppedSlider } from "./ParameterRows";
import { useParameter } from "./use-mixer";

interface EffectPageProps {
  readonly session: MixerSession;
  readonly slot: number;
}

const CONTROL_LABELS: Record<EffectControlName, MessageDescriptor> = {
  decay: msg`Reverb time`,
  preDelay: msg`Pre-delay`,
  delayTime: msg`Delay time`,
  repeats: msg`Echo repeats`,
  leftRepeats: msg`Left echo repeats`,
  rightRepeats: msg`Right echo repeats`,
  lowCut: msg`Low cut`,
  highCut: msg`High cut`,
};

function EffectSlider({
  session,
  slot,
  control,
}: EffectPageProps & { control: EffectControl }): ReactNode {
  const { t } = useLingui();
  const { name, parameterNumber, scale } = control;
  const { value, isEditable, setValue } = useParameter<number>(
    { session, strip: MAIN_STRIP },
    "fxParameter",
    getEffectParameterIndex(slot, parameterNumber),
  );
  return (
    <SteppedSlider
      label={t(CONTROL_LABELS[name])}
      parameter={control}
      value={value === undefined ? undefined : Number(scale.decode(value))}
      isEditable={isEditable}
      setValue={(nextValue) => setValue(Number(scale.encode(nextValue)))}
    />
  );
}

export function EffectPage({ session, slot }: EffectPageProps): ReactNode {
  const { t } = useLingui();
  const typeNumber = useParameter<number>({ session, strip: MAIN_STRIP }, "fxType", slot).value;
  if (typeNumber === undefined) return <Notice message={t(STAGE_ERROR_MESSAGES["not-read"])} />;
  const effect = session.driver.effectRack?.types.get(typeNumber);
  if (!effect)
    return <Notice message={t`The app has no controls for this effect. Change it at the mixer.`} />;
  // The key ends any drag and reads every value again when the desk loads another effect type.
  return (
    <Fragment key={typeNumber}>
      <Text
        role="heading"
        aria-level={3}
        variant="title"
        color="textStrong"
      >{`FX ${slot} · ${effect.label}`}</Text>
      {effect.controls.map((control) => (
        <EffectSlider key={control.name} session={session} slot={slot} control={control} />
      ))}
    </Fragment>
  );
}
