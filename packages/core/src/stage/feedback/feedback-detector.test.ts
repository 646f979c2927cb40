import { expect, it } from "vitest";
import { createRandom } from "@/dev/testing/seeded-random";
import { createFeedbackDetector } from "./feedback-detector";
import { createSpectrumAnalyzer } from "./spectrum-analyzer";

const SAMPLE_RATE = 48_000;
const ONSET_SEC = 0.4;

/** Plays quiet noise, joined after ONSET_SEC by `getSample(seconds since the onset)`. */
function detectHowls(getSample) {
  const random = createRandom(1);
  const detectFeedback = createFeedbackDetector();
  const howls = [];
  const analyzeSamples = createSpectrumAnalyzer(SAMPLE_RATE, (spectrum, timeMs) => {
    for (const howl of detectFeedback(spectrum, timeMs))
      howls.push({ ...howl, delayMs: timeMs - ONSET_SEC * 1000 });
  });
  analyzeSamples(
    Float32Array.from({ length: SAMPLE_RATE * 1.5 }, (_, index) => {
      const seconds = index / SAMPLE_RATE - ONSET_SEC;
      return 0.002 * (random() - 0.5) + (seconds < 0 ? 0 : getSample(seconds));
    }),
  );
  return howls;
}

function getSine(frequencyHz, seconds) {
  return Math.sin(2 * Math.PI * frequencyHz * seconds);
}

function getNote(seconds) {
  return getSine(330, seconds) + 0.3 * getSine(660, seconds) + 0.2 * getSine(990, seconds);
}

it.each([
  ["growing", (seconds) => 0.003 * 10 ** (1.5 * seconds) * getSine(2483, seconds)],
  ["steady", (seconds) => 0.3 * getSine(2483, seconds)],
])("names a %s howl within 500 ms of audio", (_, getSample) => {
  const [howl] = detectHowls(getSample);
  expect(howl.frequencyHz).toBeCloseTo(2483, -1);
  expect(howl.delayMs).toBeLessThan(500);
});

it.each([
  ["noise", () => 0],
  ["a held note", (seconds) => 0.3 * getNote(seconds)],
  ["a crescendo", (seconds) => 0.01 * 10 ** seconds * getNote(seconds)],
  ["a decaying pure tone", (seconds) => 0.5 * 10 ** -seconds * getSine(1200, seconds)],
  ["mains hum", (seconds) => 0.3 * getSine(50, seconds)],
])("ignores %s", (_, getSample) => {
  expect(detectHowls(getSample)).toEqual([]);
});
