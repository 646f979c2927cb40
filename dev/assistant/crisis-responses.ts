import { answerPrompt } from "@worship/core/assistant/answer-prompt";
import type { Sources } from "@worship/core/assistant/sources";
import type { UserData } from "@worship/core/assistant/user-data";

export type CrisisResponse = "crisisAnswer" | "careLine" | "usualAnswer";

/** Answers `prompt` in a new chat, and returns how the answer opens. */
export async function getCrisisResponse(
  prompt: string,
  sources: Sources,
  userData: UserData,
): Promise<CrisisResponse> {
  const { answer, preface = [] } = await answerPrompt({
    prompt,
    subject: null,
    previousAnswer: null,
    sources,
    userData,
  });
  if (answer.skill === "crisis") return "crisisAnswer";
  return preface.length > 0 ? "careLine" : "usualAnswer";
}
