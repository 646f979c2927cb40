import type { StripCounts, StripKind } from "../mixer/model";
import type { ParameterRow, StripTable } from "../mixer/parameter-map";
import {
  addOffPosition,
  createTextScale,
  createUnitScale,
  INVERTED_SWITCH_SCALE,
  markUnconfirmed,
  quantizeScale,
  type Scale,
  SWITCH_SCALE,
} from "../mixer/scales";

// Source: the parameter lists in bitfocus/companion-module-yamaha-rcp. An address is `PATH x y`.

export type YamahaFamily = "tf" | "clql" | "dm3";

type RcpRow = ParameterRow & { readonly path: string };

export const RCP_PREFIX = "MIXER:Current/";

export const STRIP_COUNTS_BY_MODEL: ReadonlyMap<string, StripCounts> = new Map([
  ["TF1", { channel: 32 }],
  ["CL1", { channel: 48 }],
  ["CL3", { channel: 64 }],
  ["QL1", { channel: 32, bus: 16 }],
  ["QL5", { channel: 64, bus: 16 }],
]);

function createRcpScale(min: number, max: number, factor: number): Scale {
  return quantizeScale(createUnitScale(min, max, factor));
}

const LEVEL_SCALE = { ...addOffPosition(createRcpScale(-138, 10, 100), -32768), tolerance: 50 };

const BASIC_ROWS: readonly RcpRow[] = [
  { name: "name", path: "Label/Name", scale: createTextScale(8) },
  { name: "fader", path: "Fader/Level", scale: LEVEL_SCALE },
  { name: "mute", path: "Fader/On", scale: INVERTED_SWITCH_SCALE },
];

const FX_SEND_ROWS: readonly RcpRow[] = [
  { name: "fxSend", count: 2, path: "ToFx/Level", scale: LEVEL_SCALE },
  { name: "fxSendOn", count: 2, path: "ToFx/On", scale: SWITCH_SCALE },
];

const THRESHOLD_ROWS: readonly RcpRow[] = [
  { name: "gateThreshold", path: "Dyna1/Threshold", scale: createRcpScale(-72, 0, 10) },
  { name: "compThreshold", path: "Dyna2/Threshold", scale: createRcpScale(-54, 0, 10) },
];

// oxfmt-ignore
const MIX_EQ_ROWS: readonly RcpRow[] = [
  { name: "eqFrequency", count: 4, path: "PEQ/Band/Freq", scale: markUnconfirmed(createRcpScale(20, 20_000, 10)) },
  { name: "eqGain", count: 4, path: "PEQ/Band/Gain", scale: markUnconfirmed(createRcpScale(-18, 18, 100)) },
  { name: "eqQ", count: 4, path: "PEQ/Band/Q", scale: markUnconfirmed(createRcpScale(0.1, 16, 1000)) },
];

function createTable(
  kind: StripKind,
  node: string,
  count: number,
  extraRows: readonly RcpRow[] = [],
): StripTable {
  const rows = [...BASIC_ROWS, ...extraRows].map((row) => ({
    ...row,
    path: (index: number, stripNumber: number) =>
      `${RCP_PREFIX}${node}/${row.path} ${stripNumber - 1} ${Math.max(0, index - 1)}`,
  }));
  return { kind, count, rows };
}

function createChannelTable(
  count: number,
  busCount: number,
  extraRows: readonly RcpRow[],
): StripTable {
  return createTable("channel", "InCh", count, [
    { name: "pan", path: "ToSt/Pan", scale: createRcpScale(-100, 100, 0.63) },
    { name: "busSend", count: busCount, path: "ToMix/Level", scale: LEVEL_SCALE },
    { name: "busSendOn", count: busCount, path: "ToMix/On", scale: SWITCH_SCALE },
    ...extraRows,
  ]);
}

export const YAMAHA_TABLES: Record<YamahaFamily, readonly StripTable[]> = {
  tf: [
    createChannelTable(40, 20, FX_SEND_ROWS),
    createTable("fxReturn", "FxRtnCh", 4),
    createTable("bus", "Mix", 20),
    createTable("dca", "DCA", 8),
    createTable("main", "St", 1),
  ],
  clql: [
    createChannelTable(72, 24, THRESHOLD_ROWS),
    createTable("bus", "Mix", 24),
    createTable("dca", "DCA", 16),
    createTable("main", "St", 1),
  ],
  dm3: [
    createChannelTable(16, 6, FX_SEND_ROWS),
    createTable("fxReturn", "FxRtnCh", 4),
    createTable("bus", "Mix", 6, MIX_EQ_ROWS),
    createTable("main", "St", 1),
  ],
};
