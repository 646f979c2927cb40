import { cpSync, existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";
import { RECOGNITION_LANGUAGES } from "@worship/core/import/ocr/recognition-engine";
import { PROJECT_ROOT } from "../../tools";
import { type ContentStep, writeContentFile } from "../content-step";

const PACKAGES_DIRECTORY = path.join(PROJECT_ROOT, "node_modules");

export function getLanguageDataDirectory(language: string): string {
  return path.join(PACKAGES_DIRECTORY, "@tesseract.js-data", language, "4.0.0_best_int");
}

function getLanguageDataPath(language: string): string {
  return path.join(getLanguageDataDirectory(language), `${language}.traineddata.gz`);
}

const WEB_FILE_PATHS = [
  path.join(PACKAGES_DIRECTORY, "tesseract.js/dist/worker.min.js"),
  path.join(PACKAGES_DIRECTORY, "tesseract.js-core/tesseract-core-simd-lstm.wasm.js"),
  ...RECOGNITION_LANGUAGES.map(getLanguageDataPath),
];

/** tesseract.js loads its files by name, so they go to each entry's `public/` and not through Metro. */
function copyWebFiles(): void {
  for (const entryDirectory of [PROJECT_ROOT, path.join(PROJECT_ROOT, "dev")].filter(existsSync)) {
    for (const filePath of WEB_FILE_PATHS)
      cpSync(filePath, path.join(entryDirectory, "public/recognition", path.basename(filePath)));
  }
}

export const step: ContentStep = {
  inputPaths: WEB_FILE_PATHS,
  buildOutput: async () => {
    copyWebFiles();
    // The Android build of modules/text-recognition packs these as its assets.
    for (const language of RECOGNITION_LANGUAGES)
      writeContentFile(
        `recognition/tessdata/${language}.traineddata`,
        gunzipSync(readFileSync(getLanguageDataPath(language))),
      );
  },
};
