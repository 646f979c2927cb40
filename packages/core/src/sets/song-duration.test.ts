import { expect, test } from "vitest";
import { getSongDuration } from "./song-duration";

test("prefers the duration directive to the last set item", () => {
  expect(getSongDuration({ body: "{duration: 4:30}\nSing", tempo: null }, 100)).toEqual({
    durationSec: 270,
    isDurationEstimated: false,
  });
});

test("uses the last set item without a directive", () => {
  expect(getSongDuration({ body: "Sing", tempo: null }, 100)).toEqual({
    durationSec: 100,
    isDurationEstimated: false,
  });
});

test("marks a duration computed from lines and tempo as estimated", () => {
  expect(getSongDuration({ body: "Sing\n".repeat(20), tempo: 80 }, null)).toEqual({
    durationSec: 210,
    isDurationEstimated: true,
  });
});
