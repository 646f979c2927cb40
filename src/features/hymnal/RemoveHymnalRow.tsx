import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import type { HymnalStatus } from "@/lib/hymnal/hymnal-commands";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

/** The remove action, with a confirmation that counts the affected hymns and setlists. */
export function RemoveHymnalRow({
  status: { removableIds, editedCount, setlistCount },
  onRemoved,
}: {
  status: HymnalStatus;
  onRemoved: () => void;
}): ReactNode {
  const { t } = useLingui();
  const deleteRows = useUndoableDelete();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const hymnCount = removableIds.length;
  const consequences = [
    t`${plural(hymnCount, { one: "# hymn will be removed, with its saved key, capo and other settings.", other: "# hymns will be removed, with their saved keys, capos and other settings." })}`,
    setlistCount === 0
      ? t`No setlist will change.`
      : t`${plural(setlistCount, { one: "# setlist uses these hymns and will lose them.", other: "# setlists use these hymns and will lose them." })}`,
    editedCount > 0 &&
      t`${plural(editedCount, { one: "# hymn that you edited will stay.", other: "# hymns that you edited will stay." })}`,
  ].filter(Boolean);
  const removeHymns = (): void => {
    setIsDialogOpen(false);
    deleteRows({
      table: "songs",
      id: removableIds,
      message: t`${plural(hymnCount, { one: "Removed # hymn", other: "Removed # hymns" })}`,
      onDeleted: onRemoved,
    });
  };
  return (
    <>
      <ListRow
        isDestructive
        icon="book-remove-outline"
        title={t`Remove public-domain hymnal`}
        subtitle={t`Hymns that you edited stay`}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <Dialog
          isDestructive
          icon="book-remove-outline"
          title={t`Remove the hymnal?`}
          message={consequences.join("\n\n")}
          confirmLabel={t`Remove hymns`}
          onConfirm={removeHymns}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
