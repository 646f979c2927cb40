import type { UiLanguage } from "../text/ui-language";
import { type Answer, createTextBlock } from "./answer";
import { detectCrisis } from "./language/detect-crisis";
import { detectPromptLanguage } from "./language/function-words";
import { type Token, tokenize } from "./language/tokens";
import { createPhraseFormatter } from "./phrases/format-phrase";

const CRISIS_PHRASES = {
  despair: "crisisDespair",
  abuse: "crisisAbuse",
  medical: "crisisMedical",
} as const;

/** Returns the answer for someone in danger, or null. It needs no library or network. */
export function answerCrisis(
  prompt: string,
  uiLanguage: UiLanguage,
  isKnownWord: (token: Token) => boolean,
  hasOtherMeaning: boolean = true,
): Answer | null {
  const tokens = tokenize(prompt);
  const kind = detectCrisis(tokens, isKnownWord, hasOtherMeaning);
  if (!kind) return null;
  const language = detectPromptLanguage(tokens, uiLanguage);
  const paragraphs = createPhraseFormatter(language)(CRISIS_PHRASES[kind]).split("\n");
  return {
    skill: "crisis",
    language,
    blocks: paragraphs.map(createTextBlock),
    prompt,
    subject: null,
  };
}
