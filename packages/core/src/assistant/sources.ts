import { createPromiseCache } from "../bible/promise-cache";
import type { Reference } from "../bible/reference";
import {
  PASSAGE_DIRECTORY_PATH,
  type PassageDirectory,
  type PassageNameRow,
} from "../bible/search/passage-names";
import { type BibleSearch, createBibleSearch } from "../bible/search/search-bible";
import type { ContentReader } from "../content/content-reader";
import { type HelpTopic, loadHelpTopics } from "../help/help-topic";
import { loadHymns } from "../hymnal/hymnal";
import { type GlossaryTerm, loadGlossary } from "../learn/glossary";
import { loadPlanTemplates, type PlanTemplate } from "../plans/plan-template";
import { createLookupKey } from "../study/study-files";
import { createStudyLibrary, type StudyLibrary } from "../study/study-library";
import {
  type Article,
  type Doctrine,
  type Knowledge,
  KNOWLEDGE_PATH,
  type Theme,
  type TopicalEntry,
} from "./knowledge";
import type { LinearClassifier } from "./classifier/linear-classifier";
import { CRISIS_MODEL_PATH, type CrisisModel } from "./crisis/crisis-model";
import {
  createCrisisDetector,
  type CrisisDetector,
  detectCrisisByRules,
} from "./crisis/detect-crisis";
import { isFunctionWord } from "./language/function-words";
import { createHelpRanker, type HelpRanker } from "./language/rank-help";
import { createLexicon, type Lexicon } from "./language/lexicon";
import { joinTerms, type Token, tokenize } from "./language/tokens";
import { createLazyFunction } from "./lazy-function";
import { createLibrarySong } from "./user-data";

/** The bundled content that answers are drawn from. Each lookup compiles on its first call. */
export interface Sources {
  /** False for createFallbackSources. */
  readonly hasKnowledge: boolean;
  readonly detectCrisis: CrisisDetector;
  readonly themes: readonly Theme[];
  readonly findThemes: Lexicon<Theme>;
  readonly findDoctrines: Lexicon<Doctrine>;
  readonly findMusicArticles: Lexicon<Article>;
  readonly findDoctrinesByTopic: Lexicon<Doctrine>;
  readonly findMusicArticlesByTopic: Lexicon<Article>;
  readonly intentModel: LinearClassifier;
  readonly findSayings: Lexicon<Article>;
  readonly findLyricTerms: Lexicon<Article>;
  readonly findGlossaryTerms: Lexicon<GlossaryTerm>;
  /** The values are stored references. */
  readonly findNamedPassages: Lexicon<string>;
  /** The traditional names of passages, then the section headings. */
  readonly passageTitles: readonly PassageNameRow[];
  readonly isKnownWord: (token: Token) => boolean;
  readonly rankHelpTopics: HelpRanker;
  readonly loadPlanTemplates: () => Promise<readonly PlanTemplate[]>;
  readonly study: StudyLibrary;
  readonly searchBible: BibleSearch;
  /** The passages behind the hymnal's hymns, by the createLookupKey of each title. */
  readonly loadHymnReferences: () => Promise<ReadonlyMap<string, readonly Reference[]>>;
}

function createPhraseLexicon<Entry extends { phrases: string }>(
  entries: readonly Entry[],
): Lexicon<Entry> {
  return createLexicon(entries.map((entry) => [entry, entry.phrases]));
}

function createTopicLexicon<Entry extends TopicalEntry>(entries: readonly Entry[]): Lexicon<Entry> {
  return createLexicon(entries.map((entry) => [entry, entry.topicPhrases]));
}

function convertToPhrase(name: string): string {
  return joinTerms(tokenize(name));
}

function createGlossaryLexicon(glossary: readonly GlossaryTerm[]): Lexicon<GlossaryTerm> {
  return createLexicon(
    glossary.map((term) => [
      term,
      [...Object.values(term.title), ...term.keywords].map(convertToPhrase).join(),
    ]),
  );
}

function createSources(
  content: ContentReader,
  knowledge: Knowledge,
  directory: Pick<PassageDirectory, "names" | "headings">,
  helpTopics: readonly HelpTopic[],
  glossary: readonly GlossaryTerm[],
  detectCrisis: CrisisDetector,
): Sources {
  const englishWords = new Set(knowledge.englishWords.split(" "));
  return {
    hasKnowledge: true,
    detectCrisis,
    themes: knowledge.themes,
    findThemes: createPhraseLexicon(knowledge.themes),
    findDoctrines: createPhraseLexicon(knowledge.doctrines),
    findMusicArticles: createPhraseLexicon(knowledge.musicArticles),
    findDoctrinesByTopic: createTopicLexicon(knowledge.doctrines),
    findMusicArticlesByTopic: createTopicLexicon(knowledge.musicArticles),
    intentModel: knowledge.intentModel,
    findSayings: createPhraseLexicon(knowledge.sayings),
    findLyricTerms: createPhraseLexicon(knowledge.lyricTerms),
    findNamedPassages: createLexicon(
      directory.names.map(([code, nameKey]) => [code, nameKey.trim().replace(/ /g, " ~ ")]),
    ),
    passageTitles: [...directory.names, ...directory.headings],
    findGlossaryTerms: createLazyFunction(() => createGlossaryLexicon(glossary)),
    loadPlanTemplates: () => loadPlanTemplates(content),
    isKnownWord: (token) => englishWords.has(token.term) || isFunctionWord(token),
    rankHelpTopics: createLazyFunction(() => createHelpRanker(helpTopics, knowledge.helpWords)),
    study: createStudyLibrary(content),
    searchBible: createBibleSearch(content),
    loadHymnReferences: createPromiseCache<void, Map<string, readonly Reference[]>>(1, async () => {
      const hymns = (await loadHymns(content)).map(createLibrarySong);
      return new Map(hymns.map((hymn) => [createLookupKey(hymn.title), hymn.linkedReferences]));
    }),
  };
}

export async function loadSources(content: ContentReader): Promise<Sources> {
  const files = await Promise.all([
    content.readJson<Knowledge>(KNOWLEDGE_PATH),
    content.readJson<PassageDirectory>(PASSAGE_DIRECTORY_PATH),
    loadHelpTopics(content),
    loadGlossary(content),
    content.readJson<CrisisModel>(CRISIS_MODEL_PATH).then(createCrisisDetector),
  ]);
  return createSources(content, ...files);
}

/** For when loadSources fails: enough to detect a crisis and to check the cloud's quotations. */
export function createFallbackSources(content: ContentReader): Sources {
  const knowledge = {
    themes: [],
    doctrines: [],
    musicArticles: [],
    sayings: [],
    lyricTerms: [],
    englishWords: "",
    helpWords: {},
    intentModel: { labels: [], weights: {} },
  };
  return {
    ...createSources(content, knowledge, { names: [], headings: [] }, [], [], detectCrisisByRules),
    hasKnowledge: false,
    // Without the word list, a correct word cannot be told from a typo.
    isKnownWord: () => true,
  };
}
