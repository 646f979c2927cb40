import type { Page } from "@playwright/test";
import { test as base } from "./test";

/** Adds `openDevice`, which opens a page with storage of its own. */
export const test = base.extend<{ openDevice: () => Promise<Page> }>({
  openDevice: async ({ browser, watchContext }, runTest) => {
    const pages = [];
    await runTest(async () => {
      const page = await browser.newPage();
      watchContext(page.context());
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export { expect } from "./test";
