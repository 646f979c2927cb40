/** One complete MIDI 1.0 message, starting with its status byte. */
export type MidiMessage = readonly number[];

export const STATUS_BIT = 0x80;
export const SYSEX_START = 0xf0;
const SYSEX_END = 0xf7;
/** A longer SysEx message is dropped, so an unterminated one cannot grow without bound. */
const MAX_SYSEX_BYTES = 4096;
const FIRST_REAL_TIME_STATUS = 0xf8;

function getMessageLength(status: number): number {
  if (status === SYSEX_START) return Infinity;
  if (status > SYSEX_START) return status === 0xf2 ? 3 : status <= 0xf3 ? 2 : 1;
  return status >= 0xc0 && status <= 0xdf ? 2 : 3;
}

/**
 * Returns a function that consumes a MIDI byte stream in chunks of any size and calls `onMessage`
 * for each complete message. It expands running status and passes interleaved real-time bytes.
 */
export function createMidiParser(
  onMessage: (message: MidiMessage) => void,
): (bytes: Iterable<number>) => void {
  let pending: number[] = [];

  function consumeByte(byte: number): void {
    if (byte >= FIRST_REAL_TIME_STATUS) return onMessage([byte]);
    if (byte === SYSEX_END) {
      if (pending[0] === SYSEX_START) onMessage([...pending, byte]);
      pending = [];
      return;
    }
    if (byte & STATUS_BIT) pending = [byte];
    else if (pending.length >= MAX_SYSEX_BYTES) pending = [];
    else if (pending.length > 0) pending.push(byte);

    const status = pending[0];
    if (status === undefined || pending.length < getMessageLength(status)) return;
    const message = pending;
    // Only a channel message sets the running status.
    pending = status < SYSEX_START ? [status] : [];
    onMessage(message);
  }

  return (bytes) => {
    for (const byte of bytes) consumeByte(byte);
  };
}
