import { beforeEach, expect, test, vi } from "vitest";
import { readAssetText } from "./read-asset";

const downloadAsync = vi.fn(async () => ({ localUri: "file:///cache/john" }));
vi.mock("expo-asset", () => ({ Asset: { fromModule: () => ({ downloadAsync }) } }));
vi.mock("expo-file-system", () => ({
  File: function File(uri) {
    return { text: async () => `text of ${uri}` };
  },
}));

beforeEach(() => void vi.resetAllMocks());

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
  expect(await readAssetText(1)).toBe("text of file:///cache/john");
});
