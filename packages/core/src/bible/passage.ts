import type { Bible, Translation, Verse } from "./bible";
import { type ChapterLocation, getBook } from "./books";
import {
  decodeVerseId,
  encodeVerseId,
  formatReference,
  getVerseIdRange,
  type Reference,
  type VerseLocation,
} from "./reference";
import { COUNTERPART_VERSE_IDS } from "./versification";

export interface PassageVerse extends VerseLocation {
  /** Greater than `verse` when the translation joins several verses into one. */
  readonly endVerse: number;
  /** Plain text on one line. */
  readonly text: string;
  /** `text`, split into its lines of poetry. */
  readonly lines: readonly string[];
}

export interface Passage {
  readonly translation: Translation;
  readonly reference: Reference;
  readonly verses: readonly PassageVerse[];
  /** All verses on one line. */
  readonly text: string;
}

function createPassageVerse(
  location: ChapterLocation,
  { verse, endVerse, text }: Verse,
): PassageVerse {
  return {
    ...location,
    verse,
    endVerse: endVerse ?? verse,
    text: text.replace(/\s+/g, " "),
    lines: text.split("\n"),
  };
}

function overlapsRange(verse: PassageVerse, startId: number, endId: number): boolean {
  const verseId = encodeVerseId(verse);
  return verseId <= endId && verseId + verse.endVerse - verse.verse >= startId;
}

/** Reads one verse by the translation's own numbering. */
export async function readVerse(bible: Bible, verseId: number): Promise<PassageVerse | null> {
  const { verse, ...location } = decodeVerseId(verseId);
  const match = (await bible.readChapter(location)).find((candidate) => candidate.verse === verse);
  return match ? createPassageVerse(location, match) : null;
}

/**
 * Reads the verses of `reference`, without those that the translation omits. A verse that it
 * numbers differently is returned under its own number: ROM 16:25 is ROM 14:24 in the WEB.
 */
export async function readPassage(bible: Bible, reference: Reference): Promise<PassageVerse[]> {
  const { book } = reference;
  const [startId, endId] = getVerseIdRange(reference);
  const endChapter = Math.min(
    reference.endChapter,
    Math.max(reference.chapter, getBook(book).verseCounts.length),
  );
  const verses: PassageVerse[] = [];
  for (let chapter = reference.chapter; chapter <= endChapter; chapter++) {
    const chapterId = encodeVerseId({ book, chapter, verse: 0 });
    for (const verse of await bible.readChapter({ book, chapter })) {
      if (
        chapterId + verse.verse <= endId &&
        chapterId + (verse.endVerse ?? verse.verse) >= startId
      )
        verses.push(createPassageVerse({ book, chapter }, verse));
    }
  }
  if (reference.verse === null) return verses;

  const hasVerse = (verseId: number): boolean =>
    verses.some((verse) => overlapsRange(verse, verseId, verseId));
  for (const [verseId, counterpartId] of COUNTERPART_VERSE_IDS) {
    if (verseId < startId || verseId > endId || hasVerse(verseId) || hasVerse(counterpartId))
      continue;
    const counterpart = await readVerse(bible, counterpartId);
    if (counterpart) verses.push(counterpart);
  }
  return verses;
}

/** Reads `reference` from the first of `bibles` that has it. Returns null when none has. */
export async function findPassage(
  bibles: readonly Bible[],
  reference: Reference,
): Promise<Passage | null> {
  for (const bible of bibles) {
    const verses = await readPassage(bible, reference);
    if (verses.length > 0)
      return {
        translation: bible.translation,
        reference,
        verses,
        text: verses.map(({ text }) => text).join(" "),
      };
  }
  return null;
}

/** Returns `"John 3:16 (WEB)"`, in the language of the translation. */
export function formatCitation({
  reference,
  translation,
}: Pick<Passage, "reference" | "translation">): string {
  return `${formatReference(reference, translation.lang)} (${translation.abbreviation})`;
}
