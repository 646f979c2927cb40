import type { Page } from "@playwright/test";
import { test as base, expect } from "./test";

/** Adds `openDevice`, which opens a page with storage of its own. */
export const test = base.extend<{ openDevice: () => Promise<Page> }>({
  openDevice: async ({ browser }, runTest) => {
    const pages = [];
    const errors = [];
    await runTest(async () => {
      const page = await browser.newPage();
      page.on("pageerror", (error) => errors.push(error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
