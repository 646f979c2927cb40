import { test as base, expect } from "@playwright/test";

/** Playwright's `test`, extended to fail on any uncaught error in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
