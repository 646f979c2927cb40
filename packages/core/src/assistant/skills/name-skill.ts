import { STUDY_SOURCE_NAMES } from "../../study/study-sources";
import type { AnswerBlock } from "../answer";
import type { Token } from "../language/tokens";
import type { Request } from "../request";
import { listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";
import { selectExcerpt } from "./study-blocks";
import { findWording } from "./topic-skills";

const MAX_CANDIDATE_WORDS = 6;
const MAX_NAME_COUNT = 2;

/** Returns the dictionary entry for `token` if it is a proper noun, which is never in lower case. */
async function describeName(request: Request, { term }: Token): Promise<AnswerBlock | null> {
  const { study } = request.sources;
  const englishEntry = await study.findKeyTerm(term, "en");
  if (!englishEntry || englishEntry.text.includes(` ${term}`)) return null;
  const entry = (await study.findKeyTerm(term, request.language)) ?? englishEntry;
  return {
    type: "text",
    text: `${entry.term}: ${selectExcerpt(entry.text)}`,
    credit: STUDY_SOURCE_NAMES[entry.source],
  };
}

/** Answers a question about the past from the people and places that it names, as a last resort. */
export const describeBibleNames: Skill = {
  name: "describeBibleNames",
  scoreRequest: ({ hasConcept, contentTokens }) =>
    contentTokens.length > 0 &&
    hasConcept("past") &&
    hasConcept("why", "define", "question") &&
    !hasConcept("offTopic", "musician", "chord", "app")
      ? 18
      : 0,
  answerRequest: async (request) => {
    const names: { term: string; block: AnswerBlock }[] = [];
    for (const token of request.contentTokens.slice(0, MAX_CANDIDATE_WORDS)) {
      const block = names.length < MAX_NAME_COUNT && (await describeName(request, token));
      if (block) names.push({ term: token.term, block });
    }
    if (names.length === 0) return null;
    const { references } = await findWording(request, names.map(({ term }) => term).join(" "));
    return [...names.map(({ block }) => block), ...(await listPassages(request, references, 1))];
  },
};
