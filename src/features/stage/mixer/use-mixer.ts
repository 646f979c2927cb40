import type { MixerSession, MixerState } from "@worship/core/stage/mixer/mixer-session";
import {
  createParameterKey,
  type ParameterKey,
  type ParameterName,
  type ParameterValue,
  type StripId,
} from "@worship/core/stage/mixer/model";
import type { Parameter } from "@worship/core/stage/mixer/parameter-map";
import { useMemo, useSyncExternalStore } from "react";
import { reportStageError } from "../stage-errors";
import { useStageLock } from "../use-stage-lock";

export interface StripProps {
  readonly session: MixerSession;
  readonly strip: StripId;
}

type MixerValues = readonly (ParameterValue | undefined)[];

interface ValuesSource {
  readonly subscribe: (listener: () => void) => () => void;
  readonly getSnapshot: () => MixerValues;
}

export function useMixerState(session: MixerSession): MixerState {
  return useSyncExternalStore(session.watchState, session.getState);
}

function createValuesSource(
  session: MixerSession | undefined,
  keys: readonly ParameterKey[],
): ValuesSource {
  let snapshot: MixerValues = [];
  return {
    subscribe: (listener) => {
      const unwatchFunctions = keys.map((key) => session?.watchValue(key, listener));
      return () => unwatchFunctions.forEach((unwatch) => unwatch?.());
    },
    getSnapshot: () => {
      const values = keys.map((key) => session?.getValue(key));
      if (values.some((value, index) => value !== snapshot[index])) snapshot = values;
      return snapshot;
    },
  };
}

/** Reads `keys` from the desk, and renders again only when one of their values changes. */
export function useMixerValues(
  session: MixerSession | undefined,
  keys: readonly ParameterKey[],
): MixerValues {
  const joinedKeys = keys.join();
  const source = useMemo(
    () => createValuesSource(session, joinedKeys.split(",") as ParameterKey[]),
    [session, joinedKeys],
  );
  return useSyncExternalStore(source.subscribe, source.getSnapshot);
}

interface ParameterControl<Value> {
  /** Undefined when the desk does not offer the parameter. */
  readonly parameter: Parameter | undefined;
  /** Undefined until the desk has sent it. */
  readonly value: Value | undefined;
  readonly isEditable: boolean;
  readonly setValue: (value: Value) => void;
}

export function useParameter<Value extends ParameterValue>(
  { session, strip }: StripProps,
  name: ParameterName,
  index = 0,
): ParameterControl<Value> {
  const key = createParameterKey(strip, name, index);
  const parameter = session.driver.parameters.byKey.get(key);
  const [value] = useMixerValues(session, [key]);
  const isLocked = useStageLock();
  return {
    parameter,
    value: value as Value | undefined,
    isEditable: !isLocked && value !== undefined && !parameter?.scale.isUnconfirmed,
    setValue: (nextValue) => {
      try {
        // A write that the desk does not take shows as the control moving back.
        if (nextValue !== session.getValue(key)) void session.writeValue(key, nextValue);
      } catch (error) {
        reportStageError(error);
      }
    },
  };
}
