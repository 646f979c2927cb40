import { useLingui } from "@lingui/react/macro";
import { MAX_TRANSPOSE_SEMITONES } from "@worship/core/music/key";
import type { ReactNode } from "react";
import { Stepper, type StepperProps } from "../controls/Stepper";

export function TransposeStepper({
  value,
  onChange,
}: Pick<StepperProps, "value" | "onChange">): ReactNode {
  const { t } = useLingui();
  return (
    <Stepper
      value={value}
      min={-MAX_TRANSPOSE_SEMITONES}
      max={MAX_TRANSPOSE_SEMITONES}
      valueText={value > 0 ? `+${value}` : String(value).replace("-", "−")}
      decreaseLabel={t`Transpose down`}
      increaseLabel={t`Transpose up`}
      onChange={onChange}
    />
  );
}
