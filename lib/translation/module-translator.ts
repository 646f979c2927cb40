import { requireNativeModule } from "expo";
import type { DeviceTranslator, LyricTranslationModule } from "./translator-types";

function getNativeModule(): LyricTranslationModule {
  return requireNativeModule("LyricTranslation");
}

export const moduleTranslator: DeviceTranslator = {
  getAvailability: async ({ source, target }) => getNativeModule().getAvailability(source, target),
  translateLines: async (lines, { source, target }) =>
    getNativeModule().translateLines(lines, source, target),
};
