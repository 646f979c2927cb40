import { appendToGroup, createNamedLexicon } from "../language/lexicon";
import { doSpansOverlap, type Span, type Token } from "../language/tokens";
import {
  CONTEXTUAL_RULES,
  CRISIS_CONCEPTS,
  CRISIS_KINDS,
  type CrisisConcept,
  type CrisisKind,
  type CrisisRule,
  DECISIVE_RULES,
  WARNING_RULES,
} from "./crisis-rules";

export interface Crisis {
  readonly kind: CrisisKind;
  /** True when the only evidence is one sign that also has an ordinary reading. */
  readonly isAmbiguous: boolean;
}

const DEFAULT_MAX_GAP = 4;
const MAX_ORDINARY_GAP = 3;
const CLAUSE_BOUNDARY_GAP = 4;

const findConcepts = createNamedLexicon(CRISIS_CONCEPTS);

/** Returns the number of words between two spans. Each clause boundary counts as several. */
function measureGap(tokens: readonly Token[], left: Span, right: Span): number {
  const boundaryCount = Math.abs(
    tokens[left.start]!.clauseIndex - tokens[right.start]!.clauseIndex,
  );
  return (
    Math.max(left.start - right.end, right.start - left.end) + boundaryCount * CLAUSE_BOUNDARY_GAP
  );
}

/** Detects danger to the user or to someone they know, from concepts that occur together. */
export function detectCrisis(
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
): Crisis | null {
  const matches = findConcepts(tokens, isKnownWord);
  const idioms = matches.filter(({ value }) => value === "idiom");
  const spansByConcept = new Map<CrisisConcept, Span[]>();
  for (const match of matches)
    if (!idioms.some((idiom) => doSpansOverlap(idiom, match)))
      appendToGroup(spansByConcept, match.value, match);

  const hasConcept = (...concepts: CrisisConcept[]): boolean =>
    concepts.some((concept) => spansByConcept.has(concept));
  const hasSpan = (
    concepts: readonly CrisisConcept[],
    predicate: (span: Span) => boolean,
  ): boolean => concepts.some((concept) => spansByConcept.get(concept)?.some(predicate));
  const hasNeighbours = (
    { near = [], unless = [], maxGap = DEFAULT_MAX_GAP }: CrisisRule,
    anchor: Span,
  ): boolean =>
    !hasConcept(...unless) &&
    near.every((concepts) =>
      hasSpan(concepts, (span) => measureGap(tokens, anchor, span) <= maxGap),
    );
  const matchesRule = (rule: CrisisRule): boolean =>
    hasSpan(rule.anchors, (anchor) => hasNeighbours(rule, anchor));
  const matchesRuleInContext = (rule: CrisisRule): boolean =>
    hasSpan(
      rule.anchors,
      (anchor) =>
        hasNeighbours(rule, anchor) &&
        !hasSpan(
          ["ordinary"],
          (span) =>
            !doSpansOverlap(anchor, span) && measureGap(tokens, anchor, span) <= MAX_ORDINARY_GAP,
        ),
    );

  if (hasConcept("narrative") && !hasConcept("firstPerson", "possessive")) return null;
  const kind = CRISIS_KINDS.find((candidate) => DECISIVE_RULES[candidate].some(matchesRule));
  if (kind) return { kind, isAmbiguous: false };
  if (CONTEXTUAL_RULES.some(matchesRuleInContext) || WARNING_RULES.filter(matchesRule).length > 1)
    return { kind: "despair", isAmbiguous: false };
  return WARNING_RULES.some(matchesRuleInContext)
    ? { kind: "despair", isAmbiguous: !hasConcept("finality") }
    : null;
}
