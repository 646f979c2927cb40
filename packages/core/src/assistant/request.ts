import type { BookCode } from "../bible/books";
import { decodeReference, doReferencesOverlap, type Reference } from "../bible/reference";
import { createLookupKey } from "../study/study-files";
import type { UiLanguage } from "../text/ui-language";
import { predictProbabilities } from "./classifier/linear-classifier";
import { extractFeatures } from "./intent/intent-model";
import { maskEntities } from "./intent/mask-entities";
import type { Theme } from "./knowledge";
import { findBookMentions } from "./language/book-mentions";
import { type Citation, findCitations } from "./language/citations";
import { type ChordMention, findChordMentions } from "./language/chord-mentions";
import { type Concept, findConcepts } from "./language/concepts";
import { detectPromptLanguage, isFunctionWord } from "./language/function-words";
import { type Lexicon, type LexiconMatch, rankMatches } from "./language/lexicon";
import { extractQuantities, type Quantities } from "./language/quantities";
import { findAppFeatures } from "./language/app-features";
import { findRelativeCitations, findSpokenChapter } from "./language/relative-references";
import {
  findHymnNumberMentions,
  findTitleMentions,
  type SongMention,
} from "./language/song-mentions";
import {
  createTermSet,
  doSpansOverlap,
  isInsideSpans,
  type Span,
  type Token,
  tokenize,
} from "./language/tokens";
import { createPhraseFormatter, type PhraseFormatter } from "./phrases/format-phrase";
import type { Sources } from "./sources";
import type { Subject } from "./subject";
import type { LibrarySong, SetlistOutline, UserData } from "./user-data";

/** A prompt with its concepts and entities extracted, and the data to answer it from. */
export interface Request {
  readonly prompt: string;
  readonly tokens: readonly Token[];
  readonly language: UiLanguage;
  readonly concepts: readonly LexiconMatch<Concept>[];
  readonly themes: readonly LexiconMatch<Theme>[];
  readonly appFeatures: Readonly<ReturnType<typeof findAppFeatures>>;
  readonly quantities: Quantities;
  readonly chords: readonly ChordMention[];
  readonly citations: readonly Citation[];
  readonly books: readonly BookCode[];
  readonly songMentions: readonly SongMention[];
  /** The words that are not grammar, a concept, a quantity, a chord, a reference or a title. */
  readonly contentTokens: readonly Token[];
  /** The content words that name no theme. */
  readonly nonThemeTokens: readonly Token[];
  /** Each of these is named in the prompt, or else is the chat's subject. */
  readonly passage: Reference | null;
  readonly song: LibrarySong | null;
  readonly setlist: SetlistOutline | null;
  readonly passageOrigin: "citation" | "name" | "subject" | null;
  /** The intent model's probability for each skill that has example requests. */
  readonly skillProbabilities: ReadonlyMap<string, number>;
  /** The most probable of those skills, if it reaches MIN_LIKELY_PROBABILITY. */
  readonly likelySkill: string | null;
  /** Song ids and references to leave out, after "more" or "swap the first one". */
  readonly skippedIds: readonly string[];
  /** The songs that stay when one song of a set is replaced. */
  readonly keptSongIds: readonly string[];
  readonly sources: Sources;
  readonly userData: UserData;
  /** Returns whether the prompt has any of `concepts`. */
  readonly hasConcept: (...concepts: Concept[]) => boolean;
  readonly findBestMatch: <Value>(
    lexicon: Lexicon<Value>,
  ) => { value: Value; weight: number } | null;
  readonly formatPhrase: PhraseFormatter;
}

export interface RequestContext extends Partial<Pick<Request, "skippedIds" | "keptSongIds">> {
  readonly sources: Sources;
  readonly userData: UserData;
  /** Candidates for "this", most recent first. */
  readonly subjects: readonly Subject[];
  readonly fallbackLanguage: UiLanguage;
  /** Overrides detection. */
  readonly language?: UiLanguage;
}

/** Only this much of a prompt is searched for a request. Crisis detection reads all of it. */
const MAX_PARSED_LENGTH = 400;

/** Theme words that usually just describe the situation, as in "my friend is sick". */
const INCIDENTAL_WORDS = createTermSet(`
  friend friends church together job night evening mother wife husband promise promises needs wait
  confused scripture work home honestly content power spirit truth singing music musicians choir travel साथी दोस्त काम समझ रात मण्डली
  कलीसिया सङ्गति सेवा sathi kaam sangati mandali sewa`);
const TOPIC_MARKERS = createTermSet("about abt on बारे बारेमा विषयमा bare barema par");

const MIN_LIKELY_PROBABILITY = 0.4;

function convertToSpan(tokens: readonly Token[], { startIndex, endIndex }: Citation): Span {
  const countTokensBefore = (index: number): number =>
    tokens.filter(({ offset }) => offset < index).length;
  return { start: countTokensBefore(startIndex), end: countTokensBefore(endIndex) };
}

function isIncidental(tokens: readonly Token[], { start, end }: Span): boolean {
  return (
    end - start === 1 &&
    tokens[start]!.forms.some((form) => INCIDENTAL_WORDS.has(form)) &&
    ![tokens[start - 1], tokens[end]].some((token) => token && TOPIC_MARKERS.has(token.term))
  );
}

function findNamedSetlist(prompt: string, { setlists }: UserData): SetlistOutline | undefined {
  const promptKey = ` ${createLookupKey(prompt)} `;
  return setlists.find(({ name }) => promptKey.includes(` ${createLookupKey(name)} `));
}

function excludeOverlaps<Item extends Span>(
  items: readonly Item[],
  spans: readonly Span[],
): Item[] {
  return items.filter((item) => !spans.some((span) => doSpansOverlap(item, span)));
}

/** Keeps matches that a gap merely stretches across one of `spans`. */
function excludeContained<Item extends Span>(
  items: readonly Item[],
  spans: readonly Span[],
): Item[] {
  return items.filter(
    ({ start, end }) => !isInsideSpans(start, spans) && !isInsideSpans(end - 1, spans),
  );
}

export function parseRequest(fullPrompt: string, context: RequestContext): Request {
  const { sources, userData, subjects, skippedIds = [], keptSongIds = [] } = context;
  const { isKnownWord } = sources;
  const prompt = fullPrompt.slice(0, MAX_PARSED_LENGTH);
  const tokens = tokenize(prompt);
  const getSubjectId = (type: Subject["type"]): string =>
    subjects.find((subject) => subject.type === type)?.id ?? "";
  const subjectPassage = decodeReference(getSubjectId("passage"));
  const allConcepts = findConcepts(tokens, isKnownWord);
  const allThemes = sources.findThemes(tokens, isKnownWord);
  const appFeatures = findAppFeatures(tokens, isKnownWord);

  // "Bhajan 23" is a hymn when the library has it, and otherwise a psalm.
  const hymnMentions = findHymnNumberMentions(tokens, userData);
  const writtenCitations = findCitations(prompt).filter(
    (citation) =>
      !hymnMentions.some((mention) => doSpansOverlap(mention, convertToSpan(tokens, citation))) &&
      (citation.exists || !/^(?:bhajan|भजन) ?\d+$/i.test(citation.label)),
  );
  const citations =
    writtenCitations.length > 0 ? writtenCitations : findRelativeCitations(prompt, subjectPassage);
  const citationSpans = citations.map((citation) => convertToSpan(tokens, citation));
  const titleMentions = findTitleMentions(
    tokens,
    userData,
    (index) => allConcepts.some(({ start, end }) => start === index && end === index + 1),
    (index) => isInsideSpans(index, allThemes),
  );
  const songMentions = [
    ...hymnMentions,
    ...excludeOverlaps(titleMentions, [...citationSpans, ...hymnMentions]),
  ];
  const entitySpans = [...citationSpans, ...songMentions];

  const concepts = excludeContained(allConcepts, entitySpans);
  const quantities = extractQuantities(tokens, concepts, entitySpans);
  const chords = findChordMentions(tokens, [...entitySpans, ...quantities.spans]);
  const isConceptWord = (index: number): boolean =>
    concepts.some(({ start, end }) => index === start || index === end - 1);
  const bookMentions = findBookMentions(tokens, (token) => {
    const index = tokens.indexOf(token);
    // Only an exact name displaces the open passage. "Galati" is both Galatians and "mistake".
    return (
      subjectPassage !== null ||
      isKnownWord(token) ||
      isInsideSpans(
        index,
        [...allThemes, ...concepts.filter(({ value }) => value !== "check")].filter(
          ({ wordCount }) => wordCount === 1,
        ),
      )
    );
  });
  const parsedSpans = [...entitySpans, ...quantities.spans, ...chords];

  const hasConcept = (...names: Concept[]): boolean =>
    concepts.some(({ value }) => names.includes(value));
  // Beside a word about chords, "numbers" is not the book.
  const books = [
    ...new Set(excludeOverlaps(bookMentions, entitySpans).flatMap((mention) => mention.books)),
  ].filter((book) => book !== "NUM" || !hasConcept("chord", "musician"));
  const citedPassage =
    citations.find(({ exists }) => exists)?.reference ?? findSpokenChapter(prompt, books[0]);
  const [passageName] = rankMatches(
    excludeOverlaps(sources.findNamedPassages(tokens, isKnownWord), entitySpans),
  );
  // One word, such as "resurrection", yields to a theme or to the passage on the screen.
  const candidatePassage =
    passageName && (passageName.weight > 1 || (!subjectPassage && allThemes.length === 0))
      ? decodeReference(passageName.value)
      : null;
  // "Born again" with John 3:3 open is about that verse, not the whole story.
  const namedPassage =
    candidatePassage &&
    subjectPassage?.verse &&
    doReferencesOverlap(candidatePassage, subjectPassage)
      ? null
      : candidatePassage;
  const language =
    context.language ??
    detectPromptLanguage(
      tokens.filter((_, index) => !isInsideSpans(index, titleMentions)),
      detectPromptLanguage(tokens, context.fallbackLanguage),
    );
  const quantityName = quantities.minutes ? "MINUTES" : quantities.dayCount ? "DAYS" : null;
  const features = extractFeatures({
    words: maskEntities(tokens, [
      ["REF", citationSpans],
      ["SONG", songMentions],
      ["CHORD", chords],
      ["BOOK", books.length > 0 ? bookMentions : []],
      [quantityName ?? "NUM", quantityName ? quantities.spans : []],
    ]),
    concepts: concepts.map(({ value }) => value),
    namesAppFeature: appFeatures.length > 0,
    subjectType: subjects[0]?.type ?? null,
  });
  const skills = sources.intentModel.labels;
  const probabilities = predictProbabilities(sources.intentModel, features);
  const likelySkill =
    skills[probabilities.indexOf(Math.max(...probabilities, MIN_LIKELY_PROBABILITY))];
  const themes = excludeContained(allThemes, entitySpans).filter(
    (match) => !isIncidental(tokens, match),
  );
  const contentTokens = tokens.filter(
    (token, index) =>
      !isFunctionWord(token) &&
      !/^\d/.test(token.term) &&
      !isConceptWord(index) &&
      !isInsideSpans(index, parsedSpans),
  );

  return {
    prompt: fullPrompt,
    tokens,
    language,
    concepts,
    themes,
    appFeatures,
    quantities,
    chords,
    citations,
    books,
    songMentions,
    contentTokens,
    nonThemeTokens: contentTokens.filter((token) => !isInsideSpans(tokens.indexOf(token), themes)),
    passage: citedPassage ?? namedPassage ?? subjectPassage,
    passageOrigin:
      (citedPassage && "citation") ?? (namedPassage && "name") ?? (subjectPassage && "subject"),
    song: songMentions[0]?.song ?? userData.songsById.get(getSubjectId("song")) ?? null,
    setlist:
      userData.setlists.find(({ id }) => id === getSubjectId("setlist")) ??
      findNamedSetlist(prompt, userData) ??
      null,
    skippedIds,
    keptSongIds,
    sources,
    userData,
    skillProbabilities: new Map(skills.map((skill, index) => [skill, probabilities[index]!])),
    likelySkill: likelySkill ?? null,
    hasConcept,
    findBestMatch: (lexicon) => rankMatches(lexicon(tokens, isKnownWord))[0] ?? null,
    formatPhrase: createPhraseFormatter(language),
  };
}
