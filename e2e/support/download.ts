import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { getButton } from "./app";

/** Taps `buttonName` and returns the downloaded file, in the shape that a file chooser accepts. */
export async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, buttonName).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    mimeType: "application/octet-stream",
    buffer: await readFile(await download.path()),
  };
}
