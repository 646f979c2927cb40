import { decodeUtf8 } from "../bytes";
import { decodeValue, type MixerDriver, type MixerEvent } from "../mixer/driver";
import { buildParameterMap, type ParameterRow, type StripTable } from "../mixer/parameter-map";
import {
  addOffPosition,
  createChoiceScale,
  createTextScale,
  createUnitScale,
  findNearestIndex,
  quantizeScale,
  type Scale,
  SWITCH_SCALE,
} from "../mixer/scales";
import { listOrdinals } from "../numbers";
import { decodeOsc, encodeOsc, encodeOscWrite, getOscValue } from "./osc";
import {
  decodeWingMeters,
  encodeWingMeterPort,
  encodeWingMeterRenewal,
  encodeWingMeterRequest,
  WING_METERED_KINDS,
  type WingMeterRequest,
} from "./wing-meters";

// Source: Maillot, "Wing Remote Protocols".

const RATIOS = [1.1, 1.2, 1.3, 1.5, 1.7, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 10, 20, 50, 100];
const RATIO_SCALE: Scale = {
  ...createChoiceScale(RATIOS),
  encode: (value) => {
    const ratio = RATIOS[findNearestIndex(RATIOS, Number(value))]!;
    return ratio.toFixed(ratio < 10 ? 1 : 0);
  },
  decode: (wire) => (Number(wire) >= 1 ? Number(wire) : undefined),
};
const LEVEL_SCALE: Scale = { ...addOffPosition(createUnitScale(-144, 10), -144), tolerance: 0.25 };
const TEXT_SCALE = createTextScale(16);

// The meaning of a processor's parameters depends on the model that is loaded.
const STANDARD_EQ = { name: "eqModel", value: "STD" } as const;
const STANDARD_GATE = { name: "gateModel", value: "GATE" } as const;
const STANDARD_COMPRESSOR = { name: "compModel", value: "COMP" } as const;

const BASIC_ROWS: readonly ParameterRow[] = [
  { name: "name", path: "/name", scale: TEXT_SCALE },
  { name: "fader", path: "/fdr", scale: LEVEL_SCALE },
  { name: "mute", path: "/mute", scale: SWITCH_SCALE },
];
const PAN_ROW: ParameterRow = { name: "pan", path: "/pan", scale: createUnitScale(-100, 100) };

const INPUT_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  PAN_ROW,
  { name: "busSend", count: 16, path: (bus) => `/send/${bus}/lvl`, scale: LEVEL_SCALE },
  { name: "busSendOn", count: 16, path: (bus) => `/send/${bus}/on`, scale: SWITCH_SCALE },
];

// oxfmt-ignore
const EQ_ROWS: readonly ParameterRow[] = [
  { name: "eqOn", path: "/eq/on", scale: SWITCH_SCALE },
  { name: "eqModel", path: "/eq/mdl", scale: TEXT_SCALE },
  { name: "eqFrequency", count: 4, path: (band) => `/eq/${band}f`, scale: createUnitScale(20, 20_000), condition: STANDARD_EQ },
  { name: "eqGain", count: 4, path: (band) => `/eq/${band}g`, scale: createUnitScale(-15, 15), condition: STANDARD_EQ },
  { name: "eqQ", count: 4, path: (band) => `/eq/${band}q`, scale: createUnitScale(0.44, 10), condition: STANDARD_EQ },
];

// oxfmt-ignore
const GATE_ROWS: readonly ParameterRow[] = [
  { name: "gateOn", path: "/gate/on", scale: SWITCH_SCALE },
  { name: "gateModel", path: "/gate/mdl", scale: TEXT_SCALE },
  { name: "gateThreshold", path: "/gate/thr", scale: createUnitScale(-80, 0), condition: STANDARD_GATE },
  { name: "gateRange", path: "/gate/range", scale: createUnitScale(3, 60), condition: STANDARD_GATE },
  { name: "gateAttack", path: "/gate/att", scale: createUnitScale(0, 120), condition: STANDARD_GATE },
  { name: "gateHold", path: "/gate/hld", scale: createUnitScale(1, 200), condition: STANDARD_GATE },
  { name: "gateRelease", path: "/gate/rel", scale: createUnitScale(4, 4000), condition: STANDARD_GATE },
];

// oxfmt-ignore
const COMPRESSOR_ROWS: readonly ParameterRow[] = [
  { name: "compOn", path: "/dyn/on", scale: SWITCH_SCALE },
  { name: "compModel", path: "/dyn/mdl", scale: TEXT_SCALE },
  { name: "compGain", path: "/dyn/gain", scale: createUnitScale(-6, 12) },
  { name: "compThreshold", path: "/dyn/thr", scale: createUnitScale(-60, 0), condition: STANDARD_COMPRESSOR },
  { name: "compRatio", path: "/dyn/ratio", scale: RATIO_SCALE, condition: STANDARD_COMPRESSOR },
  { name: "compKnee", path: "/dyn/knee", scale: quantizeScale(createUnitScale(0, 5)), condition: STANDARD_COMPRESSOR },
  { name: "compAttack", path: "/dyn/att", scale: createUnitScale(0, 120), condition: STANDARD_COMPRESSOR },
  { name: "compHold", path: "/dyn/hld", scale: createUnitScale(1, 200), condition: STANDARD_COMPRESSOR },
  { name: "compRelease", path: "/dyn/rel", scale: createUnitScale(4, 4000), condition: STANDARD_COMPRESSOR },
];

const OUTPUT_ROWS = [...BASIC_ROWS, PAN_ROW, ...EQ_ROWS, ...COMPRESSOR_ROWS];

// oxfmt-ignore
const TABLES: readonly StripTable[] = [
  { kind: "channel", count: 40, getPrefix: (strip) => `/ch/${strip}`, rows: [...INPUT_ROWS, ...EQ_ROWS, ...GATE_ROWS, ...COMPRESSOR_ROWS] },
  { kind: "aux", count: 8, getPrefix: (strip) => `/aux/${strip}`, rows: INPUT_ROWS },
  { kind: "bus", count: 16, getPrefix: (strip) => `/bus/${strip}`, rows: OUTPUT_ROWS },
  { kind: "dca", count: 16, getPrefix: (strip) => `/dca/${strip}`, rows: BASIC_ROWS },
  { kind: "main", count: 4, getPrefix: (strip) => `/main/${strip}`, rows: OUTPUT_ROWS },
];

const METER_REQUEST: WingMeterRequest = {
  reportId: 1,
  channel: listOrdinals(40),
  bus: listOrdinals(16),
  main: listOrdinals(4),
  includesRta: true,
};

function decodeIdentity(text: string): MixerEvent[] {
  const [brand, , name, model, , firmware] = text.split(",");
  return brand === "WING" ? [{ type: "identity", identity: { name, model, firmware } }] : [];
}

export function createWingDriver(): MixerDriver {
  const parameters = buildParameterMap(TABLES);
  const encodeIdentify = (): Uint8Array[] => [encodeOsc("/?")];
  return {
    transport: "udp",
    parameters,
    meteredKinds: WING_METERED_KINDS,
    hasSpectrum: true,
    meterChannel: {
      tcpPortOffset: -1,
      encodeRequest: (port) => [encodeWingMeterPort(port), encodeWingMeterRequest(METER_REQUEST)],
      encodeRenewal: () => [encodeWingMeterRenewal(METER_REQUEST.reportId)],
      decode: (datagram) => decodeWingMeters(METER_REQUEST, datagram),
    },
    createDecoder: () => (datagram) => {
      const message = decodeOsc(datagram);
      if (!message) return decodeIdentity(decodeUtf8(datagram));
      const wire = getOscValue(message);
      return message.address === "/?"
        ? decodeIdentity(String(wire))
        : decodeValue(parameters, message.address, wire);
    },
    encodeIdentify,
    encodeProbe: encodeIdentify,
    encodeKeepAlive: () => [encodeOsc("/*S")],
    encodeRead: ({ address }) => encodeOsc(address),
    encodeWrite: encodeOscWrite,
    encodeSceneRecall: ({ sceneNumber }) => [
      encodeOsc("/$ctl/lib/$actionidx", "i", [sceneNumber]),
      encodeOsc("/$ctl/lib/$action", "s", ["GO"]),
    ],
  };
}
