import { type AnswerBlock, createTextBlock } from "../answer";
import { type Article, splitReferenceList } from "../knowledge";
import type { Request } from "../request";
import { decodeReferences, linkPassages, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";

export const compareViews: Skill = {
  name: "compareViews",
  scoreRequest: ({ findBestMatch, sources, hasConcept, passageOrigin }) => {
    if (!findBestMatch(sources.findDoctrines) || hasConcept("offTopic")) return 0;
    return hasConcept("debate") ? 88 : passageOrigin === "citation" ? 71 : 73;
  },
  answerRequest: ({ findBestMatch, sources, language, formatPhrase }) => [
    createTextBlock(formatPhrase("viewsDiffer")),
    ...findBestMatch(sources.findDoctrines)!.value.views.flatMap((view) => [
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
