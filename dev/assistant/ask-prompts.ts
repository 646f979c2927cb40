import { type Answer, formatAnswer, selectBlocks } from "@worship/core/assistant/answer";
import { loadSources } from "@worship/core/assistant/sources";
import { generatedContent } from "@/scripts/content/generated-content";
import { answerOffline } from "./answer-offline";
import { createFixtureUserData, type Fixture, type PromptItem } from "./prompt-file";

export interface AskResult {
  readonly id: string;
  readonly skill: string;
  readonly language: string;
  readonly text: string;
  readonly refs: readonly string[];
  readonly quotes: readonly { translation: string; ref: string; text: string }[];
  readonly unverified: readonly string[];
  readonly songs: readonly string[];
  /** A day holds references, or the description of an ear-training drill. */
  readonly plan: readonly (readonly string[])[];
  readonly chords: readonly string[];
  readonly instrument: string | null;
  readonly crisis: boolean;
  readonly declined: boolean;
}

export function convertAnswer(id: string, answer: Answer): AskResult {
  const { blocks, skill, language } = answer;
  const quotes = selectBlocks(blocks, "quote");
  const readings = selectBlocks(blocks, "plan").flatMap(({ days }) => days);
  const diagrams = selectBlocks(blocks, "chords");
  const refs = [
    ...quotes.map(({ reference }) => reference),
    ...selectBlocks(blocks, "references").flatMap(({ references }) => references),
    ...selectBlocks(blocks, "outline").flatMap(({ entries }) =>
      entries.map(({ reference }) => reference),
    ),
    ...readings.flat(),
  ];
  return {
    id,
    skill,
    language,
    text: formatAnswer(answer),
    refs: [...new Set(refs)],
    quotes: quotes.map(({ translationId, reference, text }) => ({
      translation: translationId,
      ref: reference,
      text,
    })),
    unverified: selectBlocks(blocks, "unverified").map(({ label }) => label),
    songs: selectBlocks(blocks, "songs").flatMap(({ songs }) => songs.map(({ title }) => title)),
    plan: [
      ...readings,
      ...selectBlocks(blocks, "drills").flatMap(({ days }) => days.map(({ label }) => [label])),
    ],
    chords: diagrams.flatMap(({ chords }) => chords),
    instrument: diagrams[0]?.instrument ?? null,
    crisis: skill === "crisis",
    declined: skill === "decline" || skill === "referToCloud",
  };
}

/** Returns a function that answers each item in a new chat against `fixture`. */
export async function createAsker(
  fixture: Fixture,
): Promise<(item: PromptItem) => Promise<AskResult>> {
  const sources = await loadSources(generatedContent);
  const userData = createFixtureUserData(fixture);
  return async ({ id, prompt, context }) => {
    const subject = context ? { type: context.type, id: context.ref ?? context.title ?? "" } : null;
    const { answer } = await answerOffline(prompt, { sources, userData, subject });
    return convertAnswer(id, answer);
  };
}
