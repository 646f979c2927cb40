import type { Page } from "@playwright/test";
import { EMPTY_STORAGE } from "./libraries";
import { test as base } from "./test";

/** Adds `openDevice`, which opens a page with empty storage of its own. */
export const test = base.extend<{ openDevice: () => Promise<Page> }>({
  openDevice: async ({ browser, watchContext }, runTest) => {
    const pages = [];
    await runTest(async () => {
      const page = await browser.newPage({ storageState: EMPTY_STORAGE });
      watchContext(page.context());
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect } from "./test";
