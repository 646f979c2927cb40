import { getButton, getVisibleByTestId } from "../support/app";
import { expect, test } from "../support/journey-test";
import { toggleSwitch } from "../support/live";
import {
  addHymnal,
  addSongs,
  closeSheet,
  expectHeading,
  goBack,
  openTab,
  startNewService,
  tapButtons,
} from "../support/navigation";
import {
  addCamera,
  addCueAction,
  addMixer,
  addPreset,
  dragBy,
  fillFields,
  getSlider,
  installMidiOutput,
  selectRadio,
} from "../support/stage";

test.use({ allowsSocketBridge: true, contextOptions: { reducedMotion: "reduce" } });

test("a sound operator sets up the stage, runs the cues and reuses them next week", async ({
  page,
  simulators,
}) => {
  const desk = await simulators.startDesk("x32");
  const camera = await simulators.startCamera("sony");
  await installMidiOutput(page);
  await page.goto("/");

  await test.step("start the service on the projector", async () => {
    await addHymnal(page);
    await startNewService(page, "Saturday");
    await addSongs(page, ["Abide with Me"]);
    await tapButtons(page, "Perform");
    await toggleSwitch(page, "Audience display", "Show the words");
  });
  const popup = page.waitForEvent("popup");
  await tapButtons(page, /^Open the audience window/, "Close");
  const projector = (await popup).getByTestId("audience-view");
  await goBack(page, 2);

  await test.step("check the sound while the words stay up", async () => {
    await openTab(page, "Stage");
    await addMixer(page, "x32", desk.port);
    await expect(getSlider(page, "Pastor")).toHaveAttribute("aria-valuetext", /−10.0 dB/);
    await tapButtons(page, "Unlock");
    await dragBy(getSlider(page, "Pastor"), 40);
    await expect.poll(() => desk.getValue("channel/1/fader/0")).toBeGreaterThan(-10);
    await tapButtons(page, "Open Pastor");
    for (const pageName of ["Gate", "Comp", "Sends", "EQ"]) await selectRadio(page, pageName);
    await dragBy(page.getByTestId("eq-band-2"), 25, -40);
    await expect.poll(() => desk.getValue("channel/1/eqGain/2")).toBeGreaterThan(0);
    await closeSheet(page);
    await expect(projector).toContainText("fast falls the eventide");
  });

  await test.step("cut feedback", async () => {
    await selectRadio(page, "Feedback");
    await page.getByRole("switch", { name: /^Listen for feedback/ }).click();
    desk.setHowl(2500);
    await expect(page.getByRole("alert")).toContainText("Feedback at 2.5 kHz");
    desk.setHowl(null);
    await tapButtons(page, "Cut 6 dB on Main mix");
    await expect.poll(() => desk.getValue("main/1/eqGain/1")).toBeCloseTo(-6, 0);
  });

  await test.step("add a camera and a keyboard", async () => {
    await addCamera(page, "sony", camera.port);
    await addPreset(page, { Name: "Pulpit", "Preset number on the camera": 3 });
    await selectRadio(page, "Keys");
    await addPreset(page, { Name: "Pad", "Bank MSB": 1, "Bank LSB": 2, "MIDI program": 3 });
    await tapButtons(page, /^MIDI output/);
    await selectRadio(page, "Stage piano");
  });

  await test.step("run a cue across every device", async () => {
    await selectRadio(page, "Cues");
    await tapButtons(page, "Add cue to Abide with Me");
    await fillFields(page, { Name: "Prayer" });
    for (const actionName of ["Mute or unmute", "Camera preset", "Keyboard preset"])
      await addCueAction(page, actionName);
    await tapButtons(page, "Black out the display", "Save", "Go: Prayer");
    await expect(page.getByTestId("cue").getByTestId("cue-action")).toHaveText(
      Array(4).fill(/Done$/),
    );
    await expect(projector).toHaveText("");
    await expect.poll(() => desk.getValue("channel/1/mute/0")).toBe(true);
    expect(camera.state.recalledPresets).toEqual([2]);
  });

  await test.step("bring the words back", async () => {
    await openTab(page, "Setlists");
    await tapButtons(page, "Resume", "End the black screen");
    await expect(projector).toContainText("fast falls the eventide");
    await goBack(page);
    await tapButtons(page, "End the performance");
  });

  await test.step("duplicate the service with its cues", async () => {
    await tapButtons(page, /Saturday.*1 item/, "More actions", "Duplicate");
    await page.getByLabel("Service name").fill("Next week");
    await getButton(page, "Create").click();
    await expectHeading(page, "Next week");
    await tapButtons(page, "More actions", "Cue list");
    await expect(getVisibleByTestId(page, "cue")).toContainText("Prayer");
  });
});
