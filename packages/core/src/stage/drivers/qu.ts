import { decodeUtf8, encodeUtf8 } from "../bytes";
import { encodeProgramSelection } from "../keyboard/program-selection";
import {
  decodeValue,
  type DriverOptions,
  type MixerDriver,
  type MixerEvent,
} from "../mixer/driver";
import {
  buildParameterMap,
  type Parameter,
  type ParameterRow,
  type StripTable,
} from "../mixer/parameter-map";
import {
  addOffPosition,
  createLinearScale,
  createLogScale,
  createPiecewiseScale,
  createTextScale,
  markUnconfirmed,
  quantizeScale,
  type Scale,
  SWITCH_SCALE,
  type WireValue,
} from "../mixer/scales";
import { createDeskMidiParser, type DeskMidiMessage, encodeNrpn } from "./desk-midi";

// Source: Allen & Heath, "Qu MIDI Protocol V1.9+". An address is `CH/name`, `CH/mute`, `CH/ID/VX`,
// or `CH/ID` where VX is unconfirmed. Only IDs in these tables can be sent; ID 5F shuts the desk down.

const SYSEX_HEADER = [0x00, 0x00, 0x1a, 0x50, 0x11, 0x01, 0x00];
const ALL_CALL_CHANNEL = 0x7f;
const ACTIVE_SENSING = 0xfe;
const MODELS = [
  { model: "Qu-16", channelCount: 16 },
  { model: "Qu-24", channelCount: 24 },
  { model: "Qu-32", channelCount: 32 },
  { model: "Qu-Pac", channelCount: 32 },
  { model: "Qu-SB", channelCount: 32 },
];

export const QU_COMMANDS = {
  getName: 0x01,
  name: 0x02,
  setName: 0x03,
  getState: 0x10,
  state: 0x11,
};

// The published points end at -40 dB; the first point continues their slope.
// oxfmt-ignore
const LEVEL_SCALE = addOffPosition(quantizeScale(createPiecewiseScale([
  [-50, 0x01], [-40, 0x10], [-30, 0x1f], [-20, 0x2f], [-10, 0x3f], [-5, 0x4f], [0, 0x62], [5, 0x72], [10, 0x7f],
])));
const UNCONFIRMED_SWITCH_SCALE = markUnconfirmed(SWITCH_SCALE);

/** Only the end points of the EQ and dynamics curves are published. */
function createEndPointScale(scale: Scale): Scale {
  return markUnconfirmed(quantizeScale(scale, 0x7f));
}

const BASIC_ROWS: readonly ParameterRow[] = [
  { name: "name", path: "/name", scale: createTextScale(8) },
  { name: "mute", path: "/mute", scale: SWITCH_SCALE },
  { name: "fader", path: `/${0x17}/7`, scale: LEVEL_SCALE },
];

const INPUT_ROWS: readonly ParameterRow[] = [
  ...BASIC_ROWS,
  { name: "pan", path: `/${0x16}/7`, scale: quantizeScale(createLinearScale(-100, 100), 0x4a) },
  { name: "busSend", count: 7, path: (bus) => `/${0x20}/${bus - 1}`, scale: LEVEL_SCALE },
  { name: "fxSend", count: 4, path: (fx) => `/${0x20}/${0x10 + fx - 1}`, scale: LEVEL_SCALE },
];

// oxfmt-ignore
const PROCESSING_ROWS: readonly ParameterRow[] = [
  { name: "eqOn", path: `/${0x11}`, scale: UNCONFIRMED_SWITCH_SCALE },
  { name: "eqGain", count: 4, path: (band) => `/${4 * band - 3}`, scale: markUnconfirmed(quantizeScale(createPiecewiseScale([[-12, 0], [0, 0x40], [12, 0x7f]]))) },
  { name: "eqFrequency", count: 4, path: (band) => `/${4 * band - 2}`, scale: createEndPointScale(createLogScale(20, 20_000)) },
  // A width of 1.5 octaves to 1/9 octave.
  { name: "eqQ", count: 4, path: (band) => `/${4 * band - 1}`, scale: createEndPointScale(createLogScale(0.92, 13)) },
  { name: "gateOn", path: `/${0x46}`, scale: UNCONFIRMED_SWITCH_SCALE },
  { name: "gateThreshold", path: `/${0x44}`, scale: createEndPointScale(createLinearScale(-72, 18)) },
  { name: "gateRange", path: `/${0x45}`, scale: createEndPointScale(createLinearScale(0, 60)) },
  { name: "compOn", path: `/${0x68}`, scale: UNCONFIRMED_SWITCH_SCALE },
  { name: "compThreshold", path: `/${0x66}`, scale: createEndPointScale(createLinearScale(-46, 18)) },
  { name: "compGain", path: `/${0x67}`, scale: createEndPointScale(createLinearScale(0, 18)) },
];

// oxfmt-ignore
const TABLES: readonly StripTable[] = [
  { kind: "channel", count: 32, getPrefix: (strip) => `${0x20 + strip - 1}`, rows: [...INPUT_ROWS, ...PROCESSING_ROWS] },
  { kind: "aux", count: 3, getPrefix: (strip) => `${0x40 + strip - 1}`, rows: [...INPUT_ROWS, ...PROCESSING_ROWS] },
  { kind: "fxReturn", count: 4, getPrefix: (strip) => `${0x08 + strip - 1}`, rows: INPUT_ROWS },
  { kind: "fxSend", count: 4, getPrefix: (strip) => `${strip - 1}`, rows: BASIC_ROWS },
  { kind: "bus", count: 7, getPrefix: (strip) => `${0x60 + strip - 1}`, rows: BASIC_ROWS },
  { kind: "dca", count: 4, getPrefix: (strip) => `${0x10 + strip - 1}`, rows: BASIC_ROWS },
  { kind: "main", count: 1, getPrefix: () => `${0x67}`, rows: BASIC_ROWS },
];

export function encodeQuSysex(channel: number, body: readonly number[]): Uint8Array {
  return Uint8Array.of(0xf0, ...SYSEX_HEADER, channel, ...body, 0xf7);
}

/** Returns the channel, command and arguments of a Qu's SysEx, or nothing for another device's. */
export function decodeQuSysex(data: readonly number[]): number[] {
  const isQuSysex = SYSEX_HEADER.every((byte, index) => data[index] === byte);
  return isQuSysex ? data.slice(SYSEX_HEADER.length) : [];
}

export function encodeQuValue(channel: number, parameter: Parameter, wire: WireValue): Uint8Array {
  const [strip = 0, id = 0, variant = 0] = parameter.address.split("/").map(Number);
  if (parameter.name === "mute")
    return Uint8Array.of(0x90 | channel, strip, wire ? 0x7f : 0x3f, 0x80 | channel, strip, 0);
  if (parameter.name !== "name")
    return encodeNrpn(channel, (strip << 7) | id, (Number(wire) << 7) | variant);
  const ascii = encodeUtf8(String(wire)).filter((byte) => byte < 0x80);
  return encodeQuSysex(channel, [QU_COMMANDS.setName, strip, ...ascii]);
}

export function createQuDriver({ midiChannel }: DriverOptions): MixerDriver {
  const parameters = buildParameterMap(TABLES);
  let channel = midiChannel - 1;

  function decodeSysex(data: readonly number[]): MixerEvent[] {
    const [deskChannel = 0, command, subject = 0, ...rest] = decodeQuSysex(data);
    if (command === QU_COMMANDS.name) {
      const name = decodeUtf8(Uint8Array.from(rest.filter((byte) => byte !== 0))).trim();
      return decodeValue(parameters, `${subject}/name`, name);
    }
    const desk = MODELS[subject - 1];
    if (command !== QU_COMMANDS.state || !desk || deskChannel > 0x0f) return [];
    channel = deskChannel;
    const identity = { model: desk.model, firmware: rest.slice(0, 2).join(".") };
    return [{ type: "identity", identity, stripCounts: { channel: desk.channelCount } }];
  }

  function decodeMessage(message: DeskMidiMessage): MixerEvent[] {
    if (message.type === "sysex") return decodeSysex(message.data);
    if (message.channel !== channel) return [];
    if (message.type === "program") return [{ type: "scene", sceneNumber: message.program + 1 }];
    if (message.type === "note" && message.velocity > 0)
      return decodeValue(parameters, `${message.note}/mute`, Number(message.velocity >= 0x40));
    if (message.type !== "nrpn") return [];
    const address = `${message.number >> 7}/${message.number & 0x7f}`;
    const variantSuffix = parameters.byAddress.has(address) ? "" : `/${message.value & 0x7f}`;
    return decodeValue(parameters, address + variantSuffix, message.value >> 7);
  }

  return {
    transport: "tcp",
    parameters,
    pushesState: true,
    meteredKinds: [],
    createDecoder: () => {
      const parseMidi = createDeskMidiParser();
      return (chunk) => parseMidi(chunk).flatMap(decodeMessage);
    },
    encodeIdentify: () => [encodeQuSysex(ALL_CALL_CHANNEL, [QU_COMMANDS.getState, 0])],
    encodeKeepAlive: () => [Uint8Array.of(ACTIVE_SENSING)],
    encodeRead: ({ name, address }) =>
      name === "name" ? encodeQuSysex(channel, [QU_COMMANDS.getName, parseInt(address)]) : null,
    encodeWrite: (parameter, wire) => encodeQuValue(channel, parameter, wire),
    encodeSceneRecall: ({ sceneNumber }) =>
      encodeProgramSelection(channel + 1, { bankMsb: 0, bankLsb: 0, program: sceneNumber - 1 }),
  };
}
