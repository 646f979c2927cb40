import { BOOKS } from "@worship/core/bible/books";
import { clampReference } from "@worship/core/bible/parse-reference";
import { decodeVerseId, encodeReference } from "@worship/core/bible/reference";
import {
  createLookupKey,
  type KeyTermEntry,
  type PassageText,
  STUDY_PATHS,
} from "@worship/core/study/study-files";
import type { NoteSource } from "@worship/core/study/study-sources";
import { writeContentFile } from "../content-step";
import type { PinnedSource } from "../pinned-sources";
import {
  AQUIFER_LANGUAGES,
  type AquiferArticle,
  readArticles,
  readArticlesByBook,
} from "./aquifer-articles";
import { extractParagraphs } from "./markup-text";
import type { PublicDomainWorks } from "./public-domain-works";

function convertNote({ index_reference, content }: AquiferArticle): PassageText {
  const [start, end = start] = index_reference.split("-").map(Number).map(decodeVerseId);
  const reference = clampReference({ ...start!, endChapter: end!.chapter, endVerse: end!.verse });
  if (!reference) throw new Error(`index_reference ${index_reference} does not exist`);
  return {
    reference: encodeReference(reference),
    // Tyndale separates the remarks within one note with bullets.
    text: extractParagraphs(content).join("\n").replaceAll(" • ", "\n"),
  };
}

export function buildAquiferNotes(noteSource: NoteSource, pinnedSource: PinnedSource): void {
  for (const language of AQUIFER_LANGUAGES) {
    const articlesByBook = readArticlesByBook(pinnedSource, language);
    for (const { code } of BOOKS) {
      const notes = articlesByBook[code]?.map(convertNote);
      if (notes) writeContentFile(STUDY_PATHS.getNotesPath(noteSource, language, code), notes);
    }
  }
}

export function buildHenryNotes(henry: PublicDomainWorks["henry"]): void {
  for (const { code } of BOOKS)
    writeContentFile(STUDY_PATHS.getNotesPath("henry", "en", code), henry[code].comments);
}

export function buildKeyTerms(source: PinnedSource): void {
  for (const language of AQUIFER_LANGUAGES) {
    const entries = readArticles(source, language).map(
      ({ reference_id, title, content }): KeyTermEntry => ({
        id: reference_id,
        key: createLookupKey(title),
        term: title.trim(),
        text: extractParagraphs(content).join("\n"),
      }),
    );
    if (entries.length > 0) writeContentFile(STUDY_PATHS.getKeyTermsPath(language), entries);
  }
}
