import type { Bible, Verse } from "../bible/bible";
import {
  encodeReference,
  encodeVerseId,
  getVerseIdRange,
  type Reference,
  type VerseLocation,
} from "../bible/reference";
import { partitionEvenly, type WeightedItem } from "./partition-evenly";

/** A verse weighted by the length of its text. */
interface WeightedVerse extends VerseLocation, WeightedItem {
  readonly passageIndex: number;
  readonly startsChapter: boolean;
  readonly endsChapter: boolean;
}

/** A day ends inside a chapter only when that makes the days clearly more even. */
const CUT_PENALTIES = { chapter: 0, section: 2.5, paragraph: 5, verse: 20 };

function getCutPenalty(nextVerse: Verse | undefined): number {
  if (!nextVerse) return CUT_PENALTIES.chapter;
  if (nextVerse.heading || nextVerse.title) return CUT_PENALTIES.section;
  return nextVerse.startsParagraph ? CUT_PENALTIES.paragraph : CUT_PENALTIES.verse;
}

async function weighVerses(
  bible: Bible,
  passage: Reference,
  passageIndex: number,
): Promise<WeightedVerse[]> {
  const [startId, endId] = getVerseIdRange(passage);
  const weightedVerses: WeightedVerse[] = [];
  for (let chapter = passage.chapter; chapter <= passage.endChapter; chapter++) {
    const verses = await bible.readChapter({ book: passage.book, chapter });
    weightedVerses.push(
      ...verses.map(({ verse, text }, index) => ({
        book: passage.book,
        chapter,
        verse,
        passageIndex,
        startsChapter: index === 0,
        endsChapter: index === verses.length - 1,
        weight: text.length,
        cutPenalty: getCutPenalty(verses[index + 1]),
      })),
    );
  }
  return weightedVerses.filter(
    (verse) => encodeVerseId(verse) >= startId && encodeVerseId(verse) <= endId,
  );
}

function encodeReading(first: WeightedVerse, last: WeightedVerse): string {
  const hasWholeChapters = first.startsChapter && last.endsChapter;
  return encodeReference({
    book: first.book,
    chapter: first.chapter,
    verse: hasWholeChapters ? null : first.verse,
    endChapter: last.chapter,
    endVerse: hasWholeChapters ? null : last.verse,
  });
}

/** Returns one reading for each passage that `verses` touches. */
function encodeDay(verses: readonly WeightedVerse[]): string[] {
  const firstVerses = verses.filter(
    ({ passageIndex }, index) => passageIndex !== verses[index - 1]?.passageIndex,
  );
  const lastVerses = verses.filter(
    ({ passageIndex }, index) => passageIndex !== verses[index + 1]?.passageIndex,
  );
  return firstVerses.map((first, index) => encodeReading(first, lastVerses[index]!));
}

/** Divides `passages`, in order, into `dayCount` days with a similar length of text in `bible`. */
export async function divideReadings(
  bible: Bible,
  passages: readonly Reference[],
  dayCount: number,
): Promise<string[][]> {
  const versesByPassage: WeightedVerse[][] = [];
  for (const [passageIndex, passage] of passages.entries())
    versesByPassage.push(await weighVerses(bible, passage, passageIndex));
  return partitionEvenly(versesByPassage.flat(), dayCount).map(encodeDay);
}
