import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useSongDeletion } from "./use-song-deletion";

/** The delete action, with a confirmation that states how many setlists use the song. */
export function DeleteSongRow({
  song: { id, title },
  onDeleted,
}: {
  song: Song;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { setlistCount, requestDeletion, confirmDeletion, cancelDeletion } = useSongDeletion(
    [id],
    onDeleted,
  );
  return (
    <>
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t`Delete song`}
        onPress={requestDeletion}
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
          onConfirm={() => confirmDeletion(t`Deleted “${title}”`)}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
