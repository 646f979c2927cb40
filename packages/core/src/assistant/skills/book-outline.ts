import { type BookCode, getBook } from "../../bible/books";
import { decodeReference, doReferencesOverlap } from "../../bible/reference";
import type { PassageText } from "../../study/study-files";
import { STUDY_SOURCE_NAMES } from "../../study/study-sources";
import { type AnswerBlock, createTextBlock } from "../answer";
import { isFunctionWord } from "../language/function-words";
import { getShortestForm, tokenize } from "../language/tokens";
import type { Request } from "../request";
import { sortByScore } from "../sort-by-score";
import { createOutlineBlocks } from "./study-blocks";

const MIN_OUTLINE_ENTRIES = 3;
/** Some headings continue the sentence of the one before them. */
const SENTENCE_PATTERN = /^(?![a-z]|And ).*[^,;]$/;
const SAMPLED_HEADING_COUNT = 3;
const MAX_NAME_COUNT = 8;
/** A capitalised word that does not start a sentence. */
const NAME_PATTERN = /(?<=[a-z,] )(?<!Holy )[A-Z][a-z]{2,}/g;
const DIVINE_NAMES = ["God", "Lord", "Most", "Holy", "Spirit", "Son", "Father", "Christ"];

function readEveryChapter<Item>(
  book: BookCode,
  readChapter: (chapter: number) => Promise<Item>,
): Promise<Item[]> {
  return Promise.all(getBook(book).verseCounts.map((_, index) => readChapter(index + 1)));
}

function listHeadingWords({ text }: PassageText): string[] {
  // Names recur throughout a book, so only lower-case words show what one part is about.
  return tokenize(text)
    .filter((token) => /^[a-z]/.test(token.text) && !isFunctionWord(token))
    .map(getShortestForm);
}

/** Adds to a long section the most typical heading of each of its parts. */
function appendHeadings(section: PassageText, headings: readonly PassageText[]): PassageText {
  const range = decodeReference(section.reference)!;
  const inside = headings.filter(
    ({ reference, text }) =>
      SENTENCE_PATTERN.test(text) && doReferencesOverlap(decodeReference(reference)!, range),
  );
  if (inside.length < 3 * SAMPLED_HEADING_COUNT) return section;
  const wordsByHeading = new Map(inside.map((heading) => [heading, listHeadingWords(heading)]));
  const wordCounts = new Map<string, number>();
  for (const word of [...wordsByHeading.values()].flat())
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  const scoreHeading = (heading: PassageText): number => {
    const counts = wordsByHeading.get(heading)!.map((word) => wordCounts.get(word) ?? 0);
    return Math.max(0, ...counts) - counts.length / 10;
  };
  const partLength = inside.length / SAMPLED_HEADING_COUNT;
  const samples = Array.from({ length: SAMPLED_HEADING_COUNT }, (_, index) => {
    const heading = sortByScore(
      inside.slice(index * partLength, (index + 1) * partLength),
      scoreHeading,
    )[0]!;
    for (const word of wordsByHeading.get(heading)!) wordCounts.delete(word);
    return heading.text;
  });
  return { ...section, text: `${section.text}. ${samples.join(" ")}` };
}

/** Returns an outline of three or more sections, from the chapter headings when the guide has fewer. */
export async function outlineBook(
  { sources: { study }, language }: Request,
  book: BookCode,
): Promise<AnswerBlock[]> {
  const outline = (await study.getBookGuide(book, language))?.outline;
  const chapters = await readEveryChapter(book, (chapter) =>
    study.getChapterOutline(book, chapter),
  );
  const headings = chapters.flatMap(({ entries }) => entries);
  if (outline && outline.entries.length >= MIN_OUTLINE_ENTRIES) {
    const credit = [
      ...new Set([STUDY_SOURCE_NAMES[outline.source], STUDY_SOURCE_NAMES.henry]),
    ].join("; ");
    return [
      {
        type: "outline",
        entries: outline.entries.map((section) => appendHeadings(section, headings)),
        credit,
      },
    ];
  }
  const firstHeadings = chapters.flatMap(({ entries: [first] }, index) =>
    first ? { ...first, reference: `${book} ${index + 1}` } : [],
  );
  return createOutlineBlocks({
    source: "henry",
    entries: chapters.length < MIN_OUTLINE_ENTRIES ? headings : firstHeadings,
  });
}

/** Lists the names that the book's chapter summaries mention most. */
export async function listFrequentNames(
  { sources: { study }, formatPhrase }: Request,
  book: BookCode,
): Promise<AnswerBlock[]> {
  const summaries = await readEveryChapter(book, (chapter) =>
    study.getChapterSummary(book, chapter, "en"),
  );
  const text = summaries.map((summary) => summary?.text).join(" ");
  const names = [...new Set(text.match(NAME_PATTERN))].filter(
    (name) => !DIVINE_NAMES.includes(name),
  );
  const frequentNames = sortByScore(names, (name) => text.split(name).length).slice(
    0,
    MAX_NAME_COUNT,
  );
  return frequentNames.length > 0
    ? [createTextBlock(formatPhrase("frequentNames", { names: frequentNames.join(", ") }))]
    : [];
}
