import { padTwoDigits } from "../../text/duration";
import {
  type EffectControlName,
  type EffectType,
  PARAMETERS_PER_EFFECT_SLOT,
} from "../mixer/effects";
import type { StripTable } from "../mixer/parameter-map";
import {
  createLinearScale,
  createLogScale,
  createUnitScale,
  quantizeScale,
  type Scale,
} from "../mixer/scales";

// The reverbs and delays of the X32 and X Air. Sources: the effects appendix of Maillot's protocol
// document, and the scene parsers in pmaillot/X32-Behringer.

type ControlRow = readonly [name: EffectControlName, parameterNumber: number, scale: Scale];

const SLOT_COUNT = 4;
const MAX_TYPE_NUMBER = 60;
const PRE_DELAY_SCALE = createLinearScale(0, 200);
const DELAY_TIME_SCALE = createLinearScale(1, 3000);
const PERCENT_SCALE = createLinearScale(0, 100);
const LOW_CUT_SCALE = createLogScale(10, 500);
const HIGH_CUT_SCALE = createLogScale(200, 20_000);
/** The sources start this range at 0 and at 1. */
const STEREO_REPEATS_SCALE: Scale = { ...PERCENT_SCALE, isApproximate: true };

function defineEffect(label: string, rows: readonly ControlRow[]): EffectType {
  return {
    label,
    controls: rows.map(([name, parameterNumber, scale]) => ({ name, parameterNumber, scale })),
  };
}

function createFilterRows(lowCutNumber: number): ControlRow[] {
  return [
    ["lowCut", lowCutNumber, LOW_CUT_SCALE],
    ["highCut", lowCutNumber + 1, HIGH_CUT_SCALE],
  ];
}

function defineReverb(label: string, decayScale: Scale, lowCutNumber = 7): EffectType {
  return defineEffect(label, [
    ["decay", 2, decayScale],
    ["preDelay", 1, PRE_DELAY_SCALE],
    ...createFilterRows(lowCutNumber),
  ]);
}

function defineDelay(label: string, repeatsNumber: number): EffectType {
  return defineEffect(label, [
    ["delayTime", 1, DELAY_TIME_SCALE],
    ["repeats", repeatsNumber, PERCENT_SCALE],
    ...createFilterRows(repeatsNumber + 1),
  ]);
}

/** Its decay is left out, because the sources disagree on whether the scale is linear. */
const VINTAGE_REVERB = defineEffect("Vintage Reverb", [
  ["preDelay", 1, createLinearScale(0, 120)],
  ["lowCut", 7, LOW_CUT_SCALE],
  ["highCut", 8, createLogScale(10_000, 20_000)],
]);

const STEREO_DELAY = defineEffect("Stereo Delay", [
  ["delayTime", 2, DELAY_TIME_SCALE],
  ["leftRepeats", 10, STEREO_REPEATS_SCALE],
  ["rightRepeats", 11, STEREO_REPEATS_SCALE],
  ...createFilterRows(7),
]);

export const EFFECT_TYPES: ReadonlyMap<number, EffectType> = new Map([
  [0, defineReverb("Hall Reverb", createLogScale(0.2, 5))],
  [1, defineReverb("Ambiance", createLogScale(0.2, 7.3))],
  [2, defineReverb("Rich Plate Reverb", createLogScale(0.3, 29))],
  [3, defineReverb("Room Reverb", createLogScale(0.3, 29))],
  [4, defineReverb("Chamber Reverb", createLogScale(0.3, 29))],
  [5, defineReverb("Plate Reverb", createLogScale(0.5, 10))],
  [6, VINTAGE_REVERB],
  [7, defineReverb("Vintage Room", createLogScale(0.1, 20), 9)],
  [10, STEREO_DELAY],
  [11, defineDelay("3-Tap Delay", 4)],
  [12, defineDelay("Rhythm Delay", 3)],
  [26, defineDelay("Modulation Delay", 3)],
]);

function getParameterPath(index: number): string {
  const slot = Math.ceil(index / PARAMETERS_PER_EFFECT_SLOT);
  return `/fx/${slot}/par/${padTwoDigits(index - (slot - 1) * PARAMETERS_PER_EFFECT_SLOT)}`;
}

export const EFFECT_TABLE: StripTable = {
  kind: "main",
  count: 1,
  rows: [
    {
      name: "fxType",
      count: SLOT_COUNT,
      path: (slot) => `/fx/${slot}/type`,
      scale: quantizeScale(createUnitScale(0, MAX_TYPE_NUMBER)),
    },
    {
      name: "fxParameter",
      count: SLOT_COUNT * PARAMETERS_PER_EFFECT_SLOT,
      path: getParameterPath,
      scale: createUnitScale(0, 1),
    },
  ],
};
