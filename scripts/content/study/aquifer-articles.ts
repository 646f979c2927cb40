import type { BookCode } from "@worship/core/bible/books";
import { decodeVerseId } from "@worship/core/bible/reference";
import { isSourceAvailable, type PinnedSource, readSourceFile } from "../pinned-sources";

const LANGUAGE_DIRECTORIES = { en: "eng", hi: "hin" } as const;

export type AquiferLanguage = keyof typeof LANGUAGE_DIRECTORIES;
export const AQUIFER_LANGUAGES: readonly AquiferLanguage[] = ["en", "hi"];

/** An item of a BibleAquifer content file. */
export interface AquiferArticle {
  /** The same for an article and its translations. */
  readonly reference_id: number;
  readonly title: string;
  /** `BBCCCVVV` or `BBCCCVVV-BBCCCVVV`, except in the dictionary. */
  readonly index_reference: string;
  /** HTML. */
  readonly content: string;
}

/** Returns an empty array when `source` is unavailable or lacks `language`. */
export function readArticles(source: PinnedSource, language: AquiferLanguage): AquiferArticle[] {
  if (!isSourceAvailable(source)) return [];
  return Object.keys(source.sha256ByPath)
    .filter((filePath) => filePath.startsWith(`${LANGUAGE_DIRECTORIES[language]}/`))
    .flatMap((filePath) => JSON.parse(readSourceFile(source, filePath).toString()));
}

export function readArticlesByBook(
  source: PinnedSource,
  language: AquiferLanguage,
): Partial<Record<BookCode, AquiferArticle[]>> {
  const articlesByBook: Partial<Record<BookCode, AquiferArticle[]>> = {};
  for (const article of readArticles(source, language)) {
    const { book } = decodeVerseId(parseInt(article.index_reference, 10));
    (articlesByBook[book] ??= []).push(article);
  }
  return articlesByBook;
}
