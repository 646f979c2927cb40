import { beforeEach, expect, test, vi } from "vitest";
import { expoCrypto } from "@/dev/libraries/device";
import { expoFileSystem, File } from "@/dev/libraries/expo-file-system";
import { CANCELLED_RESULT, expoDocumentPicker, PICKED_URI } from "@/dev/libraries/pickers";
import { pickCueVideo } from "./pick-cue-video";
import { getVideoUri } from "./video-files";

vi.mock("expo-crypto", () => expoCrypto);
vi.mock("expo-document-picker", () => expoDocumentPicker);
vi.mock("expo-file-system", () => expoFileSystem);

const EMPTY_READER = { query: async () => [] };

beforeEach(() => {
  vi.restoreAllMocks();
  new File(PICKED_URI).write("video");
});

test("a picked video moves out of the cache and keeps its extension", async () => {
  const { videoId } = await pickCueVideo(EMPTY_READER);
  expect(await getVideoUri(videoId)).toMatch(/^file:\/\/\/documents\/.+\.mov$/);
});

test("a cancelled picker gives no video", async () => {
  vi.spyOn(expoDocumentPicker, "getDocumentAsync").mockResolvedValue(CANCELLED_RESULT);
  expect(await pickCueVideo(EMPTY_READER)).toBeNull();
});

test("a full disk rejects", async () => {
  vi.spyOn(File.prototype, "move").mockRejectedValue(new Error("ENOSPC"));
  await expect(pickCueVideo(EMPTY_READER)).rejects.toThrow("ENOSPC");
});

test("a video that this device lacks has no URI", async () => {
  expect(await getVideoUri("missing.mp4")).toBeNull();
});
