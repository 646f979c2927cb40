import { useLingui } from "@lingui/react/macro";
import { playHaptic } from "@/lib/device/haptics";
import { deleteWithUndo } from "@/lib/storage/undoable-delete";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { showToast } from "./toast";

interface DeleteRequest {
  readonly table: string;
  readonly id: string | readonly string[];
  /** The toast's text after the deletion. */
  readonly message: string;
  readonly onDeleted: () => void;
}

/** Returns a function that deletes a row and offers Undo in a toast. */
export function useUndoableDelete(): (request: DeleteRequest) => void {
  const { t } = useLingui();
  const database = useDatabase();
  return ({ table, id, message, onDeleted }) => {
    deleteWithUndo(database, table, id).then((restoreRows) => {
      playHaptic("warning");
      showToast(message, {
        label: t`Undo`,
        onPress: () => void restoreRows().catch(reportWriteFailure),
      });
      onDeleted();
    }, reportWriteFailure);
  };
}
