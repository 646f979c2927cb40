import { useLingui } from "@lingui/react/macro";
import { createSetItemFields, type SetItemFields } from "@worship/core/sets/setlist";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { appendSetItems } from "@/lib/sets/setlist-commands";
import { createSongItemFields } from "@/lib/sets/song-item";
import { getSong } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { SongPickerSheet } from "@/src/components/songs/SongPickerSheet";
import { Text } from "@/src/components/text/Text";
import { createTemplateItems } from "./service-template";
import { SetItemSheet } from "./SetItemSheet";

const NEW_SEGMENT = createSetItemFields({ type: "segment", label: "", durationSec: 300 });

export function AddItemActions({ plan }: { plan: ServicePlan }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const [openSheet, setOpenSheet] = useState<"song" | "segment" | null>(null);
  const [pickerStatus, setPickerStatus] = useState("");
  const closeSheet = (): void => {
    setOpenSheet(null);
    setPickerStatus("");
  };
  const addItems = (items: readonly SetItemFields[]): Promise<void> =>
    appendSetItems(database, plan.setlist.id, items);
  const addSong = async (songId: string): Promise<void> => {
    const song = await getSong(database, songId);
    if (!song) throw new Error(`No song has id "${songId}"`);
    const { title } = song;
    await addItems([await createSongItemFields(database, song)]);
    setPickerStatus(t`Added “${title}”`);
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
          onPress={() => void addItems(createTemplateItems(i18n)).catch(reportWriteFailure)}
        />
      )}
      {openSheet === "song" && (
        <SongPickerSheet
          title={t`Add song`}
          footer={
            <>
              <Text
                aria-live="polite"
                variant="button"
                color="success"
                numberOfLines={2}
                style={styles.status}
              >
                {pickerStatus}
              </Text>
              <Button label={t`Done`} onPress={closeSheet} />
            </>
          }
          onPickSong={(songId) => void addSong(songId).catch(reportWriteFailure)}
          onClose={closeSheet}
        />
      )}
      {openSheet === "segment" && (
        <SetItemSheet
          title={t`Add segment`}
          fields={NEW_SEGMENT}
          onSubmit={(fields) => addItems([fields])}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, alignSelf: "center" },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
