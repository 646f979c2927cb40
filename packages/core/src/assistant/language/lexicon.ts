import { isWithinEditDistance } from "../../search/edit-distance";
import { containsDevanagari } from "../../text/devanagari";
import { createLazyFunction } from "../lazy-function";
import { expandChatSpelling } from "./chat-spellings";
import { getPhoneticKey, normalizeTerm, type Span, type Token } from "./tokens";

export interface LexiconMatch<Value> extends Span {
  readonly value: Value;
  /** The number of words in the matched phrase, without gaps. */
  readonly wordCount: number;
}

/** A token for which `isKnownWord` is true matches only as written, never by sound or as a typo. */
export type Lexicon<Value> = (
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
) => LexiconMatch<Value>[];

interface Slot {
  readonly words: readonly string[];
  readonly maxGap: number;
}

interface Phrase<Value> {
  readonly value: Value;
  readonly slots: readonly Slot[];
}

type LexiconEntries<Value> = readonly (readonly [value: Value, phrases: string])[];

interface Vocabulary {
  readonly words: ReadonlySet<string>;
  readonly wordsByPhoneticKey: ReadonlyMap<string, string[]>;
  readonly wordsByInitial: ReadonlyMap<string, string[]>;
}

const MAX_GAP = 4;
const MIN_TYPO_LENGTH = 4;
const MIN_DOUBLE_TYPO_LENGTH = 9;

export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

function normalizePhraseWord(word: string): string {
  return word.endsWith("*") ? `${normalizeTerm(word.slice(0, -1))}*` : normalizeTerm(word);
}

function parsePhrase(phrase: string): Slot[] {
  const slots: Slot[] = [];
  let maxGap = 0;
  for (const part of phrase.match(/\S+/g) ?? []) {
    if (part !== "~") slots.push({ words: part.split("|").map(normalizePhraseWord), maxGap });
    maxGap = part === "~" ? maxGap + MAX_GAP : 0;
  }
  return slots;
}

/** Short keys collide easily, so they keep an initial aspirate: `theek` is not टीका. */
function createSoundKey(term: string): string {
  const key = getPhoneticKey(term);
  return key.length <= 3 && /^(?:[kgtd]h|[खघठढथध])/.test(term) ? key.toUpperCase() : key;
}

function createVocabulary(words: ReadonlySet<string>): Vocabulary {
  const wordsByPhoneticKey = new Map<string, string[]>();
  const wordsByInitial = new Map<string, string[]>();
  for (const word of words) {
    if (containsDevanagari(word)) appendToGroup(wordsByPhoneticKey, createSoundKey(word), word);
    else appendToGroup(wordsByInitial, word.charAt(0), word);
  }
  return { words, wordsByPhoneticKey, wordsByInitial };
}

function listPrefixPatterns(text: string, minLength: number): string[] {
  const patterns: string[] = [];
  for (let length = minLength; length <= text.length; length++)
    patterns.push(`${text.slice(0, length)}*`);
  return patterns;
}

/** Undoes the romanised Hindi oblique and plural: `gusse` is `gussa`, and `chintaon` is `chinta`. */
function listRomanisedStems(term: string): string[] {
  const stem = /^([a-z]{4,}?)(?:e|on)$/.exec(term)?.[1];
  return stem ? [stem] : [];
}

function isTypoOf(term: string, word: string): boolean {
  if (word.endsWith("*")) {
    const stem = word.slice(0, -1);
    return (
      stem.length > MIN_TYPO_LENGTH + 1 &&
      [-1, 0, 1].some((extra) => isWithinEditDistance(term.slice(0, stem.length + extra), stem, 1))
    );
  }
  if (word.length < MIN_TYPO_LENGTH) return false;
  // In a short word, a replaced letter usually makes another word.
  const isShort = term.length === word.length && word.length <= MIN_TYPO_LENGTH + 1;
  if (isShort && ![...word].every((letter) => term.includes(letter))) return false;
  return isWithinEditDistance(term, word, term.length >= MIN_DOUBLE_TYPO_LENGTH ? 2 : 1);
}

/** Returns the vocabulary words that `token` stands for: as written or by sound, else as a typo. */
function resolveToken(token: Token, vocabulary: Vocabulary, isKnown: boolean): string[] {
  const { term, forms } = token;
  const exactWords = [...forms, ...listPrefixPatterns(term, 2)].filter((form) =>
    vocabulary.words.has(form),
  );
  if (isKnown || /[\d#/]/.test(term)) return exactWords;

  const minKeyLength = containsDevanagari(term) || exactWords.length > 0 ? 4 : 3;
  const keys = [...forms, ...listRomanisedStems(term)]
    .map(createSoundKey)
    .filter((key) => key.length >= minKeyLength);
  const phoneticWords = [...keys, ...keys.map((key) => `${key}*`)]
    .concat(listPrefixPatterns(keys[0] ?? "", 4))
    .flatMap((key) => vocabulary.wordsByPhoneticKey.get(key) ?? []);
  const words = [...exactWords, ...phoneticWords];
  if (words.length > 0 || term.length < MIN_TYPO_LENGTH) return words;

  const spellings = [term, term.replace(/s$/, "")].filter(
    ({ length }) => length >= MIN_TYPO_LENGTH,
  );
  return (vocabulary.wordsByInitial.get(term.charAt(0)) ?? []).filter((word) =>
    spellings.some((spelling) => isTypoOf(spelling, word)),
  );
}

/** Returns the token index after the last slot, or null when the slots from `slotIndex` do not match. */
function matchSlots(
  slots: readonly Slot[],
  slotIndex: number,
  tokenWords: readonly string[][],
  tokenIndex: number,
): number | null {
  const slot = slots[slotIndex];
  if (!slot) return tokenIndex;
  const lastIndex = Math.min(tokenIndex + slot.maxGap, tokenWords.length - 1);
  for (let index = tokenIndex; index <= lastIndex; index++) {
    if (!tokenWords[index]!.some((word) => slot.words.includes(word))) continue;
    const end = matchSlots(slots, slotIndex + 1, tokenWords, index + 1);
    if (end !== null) return end;
  }
  return null;
}

function compileLexicon<Value>(entries: LexiconEntries<Value>): Lexicon<Value> {
  const phrasesByFirstWord = new Map<string, Phrase<Value>[]>();
  const words = new Set<string>();
  for (const [value, phrases] of entries) {
    for (const slots of phrases.split(",").map(parsePhrase)) {
      const phrase = { value, slots };
      for (const word of slots[0]?.words ?? []) appendToGroup(phrasesByFirstWord, word, phrase);
      for (const slot of slots) for (const word of slot.words) words.add(word);
    }
  }
  const vocabulary = createVocabulary(words);

  return (tokens, isKnownWord) => {
    const tokenWords = tokens
      .map(expandChatSpelling)
      .map((token) => resolveToken(token, vocabulary, isKnownWord(token)));
    const matches: LexiconMatch<Value>[] = [];
    tokenWords.forEach((firstWords, start) => {
      // A token can stand for several of a phrase's first words.
      const matchedPhrases: Phrase<Value>[] = [];
      for (const word of firstWords) {
        for (const phrase of phrasesByFirstWord.get(word) ?? []) {
          const end = matchSlots(phrase.slots, 1, tokenWords, start + 1);
          if (end === null || matchedPhrases.includes(phrase)) continue;
          matchedPhrases.push(phrase);
          matches.push({ value: phrase.value, start, end, wordCount: phrase.slots.length });
        }
      }
    });
    return matches;
  };
}

/**
 * Finds comma-separated phrases for each value, and compiles them on the first call. In a phrase,
 * `a|b` is either word, `stem*` is a prefix and each `~` skips up to MAX_GAP words. A Devanagari
 * word also matches its romanisations.
 */
export function createLexicon<Value>(entries: LexiconEntries<Value>): Lexicon<Value> {
  return createLazyFunction(() => compileLexicon(entries));
}

/** Creates a lexicon from a table whose keys are the values to find. */
export function createNamedLexicon<Name extends string>(
  table: Record<Name, string>,
): Lexicon<Name> {
  return createLexicon(Object.entries(table) as [Name, string][]);
}

/** Returns each matched value with its weight, strongest first. Longer phrases weigh more. */
export function rankMatches<Value>(
  matches: readonly LexiconMatch<Value>[],
): { value: Value; weight: number }[] {
  const weights = new Map<Value, number>();
  for (const { value, wordCount } of matches)
    weights.set(value, (weights.get(value) ?? 0) + 2 * wordCount - 1);
  return [...weights]
    .map(([value, weight]) => ({ value, weight }))
    .sort((left, right) => right.weight - left.weight);
}
