import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { DuplicateAction } from "@/lib/import/save-drafts";
import { ListRow } from "@/src/components/layout/ListRow";
import { Dialog } from "@/src/components/overlays/Dialog";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Text } from "@/src/components/text/Text";

interface DuplicatesSheetProps {
  readonly duplicateCount: number;
  readonly onSelect: (action: DuplicateAction) => void;
  readonly onClose: () => void;
}

export function DuplicatesSheet({
  duplicateCount,
  onSelect,
  onClose,
}: DuplicatesSheetProps): ReactNode {
  const { t } = useLingui();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const selectAction = (action: DuplicateAction): void => {
    onClose();
    onSelect(action);
  };
  return (
    <Sheet
      title={t`${plural(duplicateCount, { one: "# duplicate", other: "# duplicates" })}`}
      onClose={onClose}
    >
      {duplicateCount > 1 && (
        <Text color="textMuted">{t`Choose for all of them here, or open a song in the list to decide on it alone.`}</Text>
      )}
      <View>
        <ListRow
          icon="minus-circle-outline"
          title={t`Skip`}
          subtitle={t`Keep only the songs you already have`}
          onPress={() => selectAction("skip")}
        />
        <ListRow
          icon="swap-horizontal"
          title={t`Replace`}
          subtitle={t`Use the new versions, in setlists too`}
          onPress={() => setIsConfirmingReplace(true)}
        />
        <ListRow
          icon="content-duplicate"
          title={t`Keep both`}
          subtitle={t`Add them as separate songs`}
          onPress={() => selectAction("keep-both")}
        />
      </View>
      {isConfirmingReplace && (
        <Dialog
          isDestructive
          icon="swap-horizontal"
          title={t`Replace your versions?`}
          message={t`Their lyrics and chords are overwritten, with any edits you made. This cannot be undone.`}
          confirmLabel={t`Replace`}
          onConfirm={() => selectAction("replace")}
          onCancel={() => setIsConfirmingReplace(false)}
        />
      )}
    </Sheet>
  );
}
