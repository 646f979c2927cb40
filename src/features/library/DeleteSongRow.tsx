import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import { type ReactNode, useState } from "react";
import { countSetlistsUsingSongs } from "@/lib/sets/setlist-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

/** The delete action, with a confirmation that states how many setlists use the song. */
export function DeleteSongRow({
  song: { id, title },
  onDeleted,
}: {
  song: Song;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const deleteRow = useUndoableDelete();
  // Null while the dialog is closed.
  const [setlistCount, setSetlistCount] = useState<number | null>(null);
  const deleteSong = (): void => {
    setSetlistCount(null);
    deleteRow({ table: "songs", id, message: t`Deleted “${title}”`, onDeleted });
  };
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t`Delete song`}
        onPress={() =>
          void countSetlistsUsingSongs(database, [id]).then(setSetlistCount, reportWriteFailure)
        }
      />
      {setlistCount !== null && (
        <Dialog
          isDestructive
          icon="trash-can-outline"
          title={t`Delete “${title}”?`}
          message={
            setlistCount === 0
              ? t`No setlist uses this song.`
              : t`${plural(setlistCount, { one: "# setlist uses this song. It will be removed from that setlist too.", other: "# setlists use this song. It will be removed from them too." })}`
          }
          confirmLabel={t`Delete`}
          onConfirm={deleteSong}
          onCancel={() => setSetlistCount(null)}
        />
      )}
    </>
  );
}
