import type { BookCode } from "../bible/books";
import { splitSearchTerms } from "../search/fold-text";
import type { UiLanguage } from "../text/ui-language";
import type { NoteSource, StudySource, TopicSource } from "./study-sources";

// The paths and shapes of the generated study assets. Every reference is in its stored form, such
// as "JHN 3:16-18", and the paragraphs of a text are separated by "\n".

export interface PassageText {
  readonly reference: string;
  readonly text: string;
}

export interface CrossReferenceFile {
  readonly source: TopicSource;
  /** Keyed by verse id. */
  readonly linksByVerse: Record<number, [reference: string, weight: number][]>;
}

export interface BookSection {
  readonly kind: "overview" | "purpose" | "author" | "date" | "setting" | "audience" | "mainIdeas";
  readonly source: StudySource;
  readonly language: UiLanguage;
  readonly text: string;
}

export interface Outline {
  readonly source: StudySource;
  readonly entries: readonly PassageText[];
}

export interface BookGuide {
  readonly sections: readonly BookSection[];
  readonly outline: Outline;
}

export interface BookGuideFile extends BookGuide {
  /** Matthew Henry's headings for every chapter of the book. */
  readonly chapterHeadings: readonly PassageText[];
}

/** Pairs of a lookup key and its references. */
export type TopicFile = [key: string, references: string[]][];

export interface KeyTermEntry {
  /** The same for a term in every language. */
  readonly id: number;
  readonly key: string;
  readonly term: string;
  readonly text: string;
}

export const STUDY_PATHS = {
  /** `PassageText[]` in Bible order. */
  getNotesPath: (source: NoteSource, language: UiLanguage, book: BookCode): string =>
    `study/${source}-${language}/${book}.data`,
  /** A `LocalizedText` for each chapter number. */
  getSummariesPath: (book: BookCode): string => `chapter-summaries/${book}.data`,
  getCrossReferencesPath: (book: BookCode): string => `study/cross-references/${book}.data`,
  getBookGuidePath: (book: BookCode): string => `study/guides/${book}.data`,
  /** Topics are partitioned by the first character of their key. */
  getTopicsPath: (source: TopicSource, key: string): string =>
    `study/topics-${source.toLowerCase()}/${/^[a-z]/.exec(key)?.[0] ?? "other"}.data`,
  getKeyTermsPath: (language: UiLanguage): string => `study/key-terms-${language}.data`,
};

/** Returns the folded form under which a topic or key term is stored and looked up. */
export function createLookupKey(name: string): string {
  return splitSearchTerms(name).join(" ");
}
