import type * as Apple from "@react-native-ai/apple";
import { createStandIn } from "./stand-in";

export const appleAi = createStandIn<typeof Apple>({
  AppleFoundationModels: createStandIn<typeof Apple.AppleFoundationModels>({
    isAvailable: () => true,
    generateText: async () => [{ type: "text", text: "Hello" }],
  }),
});

export const expoTranslateText = createStandIn<typeof import("@bsky.app/expo-translate-text")>({
  onTranslateTask: async ({ input, sourceLangCode = "", targetLangCode = "" }) => ({
    translatedTexts: [input].flat().map((line) => `${sourceLangCode}>${targetLangCode} ${line}`),
    sourceLanguage: sourceLangCode,
    targetLanguage: targetLangCode,
  }),
});
