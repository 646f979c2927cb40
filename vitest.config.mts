import { defineConfig } from "vitest/config";

const CLOUD_TESTS = "**/*.cloud.test.ts";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    // The default leaves one core idle, which is half of a two-core machine.
    maxWorkers: "100%",
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ["dev/testing/setup-property-tests.ts"],
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["**/*.test.ts"],
          exclude: ["**/node_modules/**", CLOUD_TESTS],
        },
      },
      { extends: true, test: { name: "cloud", include: [CLOUD_TESTS], fileParallelism: false } },
    ],
  },
});
