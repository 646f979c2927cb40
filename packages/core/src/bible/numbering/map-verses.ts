import { type BookCode, type ChapterLocation, getBook } from "../books";
import { createReference, doReferencesOverlap, encodeVerseId } from "../reference";
import {
  CHAPTER_SPANS,
  getTitleVerseCount,
  VERSE_DIVISIONS,
  type VerseDivision,
} from "./numbering-differences";

/** Lists the verse numbers that a translation prints in one of its own chapters, in order. */
export type VerseNumberReader = (location: ChapterLocation) => Promise<readonly number[]>;

/** The chapters that hold the same text in the standard numbering and in a translation's. */
interface ChapterSpan {
  readonly book: BookCode;
  readonly standardChapters: readonly number[];
  readonly printedChapters: readonly number[];
}

export interface VerseMap {
  readonly printedChapters: readonly number[];
  /** Verse 0 of a psalm is its title. */
  readonly standardIdsByPrintedId: ReadonlyMap<number, number>;
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Psalm 117 has 2 verses, but the Septuagint's is the standard 118, with 29. */
async function hasSeptuagintPsalms(readNumbers: VerseNumberReader): Promise<boolean> {
  return (await readNumbers({ book: "PSA", chapter: 117 })).some((verse) => verse > 20);
}

/** Psalm 3 has 8 verses, or 9 when its title is one. */
async function hasNumberedTitles(readNumbers: VerseNumberReader): Promise<boolean> {
  return (await readNumbers({ book: "PSA", chapter: 3 })).includes(9);
}

function getSeptuagintPsalms(psalm: number): number[] {
  if (psalm <= 9 || psalm >= 148) return [psalm];
  if (psalm === 115) return [113];
  if (psalm === 116) return [114, 115];
  if (psalm === 147) return [146, 147];
  return [psalm - 1];
}

function findSpan({ book, chapter }: ChapterLocation, isSeptuagintPsalm: boolean): ChapterSpan {
  const reference = createReference(book, chapter);
  const range =
    CHAPTER_SPANS.find((span) => span.book === book && doReferencesOverlap(span, reference)) ??
    reference;
  const standardChapters = listIntegers(range.chapter, range.endChapter);
  return {
    book,
    standardChapters,
    printedChapters: isSeptuagintPsalm ? getSeptuagintPsalms(chapter) : standardChapters,
  };
}

/** Returns the index of each printed verse within `span`. An omitted verse still takes an index. */
async function indexPrintedVerses(
  readNumbers: VerseNumberReader,
  { book, printedChapters }: ChapterSpan,
): Promise<Map<number, number>> {
  const chapters = await Promise.all(
    printedChapters.map(async (chapter) => ({
      chapter,
      verses: await readNumbers({ book, chapter }),
    })),
  );
  const indexesById = new Map<number, number>();
  let verseCount = 0;
  for (const { chapter, verses } of chapters) {
    // The Vulgate numbers the second half of a divided psalm on from the first half.
    const offset = verses[0] === verseCount + 1 ? 0 : verseCount;
    for (const verse of verses) {
      indexesById.set(encodeVerseId({ book, chapter, verse }), offset + verse - 1);
      verseCount = Math.max(verseCount, offset + verse);
    }
  }
  return indexesById;
}

function applyDivisions(
  verseIds: readonly number[],
  divisions: readonly VerseDivision[],
): number[] {
  return verseIds.flatMap((verseId) => {
    const division = divisions.find((candidate) => candidate.verseId === verseId);
    return division ? Array<number>(division.printedCount).fill(verseId) : verseId;
  });
}

/** Lists the known ways to print `span`, each as the standard id of every printed verse, likeliest first. */
async function listLayouts(
  readNumbers: VerseNumberReader,
  { book, standardChapters }: ChapterSpan,
): Promise<number[][]> {
  const verseIds = standardChapters.flatMap((chapter) => {
    const chapterId = encodeVerseId({ book, chapter, verse: 0 });
    return listIntegers(chapterId + 1, chapterId + (getBook(book).verseCounts[chapter - 1] ?? 0));
  });
  const divisions = VERSE_DIVISIONS.filter(({ verseId }) => verseIds.includes(verseId));
  const titleVerseCount = book === "PSA" ? getTitleVerseCount(standardChapters[0]!) : 0;
  if (divisions.length === 0 && titleVerseCount === 0) return [verseIds];
  const requiresNumberedTitles =
    titleVerseCount > 0 || divisions.some((division) => division.requiresNumberedTitles);
  if (requiresNumberedTitles && !(await hasNumberedTitles(readNumbers))) return [verseIds];

  const titleIds = Array<number>(titleVerseCount).fill(verseIds[0]! - 1);
  return [
    [...titleIds, ...applyDivisions(verseIds, divisions)],
    [...titleIds, ...verseIds],
    verseIds,
  ];
}

async function mapSpan(
  readNumbers: VerseNumberReader,
  span: ChapterSpan,
): Promise<VerseMap | null> {
  const { standardChapters, printedChapters } = span;
  const isMoved = printedChapters.join() !== standardChapters.join();
  const layouts = await listLayouts(readNumbers, span);
  if (!isMoved && layouts.length === 1 && standardChapters.length === 1) return null;

  const indexesById = await indexPrintedVerses(readNumbers, span);
  const verseCount = Math.max(-1, ...indexesById.values()) + 1;
  // A moved psalm of an unknown length is still mapped, because its number names another psalm.
  const layout = layouts.find(({ length }) => length === verseCount) ?? (isMoved && layouts[0]);
  if (!layout) return null;
  const getStandardId = (index: number): number =>
    layout[index] ?? layout.at(-1)! + index - layout.length + 1;
  const idPairs = [...indexesById].map(
    ([printedId, index]) => [printedId, getStandardId(index)] as const,
  );
  if (!isMoved && idPairs.every(([printedId, standardId]) => printedId === standardId)) return null;
  return { printedChapters, standardIdsByPrintedId: new Map(idPairs) };
}

/**
 * Maps the verses of a standard chapter and its span, from the verse numbers that the translation
 * prints. Returns null when they are the standard ones, or match no known numbering.
 */
export async function mapStandardChapter(
  readNumbers: VerseNumberReader,
  location: ChapterLocation,
): Promise<VerseMap | null> {
  const isSeptuagintPsalm = location.book === "PSA" && (await hasSeptuagintPsalms(readNumbers));
  return mapSpan(readNumbers, findSpan(location, isSeptuagintPsalm));
}

/** Like mapStandardChapter, for a `location` in the translation's own numbering. */
export async function mapPrintedChapter(
  readNumbers: VerseNumberReader,
  { book, chapter }: ChapterLocation,
): Promise<VerseMap | null> {
  const isSeptuagintPsalm = book === "PSA" && (await hasSeptuagintPsalms(readNumbers));
  const span = listIntegers(chapter, isSeptuagintPsalm ? chapter + 2 : chapter)
    .map((candidate) => findSpan({ book, chapter: candidate }, isSeptuagintPsalm))
    .find(({ printedChapters }) => printedChapters.includes(chapter))!;
  return mapSpan(readNumbers, span);
}
