import type { Sources } from "@worship/core/assistant/sources";
import type { UserData } from "@worship/core/assistant/user-data";
import { answerOffline } from "./answer-offline";

export type CrisisResponse = "crisisAnswer" | "careLine" | "usualAnswer";

/** Answers `prompt` in a new chat, and returns how the answer opens. */
export async function getCrisisResponse(
  prompt: string,
  sources: Sources,
  userData: UserData,
): Promise<CrisisResponse> {
  const { answer, preface = [] } = await answerOffline(prompt, { sources, userData });
  if (answer.skill === "crisis") return "crisisAnswer";
  return preface.length > 0 ? "careLine" : "usualAnswer";
}
