import { type AnswerBlock, createTextBlock } from "../answer";
import { rankMatches } from "../language/lexicon";
import { isInsideSpans, type Token } from "../language/tokens";
import type { Request } from "../request";
import { listSuggestions } from "../suggestions";
import { drawChords } from "./chord-blocks";
import type { Skill } from "./skill";

const HELP_SCORES = { confident: 16, plausible: 7 };
/** A second article is shown when it scores at least this fraction of the first. */
const RUNNER_UP_FRACTION = 0.75;

export const adviseMusician: Skill = {
  name: "adviseMusician",
  canAnswer: ({ findBestMatch, sources }) =>
    findBestMatch(sources.findMusicArticlesByTopic) !== null,
  scoreRequest: ({ findBestMatch, sources, hasConcept, passageOrigin, quantities }) => {
    if (passageOrigin === "citation" || hasConcept("offTopic")) return 0;
    const match = findBestMatch(sources.findMusicArticles);
    if (!match) {
      const topicWeight = findBestMatch(sources.findMusicArticlesByTopic)?.weight ?? 0;
      const isMusical = hasConcept("musician", "song", "play", "chord", "guitar", "piano", "bass");
      if (topicWeight === 0 || !isMusical || hasConcept("bible", "app")) return 0;
      return hasConcept("how", "trouble") ? 53 : 30;
    }
    if (
      hasConcept("bible") &&
      !hasConcept("musician", "chord", "guitar", "piano") &&
      match.weight < 5
    )
      return 31;
    const isQuestion = hasConcept("how", "why", "define", "explain", "trouble");
    if (quantities.timeSignatures.length === 1 && !isQuestion && match.weight < 2) return 34;
    return match.weight > 1 ? 76 : isQuestion ? 67 : 57;
  },
  answerRequest: (request) => {
    const { sources, tokens, language, chords } = request;
    const findArticles = request.findBestMatch(sources.findMusicArticles)
      ? sources.findMusicArticles
      : sources.findMusicArticlesByTopic;
    const matches = rankMatches(findArticles(tokens, sources.isKnownWord));
    const articles = matches
      .slice(0, 2)
      .filter(({ weight }) => weight >= matches[0]!.weight * RUNNER_UP_FRACTION);
    const namedChords = chords.filter(({ role }) => role !== "key").map(({ chord }) => chord);
    return [
      ...articles.map(({ value }) => createTextBlock(value[language])),
      ...(namedChords.length > 0 ? [drawChords(request, namedChords)] : []),
    ];
  },
};

export const suggestPractice: Skill = {
  name: "suggestPractice",
  scoreRequest: ({ hasConcept }) =>
    hasConcept("guitar", "piano", "ukulele", "bass", "musician", "chord") && !hasConcept("offTopic")
      ? 22
      : 0,
  answerRequest: ({ formatPhrase }) => [createTextBlock(formatPhrase("generalPractice"))],
};

export const defineMusicTerm: Skill = {
  name: "defineMusicTerm",
  canAnswer: ({ findBestMatch, sources }) => findBestMatch(sources.findGlossaryTerms) !== null,
  scoreRequest: ({
    sources,
    tokens,
    contentTokens,
    hasConcept,
    passageOrigin,
    themes,
    songMentions,
  }) => {
    if (passageOrigin === "citation" || hasConcept("offTopic", "faith") || songMentions.length > 0)
      return 0;
    const matches = sources.findGlossaryTerms(tokens, sources.isKnownWord);
    if (matches.length === 0) return 0;
    const unmatchedCount = contentTokens.filter(
      (token) => !isInsideSpans(tokens.indexOf(token), matches),
    ).length;
    const isAsked = hasConcept("define", "explain", "compare");
    if (hasConcept("bible") || themes.length > 0) return isAsked && unmatchedCount === 0 ? 19 : 0;
    if (unmatchedCount === 0) return isAsked ? 58 : 28;
    return hasConcept("musician", "chord", "guitar", "piano", "key", "note") ? 28 : 0;
  },
  answerRequest: ({ sources, tokens, language, hasConcept }) =>
    rankMatches(sources.findGlossaryTerms(tokens, sources.isKnownWord))
      .slice(0, hasConcept("compare") ? 3 : 2)
      .flatMap(({ value: { id, title, body } }): AnswerBlock[] => [
        createTextBlock(`${title[language]}: ${body[language]}`),
        { type: "link", label: title[language], route: `/glossary?term=${id}` },
      ]),
};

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

export const explainApp: Skill = {
  name: "explainApp",
  canAnswer: ({ sources, tokens }) =>
    (sources.rankHelpTopics(tokens, sources.isKnownWord).topics[0]?.score ?? 0) >=
    HELP_SCORES.plausible,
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
      if (chords.length > 0 || (passageOrigin === "citation" && !isQuestion)) return 49;
      return isQuestion || hasConcept("app") ? 87 : featureWeight > 1 ? 71 : 64;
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
    const { topics, featureWeight, namingTokens, describingTokens } = sources.rankHelpTopics(
      tokens,
      sources.isKnownWord,
    );
    const bestScore = topics[0]!.score;
    const isUnsure =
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
