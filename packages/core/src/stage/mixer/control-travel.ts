import { clampNumber } from "../numbers";
import { FADER_TRAVEL } from "./fader-travel";
import type { NumericParameterName } from "./model";
import type { Parameter } from "./parameter-map";
import { createLinearScale, createLogScale, findNearestIndex, type Scale } from "./scales";

export type ParameterUnit =
  "level" | "db" | "attenuation" | "pan" | "hz" | "ms" | "ratio" | "plain";

interface ControlFacts {
  readonly unit: ParameterUnit;
  /** Values are multiples of this. Without it the travel is logarithmic, with 3 significant digits. */
  readonly step?: number;
}

export const CONTROL_FACTS: Record<NumericParameterName, ControlFacts> = {
  fader: { unit: "level", step: 0.1 },
  busSend: { unit: "level", step: 0.1 },
  fxSend: { unit: "level", step: 0.1 },
  pan: { unit: "pan", step: 2 },
  fxSourceBus: { unit: "plain", step: 1 },
  eqFrequency: { unit: "hz" },
  eqGain: { unit: "db", step: 0.5 },
  eqQ: { unit: "plain" },
  gateThreshold: { unit: "db", step: 0.5 },
  gateRange: { unit: "attenuation", step: 1 },
  gateAttack: { unit: "ms", step: 1 },
  gateHold: { unit: "ms" },
  gateRelease: { unit: "ms" },
  compThreshold: { unit: "db", step: 0.5 },
  compRatio: { unit: "ratio" },
  compKnee: { unit: "plain", step: 1 },
  compGain: { unit: "db", step: 0.5 },
  compAttack: { unit: "ms", step: 1 },
  compHold: { unit: "ms" },
  compRelease: { unit: "ms" },
};

/** 1 dB on a fader near 0 dB. */
const NUDGE_TRAVEL = 0.025;

/** How a numeric parameter moves along an on-screen control. Positions run from 0 to 1. */
interface ControlTravel {
  readonly getPosition: (value: number) => number;
  /** Returns the value that lies `distance` along the travel from `value`. */
  readonly moveValue: (value: number, distance: number) => number;
  /** Returns the next value in `direction` that differs on the wire, or `value` at the end. */
  readonly nudgeValue: (value: number, direction: 1 | -1) => number;
}

function createTravelScale({ scale }: Parameter, { unit, step }: ControlFacts): Scale {
  if (unit === "level") return FADER_TRAVEL;
  const { min, max } = scale.range!;
  return step ? createLinearScale(min, max) : createLogScale(min, max);
}

export function createControlTravel(parameter: Parameter): ControlTravel {
  const { scale } = parameter;
  const facts = CONTROL_FACTS[parameter.name as NumericParameterName];
  const travel = createTravelScale(parameter, facts);
  const getPosition = (value: number): number => Number(travel.encode(value));

  function moveValue(value: number, distance: number): number {
    if (distance === 0) return value;
    const exact = Number(travel.decode(clampNumber(getPosition(value) + distance, 0, 1)));
    if (scale.choices) return scale.choices[findNearestIndex(scale.choices, exact)]!;
    return Number(
      (facts.step ? Math.round(exact / facts.step) * facts.step : exact).toPrecision(3),
    );
  }

  function nudgeValue(value: number, direction: 1 | -1): number {
    for (let distance = NUDGE_TRAVEL; distance <= 1; distance += NUDGE_TRAVEL) {
      const candidate = moveValue(value, direction * distance);
      if (scale.encode(candidate) !== scale.encode(value)) return candidate;
    }
    return value;
  }

  return { getPosition, moveValue, nudgeValue };
}
