import type { BookCode } from "../../bible/books";
import {
  decodeReference,
  formatReferenceCode,
  getVerseIdRange,
  type Reference,
} from "../../bible/reference";
import { splitSearchTerms } from "../../search/fold-text";
import type { BookSection, Outline } from "../../study/study-files";
import type { KeyTerm } from "../../study/study-library";
import { type NoteSource, STUDY_SOURCE_NAMES } from "../../study/study-sources";
import { type AnswerBlock, createTextBlock } from "../answer";
import { isFunctionWord } from "../language/function-words";
import { sortByScore } from "../sort-by-score";
import type { Request } from "../request";

const MAX_EXCERPT_LENGTH = 480;
const STEM_LENGTH = 5;

function listStems(text: string): string[] {
  return splitSearchTerms(text)
    .filter((term) => !isFunctionWord({ term }))
    .map((term) => term.slice(0, STEM_LENGTH));
}

/** Returns the run of sentences in `text` that shares most words with `focusText`. */
function selectExcerpt(text: string, focusText: string = ""): string {
  const sentences = text.split(/(?<=[.!?।])\s+(?=[A-Z“\u0900-\u097F])/);
  const focusStems = new Set(listStems(focusText));
  const matchedStems = sentences.map((sentence) =>
    listStems(sentence).filter((stem) => focusStems.has(stem)),
  );
  const windows = sentences.map((_, start) => {
    let end = start;
    for (let length = 0; end < sentences.length && length < MAX_EXCERPT_LENGTH; end++)
      length += sentences[end]!.length;
    return { start, end };
  });
  const { start, end } = sortByScore(
    windows,
    (range) =>
      new Set(matchedStems.slice(range.start, range.end).flat()).size +
      matchedStems[range.start]!.length / 10,
  )[0]!;
  return (
    (start > 0 ? "… " : "") +
    sentences.slice(start, end).join(" ") +
    (end < sentences.length ? " …" : "")
  );
}

/** Returns excerpts of the `noteCount` notes whose range is nearest to `reference`. */
export async function excerptNotes(
  { sources, language }: Request,
  source: NoteSource,
  reference: Reference,
  focusText: string,
  noteCount: number = 1,
): Promise<AnswerBlock[]> {
  const [startId, endId] = getVerseIdRange(reference);
  const notes = await sources.study.getNotes(source, reference, language);
  const nearestNotes = sortByScore(notes, (note) => {
    const [noteStartId, noteEndId] = getVerseIdRange(decodeReference(note.reference)!);
    return -2 * Math.abs(noteStartId - startId) - Math.abs(noteEndId - endId);
  });
  return nearestNotes.slice(0, noteCount).map((note) => ({
    type: "text",
    text: selectExcerpt(note.text, focusText),
    credit: `${STUDY_SOURCE_NAMES[source]} · ${formatReferenceCode(note.reference, language)}`,
  }));
}

/** Returns the labelled `kinds` of a book's guide, in one block per source. */
export async function describeBook(
  { sources, language, formatPhrase }: Request,
  book: BookCode,
  kinds: readonly BookSection["kind"][],
): Promise<AnswerBlock[]> {
  const guide = await sources.study.getBookGuide(book, language);
  const sections = kinds.flatMap(
    (kind) => guide?.sections.find((section) => section.kind === kind) ?? [],
  );
  return [...new Set(sections.map(({ source }) => source))].map((source) => ({
    type: "text",
    text: sections
      .filter((section) => section.source === source)
      .map(({ kind, text }) => `${formatPhrase(kind)}: ${selectExcerpt(text)}`)
      .join("\n"),
    credit: STUDY_SOURCE_NAMES[source],
  }));
}

export async function summarizeChapter(
  { sources, language }: Request,
  book: BookCode,
  chapter: number,
): Promise<AnswerBlock[]> {
  const summary = await sources.study.getChapterSummary(book, chapter, language);
  return summary
    ? [createTextBlock(`${formatReferenceCode(summary.reference, language)}: ${summary.text}`)]
    : [];
}

export function createOutlineBlocks(outline: Outline | undefined): AnswerBlock[] {
  if (!outline?.entries.length) return [];
  return [
    { type: "outline", entries: outline.entries, credit: STUDY_SOURCE_NAMES[outline.source] },
  ];
}

export function noteEnglishSources({ language, formatPhrase }: Request): AnswerBlock[] {
  return language === "en" ? [] : [createTextBlock(formatPhrase("englishNotes"))];
}

export function describeKeyTerm({ term, text, source }: KeyTerm): AnswerBlock {
  return {
    type: "text",
    text: `${term}: ${selectExcerpt(text)}`,
    credit: STUDY_SOURCE_NAMES[source],
  };
}
