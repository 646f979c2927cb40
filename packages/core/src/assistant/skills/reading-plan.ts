import { type BookCode, getBook, getBookName } from "../../bible/books";
import {
  createReference,
  decodeReference,
  encodeReference,
  formatReference,
  localizeDigits,
  type Reference,
} from "../../bible/reference";
import { divideReadings } from "../../plans/divide-readings";
import { createTextBlock } from "../answer";
import type { Request } from "../request";
import { decodeReferences, getEnglishBible, removeOverlaps } from "./scripture-blocks";
import type { Skill } from "./skill";
import { findTopic } from "./find-topic";

interface Plan {
  readonly topic: string;
  readonly days: string[][];
}

const DEFAULT_DAY_COUNT = 7;
const MAX_DAY_COUNT = 730;
const MAX_TOPIC_DAY_COUNT = 40;
const STARTER_BOOK = "MRK";

function createBookReference(book: BookCode): Reference {
  return { ...createReference(book, 1), endChapter: getBook(book).verseCounts.length };
}

/** Widens a verse to the section between its headings. */
async function widenToSection(request: Request, reference: Reference): Promise<Reference> {
  const { book, chapter, verse, endVerse } = reference;
  const verses = await getEnglishBible(request).readChapter(reference);
  const sectionStarts = verses.filter(({ heading }) => heading).map((item) => item.verse);
  const first = sectionStarts.filter((start) => start <= (verse ?? 1)).at(-1) ?? 1;
  const nextStart = sectionStarts.find((start) => start > Math.max(first, endVerse ?? Infinity));
  if (first === 1 && !nextStart) return createReference(book, chapter);
  return createReference(book, chapter, first, nextStart ? nextStart - 1 : verses.at(-1)!.verse);
}

async function planTopic(request: Request): Promise<Plan | null> {
  const topic = await findTopic(request);
  if (!topic) return null;
  const dayCount = Math.min(MAX_TOPIC_DAY_COUNT, request.quantities.dayCount ?? DEFAULT_DAY_COUNT);
  const queue = [...topic.references];
  let sections: Reference[] = [];
  for (const [index, reference] of queue.entries()) {
    sections = removeOverlaps([...sections, await widenToSection(request, reference)]);
    if (sections.length === dayCount) break;
    if (index < topic.references.length && queue.length < 2 * dayCount)
      queue.push(
        ...decodeReferences(
          (await request.sources.study.getCrossReferences(reference, 6))?.references,
        ),
      );
  }
  return { topic: topic.name, days: sections.map((section) => [encodeReference(section)]) };
}

async function planPassages(
  request: Request,
  passages: readonly Reference[],
  topic: string,
): Promise<Plan> {
  const { dayCount: requestedDays, chapterCount: chaptersPerDay } = request.quantities;
  const chapters = passages.flatMap(({ book, chapter, endChapter }) =>
    Array.from({ length: endChapter - chapter + 1 }, (_, offset) =>
      createReference(book, chapter + offset),
    ),
  );
  const dayCount = Math.min(
    MAX_DAY_COUNT,
    requestedDays && requestedDays > 1
      ? requestedDays
      : Math.min(365, Math.ceil(chapters.length / (chaptersPerDay || 1))),
  );
  if (dayCount === chapters.length && passages.every(({ verse }) => verse === null))
    return { topic, days: chapters.map((chapter) => [encodeReference(chapter)]) };
  // A prebuilt plan saves reading every book to weigh it.
  const templates = passages.length > 1 ? await request.sources.loadPlanTemplates() : [];
  const template = templates.find(({ days }) => {
    const books = new Set(days.flat().map((code) => decodeReference(code)?.book));
    return (
      days.length === dayCount &&
      books.size === passages.length &&
      passages.every(({ book }) => books.has(book))
    );
  });
  const days =
    template?.days.map((day) => [...day]) ??
    (await divideReadings(getEnglishBible(request), passages, dayCount));
  return { topic, days };
}

async function createPlan(request: Request): Promise<Plan> {
  const { passage, passageOrigin, language, themes, hasConcept } = request;
  if (passage && passageOrigin !== "subject")
    return planPassages(request, [passage], formatReference(passage, language));
  const topicPlan =
    request.books.length === 0 &&
    (themes.length > 0 || /\b(?:on|about)\b/i.test(request.prompt)) &&
    !hasConcept("book") &&
    (await planTopic(request));
  if (topicPlan) return topicPlan;
  const books = request.books.length > 0 ? request.books : [passage?.book ?? STARTER_BOOK];
  const names = books.map((book) => getBookName(book, language));
  return planPassages(
    request,
    books.map(createBookReference),
    names.length > 3 ? `${names[0]}–${names.at(-1)}` : names.join(", "),
  );
}

export const suggestReadingPlan: Skill = {
  name: "suggestReadingPlan",
  canAnswer: ({ books, themes, hasConcept }) =>
    books.length + themes.length > 0 || hasConcept("read", "bible"),
  scoreRequest: ({
    hasConcept,
    quantities: { dayCount, chapterCount, minutes },
    books,
    themes,
    passageOrigin,
    prompt,
    passage,
    likelySkill,
  }) => {
    if (hasConcept("set", "ear", "interval", "chord", "offTopic")) return 0;
    if (hasConcept("song") && !books.includes("PSA")) return 0;
    const hasMaterial = books.length > 0 || themes.length > 0 || passageOrigin === "citation";
    const hasSchedule = (dayCount ?? 0) > 1 || (chapterCount !== null && dayCount !== null);
    if (
      hasConcept("plan") &&
      (hasConcept("read", "study") || (hasSchedule && (hasMaterial || hasConcept("bible", "book"))))
    )
      return 89;
    // In "she has been ill for 3 weeks", the period belongs to the hardship.
    if (
      themes.some(({ value }) => value.isFeeling) &&
      !hasConcept("plan") &&
      likelySkill !== "suggestReadingPlan"
    )
      return 0;
    const citesChapters =
      passage && passageOrigin !== "subject" && passage.endChapter > passage.chapter;
    if (hasSchedule && (citesChapters || books.length > 0 || hasConcept("read", "study", "bible")))
      return 80;
    // Without a plan or reading, "this month" says when, not for how long.
    if (minutes !== null || (!hasConcept("plan") && /\bthis (?:week|month|year)\b/i.test(prompt)))
      return 0;
    if (hasConcept("plan") && !hasConcept("faith", "app") && (hasMaterial || hasSchedule))
      return 56;
    return hasSchedule && hasMaterial ? 37 : 0;
  },
  answerRequest: async (request) => {
    const { formatPhrase, quantities } = request;
    const { topic, days } = await createPlan(request);
    const count = days.length;
    const title = formatPhrase("planTitle", {
      topic,
      count: localizeDigits(count, request.language),
    });
    const notices =
      count < (quantities.dayCount ?? 0) ? [formatPhrase("planShortened", { count })] : [];
    return [...[title, ...notices].map(createTextBlock), { type: "plan", title, days }];
  },
};
