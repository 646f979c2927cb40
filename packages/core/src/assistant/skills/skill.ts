import type { AnswerBlock } from "../answer";
import type { Request } from "../request";

/** The result of a search that found nothing. `blocks` say so. */
export interface NoMatch {
  readonly isNoMatch: true;
  readonly blocks: readonly AnswerBlock[];
}

/** Null passes the request to the skill with the next highest score. */
type SkillResult = AnswerBlock[] | NoMatch | null;

export interface Skill {
  readonly name: string;
  /** Returns 0 when the skill does not apply, up to 100 when it certainly does. */
  readonly scoreRequest: (request: Request) => number;
  /** Returns whether the request has the inputs to answer on the intent model's evidence alone. */
  readonly canAnswer?: (request: Request) => boolean;
  readonly answerRequest: (request: Request) => SkillResult | Promise<SkillResult>;
}
