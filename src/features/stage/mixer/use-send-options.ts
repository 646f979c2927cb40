import { listSendMixes } from "@worship/core/stage/mixer/mixes";
import { createParameterKey, MAIN_STRIP, type StripId } from "@worship/core/stage/mixer/model";
import { listParameterIndexes } from "@worship/core/stage/mixer/parameter-map";
import type { ChoiceOption } from "@/src/components/controls/choice";
import { useStripOptions } from "./mixer-labels";
import { type StripProps, useMixerState, useMixerValues } from "./use-mixer";

/** Returns the mixes that `strip` can send to. A bus that feeds an effect says which. */
export function useSendOptions({ session, strip }: StripProps): ChoiceOption<StripId>[] {
  const { parameters } = session.driver;
  const options = useStripOptions(
    session,
    listSendMixes(parameters, useMixerState(session).strips, strip),
  );
  const effects = listParameterIndexes(parameters, MAIN_STRIP, "fxSourceBus");
  const sourceBuses = useMixerValues(
    session,
    effects.map((fx) => createParameterKey(MAIN_STRIP, "fxSourceBus", fx)),
  );
  return options.map(({ value, label }) => {
    const fx = effects.find((candidate) => value === `bus/${sourceBuses[candidate - 1]}`);
    return { value, label: fx ? `${label} · FX ${fx}` : label };
  });
}
