import { readFileSync } from "node:fs";
import { AMAZING_GRACE, getButton, getVisibleText } from "./support/app";
import { FULL_BACKUP } from "./support/backup";
import { expect, test } from "./support/test";

const SET_FILE = readFileSync("packages/core/src/export/fixtures/version-1.worshipset");
const DROP_HINT = "Drop songs, a set file or a backup";

async function dispatchDrag(page, eventType, name, buffer) {
  const dataTransfer = await page.evaluateHandle(
    ([name, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    [name, [...buffer]],
  );
  await page.dispatchEvent("body", eventType, { dataTransfer });
}

test.beforeEach(async ({ page }) => {
  // Only the operating system can fill the launch queue, so a test calls the app's consumer.
  await page.addInitScript(() => {
    window.launchQueue.setConsumer = (consumer) => (window.consumeLaunch = consumer);
  });
  await page.goto("/");
  await expect(getButton(page, "Import songs")).toBeVisible();
});

test("a hint shows only while a file is over the page", async ({ page }) => {
  await dispatchDrag(page, "dragover", "Saturday.worshipset", SET_FILE);
  await expect(page.getByText(DROP_HINT)).toBeVisible();
  await dispatchDrag(page, "dragleave", "Saturday.worshipset", SET_FILE);
  await expect(page.getByText(DROP_HINT)).toBeHidden();
});

test("a dropped song opens in Import", async ({ page }) => {
  await dispatchDrag(page, "drop", "grace.cho", Buffer.from(AMAZING_GRACE));
  await expect(getVisibleText(page, "Amazing Grace")).toBeVisible();
  await expect(page).toHaveURL("/import");
});

test("a dropped set file is added to Setlists", async ({ page }) => {
  await dispatchDrag(page, "drop", "Saturday.worshipset", SET_FILE);
  await expect(page.getByText("Added to Setlists")).toBeVisible();
});

test("a dropped backup that lost its extension asks before restoring", async ({ page }) => {
  await dispatchDrag(page, "drop", "document.bin", FULL_BACKUP);
  await expect(getButton(page, "Restore")).toBeVisible();
});

test("a song opened with the installed app opens in Import", async ({ page }) => {
  await page.evaluate(
    (chart) =>
      window.consumeLaunch({ files: [{ getFile: async () => new File([chart], "grace.cho") }] }),
    AMAZING_GRACE,
  );
  await expect(getVisibleText(page, "Amazing Grace")).toBeVisible();
  await expect(page).toHaveURL("/import");
});

async function listInstallabilityErrors(page) {
  const session = await page.context().newCDPSession(page);
  const { installabilityErrors } = await session.send("Page.getInstallabilityErrors");
  // Playwright's contexts are private windows.
  return installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== "in-incognito");
}

test("Chromium reports the app as installable, because of its manifest", async ({ page }) => {
  expect(await listInstallabilityErrors(page)).toEqual([]);
  await page.locator("link[rel=manifest]").evaluate((link) => link.remove());
  await expect.poll(() => listInstallabilityErrors(page)).toContain("no-manifest");
});

test("Chromium accepts every member of the web manifest", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  expect(JSON.parse(data)).toHaveProperty("file_handlers");
  expect(errors).toEqual([]);
});
