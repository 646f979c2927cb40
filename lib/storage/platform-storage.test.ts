import { beforeEach, expect, test, vi } from "vitest";
import { expo } from "@/dev/libraries/expo";
import { expoFileSystem, File, filesByUri } from "@/dev/libraries/expo-file-system";
import { clearPlatformStorage } from "./platform-storage";

vi.mock("expo", () => expo);
vi.mock("expo-file-system", () => expoFileSystem);

beforeEach(() => {
  vi.restoreAllMocks();
  filesByUri.clear();
  for (const path of ["cache/protected", "cache/photo", "documents/database"])
    new File(`file:///${path}`).create();
});

test("clearing deletes only the cache", async () => {
  await clearPlatformStorage();
  expect([...filesByUri.keys()]).toEqual(["file:///documents/database"]);
});

test("clearing continues past a protected entry", async () => {
  vi.spyOn(File.prototype, "delete").mockThrowOnce(new Error("EPERM"));
  await clearPlatformStorage();
  expect(new File("file:///cache/photo").exists).toBe(false);
});
