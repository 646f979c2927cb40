import { createDelimitedParser, decodeUtf8, encodeUtf8 } from "../bytes";
import { decodeValue, type MixerDriver, type MixerEvent } from "../mixer/driver";
import { buildParameterMap } from "../mixer/parameter-map";
import type { WireValue } from "../mixer/scales";
import {
  RCP_PREFIX,
  STRIP_COUNTS_BY_MODEL,
  YAMAHA_TABLES,
  type YamahaFamily,
} from "./yamaha-tables";

const LINE_FEED = 0x0a;
const MAX_LINE_LENGTH = 4096;
const METER_INTERVAL_MS = 100;
const METER_FULL_SCALE = 126;
const METER_NODES = { channel: "InCh", bus: "Mix" } as const;

type MeteredKind = keyof typeof METER_NODES;

export function encodeRcpLine(command: string, wire?: WireValue): Uint8Array {
  if (wire === undefined) return encodeUtf8(`${command}\n`);
  return encodeUtf8(typeof wire === "string" ? `${command} "${wire}"\n` : `${command} ${wire}\n`);
}

export function encodeRcpMeterRequest(
  kind: MeteredKind,
  intervalMs = METER_INTERVAL_MS,
): Uint8Array {
  return encodeRcpLine(`mtrstart ${RCP_PREFIX}${METER_NODES[kind]}/PostOn`, intervalMs);
}

/** Returns a stream parser that yields each line's tokens. A string keeps its quotes. */
export function createRcpParser(): (chunk: Uint8Array) => string[][] {
  const parseLines = createDelimitedParser(LINE_FEED, MAX_LINE_LENGTH);
  return (chunk) =>
    parseLines(chunk).map((line) => decodeUtf8(line).match(/"(?:\\.|[^"\\])*"|\S+/g) ?? []);
}

export function parseRcpValue(token: string): WireValue {
  return token.startsWith('"') ? token.slice(1, -1).replace(/\\(.)/g, "$1") : Number(token);
}

function decodeMeters(path: string, hexLevels: readonly string[]): MixerEvent[] {
  const kind = (["channel", "bus"] as const).find((candidate) =>
    path.startsWith(`${RCP_PREFIX}${METER_NODES[candidate]}/`),
  );
  const levels = hexLevels.map((hexLevel) => parseInt(hexLevel, 16) - METER_FULL_SCALE);
  return kind && levels.every(Number.isFinite)
    ? [{ type: "meters", levels: { [kind]: levels } }]
    : [];
}

function decodeDeviceInfo(field: string, token = '""'): MixerEvent[] {
  const text = String(parseRcpValue(token));
  if (field === "devicename") return [{ type: "identity", identity: { name: text } }];
  if (field !== "productname") return [];
  return [
    { type: "identity", identity: { model: text }, stripCounts: STRIP_COUNTS_BY_MODEL.get(text) },
  ];
}

export function createYamahaDriver(family: YamahaFamily): MixerDriver {
  const parameters = buildParameterMap(YAMAHA_TABLES[family]);
  const meteredKinds: MeteredKind[] = family === "clql" ? ["bus"] : ["channel"];

  function decodeLine([status = "", command = "", subject = "", ...args]: string[]): MixerEvent[] {
    if (status === "ERROR")
      return [{ type: "error", reason: subject, isSceneRecall: command === "ssrecall_ex" }];
    if (!["OK", "OKm", "NOTIFY"].includes(status)) return [];
    if (command === "mtr") return decodeMeters(subject, args.slice(1));
    if (command === "devinfo") return decodeDeviceInfo(subject, args[0]);
    if (command === "sscurrent_ex") return [{ type: "scene", sceneNumber: Number(args[0]) }];
    const [strip, destination, token] = args;
    if ((command !== "get" && command !== "set") || token === undefined) return [];
    return decodeValue(parameters, `${subject} ${strip} ${destination}`, parseRcpValue(token));
  }

  return {
    transport: "tcp",
    parameters,
    meteredKinds,
    readBatchSize: 4,
    createDecoder: () => {
      const parseRcp = createRcpParser();
      return (chunk) => parseRcp(chunk).flatMap(decodeLine);
    },
    encodeIdentify: () => [encodeRcpLine("devinfo productname")],
    encodeKeepAlive: () => [encodeRcpLine("devstatus runmode")],
    encodeMeterSubscription: () => meteredKinds.map((kind) => encodeRcpMeterRequest(kind)),
    encodeRead: ({ address }) => encodeRcpLine(`get ${address}`),
    encodeWrite: ({ address }, wire) => encodeRcpLine(`set ${address}`, wire),
    encodeSceneRecall: ({ group, sceneNumber }) => [
      encodeRcpLine(`ssrecall_ex ${group ? `scene_${group}` : "MIXER:Lib/Scene"}`, sceneNumber),
    ],
  };
}
