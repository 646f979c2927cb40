import { useLingui } from "@lingui/react/macro";
import { createFlashcard } from "@worship/core/learn/flashcards";
import { createMemoryVerse } from "@worship/core/learn/memory-verse";
import { addFlashcard } from "@/lib/learn/flashcard-repository";
import { openLocalBible } from "@/lib/bible/local-bibles";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { showToast } from "@/src/components/overlays/toast";

/** Returns a function that adds a verse card. The card keeps its translation, so its wording is stable. */
export function useAddMemoryVerse(): (reference: string, translationId?: string) => void {
  const { t } = useLingui();
  const database = useDatabase();
  return (reference, translationId) => {
    openLocalBible(database, translationId)
      .then((bible) => createMemoryVerse(bible, reference))
      .then((verse) => addFlashcard(database, createFlashcard(verse)))
      .then(() => showToast(t`Added to your memory verses in Learn`), reportWriteFailure);
  };
}
