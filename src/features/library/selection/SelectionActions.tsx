import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { loadSongItemFields } from "@/lib/sets/song-item";
import { useDatabase } from "@/lib/storage/use-database";
import { IconButton } from "@/src/components/controls/IconButton";
import { showToast } from "@/src/components/overlays/toast";
import { AddToSetlistSheet } from "@/src/features/setlists";
import { DeleteSongsButton } from "./DeleteSongsButton";
import { TagSongsSheet } from "./TagSongsSheet";

interface SelectionActionsProps {
  readonly songIds: readonly string[];
  /** Called when an action has been saved, but not when it is cancelled. */
  readonly onFinished: () => void;
}

/** A setlist's items are removed one at a time, so adding a whole library is refused. */
const MAX_SONGS_PER_ADDITION = 100;

export function SelectionActions({ songIds, onFinished }: SelectionActionsProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<"setlists" | "tags" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const isEmpty = songIds.length === 0;

  function openSetlistSheet(): void {
    if (songIds.length > MAX_SONGS_PER_ADDITION)
      showToast(t`Add up to ${MAX_SONGS_PER_ADDITION} songs to a setlist at a time.`);
    else setOpenSheet("setlists");
  }

  return (
    <>
      <IconButton
        icon="tag-outline"
        label={t`Change tags`}
        disabled={isEmpty}
        onPress={() => setOpenSheet("tags")}
      />
      <DeleteSongsButton songIds={songIds} onDeleted={onFinished} />
      <IconButton
        icon="playlist-plus"
        variant="tonal"
        label={t`Add the selected songs to a setlist`}
        disabled={isEmpty}
        onPress={openSetlistSheet}
      />
      {openSheet === "tags" && (
        <TagSongsSheet songIds={songIds} onSaved={onFinished} onClose={closeSheet} />
      )}
      {openSheet === "setlists" && (
        <AddToSetlistSheet
          getItems={() => loadSongItemFields(database, songIds)}
          onAdded={onFinished}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
