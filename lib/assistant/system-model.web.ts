import type { SystemModel } from "@worship/core/assistant/create-reply";
import type { ModelMessage } from "@worship/core/assistant/models/cloud-contract";

const LANGUAGE_OPTIONS = {
  expectedInputs: [{ type: "text", languages: ["en"] }],
  expectedOutputs: [{ type: "text", languages: ["en"] }],
};

/** The part of Chrome's Prompt API that the app uses. */
declare const LanguageModel:
  | {
      availability(options: object): Promise<string>;
      create(options: { initialPrompts: readonly ModelMessage[] }): Promise<{
        prompt(messages: readonly ModelMessage[]): Promise<string>;
        destroy(): void;
      }>;
    }
  | undefined;

/** Uses the model only when it is already installed, because `create` would start a download. */
export const askSystemModel: SystemModel = async (messages) => {
  if (typeof LanguageModel === "undefined") return null;
  if ((await LanguageModel.availability(LANGUAGE_OPTIONS)) !== "available") return null;
  const session = await LanguageModel.create({
    ...LANGUAGE_OPTIONS,
    initialPrompts: messages.slice(0, -1),
  });
  try {
    return await session.prompt(messages.slice(-1));
  } finally {
    session.destroy();
  }
};
