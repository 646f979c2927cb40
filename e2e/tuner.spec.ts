import { mkdirSync, writeFileSync } from "node:fs";
import { encodeWav, PCM_FULL_SCALE } from "@worship/core/audio/audio-clip";
import { getChromiumLaunchOptions } from "@/dev/testing/chromium";
import {
  createStringSignal,
  createStrumSignal,
  TEST_SAMPLE_RATE,
} from "@/dev/testing/test-signals";
import { getButton, presetSettings } from "./support/app";
import { test as base, expect } from "./support/test";

const test = base.extend({
  /** Opens the tuner in a browser of its own, whose microphone loops `signal`. */
  openTuner: async ({ playwright }, runTest, testInfo) => {
    let browser;
    await runTest(async (signal, { permissions = ["microphone"], settings = {} } = {}) => {
      const wavPath = testInfo.outputPath("microphone.wav");
      const samples = Int16Array.from(signal, (sample) => sample * PCM_FULL_SCALE);
      mkdirSync(testInfo.outputDir, { recursive: true });
      writeFileSync(wavPath, encodeWav({ samples, sampleRate: TEST_SAMPLE_RATE }));
      browser = await playwright.chromium.launch(
        getChromiumLaunchOptions([
          "--use-fake-device-for-media-stream",
          `--use-file-for-fake-audio-capture=${wavPath}`,
        ]),
      );
      const page = await browser.newPage({ permissions });
      await presetSettings(page, settings, "tuner");
      await page.addInitScript(recordMicrophoneTracks);
      await page.goto("/learn");
      await getButton(page, "Start tuning").click();
      return page;
    });
    await browser?.close();
  },
});

function recordMicrophoneTracks() {
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  window.microphoneTracks = [];
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    window.microphoneTracks.push(...stream.getTracks());
    return stream;
  };
}

const createSteadyTone = (frequencyHz) =>
  createStringSignal(frequencyHz, { startSec: 0, durationSec: 10, decaySec: Infinity });
const isMicrophoneLive = (page) =>
  page.evaluate(() => window.microphoneTracks.some(({ readyState }) => readyState === "live"));

/** Returns whether a green element covers the whole viewport. */
function isScreenGreen(page) {
  return page.evaluate(() =>
    document.elementsFromPoint(1, 1).some((element) => {
      const [red, green, blue] = getComputedStyle(element)
        .backgroundColor.match(/\d+/g)
        .map(Number);
      return element.clientHeight === innerHeight && green > 2 * Math.max(red, blue);
    }),
  );
}

test("acceptance check 8: A4 at 440 Hz shows A and 0 cents, and the screen turns green", async ({
  openTuner,
}) => {
  const page = await openTuner(createSteadyTone(440));
  await expect(page.getByTestId("tuner-note")).toHaveText("A");
  await expect(page.getByTestId("tuner-cents")).toHaveText(/^0 cents · 440\.0 Hz/);
  await expect.poll(() => isScreenGreen(page)).toBe(true);
});

test("acceptance check 9: a refused microphone shows the explanation and a settings link", async ({
  openTuner,
}) => {
  const page = await openTuner(createSteadyTone(440), { permissions: [] });
  await expect(page.getByText("The tuner needs the microphone")).toBeVisible();
  await expect(getButton(page, "Open settings")).toBeVisible();
});

test("a 31 Hz tone reads as a slightly sharp low B", async ({ openTuner }) => {
  const page = await openTuner(createSteadyTone(31), {
    settings: { instrument: "fiveStringBass" },
  });
  await expect(page.getByTestId("tuner-note")).toHaveText("B");
  await expect(page.getByTestId("tuner-cents")).toHaveText("+7 cents · 31.0 Hz");
  await expect(page.getByText("Loosen")).toBeVisible();
});

test("a note 10 cents flat says Tighten and never turns green", async ({ openTuner }) => {
  const page = await openTuner(createSteadyTone(110 * 2 ** (-10 / 1200)));
  await expect(page.getByTestId("tuner-cents")).toHaveText(/^−10 cents/);
  await expect(page.getByText("Tighten")).toBeVisible();
  for (let sampleIndex = 0; sampleIndex < 20; sampleIndex++) {
    expect(await isScreenGreen(page)).toBe(false);
    await page.waitForTimeout(75);
  }
});

test("chords mode names a strum and draws it", async ({ openTuner }) => {
  const page = await openTuner(createStrumSignal([45, 52, 57, 60, 64]));
  await page.getByRole("radio", { name: "Chords" }).click();
  await expect(page.getByTestId("tuner-chord")).toHaveText("Am");
  await expect(page.getByRole("img", { name: "Frets: x 0 2 2 1 0" })).toBeVisible();
});

test("the microphone is off while a reference tone plays", async ({ openTuner }) => {
  const page = await openTuner(createSteadyTone(110));
  await expect(page.getByText("In tune", { exact: true })).toBeVisible();
  await getButton(page, "Play the tone A2").click();
  await expect
    .poll(() => Promise.all([isMicrophoneLive(page), isScreenGreen(page)]))
    .toEqual([false, false]);
  await expect(page.getByText("In tune", { exact: true })).toBeVisible();
});

test("leaving the tuner releases the microphone", async ({ openTuner }) => {
  const page = await openTuner(createSteadyTone(110));
  await expect(page.getByTestId("tuner-note")).toBeVisible();
  await getButton(page, "Back").click();
  await expect.poll(() => isMicrophoneLive(page)).toBe(false);
});

for (const [errorName, message] of [
  ["NotFoundError", "No microphone was found"],
  ["NotReadableError", "Another app or a call is using the microphone"],
]) {
  test(`${errorName} has its own message`, async ({ page }) => {
    await page.addInitScript((name) => {
      navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", name));
    }, errorName);
    await page.goto("/tuner");
    await expect(page.getByText(message)).toBeVisible();
  });
}
