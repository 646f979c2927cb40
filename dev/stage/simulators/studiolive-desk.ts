import { deflateSync } from "node:zlib";
import {
  concatBytes,
  decodeNumbers,
  decodeUtf8,
  encodeNumbers,
  encodeUtf8,
} from "@worship/core/stage/bytes";
import {
  createPacketParser,
  encodeJsonPacket,
  encodePacket,
  encodeValuePacket,
  type StudioLivePacket,
} from "@worship/core/stage/drivers/studiolive-packets";
import type { WireValue } from "@worship/core/stage/mixer/scales";
import { type ClientContext, type ClientHandler, generateMeterLevels } from "./desk-model";

const STATE_CHUNK_LENGTH = 512;

interface StateNode {
  readonly values: Record<string, WireValue>;
  readonly children: Record<string, StateNode>;
}

function encodeUbjsonText(text: string): Uint8Array {
  const bytes = encodeUtf8(text);
  return concatBytes(encodeUtf8("i"), Uint8Array.of(bytes.length), bytes);
}

function encodeUbjson(value: WireValue | object): Uint8Array {
  if (typeof value === "string") return concatBytes(encodeUtf8("S"), encodeUbjsonText(value));
  if (typeof value === "number")
    return concatBytes(encodeUtf8("d"), encodeNumbers("Float32", "BE", [value]));
  const entries = Object.entries(value).flatMap(([key, item]) => [
    encodeUbjsonText(key),
    encodeUbjson(item),
  ]);
  return concatBytes(encodeUtf8("{"), ...entries, encodeUtf8("}"));
}

function buildStateTree(wires: Iterable<[string, WireValue]>): StateNode {
  const root: StateNode = { values: {}, children: {} };
  for (const [path, wire] of wires) {
    const segments = path.split("/");
    const name = segments.pop()!;
    let node = root;
    for (const segment of segments) node = node.children[segment] ??= { values: {}, children: {} };
    node.values[name] = wire;
  }
  return root;
}

/** Encodes an `MS` packet with one group, the inputs. `fractions` run from 0 to 1. */
function encodeInputGroup(tag: "levl" | "fdrs", fractions: readonly number[]): Uint8Array {
  const values = fractions.map((fraction) => Math.round(fraction * 65535));
  return encodePacket(
    "MS",
    concatBytes(
      encodeUtf8(tag),
      encodeNumbers("Uint16", "LE", [0, values.length, ...values]),
      Uint8Array.of(1),
      encodeNumbers("Uint16", "LE", [0, 0, values.length]),
    ),
  );
}

export function createStudioLiveHandler({
  desk,
  send,
  sendDatagram,
}: ClientContext): ClientHandler {
  const parsePackets = createPacketParser();
  const faderAddresses = [...desk.wires.keys()].filter((address) =>
    /^line\/.*\/volume$/.test(address),
  );
  let meterPort: number | undefined;

  function sendState(): void {
    const state = deflateSync(
      encodeUbjson(buildStateTree([["global/mixer_name", "StudioLive 32SC"], ...desk.wires])),
    );
    for (let offset = 0; offset < state.length; offset += STATE_CHUNK_LENGTH) {
      const chunk = state.subarray(offset, offset + STATE_CHUNK_LENGTH);
      send(
        encodePacket(
          "CK",
          concatBytes(
            encodeNumbers("Uint32", "LE", [0, offset, state.length, chunk.length]),
            chunk,
          ),
        ),
      );
    }
    send(encodeJsonPacket({ id: "SubscriptionReply" }));
  }

  function handlePacket({ type, body }: StudioLivePacket): void {
    if (type === "FR") send(encodePacket("FD", body.subarray(0, 2)));
    if (type === "UM") [meterPort] = decodeNumbers("Uint16", "LE", body);
    if (type === "PV")
      desk.receiveWrite(
        decodeUtf8(body.subarray(0, -7)),
        decodeNumbers("Float32", "LE", body.subarray(-4))[0]!,
      );
    if (type !== "JM") return;
    const { id, presetFile } = JSON.parse(decodeUtf8(body.subarray(4)));
    if (id === "Subscribe") sendState();
    if (id === "RestorePreset") desk.recalledScenes.push(presetFile.replace("presets/proj/", ""));
  }

  return {
    receive: (chunk) => parsePackets(chunk).forEach(handlePacket),
    pushValue: ({ address }, wire) => {
      if (!faderAddresses.includes(address)) return send(encodeValuePacket(address, wire));
      send(
        encodeInputGroup(
          "fdrs",
          faderAddresses.map((fader) => Number(desk.wires.get(fader))),
        ),
      );
    },
    sendPeriodicData: () => {
      const amplitudes = generateMeterLevels(32).map((level) => 10 ** (level / 20));
      if (meterPort) sendDatagram(encodeInputGroup("levl", amplitudes), meterPort);
    },
  };
}
