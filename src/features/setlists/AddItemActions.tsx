import { useLingui } from "@lingui/react/macro";
import { createTemplateItems } from "@worship/core/sets/service-template";
import { createSetItemFields, type SetItemFields } from "@worship/core/sets/setlist";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { addSetItems } from "@/lib/sets/setlist-commands";
import { useSettings } from "@/lib/settings/use-settings";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { showToast } from "@/src/components/overlays/toast";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { AddSongSheet } from "./AddSongSheet";
import { SetItemSheet } from "./SetItemSheet";

const NEW_SEGMENT = createSetItemFields({ type: "segment", label: "", durationSec: 300 });

export function AddItemActions({ plan }: { plan: ServicePlan }): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const language = useSettings((settings) => settings.uiLang);
  const [openSheet, setOpenSheet] = useState<"song" | "segment" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const addItems = (items: readonly SetItemFields[]): Promise<void> =>
    addSetItems(database, plan.setlist.id, items);
  const addSegment = async (fields: SetItemFields): Promise<void> => {
    const title = fields.label;
    await addItems([fields]);
    showToast(t`Added “${title}”`);
  };

  return (
    <View style={styles.actions}>
      <Button
        variant="tonal"
        icon="music-note-plus"
        label={t`Add song`}
        onPress={() => setOpenSheet("song")}
      />
      <FeatureSlot name="setlistAddActions" props={{ plan }} />
      <Button
        variant="tonal"
        icon="plus"
        label={t`Add segment`}
        onPress={() => setOpenSheet("segment")}
      />
      {plan.items.length === 0 && (
        <Button
          variant="outlined"
          icon="format-list-bulleted"
          label={t`Use the template`}
          onPress={() => void addItems(createTemplateItems(language)).catch(reportWriteFailure)}
        />
      )}
      {openSheet === "song" && <AddSongSheet plan={plan} onClose={closeSheet} />}
      {openSheet === "segment" && (
        <SetItemSheet
          title={t`Add segment`}
          fields={NEW_SEGMENT}
          onSubmit={addSegment}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
