import { AMAZING_GRACE, getButton, getVisibleText } from "./support/app";
import { FULL_BACKUP } from "./support/backup";
import { expect, test } from "./support/test";

async function dropFile(page, name, buffer) {
  const dataTransfer = await page.evaluateHandle(
    ([name, bytes]) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], name));
      return transfer;
    },
    [name, [...buffer]],
  );
  await page.dispatchEvent("body", "drop", { dataTransfer });
}

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await expect(getButton(page, "Import songs")).toBeVisible();
});

test("a dropped song opens in Import", async ({ page }) => {
  await dropFile(page, "grace.cho", Buffer.from(AMAZING_GRACE));
  await expect(getVisibleText(page, "Amazing Grace")).toBeVisible();
  await expect(page).toHaveURL("/import");
});

test("a dropped backup that lost its extension asks before restoring", async ({ page }) => {
  await dropFile(page, "document.bin", FULL_BACKUP);
  await expect(getButton(page, "Restore")).toBeVisible();
});

test("Chromium accepts the web manifest and its icons", async ({ page, context }) => {
  const session = await context.newCDPSession(page);
  const { errors, data } = await session.send("Page.getAppManifest");
  const manifest = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Worship Music Bible", display: "standalone" });
  const iconResponse = await page.request.get(manifest.icons.at(-1).src);
  expect(iconResponse.headers()["content-type"]).toBe("image/png");
});
