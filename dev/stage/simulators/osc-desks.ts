import { concatBytes, decodeNumbers, encodeNumbers } from "@worship/core/stage/bytes";
import { decodeOsc, encodeOsc, encodeOscWrite, getOscValue } from "@worship/core/stage/drivers/osc";
import {
  type ClientContext,
  type ClientHandler,
  type DeskModel,
  generateMeterLevels,
  generateRtaLevels,
} from "./desk-model";

const SUBSCRIPTION_MS = 10_000;
const WING_METER_SUBSCRIPTION_MS = 5000;

function encodeFixedPoint(levelsDb: readonly number[], byteOrder: "BE" | "LE"): Uint8Array {
  return encodeNumbers(
    "Int16",
    byteOrder,
    levelsDb.map((level) => level * 256),
  );
}

function encodeMeterBlob(desk: DeskModel, address: string): Uint8Array {
  const prefixCount = (count: number, data: Uint8Array): Uint8Array =>
    concatBytes(encodeNumbers("Int32", "LE", [count]), data);
  const isX32 = desk.brand === "x32";
  if (address === (isX32 ? "/meters/15" : "/meters/4"))
    return prefixCount(isX32 ? 50 : 100, encodeFixedPoint(generateRtaLevels(desk, 100, 10), "LE"));
  if (!isX32) return prefixCount(40, encodeFixedPoint(generateMeterLevels(40), "LE"));
  const amplitudes = generateMeterLevels(address === "/meters/1" ? 96 : 49).map(
    (level) => 10 ** (level / 20),
  );
  return prefixCount(amplitudes.length, encodeNumbers("Float32", "LE", amplitudes));
}

function encodeX32Meters(desk: DeskModel, address: string): Uint8Array {
  return encodeOsc(address, "b", [encodeMeterBlob(desk, address)]);
}

export function createX32Handler({ desk, send }: ClientContext): ClientHandler {
  const meterDeadlines = new Map<string, number>();
  let pushDeadlineMs = 0;
  return {
    receive: (datagram) => {
      const message = decodeOsc(datagram);
      if (!message) return;
      const { address } = message;
      const wire = getOscValue(message);
      const parameter = desk.parameters.byAddress.get(address);
      const model = desk.brand === "x32" ? "X32" : "XR18";
      if (address === "/info")
        send(encodeOsc(address, "ssss", ["V2.07", "Simulator", model, "4.06"]));
      else if (address === "/xremote") pushDeadlineMs = Date.now() + SUBSCRIPTION_MS;
      else if (address === "/meters")
        meterDeadlines.set(String(wire), Date.now() + SUBSCRIPTION_MS);
      else if (address === "/-action/goscene" || address === "/-snap/load")
        desk.recalledScenes.push(String(wire));
      else if (wire !== undefined) desk.receiveWrite(address, wire);
      else if (parameter) send(encodeOscWrite(parameter, desk.wires.get(address)!));
    },
    pushValue: (parameter, wire) => {
      if (Date.now() < pushDeadlineMs) send(encodeOscWrite(parameter, wire));
    },
    sendPeriodicData: () => {
      for (const [address, deadlineMs] of meterDeadlines)
        if (Date.now() < deadlineMs) send(encodeX32Meters(desk, address));
    },
  };
}

export function createWingHandler({ desk, send }: ClientContext): ClientHandler {
  let pushDeadlineMs = 0;
  let selectedScene = "";

  function answerRead(address: string): void {
    const wire = desk.wires.get(address);
    const typeTags = desk.parameters.byAddress.get(address)?.scale.isInteger ? "sfi" : "sff";
    if (typeof wire === "string") send(encodeOsc(address, "s", [wire]));
    if (typeof wire === "number") send(encodeOsc(address, typeTags, [String(wire), 0.5, wire]));
  }

  return {
    receive: (datagram) => {
      const message = decodeOsc(datagram);
      if (!message) return;
      const { address } = message;
      const wire = getOscValue(message);
      if (address === "/?")
        send(encodeOsc(address, "s", ["WING,127.0.0.1,Simulator,ngc-full,NO_SERIAL,3.0"]));
      else if (address === "/*S") pushDeadlineMs = Date.now() + SUBSCRIPTION_MS;
      else if (address === "/$ctl/lib/$actionidx") selectedScene = String(wire);
      else if (address === "/$ctl/lib/$action") desk.recalledScenes.push(selectedScene);
      else if (wire === undefined) answerRead(address);
      else desk.receiveWrite(address, wire);
    },
    pushValue: (parameter, wire) => {
      if (Date.now() < pushDeadlineMs) send(encodeOscWrite(parameter, wire));
    },
  };
}

/** The Wing's binary port, as far as meter requests need it. */
export function createWingMeterHandler({ desk, sendDatagram }: ClientContext): ClientHandler {
  const pending: number[] = [];
  let isEscaped = false;
  let udpPort = 0;
  let reportId = new Uint8Array();
  let requestTokens: number[] = [];
  let deadlineMs = 0;

  function consumeByte(byte: number): void {
    pending.push(byte);
    const [token, ...data] = pending;
    if (token === 0xd3 && data.length === 2)
      udpPort = decodeNumbers("Uint16", "BE", Uint8Array.from(data))[0]!;
    else if (token === 0xd4 && data.length === 4) reportId = Uint8Array.from(data);
    else if (token === 0xdc && byte === 0xde) requestTokens = data;
    else return;
    deadlineMs = Date.now() + WING_METER_SUBSCRIPTION_MS;
    pending.length = 0;
  }

  return {
    receive: (chunk) => {
      for (const byte of chunk) {
        if (isEscaped && byte === 0xde) consumeByte(0xdf);
        else if (!isEscaped && byte !== 0xdf) consumeByte(byte);
        isEscaped = !isEscaped && byte === 0xdf;
      }
    },
    pushValue: () => undefined,
    sendPeriodicData: () => {
      if (Date.now() > deadlineMs) return;
      const stripCount = requestTokens.filter((token) => token < 0x80).length;
      const levels = generateMeterLevels(stripCount).flatMap((level) =>
        Array<number>(8).fill(level),
      );
      if (requestTokens.includes(0xaa)) levels.push(...generateRtaLevels(desk, 120, 12));
      sendDatagram(concatBytes(reportId, encodeFixedPoint(levels, "BE")), udpPort);
    },
  };
}
