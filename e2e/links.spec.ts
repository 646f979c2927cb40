import {
  AMAZING_GRACE,
  createService,
  getButton,
  getVisibleText,
  importCharts,
} from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expectItem } from "./support/live";
import { getSpeechState, installFakeSpeech } from "./support/speech";
import { expect, test } from "./support/test";

test("open-next-service and start-performance use the upcoming service", async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE]);
  await createService(page, "Morning", ["Amazing Grace"]);
  await page.goto("/action/open-next-service");
  await expectItem(page, "Morning");
  await page.goto("/action/start-performance");
  await expectItem(page, "Amazing Grace");
  await expect(getButton(page, "Start auto-scroll")).toBeVisible();
});

test("read-aloud speaks the passage", async ({ page }) => {
  await installFakeSpeech(page, ["en-US"]);
  await page.goto("/action/read-aloud?ref=john 3 16");
  await expect
    .poll(async () => JSON.stringify(await getSpeechState(page)))
    .toContain("so loved the world");
});

test("join-room fills the form and does not join", async ({ page }) => {
  await page.goto("/action/join-room?code=kmp234");
  await expect(page.getByLabel("Room code")).toHaveValue("KMP234");
  await expect(getButton(page, "Join")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("KMP234");
});

for (const [link, expectedText] of [
  ["open-passage?ref=यूहन्ना ३:१६", "For God so loved the world"],
  ["open-daily-verse", "Verse of the day"],
  ["start-tuner", "440 Hz"],
  ["delete-everything", "That link leads nowhere"],
  ["open-passage?ref=John 99", "That link leads nowhere"],
  ["open-song?song=Grace", "That song is not in your library"],
  ["start-performance", "No service is planned"],
]) {
  test(`on a new install, ${link} shows “${expectedText}”`, async ({ page }) => {
    await page.goto(`/action/${link}`);
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
  });
}

test("next-item without a performance leads to Setlists", async ({ page }) => {
  await page.goto("/action/next-item");
  await getButton(page, "Open Setlists").click();
  await expect(getButton(page, "New service")).toBeVisible();
});

test.describe("during a performance", () => {
  test.use({ storageState: LIBRARIES.performance });

  test("next-item and previous-item move a performance that was restored at launch", async ({
    page,
  }) => {
    await page.goto("/action/next-item");
    await expectItem(page, "धन्यवाद येशू");
    await page.goto("/action/start-performance");
    await expectItem(page, "धन्यवाद येशू");
    await page.goto("/action/previous-item");
    await expectItem(page, "Amazing Grace");
  });
});

test.describe("with a hymn number", () => {
  test.use({ storageState: LIBRARIES.service });

  test("open-song finds a song by hymn number and by id", async ({ page }) => {
    await page.goto("/action/open-song?song=Bhajan 397");
    await expectItem(page, "धन्यवाद येशू");
    const songId = new URL(page.url()).pathname.split("/").pop();
    await page.goto(`/action/open-song?song=${songId}`);
    await expectItem(page, "धन्यवाद येशू");
  });
});
