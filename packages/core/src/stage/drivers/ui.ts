import { fromBase64 } from "@exodus/bytes/base64.js";
import { decodeUtf8, encodeUtf8 } from "../bytes";
import { decodeValue, type MixerDriver, type MixerEvent } from "../mixer/driver";
import type { StripKind } from "../mixer/model";
import { buildParameterMap } from "../mixer/parameter-map";
import type { WireValue } from "../mixer/scales";
import { UI_TABLES } from "./ui-tables";

const DATA_PREFIX = "3:::";
/** Marks the show of a scene that is one of the desk's cues rather than a snapshot. */
const CUE_PREFIX = "cue:";
const METER_HEADER_LENGTH = 8;
const RTA_FREQUENCIES_HZ = Array.from({ length: 122 }, (_, bin) => 1000 * 2 ** ((bin - 67) / 12));
/** The RTA's zero point is unconfirmed. This one puts byte 240 at full scale, as in the meters. */
const RTA_FLOOR_DB = -90;

/** In the order of the header's counts. `levelOffset` locates a block's post-fader byte. */
const METER_GROUPS: readonly { kind?: StripKind; blockLength: number; levelOffset: number }[] = [
  { kind: "channel", blockLength: 6, levelOffset: 2 },
  { blockLength: 6, levelOffset: 2 },
  { blockLength: 7, levelOffset: 2 },
  { kind: "fxReturn", blockLength: 7, levelOffset: 2 },
  { kind: "bus", blockLength: 5, levelOffset: 1 },
  { kind: "main", blockLength: 5, levelOffset: 1 },
];

export function encodeUiFrame(lines: string): Uint8Array {
  return encodeUtf8(DATA_PREFIX + lines);
}

export function formatUiLine(address: string, wire: WireValue): string {
  return typeof wire === "string"
    ? `SETS^${address}^${wire}`
    : `SETD^${address}^${Number(wire.toFixed(10))}`;
}

function decodeBase64(text: string): Uint8Array {
  try {
    return fromBase64(text);
  } catch {
    return new Uint8Array();
  }
}

function decodeMeters(bytes: Uint8Array): MixerEvent[] {
  const levels: Partial<Record<StripKind, number[]>> = {};
  let offset = METER_HEADER_LENGTH;
  for (const [groupIndex, { kind, blockLength, levelOffset }] of METER_GROUPS.entries()) {
    const count = bytes[groupIndex] ?? 0;
    const firstLevel = offset + levelOffset;
    offset += count * blockLength;
    if (offset > bytes.length) return [];
    if (kind)
      levels[kind] = Array.from(
        { length: count },
        (_, block) => 0.3334 * bytes[firstLevel + block * blockLength]! - 80,
      );
  }
  return [{ type: "meters", levels, tap: "postFader" }];
}

function decodeRta(bytes: Uint8Array): MixerEvent[] {
  if (bytes.length !== RTA_FREQUENCIES_HZ.length) return [];
  const levelsDb = Array.from(bytes, (byte) => RTA_FLOOR_DB + 0.375 * byte);
  return [{ type: "spectrum", spectrum: { frequenciesHz: RTA_FREQUENCIES_HZ, levelsDb } }];
}

export function createUiDriver(): MixerDriver {
  const parameters = buildParameterMap(UI_TABLES);

  function decodeLine(line: string): MixerEvent[] {
    const [command, subject = "", text] = line.split("^");
    if (command === "VU2") return decodeMeters(decodeBase64(subject));
    if (command === "RTA") return decodeRta(decodeBase64(subject));
    if ((command !== "SETD" && command !== "SETS") || text === undefined) return [];
    if (subject === "model" || subject === "firmware")
      return [{ type: "identity", identity: { [subject]: text } }];
    return decodeValue(parameters, subject, command === "SETD" ? parseFloat(text) : text);
  }

  return {
    transport: "websocket",
    parameters,
    pushesState: true,
    meteredKinds: METER_GROUPS.flatMap(({ kind }) => kind ?? []),
    hasSpectrum: true,
    createDecoder: () => (frame) => {
      const text = decodeUtf8(frame);
      if (!text.startsWith(DATA_PREFIX)) return [];
      return text.slice(DATA_PREFIX.length).split("\n").flatMap(decodeLine);
    },
    encodeIdentify: () => [encodeUiFrame("INIT")],
    encodeKeepAlive: () => [encodeUiFrame("ALIVE")],
    encodeWrite: ({ address }, wire) => encodeUiFrame(formatUiLine(address, wire)),
    encodeSceneRecall: ({ group, name }) => [
      encodeUiFrame(
        group.startsWith(CUE_PREFIX)
          ? `LOADCUE^${group.slice(CUE_PREFIX.length)}^${name}`
          : `LOADSNAPSHOT^${group}^${name}`,
      ),
    ],
  };
}
