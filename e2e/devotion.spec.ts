import { getButton, getVisibleByTestId, getVisibleText, presetSettings } from "./support/app";
import { expect, test } from "./support/test";

test.use({ timezoneId: "Asia/Kathmandu" });

async function startPlan(page, title) {
  await page.goto("/plans");
  await getButton(page, title).click();
  await getButton(page, "Start today").click();
}

test("the verse of the day flips to its reflection", async ({ page }) => {
  await page.clock.setSystemTime("2027-12-25T08:00:00+05:45");
  await page.goto("/today");
  await getButton(page, /^Verse of the day.*Luke 2:10-11/).click();
  await expect(getButton(page, /^Reflection.*night shift/)).toBeVisible();
});

test("the verse of the day changes at local midnight", async ({ page }) => {
  await page.clock.install({ time: "2027-12-24T23:58:00+05:45" });
  await page.goto("/today");
  await expect(getButton(page, /Luke 2:7/)).toBeVisible();
  await page.clock.fastForward("03:00");
  await expect(getButton(page, /Luke 2:10-11/)).toBeVisible();
});

test("holding the flame leads through a prayer and back", async ({ page }) => {
  await page.goto("/today");
  await getButton(page, "Hold the flame to pray").hover();
  await page.mouse.down();
  await expect(page.getByRole("heading", { name: "Be still" })).toBeVisible();
  await page.mouse.up();
  for (let step = 1; step < 6; step++) await getButton(page, "Next").click();
  await getButton(page, "Amen").click();
  await expect(page).toHaveURL("/today");
});

test("a tap on the flame offers prayer without holding", async ({ page }) => {
  await page.goto("/lampstand");
  await getButton(page, "Hold the flame to pray").press("Enter");
  await getButton(page, "Start prayer").click();
  await expect(page.getByRole("heading", { name: "Be still" })).toBeVisible();
});

test("a Manna verse is revealed word by word in Lampstand", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.goto("/manna");
  await page.getByRole("searchbox").fill("chinta");
  await getButton(page, "Anxiety").click();
  await getButton(page, /^Philippians 4:6-7/).click();
  const words = page.getByTestId("revealed-item");
  await expect(words.first()).toHaveCSS("opacity", "1");
  await expect(words.last()).toHaveCSS("opacity", "0");
  await words.first().click();
  await expect(words.last()).toHaveCSS("opacity", "1");
});

test("Lampstand shows the whole verse at once under reduced motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await page.goto("/lampstand?ref=PHP 4:6-7");
  const lastWord = page.getByTestId("revealed-item").last();
  expect(await lastWord.evaluate((element) => getComputedStyle(element).opacity)).toBe("1");
});

test("a chapter ends with its summary in the interface language", async ({ page }) => {
  await presetSettings(page, { uiLang: "ne" });
  await page.goto("/passage?ref=PSA 117");
  await expect(page.getByTestId("chapter-summary")).toContainText(
    /सबैभन्दा छोटो भजन.*स्रोत: Worship Music Bible/,
  );
});

test("the summary card opens credited commentary", async ({ page }) => {
  await page.goto("/passage?ref=PSA 117");
  await getButton(page, "Study this chapter").click();
  await page.getByRole("radio", { name: "Commentary" }).click();
  await expect(getVisibleText(page, /Source: Matthew Henry/)).toBeVisible();
  await expect(getVisibleText(page, /solemn call to all nations/)).toBeVisible();
});

test("a plan keeps its progress and shifts after missed days", async ({ page }) => {
  await page.clock.setSystemTime("2027-03-01T23:30:00+05:45");
  await startPlan(page, /^A week of peace/);
  await page.getByRole("checkbox", { name: "Day 1" }).click();
  await expect(getVisibleText(page, "Days read: 1 of 7")).toBeVisible();

  await page.clock.setSystemTime("2027-03-05T00:30:00+05:45");
  await page.goto("/plans");
  const card = page.getByTestId("plan-card");
  await expect(card).toContainText(/3 earlier days are unread.*day 5.*Isaiah 43:1-7/);
  await getButton(page, "Shift my plan").click();
  await expect(card).toContainText(/Days read: 1 of 7Today · day 2.*Matthew 6:25-34/);
});

test("a removed plan comes back with Undo", async ({ page }) => {
  await startPlan(page, /^The Bible in a year/);
  await getButton(page, "Remove plan").click();
  await expect(getVisibleText(page, /^Choose a plan/)).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(getVisibleByTestId(page, "plan-card")).toContainText("0 of 365");
});
