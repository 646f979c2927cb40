import { readFileSync } from "node:fs";
import path from "node:path";
import type { Subject } from "@worship/core/assistant/subject";
import { decodeReference } from "@worship/core/bible/reference";

interface PromptCase {
  readonly skill: string;
  readonly prompt: string;
  readonly subject: Subject | null;
  /** A regular expression that the answer must match. */
  readonly pattern: string;
}

/** Reads lines of `prompt @ subject => pattern` under `# skill` headings. They are model-written. */
export function readCases(fileName: string): PromptCase[] {
  const text = readFileSync(path.join(__dirname, "cases", fileName), "utf8");
  return text.split(/^# /m).flatMap((group) => {
    const [skill = "", ...lines] = group.trim().split("\n");
    return lines.map((line) => {
      const [question = "", pattern = ""] = line.split(" => ");
      const [prompt = "", id = ""] = question.split(" @ ");
      const type = id === "setlist" ? "setlist" : decodeReference(id) ? "passage" : "song";
      return { skill, prompt, pattern, subject: id ? ({ type, id } as const) : null };
    });
  });
}
