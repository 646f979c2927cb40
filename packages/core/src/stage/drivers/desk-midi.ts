import { createMidiParser, type MidiMessage, SYSEX_START } from "../../midi/midi-parser";

/** The MIDI messages that Allen & Heath desks use. `channel` counts from 0. */
export type DeskMidiMessage =
  | { readonly type: "sysex"; readonly data: readonly number[] }
  | ({ readonly channel: number } & (
      | { readonly type: "note"; readonly note: number; readonly velocity: number }
      | { readonly type: "program"; readonly bank: number; readonly program: number }
      /** `number` and `value` have 14 bits. An increment's `value` has 7. */
      | { readonly type: "nrpn" | "increment"; readonly number: number; readonly value: number }
    ));

const STATUS = { note: 0x90, control: 0xb0, program: 0xc0 };
const CONTROLS = {
  bank: 0x00,
  valueMsb: 0x06,
  valueLsb: 0x26,
  increment: 0x60,
  numberLsb: 0x62,
  numberMsb: 0x63,
};

function encodeNrpnNumber(channel: number, nrpnNumber: number): number[] {
  const status = STATUS.control | channel;
  return [
    status,
    CONTROLS.numberMsb,
    nrpnNumber >> 7,
    status,
    CONTROLS.numberLsb,
    nrpnNumber & 0x7f,
  ];
}

export function encodeNrpn(channel: number, nrpnNumber: number, value: number): Uint8Array {
  const status = STATUS.control | channel;
  const data = [status, CONTROLS.valueMsb, value >> 7, status, CONTROLS.valueLsb, value & 0x7f];
  return Uint8Array.of(...encodeNrpnNumber(channel, nrpnNumber), ...data);
}

/** An increment of `7F` reads the value. Any other increment would change it. */
export function encodeNrpnRead(channel: number, nrpnNumber: number): Uint8Array {
  const request = [STATUS.control | channel, CONTROLS.increment, 0x7f];
  return Uint8Array.of(...encodeNrpnNumber(channel, nrpnNumber), ...request);
}

/** Returns a stream parser that joins the control changes of an NRPN into one message. */
export function createDeskMidiParser(): (chunk: Uint8Array) => DeskMidiMessage[] {
  const controlsByChannel = Array.from({ length: 16 }, () => new Map<number, number>());
  const decoded: DeskMidiMessage[] = [];

  function decodeControl(channel: number, control: number, value: number): DeskMidiMessage[] {
    const controls = controlsByChannel[channel]!.set(control, value);
    if (control === CONTROLS.numberMsb || control === CONTROLS.numberLsb)
      controls.delete(CONTROLS.valueMsb);
    const numberMsb = controls.get(CONTROLS.numberMsb);
    const numberLsb = controls.get(CONTROLS.numberLsb);
    const valueMsb = controls.get(CONTROLS.valueMsb);
    if (numberMsb === undefined || numberLsb === undefined) return [];
    const number = (numberMsb << 7) | numberLsb;
    if (control === CONTROLS.increment) return [{ type: "increment", channel, number, value }];
    if (control !== CONTROLS.valueLsb || valueMsb === undefined) return [];
    return [{ type: "nrpn", channel, number, value: (valueMsb << 7) | value }];
  }

  function decodeMessage(message: MidiMessage): DeskMidiMessage[] {
    const [status = 0, firstByte = 0, secondByte = 0] = message;
    if (status === SYSEX_START) return [{ type: "sysex", data: message.slice(1, -1) }];
    const kind = status & 0xf0;
    const channel = status & 0x0f;
    if (kind === STATUS.control) return decodeControl(channel, firstByte, secondByte);
    if (kind === STATUS.note)
      return [{ type: "note", channel, note: firstByte, velocity: secondByte }];
    if (kind !== STATUS.program) return [];
    const bank = controlsByChannel[channel]!.get(CONTROLS.bank) ?? 0;
    return [{ type: "program", channel, bank, program: firstByte }];
  }

  const parseMidi = createMidiParser((message) => decoded.push(...decodeMessage(message)));
  return (chunk) => {
    parseMidi(chunk);
    return decoded.splice(0);
  };
}
