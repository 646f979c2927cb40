import { toBase64 } from "@exodus/bytes/base64.js";
import { decodeUtf8, encodeUtf8 } from "@worship/core/stage/bytes";
import { encodeUiFrame, formatUiLine } from "@worship/core/stage/drivers/ui";
import { createRcpParser, encodeRcpLine, parseRcpValue } from "@worship/core/stage/drivers/yamaha";
import {
  type ClientContext,
  type ClientHandler,
  generateMeterLevels,
  generateRtaLevels,
} from "./desk-model";

const YAMAHA_MODELS: Readonly<Record<string, string>> = {
  "yamaha-tf": "TF1",
  "yamaha-clql": "QL1",
  "yamaha-dm3": "DM3",
};
const UI_LINES_PER_FRAME = 200;
const UI_KEEP_ALIVE_MS = 5000;

export function createYamahaHandler({ desk, send }: ClientContext): ClientHandler {
  const parseRcp = createRcpParser();
  const meterPaths = new Set<string>();

  function answerCommand([command, subject = "", ...args]: string[]): Uint8Array {
    const address = `${subject} ${args[0]} ${args[1]}`;
    if (command === "devinfo")
      return encodeRcpLine(`OK devinfo ${subject}`, YAMAHA_MODELS[desk.brand]);
    if (command === "devstatus") return encodeRcpLine(`OK devstatus ${subject}`, "normal");
    if (command === "mtrstart") {
      meterPaths.add(subject);
      return encodeRcpLine(`OK mtrstart ${subject}`);
    }
    if (command === "ssrecall_ex") {
      desk.recalledScenes.push(
        `${/^scene_(.)$/.exec(subject)?.[1]?.toUpperCase() ?? ""}${args[0]}`,
      );
      return encodeRcpLine(`OK ssrecall_ex ${subject} ${args[0]}`);
    }
    if (!desk.wires.has(address)) return encodeRcpLine(`ERROR ${command} UnknownAddress`);
    if (command === "set") desk.receiveWrite(address, parseRcpValue(args[2] ?? ""));
    return encodeRcpLine(`OK ${command} ${address}`, desk.wires.get(address));
  }

  return {
    receive: (chunk) => parseRcp(chunk).forEach((tokens) => send(answerCommand(tokens))),
    pushValue: ({ address }, wire) => send(encodeRcpLine(`NOTIFY set ${address}`, wire)),
    sendPeriodicData: () => {
      const hexLevels = generateMeterLevels(32).map((level) =>
        Math.round(level + 126).toString(16),
      );
      for (const path of meterPaths)
        send(encodeRcpLine(`NOTIFY mtr ${path} level ${hexLevels.join(" ")}`));
    },
  };
}

export function createUiHandler({ desk, send }: ClientContext): ClientHandler {
  let silenceStartMs = Date.now() + UI_KEEP_ALIVE_MS;

  function sendState(): void {
    const lines = [
      "SETS^model^ui24",
      ...[...desk.wires].map(([address, wire]) => formatUiLine(address, wire)),
    ];
    while (lines.length > 0) send(encodeUiFrame(lines.splice(0, UI_LINES_PER_FRAME).join("\n")));
  }

  function encodeMeterBlocks(count: number, blockLength: number): number[] {
    return generateMeterLevels(count).flatMap((level) =>
      Array<number>(blockLength).fill((level + 80) * 3),
    );
  }

  send(encodeUtf8("1::"));
  sendState();
  return {
    receive: (frame) => {
      const [command, subject = "", text = ""] = decodeUtf8(frame).split("^");
      if (command === "3:::ALIVE") silenceStartMs = Date.now() + UI_KEEP_ALIVE_MS;
      if (command === "3:::INIT") sendState();
      if (command === "3:::SETD") desk.receiveWrite(subject, Number(text));
      if (command === "3:::SETS") desk.receiveWrite(subject, text);
      if (command === "3:::LOADSNAPSHOT") desk.recalledScenes.push(`${subject}/${text}`);
    },
    pushValue: ({ address }, wire) => send(encodeUiFrame(formatUiLine(address, wire))),
    sendPeriodicData: () => {
      if (Date.now() > silenceStartMs) return;
      const meters = Uint8Array.of(
        24,
        0,
        0,
        0,
        10,
        2,
        0,
        0,
        ...encodeMeterBlocks(24, 6),
        ...encodeMeterBlocks(12, 5),
      );
      const rta = Uint8Array.from(
        generateRtaLevels(desk, 122, 12),
        (level) => (level + 90) / 0.375,
      );
      send(encodeUiFrame(`VU2^${toBase64(meters)}\nRTA^${toBase64(rta)}`));
    },
  };
}
