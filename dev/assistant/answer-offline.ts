import {
  answerPrompt,
  type GroundedAnswer,
  type Turn,
} from "@worship/core/assistant/answer-prompt";
import { answerCrisis } from "@worship/core/assistant/crisis/answer-crisis";

type OfflineContext = Pick<Turn, "sources" | "userData"> &
  Partial<Pick<Turn, "subject" | "previousAnswer">>;

/** Answers with the device's engine alone. By default the chat is new and has no subject. */
export function answerOffline(
  prompt: string,
  { sources, userData, subject = null, previousAnswer = null }: OfflineContext,
): Promise<GroundedAnswer> {
  const crisis = answerCrisis(prompt, userData.uiLanguage, sources.detectCrisis);
  return answerPrompt({ prompt, crisis, subject, previousAnswer, sources, userData });
}
