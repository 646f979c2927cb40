import { decodeNumbers } from "../bytes";
import { decodeValue, type MixerDriver, type MixerEvent } from "../mixer/driver";
import { FADER_TRAVEL } from "../mixer/fader-travel";
import { EQ_TYPES, type MeterLevels, type StripKind } from "../mixer/model";
import { buildParameterMap, type ParameterRow, type StripTable } from "../mixer/parameter-map";
import {
  createChoiceScale,
  createEnumScale,
  createLinearScale,
  createLogScale,
  createTextScale,
  INVERTED_SWITCH_SCALE,
  type Scale,
  SWITCH_SCALE,
} from "../mixer/scales";
import { listOrdinals } from "../numbers";
import { decodeOsc, encodeOsc, encodeOscWrite, getOscValue } from "./osc";
import { EFFECT_TABLE, EFFECT_TYPES } from "./x32-effects";

// What the X32 and X Air share. Source: Maillot, "Unofficial X32/M32 OSC Remote Protocol".

export const SEND_SCALE: Scale = { ...FADER_TRAVEL, tolerance: 1 / 160 };
export const Q_SCALE = createLogScale(10, 0.3);

const FADER_SCALE: Scale = { ...FADER_TRAVEL, tolerance: 1 / 1023 };
const RATIOS = [1.1, 1.3, 1.5, 2, 2.5, 3, 4, 5, 7, 10, 20, 100];
const RTA_FREQUENCIES_HZ = Array.from({ length: 100 }, (_, bin) => 10_000 * 2 ** ((bin - 90) / 10));

const NAME_ROW: ParameterRow = { name: "name", path: "/config/name", scale: createTextScale(12) };

export const BASIC_ROWS: readonly ParameterRow[] = [
  NAME_ROW,
  { name: "fader", path: "/mix/fader", scale: FADER_SCALE },
  { name: "mute", path: "/mix/on", scale: INVERTED_SWITCH_SCALE },
];

export const DCA_ROWS: readonly ParameterRow[] = [
  NAME_ROW,
  { name: "fader", path: "/fader", scale: FADER_SCALE },
  { name: "mute", path: "/on", scale: INVERTED_SWITCH_SCALE },
];

export const PAN_ROW: ParameterRow = {
  name: "pan",
  path: "/mix/pan",
  scale: createLinearScale(-100, 100),
};

function createTimeRows(processor: "gate" | "comp", prefix: string): ParameterRow[] {
  return [
    { name: `${processor}Attack`, path: `${prefix}/attack`, scale: createLinearScale(0, 120) },
    { name: `${processor}Hold`, path: `${prefix}/hold`, scale: createLogScale(0.02, 2000) },
    { name: `${processor}Release`, path: `${prefix}/release`, scale: createLogScale(5, 4000) },
  ];
}

export const COMPRESSOR_ROWS: readonly ParameterRow[] = [
  { name: "compOn", path: "/dyn/on", scale: SWITCH_SCALE },
  { name: "compThreshold", path: "/dyn/thr", scale: createLinearScale(-60, 0) },
  { name: "compRatio", path: "/dyn/ratio", scale: createChoiceScale(RATIOS) },
  { name: "compKnee", path: "/dyn/knee", scale: createLinearScale(0, 5) },
  { name: "compGain", path: "/dyn/mgain", scale: createLinearScale(0, 24) },
  ...createTimeRows("comp", "/dyn"),
];

export function createGateRows(modes: readonly string[]): ParameterRow[] {
  return [
    { name: "gateOn", path: "/gate/on", scale: SWITCH_SCALE },
    { name: "gateMode", path: "/gate/mode", scale: createEnumScale(modes) },
    { name: "gateThreshold", path: "/gate/thr", scale: createLinearScale(-80, 0) },
    { name: "gateRange", path: "/gate/range", scale: createLinearScale(3, 60) },
    ...createTimeRows("gate", "/gate"),
  ];
}

// oxfmt-ignore
export function createEqRows(count: number, qScale: Scale): ParameterRow[] {
  return [
    { name: "eqOn", path: "/eq/on", scale: SWITCH_SCALE },
    { name: "eqType", count, path: (band) => `/eq/${band}/type`, scale: createEnumScale(EQ_TYPES) },
    { name: "eqFrequency", count, path: (band) => `/eq/${band}/f`, scale: createLogScale(20, 20_000) },
    { name: "eqGain", count, path: (band) => `/eq/${band}/g`, scale: createLinearScale(-15, 15) },
    { name: "eqQ", count, path: (band) => `/eq/${band}/q`, scale: qScale },
  ];
}

/** Pairs `count` strips of `kind` with consecutive RTA source numbers. */
export function listRtaSources(
  kind: StripKind,
  count: number,
  firstSource: number,
): [string, number][] {
  return listOrdinals(count).map((ordinal) => [`${kind}/${ordinal}`, firstSource + ordinal - 1]);
}

export function decodeFixedPointLevels(data: Uint8Array): number[] {
  return decodeNumbers("Int16", "LE", data).map((level) => level / 256);
}

interface FamilyMember {
  readonly tables: readonly StripTable[];
  readonly sceneAddress: string;
  readonly rtaAddress: string;
  readonly returnsPerEffectSlot: number;
  readonly meteredKinds: readonly StripKind[];
  /** By OSC address. Each takes the blob after its count field. */
  readonly meterDecoders: Readonly<Record<string, (data: Uint8Array) => MeterLevels>>;
}

export function createX32FamilyDriver(member: FamilyMember): MixerDriver {
  const parameters = buildParameterMap([...member.tables, EFFECT_TABLE]);
  const encodeIdentify = (): Uint8Array[] => [encodeOsc("/info")];
  const encodeMeterRequest = (address: string): Uint8Array => encodeOsc("/meters", "s", [address]);

  function decodeBlob(address: string, data: Uint8Array): MixerEvent[] {
    if (address === member.rtaAddress) {
      const levelsDb = decodeFixedPointLevels(data);
      return levelsDb.length === RTA_FREQUENCIES_HZ.length
        ? [{ type: "spectrum", spectrum: { frequenciesHz: RTA_FREQUENCIES_HZ, levelsDb } }]
        : [];
    }
    const levels = member.meterDecoders[address]?.(data);
    return levels ? [{ type: "meters", levels }] : [];
  }

  function decodeDatagram(datagram: Uint8Array): MixerEvent[] {
    const message = decodeOsc(datagram);
    if (!message) return [];
    const { address, args } = message;
    if (typeof args[0] === "object") return decodeBlob(address, args[0].subarray(4));
    if ((address === "/info" || address === "/xinfo") && args.length >= 4) {
      const [, name, model, firmware] = args.map(String);
      return [{ type: "identity", identity: { name, model, firmware } }];
    }
    return decodeValue(parameters, address, getOscValue(message));
  }

  return {
    transport: "udp",
    parameters,
    meteredKinds: member.meteredKinds,
    hasSpectrum: true,
    effectRack: { returnsPerSlot: member.returnsPerEffectSlot, types: EFFECT_TYPES },
    createDecoder: () => decodeDatagram,
    encodeIdentify,
    encodeProbe: encodeIdentify,
    encodeKeepAlive: () => [encodeOsc("/xremote")],
    encodeMeterSubscription: () => Object.keys(member.meterDecoders).map(encodeMeterRequest),
    encodeSpectrumSubscription: () => [encodeMeterRequest(member.rtaAddress)],
    encodeRead: ({ address }) => encodeOsc(address),
    encodeWrite: encodeOscWrite,
    encodeSceneRecall: ({ sceneNumber }) => [encodeOsc(member.sceneAddress, "i", [sceneNumber])],
  };
}
