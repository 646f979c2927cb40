import { test as base, expect } from "@playwright/test";

/** Playwright's `test`, extended to fail on an uncaught error or a request to another origin. */
export const test = base.extend({
  allowsOtherOrigins: [false, { option: true }],
  page: async ({ page, baseURL, allowsOtherOrigins }, runTest) => {
    const violations = [];
    page.on("pageerror", (error) => violations.push(`Uncaught ${error.message}`));
    page.on("request", (request) => {
      // A blob: or data: URL has no host.
      const { host } = new URL(request.url());
      if (!allowsOtherOrigins && host && host !== new URL(baseURL).host)
        violations.push(`Request to ${request.url()}`);
    });
    await runTest(page);
    expect(violations).toEqual([]);
  },
});

export { expect };
