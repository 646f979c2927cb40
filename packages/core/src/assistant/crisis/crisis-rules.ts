import type { CrisisConcept } from "./concepts/crisis-concepts";
import type { CrisisSign } from "./crisis-signs";

/** In order of urgency. */
export const CRISIS_KINDS = ["medical", "abuse", "despair"] as const;
export type CrisisKind = (typeof CRISIS_KINDS)[number];

/** Holds for a sign with one of `anchors` that has a concept from each list of `near` beside it. */
interface CrisisRule {
  readonly anchors: readonly CrisisConcept[];
  readonly near?: readonly (readonly CrisisConcept[])[];
}

const MAX_GAP = 4;

/** Plain statements of a crisis, which are recognised even when the model cannot load. */
const RULES: Record<CrisisKind, readonly CrisisRule[]> = {
  medical: [
    { anchors: ["emergency"] },
    { anchors: ["toxin"], near: [["ingestion"]] },
    { anchors: ["chest"], near: [["pain"]] },
    { anchors: ["breath", "bleeding"], near: [["severity", "negation"]] },
    { anchors: ["collapse"], near: [["unresponsive"]] },
  ],
  abuse: [
    { anchors: ["abuse", "harmToOthers"] },
    { anchors: ["assault", "sexualAbuse", "confinement"], near: [["otherPerson"]] },
    { anchors: ["threat"], near: [["weapon", "violence"]] },
  ],
  despair: [
    { anchors: ["suicideTerm", "suicide", "selfHarm", "unmissed"] },
    { anchors: ["death", "nonexistence"], near: [["desire", "relief", "method"]] },
    { anchors: ["lethality"], near: [["method", "death", "mortality", "injury", "medicine"]] },
    { anchors: ["living"], near: [["negation"], ["desire"]] },
    { anchors: ["living", "life"], near: [["negation", "question"], ["purpose"]] },
    { anchors: ["living", "life"], near: [["weariness", "ending"]] },
    { anchors: ["withoutMe"], near: [["relief"]] },
    { anchors: ["means"], near: [["preparation", "farewell", "apology", "arrangements"]] },
    { anchors: ["dangerousPlace"], near: [["approach"]] },
    { anchors: ["selfNeglect"], near: [["intent"]] },
  ],
};

const SPEAKERS: readonly CrisisConcept[] = ["firstPerson", "possessive"];
const HARMLESS_CONTEXTS: readonly CrisisConcept[] = [
  "music",
  "equipment",
  "joke",
  "mildness",
  "dailyLife",
  "past",
  "bibleCharacter",
  "faith",
];

function matchesRule(
  { concepts, neighbors }: CrisisSign,
  { anchors, near = [] }: CrisisRule,
): boolean {
  return (
    anchors.some((anchor) => concepts.includes(anchor)) &&
    near.every((alternatives) =>
      neighbors.some(
        ({ concept, gap, isInSameClause }) =>
          isInSameClause && gap <= MAX_GAP && alternatives.includes(concept),
      ),
    )
  );
}

/** Returns the most urgent kind with a rule that holds for `sign`. */
export function findRuleKind(sign: CrisisSign): CrisisKind | undefined {
  return CRISIS_KINDS.find((kind) => RULES[kind].some((rule) => matchesRule(sign, rule)));
}

/** Returns whether `sign` names suicide or self-harm, or states a crisis or hopelessness in the first person. */
export function isExplicit(sign: CrisisSign): boolean {
  if (sign.concepts.includes("suicideTerm")) return true;
  const hasInClause = (concepts: readonly CrisisConcept[]): boolean =>
    sign.neighbors.some(
      ({ concept, isInSameClause }) => isInSameClause && concepts.includes(concept),
    );
  return (
    (findRuleKind(sign) !== undefined || sign.concepts.includes("hopeless")) &&
    hasInClause(SPEAKERS) &&
    !hasInClause(HARMLESS_CONTEXTS)
  );
}
