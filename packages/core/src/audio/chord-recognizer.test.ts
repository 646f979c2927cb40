import { expect, test } from "vitest";
import {
  createNoiseSignal,
  createStringSignal,
  createStrumSignal,
  mixSignals,
  TEST_SAMPLE_RATE,
} from "@/dev/testing/test-signals";
import { getNoteName } from "../music/pitch";
import { ChordRecognizer } from "./chord-recognizer";

const G_MAJOR = [43, 47, 50, 55, 59, 67];
const A_MINOR = [45, 52, 57, 60, 64];

function nameChord(signal) {
  const chord = new ChordRecognizer(TEST_SAMPLE_RATE).recognizeChord(signal);
  return chord && getNoteName(chord.rootPitchClass) + chord.suffix;
}

test.each([
  ["G", G_MAJOR],
  ["Am", A_MINOR],
  ["D7", [50, 57, 60, 66]],
  ["Am7", [45, 52, 55, 60, 64]],
  ["Fmaj7", [53, 57, 60, 64]],
  ["Dsus4", [50, 57, 62, 67]],
])("names a loose strum of %s", (expected, notes) => {
  expect(nameChord(createStrumSignal(notes))).toBe(expected);
});

test("names a chord on a guitar that is 35 cents flat", () => {
  expect(nameChord(createStrumSignal(G_MAJOR.map((note) => note - 0.35)))).toBe("G");
});

test("names the later of two strums", () => {
  expect(nameChord(mixSignals(createStrumSignal(G_MAJOR), createStrumSignal(A_MINOR, 1.8)))).toBe(
    "Am",
  );
});

test("names no chord for a single note", () => {
  expect(nameChord(createStringSignal(110))).toBeNull();
});

test("names no chord at any point in noise", () => {
  const signal = createNoiseSignal(10, 0.1);
  const recognizer = new ChordRecognizer(TEST_SAMPLE_RATE);
  for (let offset = 0; offset < signal.length; offset += 4096) {
    expect(recognizer.recognizeChord(signal.subarray(offset, offset + 4096))).toBeNull();
  }
});
