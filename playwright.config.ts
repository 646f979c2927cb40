import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from "./dev/testing/chromium";
import { EXPORT_URL } from "./dev/testing/export-server";

/** A test's page closes before optimised code repays its compilation. Phones have no JIT either. */
const V8_FLAGS =
  "--js-flags=--no-opt --no-maglev --liftoff-only --single-threaded-gc --min-semi-space-size=32";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: EXPORT_URL,
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    // The journeys run with animations.
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    serviceWorkers: "block",
    launchOptions: getChromiumLaunchOptions([V8_FLAGS]),
  },
  projects: [
    { name: "local", testDir: "e2e", testIgnore: "**/cloud/**" },
    { name: "cloud", testDir: "e2e/cloud" },
  ],
  webServer: { command: "npx tsx dev/serve-export.ts", url: EXPORT_URL },
});
