import { useLingui } from "@lingui/react/macro";
import type { Reference } from "@worship/core/bible/reference";
import { createVerseItemFields } from "@worship/core/bible/verse-set-item";
import { type ReactNode, useState } from "react";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { addSetItems } from "@/lib/sets/setlist-commands";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { VersePickerSheet } from "@/src/components/bible/VersePickerSheet";
import { Button } from "@/src/components/controls/Button";
import { showToast } from "@/src/components/overlays/toast";

export function AddVerseButton({ plan }: { plan: ServicePlan }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addVerse = (reference: Reference, translationId?: string): void => {
    const fields = createVerseItemFields(reference, i18n.locale, translationId);
    const title = fields.label;
    addSetItems(database, plan.setlist.id, [fields]).then(
      () => showToast(t`Added “${title}”`),
      reportWriteFailure,
    );
  };
  return (
    <>
      <Button
        variant="tonal"
        icon="book-plus-outline"
        label={t`Add verse`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <VersePickerSheet
          title={t`Add verse`}
          onPick={addVerse}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
