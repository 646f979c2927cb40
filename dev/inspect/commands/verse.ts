import { createBundledBible } from "@worship/core/bible/bundled-bible";
import { parseReference } from "@worship/core/bible/parse-reference";
import { readPassage } from "@worship/core/bible/passage";
import { decodeReference } from "@worship/core/bible/reference";
import { generatedContent } from "@/scripts/content/generated-content";
import type { InspectCommand } from "../inspect-command";

export const command: InspectCommand = {
  needsContent: true,
  run: async ([translationId = "", ...referenceTexts]) => {
    if (referenceTexts.length === 0) throw new Error("Usage: inspect verse ID REF...");
    const bible = createBundledBible(generatedContent, translationId.toUpperCase());
    const rows = [];
    for (const referenceText of referenceTexts) {
      const reference = parseReference(referenceText) ?? decodeReference(referenceText);
      if (!reference) throw new Error(`REF "${referenceText}" is not a Bible reference`);
      for (const { book, chapter, verse, endVerse, text } of await readPassage(bible, reference))
        rows.push({
          ref: `${book} ${chapter}:${verse}`,
          text,
          endVerse: endVerse > verse ? endVerse : undefined,
        });
    }
    return { output: rows };
  },
};
