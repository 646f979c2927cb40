import { beforeEach, expect, test, vi } from "vitest";
import { Directory, expoFileSystem } from "@/dev/libraries/expo-file-system";
import { reactNative } from "@/dev/libraries/react-native";
import { asyncStorage } from "@/dev/libraries/storage";
import { createDirectoryMediaStore } from "./directory-media-store";

vi.mock("@react-native-async-storage/async-storage", () => ({ default: asyncStorage }));
vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("react-native", () => reactNative);

async function loadProvider() {
  vi.resetModules();
  return (await import("./chosen-directory")).releaseMediaStores[0];
}

beforeEach(async () => {
  vi.restoreAllMocks();
  await asyncStorage.clear();
});

test.each([
  ["android", true],
  ["ios", false],
])("on %s, access after a restart is %s", async (os, expected) => {
  vi.spyOn(reactNative.Platform, "OS", "get").mockReturnValue(os);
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
  vi.spyOn(Directory.prototype, "list").mockThrow(new Error("ENOENT"));
  expect(await provider.hasAccess()).toBe(false);
});

test("a cloud directory that changes while it is listed rejects", async () => {
  vi.spyOn(Directory.prototype, "info").mockReturnValue({ files: ["added.bin"] });
  const store = createDirectoryMediaStore(Directory.pickDirectoryAsync);
  await expect(store.list()).rejects.toThrow("changed while it was read");
});
