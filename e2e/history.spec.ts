import { readFileSync } from "node:fs";
import { createService, getButton, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/test";

test.use({ storageState: LIBRARIES.oneSong });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: "2027-01-09T09:00:00" });
  await createService(page, "Today", ["Amazing Grace"]);
  await createService(page, "Next week", ["Amazing Grace"]);
});

test("a song's history counts no future service", async ({ page }) => {
  await page.goto("/");
  await openSong(page, "Amazing Grace");
  await expect(getButton(page, /^Last sung on 9 January 2027/)).toContainText("Sung in 1 service");
});

test("the usage report exports the chosen dates as CSV", async ({ page }) => {
  await page.goto("/settings/usage");
  await page.getByLabel("Last day").fill("2027-01-31");
  await expect(page.getByText("Sung in 2 services")).toBeVisible();
  const download = page.waitForEvent("download");
  await getButton(page, "Export CSV").click();
  expect(readFileSync(await (await download).path(), "utf8")).toContain(
    "Amazing Grace,John Newton,,,,2,2027-01-09 2027-01-16",
  );
});
