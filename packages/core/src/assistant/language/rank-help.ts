import type { HelpTopic } from "../../help/help-topic";
import { splitSearchTerms } from "../../search/fold-text";
import { memoizeByText } from "../../text/memoize";
import type { Knowledge } from "../knowledge";
import { findAppFeatures } from "./app-features";
import { isFunctionWord } from "./function-words";
import { rankMatches } from "./lexicon";
import { getShortestForm, listForms, normalizeTerm, type Token } from "./tokens";

interface HelpRanking {
  /** Best first. */
  readonly topics: readonly { readonly topic: HelpTopic; readonly score: number }[];
  /** The lexicon weight of the feature that the prompt names most clearly, or 0. */
  readonly featureWeight: number;
  /** True when every meaningful word of the prompt is in the first topic's title. */
  readonly isTitleMatch: boolean;
  /** The prompt's words that are in the first topic's title or keywords. */
  readonly namingTokens: readonly Token[];
  /** The meaningful words that are in its title, keywords or everyday words. */
  readonly describingTokens: readonly Token[];
}

export type HelpRanker = (
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
) => HelpRanking;

const FIELD_WEIGHTS = { title: 3, keywords: 2.5, everyday: 2.2, body: 1 };
const FEATURE_TERM_WEIGHT = 1.5;

const getStem = memoizeByText((word) =>
  getShortestForm({ forms: listForms(normalizeTerm(word)) }).replace(/e$/, ""),
);

/** Ranks help topics for a whole question. Unlike the help screen's search, any word may match. */
export function createHelpRanker(
  topics: readonly HelpTopic[],
  helpWords: Knowledge["helpWords"] = {},
): HelpRanker {
  const weightsByStem = new Map<string, Map<HelpTopic, number>>();
  for (const topic of topics) {
    const fields = { ...topic, everyday: [helpWords[topic.id] ?? ""] };
    // In ascending weight, so that a word keeps the weight of its strongest field.
    for (const field of ["body", "everyday", "keywords", "title"] as const) {
      for (const stem of splitSearchTerms(Object.values(fields[field]).join(" ")).map(getStem)) {
        const weights = weightsByStem.get(stem) ?? new Map<HelpTopic, number>();
        weightsByStem.set(stem, weights.set(topic, FIELD_WEIGHTS[field]));
      }
    }
  }

  return (tokens, isKnownWord) => {
    const features = rankMatches(findAppFeatures(tokens, isKnownWord));
    const queryWeights = new Map<string, number>();
    for (const token of tokens)
      if (!isFunctionWord(token)) queryWeights.set(getStem(token.term), 1);
    const promptStems = [...queryWeights.keys()];
    const titledTopics = topics.filter(
      (topic) =>
        promptStems.length > 1 &&
        promptStems.every((stem) => weightsByStem.get(stem)?.get(topic) === FIELD_WEIGHTS.title),
    );
    for (const word of titledTopics.length > 0
      ? []
      : features.flatMap(({ value }) => value.split(" ")))
      queryWeights.set(getStem(word), FEATURE_TERM_WEIGHT);

    const scores = new Map<HelpTopic, number>();
    for (const [stem, queryWeight] of queryWeights) {
      const weights = weightsByStem.get(stem) ?? new Map<HelpTopic, number>();
      const rarity = Math.log(1 + topics.length / weights.size);
      for (const [topic, weight] of weights)
        scores.set(topic, (scores.get(topic) ?? 0) + queryWeight * weight * rarity);
    }
    const rankedTopics = [...scores]
      .map(([topic, score]) => ({ topic, score }))
      .sort((left, right) => right.score - left.score);
    const bestTopic = rankedTopics[0]?.topic;
    const getBestWeight = ({ term }: Token): number =>
      (bestTopic && weightsByStem.get(getStem(term))?.get(bestTopic)) ?? 0;
    return {
      topics: rankedTopics,
      namingTokens: tokens.filter((token) => getBestWeight(token) >= FIELD_WEIGHTS.keywords),
      describingTokens: tokens.filter(
        (token) => !isFunctionWord(token) && getBestWeight(token) >= FIELD_WEIGHTS.everyday,
      ),
      featureWeight: features[0]?.weight ?? 0,
      isTitleMatch: titledTopics.length > 0,
    };
  };
}
