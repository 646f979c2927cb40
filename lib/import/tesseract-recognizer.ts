import { ImportError } from "@worship/core/import/import-errors";
import type {
  LineRecognizer,
  RasterImage,
  RecognitionLanguage,
} from "@worship/core/import/ocr/recognition-engine";
import { Buffer } from "buffer/";
import {
  createWorker,
  type ImageLike,
  OEM,
  PSM,
  type Worker,
  type WorkerOptions,
} from "tesseract.js";

/** Encodes a grey image as binary PGM, the simplest format that Tesseract reads. */
function encodePgm({ width, height, pixels }: RasterImage): ImageLike {
  return Buffer.concat([
    Buffer.from(`P5\n${width} ${height}\n255\n`),
    pixels,
  ]) as unknown as ImageLike;
}

/** Sets `debug_file` first: the Devanagari data names legacy parameters, which Tesseract logs as errors. */
async function createQuietWorker(
  language: RecognitionLanguage,
  options: Partial<WorkerOptions>,
): Promise<Worker> {
  const worker = await createWorker([], OEM.LSTM_ONLY, options);
  await worker.setParameters({ debug_file: "/dev/null" });
  await worker.reinitialize(language, OEM.LSTM_ONLY);
  return worker;
}

function startWorker(
  language: RecognitionLanguage,
  paths: Partial<WorkerOptions>,
): Promise<Worker> {
  return new Promise((resolve, reject) => {
    // createWorker never settles when a file fails to load; only errorHandler is called.
    const errorHandler = (error: unknown): void =>
      reject(
        new ImportError("recognition-unavailable", `worker "${language}" failed: ${String(error)}`),
      );
    createQuietWorker(language, { ...paths, cacheMethod: "none", errorHandler }).then(
      resolve,
      errorHandler,
    );
  });
}

/** Returns a recogniser that starts one tesseract.js worker for each language it is asked for. */
export function createTesseractRecognizer(
  getPaths: (language: RecognitionLanguage) => Partial<WorkerOptions>,
): LineRecognizer {
  const workers = new Map<RecognitionLanguage, Worker>();
  return {
    recognizeLine: async (image, language, allowedCharacters) => {
      const worker = workers.get(language) ?? (await startWorker(language, getPaths(language)));
      workers.set(language, worker);
      await worker.setParameters({
        tessedit_pageseg_mode: PSM.SINGLE_LINE,
        tessedit_char_whitelist: allowedCharacters,
        tessedit_do_invert: "0",
        user_defined_dpi: "300",
      });
      // Requesting `debug` keeps Tesseract's diagnostics out of the console.
      const { data } = await worker.recognize(
        encodePgm(image),
        {},
        { text: false, blocks: true, debug: true },
      );
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap(({ words }) => words)
        .map(({ text, confidence, bbox }) => ({
          text: text.trim(),
          confidence,
          left: bbox.x0,
          right: bbox.x1,
        }));
    },
    close: async () => {
      await Promise.all([...workers.values()].map((worker) => worker.terminate()));
    },
  };
}
