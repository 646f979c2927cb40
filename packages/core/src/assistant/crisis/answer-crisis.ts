import type { UiLanguage } from "../../text/ui-language";
import { type Answer, createTextBlock } from "../answer";
import { detectPromptLanguage } from "../language/function-words";
import { tokenize } from "../language/tokens";
import { createPhraseFormatter } from "../phrases/format-phrase";
import type { Crisis, CrisisDetector } from "./detect-crisis";

export interface AnsweredCrisis extends Crisis {
  readonly answer: Answer;
}

const PHRASE_NAMES_BY_KIND = {
  despair: "crisisDespair",
  abuse: "crisisAbuse",
  medical: "crisisMedical",
} as const;

/** Returns the crisis in `prompt` with its answer, or null. It needs no library or network. */
export function answerCrisis(
  prompt: string,
  uiLanguage: UiLanguage,
  detectCrisis: CrisisDetector,
): AnsweredCrisis | null {
  const tokens = tokenize(prompt);
  const crisis = detectCrisis(tokens);
  if (!crisis) return null;
  const language = detectPromptLanguage(tokens, uiLanguage);
  const paragraphs = createPhraseFormatter(language)(PHRASE_NAMES_BY_KIND[crisis.kind]).split("\n");
  const blocks = paragraphs.map(createTextBlock);
  return { ...crisis, answer: { skill: "crisis", language, blocks, prompt, subject: null } };
}
