import { getBook } from "../../bible/books";
import { formatReference, type Reference } from "../../bible/reference";
import { createTextBlock } from "../answer";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { scorePassageRequest } from "./passage-skills";
import { decodeReferences, getEnglishBible, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";

const CROSS_REFERENCE_POOL_SIZE = 40;
const GOSPELS = ["MAT", "MRK", "LUK", "JHN"];

/** Returns the parallel accounts that the section headings of `passage` list. */
async function findParallels(request: Request, passage: Reference): Promise<Reference[]> {
  const verses = await getEnglishBible(request).readChapter(passage);
  const headed = verses.filter(
    ({ heading, verse }) => heading && verse <= (passage.endVerse ?? Infinity),
  );
  const firstIndex = Math.max(
    0,
    headed.filter(({ verse }) => verse <= (passage.verse ?? 1)).length - 1,
  );
  return decodeReferences(headed.slice(firstIndex).flatMap(({ parallels = [] }) => parallels));
}

export const findRelatedPassages: Skill = {
  name: "findRelatedPassages",
  canAnswer: ({ passage }) => passage !== null,
  scoreRequest: (request) => {
    const { hasConcept } = request;
    const isAsked = hasConcept("related") || (hasConcept("bible") && hasConcept("other"));
    return isAsked ? scorePassageRequest(request, 78) : 0;
  },
  answerRequest: async (request) => {
    const { prompt, sources, formatPhrase, language } = request;
    const passage = request.passage!;
    const crossReferences = await sources.study.getCrossReferences(
      passage,
      CROSS_REFERENCE_POOL_SIZE,
    );
    const linked = decodeReferences(crossReferences?.references);
    const parallels = await findParallels(request, passage);
    const asksForParallels = /gospel|parallel|same (?:story|event)|सुसमाचार|घटना/i.test(prompt);
    const isInScope = ({ book }: Reference): boolean => {
      if (asksForParallels && GOSPELS.includes(passage.book))
        return GOSPELS.includes(book) && book !== passage.book;
      return /\bot\b/i.test(prompt)
        ? getBook(book).testament === "old"
        : request.books.includes(book);
    };
    const candidates = asksForParallels
      ? [...parallels, ...linked]
      : [...linked.slice(0, 7), ...parallels, ...linked.slice(7)];
    const reference = formatReference(passage, language);
    if (candidates.length === 0)
      return [createTextBlock(formatPhrase("noRelatedPassages", { reference }))];
    const ranked = sortByScore(candidates, (candidate) => Number(isInScope(candidate)));
    return [
      createTextBlock(formatPhrase("relatedPassages", { reference })),
      ...(await listPassages(request, ranked)),
    ];
  },
};
