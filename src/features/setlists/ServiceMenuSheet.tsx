import { useLingui } from "@lingui/react/macro";
import { suggestServiceDate } from "@worship/core/sets/service-dates";
import type { SetlistDetails } from "@worship/core/sets/set-forms";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { duplicateSetlist } from "@/lib/sets/setlist-commands";
import { saveSetlist } from "@/lib/sets/setlist-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { Sheet } from "@/src/components/overlays/Sheet";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { ServiceFormSheet } from "./ServiceFormSheet";

interface ServiceMenuSheetProps {
  readonly plan: ServicePlan;
  readonly onClose: () => void;
  readonly onDuplicated: (setlistId: string) => void;
  readonly onDeleted: () => void;
}

export function ServiceMenuSheet({
  plan,
  onClose,
  onDuplicated,
  onDeleted,
}: ServiceMenuSheetProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const deleteRow = useUndoableDelete();
  const [action, setAction] = useState<"edit" | "duplicate" | "delete" | null>(null);
  const { setlist } = plan;
  const title = setlist.name;
  const saveDetails = (details: SetlistDetails): Promise<void> =>
    database.write(["setlists"], (transaction) =>
      saveSetlist(transaction, { ...setlist, ...details }),
    );
  const saveDuplicate = async (details: SetlistDetails): Promise<void> =>
    onDuplicated(await duplicateSetlist(database, setlist.id, details));

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        <ListRow icon="pencil-outline" title={t`Edit details`} onPress={() => setAction("edit")} />
        <ListRow icon="content-copy" title={t`Duplicate`} onPress={() => setAction("duplicate")} />
        <FeatureSlot name="setlistMenu" props={{ plan, closeMenu: onClose }} />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t`Delete service`}
          onPress={() => setAction("delete")}
        />
      </View>
      {action === "edit" && (
        <ServiceFormSheet
          title={t`Edit details`}
          initialDetails={setlist}
          onSubmit={saveDetails}
          onClose={onClose}
        />
      )}
      {action === "duplicate" && (
        <ServiceFormSheet
          title={t`Duplicate`}
          submitLabel={t`Create`}
          initialDetails={{ ...setlist, serviceDate: suggestServiceDate([setlist], new Date()) }}
          onSubmit={saveDuplicate}
          onClose={onClose}
        />
      )}
      {action === "delete" && (
        <Dialog
          isDestructive
          icon="trash-can-outline"
          title={t`Delete “${title}”?`}
          message={t`Its songs stay in your library.`}
          confirmLabel={t`Delete`}
          onConfirm={() => {
            onClose();
            deleteRow({
              table: "setlists",
              id: setlist.id,
              message: t`Deleted “${title}”`,
              onDeleted,
            });
          }}
          onCancel={() => setAction(null)}
        />
      )}
    </Sheet>
  );
}
