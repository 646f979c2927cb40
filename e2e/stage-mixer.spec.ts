import { getButton } from "./support/app";
import { installToneMicrophone } from "./support/microphone";
import {
  addMixer,
  chooseOption,
  dragBy,
  fillFields,
  getSlider,
  getTopSheet,
  selectRadio,
} from "./support/stage";
import { expect, test } from "./support/stage-test";

const FADER = "channel/1/fader/0";
const BRANDS_WITH_EQ = ["x32", "xair", "wing", "ui", "studiolive"];
const OTHER_BRANDS = ["qu", "sq", "yamaha-tf", "yamaha-clql", "yamaha-dm3"];

test.beforeEach(({ page }) => page.goto("/stage"));

async function connectDesk(page, simulators, brand) {
  const desk = await simulators.startDesk(brand);
  await addMixer(page, brand, desk.port);
  const fader = getSlider(page, brand === "sq" ? "Channel 1" : "Pastor");
  await expect(fader).toHaveAttribute("aria-valuetext", /−10.0 dB/);
  return { desk, fader };
}

async function disconnectDesk(page) {
  await getButton(page, "Scenes and connection").click();
  await getButton(page, /^Disconnect/).click();
}

test.describe("every brand", () => {
  // The page opens a WebSocket straight to a simulated Ui, not through the socket bridge.
  test.use({ allowsOtherOrigins: true });

  for (const brands of [BRANDS_WITH_EQ, OTHER_BRANDS]) {
    test(`controls and follows ${brands.join(", ")}`, async ({ page, simulators }) => {
      for (const brand of brands) {
        await test.step(brand, async () => {
          const { desk, fader } = await connectDesk(page, simulators, brand);
          desk.changeValue(FADER, -20);
          await expect(fader).toHaveAttribute("aria-valuetext", /−20.0 dB/);

          await getButton(page, "Unlock").click();
          await dragBy(fader, 75);
          await expect.poll(() => desk.getValue(FADER)).toBeCloseTo(-7, -0.5);

          if (BRANDS_WITH_EQ.includes(brand)) {
            await getButton(page, "Open Pastor").click();
            await selectRadio(page, "EQ");
            await dragBy(page.getByTestId("eq-band-2"), 25, -40);
            await expect.poll(() => desk.getValue("channel/1/eqGain/2")).toBeGreaterThan(6);
            expect(desk.getValue("channel/1/eqFrequency/2")).toBeGreaterThan(500);
            await getButton(page, "Close").click();
          }
          await disconnectDesk(page);
        });
      }
      await expect(page.getByText(/Last seen/)).toHaveCount(brands.length);
    });
  }
});

test("a locked drag, a tap and a vertical swipe leave the fader alone", async ({
  page,
  simulators,
}) => {
  const { desk, fader } = await connectDesk(page, simulators, "yamaha-tf");
  await dragBy(fader, 75);
  await getButton(page, "Unlock").click();
  await fader.click({ position: { x: 280, y: 24 } });
  await dragBy(fader, 15, 100);
  await page.getByRole("switch", { name: "Mute Pastor" }).click();
  await expect.poll(() => desk.writes.map(({ key }) => key)).toEqual(["channel/1/mute/0"]);
});

test("a monitor mix moves the send and leaves the main fader", async ({ page, simulators }) => {
  const { desk, fader } = await connectDesk(page, simulators, "x32");
  await getButton(page, "Unlock").click();
  await chooseOption(page, "Faders shown", "Mix 2 · Band");
  await expect(fader).toHaveAttribute("aria-valuetext", "−20.0 dB");
  await dragBy(fader, 75);
  await expect.poll(() => desk.getValue("channel/1/busSend/2")).toBeGreaterThan(-10);
  expect(desk.getValue(FADER)).toBe(-10);
});

test("an FX return edits the effect that the desk has loaded", async ({ page, simulators }) => {
  const { desk } = await connectDesk(page, simulators, "xair");
  await getButton(page, "Unlock").click();
  await chooseOption(page, "Faders shown", "FX returns");
  await getButton(page, "Open Hall").click();
  await selectRadio(page, "Effect");
  await expect(getSlider(page, "Reverb time")).toHaveAttribute("aria-valuetext", "1 s");
  desk.changeValue("main/1/fxType/1", 26);
  await expect(getSlider(page, "Echo repeats")).toHaveAttribute("aria-valuetext", "50%");
  await dragBy(getSlider(page, "Echo repeats"), -60);
  await expect.poll(() => desk.getValue("main/1/fxParameter/3")).toBeLessThan(0.4);
});

test("a Qu's EQ is shown but cannot be changed", async ({ page, simulators }) => {
  await connectDesk(page, simulators, "qu");
  await getButton(page, "Unlock").click();
  await getButton(page, "Open Pastor").click();
  await selectRadio(page, "EQ");
  await expect(getSlider(page, "Gain")).toHaveAttribute("aria-valuetext", "≈0.0 dB");
  await expect(getSlider(page, "Gain")).toBeDisabled();
});

test("a scene is recalled only after confirmation", async ({ page, simulators }) => {
  const { desk } = await connectDesk(page, simulators, "x32");
  await getButton(page, "Unlock").click();
  await getButton(page, "Scenes and connection").click();
  for (const [scene, answer] of [
    [4, "Cancel"],
    [5, "Recall"],
  ]) {
    await fillFields(page, { Scene: scene });
    await getButton(page, "Recall scene").click();
    await getButton(getTopSheet(page), answer).click();
  }
  await expect.poll(() => desk.recalledScenes).toEqual(["5"]);
});

test("a lost link is announced, and its return shows the desk's own state", async ({
  page,
  simulators,
}) => {
  const { desk, fader } = await connectDesk(page, simulators, "yamaha-tf");
  await getButton(page, "Unlock").click();
  desk.setReachable(false);
  await expect(page.getByRole("alert")).toContainText("The link to the mixer was lost");
  await dragBy(fader, 75);
  desk.changeValue(FADER, -30);
  desk.setReachable(true);
  await expect(fader).toHaveAttribute("aria-valuetext", "−30.0 dB");
  expect(desk.writes).toEqual([]);
});

test("a wrong address is named", async ({ page, simulators }) => {
  const desk = await simulators.startDesk("sq");
  desk.setReachable(false);
  await addMixer(page, "sq", desk.port);
  await expect(page.getByRole("alert")).toContainText(`No mixer answers at 127.0.0.1:${desk.port}`);
});

test("a howl raises an alert, one tap cuts it and one undoes the cut", async ({
  page,
  simulators,
}) => {
  const { desk } = await connectDesk(page, simulators, "x32");
  const getBand = () =>
    ["eqFrequency", "eqGain"].map((name) => Math.round(desk.getValue(`main/1/${name}/1`)));
  await selectRadio(page, "Feedback");
  await page.getByRole("switch", { name: /^Listen for feedback/ }).click();
  desk.setHowl(2500);
  await expect(page.getByRole("alert")).toContainText("Feedback at 2.5 kHz");
  desk.setHowl(null);
  expect(desk.writes).toEqual([]);

  await getButton(page, "Unlock and cut 6 dB on Main mix").click();
  await expect.poll(getBand).toEqual([expect.closeTo(2500, -2), -6]);
  await getButton(page, "Undo").click();
  await expect.poll(getBand).toEqual([100, 0]);
});

test("a howl at the microphone raises an alert without a mixer", async ({ page }) => {
  await installToneMicrophone(page, 1250);
  await page.reload();
  await selectRadio(page, "Feedback");
  await page.getByRole("switch", { name: /^Listen for feedback/ }).click();
  await expect(page.getByRole("alert")).toContainText("Feedback at 1.25 kHz");
});
