import { gzipSync } from "node:zlib";
import type { Page } from "@playwright/test";
import { presetSettings } from "./app";

export const MAX_FIRST_LOAD_KILOBYTES = 1000;

/** Sums the gzipped scripts that a first launch requests, the SQLite and service workers included. */
export async function measureFirstLoadKilobytes(page: Page): Promise<number> {
  const scriptPaths = new Set(["/service-worker.js"]);
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.endsWith(".js")) scriptPaths.add(pathname);
  });
  // Nepali has the largest catalog.
  await presetSettings(page, { uiLang: "ne" });
  await page.goto("/");
  await page.getByRole("tablist").waitFor();
  await page.getByRole("progressbar").waitFor({ state: "detached" });
  await page.waitForLoadState("networkidle");
  let byteCount = 0;
  for (const scriptPath of scriptPaths) {
    const response = await page.request.get(scriptPath);
    byteCount += gzipSync(await response.body()).length;
  }
  return byteCount / 1000;
}
