import { clampNumber } from "../numbers";
import type { EffectControlName } from "./effects";
import { FADER_TRAVEL } from "./fader-travel";
import type { NumericParameterName, ParameterName } from "./model";
import { createLinearScale, createLogScale, findNearestIndex, type Scale } from "./scales";

export type ParameterUnit =
  | "level"
  | "db"
  | "attenuation"
  | "pan"
  | "hz"
  | "ms"
  | "seconds"
  | "percent"
  | "ratio"
  | "plain";

/** A desk parameter or an effect control. */
export interface ScaledControl {
  readonly name: ParameterName | EffectControlName;
  readonly scale: Scale;
}

interface ControlFacts {
  readonly unit: ParameterUnit;
  /** Values are multiples of this. Without it the travel is logarithmic, with 3 significant digits. */
  readonly step?: number;
  /** The travel of one nudge, where the default would be too coarse. */
  readonly nudgeTravel?: number;
}

export const CONTROL_FACTS: Record<NumericParameterName | EffectControlName, ControlFacts> = {
  fader: { unit: "level", step: 0.1 },
  busSend: { unit: "level", step: 0.1 },
  fxSend: { unit: "level", step: 0.1 },
  pan: { unit: "pan", step: 2 },
  fxSourceBus: { unit: "plain", step: 1 },
  fxType: { unit: "plain", step: 1 },
  fxParameter: { unit: "plain", step: 0.01 },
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
  preDelay: { unit: "ms", step: 2 },
  decay: { unit: "seconds" },
  delayTime: { unit: "ms", step: 1, nudgeTravel: 1 / 600 },
  repeats: { unit: "percent", step: 1 },
  leftRepeats: { unit: "percent", step: 1 },
  rightRepeats: { unit: "percent", step: 1 },
  lowCut: { unit: "hz" },
  highCut: { unit: "hz" },
};

export function getControlFacts({ name }: ScaledControl): ControlFacts {
  return CONTROL_FACTS[name as keyof typeof CONTROL_FACTS];
}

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

function createTravelScale({ scale }: ScaledControl, { unit, step }: ControlFacts): Scale {
  if (unit === "level") return FADER_TRAVEL;
  const { min, max } = scale.range!;
  return step ? createLinearScale(min, max) : createLogScale(min, max);
}

export function createControlTravel(control: ScaledControl): ControlTravel {
  const { scale } = control;
  const facts = getControlFacts(control);
  const { nudgeTravel = NUDGE_TRAVEL } = facts;
  const travel = createTravelScale(control, facts);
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
    for (let distance = nudgeTravel; distance <= 1; distance += nudgeTravel) {
      const candidate = moveValue(value, direction * distance);
      if (scale.encode(candidate) !== scale.encode(value)) return candidate;
    }
    return value;
  }

  return { getPosition, moveValue, nudgeValue };
}
