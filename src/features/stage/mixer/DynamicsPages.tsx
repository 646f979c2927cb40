import { useLingui } from "@lingui/react/macro";
import {
  computeCompressorOutputDb,
  computeGateOutputDb,
} from "@worship/core/stage/mixer/response-curves";
import type { ReactNode } from "react";
import { SliderRow } from "./ParameterRows";
import { ProcessorFrame } from "./ProcessorFrame";
import { TransferCurve } from "./TransferCurve";
import { type StripProps, useParameter } from "./use-mixer";

/** Desks state the knee as a number from 0 to 5; the curve draws each step this wide. */
const KNEE_DB_PER_STEP = 3;

function TimeRows({
  processor,
  ...stripProps
}: StripProps & { processor: "gate" | "comp" }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <SliderRow {...stripProps} name={`${processor}Attack`} label={t`Attack time`} />
      <SliderRow {...stripProps} name={`${processor}Hold`} label={t`Hold time`} />
      <SliderRow {...stripProps} name={`${processor}Release`} label={t`Release time`} />
    </>
  );
}

export function GatePage(stripProps: StripProps): ReactNode {
  const { t } = useLingui();
  const thresholdDb = useParameter<number>(stripProps, "gateThreshold").value;
  const rangeDb = useParameter<number>(stripProps, "gateRange").value;
  const mode = useParameter<string>(stripProps, "gateMode").value ?? "GATE";
  return (
    <ProcessorFrame {...stripProps} processor="gate" switchLabel={t`Gate on`}>
      {thresholdDb !== undefined && (
        <TransferCurve
          thresholdDb={thresholdDb}
          isSketch={rangeDb === undefined}
          getOutputDb={(inputDb) =>
            computeGateOutputDb(inputDb, { thresholdDb, rangeDb: rangeDb ?? 60, mode })
          }
        />
      )}
      <SliderRow {...stripProps} name="gateThreshold" label={t`Threshold`} />
      <SliderRow {...stripProps} name="gateRange" label={t`Gate depth`} />
      <TimeRows {...stripProps} processor="gate" />
    </ProcessorFrame>
  );
}

export function CompressorPage(stripProps: StripProps): ReactNode {
  const { t } = useLingui();
  const thresholdDb = useParameter<number>(stripProps, "compThreshold").value;
  const ratio = useParameter<number>(stripProps, "compRatio").value;
  const kneeDb = KNEE_DB_PER_STEP * (useParameter<number>(stripProps, "compKnee").value ?? 0);
  const gainDb = useParameter<number>(stripProps, "compGain").value ?? 0;
  return (
    <ProcessorFrame {...stripProps} processor="comp" switchLabel={t`Compressor on`}>
      {thresholdDb !== undefined && (
        <TransferCurve
          thresholdDb={thresholdDb}
          isSketch={ratio === undefined}
          getOutputDb={(inputDb) =>
            computeCompressorOutputDb(inputDb, { thresholdDb, ratio: ratio ?? 3, kneeDb, gainDb })
          }
        />
      )}
      <SliderRow {...stripProps} name="compThreshold" label={t`Threshold`} />
      <SliderRow {...stripProps} name="compRatio" label={t`Ratio`} />
      <SliderRow {...stripProps} name="compKnee" label={t`Knee`} />
      <SliderRow {...stripProps} name="compGain" label={t`Make-up gain`} />
      <TimeRows {...stripProps} processor="comp" />
    </ProcessorFrame>
  );
}
