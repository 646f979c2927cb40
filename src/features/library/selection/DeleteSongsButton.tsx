import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { IconButton } from "@/src/components/controls/IconButton";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useSongDeletion } from "../use-song-deletion";

interface DeleteSongsButtonProps {
  readonly songIds: readonly string[];
  readonly onDeleted: () => void;
}

/** Deletes songs after a confirmation that counts them and the setlists that use them. */
export function DeleteSongsButton({ songIds, onDeleted }: DeleteSongsButtonProps): ReactNode {
  const { t } = useLingui();
  const { setlistCount, requestDeletion, confirmDeletion, cancelDeletion } = useSongDeletion(
    songIds,
    onDeleted,
  );
  const songCount = songIds.length;
  const deletedMessage = t`${plural(songCount, { one: "Deleted # song", other: "Deleted # songs" })}`;

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t`Delete the selected songs`}
        disabled={songCount === 0}
        onPress={requestDeletion}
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
          onConfirm={() => confirmDeletion(deletedMessage)}
          onCancel={cancelDeletion}
        />
      )}
    </>
  );
}
