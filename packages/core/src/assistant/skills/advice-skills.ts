import { INSTRUMENTS } from "../../music/instruments";
import { type AnswerBlock, createTextBlock } from "../answer";
import { rankMatches } from "../language/lexicon";
import { isInsideSpans } from "../language/tokens";
import { drawChords } from "./chord-blocks";
import { RUNNER_UP_FRACTION } from "./help-skills";
import type { Skill } from "./skill";

export const adviseMusician: Skill = {
  name: "adviseMusician",
  canAnswer: ({ findBestMatch, sources }) =>
    findBestMatch(sources.findMusicArticlesByTopic) !== null,
  scoreRequest: ({
    findBestMatch,
    sources,
    hasConcept,
    passageOrigin,
    quantities,
    likelySkill,
    themes,
  }) => {
    if (passageOrigin === "citation" || hasConcept("offTopic")) return 0;
    const isMusical = hasConcept("musician", "song", "play", "chord", ...INSTRUMENTS);
    if (!isMusical && (likelySkill === "decline" || likelySkill === "findPassagesByTopic"))
      return 0;
    const match = findBestMatch(sources.findMusicArticles);
    if (!match) {
      const topicWeight = findBestMatch(sources.findMusicArticlesByTopic)?.weight ?? 0;
      if (topicWeight === 0 || !isMusical || hasConcept("bible", "app")) return 0;
      if (themes.some(({ value }) => value.isFeeling) && likelySkill !== "adviseMusician") return 0;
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
