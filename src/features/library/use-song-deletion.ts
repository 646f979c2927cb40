import { useState } from "react";
import { countSetlistsUsingSongs } from "@/lib/sets/setlist-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

interface SongDeletion {
  /** The number of setlists that use the songs. Null unless the deletion awaits confirmation. */
  readonly setlistCount: number | null;
  readonly requestDeletion: () => void;
  /** `message` is the text of the Undo toast. */
  readonly confirmDeletion: (message: string) => void;
  readonly cancelDeletion: () => void;
}

export function useSongDeletion(songIds: readonly string[], onDeleted: () => void): SongDeletion {
  const database = useDatabase();
  const deleteRows = useUndoableDelete();
  const [setlistCount, setSetlistCount] = useState<number | null>(null);
  return {
    setlistCount,
    requestDeletion: () =>
      void countSetlistsUsingSongs(database, songIds).then(setSetlistCount, reportWriteFailure),
    confirmDeletion: (message) => {
      setSetlistCount(null);
      deleteRows({ table: "songs", id: songIds, message, onDeleted });
    },
    cancelDeletion: () => setSetlistCount(null),
  };
}
