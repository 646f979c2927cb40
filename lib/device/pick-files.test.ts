import { afterEach, expect, test, vi } from "vitest";
import { expoFileSystem, File } from "@/dev/libraries/expo-file-system";
import { CANCELLED_RESULT, expoDocumentPicker, PICKED_URI } from "@/dev/libraries/pickers";
import { pickFiles } from "./pick-files";
import { readPickedUri } from "./read-picked-uri";

vi.mock("expo-document-picker", () => expoDocumentPicker);
vi.mock("expo-file-system", () => expoFileSystem);

afterEach(() => vi.restoreAllMocks());

test("a picked file reads from its cached copy", async () => {
  new File(PICKED_URI).write(Uint8Array.of(1, 2));
  const [file] = await pickFiles({ multiple: true });
  expect(await file.readBytes()).toEqual(Uint8Array.of(1, 2));
});

test("a cancelled picker gives no files", async () => {
  vi.spyOn(expoDocumentPicker, "getDocumentAsync").mockResolvedValue(CANCELLED_RESULT);
  expect(await pickFiles({ multiple: true })).toEqual([]);
});

test("a device without a file picker rejects", async () => {
  vi.spyOn(expoDocumentPicker, "getDocumentAsync").mockRejectedValue(
    new Error("ActivityNotFoundException"),
  );
  await expect(pickFiles({ multiple: true })).rejects.toThrow("ActivityNotFound");
});

test("a copy that the system has purged rejects", async () => {
  await expect(readPickedUri("file:///cache/purged")).rejects.toThrow("does not exist");
});
