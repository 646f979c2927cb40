import { concatBytes, decodeUtf8, encodeNumbers, encodeUtf8 } from "../bytes";
import type { WireValue } from "../mixer/scales";

export interface StudioLivePacket {
  /** Two letters. */
  readonly type: string;
  readonly body: Uint8Array;
}

const MAGIC = Uint8Array.of(0x55, 0x43, 0x00, 0x01);
const CONTROL_ROUTE = Uint8Array.of(0x68, 0x00, 0x65, 0x00);
const METER_ROUTE = Uint8Array.of(0x00, 0x00, 0x65, 0x00);
const TYPE_OFFSET = 6;
const BODY_OFFSET = 12;

export function encodePacket(
  type: string,
  body: Uint8Array = new Uint8Array(),
  route = CONTROL_ROUTE,
): Uint8Array {
  const payload = concatBytes(encodeUtf8(type), route, body);
  return concatBytes(MAGIC, encodeNumbers("Uint16", "LE", [payload.length]), payload);
}

export function encodeJsonPacket(message: object): Uint8Array {
  const json = encodeUtf8(JSON.stringify(message));
  return encodePacket("JM", concatBytes(encodeNumbers("Uint32", "LE", [json.length]), json));
}

export function encodeValuePacket(path: string, wire: WireValue): Uint8Array {
  const prefix = encodeUtf8(`${path}\0\0\0`);
  return typeof wire === "string"
    ? encodePacket("PS", concatBytes(prefix, encodeUtf8(`${wire}\0`)))
    : encodePacket("PV", concatBytes(prefix, encodeNumbers("Float32", "LE", [wire])));
}

export function encodeMeterPortPacket(udpPort: number): Uint8Array {
  return encodePacket("UM", encodeNumbers("Uint16", "LE", [udpPort]), METER_ROUTE);
}

function hasMagic(bytes: Uint8Array, offset: number): boolean {
  return MAGIC.every((byte, index) => bytes[offset + index] === byte);
}

/** Decodes one whole packet. It ignores the length field, which a meter datagram does not fill in. */
export function decodePacket(bytes: Uint8Array): StudioLivePacket[] {
  if (bytes.length < BODY_OFFSET || !hasMagic(bytes, 0)) return [];
  const type = decodeUtf8(bytes.subarray(TYPE_OFFSET, TYPE_OFFSET + 2));
  return [{ type, body: bytes.subarray(BODY_OFFSET) }];
}

/** Returns a stream parser that skips to the next magic number after bytes that are not a packet. */
export function createPacketParser(): (chunk: Uint8Array) => StudioLivePacket[] {
  let buffer: Uint8Array = new Uint8Array();
  return (chunk) => {
    const packets: StudioLivePacket[] = [];
    buffer = concatBytes(buffer, chunk);
    let offset = 0;
    while (offset + TYPE_OFFSET <= buffer.length) {
      if (!hasMagic(buffer, offset)) {
        offset++;
        continue;
      }
      const end = offset + TYPE_OFFSET + buffer[offset + 4]! + 256 * buffer[offset + 5]!;
      if (end > buffer.length) break;
      packets.push(...decodePacket(buffer.subarray(offset, end)));
      offset = end;
    }
    buffer = buffer.subarray(offset);
    return packets;
  };
}
