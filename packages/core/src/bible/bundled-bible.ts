import type { ContentReader } from "../content/content-reader";
import { type Bible, listAllBooks, type Translation, type Verse } from "./bible";
import type { BookCode } from "./books";
import { createPromiseCache } from "./promise-cache";

const ENGLISH_DETAILS = {
  lang: "en",
  languageName: "English",
  direction: "ltr",
  storage: "bundled",
  notice: "",
  licenceUrl: "",
} as const;

const BUNDLED_TRANSLATIONS: readonly Translation[] = [
  { ...ENGLISH_DETAILS, id: "WEB", abbreviation: "WEB", name: "World English Bible" },
  { ...ENGLISH_DETAILS, id: "KJV", abbreviation: "KJV", name: "King James Version" },
  { ...ENGLISH_DETAILS, id: "ASV", abbreviation: "ASV", name: "American Standard Version" },
  {
    id: "NPIULB",
    abbreviation: "ULB",
    name: "Nepali Unlocked Literal Bible",
    lang: "ne",
    languageName: "नेपाली",
    direction: "ltr",
    storage: "bundled",
    notice: "© 2019 Door43 World Missions Community. CC BY-SA 4.0.",
    licenceUrl: "https://creativecommons.org/licenses/by-sa/4.0/",
  },
];

/** The translation that every build has. */
export const FALLBACK_TRANSLATION_ID = "WEB";

const CACHED_BOOK_COUNT = 8;

/** A book file holds one array of verses per chapter. */
export function getBookPath(translationId: string, book: BookCode): string {
  return `bible/${translationId}/${book}.bible`;
}

export function getSearchIndexPath(translationId: string): string {
  return `bible/${translationId}/search.idx`;
}

/** Lists the translations in this build. NPIULB is missing from a build without pinned sources. */
export function listBundledTranslations(content: ContentReader): Translation[] {
  return BUNDLED_TRANSLATIONS.filter(({ id }) => content.hasFile(getSearchIndexPath(id)));
}

/** The result caches parsed books, so create it once per translation. */
export function createBundledBible(content: ContentReader, translationId: string): Bible {
  const translations = listBundledTranslations(content);
  const translation = translations.find(({ id }) => id === translationId);
  if (!translation)
    throw new Error(
      `Unknown translationId "${translationId}". Expected one of: ${translations.map(({ id }) => id).join(", ")}`,
    );
  const readBook = createPromiseCache(CACHED_BOOK_COUNT, (book: BookCode) =>
    content.readJson<Verse[][]>(getBookPath(translationId, book)),
  );
  return {
    translation,
    listBooks: async () => listAllBooks(translation.lang),
    readChapter: async ({ book, chapter }) => (await readBook(book))[chapter - 1] ?? [],
    readSearchIndex: () => content.readBytes(getSearchIndexPath(translationId)),
  };
}
