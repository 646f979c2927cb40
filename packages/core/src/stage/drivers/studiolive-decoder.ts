import { concatBytes, decodeNumbers, decodeUtf8 } from "../bytes";
import { decodeValue, type MixerDecoder, type MixerEvent } from "../mixer/driver";
import { createParameterKey, createStripId, type StripKind } from "../mixer/model";
import type { ParameterMap } from "../mixer/parameter-map";
import type { WireValue } from "../mixer/scales";
import { convertAmplitudeToDb } from "../numbers";
import { createPacketParser, decodePacket, type StudioLivePacket } from "./studiolive-packets";
import { parseUbjson } from "./ubjson";

const MAX_COMPRESSED_STATE_LENGTH = 1 << 20;
const MAX_STATE_LENGTH = 8 << 20;
const FULL_SCALE = 65535;
const KINDS_BY_GROUP_ID: Readonly<Record<number, StripKind>> = {
  0: "channel",
  2: "fxReturn",
  4: "bus",
  5: "fxSend",
  7: "main",
};

/** Splits an `MS` body whose tag is `expectedTag` into each strip kind's values, from 0 to 1. */
function decodeGroups(body: Uint8Array, expectedTag: string): [StripKind, number[]][] {
  if (decodeUtf8(body.subarray(0, 4)) !== expectedTag) return [];
  const [valueCount = 0] = decodeNumbers("Uint16", "LE", body.subarray(6, 8));
  const valuesEnd = 8 + 2 * valueCount;
  const values = decodeNumbers("Uint16", "LE", body.subarray(8, valuesEnd));
  const descriptors = decodeNumbers("Uint16", "LE", body.subarray(valuesEnd + 1));
  const groups: [StripKind, number[]][] = [];
  for (let offset = 0; offset + 3 <= descriptors.length; offset += 3) {
    const [groupId = 0, start = 0, count = 0] = descriptors.slice(offset, offset + 3);
    const kind = KINDS_BY_GROUP_ID[groupId];
    if (kind)
      groups.push([kind, values.slice(start, start + count).map((value) => value / FULL_SCALE)]);
  }
  return groups;
}

export function decodeMeterDatagram(datagram: Uint8Array): MixerEvent[] {
  const groups = decodePacket(datagram).flatMap(({ body }) => decodeGroups(body, "levl"));
  const entries = groups.map(([kind, values]) => [kind, values.map(convertAmplitudeToDb)]);
  return groups.length > 0 ? [{ type: "meters", levels: Object.fromEntries(entries) }] : [];
}

function decodeFaders(parameters: ParameterMap, body: Uint8Array): MixerEvent[] {
  return decodeGroups(body, "fdrs").flatMap(([kind, positions]) =>
    positions.flatMap((position, index) => {
      const fader = parameters.byKey.get(
        createParameterKey(createStripId(kind, index + 1), "fader"),
      );
      return fader ? decodeValue(parameters, fader.address, position) : [];
    }),
  );
}

/** Adds the `values` of `node` and of its `children` to `output`, by slash-separated path. */
function flattenState(node: unknown, prefix: string, output: Map<string, WireValue>): void {
  if (!(node instanceof Map)) return;
  const values: unknown = node.get("values");
  const children: unknown = node.get("children");
  if (values instanceof Map)
    values.forEach((value, name) =>
      output.set(prefix + name, typeof value === "string" ? value : Number(value)),
    );
  if (children instanceof Map)
    children.forEach((child, name) => flattenState(child, `${prefix}${name}/`, output));
}

function decodeState(
  parameters: ParameterMap,
  compressed: Uint8Array,
  decompress: (compressed: Uint8Array) => Uint8Array,
): MixerEvent[] {
  const state = new Map<string, WireValue>();
  try {
    flattenState(parseUbjson(decompress(compressed)), "", state);
  } catch {
    // Without a state the link never comes online, and it reconnects after its timeout.
    return [];
  }
  const identity = {
    model: state.get("global/mixer_name")?.toString(),
    firmware: state.get("global/mixer_version")?.toString(),
  };
  const values = [...state].flatMap(([path, wire]) => decodeValue(parameters, path, wire));
  return [{ type: "identity", identity }, ...values];
}

function decodeValuePacket(
  parameters: ParameterMap,
  { type, body }: StudioLivePacket,
): MixerEvent[] {
  const pathEnd = body.indexOf(0);
  if (pathEnd < 0) return [];
  const data = body.subarray(pathEnd + 3);
  const wire =
    type === "PS" ? decodeUtf8(data).split("\0")[0] : decodeNumbers("Float32", "LE", data)[0];
  return decodeValue(parameters, decodeUtf8(body.subarray(0, pathEnd)), wire);
}

export async function createStudioLiveDecoder(parameters: ParameterMap): Promise<MixerDecoder> {
  // A static import would move fflate into the first JavaScript load.
  const { unzlibSync } = await import("fflate");
  const decompress = (compressed: Uint8Array): Uint8Array =>
    unzlibSync(compressed, { out: new Uint8Array(MAX_STATE_LENGTH) });
  const parsePackets = createPacketParser();
  let partialState: Uint8Array = new Uint8Array();

  function decodeStateChunk(body: Uint8Array): MixerEvent[] {
    const [offset, totalLength = 0] = decodeNumbers("Uint32", "LE", body.subarray(4, 12));
    if (offset === 0) partialState = new Uint8Array();
    if (offset !== partialState.length || totalLength > MAX_COMPRESSED_STATE_LENGTH) return [];
    const received = concatBytes(partialState, body.subarray(16));
    const isComplete = received.length >= totalLength;
    partialState = isComplete ? new Uint8Array() : received;
    return isComplete ? decodeState(parameters, received, decompress) : [];
  }

  function decodeEvents(packet: StudioLivePacket): MixerEvent[] {
    const { type, body } = packet;
    if (type === "PV" || type === "PS") return decodeValuePacket(parameters, packet);
    if (type === "MS") return decodeFaders(parameters, body);
    if (type === "ZB") return decodeState(parameters, body.subarray(4), decompress);
    return type === "CK" ? decodeStateChunk(body) : [];
  }

  return (chunk) => parsePackets(chunk).flatMap(decodeEvents);
}
