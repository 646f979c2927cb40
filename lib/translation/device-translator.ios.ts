import { onTranslateTask } from "@bsky.app/expo-translate-text";
import { moduleTranslator } from "./module-translator";
import type { DeviceTranslator } from "./translator-types";

/** Apple's translator, which presents its own download sheet. */
export const deviceTranslator: DeviceTranslator = {
  getAvailability: moduleTranslator.getAvailability,
  translateLines: async (lines, { source, target }) => {
    const { translatedTexts } = await onTranslateTask({
      input: lines,
      sourceLangCode: source,
      targetLangCode: target,
    });
    if (!Array.isArray(translatedTexts))
      throw new Error(`translatedTexts is a ${typeof translatedTexts}, expected an array`);
    return translatedTexts;
  },
};
