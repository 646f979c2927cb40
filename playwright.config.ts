import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions, PHONE_VIEWPORT } from "./dev/testing/chromium";
import { EXPORT_URL } from "./dev/testing/export-server";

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
    actionTimeout: 20_000,
    serviceWorkers: "block",
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: "local", testDir: "e2e", testIgnore: "**/cloud/**" },
    { name: "cloud", testDir: "e2e/cloud" },
  ],
  webServer: { command: "npx tsx dev/serve-export.ts", url: EXPORT_URL },
});
