import { MAX_PAGE_SIDE, type RecognitionEngine } from "@worship/core/import/ocr/recognition-engine";
import { textRecognition } from "@/modules/text-recognition";

/** Vision on iOS and Tesseract on Android. */
export const recognitionEngine: RecognitionEngine = {
  decodeImage: (bytes) => textRecognition.decodeImage(bytes, MAX_PAGE_SIDE),
  renderPdfPage: (bytes, pageNumber) =>
    textRecognition.renderPdfPage(bytes, pageNumber - 1, MAX_PAGE_SIDE),
  openRecognizer: () => ({
    recognizeLine: ({ pixels, width, height }, language, allowedCharacters) =>
      textRecognition.recognizeLine(pixels, width, height, language, allowedCharacters),
    close: () => textRecognition.releaseModels(),
  }),
};
