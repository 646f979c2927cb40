import { createTextBlock } from "../answer";
import { createNamedLexicon } from "../language/lexicon";
import { isInsideSpans } from "../language/tokens";
import { listSuggestions } from "../suggestions";
import type { Skill } from "./skill";

const findReactions = createNamedLexicon({
  thanks: `thanks, thank you|u, thx, thanku, ok, okay, cool, great, perfect, nice, got it, amen, bye, good night,
    धन्यवाद, शुक्रिया, हुन्छ, हस, ठीक छ|है, dhanyabad, dhanyavad, shukriya, huncha, thik|theek cha|hai|xa`,
  complaint: `thats wrong, not what i asked|meant|wanted, wrong answer, not helpful, you misunderstood`,
  filler: `so|very much, a lot, thats, धेरै, बहुत, dherai, bahut`,
});

/** Answers a message that is only thanks, a goodbye or a complaint. */
export const acknowledgeUser: Skill = {
  name: "acknowledgeUser",
  scoreRequest: ({ tokens }) => {
    const reactions = findReactions(tokens, () => true);
    const isReaction =
      reactions.some(({ value }) => value !== "filler") &&
      tokens.every((_, index) => isInsideSpans(index, reactions));
    return isReaction ? 95 : 0;
  },
  answerRequest: ({ tokens, formatPhrase }) => {
    const isComplaint = findReactions(tokens, () => true).some(
      ({ value }) => value === "complaint",
    );
    return [createTextBlock(formatPhrase(isComplaint ? "askAgain" : "welcome"))];
  },
};

export const referToCloud: Skill = {
  name: "referToCloud",
  scoreRequest: ({ hasConcept, prompt }) =>
    hasConcept("translate") && /\n|: /.test(prompt.trim()) ? 99 : 0,
  answerRequest: ({ formatPhrase }) => [
    createTextBlock(formatPhrase("needsCloud")),
    { type: "link", label: formatPhrase("openSettings"), route: "/settings" },
  ],
};

export const greetUser: Skill = {
  name: "greetUser",
  scoreRequest: ({ concepts, contentTokens, tokens, hasConcept }) =>
    hasConcept("greeting") &&
    contentTokens.length === 0 &&
    tokens.every((_, index) =>
      isInsideSpans(
        index,
        concepts.filter(({ value }) => value === "greeting"),
      ),
    )
      ? 95
      : 0,
  answerRequest: ({ formatPhrase, language }) => [
    createTextBlock(formatPhrase("greeting")),
    { type: "suggestions", prompts: listSuggestions(null, language) },
  ],
};

export const askForPassage: Skill = {
  name: "askForPassage",
  scoreRequest: ({ hasConcept, contentTokens }) =>
    contentTokens.length === 0 && hasConcept("explain", "summary", "background", "related", "bible")
      ? 29
      : 0,
  answerRequest: ({ formatPhrase }) => [createTextBlock(formatPhrase("whichPassage"))],
};
