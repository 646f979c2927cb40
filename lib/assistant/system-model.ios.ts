/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import type { SystemModel } from "@worship/core/assistant/create-reply";
import { requireLinkedLibrary } from "../device/linked-library";

const MAX_OUTPUT_TOKENS = 400;

export const askSystemModel: SystemModel = async (messages) => {
  const models = requireLinkedLibrary<typeof import("@react-native-ai/apple")>(
    "NativeAppleLLM",
    () => require("@react-native-ai/apple"),
  )?.AppleFoundationModels;
  if (!models?.isAvailable()) return null;
  const parts = await models.generateText([...messages], {
    maxTokens: MAX_OUTPUT_TOKENS,
  });
  return parts.map((part) => (part.type === "text" ? part.text : "")).join("");
};
