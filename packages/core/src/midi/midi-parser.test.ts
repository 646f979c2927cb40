import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeBleMidiPacket, encodeBleMidiPackets } from "./ble-midi-packet";
import { createMidiParser } from "./midi-parser";

function parseChunks(...chunks) {
  const messages = [];
  const parseBytes = createMidiParser((message) => messages.push(message));
  for (const chunk of chunks) parseBytes(chunk);
  return messages;
}

const C4_ON = [0x90, 60, 100];
const E4_ON = [0x90, 64, 100];

test("expands running status across chunks", () => {
  expect(parseChunks([0x90, 60], [100, 64], [100])).toEqual([C4_ON, E4_ON]);
});

test("passes a real-time byte that interrupts a message", () => {
  expect(parseChunks([0x90, 60, 0xf8, 100])).toEqual([[0xf8], C4_ON]);
});

test("a SysEx message cancels running status", () => {
  expect(parseChunks(C4_ON, [0xf0, 1, 0xf7, 64, 100])).toEqual([C4_ON, [0xf0, 1, 0xf7]]);
});

test("decodes Bluetooth running status with and without a timestamp", () => {
  const packet = [0x80, 0xf7, ...C4_ON, 64, 100, 0xf8, 60, 100];
  expect(parseChunks(decodeBleMidiPacket(packet))).toEqual([C4_ON, E4_ON, C4_ON]);
});

test("a SysEx message of any length survives a Bluetooth round trip", () => {
  const dataBytes = fc.array(fc.nat(127), { maxLength: 80, size: "max" });
  fc.assert(
    fc.property(dataBytes, fc.nat(), (data, timeMs) => {
      const message = [0xf0, ...data, 0xf7];
      const packets = encodeBleMidiPackets(message, timeMs);
      expect(packets.every((packet) => packet.length <= 20)).toBe(true);
      expect(parseChunks(...packets.map(decodeBleMidiPacket))).toEqual([message]);
    }),
  );
});

test("drops an oversized SysEx message and reads the next message", () => {
  expect(parseChunks([0xf0], new Uint8Array(5000), [0xf7], C4_ON)).toEqual([C4_ON]);
});
