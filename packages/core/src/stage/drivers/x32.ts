import { padTwoDigits } from "../../text/duration";
import { decodeNumbers } from "../bytes";
import type { MixerDriver } from "../mixer/driver";
import type { ParameterRow, StripTable } from "../mixer/parameter-map";
import { createLookupScale, createUnitScale, quantizeScale, SWITCH_SCALE } from "../mixer/scales";
import { convertAmplitudeToDb } from "../numbers";
import {
  BASIC_ROWS,
  COMPRESSOR_ROWS,
  createEqRows,
  createGateRows,
  createX32FamilyDriver,
  DCA_ROWS,
  SEND_SCALE,
  listRtaSources,
  PAN_ROW,
  Q_SCALE,
} from "./x32-family";

// oxfmt-ignore
const INPUT_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  PAN_ROW,
  { name: "busSend", count: 16, path: (bus) => `/mix/${padTwoDigits(bus)}/level`, scale: SEND_SCALE },
  { name: "busSendOn", count: 16, path: (bus) => `/mix/${padTwoDigits(bus)}/on`, scale: SWITCH_SCALE },
  ...createEqRows(4, Q_SCALE),
];
const GATE_ROWS = createGateRows(["EXP2", "EXP3", "EXP4", "GATE", "DUCK"]);
const OUTPUT_ROWS = [...BASIC_ROWS, ...createEqRows(6, Q_SCALE), ...COMPRESSOR_ROWS];

const DESK_ROWS: readonly ParameterRow[] = [
  {
    name: "fxSourceBus",
    count: 4,
    path: (fx) => `/fx/${fx}/source/l`,
    scale: quantizeScale(createUnitScale(0, 17)),
  },
  {
    name: "rtaSource",
    path: "/-prefs/rta/source",
    scale: createLookupScale([
      ["monitor", 1],
      ...listRtaSources("channel", 32, 2),
      ...listRtaSources("bus", 16, 50),
      ...listRtaSources("main", 1, 72),
    ]),
  },
];

// oxfmt-ignore
const TABLES: readonly StripTable[] = [
  { kind: "channel", count: 32, getPrefix: (strip) => `/ch/${padTwoDigits(strip)}`, rows: [...INPUT_ROWS, ...GATE_ROWS, ...COMPRESSOR_ROWS] },
  { kind: "fxReturn", count: 8, getPrefix: (strip) => `/fxrtn/${padTwoDigits(strip)}`, rows: INPUT_ROWS },
  { kind: "bus", count: 16, getPrefix: (strip) => `/bus/${padTwoDigits(strip)}`, rows: OUTPUT_ROWS },
  { kind: "dca", count: 8, getPrefix: (strip) => `/dca/${strip}`, rows: DCA_ROWS },
  { kind: "main", count: 1, getPrefix: () => "/main/st", rows: [...OUTPUT_ROWS, PAN_ROW] },
  { kind: "main", count: 1, rows: DESK_ROWS },
];

function decodeLevels(data: Uint8Array, count: number): number[] {
  return decodeNumbers("Float32", "LE", data.subarray(0, count * 4)).map(convertAmplitudeToDb);
}

export function createX32Driver(): MixerDriver {
  return createX32FamilyDriver({
    tables: TABLES,
    sceneAddress: "/-action/goscene",
    rtaAddress: "/meters/15",
    returnsPerEffectSlot: 2,
    meteredKinds: ["channel", "bus", "main"],
    meterDecoders: {
      "/meters/1": (data) => ({ channel: decodeLevels(data, 32) }),
      // 16 buses, 6 matrices, then main left and right.
      "/meters/2": (data) => {
        const levels = decodeLevels(data, 24);
        return { bus: levels.slice(0, 16), main: [Math.max(...levels.slice(22))] };
      },
    },
  });
}
