import { ImportError } from "@worship/core/import/import-errors";
import type { ExtractedText } from "@worship/core/import/import-readers";
import { convertPagesToText } from "@worship/core/import/layout/page-text";
import type { RecognitionEngine } from "@worship/core/import/ocr/recognition-engine";
import { recognizePage } from "@worship/core/import/ocr/recognize-page";

/** Reads a photo of a chord sheet. Throws an ImportError when it holds no legible text. */
export async function readImage(
  engine: RecognitionEngine,
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<ExtractedText> {
  const recognizer = engine.openRecognizer();
  try {
    const words = await recognizePage(await engine.decodeImage(bytes), recognizer, signal);
    if (words.length === 0)
      throw new ImportError("recognition-unavailable", "recognizePage returned no words");
    return convertPagesToText([{ words, isRecognized: true }]);
  } finally {
    await recognizer.close();
  }
}
