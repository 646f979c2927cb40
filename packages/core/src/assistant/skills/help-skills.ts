import { type AnswerBlock, createTextBlock } from "../answer";
import type { Token } from "../language/tokens";
import type { Request } from "../request";
import type { Skill } from "./skill";

const HELP_SCORES = { confident: 16, plausible: 7 };
/** A second article is shown when it scores at least this fraction of the first. */
export const RUNNER_UP_FRACTION = 0.75;

/** Counts the content words that name a help article. Zero unless they are at least half of them. */
function countNamingWords(
  { contentTokens, themes }: Request,
  namingTokens: readonly Token[],
): number {
  const count = contentTokens.filter((token) => namingTokens.includes(token)).length;
  return themes.length === 0 && count >= contentTokens.length / 2 ? count : 0;
}

/** Returns whether several words, and most content words, describe the best help article. */
function isArticleDescribed(
  { contentTokens }: Request,
  describingTokens: readonly Token[],
): boolean {
  const count = contentTokens.filter((token) => describingTokens.includes(token)).length;
  return describingTokens.length > 1 && count > 0 && count >= contentTokens.length / 2;
}

function isStatementOfFeeling({ hasConcept, themes }: Request): boolean {
  return !hasConcept("how", "trouble") && themes.some(({ value }) => value.isFeeling);
}

export const explainApp: Skill = {
  name: "explainApp",
  canAnswer: (request) => {
    const { sources, tokens } = request;
    const [best] = sources.rankHelpTopics(tokens, sources.isKnownWord).topics;
    return (best?.score ?? 0) >= HELP_SCORES.plausible && !isStatementOfFeeling(request);
  },
  scoreRequest: (request) => {
    const { sources, tokens, hasConcept, chords, passageOrigin, contentTokens } = request;
    const { topics, featureWeight, isTitleMatch, namingTokens, describingTokens } =
      sources.rankHelpTopics(tokens, sources.isKnownWord);
    const helpScore = topics[0]?.score ?? 0;
    if (helpScore === 0 || (hasConcept("offTopic") && featureWeight === 0)) return 0;
    const isDescribed = isArticleDescribed(request, describingTokens);
    if (
      request.likelySkill === "decline" &&
      featureWeight === 0 &&
      !isDescribed &&
      !isTitleMatch &&
      !contentTokens.every((token) => namingTokens.includes(token))
    )
      return 0;
    const isQuestion = hasConcept("how", "trouble");
    if (isTitleMatch && hasConcept("how") && chords.length === 0) return 91;
    if (featureWeight > 0) {
      const isAboutPassage = passageOrigin === "citation" && (!isQuestion || hasConcept("explain"));
      if (chords.length > 0 || isAboutPassage) return 49;
      // A worry about "scan results" is not about importing a scan.
      const isIncidental =
        hasConcept("bible") || (featureWeight === 1 && request.likelySkill !== "explainApp");
      if (isIncidental && isStatementOfFeeling(request)) return 0;
      if (hasConcept("possess") && !isQuestion) return 49;
      return isQuestion || hasConcept("app") || request.quantities.songCount !== null
        ? 87
        : featureWeight > 1
          ? 71
          : 64;
    }
    const namingCount = countNamingWords(request, namingTokens);
    if (namingCount > 0 && !hasConcept("app", "bible", "explain")) {
      const isFullyNamed = namingCount === contentTokens.length;
      if (isQuestion && isFullyNamed) return 66;
      if (isQuestion && !hasConcept("locate")) return 51;
      if (namingCount === tokens.length) return 34;
    }
    if (isDescribed && request.themes.length === 0 && !hasConcept("explain"))
      return (hasConcept("app") && isQuestion) || describingTokens.length > 2 ? 70 : 54;
    if (helpScore < HELP_SCORES.plausible) return hasConcept("app") && isQuestion ? 21 : 0;
    if (hasConcept("app")) return isQuestion ? 70 : 45;
    return isQuestion && helpScore >= HELP_SCORES.confident ? 51 : 0;
  },
  answerRequest: (request) => {
    const { sources, tokens, language, formatPhrase } = request;
    const { topics, featureWeight, isTitleMatch, namingTokens, describingTokens } =
      sources.rankHelpTopics(tokens, sources.isKnownWord);
    const bestScore = topics[0]!.score;
    const isUnsure =
      !isTitleMatch &&
      featureWeight + countNamingWords(request, namingTokens) === 0 &&
      !isArticleDescribed(request, describingTokens) &&
      bestScore < HELP_SCORES.confident;
    return [
      ...(isUnsure ? [createTextBlock(formatPhrase("nearestHelp"))] : []),
      ...topics
        .slice(0, 2)
        .filter(({ score }) => score >= bestScore * RUNNER_UP_FRACTION)
        .flatMap(({ topic: { title, body, route } }): AnswerBlock[] => [
          createTextBlock(body[language]),
          { type: "link", label: title[language], route },
        ]),
    ];
  },
};
