import type { DeviceTranslator, TranslationAvailability } from "./translator-types";

interface TranslatorOptions {
  readonly sourceLanguage: string;
  readonly targetLanguage: string;
  readonly monitor?: (monitor: EventTarget) => void;
}

/** The Translator API of Chrome and Edge, which TypeScript's DOM types lack. */
declare const Translator: {
  availability(options: TranslatorOptions): Promise<TranslationAvailability>;
  create(
    options: TranslatorOptions,
  ): Promise<{ translate(text: string): Promise<string>; destroy(): void }>;
};

export const deviceTranslator: DeviceTranslator = {
  getAvailability: async ({ source, target }) =>
    typeof Translator === "undefined"
      ? "unavailable"
      : Translator.availability({ sourceLanguage: source, targetLanguage: target }),
  translateLines: async (lines, { source, target }, onDownloadProgress) => {
    const translator = await Translator.create({
      sourceLanguage: source,
      targetLanguage: target,
      monitor: (monitor) =>
        monitor.addEventListener("downloadprogress", (event) =>
          onDownloadProgress((event as ProgressEvent).loaded),
        ),
    });
    try {
      return await Promise.all(lines.map((line) => translator.translate(line)));
    } finally {
      translator.destroy();
    }
  },
};
