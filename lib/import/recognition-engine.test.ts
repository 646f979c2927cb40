import { MAX_PAGE_SIDE } from "@worship/core/import/ocr/recognition-engine";
import { requireNativeModule } from "expo";
import { expect, test, vi } from "vitest";
import { recognitionEngine } from "./recognition-engine";

const BYTES = Uint8Array.of(1);
vi.mock("expo", () => ({ requireNativeModule: vi.fn() }));

test("page number 1 is rendered as page index 0", async () => {
  const renderPdfPage = vi.fn();
  requireNativeModule.mockReturnValue({ renderPdfPage });
  await recognitionEngine.renderPdfPage(BYTES, 1);
  expect(renderPdfPage).toHaveBeenCalledWith(BYTES, 0, MAX_PAGE_SIDE);
});

test("a build without the module rejects", async () => {
  requireNativeModule.mockImplementation(() => {
    throw new Error("Cannot find native module");
  });
  await expect(recognitionEngine.decodeImage(BYTES)).rejects.toThrow("Cannot find");
});
