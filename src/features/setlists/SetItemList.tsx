import { useLingui } from "@lingui/react/macro";
import { getStartOffsetsSec } from "@worship/core/sets/set-timing";
import type { SetItemFields } from "@worship/core/sets/setlist";
import { formatDuration } from "@worship/core/text/duration";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { AnimatedRef, default as Animated } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { formatClockTime } from "@/lib/i18n/format-date";
import type { PlannedItem, ServicePlan } from "@/lib/sets/service-plan";
import { reorderSetItems, saveSetItems } from "@/lib/sets/set-item-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { Text } from "@/src/components/text/Text";
import { SetItemRow } from "./SetItemRow";
import { SetItemSheet } from "./SetItemSheet";

interface SetItemListProps {
  readonly plan: ServicePlan;
  /** Scrolled when an item is dragged near its edge. */
  readonly scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function SetItemList({ plan: { setlist, items }, scrollRef }: SetItemListProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const deleteRow = useUndoableDelete();
  const [editedItemId, setEditedItemId] = useState<string | null>(null);
  const [showsMoveButtons, setShowsMoveButtons] = useState(false);
  const editedItem = items.find(({ id }) => id === editedItemId);
  const closeSheet = (): void => setEditedItemId(null);
  const startTimes = getStartOffsetsSec(items).map((offsetSec) =>
    setlist.startTime ? formatClockTime(setlist.startTime, offsetSec) : formatDuration(offsetSec),
  );

  const moveItem = (fromIndex: number, toIndex: number): void => {
    const itemIds = items.map(({ id }) => id);
    itemIds.splice(toIndex, 0, ...itemIds.splice(fromIndex, 1));
    database
      .write(["setItems"], (transaction) => reorderSetItems(transaction, itemIds))
      .catch(reportWriteFailure);
  };
  const saveItem = (item: PlannedItem, fields: SetItemFields): Promise<void> =>
    database.write(["setItems"], (transaction) =>
      saveSetItems(transaction, [{ ...item, ...fields }]),
    );
  const removeItem = ({ id, label }: PlannedItem): void =>
    deleteRow({ table: "setItems", id, message: t`Removed “${label}”`, onDeleted: closeSheet });

  return (
    <View>
      <View style={styles.header}>
        <Text
          role="heading"
          aria-level={2}
          variant="eyebrow"
          color="textMuted"
        >{t`Order of service`}</Text>
        <Button
          variant="text"
          icon={showsMoveButtons ? "check" : "swap-vertical"}
          label={showsMoveButtons ? t`Done` : t`Reorder`}
          onPress={() => setShowsMoveButtons(!showsMoveButtons)}
        />
      </View>
      <Sortable.Grid
        customHandle
        data={[...items]}
        rowGap={SPACING.sm}
        activeItemScale={1.02}
        dragActivationDelay={0}
        dragActivationFailOffset={SPACING.xxxl}
        overDrag="vertical"
        itemEntering={null}
        itemExiting={null}
        scrollableRef={scrollRef}
        onDragEnd={({ fromIndex, toIndex }) => moveItem(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <SetItemRow
            item={item}
            startTime={startTimes[index] ?? ""}
            showsMoveButtons={showsMoveButtons}
            onPress={() => setEditedItemId(item.id)}
            onMoveUp={index > 0 ? () => moveItem(index, index - 1) : undefined}
            onMoveDown={index < items.length - 1 ? () => moveItem(index, index + 1) : undefined}
          />
        )}
      />
      {editedItem && (
        <SetItemSheet
          title={editedItem.label}
          fields={editedItem}
          song={editedItem.song}
          onSubmit={(fields) => saveItem(editedItem, fields)}
          onRemove={() => removeItem(editedItem)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
