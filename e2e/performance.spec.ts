import { getButton, getVisibleByTestId } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expectItem, getScrollTop, resumePerformance, toggleSwitch } from "./support/live";
import { expect, test } from "./support/multi-device-test";

test.use({ storageState: LIBRARIES.performance });

test.beforeEach(({ page }) => resumePerformance(page));

test("auto-scroll moves the chart", async ({ page }) => {
  await getButton(page, "Start auto-scroll").click();
  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(15);
});

test("arrow keys move the speed slider after Tab, and turn the page after a click", async ({
  page,
}) => {
  const slider = page.getByRole("slider", { name: "Auto-scroll speed" });
  await getButton(page, "Start auto-scroll").click();
  await getButton(page, "Scroll slower").press("Tab");
  await page.keyboard.press("ArrowLeft");
  await expect(slider).toHaveAttribute("aria-valuenow", "4");
  await slider.click({ position: { x: 1, y: 1 } });
  await page.keyboard.press("ArrowRight");
  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(200);
  await expect(slider).toHaveAttribute("aria-valuenow", "1");
});

test("a mapped pedal scrolls to the end of the chart, then moves to the next item", async ({
  page,
}) => {
  await page.goto("/settings/pedals");
  await getButton(page, /^Scroll down, then next item/).click();
  await page.keyboard.press("x");
  await page.goto("/perform");
  await expect(getVisibleByTestId(page, "chord").first()).toBeInViewport();
  // A press is ignored until the chart has been measured.
  await expect(async () => {
    await page.keyboard.press("x");
    expect(await getScrollTop(page)).toBeGreaterThan(0);
  }).toPass();
  await page.keyboard.press("x");
  const lastWord = page.getByTestId("performance-section").last().getByText(/\w/).last();
  await expect(lastWord).toBeInViewport({ ratio: 1 });
  await page.keyboard.press("x");
  await expectItem(page, "धन्यवाद येशू");
});

test("lyrics only removes the chords, with no dialog over the chart", async ({ page }) => {
  await toggleSwitch(page, "Key and view", "Lyrics only");
  await expect(getVisibleByTestId(page, "chord")).toHaveCount(0);
  await expect(page.getByText("How sweet the sound").first()).toBeInViewport();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("after an unplanned verse the service continues from the same item", async ({ page }) => {
  await getButton(page, "Jump to").click();
  await page.getByLabel("Find a song or verse").fill("jn 3:16");
  await getButton(page, /John 3:16/).click();
  await expect(page.getByText("For God so loved the world")).toBeVisible();
  await getButton(page, "Previous item").click();
  await expectItem(page, "Amazing Grace");
});

test("a relaunched app resumes at the same section", async ({ page }) => {
  await getButton(page, "Verse 4").click();
  await page.waitForFunction(() =>
    localStorage["settings/performance-session"].includes('"scrollPos":3'),
  );
  await page.reload();
  await expectItem(page, "Amazing Grace");
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "Verse 4" })).toBeInViewport();
});
