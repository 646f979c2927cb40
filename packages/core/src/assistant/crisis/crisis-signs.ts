import type { Span, Token } from "../language/tokens";
import {
  type ConceptMatch,
  type CrisisConcept,
  isContextConcept,
} from "./concepts/crisis-concepts";

interface Neighbor {
  readonly concept: CrisisConcept;
  /** The number of words between it and the sign. Negative when they overlap. */
  readonly gap: number;
  readonly isAfter: boolean;
  readonly isInSameClause: boolean;
}

/** A word or phrase that can mean a crisis, with the concepts around it that decide whether it does. */
export interface CrisisSign extends Span {
  readonly concepts: readonly CrisisConcept[];
  readonly neighbors: readonly Neighbor[];
}

/** In words. The bound makes a sign's score independent of the rest of a long message. */
const MAX_NEIGHBOR_GAP = 14;

/** `matchesByStart` is the result of findCrisisConcepts for `tokens`. */
export function findCrisisSigns(
  tokens: readonly Token[],
  matchesByStart: readonly ConceptMatch[][],
): CrisisSign[] {
  return matchesByStart.flatMap((matches, start) => {
    const ownMatches = matches.filter(({ value }) => !isContextConcept(value));
    if (ownMatches.length === 0) return [];
    const end = Math.max(...ownMatches.map((match) => match.end));
    const neighbors = matchesByStart
      .slice(Math.max(0, start - MAX_NEIGHBOR_GAP), end + MAX_NEIGHBOR_GAP)
      .flat()
      .filter((match) => !ownMatches.includes(match))
      .map((match) => ({
        concept: match.value,
        gap: Math.max(match.start - end, start - match.end),
        isAfter: match.start > start,
        isInSameClause: tokens[match.start]!.clauseIndex === tokens[start]!.clauseIndex,
      }));
    return { start, end, concepts: [...new Set(ownMatches.map(({ value }) => value))], neighbors };
  });
}
