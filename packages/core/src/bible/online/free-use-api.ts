import * as v from "valibot";
import type { Bible, BookListing, Translation } from "../bible";
import { getBook, isBookCode } from "../books";
import { createPromiseCache } from "../promise-cache";
import { fetchJson, parseResponse } from "./fetch-json";
import { chapterSchema, convertChapter, numberSchema } from "./free-use-chapter";
import { normalizeLanguageCode } from "./language-codes";

export interface CatalogEntry {
  readonly translation: Translation;
  readonly englishName: string;
  readonly languageEnglishName: string;
  readonly bookCount: number;
}

const CACHED_CHAPTER_COUNT = 60;
const optionalTextSchema = v.nullish(v.string(), "");

const catalogEntrySchema = v.object({
  id: v.string(),
  name: v.string(),
  englishName: optionalTextSchema,
  shortName: optionalTextSchema,
  language: v.string(),
  languageName: optionalTextSchema,
  languageEnglishName: optionalTextSchema,
  textDirection: v.fallback(v.picklist(["ltr", "rtl"]), "ltr"),
  licenseUrl: v.fallback(v.pipe(v.string(), v.regex(/^https?:\/\//)), ""),
  licenseNotice: optionalTextSchema,
  numberOfBooks: v.number(),
});

const bookSchema = v.object({
  id: v.string(),
  name: v.string(),
  commonName: optionalTextSchema,
  firstChapterNumber: numberSchema,
  lastChapterNumber: numberSchema,
});

export function getTranslationUrl(baseUrl: string, translationId: string, path: string): string {
  return `${baseUrl}/api/${encodeURIComponent(translationId)}/${path}.json`;
}

export function compareBookOrder(
  left: Pick<BookListing, "code">,
  right: Pick<BookListing, "code">,
): number {
  return getBook(left.code).number - getBook(right.code).number;
}

/** Lists the service's translations. A malformed entry is skipped, so that it cannot hide the rest. */
export async function fetchCatalog(baseUrl: string): Promise<CatalogEntry[]> {
  const { translations } = parseResponse(
    v.object({ translations: v.array(v.fallback(v.nullable(catalogEntrySchema), null)) }),
    await fetchJson(`${baseUrl}/api/available_translations.json`),
  );
  return translations
    .filter((entry) => entry !== null)
    .map((entry) => ({
      translation: {
        id: entry.id,
        name: entry.name,
        abbreviation: entry.shortName || entry.id,
        lang: normalizeLanguageCode(entry.language),
        languageName: entry.languageName || entry.languageEnglishName || entry.language,
        direction: entry.textDirection,
        storage: "online",
        notice: entry.licenseNotice,
        licenceUrl: entry.licenseUrl,
      },
      englishName: entry.englishName,
      languageEnglishName: entry.languageEnglishName,
      bookCount: entry.numberOfBooks,
    }));
}

/** Reads a translation chapter by chapter. Books outside the 66 are left out. */
export function createOnlineBible(baseUrl: string, translation: Translation): Bible {
  const fetchResource = (path: string): Promise<unknown> =>
    fetchJson(getTranslationUrl(baseUrl, translation.id, path));
  const fetchBooks = createPromiseCache(1, async (path: string): Promise<BookListing[]> => {
    const { books } = parseResponse(
      v.object({ books: v.array(bookSchema) }),
      await fetchResource(path),
    );
    return books
      .flatMap(({ id, name, commonName, firstChapterNumber, lastChapterNumber }) =>
        isBookCode(id)
          ? {
              code: id,
              name: commonName || name,
              firstChapter: firstChapterNumber,
              lastChapter: lastChapterNumber,
            }
          : [],
      )
      .sort(compareBookOrder);
  });
  const fetchChapter = createPromiseCache(CACHED_CHAPTER_COUNT, async (path: string) =>
    convertChapter(
      parseResponse(v.object({ chapter: chapterSchema }), await fetchResource(path)).chapter,
    ),
  );
  return {
    translation,
    listBooks: () => fetchBooks("books"),
    readChapter: async ({ book, chapter }) => {
      // The service answers a missing chapter with an HTML page, so the book list decides.
      const listing = (await fetchBooks("books")).find(({ code }) => code === book);
      const hasChapter =
        listing && chapter >= listing.firstChapter && chapter <= listing.lastChapter;
      return hasChapter ? fetchChapter(`${book}/${chapter}`) : [];
    },
  };
}
