import type { BookCode } from "../bible/books";
import { createPromiseCache } from "../bible/promise-cache";
import {
  createReference,
  decodeReference,
  doReferencesOverlap,
  getVerseIdRange,
  type Reference,
} from "../bible/reference";
import type { ContentReader } from "../content/content-reader";
import type { LocalizedText, UiLanguage } from "../text/ui-language";
import {
  type BookGuide,
  type BookGuideFile,
  createLookupKey,
  type CrossReferenceFile,
  type KeyTermEntry,
  type Outline,
  type PassageText,
  STUDY_PATHS,
  type TopicFile,
} from "./study-files";
import type { NoteSource, StudySource, TopicSource } from "./study-sources";

export interface StudyNote extends PassageText {
  readonly source: StudySource;
  readonly language: UiLanguage;
}

export interface PassageList {
  readonly source: TopicSource;
  readonly references: readonly string[];
}

export interface KeyTerm {
  readonly source: StudySource;
  readonly language: UiLanguage;
  readonly term: string;
  readonly text: string;
}

/**
 * Reads the study data. Text comes in `language` where its source has it, else in English. A
 * source that the build lacks gives an empty array or null.
 */
export interface StudyLibrary {
  /** Returns the notes that overlap `reference`, in Bible order. */
  getNotes(source: NoteSource, reference: Reference, language: UiLanguage): Promise<StudyNote[]>;
  getChapterSummary(
    book: BookCode,
    chapter: number,
    language: UiLanguage,
  ): Promise<StudyNote | null>;
  getChapterOutline(book: BookCode, chapter: number): Promise<Outline>;
  getBookGuide(book: BookCode, language: UiLanguage): Promise<BookGuide | null>;
  /** Returns related passages outside `reference`, strongest first. */
  getCrossReferences(reference: Reference, limit: number): Promise<PassageList | null>;
  /** Looks up an English topic name. OpenBible's lists are ranked; Nave's are not. */
  findTopic(name: string): Promise<PassageList | null>;
  /** Looks up an English or Hindi headword. */
  findKeyTerm(term: string, language: UiLanguage): Promise<KeyTerm | null>;
}

/** Resolves to null when the build lacks `path`. */
type OptionalJsonReader = <Value>(path: string) => Promise<Value | null>;

const CACHED_FILE_COUNT = 12;
const TOPIC_SOURCES: readonly TopicSource[] = ["openBible", "nave"];
const KEY_TERM_LANGUAGES: readonly UiLanguage[] = ["en", "hi"];

function overlapsReference(code: string, reference: Reference): boolean {
  const decodedReference = decodeReference(code);
  return decodedReference !== null && doReferencesOverlap(decodedReference, reference);
}

async function readLocalizedItems<Item>(
  readJson: OptionalJsonReader,
  getPath: (language: UiLanguage) => string,
  language: UiLanguage,
): Promise<{ items: Item[]; language: UiLanguage }> {
  const items = await readJson<Item[]>(getPath(language));
  if (items) return { items, language };
  return { items: (await readJson<Item[]>(getPath("en"))) ?? [], language: "en" };
}

function rankCrossReferences(file: CrossReferenceFile, reference: Reference): string[] {
  const [startId, endId] = getVerseIdRange(reference);
  const weights = new Map<string, number>();
  for (const [verseId, links] of Object.entries(file.linksByVerse)) {
    if (Number(verseId) < startId || Number(verseId) > endId) continue;
    for (const [target, weight] of links) weights.set(target, (weights.get(target) ?? 0) + weight);
  }
  return [...weights].sort((left, right) => right[1] - left[1]).map(([target]) => target);
}

/** Returns the first `limit` of `codes` that overlap neither `origin` nor an earlier result. */
function selectDistinctPassages(codes: string[], origin: Reference, limit: number): string[] {
  const selectedCodes: string[] = [];
  for (const code of codes) {
    if (selectedCodes.length >= limit) break;
    const candidate = decodeReference(code)!;
    const isDuplicate =
      doReferencesOverlap(candidate, origin) ||
      selectedCodes.some((selectedCode) => overlapsReference(selectedCode, candidate));
    if (!isDuplicate) selectedCodes.push(code);
  }
  return selectedCodes;
}

export function createStudyLibrary(content: ContentReader): StudyLibrary {
  const readJson = createPromiseCache(CACHED_FILE_COUNT, async (path: string) =>
    content.hasFile(path) ? content.readJson(path) : null,
  ) as OptionalJsonReader;
  return {
    async getNotes(source, reference, preferredLanguage) {
      const { items, language } = await readLocalizedItems<PassageText>(
        readJson,
        (fileLanguage) => STUDY_PATHS.getNotesPath(source, fileLanguage, reference.book),
        preferredLanguage,
      );
      return items
        .filter((note) => overlapsReference(note.reference, reference))
        .map((note) => ({ ...note, source, language }));
    },

    async getChapterSummary(book, chapter, language) {
      const path = STUDY_PATHS.getSummariesPath(book);
      const text = (await readJson<Record<number, LocalizedText>>(path))?.[chapter]?.[language];
      return text ? { reference: `${book} ${chapter}`, text, source: "app", language } : null;
    },

    async getChapterOutline(book, chapter) {
      const file = await readJson<BookGuideFile>(STUDY_PATHS.getBookGuidePath(book));
      const entries = (file?.chapterHeadings ?? []).filter(({ reference }) =>
        overlapsReference(reference, createReference(book, chapter)),
      );
      return { source: "henry", entries };
    },

    async getBookGuide(book, language) {
      const file = await readJson<BookGuideFile>(STUDY_PATHS.getBookGuidePath(book));
      if (!file) return null;
      const translations = file.sections.filter((section) => section.language === language);
      const sections = file.sections
        .filter((section) => section.language === "en")
        .map((section) => translations.find(({ kind }) => kind === section.kind) ?? section);
      return { sections, outline: file.outline };
    },

    async getCrossReferences(reference, limit) {
      const path = STUDY_PATHS.getCrossReferencesPath(reference.book);
      const file = await readJson<CrossReferenceFile>(path);
      if (!file) return null;
      const rankedCodes = rankCrossReferences(file, reference);
      const references = selectDistinctPassages(rankedCodes, reference, limit);
      return references.length > 0 ? { source: file.source, references } : null;
    },

    async findTopic(name) {
      const key = createLookupKey(name);
      for (const source of TOPIC_SOURCES) {
        const topics = await readJson<TopicFile>(STUDY_PATHS.getTopicsPath(source, key));
        const references = topics?.find(([topicKey]) => topicKey === key)?.[1];
        if (references) return { source, references };
      }
      return null;
    },

    async findKeyTerm(term, preferredLanguage) {
      const key = createLookupKey(term);
      for (const headwordLanguage of KEY_TERM_LANGUAGES) {
        const path = STUDY_PATHS.getKeyTermsPath(headwordLanguage);
        const match = (await readJson<KeyTermEntry[]>(path))?.find((entry) => entry.key === key);
        if (!match) continue;
        const { items, language } = await readLocalizedItems<KeyTermEntry>(
          readJson,
          STUDY_PATHS.getKeyTermsPath,
          preferredLanguage,
        );
        const entry = items.find(({ id }) => id === match.id);
        if (entry)
          return { source: "biblicaDictionary", language, term: entry.term, text: entry.text };
      }
      return null;
    },
  };
}
