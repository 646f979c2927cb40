import type { Bible } from "@worship/core/bible/bible";
import { createBundledBible, FALLBACK_TRANSLATION_ID } from "@worship/core/bible/bundled-bible";
import { readPassage } from "@worship/core/bible/passage";
import { decodeReference } from "@worship/core/bible/reference";
import { divideReadings } from "@worship/core/plans/divide-readings";
import {
  PLAN_TEMPLATES_PATH,
  type PlanDefinition,
  type PlanTemplate,
} from "@worship/core/plans/plan-template";
import { PLAN_DEFINITIONS } from "@/content/plans/plan-definitions";
import { type ContentStep, writeContentFile } from "../content-step";
import { generatedContent } from "../generated-content";

/** An unhurried 170 words a minute. */
const CHARACTERS_PER_MINUTE = 900;

async function buildTemplate(
  bible: Bible,
  { passages, dayCount, ...description }: PlanDefinition,
): Promise<PlanTemplate> {
  const references = passages.map((code) => decodeReference(code)!);
  const days = dayCount
    ? await divideReadings(bible, references, dayCount)
    : passages.map((code) => [code]);
  let characterCount = 0;
  for (const reference of references)
    for (const { text } of await readPassage(bible, reference)) characterCount += text.length;
  const minutesPerDay = Math.ceil(characterCount / days.length / CHARACTERS_PER_MINUTE);
  return { ...description, days, minutesPerDay };
}

export const step: ContentStep = {
  inputPaths: ["content/plans", "packages/core/src/plans", "assets/generated/bible/.fingerprint"],
  buildOutput: async () => {
    const bible = createBundledBible(generatedContent, FALLBACK_TRANSLATION_ID);
    const templates: PlanTemplate[] = [];
    for (const definition of PLAN_DEFINITIONS)
      templates.push(await buildTemplate(bible, definition));
    writeContentFile(PLAN_TEMPLATES_PATH, templates);
  },
};
