import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { chooseFiles, getButton } from "./app";
import { downloadFile } from "./download";

/** A backup with a row in every table. Its ids are `song-1`, `set-1`, `plan-1` and so on. */
export const FULL_BACKUP = readFileSync("lib/backup/fixtures/plain-1.wmbbackup");

export async function chooseBackupFile(page: Page, buffer: Buffer): Promise<void> {
  await chooseFiles(page, "Choose a backup file", {
    name: "library.wmbbackup",
    mimeType: "application/octet-stream",
    buffer,
  });
}

export async function restoreBackup(
  page: Page,
  buffer: Buffer,
  { includeSettings = false } = {},
): Promise<void> {
  await page.goto("/settings/backup");
  await chooseBackupFile(page, buffer);
  await page.getByRole("switch", { name: "Use its settings too" }).setChecked(includeSettings);
  await getButton(page, "Restore").click();
  await getButton(page, "Done").click();
}

/** Taps "Back up now" on the current screen and returns the downloaded file. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  return (await downloadFile(page, "Back up now")).buffer;
}
