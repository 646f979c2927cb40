import { padTwoDigits } from "../../text/duration";
import type { MixerDriver } from "../mixer/driver";
import type { MeterLevels } from "../mixer/model";
import type { ParameterRow, StripTable } from "../mixer/parameter-map";
import { createLookupScale, markUnconfirmed } from "../mixer/scales";
import {
  BASIC_ROWS,
  COMPRESSOR_ROWS,
  createEqRows,
  createGateRows,
  createX32FamilyDriver,
  DCA_ROWS,
  decodeFixedPointLevels,
  SEND_SCALE,
  listRtaSources,
  PAN_ROW,
  Q_SCALE,
} from "./x32-family";

/** The sources disagree on whether Q runs upward or downward. */
const XAIR_Q_SCALE = markUnconfirmed(Q_SCALE);

// oxfmt-ignore
const INPUT_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  PAN_ROW,
  { name: "busSend", count: 6, path: (bus) => `/mix/${padTwoDigits(bus)}/level`, scale: SEND_SCALE },
  { name: "fxSend", count: 4, path: (fx) => `/mix/${padTwoDigits(fx + 6)}/level`, scale: SEND_SCALE },
  ...createEqRows(4, XAIR_Q_SCALE),
];
const GATE_ROWS = createGateRows(["GATE", "EXP2", "EXP3", "EXP4", "DUCK"]);
const OUTPUT_ROWS = [...BASIC_ROWS, ...createEqRows(6, XAIR_Q_SCALE), ...COMPRESSOR_ROWS];

const RTA_SOURCE_ROW: ParameterRow = {
  name: "rtaSource",
  path: "/-stat/rta/source",
  scale: createLookupScale([...listRtaSources("channel", 16, 0), ...listRtaSources("main", 1, 31)]),
};

// oxfmt-ignore
const TABLES: readonly StripTable[] = [
  { kind: "channel", count: 16, getPrefix: (strip) => `/ch/${padTwoDigits(strip)}`, rows: [...INPUT_ROWS, ...GATE_ROWS, ...COMPRESSOR_ROWS] },
  { kind: "fxReturn", count: 4, getPrefix: (strip) => `/rtn/${strip}`, rows: INPUT_ROWS },
  { kind: "fxSend", count: 4, getPrefix: (strip) => `/fxsend/${strip}`, rows: BASIC_ROWS },
  { kind: "bus", count: 6, getPrefix: (strip) => `/bus/${strip}`, rows: OUTPUT_ROWS },
  { kind: "dca", count: 4, getPrefix: (strip) => `/dca/${strip}`, rows: DCA_ROWS },
  { kind: "main", count: 1, getPrefix: () => "/lr", rows: [...OUTPUT_ROWS, PAN_ROW] },
  { kind: "main", count: 1, rows: [RTA_SOURCE_ROW] },
];

function decodeMeters(data: Uint8Array): MeterLevels {
  const levels = decodeFixedPointLevels(data);
  const getStereoLevel = (offset: number): number => Math.max(...levels.slice(offset, offset + 2));
  return {
    channel: levels.slice(0, 16),
    fxReturn: [18, 20, 22, 24].map(getStereoLevel),
    bus: levels.slice(26, 32),
    fxSend: levels.slice(32, 36),
    main: [getStereoLevel(36)],
  };
}

export function createXAirDriver(): MixerDriver {
  return createX32FamilyDriver({
    tables: TABLES,
    sceneAddress: "/-snap/load",
    rtaAddress: "/meters/4",
    returnsPerEffectSlot: 1,
    meteredKinds: ["channel", "fxReturn", "bus", "fxSend", "main"],
    meterDecoders: { "/meters/1": decodeMeters },
  });
}
