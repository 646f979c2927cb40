import type { Bible, Verse } from "./bible";
import type { ChapterLocation } from "./books";
import { decodeVerseId, encodeVerseId } from "./reference";
import { COUNTERPART_VERSE_IDS, hasMovedBoundary } from "./versification";

export interface AlignedVerse extends Verse {
  /** Set when the translation has this verse in another chapter. */
  readonly otherChapter?: number;
}

/** The smallest run of verses that holds the same words in every translation. */
export interface AlignedRow {
  readonly verse: number;
  readonly endVerse: number;
  /** One cell per translation. A cell is empty where the translation omits the verse. */
  readonly cells: readonly (readonly AlignedVerse[])[];
}

async function readCounterpart(bible: Bible, counterpartId: number): Promise<AlignedVerse[]> {
  const location = decodeVerseId(counterpartId);
  return (await bible.readChapter(location))
    .filter(({ verse }) => verse === location.verse)
    .map((verse) => ({ ...verse, heading: undefined, otherChapter: location.chapter }));
}

/** Reads a chapter from one or more Bibles as rows aligned by verse. */
export async function readAlignedChapter(
  bibles: readonly Bible[],
  { book, chapter }: ChapterLocation,
): Promise<AlignedRow[]> {
  const chapters = await Promise.all(bibles.map((bible) => bible.readChapter({ book, chapter })));
  const columns = chapters.map((verses) => new Map(verses.map((verse) => [verse.verse, verse])));
  const translationIds = bibles.map(({ translation }) => translation.id);
  const lastVerse = Math.max(0, ...chapters.flat().map(({ verse, endVerse }) => endVerse ?? verse));
  const rows: AlignedRow[] = [];
  for (let firstVerse = 1; firstVerse <= lastVerse; firstVerse = rows.at(-1)!.endVerse + 1) {
    let cells = bibles.map((): AlignedVerse[] => []);
    let endVerse = firstVerse;
    for (let verse = firstVerse; verse <= endVerse; verse++) {
      cells = cells.map((cell, index) => cell.concat(columns[index]!.get(verse) ?? []));
      const continues =
        verse < lastVerse &&
        hasMovedBoundary(encodeVerseId({ book, chapter, verse }), translationIds);
      endVerse = Math.max(
        continues ? verse + 1 : verse,
        ...cells.flat().map((entry) => entry.endVerse ?? 0),
      );
    }
    const counterpartId = COUNTERPART_VERSE_IDS.get(
      encodeVerseId({ book, chapter, verse: firstVerse }),
    );
    if (counterpartId)
      cells = await Promise.all(
        cells.map((cell, index) =>
          cell.length > 0 ? cell : readCounterpart(bibles[index]!, counterpartId),
        ),
      );
    rows.push({ verse: firstVerse, endVerse, cells });
  }
  return rows;
}

/** Returns whether the translation at `columnIndex` prints any verse under another number. */
export function hasRenumberedVerses(rows: readonly AlignedRow[], columnIndex: number): boolean {
  return rows.some(({ cells }) => cells[columnIndex]?.some(({ printedNumber }) => printedNumber));
}

/** Returns whether the translations end the chapter at different verses that no table relates. */
export function hasUnmappedNumbering(rows: readonly AlignedRow[]): boolean {
  return (
    rows
      .at(-1)
      ?.cells.some((cell, index) => cell.length === 0 && rows[0]!.cells[index]!.length > 0) ?? false
  );
}
