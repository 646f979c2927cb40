/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import { requireLinkedLibrary } from "../device/linked-library";
import { moduleTranslator } from "./module-translator";
import type { DeviceTranslator } from "./translator-types";

/** Apple's translator, which presents its own download sheet. */
export const deviceTranslator: DeviceTranslator = {
  getAvailability: moduleTranslator.getAvailability,
  translateLines: async (lines, { source, target }) => {
    const library = requireLinkedLibrary<typeof import("@bsky.app/expo-translate-text")>(
      "ExpoTranslateText",
      () => require("@bsky.app/expo-translate-text"),
    );
    if (!library) throw new Error("The native module ExpoTranslateText is not linked");
    const { translatedTexts } = await library.onTranslateTask({
      input: lines,
      sourceLangCode: source,
      targetLangCode: target,
    });
    if (!Array.isArray(translatedTexts))
      throw new Error(`translatedTexts is a ${typeof translatedTexts}, expected an array`);
    return translatedTexts;
  },
};
