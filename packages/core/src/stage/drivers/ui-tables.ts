import type { ParameterRow, StripTable } from "../mixer/parameter-map";
import {
  addOffPosition,
  createLinearScale,
  createLogScale,
  createLookupScale,
  createNumericScale,
  createTextScale,
  INVERTED_SWITCH_SCALE,
  SWITCH_SCALE,
} from "../mixer/scales";
import { convertAmplitudeToDb, listOrdinals } from "../numbers";

// Sources: fmalcher/soundcraft-ui, and GabFrank/ui24r-virtual-sound-engineer's measurements.

const BISECTION_STEPS = 48;

function convertFaderToDb(position: number): number {
  const exponent =
    23.9084482 * position -
    26.23877598 * position ** 2 +
    12.19524969 * position ** 3 -
    0.4878099877 * position ** 4;
  const taper = position < 0.055 ? Math.sin(28.55993321 * position) : 1;
  return convertAmplitudeToDb(2.676529518e-4 * Math.exp(exponent) * taper);
}

function convertDbToFader(db: number): number {
  let lower = 0;
  let upper = 1;
  for (let step = 0; step < BISECTION_STEPS; step++) {
    const middle = (lower + upper) / 2;
    if (convertFaderToDb(middle) < db) lower = middle;
    else upper = middle;
  }
  return upper;
}

/** Positions that the desk defines exactly, where the fitted curve is off in the last digits. */
const EXACT_POSITIONS_BY_DB = new Map([
  [-60, 1 / 17],
  [-10, 9 / 17],
  [0, 13 / 17],
  [10, 1],
]);

const LEVEL_SCALE = addOffPosition(
  createNumericScale(
    { min: -90, max: 10 },
    (db) => EXACT_POSITIONS_BY_DB.get(db) ?? convertDbToFader(db),
    convertFaderToDb,
  ),
);
const RATIO_SCALE = createNumericScale(
  { min: 1, max: 50 },
  (ratio) => 1 / ratio,
  (wire) => 1 / wire,
);

const FADER_ROW: ParameterRow = { name: "fader", path: ".mix", scale: LEVEL_SCALE };
const PAN_ROW: ParameterRow = { name: "pan", path: ".pan", scale: createLinearScale(-100, 100) };

const BASIC_ROWS: readonly ParameterRow[] = [
  FADER_ROW,
  { name: "name", path: ".name", scale: createTextScale(20) },
  { name: "mute", path: ".mute", scale: SWITCH_SCALE },
];

// oxfmt-ignore
const CHANNEL_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  PAN_ROW,
  { name: "busSend", count: 10, path: (bus) => `.aux.${bus - 1}.value`, scale: LEVEL_SCALE },
  { name: "fxSend", count: 4, path: (fx) => `.fx.${fx - 1}.value`, scale: LEVEL_SCALE },
  { name: "eqOn", path: ".eq.bypass", scale: INVERTED_SWITCH_SCALE },
  { name: "eqFrequency", count: 4, path: (band) => `.eq.b${band}.freq`, scale: createLogScale(20, 22_050) },
  { name: "eqGain", count: 4, path: (band) => `.eq.b${band}.gain`, scale: createLinearScale(-20, 20) },
  { name: "eqQ", count: 4, path: (band) => `.eq.b${band}.q`, scale: createLogScale(0.05, 15) },
  { name: "gateOn", path: ".gate.enabled", scale: SWITCH_SCALE },
  { name: "gateRange", path: ".gate.depth", scale: createLinearScale(60, 0) },
  { name: "compOn", path: ".dyn.bypass", scale: INVERTED_SWITCH_SCALE },
  { name: "compThreshold", path: ".dyn.threshold", scale: createLinearScale(-90, 6) },
  { name: "compRatio", path: ".dyn.ratio", scale: RATIO_SCALE },
];

const RTA_SOURCE_ROW: ParameterRow = {
  name: "rtaSource",
  path: "var.rta",
  scale: createLookupScale([
    ["none", ""],
    ["main/1", "m"],
    ...listOrdinals(24).map((strip) => [`channel/${strip}`, `i.${strip - 1}`] as const),
  ]),
};

export const UI_TABLES: readonly StripTable[] = [
  { kind: "channel", count: 24, getPrefix: (strip) => `i.${strip - 1}`, rows: CHANNEL_ROWS },
  { kind: "fxReturn", count: 4, getPrefix: (strip) => `f.${strip - 1}`, rows: BASIC_ROWS },
  { kind: "bus", count: 10, getPrefix: (strip) => `a.${strip - 1}`, rows: BASIC_ROWS },
  { kind: "main", count: 1, getPrefix: () => "m", rows: [FADER_ROW, PAN_ROW] },
  { kind: "main", count: 1, rows: [RTA_SOURCE_ROW] },
];
