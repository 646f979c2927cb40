import type { BookListing, Verse } from "@worship/core/bible/bible";
import { getBook } from "@worship/core/bible/books";
import type { SampleText, SampleTranslation } from "./sample-translations";

function createItems({ verse, text, heading, title, startsParagraph }: Verse): object[] {
  const lines = text.split("\n");
  return [
    ...(heading ? [{ type: "heading", content: [heading] }] : []),
    ...(title ? [{ type: "hebrew_subtitle", content: [title] }] : []),
    ...(startsParagraph ? [{ type: "line_break" }] : []),
    {
      type: "verse",
      number: verse,
      content: lines.length > 1 ? lines.map((line) => ({ text: line, poem: 1 })) : lines,
    },
  ];
}

async function createChapter(
  text: SampleText,
  { code }: BookListing,
  number: number,
): Promise<{ numberOfVerses: number; chapter: object }> {
  const verses = await text.readChapter({ book: code, chapter: number });
  return {
    numberOfVerses: verses.length,
    chapter: { number, content: verses.flatMap(createItems), footnotes: [] },
  };
}

async function createBook(
  text: SampleText,
  listing: BookListing,
  includesChapters: boolean,
): Promise<object> {
  const { code, name, firstChapter, lastChapter } = listing;
  const chapters = await Promise.all(
    Array.from({ length: lastChapter - firstChapter + 1 }, (_, index) =>
      createChapter(text, listing, firstChapter + index),
    ),
  );
  return {
    id: code,
    name,
    commonName: name,
    title: name,
    order: getBook(code).number,
    numberOfChapters: chapters.length,
    firstChapterNumber: firstChapter,
    lastChapterNumber: lastChapter,
    totalNumberOfVerses: chapters.reduce((sum, { numberOfVerses }) => sum + numberOfVerses, 0),
    chapters: includesChapters ? chapters : undefined,
  };
}

export async function createTranslationJson({
  text,
  fault,
  ...details
}: SampleTranslation): Promise<object> {
  return {
    ...details,
    englishName: `${details.languageEnglishName} sample`,
    licenseUrl: "https://creativecommons.org/publicdomain/mark/1.0/",
    licenseNotice: "Sample text of the development server.",
    numberOfBooks: (await text.listBooks()).length,
    listOfBooksApiLink: `/api/${details.id}/books.json`,
    completeTranslationApiLink: `/api/${details.id}/complete.json`,
  };
}

/** Returns the body of `/api/{id}/{resource}.json`, or null when there is no such resource. */
export async function createResourceJson(
  sample: SampleTranslation,
  resource: string,
): Promise<object | null> {
  const { text, fault } = sample;
  const translation = await createTranslationJson(sample);
  const listings = await text.listBooks();
  if (resource === "books" || resource === "complete") {
    const isComplete = resource === "complete";
    const servedListings = isComplete && fault === "missing-book" ? listings.slice(1) : listings;
    return {
      translation,
      books: await Promise.all(
        servedListings.map((listing) => createBook(text, listing, isComplete)),
      ),
    };
  }
  const [bookCode, chapterText] = resource.split("/");
  const chapter = Number(chapterText);
  const listing = listings.find(
    ({ code, firstChapter, lastChapter }) =>
      code === bookCode && chapter >= firstChapter && chapter <= lastChapter,
  );
  if (!listing) return null;
  return {
    translation,
    book: await createBook(text, listing, false),
    ...(await createChapter(text, listing, chapter)),
  };
}
