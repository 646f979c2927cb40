import { decodeReference, formatReference, type Reference } from "../../bible/reference";
import { type AnswerBlock, createTextBlock } from "../answer";
import { getShortestForm, type Token } from "../language/tokens";
import type { Request } from "../request";
import { linkPassages, quotePassage, removeOverlaps } from "./scripture-blocks";
import type { Skill } from "./skill";
import { excerptNotes, noteEnglishSources, summarizeChapter } from "./study-blocks";

const MAX_QUOTED_VERSES = 12;
const MAX_ACCOUNT_COUNT = 4;
/** How section headings word what people ask, as regular expressions. */
// oxfmt-ignore
const HEADING_WORDS = new Map(Object.entries({
  5000: "five thousand", 4000: "four thousand", 12: "twelve", 10: "ten", born: "birth", die: "death|dies|hangs|stoning|beheading",
  died: "death|dies", killed: "death|kills|murder|slays", fed: "feed", disciples: "disciples|apostles", baptised: "baptism", baptized: "baptism",
  deny: "denies", converted: "conversion", tempted: "temptation", crucified: "crucifixion",
}));
const FRAME_WORD_PATTERN = /^(?:names?|happen\w*|jesus|god)$/;

/** Shows the first of `accounts`, in full or as a summary when it is long, and links them all. */
export async function presentStory(
  request: Request,
  accounts: readonly Reference[],
): Promise<AnswerBlock[]> {
  const passage = accounts[0]!;
  const { book, chapter, endChapter, verse, endVerse } = passage;
  const isShort = chapter === endChapter && verse !== null && endVerse! - verse < MAX_QUOTED_VERSES;
  const reference = formatReference(passage, request.language);
  const notes = request.hasConcept("why", "explain")
    ? await excerptNotes(request, "tyndale", passage, request.prompt)
    : [];
  return [
    createTextBlock(request.formatPhrase("storyLocation", { reference })),
    ...(await (isShort
      ? quotePassage(request, passage, MAX_QUOTED_VERSES)
      : summarizeChapter(request, book, chapter))),
    ...(notes.length > 0 ? [...noteEnglishSources(request), ...notes] : []),
    ...linkPassages(accounts.slice(Number(isShort))),
  ];
}

function createWordPattern(token: Token): RegExp {
  return new RegExp(` (?:${HEADING_WORDS.get(token.term) ?? getShortestForm(token)})`);
}

/** Returns the passages whose title has every significant word of the prompt. */
function findStories({ tokens, contentTokens, concepts, sources }: Request): Reference[] {
  const words = tokens.filter(
    (token, index) =>
      contentTokens.includes(token) ||
      HEADING_WORDS.has(token.term) ||
      concepts.some(({ value, start }) => value === "faith" && start === index),
  );
  // Many headings of the Gospels leave out that they are about Jesus.
  for (const query of [words, words.filter(({ term }) => !FRAME_WORD_PATTERN.test(term))]) {
    if (query.length < 2 || !query.every(({ term }) => /^\w+$/.test(term))) continue;
    const patterns = query.map(createWordPattern);
    const rows = sources.passageTitles.filter(([, nameKey]) =>
      patterns.every((pattern) => pattern.test(nameKey)),
    );
    if (rows.length > 0)
      return removeOverlaps(rows.map(([code]) => decodeReference(code)!)).slice(
        0,
        MAX_ACCOUNT_COUNT,
      );
  }
  return [];
}

/** Answers "where did Jesus feed the 5000" from the titles of the Bible's sections. */
export const findBibleStory: Skill = {
  name: "findBibleStory",
  scoreRequest: ({ hasConcept, passageOrigin, themes, prompt }) => {
    const isAboutOtherSubject =
      passageOrigin === "citation" ||
      passageOrigin === "name" ||
      (themes.length > 0 && /\bwhy\b/i.test(prompt)) ||
      hasConcept("this", "speaker", "song", "offTopic", "background", "debate");
    const isEventQuestion = hasConcept("past")
      ? hasConcept("why", "question", "locate", "summary")
      : themes.length === 0 && hasConcept("faith") && !hasConcept("bible");
    if (isAboutOtherSubject || !isEventQuestion) return 0;
    return passageOrigin === "subject" ? 40 : 72;
  },
  answerRequest: (request) => {
    const accounts = findStories(request);
    return accounts.length > 0 ? presentStory(request, accounts) : null;
  },
};
