import type { Instrument } from "../music/instruments";

export const DECKS = ["terms", "chords", "keys", "nashville", "verses"] as const;
export type Deck = (typeof DECKS)[number];

/** A card's subject. Its fields form the card's stored id, so they must not be renamed. */
export type CardSubject =
  | { readonly deck: "terms"; readonly termId: string }
  | { readonly deck: "chords"; readonly instrument: Instrument; readonly symbol: string }
  | { readonly deck: "keys"; readonly tonic: string }
  | { readonly deck: "nashville"; readonly tonic: string; readonly degree: number }
  | MemoryVerse;

export interface MemoryVerse {
  readonly deck: "verses";
  readonly translationId: string;
  readonly reference: string;
  /** Without it, `reference` is in the numbers that the translation prints. */
  readonly numbering?: "standard";
}

/** The FSRS memory state after a review. Instants are ISO 8601. */
export interface CardSchedule {
  readonly dueAt: string;
  readonly reviewedAt: string;
  readonly intervalDays: number;
  readonly stability: number;
  readonly difficulty: number;
}

export interface Flashcard {
  readonly id: string;
  readonly subject: CardSubject;
  /** Null until the first review. */
  readonly schedule: CardSchedule | null;
}

interface DeckSources {
  readonly storedCards: readonly Flashcard[];
  readonly termIds: readonly string[];
  readonly instrument: Instrument;
}

const NEW_CARDS_PER_SESSION = 10;
const CHORD_SYMBOLS =
  "G C D Em Am A E Dm F Bm D/F# G/B Cadd9 Dsus4 Asus4 Em7 Am7 G7 D7 A7 E7 B7 F#m C#m B Bb Gm Cm Cmaj7 Fmaj7".split(
    " ",
  );
const KEY_TONICS = "C G D F A Bb E Eb B Ab F# Db Gb".split(" ");
const NASHVILLE_TONICS = KEY_TONICS.slice(0, 7);
const NASHVILLE_DEGREES = [4, 5, 6, 2, 3];

export function createFlashcard(subject: CardSubject): Flashcard {
  const sortedEntries = Object.entries(subject).sort(([left], [right]) => (left < right ? -1 : 1));
  return { id: sortedEntries.map(([, value]) => value).join(":"), subject, schedule: null };
}

function listSubjects(
  deck: Deck,
  { storedCards, termIds, instrument }: DeckSources,
): CardSubject[] {
  switch (deck) {
    case "terms":
      return termIds.map((termId) => ({ deck, termId }));
    case "chords":
      return CHORD_SYMBOLS.map((symbol) => ({ deck, instrument, symbol }));
    case "keys":
      return KEY_TONICS.map((tonic) => ({ deck, tonic }));
    case "nashville":
      return NASHVILLE_TONICS.flatMap((tonic) =>
        NASHVILLE_DEGREES.map((degree) => ({ deck, tonic, degree })),
      );
    case "verses":
      return storedCards.map(({ subject }) => subject).filter((subject) => subject.deck === deck);
  }
}

/** Returns a deck in teaching order, with the stored schedule of each reviewed card. */
export function listDeckCards(deck: Deck, sources: DeckSources): Flashcard[] {
  const storedById = new Map(sources.storedCards.map((card) => [card.id, card]));
  return listSubjects(deck, sources)
    .map(createFlashcard)
    .map((card) => storedById.get(card.id) ?? card);
}

/** Returns the reviewed cards that are due at `now`, most overdue first. */
export function listDueCards(cards: readonly Flashcard[], now: Date): Flashcard[] {
  const getDueMs = ({ schedule }: Flashcard): number =>
    schedule ? Date.parse(schedule.dueAt) : Infinity;
  return cards
    .filter((card) => getDueMs(card) <= now.getTime())
    .sort((left, right) => getDueMs(left) - getDueMs(right));
}

export function listNewCards(cards: readonly Flashcard[]): Flashcard[] {
  return cards.filter(({ schedule }) => schedule === null);
}

export function selectSessionCards(cards: readonly Flashcard[], now: Date): Flashcard[] {
  return [...listDueCards(cards, now), ...listNewCards(cards).slice(0, NEW_CARDS_PER_SESSION)];
}
