import type { UseQueryResult } from "@tanstack/react-query";
import { type Deck, DECKS, type Flashcard, listDeckCards } from "@worship/core/learn/flashcards";
import { FLASHCARDS_TABLE, listStoredFlashcards } from "@/lib/learn/flashcard-repository";
import { useSettings } from "@/lib/settings/use-settings";
import { queryClient, useDatabaseQuery } from "@/lib/storage/use-database";
import { glossaryQueryOptions } from "../glossary/use-glossary";

type CardsByDeck = Record<Deck, Flashcard[]>;

export function useDecks(): UseQueryResult<CardsByDeck> {
  const instrument = useSettings((settings) => settings.instrument);
  return useDatabaseQuery({
    queryKey: ["flashcard-decks", instrument],
    tables: [FLASHCARDS_TABLE.name],
    async load(database) {
      const terms = await queryClient.ensureQueryData(glossaryQueryOptions);
      const sources = {
        instrument,
        termIds: terms.map(({ id }) => id),
        storedCards: await listStoredFlashcards(database),
      };
      return Object.fromEntries(
        DECKS.map((deck) => [deck, listDeckCards(deck, sources)]),
      ) as CardsByDeck;
    },
  });
}
