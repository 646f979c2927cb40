import { parseStripId, type StripId } from "./model";
import type { Scale } from "./scales";

export type EffectControlName =
  | "preDelay"
  | "decay"
  | "delayTime"
  | "repeats"
  | "leftRepeats"
  | "rightRepeats"
  | "lowCut"
  | "highCut";

/** The meaning that an effect type gives to one of its slot's generic parameters. */
export interface EffectControl {
  readonly name: EffectControlName;
  /** From 1. */
  readonly parameterNumber: number;
  /** Converts between the control's unit and the `fxParameter` value, which runs from 0 to 1. */
  readonly scale: Scale;
}

export interface EffectType {
  /** As the desk's own screen names it. */
  readonly label: string;
  readonly controls: readonly EffectControl[];
}

/** A desk's effect slots. Their `fxType` and `fxParameter` values belong to the main strip. */
export interface EffectRack {
  readonly returnsPerSlot: number;
  /** By `fxType` value. An absent type has no confirmed scales. */
  readonly types: ReadonlyMap<number, EffectType>;
}

export const PARAMETERS_PER_EFFECT_SLOT = 12;

/** Returns the index of the `fxParameter` that holds `parameterNumber` of `slot`. */
export function getEffectParameterIndex(slot: number, parameterNumber: number): number {
  return (slot - 1) * PARAMETERS_PER_EFFECT_SLOT + parameterNumber;
}

/** Returns the slot, from 1, that feeds `strip`, or null when `strip` is not an FX return. */
export function getEffectSlot({ returnsPerSlot }: EffectRack, strip: StripId): number | null {
  const { kind, stripNumber } = parseStripId(strip);
  return kind === "fxReturn" ? Math.ceil(stripNumber / returnsPerSlot) : null;
}
