import {
  type RasterImage,
  type RecognitionEngine,
} from "@worship/core/import/ocr/recognition-engine";
import { rasterizeImage, renderPdfPageAsPng } from "./canvas-images";
import { createTesseractRecognizer } from "./tesseract-recognizer";

/** `npm run content` copies these to `public/`. tesseract.js would take an omitted one from a CDN. */
const TESSERACT_PATHS = {
  workerPath: "/recognition/worker.min.js",
  corePath: "/recognition/tesseract-core-simd-lstm.wasm.js",
  langPath: "/recognition",
  workerBlobURL: false,
};

async function decodeImage(bytes: Uint8Array): Promise<RasterImage> {
  const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
  try {
    return rasterizeImage(bitmap, (width, height) =>
      new OffscreenCanvas(width, height).getContext("2d")!,
    );
  } finally {
    bitmap.close();
  }
}

export const recognitionEngine: RecognitionEngine = {
  decodeImage,
  renderPdfPage: async (bytes, pageNumber) =>
    decodeImage(await renderPdfPageAsPng(bytes, pageNumber)),
  openRecognizer: () => createTesseractRecognizer(() => TESSERACT_PATHS),
};
