import type { AnswerBlock } from "../answer";
import type { Request } from "../request";

export interface Skill {
  readonly name: string;
  /** Returns 0 when the skill does not apply, up to 100 when it certainly does. */
  readonly scoreRequest: (request: Request) => number;
  /** Returns whether the request has the inputs to answer on the intent model's evidence alone. */
  readonly canAnswer?: (request: Request) => boolean;
  /** Returns null to pass the request to the skill with the next highest score. */
  readonly answerRequest: (
    request: Request,
  ) => AnswerBlock[] | null | Promise<AnswerBlock[] | null>;
}
