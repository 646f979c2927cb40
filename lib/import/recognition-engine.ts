import { MAX_PAGE_SIDE, type RecognitionEngine } from "@worship/core/import/ocr/recognition-engine";
import { getTextRecognition } from "@/modules/text-recognition";

/** Vision on iOS and Tesseract on Android. */
export const recognitionEngine: RecognitionEngine = {
  decodeImage: async (bytes) => getTextRecognition().decodeImage(bytes, MAX_PAGE_SIDE),
  renderPdfPage: async (bytes, pageNumber) =>
    getTextRecognition().renderPdfPage(bytes, pageNumber - 1, MAX_PAGE_SIDE),
  openRecognizer: () => ({
    recognizeLine: ({ pixels, width, height }, language, allowedCharacters) =>
      getTextRecognition().recognizeLine(pixels, width, height, language, allowedCharacters),
    close: () => getTextRecognition().releaseModels(),
  }),
};
