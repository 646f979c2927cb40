import { lyricTranslationModule } from "@/modules/lyric-translation";
import type { DeviceTranslator } from "./translator-types";

export const moduleTranslator: DeviceTranslator = {
  getAvailability: async ({ source, target }) =>
    lyricTranslationModule?.getAvailability(source, target) ?? "unavailable",
  translateLines: async (lines, { source, target }) => {
    if (!lyricTranslationModule)
      throw new Error("The native module LyricTranslation is not linked");
    return lyricTranslationModule.translateLines(lines, source, target);
  },
};
