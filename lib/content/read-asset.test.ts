import { beforeEach, expect, test, vi } from "vitest";
import { asset, ASSET_URI, expoAsset } from "@/dev/libraries/device";
import { expoFileSystem, File } from "@/dev/libraries/expo-file-system";
import { readAssetText } from "./read-asset";

vi.mock("expo-asset", () => expoAsset);
vi.mock("expo-file-system", () => expoFileSystem);

let downloadAsync;

beforeEach(() => {
  vi.restoreAllMocks();
  new File(ASSET_URI).write("In the beginning");
  downloadAsync = vi.spyOn(asset, "downloadAsync");
});

test("concurrent reads share one copy of the asset", async () => {
  await Promise.all([readAssetText(1), readAssetText(1)]);
  expect(downloadAsync).toHaveBeenCalledOnce();
});

test("a later read restores a copy that the system may have purged", async () => {
  await readAssetText(1);
  await readAssetText(1);
  expect(downloadAsync).toHaveBeenCalledTimes(2);
});

test("a failed copy can be retried", async () => {
  downloadAsync.mockRejectedValueOnce(new Error("ENOSPC"));
  await expect(readAssetText(1)).rejects.toThrow("ENOSPC");
  expect(await readAssetText(1)).toBe("In the beginning");
});

test("an asset without a local file rejects with its name", async () => {
  vi.spyOn(asset, "localUri", "get").mockReturnValue(null);
  await expect(readAssetText(1)).rejects.toThrow(asset.name);
});
