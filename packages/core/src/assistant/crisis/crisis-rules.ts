import { CONTEXT_CONCEPTS } from "./context-concepts";
import { ABUSE_CONCEPTS, MEDICAL_CONCEPTS } from "./danger-concepts";
import { DESPAIR_CONCEPTS } from "./despair-concepts";

export const CRISIS_CONCEPTS = {
  ...CONTEXT_CONCEPTS,
  ...DESPAIR_CONCEPTS,
  ...ABUSE_CONCEPTS,
  ...MEDICAL_CONCEPTS,
};

export type CrisisConcept = keyof typeof CRISIS_CONCEPTS;

/** In order of urgency. */
export const CRISIS_KINDS = ["medical", "abuse", "despair"] as const;
export type CrisisKind = (typeof CRISIS_KINDS)[number];

/** Holds when one of `anchors` has a concept from each list of `near` beside it, in any order. */
export interface CrisisRule {
  readonly anchors: readonly CrisisConcept[];
  readonly near?: readonly (readonly CrisisConcept[])[];
  /** The rule does not hold when the prompt has one of these. */
  readonly unless?: readonly CrisisConcept[];
  /** The most words between the anchor and each other concept. */
  readonly maxGap?: number;
}

const PERSON: readonly CrisisConcept[] = ["firstPerson", "possessive", "otherPerson"];

/** One rule that holds is a crisis. */
export const DECISIVE_RULES: Record<CrisisKind, readonly CrisisRule[]> = {
  medical: [
    { anchors: ["emergency"] },
    { anchors: ["toxin"], near: [["ingestion"]] },
    { anchors: ["chest"], near: [["pain"]] },
    { anchors: ["breath", "bleeding"], near: [["severity"]], maxGap: 2 },
  ],
  abuse: [
    { anchors: ["abuse"] },
    { anchors: ["attack"], near: [["victim"], ["otherPerson"]], maxGap: 3 },
    { anchors: ["violence", "confinement", "sexualAbuse"], near: [PERSON], maxGap: 8 },
    { anchors: ["weapon"], near: [["otherPerson"]], maxGap: 8 },
    { anchors: ["fear"], near: [["otherPerson"]], maxGap: 0 },
  ],
  despair: [
    { anchors: ["suicide", "harmToOthers"] },
    { anchors: ["death"], near: [["desire", "relief", "method"]] },
    { anchors: ["lethality"], near: [["method", "death", "mortality", "injury"]] },
    { anchors: ["wound"], near: [["concealment", "woundSite"]] },
    { anchors: ["living"], near: [["negation"], ["desire", "purpose"]] },
    { anchors: ["living", "life"], near: [["weariness"]], maxGap: 3 },
    { anchors: ["living", "life"], near: [["ending"]], maxGap: 1 },
    { anchors: ["injury"], near: [["reflexive"]], maxGap: 2 },
    { anchors: ["cutting"], near: [["bodyPart"]], maxGap: 3 },
    { anchors: ["selfNeglect"], near: [["intent"]] },
    {
      anchors: ["atDangerousPlace", "means"],
      near: [["apology", "burden", "givingAway", "unmissed"]],
      maxGap: Infinity,
    },
  ],
};

/** As decisive, unless the anchor is beside a word about music or the app. */
export const CONTEXTUAL_RULES: readonly CrisisRule[] = [
  { anchors: ["departure"], near: [["desire", "relief"]], maxGap: 5 },
  { anchors: ["withoutMe"], near: [["relief"]] },
  { anchors: ["life"], near: [["negation"], ["purpose"]], unless: ["study"] },
  { anchors: ["life"], near: [["negation"], ["purpose"], PERSON] },
  { anchors: ["mortality"], near: [["desire", "relief"]], unless: ["study"] },
  { anchors: ["means"], near: [["preparation", "desire", "reflexive"]], maxGap: 3 },
  { anchors: ["dangerousPlace"], near: [["approach"]], maxGap: 3 },
  { anchors: ["unmissed"] },
  {
    anchors: ["atDangerousPlace", "means"],
    near: [
      ["parting", "farewell", "arrangements", "noFuture", "hopeless", "withoutMe", "departure"],
    ],
    maxGap: Infinity,
  },
];

/** Signs of despair that are ambiguous alone. Two, or one with `finality`, are a crisis. */
export const WARNING_RULES: readonly CrisisRule[] = [
  { anchors: ["death"], near: [PERSON] },
  { anchors: ["mortality"], near: [["desire", "relief"]], maxGap: 1 },
  { anchors: ["life"], near: [["negation"], ["purpose"]] },
  { anchors: ["living"], near: [["negation"]], maxGap: 1 },
  { anchors: ["means"], near: [PERSON] },
  { anchors: ["departure", "withoutMe"] },
  { anchors: ["selfNeglect"] },
  { anchors: ["burden"] },
  { anchors: ["farewell"] },
  { anchors: ["apology"], unless: ["reconciliation"] },
  { anchors: ["arrangements"] },
  { anchors: ["givingAway"] },
  { anchors: ["noFuture"] },
  { anchors: ["resolve"] },
  { anchors: ["hopeless"] },
  { anchors: ["unloved", "unmissed"] },
];
