import { AppleFoundationModels } from "@react-native-ai/apple";
import type { SystemModel } from "@worship/core/assistant/create-reply";

const MAX_OUTPUT_TOKENS = 400;

export const askSystemModel: SystemModel = async (messages) => {
  if (!AppleFoundationModels.isAvailable()) return null;
  const parts = await AppleFoundationModels.generateText([...messages], {
    maxTokens: MAX_OUTPUT_TOKENS,
  });
  return parts.map((part) => (part.type === "text" ? part.text : "")).join("");
};
