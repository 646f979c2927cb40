import { createAsker } from "../../assistant/ask-prompts";
import { readPromptFile } from "../../assistant/prompt-file";
import type { InspectCommand } from "../inspect-command";

export const command: InspectCommand = {
  needsContent: true,
  run: async ([filePath]) => {
    const { fixture, items } = readPromptFile(filePath);
    const askPrompt = await createAsker(fixture);
    const results = [];
    for (const item of items) results.push(await askPrompt(item));
    return { output: results };
  },
};
