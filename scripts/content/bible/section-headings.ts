import type { Verse } from "@worship/core/bible/bible";
import type { Book } from "@worship/core/bible/books";
import { parseReference } from "@worship/core/bible/parse-reference";
import { createReference, encodeReference, type Reference } from "@worship/core/bible/reference";
import { readSourceFile } from "../pinned-sources";
import bereanSource from "../sources/bsb-structured.json";

export interface Section {
  readonly heading: string;
  readonly parallels: string[];
  /** Null until the section's first verse has been read. */
  reference: Reference | null;
}

const MARKER_PATTERN = /\\c (\d+)|\\v (\d+)|\\s1 ([^\\\n]*)|\\r (.*)/g;

function parseParallels(line: string): string[] {
  return [...line.matchAll(/\\ref ([^|\\]*)/g)].flatMap(([, name]) => {
    const reference = parseReference(name!);
    return reference ? encodeReference(reference) : [];
  });
}

/** Reads the section headings of the Berean Standard Bible, with the verses that each covers. */
export function readSections({ code }: Book): Section[] {
  const usfm = readSourceFile(bereanSource, `results/${code}.usfm`).toString();
  const sections: Section[] = [];
  let chapter = 0;
  for (const [, chapterDigits, verseDigits, heading, parallelsLine] of usfm.matchAll(
    MARKER_PATTERN,
  )) {
    const section = sections.at(-1);
    if (chapterDigits) chapter = Number(chapterDigits);
    if (heading) sections.push({ heading: heading.trim(), parallels: [], reference: null });
    if (parallelsLine) section?.parallels.push(...parseParallels(parallelsLine));
    if (verseDigits && section) {
      const verse = Number(verseDigits);
      section.reference = {
        ...(section.reference ?? createReference(code, chapter, verse)),
        endChapter: chapter,
        endVerse: verse,
      };
    }
  }
  return sections;
}

export function addSectionHeadings(
  chapters: readonly Verse[][],
  sections: readonly Section[],
): Verse[][] {
  const sectionsByStart = new Map(
    sections.map((section) => [
      `${section.reference?.chapter}:${section.reference?.verse}`,
      section,
    ]),
  );
  return chapters.map((verses, chapterIndex) =>
    verses.map((verse) => {
      const section = sectionsByStart.get(`${chapterIndex + 1}:${verse.verse}`);
      if (!section) return verse;
      return {
        ...verse,
        heading: section.heading,
        parallels: section.parallels.length > 0 ? section.parallels : undefined,
      };
    }),
  );
}
