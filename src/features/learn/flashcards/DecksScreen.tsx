import { useLingui } from "@lingui/react/macro";
import {
  type Deck,
  DECKS,
  type Flashcard,
  listDueCards,
  listNewCards,
} from "@worship/core/learn/flashcards";
import type { ReactNode } from "react";
import { AppBar } from "@/src/components/layout/AppBar";
import { RowCard } from "@/src/components/layout/RowCard";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { QueryView } from "@/src/components/states/QueryView";
import { DECK_LABELS } from "./deck-labels";
import { MemoryVerseList } from "./MemoryVerseList";
import { useDecks } from "./use-decks";

function DeckRow({ deck, cards }: { deck: Deck; cards: readonly Flashcard[] }): ReactNode {
  const { t } = useLingui();
  const { name, icon } = DECK_LABELS[deck];
  const dueCount = listDueCards(cards, new Date()).length;
  const newCount = listNewCards(cards).length;
  return (
    <LinkRow
      icon={icon}
      title={t(name)}
      subtitle={t`${dueCount} to review · ${newCount} new`}
      href={{ pathname: "/flashcards/[deck]", params: { deck } }}
    />
  );
}

export function DecksScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <AppBar title={t`Flashcards`} />
      <QueryView query={useDecks()}>
        {(decks) => (
          <ScrollContent>
            <RowCard>
              {DECKS.map((deck) => (
                <DeckRow key={deck} deck={deck} cards={decks[deck]} />
              ))}
            </RowCard>
            <MemoryVerseList cards={decks.verses} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
