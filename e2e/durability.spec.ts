import { chromium } from "@playwright/test";
import { printSong } from "@worship/core/songs/song-chart";
import { createLargeBackup } from "../dev/testing/large-backup";
import { generateSongs } from "../dev/testing/sample-songs";
import {
  AMAZING_GRACE,
  chooseImportFiles,
  createTextFile,
  getButton,
  importCharts,
} from "./support/app";
import { chooseBackupFile } from "./support/backup";
import { expect, test as base } from "./support/test";

/** A profile on disk, because a private context keeps its files in memory and has no quota. */
const test = base.extend({
  context: async ({ launchOptions }, runTest, testInfo) => {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath("profile"),
      launchOptions,
    );
    await runTest(context);
    await context.close();
  },
});

test.beforeEach(({ page }) => importCharts(page, [AMAZING_GRACE]));

/** Clicks `buttonName` and closes the page after the transaction's writes, before its COMMIT. */
async function closeBeforeCommit(page, buttonName) {
  await expect(getButton(page, buttonName).first()).toBeEnabled();
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (message.data?.source === "COMMIT") window.hasReachedCommit = true;
      else postMessage.call(this, message);
    };
  });
  await getButton(page, buttonName).first().click();
  await page.waitForFunction(() => window.hasReachedCommit);
  await page.close();
}

async function expectOnlySavedSong(context) {
  const page = await context.newPage();
  await page.goto("/");
  await expect(page.getByTestId("song-row")).toHaveText([/^Amazing Grace/]);
}

test("closing the page during a save keeps the saved song", async ({ page, context }) => {
  await page.getByTestId("song-row").click();
  await getButton(page, "Edit song").click();
  await page.getByLabel("Title", { exact: true }).fill("Half saved");
  await closeBeforeCommit(page, "Save");
  await expectOnlySavedSong(context);
});

test("closing the page during an import keeps the saved song", async ({ page, context }) => {
  await page.goto("/import");
  await chooseImportFiles(page, [
    createTextFile("songs.cho", generateSongs(20).map(printSong).join("\n{new_song}\n")),
  ]);
  await closeBeforeCommit(page, /^Save /);
  await expectOnlySavedSong(context);
});

test("closing the page during a restore keeps the saved song", async ({ page, context }) => {
  await page.goto("/settings/backup");
  // Large enough that SQLite writes uncommitted pages to the file.
  await chooseBackupFile(page, await createLargeBackup(2000));
  await closeBeforeCommit(page, "Restore");
  await expectOnlySavedSong(context);
});

test("a full disk fails a restore and keeps the saved song", async ({ page, context, baseURL }) => {
  const session = await context.newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 4_000_000 });
  await page.goto("/settings/backup");
  await chooseBackupFile(page, await createLargeBackup(2000));
  await getButton(page, "Restore").click();
  await expect(page.getByRole("alert")).toContainText("your library is unchanged");
  await page.close();
  await expectOnlySavedSong(context);
});
