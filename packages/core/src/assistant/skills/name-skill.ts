import type { Bible } from "../../bible/bible";
import { isSameChapter } from "../../bible/books";
import { readVerse } from "../../bible/passage";
import { createVerseReference, type Reference } from "../../bible/reference";
import { type AnswerBlock, createTextBlock } from "../answer";
import { createNamedLexicon } from "../language/lexicon";
import type { Token } from "../language/tokens";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { decodeReferences, getEnglishBible, listPassages } from "./scripture-blocks";
import type { Skill } from "./skill";
import { describeKeyTerm, summarizeChapter } from "./study-blocks";

interface BibleName {
  readonly name: string;
  /** The verses that have the name, those of the chapter with the most first. */
  readonly references: readonly Reference[];
}

const MAX_CANDIDATE_WORDS = 6;
const MAX_NAME_COUNT = 2;
const SAMPLED_VERSE_COUNT = 4;
const MAX_RANKED_VERSES = 60;

/** The study data is indexed by English names. */
// oxfmt-ignore
const findEnglishNames = createNamedLexicon({
  aaron: "हारून", abraham: "अब्राहाम, अब्राहम, इब्राहीम", adam: "आदम", david: "दाऊद, dawood, daud", elijah: "एलिया, एलिय्याह", elisha: "एलीशा",
  eve: "हव्वा", gideon: "गिदोन", goliath: "गोल्यत, गोलियत", isaac: "इसहाक", jacob: "याकूब", jerusalem: "यरूशलेम", joseph: "योसेफ, यूसुफ",
  lazarus: "लाजरस, लाजर", mary: "मरियम", moses: "मोशा, मूसा, mosha, musa", nicodemus: "निकोदेमस, नीकुदेमुस", noah: "नोआ, नूह", paul: "पावल, पौलुस",
  pharaoh: "फारो, फिरौन", pilate: "पिलातस, पिलातुस", samson: "शिमशोन", saul: "शाऊल", solomon: "सोलोमन, सुलैमान", zacchaeus: "जखायस, जक्कई",
});

/** Decides by the first of `verseIds` that has `name` inside a sentence. Each one may read a book. */
async function isProperNoun(
  name: string,
  bible: Bible,
  verseIds: readonly number[],
): Promise<boolean> {
  for (const verseId of verseIds.slice(0, SAMPLED_VERSE_COUNT)) {
    const text = (await readVerse(bible, verseId))?.text ?? "";
    if (text.includes(` ${name.toLowerCase()}`)) return false;
    if (new RegExp(`[a-z,] ${name}\\b`).test(text)) return true;
  }
  return false;
}

async function findBibleName(request: Request, token: Token): Promise<BibleName | null> {
  const term = findEnglishNames([token], request.sources.isKnownWord)[0]?.value ?? token.term;
  if (!/^[a-z]{3,}$/.test(term)) return null;
  const bible = getEnglishBible(request);
  const verseIds = (await request.sources.searchBible(bible, term)).verseIds.slice(
    0,
    MAX_RANKED_VERSES,
  );
  const name = term.charAt(0).toUpperCase() + term.slice(1);
  if (!(await isProperNoun(name, bible, verseIds))) return null;
  const references = [...verseIds].sort((left, right) => left - right).map(createVerseReference);
  const countInChapter = (reference: Reference): number =>
    references.filter((other) => isSameChapter(other, reference)).length;
  return { name, references: sortByScore(references, countInChapter) };
}

async function describeName(
  request: Request,
  { name, references }: BibleName,
): Promise<AnswerBlock[]> {
  const entry = await request.sources.study.findKeyTerm(name, request.language);
  const topic = await request.sources.study.findTopic(name);
  const keyPassages =
    topic?.source === "openBible" ? decodeReferences(topic.references.slice(0, 2)) : [];
  const { book, chapter } = references[0]!;
  const description = entry
    ? [describeKeyTerm(entry)]
    : await summarizeChapter(request, book, chapter);
  return [
    ...description,
    createTextBlock(request.formatPhrase("topicPassages", { topic: entry?.term ?? name })),
    ...(await listPassages(request, [...(entry ? keyPassages : []), ...references], 2)),
  ];
}

/** Answers from the people and places that a question names, when no other skill can. */
export const describeBibleNames: Skill = {
  name: "describeBibleNames",
  scoreRequest: ({ hasConcept, contentTokens, tokens, themes, passageOrigin }) => {
    if (contentTokens.length === 0 || hasConcept("offTopic", "musician", "chord", "app", "song"))
      return 0;
    const isBareName =
      contentTokens.length === 1 &&
      themes.length === 0 &&
      (tokens.length === 1 || (tokens.length <= 3 && hasConcept("followUp")));
    const isQuestion = hasConcept("why", "define", "question");
    if (isBareName && passageOrigin === "subject") return 72;
    if (isBareName || (isQuestion && contentTokens.length === 1)) return 34;
    const isPast = hasConcept("past") || contentTokens.some(({ term }) => term.endsWith("ed"));
    if (!isQuestion || !isPast) return 0;
    return contentTokens.length === 2 ? 24 : 18;
  },
  answerRequest: async (request) => {
    const names: BibleName[] = [];
    for (const token of request.contentTokens.slice(0, MAX_CANDIDATE_WORDS)) {
      const name = names.length < MAX_NAME_COUNT && (await findBibleName(request, token));
      if (name) names.push(name);
    }
    const descriptions = await Promise.all(names.map((name) => describeName(request, name)));
    return names.length > 0 ? descriptions.flat() : null;
  },
};
