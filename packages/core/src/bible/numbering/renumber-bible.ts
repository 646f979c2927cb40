import type { Bible, BookListing, Verse } from "../bible";
import { type ChapterLocation, getBook } from "../books";
import { decodeVerseId, encodeVerseId } from "../reference";
import { openVerseIndex } from "../search/verse-index";
import {
  mapPrintedChapter,
  mapStandardChapter,
  type VerseMap,
  type VerseNumberReader,
} from "./map-verses";
import { canJoinPreviousVerse } from "./numbering-differences";

interface MappedVerse extends Verse {
  readonly printedNumber: string;
}

/** The Hebrew numbering gives Joel one more chapter, and Malachi one fewer. */
const BOOKS_WITH_VARYING_CHAPTER_COUNT = ["JOL", "MAL"];

/** Returns the standard verse that shows a printed one. A psalm's title is shown with verse 1. */
function getShownVerseId(map: VerseMap | null, printedId: number): number {
  const standardId = map?.standardIdsByPrintedId.get(printedId) ?? printedId;
  return decodeVerseId(standardId).verse === 0 ? standardId + 1 : standardId;
}

function joinTexts(texts: readonly (string | undefined)[], separator: string): string | undefined {
  return texts.filter(Boolean).join(separator) || undefined;
}

/** Joins the printed verses of one standard verse, and those of the psalm title before it. */
function joinVerses(titleParts: readonly Verse[], parts: readonly MappedVerse[]): Verse {
  const first = parts[0]!;
  const allParts = [...titleParts, ...parts];
  return {
    ...first,
    text: parts.map(({ text }) => text).join("\n"),
    printedNumber:
      parts.length > 1
        ? `${first.printedNumber}-${parts.at(-1)!.printedNumber}`
        : first.printedNumber,
    heading: joinTexts(
      allParts.map(({ heading }) => heading),
      "\n",
    ),
    title: joinTexts([...titleParts.flatMap(({ title, text }) => [title, text]), first.title], " "),
    note: joinTexts(
      allParts.map(({ note }) => note),
      " ",
    ),
  };
}

async function readMappedChapter(
  source: Bible,
  { book, chapter }: ChapterLocation,
  map: VerseMap,
): Promise<Verse[]> {
  const partsByVerse = new Map<number, MappedVerse[]>();
  for (const printedChapter of map.printedChapters) {
    for (const printed of await source.readChapter({ book, chapter: printedChapter })) {
      const printedId = encodeVerseId({ book, chapter: printedChapter, verse: printed.verse });
      const standard = decodeVerseId(map.standardIdsByPrintedId.get(printedId)!);
      if (standard.chapter !== chapter) continue;
      const part = {
        ...printed,
        verse: standard.verse,
        printedNumber: `${printedChapter}:${printed.verse}`,
      };
      partsByVerse.set(standard.verse, [...(partsByVerse.get(standard.verse) ?? []), part]);
    }
  }
  const titleParts = partsByVerse.get(0) ?? [];
  partsByVerse.delete(0);
  return [...partsByVerse].map(([verse, parts], index) => {
    const joined = joinVerses(index === 0 ? titleParts : [], parts);
    const holdsNextVerse =
      !partsByVerse.has(verse + 1) &&
      canJoinPreviousVerse(encodeVerseId({ book, chapter, verse: verse + 1 }));
    return {
      ...joined,
      endVerse: holdsNextVerse ? verse + 1 : undefined,
      printedNumber:
        joined.printedNumber === `${chapter}:${verse}` ? undefined : joined.printedNumber,
    };
  });
}

/** Returns a copy of a search index with standard verse ids. The index supplies its own verse numbers. */
async function renumberSearchIndex(sourceBytes: Uint8Array): Promise<Uint8Array> {
  const bytes = new Uint8Array(sourceBytes);
  const { verseIds } = openVerseIndex(bytes);
  const chapters = new Map<number, { startIndex: number; verses: number[] }>();
  verseIds.forEach((verseId, verseIndex) => {
    const { verse } = decodeVerseId(verseId);
    const chapter = chapters.get(verseId - verse);
    if (chapter) chapter.verses.push(verse);
    else chapters.set(verseId - verse, { startIndex: verseIndex, verses: [verse] });
  });
  const readNumbers: VerseNumberReader = async (location) =>
    chapters.get(encodeVerseId({ ...location, verse: 0 }))?.verses ?? [];
  for (const [chapterId, { startIndex, verses }] of chapters) {
    const map = await mapPrintedChapter(readNumbers, decodeVerseId(chapterId));
    if (map)
      verseIds.set(
        verses.map((verse) => getShownVerseId(map, chapterId + verse)),
        startIndex,
      );
  }
  return bytes;
}

/**
 * Presents `source` in the standard numbering, which every reference in the app follows. A verse
 * that `source` numbers differently keeps its own number in `printedNumber`.
 */
export function renumberBible(source: Bible): Bible {
  const { translation, readSearchIndex } = source;
  const readNumbers: VerseNumberReader = async (location) =>
    (await source.readChapter(location)).map(({ verse }) => verse);

  async function renumberListing(listing: BookListing): Promise<BookListing> {
    const lastChapter = getBook(listing.code).verseCounts.length;
    if (
      listing.lastChapter === lastChapter ||
      !BOOKS_WITH_VARYING_CHAPTER_COUNT.includes(listing.code)
    )
      return listing;
    const map = await mapStandardChapter(readNumbers, { book: listing.code, chapter: lastChapter });
    return map ? { ...listing, lastChapter } : listing;
  }

  return {
    translation,
    listBooks: async () => Promise.all((await source.listBooks()).map(renumberListing)),
    readChapter: async (location) => {
      const map = await mapStandardChapter(readNumbers, location);
      return map ? readMappedChapter(source, location, map) : source.readChapter(location);
    },
    readSearchIndex: readSearchIndex && (async () => renumberSearchIndex(await readSearchIndex())),
    findStandardVerse: async (printed) =>
      decodeVerseId(
        getShownVerseId(await mapPrintedChapter(readNumbers, printed), encodeVerseId(printed)),
      ),
  };
}
