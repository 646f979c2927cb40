import { createCanvas, loadImage } from "@napi-rs/canvas";
import type { ImportReaders } from "@worship/core/import/import-readers";
import type { RasterImage, RecognitionEngine } from "@worship/core/import/ocr/recognition-engine";
import { rasterizeImage, renderPdfPageAsPng } from "@/lib/import/canvas-images";
import { readImage } from "@/lib/import/read-image";
import { readPdf as readPdfWithEngine } from "@/lib/import/read-pdf";
import { createTesseractRecognizer } from "@/lib/import/tesseract-recognizer";
import { getLanguageDataDirectory } from "@/scripts/content/steps/recognition";

async function decodeImage(bytes: Uint8Array): Promise<RasterImage> {
  return rasterizeImage(await loadImage(bytes), (width, height) =>
    createCanvas(width, height).getContext("2d"),
  );
}

const nodeEngine: RecognitionEngine = {
  decodeImage,
  renderPdfPage: async (bytes, pageNumber) =>
    decodeImage(
      await renderPdfPageAsPng(bytes, pageNumber, {
        canvasImport: () => import("@napi-rs/canvas"),
      }),
    ),
  openRecognizer: () =>
    createTesseractRecognizer((language) => ({ langPath: getLanguageDataDirectory(language) })),
};

export const readPdf: ImportReaders["readPdf"] = (bytes, signal) =>
  readPdfWithEngine(nodeEngine, bytes, signal);

export const recognizeImage: ImportReaders["recognizeImage"] = (bytes, signal) =>
  readImage(nodeEngine, bytes, signal);
