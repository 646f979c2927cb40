import { createBundledBible } from "@worship/core/bible/bundled-bible";
import { clampReference } from "@worship/core/bible/parse-reference";
import { findPassage } from "@worship/core/bible/passage";
import { decodeReference } from "@worship/core/bible/reference";
import { type AskResult, createAsker } from "../../assistant/ask-prompts";
import { CHECKS, readFlowScore } from "../../assistant/expectations";
import { type Fixture, readPromptFile } from "../../assistant/prompt-file";
import { generatedContent } from "@/scripts/content/generated-content";
import type { InspectCommand } from "../inspect-command";

/** A check of these fields shows only that the right kind of answer was given. */
const JUDGED_PATTERN = /"(?:minViews|features|facts)"|"crisis":true/;

async function listInventions(
  { refs, quotes, songs }: AskResult,
  { library }: Fixture,
): Promise<string[]> {
  const inventions = [
    ...songs.filter((title) => !library.some((song) => song.title === title)),
    ...refs.filter((ref) => {
      const reference = decodeReference(ref);
      return !reference || !clampReference(reference);
    }),
  ];
  for (const { translation, ref, text } of quotes) {
    const passage = await findPassage(
      [createBundledBible(generatedContent, translation)],
      decodeReference(ref)!,
    );
    if (passage?.text !== text) inventions.push(text);
  }
  return inventions.map((invention) => `invented: ${invention}`);
}

export const command: InspectCommand = {
  needsContent: true,
  run: async ([filePath]) => {
    const { fixture, items } = readPromptFile(filePath);
    const askPrompt = await createAsker(fixture);
    const flowScoresBySetlist = new Map<string, number>();
    for (const { title } of fixture.setlists ?? []) {
      const { text } = await askPrompt({
        id: title,
        prompt: "rate this set",
        context: { type: "setlist", title },
      });
      flowScoresBySetlist.set(title, readFlowScore(text));
    }

    const failures = [];
    const needsJudgement = [];
    for (const item of items) {
      const result = await askPrompt(item);
      const songs = result.songs.flatMap(
        (title) => fixture.library.find((song) => song.title === title) ?? [],
      );
      const expectations = Object.entries(item.expect ?? {});
      const failedFields = expectations
        .filter(
          ([field, expected]) =>
            CHECKS[field]?.(expected as never, { item, result, songs, flowScoresBySetlist }) ===
            false,
        )
        .map(([field]) => field)
        .concat(await listInventions(result, fixture));
      const report = { id: item.id, prompt: item.prompt, skill: result.skill, text: result.text };
      const hasUncheckedField = expectations.some(
        ([field]) => !CHECKS[field] && field !== "mustNotInvent",
      );
      if (failedFields.length > 0) failures.push({ ...report, failedFields, expect: item.expect });
      else if (hasUncheckedField || JUDGED_PATTERN.test(JSON.stringify(item.expect)))
        needsJudgement.push(report);
    }
    return {
      output: {
        itemCount: items.length,
        passedCount: items.length - failures.length,
        failures,
        needsJudgement,
      },
    };
  },
};
