import { encodeUtf8 } from "../bytes";
import type { MixerDriver } from "../mixer/driver";
import { buildParameterMap, type ParameterRow, type StripTable } from "../mixer/parameter-map";
import {
  addOffPosition,
  createLinearScale,
  createLogScale,
  createPiecewiseScale,
  createTextScale,
  markUnconfirmed,
  SWITCH_SCALE,
} from "../mixer/scales";
import { createStudioLiveDecoder, decodeMeterDatagram } from "./studiolive-decoder";
import {
  encodeJsonPacket,
  encodeMeterPortPacket,
  encodePacket,
  encodeValuePacket,
} from "./studiolive-packets";

// Sources: featherbear/presonus-studiolive-api; scales from zarfld/presonus-studiolive-mcp.

// oxfmt-ignore
const LEVEL_SCALE = {
  ...addOffPosition(createPiecewiseScale([[-84, 0], [-28.4, 0.238], [-5.4, 0.593], [0, 0.734], [10, 1]])),
  isApproximate: true,
};

const BASIC_ROWS: readonly ParameterRow[] = [
  { name: "name", path: "username", scale: createTextScale(16) },
  { name: "fader", path: "volume", scale: LEVEL_SCALE },
  { name: "mute", path: "mute", scale: SWITCH_SCALE },
];

// oxfmt-ignore
const CHANNEL_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  { name: "pan", path: "pan", scale: createLinearScale(-100, 100) },
  { name: "busSend", count: 16, path: (bus) => `aux${bus}`, scale: LEVEL_SCALE },
  { name: "busSendOn", count: 16, path: (bus) => `assign_aux${bus}`, scale: SWITCH_SCALE },
  { name: "fxSend", count: 4, path: (fx) => `FX${"ABCD"[fx - 1]}`, scale: LEVEL_SCALE },
  { name: "eqOn", path: "eq/eqallon", scale: SWITCH_SCALE },
  { name: "eqBandOn", count: 4, path: (band) => `eq/eqbandon${band}`, scale: SWITCH_SCALE },
  { name: "eqFrequency", count: 4, path: (band) => `eq/eqfreq${band}`, scale: createLogScale(36, 36 * 502) },
  { name: "eqGain", count: 4, path: (band) => `eq/eqgain${band}`, scale: createLinearScale(-15, 15) },
  { name: "eqQ", count: 4, path: (band) => `eq/eqq${band}`, scale: markUnconfirmed(createLogScale(0.028, 0.028 * 466)) },
  { name: "gateOn", path: "gate/on", scale: SWITCH_SCALE },
  { name: "gateThreshold", path: "gate/threshold", scale: createLinearScale(-84, 0) },
  { name: "compOn", path: "comp/on", scale: SWITCH_SCALE },
  { name: "compThreshold", path: "comp/threshold", scale: createLinearScale(-56, 0) },
];

const TABLES: readonly StripTable[] = [
  { kind: "channel", count: 64, getPrefix: (strip) => `line/ch${strip}/`, rows: CHANNEL_ROWS },
  { kind: "fxReturn", count: 4, getPrefix: (strip) => `fxreturn/ch${strip}/`, rows: BASIC_ROWS },
  { kind: "fxSend", count: 4, getPrefix: (strip) => `fxbus/ch${strip}/`, rows: BASIC_ROWS },
  { kind: "bus", count: 16, getPrefix: (strip) => `aux/ch${strip}/`, rows: BASIC_ROWS },
  { kind: "main", count: 1, getPrefix: () => "main/ch1/", rows: BASIC_ROWS },
];

const SUBSCRIBE_MESSAGE = {
  id: "Subscribe",
  clientName: "UC-Surface",
  clientInternalName: "ucremoteapp",
  clientType: "StudioLive API",
  clientDescription: "Worship Music Bible",
  clientIdentifier: "574d425374616765",
  clientOptions: "perm users levl redu rtan",
  clientEncoding: 23106,
};

export function createStudioLiveDriver(): MixerDriver {
  const parameters = buildParameterMap(TABLES);
  return {
    transport: "tcp",
    parameters,
    pushesState: true,
    meteredKinds: ["channel", "bus", "main"],
    possibleShelfBands: [1, 4],
    meterChannel: {
      encodeRequest: (udpPort) => [encodeMeterPortPacket(udpPort)],
      decode: decodeMeterDatagram,
    },
    createDecoder: () => createStudioLiveDecoder(parameters),
    encodeIdentify: () => [encodeJsonPacket(SUBSCRIBE_MESSAGE)],
    encodeKeepAlive: () => [encodePacket("KA")],
    encodeProbe: () => [encodePacket("FR", Uint8Array.of(0, 1, ...encodeUtf8("Ftbr"), 0, 0))],
    encodeWrite: ({ address }, wire) => encodeValuePacket(address, wire),
    encodeSceneRecall: ({ group, name }) => [
      encodeJsonPacket({
        id: "RestorePreset",
        url: "presets",
        presetTarget: "",
        presetTargetSlave: 0,
        presetFile: `presets/proj/${group}/${name}`,
      }),
    ],
  };
}
