import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from "./dev/testing/chromium";
import { EXPORT_URL } from "./dev/testing/export-server";

const V8_FLAGS = [
  // A test's page closes before optimised code repays its compilation. Phones have no JIT either.
  "--no-opt",
  "--no-maglev",
  "--liftoff-only",
  // It also closes before it needs a full garbage collection.
  "--initial-old-space-size=512",
  "--min-semi-space-size=32",
  "--single-threaded-gc",
  // Without this, the first stack trace parses the whole bundle a second time.
  "--no-enable-lazy-source-positions",
];

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // A worker often waits for its page, so one more than two cores keeps both busy.
  workers: 3,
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
    launchOptions: getChromiumLaunchOptions([`--js-flags=${V8_FLAGS.join(" ")}`]),
  },
  projects: [
    { name: "libraries", testDir: "e2e", testMatch: "libraries.setup.ts" },
    { name: "local", testDir: "e2e", testIgnore: "**/cloud/**", dependencies: ["libraries"] },
    { name: "cloud", testDir: "e2e/cloud" },
  ],
  webServer: { command: "npx tsx dev/serve-export.ts", url: EXPORT_URL },
});
