import { type BookCode, BOOKS } from "@worship/core/bible/books";
import { clampReference } from "@worship/core/bible/parse-reference";
import {
  decodeReference,
  doReferencesOverlap,
  encodeReference,
  getVerseIdRange,
} from "@worship/core/bible/reference";
import type { PassageText } from "@worship/core/study/study-files";
import { extractParagraphs } from "../content/study/markup-text";
import { getOsisBook } from "../content/study/osis-reference";
import type { HenryBook } from "../content/study/public-domain-works";

const CHAPTER_PATTERN = /<chapter [^>]*sID="(\w+)\.(\d+)"\/>([\s\S]*?)(?=<chapter )/g;
const CHAPTER_TITLE_PATTERN = /<title type="x-s2">.*?<\/title>/;
const TITLE_PATTERN = /<title\b.*?<\/title>/g;
const VERSE_LABEL_PATTERN = /<hi type="bold">Verses? ([\d-]+)<\/hi>/;

/** Matches `The creation of light.(3-5)` and `Severe censures. (Is. 1:10, 11)`. */
const HEADING_PATTERN = /([^()]+?)\s*\((?:[^():]*:)?(\d[\d,; -]*)\)/g;

/** A chapter's unlabelled first paragraph is a heading up to this length, and a comment above it. */
const MAX_HEADING_LENGTH = 160;

/** `verseList` is `"3"`, `"3-5"` or `"10, 11"`, up to any `;`. Invalid verses give `chapterCode`. */
function encodeVerseRange(chapterCode: string, verseList: string): string {
  const verses = verseList.split(";")[0]!.match(/\d+/g) ?? [];
  const reference = clampReference(
    decodeReference(`${chapterCode}:${verses[0]}-${verses.at(-1)}`)!,
  );
  return reference ? encodeReference(reference) : chapterCode;
}

function extractBodyParagraphs(markup: string): string[] {
  return extractParagraphs(markup.replace(TITLE_PATTERN, "")).map((paragraph) =>
    paragraph.replace(/^--\s*/, "").replaceAll("--", "—"),
  );
}

function parseHeadings(paragraph: string, chapterCode: string): PassageText[] {
  if (!/\d\)\.?$/.test(paragraph)) return [];
  return [...paragraph.matchAll(HEADING_PATTERN)].map(([, text, verseList]) => ({
    reference: encodeVerseRange(chapterCode, verseList!),
    text: text!.replace(/^[.\s]+/, ""),
  }));
}

function doPassagesOverlap(left: PassageText, right: PassageText): boolean {
  return doReferencesOverlap(decodeReference(left.reference)!, decodeReference(right.reference)!);
}

/**
 * Some labels are too short: the comment on John 3:1-21 is labelled "Verses 1-8". When a comment
 * and a heading overlap only each other, the comment takes the heading's range if that is longer.
 */
function extendCommentsToHeadings(comments: PassageText[], headings: PassageText[]): PassageText[] {
  const getEndId = ({ reference }: PassageText): number =>
    getVerseIdRange(decodeReference(reference)!)[1];
  return comments.map((comment) => {
    const [heading, ...otherHeadings] = headings.filter((entry) =>
      doPassagesOverlap(entry, comment),
    );
    if (!heading || otherHeadings.length > 0 || getEndId(heading) <= getEndId(comment))
      return comment;
    const commentCount = comments.filter((entry) => doPassagesOverlap(entry, heading)).length;
    return commentCount === 1 ? { ...comment, reference: heading.reference } : comment;
  });
}

function addChapter(book: HenryBook, chapterCode: string, markup: string): void {
  const titleIndex = Math.max(0, markup.search(CHAPTER_TITLE_PATTERN));
  book.introduction ||= extractBodyParagraphs(markup.slice(0, titleIndex)).join("\n");

  const [preamble = "", ...sections] = markup.slice(titleIndex).split(VERSE_LABEL_PATTERN);
  const chapterComments: string[] = [];
  // Some outlines put a heading's verse range in a paragraph of its own.
  const paragraphs = extractBodyParagraphs(preamble)
    .join("\n")
    .replace(/\n(?=\(\d)/g, " ")
    .split("\n");
  for (const [index, paragraph] of paragraphs.filter(Boolean).entries()) {
    const headings = parseHeadings(paragraph, chapterCode);
    const isChapterHeading =
      index === 0 && paragraph.length <= MAX_HEADING_LENGTH && !/\d/.test(paragraph);
    if (headings.length > 0) book.headings.push(...headings);
    else if (isChapterHeading) book.headings.push({ reference: chapterCode, text: paragraph });
    else chapterComments.push(paragraph);
  }
  if (chapterComments.length > 0)
    book.comments.push({ reference: chapterCode, text: chapterComments.join("\n") });

  // `sections` alternates between a label's verse list and the markup after that label.
  const verseComments: PassageText[] = [];
  for (let index = 0; index < sections.length; index += 2) {
    const text = extractBodyParagraphs(sections[index + 1]!).join("\n");
    if (text)
      verseComments.push({ reference: encodeVerseRange(chapterCode, sections[index]!), text });
  }
  book.comments.push(...extendCommentsToHeadings(verseComments, book.headings));
}

/** Parses the `mod2imp` export of the SWORD module MHCC. */
export function parseHenry(moduleExport: string): Record<BookCode, HenryBook> {
  const books = {} as Record<BookCode, HenryBook>;
  for (const { code } of BOOKS) books[code] = { introduction: "", headings: [], comments: [] };
  const markup = moduleExport.replace(/^\$\$\$.*$/gm, "");
  for (const [, osisName, chapter, chapterMarkup] of markup.matchAll(CHAPTER_PATTERN)) {
    const code = getOsisBook(osisName!)!;
    addChapter(books[code], `${code} ${chapter}`, chapterMarkup!);
  }
  return books;
}
