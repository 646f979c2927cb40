import { findAccessibilityProblems, findOverlappedElements } from "./support/accessibility";
import { AMAZING_GRACE, chooseImportFiles, createTextFile, getButton } from "./support/app";
import { FULL_BACKUP, restoreBackup } from "./support/backup";
import { listRouteUrls } from "./support/routes";
import { addMixer, getSlider, selectRadio } from "./support/stage";
import { expect, test } from "./support/stage-test";

const ROUTE_GROUP_COUNT = 4;
const NO_BUBBLE_URL_PATTERN = /\/(perform|audience|lampstand|\+not-found)$/;

// The /translations route lists the online catalogue.
test.use({ allowsOtherOrigins: true });

async function expectBubbleClearOfControls(page, screenName) {
  const bubble = getButton(page, "Open the assistant");
  const hasBubble = !NO_BUBBLE_URL_PATTERN.test(new URL(page.url()).pathname);
  await expect(bubble, screenName).toHaveCount(hasBubble ? 1 : 0);
  if (hasBubble) expect.soft(await findOverlappedElements(bubble), screenName).toEqual([]);
}

async function expectAccessibleScreen(page, screenName) {
  await page.getByRole("button").first().waitFor();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await expect(page.getByText("This could not be opened"), screenName).toHaveCount(0);
  expect.soft(await findAccessibilityProblems(page), screenName).toEqual([]);
  await expectBubbleClearOfControls(page, screenName);
}

for (let groupIndex = 0; groupIndex < ROUTE_GROUP_COUNT; groupIndex++) {
  test(`every route is accessible, group ${groupIndex + 1}`, async ({ page }) => {
    await restoreBackup(page, FULL_BACKUP);
    const urls = listRouteUrls().filter((_url, index) => index % ROUTE_GROUP_COUNT === groupIndex);
    for (const url of urls) {
      await page.goto(url);
      await expectAccessibleScreen(page, url);
    }
  });
}

test("an import and its review are accessible", async ({ page }) => {
  await page.goto("/import");
  await chooseImportFiles(page, [createTextFile("song.cho", AMAZING_GRACE)]);
  await getButton(page, /Amazing Grace/).waitFor();
  await expectAccessibleScreen(page, "Import");
  await getButton(page, /Amazing Grace/).click();
  await page.getByRole("textbox").first().waitFor();
  await expectAccessibleScreen(page, "Review");
});

test("each section of Stage is accessible with a mixer connected", async ({ page, simulators }) => {
  await page.goto("/stage");
  await addMixer(page, "x32", (await simulators.startDesk("x32")).port);
  await getSlider(page, "Pastor").waitFor();
  for (const section of ["Mixer", "Feedback", "Cameras", "Keys", "Cues"]) {
    await selectRadio(page, section);
    await expectAccessibleScreen(page, section);
  }
});

test("an arrow key moves a fader", async ({ page, simulators }) => {
  const desk = await simulators.startDesk("x32");
  await page.goto("/stage");
  await addMixer(page, "x32", desk.port);
  await expect(getSlider(page, "Pastor")).toHaveAttribute("aria-valuetext", /−10.0 dB/);
  await getButton(page, "Unlock").click();
  await getSlider(page, "Pastor").press("ArrowRight");
  await expect.poll(() => desk.getValue("channel/1/fader/0")).toBeGreaterThan(-9.9);
});

for (const key of ["Space", "Enter"]) {
  test(`${key} operates a switch and a radio button`, async ({ page }) => {
    await page.goto("/settings");
    const hapticsSwitch = page.getByRole("switch", { name: "Vibrate on touch" });
    await hapticsSwitch.press(key);
    await expect(hapticsSwitch).not.toBeChecked();
    const darkRadio = page.getByRole("radio", { name: "Dark" });
    await darkRadio.press(key);
    await expect(darkRadio).toBeChecked();
  });
}

test("Tab keeps a visible focus inside an open sheet", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Add songs").press("Enter");
  await getButton(page, "Close").waitFor();
  const sheet = page.getByRole("dialog");
  const buttonCount = await sheet.getByRole("button").count();
  for (let pressCount = 0; pressCount <= buttonCount + 1; pressCount++) {
    await page.keyboard.press("Tab");
    await expect(sheet.locator("[role=button]:focus")).toHaveCSS("outline-style", "auto");
  }
});

test("Escape closes a sheet and returns the focus to its button", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Add songs").press("Enter");
  await page.getByRole("dialog").waitFor();
  await page.keyboard.press("Escape");
  await expect(getButton(page, "Add songs")).toBeFocused();
});
