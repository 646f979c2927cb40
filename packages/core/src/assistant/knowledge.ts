import type { LocalizedText } from "../text/ui-language";
import type { LinearClassifier } from "./classifier/linear-classifier";

// The shapes of content/assistant. Each `phrases` is in the syntax of createLexicon, and each
// `references` is a list of stored references separated by semicolons.

export interface Theme {
  readonly name: LocalizedText;
  readonly phrases: string;
  readonly references: string;
  /** Words that mark a song on this theme in its tags, title or lyrics. */
  readonly songTerms: string;
  /** Tags of songs that also suit this theme. */
  readonly relatedTags: string;
  /** True when naming it, as in "I feel lonely", is itself a request for Scripture. */
  readonly isFeeling: boolean;
}

export interface TopicalEntry {
  readonly phrases: string;
  /** Looser words, which select the entry once the kind of request is known. */
  readonly topicPhrases: string;
}

export interface Doctrine extends TopicalEntry {
  readonly views: readonly (LocalizedText & { readonly references: string })[];
}

export interface Article extends LocalizedText {
  readonly phrases: string;
  readonly references?: string;
}

export interface Knowledge {
  readonly themes: readonly Theme[];
  readonly doctrines: readonly Doctrine[];
  readonly musicArticles: readonly (Article & TopicalEntry)[];
  /** Sayings that are mistaken for verses. */
  readonly sayings: readonly Article[];
  /** Biblical words that occur in songs. */
  readonly lyricTerms: readonly Article[];
  /** Correctly spelled English words, separated by spaces. They are never read as typos. */
  readonly englishWords: string;
  /** Everyday words for what each help article covers, by the article's id. */
  readonly helpWords: Readonly<Partial<Record<string, string>>>;
  readonly intentModel: LinearClassifier;
}

export const KNOWLEDGE_PATH = "assistant/knowledge.data";

export function splitReferenceList(references: string = ""): string[] {
  return references.split(/\s*;\s*/).filter(Boolean);
}
