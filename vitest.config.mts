import { defineConfig } from "vitest/config";

const CLOUD_TESTS = "**/*.cloud.test.ts";
/** These call `vi.mock` or use module-level stores, so each file needs a process of its own. */
const MOCKING_TESTS = "{lib,src,release,dev/media}/**/*.test.ts";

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
          exclude: ["**/node_modules/**", CLOUD_TESTS, MOCKING_TESTS],
          isolate: false,
        },
      },
      {
        extends: true,
        test: { name: "unit-isolated", include: [MOCKING_TESTS], exclude: [CLOUD_TESTS] },
      },
      { extends: true, test: { name: "cloud", include: [CLOUD_TESTS], fileParallelism: false } },
    ],
  },
});
