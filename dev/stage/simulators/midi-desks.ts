import { encodeUtf8 } from "@worship/core/stage/bytes";
import {
  createDeskMidiParser,
  type DeskMidiMessage,
  encodeNrpn,
} from "@worship/core/stage/drivers/desk-midi";
import {
  decodeQuSysex,
  encodeQuSysex,
  encodeQuValue,
  QU_COMMANDS,
} from "@worship/core/stage/drivers/qu";
import type { ClientContext, ClientHandler } from "./desk-model";

const QU_END_OF_STATE = 0x14;

export function createQuHandler({ desk, send }: ClientContext): ClientHandler {
  const parseMidi = createDeskMidiParser();

  function sendName(strip: number): void {
    const name = encodeUtf8(String(desk.wires.get(`${strip}/name`) ?? ""));
    send(encodeQuSysex(0, [QU_COMMANDS.name, strip, ...name]));
  }

  function sendState(): void {
    send(encodeQuSysex(0, [QU_COMMANDS.state, 1, 1, 9]));
    for (const [address, wire] of desk.wires) {
      const parameter = desk.parameters.byAddress.get(address)!;
      if (parameter.name !== "name") send(encodeQuValue(0, parameter, wire));
    }
    send(encodeQuSysex(0, [QU_END_OF_STATE]));
  }

  function handleMessage(message: DeskMidiMessage): void {
    if (message.type === "sysex") {
      const [, command, strip = 0] = decodeQuSysex(message.data);
      if (command === QU_COMMANDS.getState) sendState();
      if (command === QU_COMMANDS.getName) sendName(strip);
    }
    if (message.type === "program") desk.recalledScenes.push(String(message.program + 1));
    if (message.type === "note" && message.velocity > 0)
      desk.receiveWrite(`${message.note}/mute`, Number(message.velocity >= 0x40));
    if (message.type === "nrpn")
      desk.receiveWrite(
        `${message.number >> 7}/${message.number & 0x7f}/${message.value & 0x7f}`,
        message.value >> 7,
      );
  }

  return {
    receive: (chunk) => parseMidi(chunk).forEach(handleMessage),
    pushValue: (parameter, wire) =>
      parameter.name === "name"
        ? sendName(parseInt(parameter.address))
        : send(encodeQuValue(0, parameter, wire)),
    sendPeriodicData: () => send(Uint8Array.of(0xfe)),
  };
}

export function createSqHandler({ desk, send }: ClientContext): ClientHandler {
  const parseMidi = createDeskMidiParser();

  function sendValue(address: string): void {
    if (desk.wires.has(address))
      send(encodeNrpn(0, Number(address), Number(desk.wires.get(address))));
  }

  function handleMessage(message: DeskMidiMessage): void {
    if (message.type === "sysex" || message.channel !== 0) return;
    if (message.type === "program")
      desk.recalledScenes.push(String(128 * message.bank + message.program + 1));
    if (message.type === "nrpn") desk.receiveWrite(String(message.number), message.value);
    if (message.type === "increment" && message.value === 0x7f) sendValue(String(message.number));
  }

  return {
    receive: (chunk) => parseMidi(chunk).forEach(handleMessage),
    pushValue: ({ address }) => sendValue(address),
  };
}
