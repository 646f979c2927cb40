import { expect, test } from "vitest";
import { applyMidiMessage, IDLE_KEYBOARD } from "./keyboard-state";

const C4_ON = [0x90, 60, 100];
const C4_OFF = [0x80, 60, 0];
const PEDAL_DOWN = [0xb0, 64, 127];
const PEDAL_UP = [0xb0, 64, 0];

test.each([
  ["a note-on with velocity 0 releases the key", [C4_ON, [0x90, 60, 0]], []],
  ["the pedal holds a released key", [C4_ON, PEDAL_DOWN, C4_OFF], [60]],
  ["lifting the pedal ends a released key", [C4_ON, PEDAL_DOWN, C4_OFF, PEDAL_UP], []],
  ["lifting the pedal keeps a pressed key", [PEDAL_DOWN, C4_ON, PEDAL_UP], [60]],
  ["All Notes Off releases every key", [C4_ON, [0xb0, 123, 0]], []],
  ["the percussion channel is ignored", [[0x99, 36, 100]], []],
])("%s", (_, messages, expected) => {
  expect(messages.reduce(applyMidiMessage, IDLE_KEYBOARD).soundingNotes).toEqual(expected);
});
