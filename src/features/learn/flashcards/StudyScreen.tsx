import { useLingui } from "@lingui/react/macro";
import { DECKS } from "@worship/core/learn/flashcards";
import type { ReactNode } from "react";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { createLazyComponent } from "@/src/components/states/create-lazy-component";
import { QueryView } from "@/src/components/states/QueryView";
import { DECK_LABELS } from "./deck-labels";
import { MemoryVerseList } from "./MemoryVerseList";
import { useDecks } from "./use-decks";

/** Loaded on demand to keep ts-fsrs out of the first bundle. */
const StudySession = createLazyComponent(async () => (await import("./StudySession")).StudySession);

export function StudyScreen({ deckId }: { deckId: string }): ReactNode {
  const { t } = useLingui();
  const deck = DECKS.find((id) => id === deckId) ?? "terms";
  return (
    <Screen>
      <AppBar title={t(DECK_LABELS[deck].name)} />
      <QueryView query={useDecks()}>
        {(decks) =>
          deck === "verses" && decks.verses.length === 0 ? (
            <ScrollContent>
              <MemoryVerseList cards={decks.verses} />
            </ScrollContent>
          ) : (
            <StudySession key={deck} cards={decks[deck]} />
          )
        }
      </QueryView>
    </Screen>
  );
}
