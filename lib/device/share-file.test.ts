import { afterEach, expect, test, vi } from "vitest";
import { expoSharing } from "@/dev/libraries/device";
import { expoFileSystem, File } from "@/dev/libraries/expo-file-system";
import { shareFile } from "./share-file";

vi.mock("expo-file-system", () => expoFileSystem);
vi.mock("expo-sharing", () => expoSharing);

const FILE = { name: "Songs.cho", mimeType: "text/plain", bytes: Uint8Array.of(1, 2) };

afterEach(() => vi.restoreAllMocks());

test("a second share of one name holds the new bytes", async () => {
  const shareAsync = vi.spyOn(expoSharing, "shareAsync");
  await shareFile({ ...FILE, bytes: Uint8Array.of(7, 8, 9) });
  await shareFile(FILE);
  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(FILE.bytes);
});

test("a full disk rejects", async () => {
  vi.spyOn(File.prototype, "write").mockThrow(new Error("ENOSPC"));
  await expect(shareFile(FILE)).rejects.toThrow("ENOSPC");
});

test("a device that cannot share rejects", async () => {
  vi.spyOn(expoSharing, "shareAsync").mockRejectedValue(new Error("Unavailable"));
  await expect(shareFile(FILE)).rejects.toThrow("Unavailable");
});
