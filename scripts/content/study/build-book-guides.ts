import { type Book, type BookCode, BOOKS } from "@worship/core/bible/books";
import { clampReference } from "@worship/core/bible/parse-reference";
import { decodeReference, encodeReference } from "@worship/core/bible/reference";
import {
  type BookGuide,
  type BookGuideFile,
  type BookSection,
  type PassageText,
  STUDY_PATHS,
} from "@worship/core/study/study-files";
import { writeContentFile } from "../content-step";
import biblicaBookIntros from "../sources/biblica-book-intros.json";
import tyndaleBookSummaries from "../sources/tyndale-book-summaries.json";
import { AQUIFER_LANGUAGES, type AquiferLanguage, readArticlesByBook } from "./aquifer-articles";
import { extractParagraphs } from "./markup-text";
import type { PublicDomainWorks } from "./public-domain-works";

/** The last four sections of every book summary, in order. */
const SUMMARY_SECTION_KINDS = ["purpose", "author", "date", "setting"] as const;

/** Matches `The story of Isaac (25:19 – 28:9).` and `Book 1 (Psalms 1 – 41).` */
const OUTLINE_ENTRY_PATTERN = /^(.{1,200}?)\s*\((?:Psalms )?(\d[\d:ab –−-]*)\)\.?$/;

/** Matthew Henry introduces Kings and Chronicles once, before the first volume of each. */
const FIRST_VOLUMES: Partial<Record<BookCode, BookCode>> = { "2KI": "1KI", "2CH": "1CH" };

function parseBookSummary(html: string, language: AquiferLanguage): BookSection[] {
  const bodies = html.split(/<h2>.*?<\/h2>/).slice(-SUMMARY_SECTION_KINDS.length);
  return SUMMARY_SECTION_KINDS.map((kind, index) => ({
    kind,
    source: "aquifer",
    language,
    // In 1 John the "Purpose" heading is a paragraph.
    text: extractParagraphs(bodies[index]!)
      .filter((paragraph) => paragraph !== "Purpose")
      .join("\n"),
  }));
}

function parseOutlineEntry(book: BookCode, paragraph: string): PassageText | null {
  const [, text, range] = OUTLINE_ENTRY_PATTERN.exec(paragraph) ?? [];
  if (!text || !range) return null;
  const code = `${book} ${range.replace(/[ab ]/g, "").replace(/[–−]/, "-")}`;
  const decodedReference = decodeReference(code);
  const reference = decodedReference && clampReference(decodedReference);
  if (!reference) throw new Error(`Outline reference "${code}" does not exist`);
  return { reference: encodeReference(reference), text };
}

function parseBookIntroduction(book: BookCode, html: string): BookGuide {
  const [introduction = "", outline = ""] = html.split("Outline");
  // The third list is the purpose, which the book summary also gives in Hindi.
  const [overview = "", audience = "", , mainIdeas = ""] = (
    introduction.match(/<ul>.*?<\/ul>/g) ?? []
  ).map((list) => extractParagraphs(list).join("\n"));
  const origin = { source: "biblica", language: "en" } as const;
  return {
    sections: [
      { ...origin, kind: "overview", text: overview },
      { ...origin, kind: "audience", text: audience },
      { ...origin, kind: "mainIdeas", text: mainIdeas },
    ],
    outline: {
      source: "biblica",
      entries: extractParagraphs(outline).flatMap((entry) => parseOutlineEntry(book, entry) ?? []),
    },
  };
}

/** Outlines a book by the first heading of each chapter, or by every heading of a single chapter. */
function createHenryGuide(
  { code, verseCounts }: Book,
  henry: PublicDomainWorks["henry"],
): BookGuide {
  const { headings } = henry[code];
  const firstHeadings = verseCounts.flatMap((_, chapterIndex) => {
    const chapter = chapterIndex + 1;
    const heading = headings.find(
      ({ reference }) => decodeReference(reference)?.chapter === chapter,
    );
    return heading ? { reference: `${code} ${chapter}`, text: heading.text } : [];
  });
  const overview = henry[FIRST_VOLUMES[code] ?? code].introduction;
  return {
    sections: [{ kind: "overview", source: "henry", language: "en", text: overview }],
    outline: { source: "henry", entries: verseCounts.length === 1 ? headings : firstHeadings },
  };
}

export function buildBookGuides(henry: PublicDomainWorks["henry"]): void {
  const introductions = readArticlesByBook(biblicaBookIntros, "en");
  const summaries = AQUIFER_LANGUAGES.map((language) => ({
    language,
    articlesByBook: readArticlesByBook(tyndaleBookSummaries, language),
  }));
  for (const book of BOOKS) {
    const introduction = introductions[book.code]?.[0];
    const guide = introduction
      ? parseBookIntroduction(book.code, introduction.content)
      : createHenryGuide(book, henry);
    const summarySections = summaries.flatMap(({ language, articlesByBook }) =>
      (articlesByBook[book.code] ?? []).flatMap(({ content }) =>
        parseBookSummary(content, language),
      ),
    );
    const file: BookGuideFile = {
      sections: [...guide.sections, ...summarySections],
      outline: guide.outline,
      chapterHeadings: henry[book.code].headings,
    };
    writeContentFile(STUDY_PATHS.getBookGuidePath(book.code), file);
  }
}
