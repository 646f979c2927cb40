import { beforeEach, expect, test, vi } from "vitest";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { textRecognition } from "@/dev/libraries/local-modules";
import { recognitionEngine } from "./recognition-engine";

vi.mock("expo", () => expo);

const BYTES = Uint8Array.of(1, 2);

beforeEach(() => {
  vi.restoreAllMocks();
  linkedModules.set("TextRecognition", textRecognition);
});

test("page number 1 is rendered as page index 0", async () => {
  const renderPdfPage = vi.spyOn(textRecognition, "renderPdfPage");
  await recognitionEngine.renderPdfPage(BYTES, 1);
  expect(renderPdfPage).toHaveBeenCalledWith(BYTES, 0, expect.any(Number));
});

test("a line is passed with its width before its height", async () => {
  const recognizeLine = vi.spyOn(textRecognition, "recognizeLine");
  await recognitionEngine
    .openRecognizer()
    .recognizeLine({ pixels: BYTES, width: 2, height: 1 }, "nep", "");
  expect(recognizeLine).toHaveBeenCalledWith(BYTES, 2, 1, "nep", "");
});

test("bytes that the decoder refuses reject", async () => {
  vi.spyOn(textRecognition, "decodeImage").mockRejectedValue(
    new Error("bytes is not a supported image"),
  );
  await expect(recognitionEngine.decodeImage(BYTES)).rejects.toThrow("not a supported image");
});

test("a build without the module rejects", async () => {
  linkedModules.clear();
  await expect(recognitionEngine.decodeImage(BYTES)).rejects.toThrow("Cannot find");
});
