import type { Request } from "../request";
import { joinTerms, type Span } from "./tokens";

export const MAX_MODIFIER_DISTANCE = 3;
/** The two words around the phrase in "bina chords ke". */
const HINDI_WITHOUT_PATTERN = /^(?:bina|बिना) (?:ke|के)$/;
const DOUBLE_NEGATION_PATTERN = /\b(?:nothing|none) (?:except|other than)(?: \w+){0,2}$/;

/** Returns the number of words between two spans of one clause, or Infinity. */
export function getGap({ tokens }: Request, left: Span, right: Span): number {
  const isSameClause = tokens[left.end - 1]!.clauseIndex === tokens[right.start]!.clauseIndex;
  return isSameClause && left.end <= right.start ? right.start - left.end : Infinity;
}

/**
 * English negates before a phrase ("no carols"); Nepali and Hindi negate after it. A negation
 * applies to the nearest of `entities`, and to those listed after it.
 */
export function isNegated(
  request: Request,
  span: Span,
  entities: readonly Span[] = [...request.songMentions, ...request.themes],
): boolean {
  const { concepts, tokens } = request;
  if (DOUBLE_NEGATION_PATTERN.test(joinTerms(tokens.slice(0, span.start)))) return false;
  const isAdjacent = (left: Span, right: Span): boolean =>
    getGap(request, left, right) < MAX_MODIFIER_DISTANCE &&
    !entities.some(({ start, end }) => start >= left.end && end <= right.start) &&
    !tokens
      .slice(left.end, right.start)
      .some(({ term }) => /^(?:but|only|just|forget)$/.test(term));
  const isDirectlyNegated = concepts.some(
    (concept) =>
      (concept.value === "negationBefore" && isAdjacent(concept, span)) ||
      (concept.value === "negationAfter" && isAdjacent(span, concept)),
  );
  const surroundingTerms = `${tokens[span.start - 1]?.term} ${tokens[span.end]?.term}`;
  if (isDirectlyNegated || HINDI_WITHOUT_PATTERN.test(surroundingTerms)) return true;
  const isListed = /^(?:or|and|nor)$/.test(tokens[span.start - 1]?.term ?? "");
  const previousItem =
    isListed && [...entities, ...request.chords].find(({ end }) => end === span.start - 1);
  return previousItem ? isNegated(request, previousItem, entities) : false;
}
