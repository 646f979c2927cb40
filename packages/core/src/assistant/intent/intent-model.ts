import type { Concept } from "../language/concepts";
import { isFunctionWord } from "../language/function-words";
import { getPhoneticKey, getShortestForm, type Token } from "../language/tokens";
import type { Subject } from "../subject";

/** The placeholders that stand for an entity in an example request. */
export const ENTITY_NAMES = ["REF", "SONG", "BOOK", "CHORD", "MINUTES", "DAYS", "NUM"] as const;
export type EntityName = (typeof ENTITY_NAMES)[number];

interface IntentInput {
  readonly words: readonly (Token | EntityName)[];
  readonly concepts: readonly Concept[];
  readonly namesAppFeature: boolean;
  readonly subjectType: Subject["type"] | null;
}

/** Returns words, word pairs and concepts. A word and its romanisations are one feature. */
export function extractFeatures({
  words,
  concepts,
  namesAppFeature,
  subjectType,
}: IntentInput): string[] {
  const keys = words.map((word) =>
    typeof word === "string" ? word : getPhoneticKey(getShortestForm(word).replace(/e$/, "")),
  );
  return [
    ...new Set([
      `subject:${subjectType}`,
      `appFeature:${namesAppFeature}`,
      ...keys.map((key) => `sound:${key}`),
      ...words.flatMap((word) =>
        typeof word === "string" || isFunctionWord(word) ? [] : `word:${word.term}`,
      ),
      ...keys.slice(1).map((key, index) => `pair:${keys[index]} ${key}`),
      ...concepts.map((concept) => `concept:${concept}`),
    ]),
  ];
}
