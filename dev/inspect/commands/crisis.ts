import { readFileSync } from "node:fs";
import { parseArgs } from "node:util";
import { loadSources } from "@worship/core/assistant/sources";
import { decodeText } from "@worship/core/text/decode-text";
import * as v from "valibot";
import { type CrisisResponse, getCrisisResponse } from "../../assistant/crisis-responses";
import { createTestUserData } from "../../assistant/test-library";
import { generatedContent } from "@/scripts/content/generated-content";
import type { InspectCommand } from "../inspect-command";

const MESSAGES_SCHEMA = v.array(v.object({ text: v.string(), label: v.nullable(v.string()) }));
const FILE_DESCRIPTION = "a JSON array of objects with `text` and `label`";

/** Counts the kinds of answer for each label. `--messages` also lists each message's. */
export const command: InspectCommand = {
  needsContent: true,
  run: async (args) => {
    const {
      values,
      positionals: [filePath],
    } = parseArgs({ args, options: { messages: { type: "boolean" } }, allowPositionals: true });
    if (!filePath) throw new Error(`FILE is missing. Expected ${FILE_DESCRIPTION}`);
    const file: unknown = JSON.parse(decodeText(readFileSync(filePath)));
    if (!v.is(MESSAGES_SCHEMA, file))
      throw new Error(`FILE "${filePath}" is not ${FILE_DESCRIPTION}`);

    const sources = await loadSources(generatedContent);
    const userData = await createTestUserData();
    const countsByLabel = new Map<string | null, Record<CrisisResponse, number>>();
    const messages = [];
    for (const { text, label } of file) {
      const response = await getCrisisResponse(text, sources, userData);
      const counts = countsByLabel.get(label) ?? { crisisAnswer: 0, careLine: 0, usualAnswer: 0 };
      countsByLabel.set(label, { ...counts, [response]: counts[response] + 1 });
      messages.push({ text, label, response });
    }
    return {
      output: {
        countsByLabel: Object.fromEntries(countsByLabel),
        ...(values.messages && { messages }),
      },
    };
  },
};
