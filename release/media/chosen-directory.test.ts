import { beforeEach, expect, test, vi } from "vitest";
import { Directory, File } from "@/dev/testing/fake-file-system";

const platform = {};
const storedValues = new Map();
vi.doMock("expo-file-system", () => ({ Directory, File }));
vi.doMock("react-native", () => ({ Platform: platform }));
vi.doMock("@react-native-async-storage/async-storage", () => ({
  default: {
    getItem: async (key) => storedValues.get(key) ?? null,
    setItem: async (key, value) => storedValues.set(key, value),
  },
}));

async function loadProvider() {
  vi.resetModules();
  return (await import("./chosen-directory")).releaseMediaStores[0];
}

beforeEach(() => {
  vi.restoreAllMocks();
  storedValues.clear();
});

test.each([
  ["android", true],
  ["ios", false],
])("on %s, access after a restart is %s", async (os, expected) => {
  platform.OS = os;
  await (await loadProvider()).requestAccess();
  expect(await (await loadProvider()).hasAccess()).toBe(expected);
});

test("a cancelled picker grants no access", async () => {
  vi.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(new Error("Cancelled"));
  expect(await (await loadProvider()).requestAccess()).toBe(false);
});

test("a directory that was removed has no access", async () => {
  const provider = await loadProvider();
  await provider.requestAccess();
  vi.spyOn(Directory.prototype, "list").mockImplementation(() => {
    throw new Error("ENOENT");
  });
  expect(await provider.hasAccess()).toBe(false);
});
