import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { countSetlistsUsingSongs } from "@/lib/sets/setlist-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { IconButton } from "@/src/components/controls/IconButton";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

interface DeleteSongsButtonProps {
  readonly songIds: readonly string[];
  readonly onDeleted: () => void;
}

/** Deletes songs after a confirmation that counts them and the setlists that use them. */
export function DeleteSongsButton({ songIds, onDeleted }: DeleteSongsButtonProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const deleteRows = useUndoableDelete();
  // Null while the dialog is closed.
  const [setlistCount, setSetlistCount] = useState<number | null>(null);
  const songCount = songIds.length;

  function openDialog(): void {
    countSetlistsUsingSongs(database, songIds).then(setSetlistCount, reportWriteFailure);
  }

  function deleteSongs(): void {
    setSetlistCount(null);
    const message = t`${plural(songCount, { one: "Deleted # song", other: "Deleted # songs" })}`;
    deleteRows({ table: "songs", id: songIds, message, onDeleted });
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t`Delete the selected songs`}
        disabled={songCount === 0}
        onPress={openDialog}
      />
      {setlistCount !== null && (
        <Dialog
          isDestructive
          icon="trash-can-outline"
          title={t`${plural(songCount, { one: "Delete # song?", other: "Delete # songs?" })}`}
          message={
            setlistCount === 0
              ? t`No setlist will change.`
              : t`${plural(setlistCount, { one: "The selected songs will also be removed from # setlist.", other: "The selected songs will also be removed from # setlists." })}`
          }
          confirmLabel={t`Delete`}
          onConfirm={deleteSongs}
          onCancel={() => setSetlistCount(null)}
        />
      )}
    </>
  );
}
