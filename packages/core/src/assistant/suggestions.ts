import type { UiLanguage } from "../text/ui-language";
import { createPhraseFormatter, type PhraseName } from "./phrases/format-phrase";
import type { Subject } from "./subject";

const SUGGESTIONS: Record<Subject["type"] | "none", readonly PhraseName[]> = {
  none: ["suggestSet", "suggestTopic", "suggestTheory"],
  passage: ["suggestExplain", "suggestSummary", "suggestRelated", "suggestSongs"],
  song: ["suggestNext", "suggestSources", "suggestCapo", "suggestCheck"],
  setlist: ["suggestFlow", "suggestNext", "suggestSet"],
};

/** Returns example prompts that suit `subject`. */
export function listSuggestions(subject: Subject | null, language: UiLanguage): string[] {
  const formatPhrase = createPhraseFormatter(language);
  return SUGGESTIONS[subject?.type ?? "none"].map((name) => formatPhrase(name));
}
