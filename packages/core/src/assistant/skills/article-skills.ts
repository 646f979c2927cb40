import { type AnswerBlock, createTextBlock } from "../answer";
import { type Article, splitReferenceList } from "../knowledge";
import { createTermSet } from "../language/tokens";
import type { Request } from "../request";
import { decodeReferences, linkPassages, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";

const CHURCH_WORDS = createTermSet(`church pastor elder worship saved baptism baptised baptized
  मण्डली कलीसिया चर्च विश्वासी पास्टर mandali kalisiya biswasi bishwasi vishwasi masihi`);
const YES_NO_OPENERS = createTermSet(
  "is are was were do does did can should must will may am के क्या kya",
);

/** Scores a prompt that names the topic of a doctrine without the usual words of the dispute. */
function scoreDoctrineTopic(request: Request): number {
  const { findBestMatch, sources, hasConcept, likelySkill, tokens, contentTokens } = request;
  const match = findBestMatch(sources.findDoctrinesByTopic);
  // A question about "this" or about the past is about the open passage.
  if (!match || (request.passage && hasConcept("this", "past") && !hasConcept("speaker"))) return 0;
  if (hasConcept("dispute") && likelySkill !== "adviseMusician") return 80;
  const isReligious =
    hasConcept("faith", "bible") ||
    tokens.some(({ forms }) => forms.some((form) => CHURCH_WORDS.has(form)));
  if (!isReligious && match.weight * 3 < contentTokens.length) return 0;
  if (likelySkill === "compareViews") return 80;
  if (likelySkill === "decline" || hasConcept("song", "app")) return 0;
  if (likelySkill === "findPassagesByTopic" && request.themes.length > 0) return 0;
  return hasConcept("debate") || (isReligious && YES_NO_OPENERS.has(tokens[0]!.term)) ? 52 : 0;
}

export const compareViews: Skill = {
  name: "compareViews",
  scoreRequest: (request) => {
    const { findBestMatch, sources, hasConcept, passageOrigin, likelySkill } = request;
    if (hasConcept("offTopic", "key", "capo", "chord") && likelySkill !== "compareViews") return 0;
    if (!findBestMatch(sources.findDoctrines)) return scoreDoctrineTopic(request);
    return hasConcept("debate") ? 88 : passageOrigin === "citation" ? 71 : 73;
  },
  answerRequest: ({ findBestMatch, sources, language, formatPhrase }) => [
    createTextBlock(formatPhrase("viewsDiffer")),
    ...(findBestMatch(sources.findDoctrines) ??
      findBestMatch(sources.findDoctrinesByTopic))!.value.views.flatMap((view) => [
      createTextBlock(view[language]),
      ...linkPassages(decodeReferences(splitReferenceList(view.references))),
    ]),
    createTextBlock(formatPhrase("askYourChurch")),
  ],
};

async function presentArticle(request: Request, article: Article): Promise<AnswerBlock[]> {
  const references = decodeReferences(splitReferenceList(article.references));
  return [
    createTextBlock(article[request.language]),
    ...(await listPassages(request, references, 1)),
  ];
}

export const correctSaying: Skill = {
  name: "correctSaying",
  scoreRequest: ({ findBestMatch, sources }) => (findBestMatch(sources.findSayings) ? 90 : 0),
  answerRequest: async (request) => [
    createTextBlock(request.formatPhrase("notAVerse")),
    ...(await presentArticle(request, request.findBestMatch(request.sources.findSayings)!.value)),
  ],
};

export const explainLyricTerm: Skill = {
  name: "explainLyricTerm",
  scoreRequest: ({ findBestMatch, sources, hasConcept, songMentions }) =>
    findBestMatch(sources.findLyricTerms) && hasConcept("define", "explain") && !hasConcept("lyric")
      ? 84 - 10 * songMentions.length
      : 0,
  answerRequest: (request) =>
    presentArticle(request, request.findBestMatch(request.sources.findLyricTerms)!.value),
};
