import { useLingui } from "@lingui/react/macro";
import { encodeReference, formatReferenceCode } from "@worship/core/bible/reference";
import type { Flashcard } from "@worship/core/learn/flashcards";
import { type ReactNode, useState } from "react";
import { FLASHCARDS_TABLE } from "@/lib/learn/flashcard-repository";
import { useSettings } from "@/lib/settings/use-settings";
import { VersePickerSheet } from "@/src/components/bible/VersePickerSheet";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { useAddMemoryVerse } from "./use-add-memory-verse";

export function MemoryVerseList({ cards }: { cards: readonly Flashcard[] }): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const addMemoryVerse = useAddMemoryVerse();
  const deleteRow = useUndoableDelete();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <RowSection title={t`Your memory verses`}>
      {cards.map(({ id, subject }) => {
        if (subject.deck !== "verses") return null;
        const title = formatReferenceCode(subject.reference, language);
        const removeVerse = (): void =>
          deleteRow({
            table: FLASHCARDS_TABLE.name,
            id,
            message: t`Removed ${title}`,
            onDeleted: () => undefined,
          });
        return (
          <ListRow
            key={id}
            icon="book-heart-outline"
            title={title}
            subtitle={subject.translationId}
            trailing={
              <IconButton
                icon="trash-can-outline"
                label={t`Remove ${title}`}
                onPress={removeVerse}
              />
            }
          />
        );
      })}
      <ListRow
        icon="plus"
        title={t`Add a verse to learn`}
        subtitle={t`Or hold a verse in the Bible and choose Memorise`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <VersePickerSheet
          title={t`Add a verse to learn`}
          onPick={(reference, translationId) => {
            addMemoryVerse(encodeReference(reference), translationId);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </RowSection>
  );
}
