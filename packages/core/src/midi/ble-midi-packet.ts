import { createMidiParser, STATUS_BIT } from "./midi-parser";

/** The payload of the minimum Bluetooth LE MTU. */
const MAX_PACKET_BYTES = 20;

/** Returns the MIDI bytes of a Bluetooth LE MIDI packet, without its header and timestamps. */
export function decodeBleMidiPacket(packet: readonly number[]): number[] {
  const bytes: number[] = [];
  let isAfterTimestamp = false;
  for (const byte of packet.slice(1)) {
    // Timestamps and status bytes both set the high bit; a status byte always follows a timestamp.
    const isTimestamp: boolean = byte >= STATUS_BIT && !isAfterTimestamp;
    if (!isTimestamp) bytes.push(byte);
    isAfterTimestamp = isTimestamp;
  }
  return bytes;
}

/** Encodes `bytes` as Bluetooth LE MIDI packets: one per message, or several for a long SysEx. */
export function encodeBleMidiPackets(bytes: Iterable<number>, timeMs: number): number[][] {
  const header = STATUS_BIT | ((timeMs >> 7) & 0x3f);
  const timestamp = STATUS_BIT | (timeMs & 0x7f);
  const packets: number[][] = [];
  const parseBytes = createMidiParser((message) => {
    let packet = [header];
    for (const byte of message) {
      const encoded = byte & STATUS_BIT ? [timestamp, byte] : [byte];
      if (packet.length + encoded.length > MAX_PACKET_BYTES) {
        packets.push(packet);
        packet = [header];
      }
      packet.push(...encoded);
    }
    packets.push(packet);
  });
  parseBytes(bytes);
  return packets;
}
