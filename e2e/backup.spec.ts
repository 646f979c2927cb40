import { decodeBackup } from "@worship/core/backup/decode-backup";
import { computeChecksum } from "../dev/testing/node-checksum";
import { getButton } from "./support/app";
import { chooseBackupFile, downloadBackup, FULL_BACKUP, restoreBackup } from "./support/backup";
import { expect, test } from "./support/multi-device-test";

async function activateLocalStore(page) {
  await page.getByRole("radio", { name: /^This app's own storage/ }).click();
}

test("a full library restores in a fresh profile with every table equal", async ({
  page,
  openDevice,
}) => {
  await restoreBackup(page, FULL_BACKUP);
  const freshPage = await openDevice();
  await restoreBackup(freshPage, await downloadBackup(page));
  const { tables } = await decodeBackup(await downloadBackup(freshPage), null, computeChecksum);
  const { tables: fixtureTables } = await decodeBackup(FULL_BACKUP, null, computeChecksum);
  // The fixture is from database version 7, which has no translationId column.
  const setItems = fixtureTables.setItems.map((row) => ({ ...row, translationId: null }));
  expect(tables).toEqual({ ...fixtureTables, setItems });
});

test("version 1 settings are restored on request", async ({ page }) => {
  await restoreBackup(page, FULL_BACKUP, { includeSettings: true });
  await page.goto("/settings");
  await expect(page.getByRole("radio", { name: "Ukulele" })).toBeChecked();
});

test("a truncated backup is refused with the reason", async ({ page }) => {
  await page.goto("/settings/backup");
  await chooseBackupFile(page, FULL_BACKUP.subarray(0, 500));
  await expect(page.getByRole("alert")).toContainText("This backup is damaged or incomplete.");
});

test("an active store gets one backup a day", async ({ page }) => {
  await page.clock.install({ time: "2027-01-09T09:00:00" });
  await restoreBackup(page, FULL_BACKUP);
  await activateLocalStore(page);
  for (const day of [9, 10]) {
    await page.clock.setSystemTime(new Date(2027, 0, day, 12));
    await page.goto("/settings");
    await expect(page.getByText(`Last backup: ${day} January 2027`)).toBeVisible();
  }
  await getButton(page, /^Backup and restore/).click();
  await expect(page.getByTestId("stored-backup")).toHaveCount(2);
});

test("deleting all data empties the library and keeps the backups", async ({ page }) => {
  await restoreBackup(page, FULL_BACKUP);
  await activateLocalStore(page);
  await page.goto("/settings/delete-data");
  await getButton(page, "Back up now").click();
  await expect(page.getByText("The backup is saved and checked.")).toBeVisible();
  await getButton(page, "Delete everything").click();
  await getButton(page, "Delete").click();
  await expect(page.getByText("Bring your songs")).toBeVisible();
  await page.goto("/settings/backup");
  await activateLocalStore(page);
  await expect(page.getByTestId("stored-backup")).toHaveCount(1);
});
