import type { Request } from "../request";
import type { Skill } from "../skills/skill";
import { SKILLS } from "../skills/skills";
import { sortByScore } from "../sort-by-score";

interface RankedSkill {
  readonly skill: Skill;
  /** The score of the skill's own rules, without the intent model's bonus. */
  readonly score: number;
}

/** What a probability of 1 adds to a skill's score, with and without a rule that scores STRONG_SCORE. */
const INTENT_BONUSES = { withStrongRule: 12, withoutStrongRule: 45 };
const STRONG_SCORE = 72;
/** The least base score of the skill that the intent model finds likely. */
const LIKELY_SKILL_SCORE = 36;
/** A request this probably unrelated gets no answer from a skill that scores GUESS_SCORE or less. */
const UNRELATED_PROBABILITY = 0.8;
const GUESS_SCORE = 22;

/** Orders the skills that apply by their rules' scores and the intent model's probabilities. */
export function rankSkills(request: Request): RankedSkill[] {
  const isLikely = (skill: Skill): boolean =>
    skill.name === request.likelySkill && Boolean(skill.canAnswer?.(request));
  const candidates = SKILLS.map((skill) => ({ skill, score: skill.scoreRequest(request) }));
  const bonus = candidates.some(({ score }) => score >= STRONG_SCORE)
    ? INTENT_BONUSES.withStrongRule
    : INTENT_BONUSES.withoutStrongRule;
  const isUnrelated = (request.skillProbabilities.get("decline") ?? 0) >= UNRELATED_PROBABILITY;
  return sortByScore(
    candidates.filter(
      ({ skill, score }) => score > (isUnrelated ? GUESS_SCORE : 0) || isLikely(skill),
    ),
    ({ skill, score }) =>
      Math.max(score, isLikely(skill) ? LIKELY_SKILL_SCORE : 0) +
      // A skill without examples is found by exact evidence, so its score stands in.
      bonus * (request.skillProbabilities.get(skill.name) ?? (score / 100) ** 2),
  );
}
