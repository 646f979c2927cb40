import { expect, test } from "vitest";
import { ChordRecognizer } from "../audio/chord-recognizer";
import { formatChord } from "../music/chord";
import { extractChords } from "../music/chord-text";
import { getChordIndexAt, listLoopedChords, renderPracticeLoop } from "./practice-loop";
import { findHardestChanges } from "./song-chords";

const LOOP = {
  chords: extractChords("G Em C"),
  beatsPerMinute: 60,
  beatsPerBar: 4,
  beatsPerChord: 2,
  capoFret: 0,
  hasBacking: true,
  hasCountIn: true,
};

test("a loop lasts its count-in plus whole bars", () => {
  const { samples, sampleRate } = renderPracticeLoop(LOOP);
  expect(samples.length / sampleRate).toBe(12);
});

test("the backing sounds in the capo's key", () => {
  const { samples, sampleRate } = renderPracticeLoop({ ...LOOP, capoFret: 2 });
  const secondChord = Float32Array.from(
    samples.subarray(6 * sampleRate, 7 * sampleRate),
    (sample) => sample / 32768,
  );
  expect(new ChordRecognizer(sampleRate).recognizeChord(secondChord)).toMatchObject({
    rootPitchClass: 6,
    suffix: "m",
  });
});

test("the highlighted chord follows the playback position", () => {
  expect([3.9, 4, 6.5, 11.9].map((positionSec) => getChordIndexAt(LOOP, positionSec))).toEqual([
    -1, 0, 1, 2,
  ]);
});

test("a loop holds at most five minutes of chords", () => {
  expect(listLoopedChords({ ...LOOP, chords: extractChords("G C ".repeat(500)) })).toHaveLength(
    150,
  );
});

test("the hardest guitar change is the one to a barre chord", () => {
  const [{ from, to }] = findHardestChanges(extractChords("Am C G Em G Bm"), "guitar");
  expect([from, to].map(formatChord)).toEqual(["G", "Bm"]);
});
