import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

interface DeleteButtonProps {
  readonly table: string;
  readonly record: { readonly id: string; readonly name: string };
  readonly onDeleted: () => void;
}

export function DeleteButton({
  table,
  record: { id, name: title },
  onDeleted,
}: DeleteButtonProps): ReactNode {
  const { t } = useLingui();
  const deleteRow = useUndoableDelete();
  return (
    <Button
      variant="destructive"
      label={t`Delete`}
      onPress={() => deleteRow({ table, id, message: t`Deleted “${title}”`, onDeleted })}
    />
  );
}
