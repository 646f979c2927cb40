import { useLingui } from "@lingui/react/macro";
import type { FlashListRef } from "@shopify/flash-list";
import type { Cue } from "@worship/core/stage/cues/cue";
import { findNextCueIndex } from "@worship/core/stage/cues/cue-order";
import type { StageDevices } from "@worship/core/stage/devices";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useServices } from "@/lib/services/services";
import type { PlannedItem, ServicePlan } from "@/lib/sets/service-plan";
import { saveCues } from "@/lib/stage/cue-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { Text } from "@/src/components/text/Text";
import { useStageSettings } from "../use-stage-settings";
import { fireCue } from "./cue-runs";
import { CueCard } from "./CueCard";
import { CueFormSheet } from "./CueFormSheet";
import { executeAction } from "./execute-action";
import { GoBar } from "./GoBar";
import { NoCuesNotice } from "./NoCuesNotice";

interface CueListProps {
  readonly plan: ServicePlan;
  readonly cues: readonly Cue[];
  readonly devices: StageDevices;
}

/** An item's heading, or with `cue` one of its cues. */
interface CueListRow {
  readonly item: PlannedItem;
  readonly cue?: Cue;
}

export function CueList({ plan, cues, devices }: CueListProps): ReactNode {
  const { t } = useLingui();
  const { sockets } = useServices();
  const database = useDatabase();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<CueListRow>>(null);
  const [editedCue, setEditedCue] = useState<Cue | null>(null);
  const nextCue =
    cues[
      findNextCueIndex(
        cues,
        useStageSettings((settings) => settings.cueCursor),
      )
    ];
  const rows = plan.items.flatMap((item): CueListRow[] => [
    { item },
    ...cues.filter(({ setItemId }) => setItemId === item.id).map((cue) => ({ item, cue })),
  ]);
  const getCueName = (cue: Cue): string => cue.name || t`Cue ${{ number: cues.indexOf(cue) + 1 }}`;
  const nextItem = plan.items.find(({ id }) => id === nextCue?.setItemId);

  function goToCue(cue: Cue): void {
    const index = rows.findIndex((row) => row.cue?.id === cue.id);
    const item = rows[index]?.item;
    if (!item) return;
    fireCue(cue, (action, signal) =>
      executeAction(action, { sockets, database, devices, item, signal }),
    );
    void listRef.current?.scrollToIndex({ index, animated: !isMotionReduced });
  }

  function addCue({ id: setItemId, setlistId }: PlannedItem): void {
    const position = Math.max(-1, ...cues.map((cue) => cue.position)) + 1;
    setEditedCue({ id: randomUUID(), setlistId, setItemId, position, name: "", actions: [] });
  }

  function swapCues(earlier: Cue, later: Cue): void {
    const swapped = [
      { ...earlier, position: later.position },
      { ...later, position: earlier.position },
    ];
    saveCues(database, swapped).catch(reportWriteFailure);
  }

  function renderRow({ item, cue }: CueListRow, index: number): ReactNode {
    const name = item.label;
    const previousCue = rows[index - 1]?.cue;
    return cue ? (
      <CueCard
        cue={cue}
        name={getCueName(cue)}
        isNext={cue === nextCue}
        devices={devices}
        onEdit={() => setEditedCue(cue)}
        onMoveEarlier={previousCue && (() => swapCues(previousCue, cue))}
      />
    ) : (
      <View style={styles.heading}>
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          color="textStrong"
          style={styles.itemLabel}
        >
          {name}
        </Text>
        <Button
          variant="text"
          icon="plus"
          label={t`Add cue`}
          aria-label={t`Add cue to ${name}`}
          onPress={() => addCue(item)}
        />
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({ item, cue }) => cue?.id ?? item.id}
        getItemType={({ cue }) => (cue ? "cue" : "heading")}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          cues.length === 0 ? <NoCuesNotice setlistId={plan.setlist.id} /> : null
        }
        renderItem={({ item: row, index }) => <>{renderRow(row, index)}</>}
      />
      {cues.length > 0 && (
        <GoBar
          next={
            nextCue && { cue: nextCue, name: getCueName(nextCue), itemLabel: nextItem?.label ?? "" }
          }
          onGo={goToCue}
        />
      )}
      {editedCue && (
        <CueFormSheet
          cue={editedCue}
          cues={cues}
          items={plan.items}
          devices={devices}
          onClose={() => setEditedCue(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    paddingTop: SPACING.xs,
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
  },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  heading: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
  itemLabel: { flex: 1 },
});
