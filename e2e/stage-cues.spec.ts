import { chooseFiles, getButton, openService, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { openTab } from "./support/navigation";
import {
  addCamera,
  addCueAction,
  addMixer,
  addPreset,
  chooseOption,
  fillFields,
  installMidiOutput,
  selectRadio,
} from "./support/stage";
import { expect, test } from "./support/stage-test";

const PIANO_BYTES = [0xb0, 0x00, 1, 0xb0, 0x20, 2, 0xc0, 3];

test.use({ storageState: LIBRARIES.service });

async function addPianoPreset(page) {
  await selectRadio(page, "Keys");
  await addPreset(page, { Name: "Warm piano", "Bank MSB": 1, "Bank LSB": 2, "MIDI program": 3 });
  await chooseOption(page, "MIDI output", "Stage piano");
}

async function addCue(page, itemLabel, name, addActions) {
  await getButton(page, `Add cue to ${itemLabel}`).click();
  await fillFields(page, { Name: name });
  await addActions();
  await getButton(page, "Save").click();
}

async function openServiceCues(page) {
  await getButton(page, "More actions").click();
  await getButton(page, "Cue list").click();
}

test("a cue list runs across mixer, camera and keyboard, past a failed action", async ({
  page,
  simulators,
}) => {
  const desk = await simulators.startDesk("x32");
  const camera = await simulators.startCamera("sony");
  await installMidiOutput(page);
  await page.goto("/stage");
  await addMixer(page, "x32", desk.port);
  await addCamera(page, "sony", camera.port);
  await addPreset(page, { Name: "Pulpit", "Preset number on the camera": 3 });
  await addPianoPreset(page);
  await selectRadio(page, "Cues");
  await addCue(page, "Amazing Grace", "Band in", async () => {
    await addCueAction(page, "Audience slide", { "Slide number": 99 });
    await addCueAction(page, "Wait", { Seconds: 0.1 });
    await addCueAction(page, "Mixer scene", { Scene: 7 });
    await addCueAction(page, "Timed fade", { Seconds: 0.3 });
    await addCueAction(page, "Camera preset");
    await addCueAction(page, "Keyboard preset");
  });
  await addCue(page, "Amazing Grace", "Band out", async () => {
    await getButton(page, "Mute or unmute").click();
    await chooseOption(page, "Channel", "Channel 4 · Guitar");
    await getButton(page, "Done").click();
  });

  await getButton(page, "Unlock").click();
  await getButton(page, "Go: Band in").click();
  await getButton(page, "Recall").click();
  await expect(
    page.getByTestId("cue").filter({ hasText: "Band in" }).getByTestId("cue-action"),
  ).toHaveText([/no such slide/, ...Array(5).fill(/Done$/)]);
  expect(desk.recalledScenes).toEqual(["7"]);
  expect(desk.getValue("channel/1/fader/0")).toBe(-Infinity);
  expect(camera.state.recalledPresets).toEqual([2]);
  expect(await page.evaluate("sentMidiBytes")).toEqual(PIANO_BYTES);

  await getButton(page, "Go: Band out").click();
  await expect.poll(() => desk.getValue("channel/4/mute/0")).toBe(true);
  await expect(page.getByText("End of the cue list")).toBeVisible();
});

test("cues follow their items when the service is reordered", async ({ page }) => {
  await openService(page, "Morning");
  await openServiceCues(page);
  await addCue(page, "Amazing Grace", "Hymn", () =>
    getButton(page, "Black out the display").click(),
  );
  await addCue(page, "धन्यवाद येशू", "Bhajan", () => getButton(page, "Black out the display").click());
  await getButton(page, "Unlock").click();
  await expect(getButton(page, "Go: Hymn")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Reorder").click();
  await getButton(page, /Move Amazing Grace down/).click();
  await openServiceCues(page);
  await expect(getButton(page, "Go: Bhajan")).toBeVisible();
});

test("cues put a slide and then a video on the audience display", async ({ page, context }) => {
  await openService(page, "Morning");
  const videoBytes = await page.evaluate(async () => {
    const canvas = document.createElement("canvas");
    const painter = setInterval(() => canvas.getContext("2d").fillRect(0, 0, 9, 9), 20);
    const recorder = new MediaRecorder(canvas.captureStream());
    const chunks = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data) === 4 && recorder.stop();
    recorder.start(100);
    await new Promise((resolve) => (recorder.onstop = resolve));
    clearInterval(painter);
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  await openServiceCues(page);
  await addCue(page, "Amazing Grace", "Opening", async () => {
    await addCueAction(page, "Audience slide");
    await addCueAction(page, "Wait", { Seconds: 1 });
  });
  await addCue(page, "Amazing Grace", "Welcome", async () => {
    await getButton(page, "Play a video").click();
    await chooseFiles(page, /^Video file/, {
      name: "welcome.webm",
      mimeType: "video/webm",
      buffer: Buffer.from(videoBytes),
    });
    await getButton(page, "Video file: welcome.webm").waitFor();
    await getButton(page, "Done").click();
  });
  const display = await context.newPage();
  await display.goto("/audience");

  await getButton(page, "Unlock").click();
  await getButton(page, "Go: Opening").click();
  await expect(display.getByText(/how sweet the sound/)).toBeVisible();
  await expect(page.getByTestId("cue-action").filter({ hasText: "Wait 1 s" })).toContainText(
    "Done",
  );
  await getButton(page, "Go: Welcome").click();
  await expect
    .poll(() => display.locator("video").evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test("a song carries its keyboard preset", async ({ page }) => {
  await installMidiOutput(page);
  await page.goto("/stage");
  await addPianoPreset(page);
  await page.getByRole("switch", { name: /^Follow the performance/ }).click();
  await openTab(page, "Library");
  await openSong(page, "Amazing Grace");
  await getButton(page, "More actions").click();
  await getButton(page, "Keyboard preset").click();
  await selectRadio(page, "Warm piano");
  await getButton(page, "Close").click();
  await getButton(page, "Recall Warm piano").click();
  await expect.poll(() => page.evaluate("sentMidiBytes")).toEqual(PIANO_BYTES);
  await getButton(page, "Perform").click();
  await expect.poll(() => page.evaluate("sentMidiBytes")).toEqual([...PIANO_BYTES, ...PIANO_BYTES]);
});

test("a camera stops on release, in the background and on leaving the screen", async ({
  page,
  simulators,
}) => {
  const camera = await simulators.startCamera("raw-tcp");
  const setVisibility = (state) =>
    page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, state);
  await page.goto("/stage");
  await addCamera(page, "raw-tcp", camera.port);
  await getButton(page, "Unlock").click();

  for (const endMove of [
    () => page.mouse.up(),
    () => setVisibility("hidden"),
    () => getButton(page, "Settings").dispatchEvent("click"),
  ]) {
    await setVisibility("visible");
    await getButton(page, "Pan left").hover();
    await page.mouse.down();
    await expect.poll(() => camera.state.isPanning).toBe(true);
    await endMove();
    await expect.poll(() => camera.state.isPanning).toBe(false);
    await page.mouse.up();
  }
});
