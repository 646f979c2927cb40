import { expect, test } from "vitest";
import { createRandom } from "@/dev/testing/seeded-random";
import { parseRoomAddress, ROOM_PORT } from "./room-address";
import { createRoomCode, parseRoomCode } from "./room-code";

test("a code has six unambiguous characters", () => {
  const random = createRandom(1);
  const getRandomBytes = (length) => Uint8Array.from({ length }, () => random() * 256);
  for (let index = 0; index < 1000; index++)
    expect(createRoomCode(getRandomBytes)).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
});

test.each([
  [" k7m q2x ", "K7MQ2X"],
  ["K७M-Q२X", "K7MQ2X"],
  ["K7MQ2", null],
  ["K7MQ2O", null],
  ["../K7M", null],
])("the typed code %j reads as %j", (text, expected) => {
  expect(parseRoomCode(text)).toBe(expected);
});

test.each([
  [" 192.168.43.1 ", { host: "192.168.43.1", port: ROOM_PORT }],
  ["१०.०.०.५:5000", { host: "10.0.0.5", port: 5000 }],
  ["192.168.43.256", null],
  ["192.168.43.1:70000", null],
  ["", null],
])("the typed address %j reads as %j", (text, expected) => {
  expect(parseRoomAddress(text)).toEqual(expected);
});
