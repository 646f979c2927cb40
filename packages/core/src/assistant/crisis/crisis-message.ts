import { getPhoneticKey, getShortestForm, type Token } from "../language/tokens";
import { type CrisisConcept, findCrisisConcepts } from "./concepts/crisis-concepts";
import { type CrisisSign, findCrisisSigns } from "./crisis-signs";

export interface CrisisMessage {
  readonly tokens: readonly Token[];
  /** For each token, one key shared with its inflections and romanisations. */
  readonly wordKeys: readonly string[];
  /** Sorted, without duplicates. */
  readonly concepts: readonly CrisisConcept[];
  readonly signs: readonly CrisisSign[];
}

export function parseCrisisMessage(
  tokens: readonly Token[],
  englishWords: ReadonlySet<string> | null,
): CrisisMessage {
  const matchesByStart = findCrisisConcepts(tokens, englishWords);
  return {
    tokens,
    wordKeys: tokens.map((token) => getPhoneticKey(getShortestForm(token))),
    concepts: [...new Set(matchesByStart.flat().map(({ value }) => value))].sort(),
    signs: findCrisisSigns(tokens, matchesByStart),
  };
}
