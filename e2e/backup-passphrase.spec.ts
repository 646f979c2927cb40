import { getChromiumLaunchOptions } from "../dev/testing/chromium";
import { getButton } from "./support/app";
import { chooseBackupFile, downloadBackup } from "./support/backup";
import { expect, test } from "./support/test";

// scrypt needs the optimising compiler that playwright.config.ts turns off.
test.use({ launchOptions: getChromiumLaunchOptions() });

test("a protected backup opens only with its passphrase", async ({ page }) => {
  await page.goto("/settings/backup");
  await page.getByRole("switch", { name: "Use a passphrase" }).click();
  await page.getByLabel("Passphrase").fill("still waters");
  await page.getByLabel("Type it again").fill("still waters");
  await getButton(page, "Save").click();
  await chooseBackupFile(page, await downloadBackup(page));
  await page.getByLabel("Passphrase").fill("green pastures");
  await getButton(page, "Open backup").click();
  await expect(page.getByRole("alert")).toContainText("That is not this backup's passphrase.");
  await page.getByLabel("Passphrase").fill("still waters");
  await getButton(page, "Open backup").click();
  await expect(getButton(page, "Restore")).toBeVisible();
});
