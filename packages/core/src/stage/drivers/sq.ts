import {
  decodeValue,
  type DriverOptions,
  type MixerDriver,
  type MixerEvent,
} from "../mixer/driver";
import type { ParameterName } from "../mixer/model";
import { buildParameterMap, type ParameterRow, type StripTable } from "../mixer/parameter-map";
import {
  addOffPosition,
  createNumericScale,
  createPiecewiseScale,
  quantizeScale,
  type Scale,
  SWITCH_SCALE,
} from "../mixer/scales";
import {
  createDeskMidiParser,
  type DeskMidiMessage,
  encodeNrpn,
  encodeNrpnRead,
} from "./desk-midi";

// Source: Allen & Heath, "SQ MIDI Protocol", issue 3. An address is the NRPN number in decimal.

/** Joins the two 7-bit bytes of `0xMMLL`, as the document prints them, into a 14-bit number. */
function joinBytePair(bytePair: number): number {
  return ((bytePair >> 8) << 7) | (bytePair & 0x7f);
}

const AUDIO_LAW_STEP = 64;
// oxfmt-ignore
const AUDIO_LAW_CURVE = createPiecewiseScale(([
  [-60, 0x0600], [-50, 0x0800], [-40, 0x0f40], [-30, 0x1f00], [-20, 0x2e40], [-12, 0x3b00],
  [-10, 0x3e00], [-5, 0x4e40], [0, 0x6200], [5, 0x7340], [10, 0x7f40],
] as const).map(([db, bytePair]) => [db, joinBytePair(bytePair)]));

const LEVEL_SCALES: Record<DriverOptions["faderLaw"], Scale> = {
  linear: quantizeScale(
    createNumericScale(
      { min: -89, max: 10 },
      (db) => 15196 + 118.72 * db,
      (wire) => (wire - 15196) / 118.72,
    ),
  ),
  audio: {
    ...AUDIO_LAW_CURVE,
    encode: (db) =>
      AUDIO_LAW_STEP * Math.round(Number(AUDIO_LAW_CURVE.encode(db)) / AUDIO_LAW_STEP),
  },
};
// oxfmt-ignore
const PAN_SCALE = quantizeScale(createPiecewiseScale([[-100, 0], [0, 8191], [100, 16383]]));
const MAIN_FADER = 0x4f00;

/** Numbers run on from `firstBytePair`, strip by strip, with `count` of them for each strip. */
function createRow(
  name: ParameterName,
  firstBytePair: number,
  scale: Scale,
  count?: number,
): ParameterRow {
  const path = (index: number, stripNumber: number): string => {
    const offset = count ? (stripNumber - 1) * count + index - 1 : stripNumber - 1;
    return String(joinBytePair(firstBytePair) + offset);
  };
  return { name, path, scale, count };
}

function createTables(level: Scale): StripTable[] {
  const createBasicRows = (firstMute: number, firstFader: number): ParameterRow[] => [
    createRow("mute", firstMute, SWITCH_SCALE),
    createRow("fader", firstFader, level),
  ];
  const channelRows = [
    ...createBasicRows(0x0000, 0x4000),
    createRow("pan", 0x5000, PAN_SCALE),
    createRow("busSend", 0x4044, level, 12),
    createRow("fxSend", 0x4c14, level, 4),
  ];
  return [
    { kind: "channel", count: 48, rows: channelRows },
    { kind: "fxReturn", count: 8, rows: createBasicRows(0x003c, 0x403c) },
    { kind: "fxSend", count: 4, rows: createBasicRows(0x0051, 0x4f0d) },
    { kind: "bus", count: 12, rows: createBasicRows(0x0045, 0x4f01) },
    { kind: "dca", count: 8, rows: createBasicRows(0x0200, 0x4f20) },
    { kind: "main", count: 1, rows: createBasicRows(0x0044, MAIN_FADER) },
  ];
}

export function createSqDriver({ midiChannel, faderLaw }: DriverOptions): MixerDriver {
  const levelScale = { ...addOffPosition(LEVEL_SCALES[faderLaw]), tolerance: AUDIO_LAW_STEP };
  const parameters = buildParameterMap(createTables(levelScale));
  const channel = midiChannel - 1;
  // The protocol has no identify request, so a read stands in for one.
  const encodeProbe = (): Uint8Array[] => [encodeNrpnRead(channel, joinBytePair(MAIN_FADER))];

  function decodeMessage(message: DeskMidiMessage): MixerEvent[] {
    if (message.type === "sysex" || message.channel !== channel) return [];
    if (message.type === "program")
      return [{ type: "scene", sceneNumber: 128 * message.bank + message.program + 1 }];
    if (message.type !== "nrpn") return [];
    return decodeValue(parameters, String(message.number), message.value);
  }

  return {
    transport: "tcp",
    parameters,
    meteredKinds: [],
    createDecoder: () => {
      const parseMidi = createDeskMidiParser();
      return (chunk) => parseMidi(chunk).flatMap(decodeMessage);
    },
    encodeIdentify: encodeProbe,
    encodeProbe,
    encodeRead: ({ address }) => encodeNrpnRead(channel, Number(address)),
    encodeWrite: ({ address }, wire) => encodeNrpn(channel, Number(address), Number(wire)),
    encodeSceneRecall: ({ sceneNumber }) => [
      Uint8Array.of(0xb0 | channel, 0x00, (sceneNumber - 1) >> 7),
      Uint8Array.of(0xc0 | channel, (sceneNumber - 1) & 0x7f),
    ],
  };
}
