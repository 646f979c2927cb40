import { useLingui } from "@lingui/react/macro";
import {
  createParameterKey,
  type NumericParameterName,
  type Processor,
} from "@worship/core/stage/mixer/model";
import type { ReactNode } from "react";
import { Notice } from "@/src/components/states/Notice";
import { ToggleRow } from "./ParameterRows";
import { type StripProps, useParameter } from "./use-mixer";

interface ProcessorFrameProps extends StripProps {
  readonly processor: Processor;
  readonly switchLabel: string;
  readonly children: ReactNode;
}

/** Wherever a processor depends on a model or has an unconfirmed scale, this parameter does too. */
const REPRESENTATIVES: Record<Processor, [name: NumericParameterName, index: number]> = {
  eq: ["eqQ", 1],
  gate: ["gateThreshold", 0],
  comp: ["compThreshold", 0],
};

/** A processor's switch, then its controls or the reason why they cannot be used. */
export function ProcessorFrame({
  processor,
  switchLabel,
  children,
  ...stripProps
}: ProcessorFrameProps): ReactNode {
  const { t } = useLingui();
  const { session, strip } = stripProps;
  const model = useParameter<string>(stripProps, `${processor}Model`).value;
  const parameter = session.driver.parameters.byKey.get(
    createParameterKey(strip, ...REPRESENTATIVES[processor]),
  );
  const hasOtherModel = model !== undefined && model !== parameter?.condition?.value;
  return (
    <>
      <ToggleRow {...stripProps} name={`${processor}On`} label={switchLabel} />
      {parameter?.scale.isUnconfirmed && (
        <Notice
          message={t`Values marked ≈ are estimates, because the maker has not published their scale. Change them at the mixer.`}
        />
      )}
      {hasOtherModel ? (
        <Notice
          message={t`The mixer has the ${model} model loaded here. Change it at the mixer.`}
        />
      ) : (
        children
      )}
    </>
  );
}
