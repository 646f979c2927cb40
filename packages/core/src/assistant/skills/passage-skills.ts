import { getBook, getBookName } from "../../bible/books";
import { readPassage } from "../../bible/passage";
import { createReference, formatReference, type Reference } from "../../bible/reference";
import { type AnswerBlock, createTextBlock } from "../answer";
import { AMBIGUOUS_BOOKS } from "../language/book-mentions";
import { listCitedReferences } from "../language/citations";
import type { Request } from "../request";
import { listFrequentNames, outlineBook } from "./book-outline";
import {
  decodeReferences,
  describeUnresolved,
  getEnglishBible,
  linkPassages,
  quotePassage,
} from "./scripture-blocks";
import type { Skill } from "./skill";
import {
  createOutlineBlocks,
  describeBook,
  excerptNotes,
  noteEnglishSources,
  summarizeChapter,
} from "./study-blocks";
import { defineTerm } from "./find-topic";

const MAX_READ_VERSES = 20;
const MAX_SUMMARIZED_CHAPTERS = 5;

/** A passage on the screen counts for less, unless the prompt points at it: "this verse". */
export function scorePassageRequest(request: Request, score: number): number {
  const { passageOrigin, hasConcept, contentTokens } = request;
  if (!passageOrigin) return 0;
  const isReferredTo = contentTokens.length === 0 && hasConcept("bible", "chapter");
  return passageOrigin === "citation" || isReferredTo ? score : score - 10;
}

/** Returns the prompt and the start of the passage, whose words select the excerpts. */
async function getFocusText(request: Request, passage: Reference): Promise<string> {
  const verses = passage.verse === null ? [] : await readPassage(getEnglishBible(request), passage);
  const quotedVerses = verses.length <= 3 ? verses : [];
  return [...request.contentTokens, ...quotedVerses].map(({ text }) => text).join(" ");
}

async function concatBlocks(
  parts: (AnswerBlock[] | Promise<AnswerBlock[]>)[],
): Promise<AnswerBlock[]> {
  return (await Promise.all(parts)).flat();
}

export const reportUnresolvedReference: Skill = {
  name: "reportUnresolvedReference",
  scoreRequest: ({ citations, hasConcept }) => {
    if (citations.length === 0 || citations.some(({ exists }) => exists)) return 0;
    // "Meeting 10:30" looks like an unknown book, so a clearer request wins.
    return citations[0]!.reference || hasConcept("bible", "read", "explain") ? 96 : 64;
  },
  answerRequest: (request) =>
    request.citations.flatMap((citation) => {
      const { reference } = citation;
      const nearestChapters = reference
        ? [
            createReference(
              reference.book,
              Math.max(1, Math.min(reference.chapter, getBook(reference.book).verseCounts.length)),
            ),
          ]
        : [];
      return [describeUnresolved(request, citation), ...linkPassages(nearestChapters)];
    }),
};

export const showPassage: Skill = {
  name: "showPassage",
  scoreRequest: ({ passageOrigin, contentTokens, hasConcept }) =>
    passageOrigin === "citation" &&
    (hasConcept("read", "play") ||
      (contentTokens.length === 0 && !hasConcept("why", "about", "define", "how")))
      ? 62
      : 0,
  answerRequest: async (request) => {
    const references = listCitedReferences(request.citations);
    const language = request.hasConcept("nepali")
      ? "ne"
      : request.hasConcept("english")
        ? "en"
        : request.language;
    const namedBibles = request.userData.bibles.filter(({ translation }) =>
      request.tokens.some(({ term }) => term === translation.abbreviation.toLowerCase()),
    );
    const userData = { ...request.userData, bibles: [...namedBibles, ...request.userData.bibles] };
    return concatBlocks([
      ...references.map((reference) =>
        quotePassage({ ...request, language, userData }, reference, MAX_READ_VERSES),
      ),
      linkPassages(
        references.filter(
          ({ verse, endVerse }) => verse === null || endVerse! - verse >= MAX_READ_VERSES,
        ),
      ),
    ]);
  },
};

export const explainPassage: Skill = {
  name: "explainPassage",
  canAnswer: ({ passage }) => passage !== null,
  scoreRequest: (request) => {
    if (request.hasConcept("explain", "apply")) return scorePassageRequest(request, 72);
    if (request.passageOrigin === "citation") return 58;
    if (!request.passage || request.hasConcept("offTopic")) return 0;
    return request.hasConcept("why", "define", "this") ? 43 : 33;
  },
  answerRequest: async (request) => {
    const passage = request.passage!;
    const focusText = await getFocusText(request, passage);
    const isApplication = request.hasConcept("apply");
    const isFactual = request.hasConcept("why", "define") && !request.hasConcept("explain");
    const definition = isFactual ? await defineTerm(request) : [];
    const comparedPassage = listCitedReferences(request.citations)[1];
    return concatBlocks([
      passage.verse === null ? linkPassages([passage]) : quotePassage(request, passage),
      summarizeChapter(request, passage.book, passage.chapter),
      noteEnglishSources(request),
      definition,
      excerptNotes(request, "tyndale", passage, focusText),
      excerptNotes(request, "biblica", passage, focusText),
      excerptNotes(request, "henry", passage, focusText),
      isFactual && definition.length === 0
        ? describeBook(request, passage.book, ["author", "setting"])
        : [],
      ...(comparedPassage
        ? [
            quotePassage(request, comparedPassage),
            excerptNotes(request, "tyndale", comparedPassage, focusText),
          ]
        : []),
      isApplication ? [createTextBlock(request.formatPhrase("applyQuestions"))] : [],
    ]);
  },
};

async function readPsalmTitle(request: Request, psalm: Reference): Promise<AnswerBlock[]> {
  const bible = getEnglishBible(request);
  const title = (await bible.readChapter(psalm))[0]?.title;
  return title ? [{ type: "text", text: title, credit: bible.translation.name }] : [];
}

export const giveBackground: Skill = {
  name: "giveBackground",
  canAnswer: ({ passage, books }) => passage !== null || books.length > 0,
  scoreRequest: (request) => {
    if (!request.hasConcept("background"))
      return request.books.length > 0 &&
        request.hasConcept("why") &&
        request.hasConcept("past") &&
        !request.hasConcept("offTopic")
        ? 17
        : 0;
    return request.books.length > 0 ? 74 : scorePassageRequest(request, 76);
  },
  answerRequest: async (request) => {
    const { books, passageOrigin, language } = request;
    const book =
      passageOrigin === "citation" ? request.passage!.book : (books[0] ?? request.passage!.book);
    const passage = request.passage?.book === book ? request.passage : null;
    const opening = passage ?? createReference(book, 1);
    const focusText = passage ? await getFocusText(request, passage) : "";
    return concatBlocks([
      passage?.verse
        ? quotePassage(request, passage)
        : [
            createTextBlock(
              passage ? formatReference(passage, language) : getBookName(book, language),
            ),
          ],
      book === "PSA" && passage ? readPsalmTitle(request, passage) : [],
      passage ? summarizeChapter(request, book, passage.chapter) : [],
      noteEnglishSources(request),
      passage ? excerptNotes(request, "tyndale", passage, focusText, 2) : [],
      describeBook(request, book, ["author", "date", "setting", "audience", "overview"]),
      passage ? [] : describeBook(request, book, ["purpose"]),
      passage ? [] : summarizeChapter(request, book, 1),
      linkPassages([createReference(book, opening.chapter)]),
    ]);
  },
};

export const summarizePassage: Skill = {
  name: "summarizePassage",
  canAnswer: ({ passage }) => passage !== null,
  scoreRequest: (request) => {
    const { hasConcept, passage, passageOrigin, contentTokens } = request;
    const isOneVerse =
      Boolean(passage?.verse) && passage?.verse === passage?.endVerse && !hasConcept("chapter");
    if (hasConcept("summary")) return isOneVerse ? 0 : scorePassageRequest(request, 77);
    const isChapter =
      hasConcept("chapter") || (passageOrigin === "citation" && passage?.verse === null);
    const asksForGist =
      hasConcept("overview", "outline") || (hasConcept("about") && contentTokens.length === 0);
    if (isChapter && asksForGist) return scorePassageRequest(request, 77);
    // A question about a whole chapter with no topic of its own asks what is in it.
    const isOpenQuestion =
      passage?.verse === null &&
      contentTokens.length === 0 &&
      hasConcept("what", "short") &&
      !hasConcept("read", "bible");
    return isOpenQuestion ? scorePassageRequest(request, 63) : 0;
  },
  answerRequest: async (request) => {
    const passage = request.passage!;
    const { book, chapter, endChapter } = passage;
    const chapterCount = Math.min(MAX_SUMMARIZED_CHAPTERS, endChapter - chapter + 1);
    const related = await request.sources.study.getCrossReferences(passage, 3);
    const outline =
      chapterCount === 1 ? await request.sources.study.getChapterOutline(book, chapter) : undefined;
    return concatBlocks([
      ...Array.from({ length: chapterCount }, (_, offset) =>
        summarizeChapter(request, book, chapter + offset),
      ),
      createOutlineBlocks(outline),
      linkPassages([passage, ...decodeReferences(related?.references)]),
    ]);
  },
};

export const describeWholeBook: Skill = {
  name: "describeWholeBook",
  canAnswer: ({ books, hasConcept }) => books.length > 0 && !hasConcept("offTopic"),
  scoreRequest: ({
    books,
    passage,
    passageOrigin,
    hasConcept,
    concepts,
    contentTokens,
    themes,
  }) => {
    const isAsked = hasConcept("overview", "outline", "summary");
    if (books.length === 0 || passageOrigin === "citation") {
      if (!passage) return 0;
      if (hasConcept("book") && (isAsked || hasConcept("about", "explain"))) return 79;
      return hasConcept("overview", "outline") ? 60 : 0;
    }
    if (hasConcept("offTopic") && AMBIGUOUS_BOOKS.includes(books[0]!)) return 0;
    if (isAsked && passageOrigin !== "name") return 79;
    const fallbackScore = hasConcept("offTopic") || AMBIGUOUS_BOOKS.includes(books[0]!) ? 0 : 16;
    if (themes.length > 0 || contentTokens.length > 2)
      return hasConcept("about") && hasConcept("define") && !hasConcept("bible", "offTopic")
        ? 41
        : fallbackScore;
    if (hasConcept("about", "book", "explain")) return 63;
    if (hasConcept("define", "read", "study") && !hasConcept("why")) return 41;
    return concepts.length === 0 && contentTokens.length === 1 ? 36 : fallbackScore;
  },
  answerRequest: async (request) => {
    const { language } = request;
    const book = request.books[0] ?? request.passage!.book;
    const outline = outlineBook(request, book);
    const isOutlineFirst = request.hasConcept("outline");
    return concatBlocks([
      [createTextBlock(getBookName(book, language))],
      noteEnglishSources(request),
      isOutlineFirst ? outline : [],
      describeBook(request, book, ["overview", "mainIdeas", "author", "purpose", "setting"]),
      listFrequentNames(request, book),
      isOutlineFirst ? [] : outline,
    ]);
  },
};
