import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { findInsertionIndex } from "@worship/core/sets/service-template";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { addSetItems } from "@/lib/sets/setlist-commands";
import { createSongItemFields } from "@/lib/sets/song-item";
import { getSong } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { SongPickerSheet } from "@/src/components/songs/SongPickerSheet";
import { Text } from "@/src/components/text/Text";
import { InsertionIndexChip } from "./InsertionIndexChip";

/** Adds each picked song to `plan`, after the previous one. It stays open until the user is done. */
export function AddSongSheet({
  plan,
  onClose,
}: {
  plan: ServicePlan;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const [insertionIndex, setInsertionIndex] = useState(() =>
    findInsertionIndex(plan.items, "song"),
  );
  const [status, setStatus] = useState("");
  const addition = useMutation({
    // A shared scope runs quick successive picks in order.
    scope: { id: "add-song" },
    mutationFn: async ({ songId, index }: { songId: string; index: number }) => {
      const song = await getSong(database, songId);
      if (!song) throw new Error(`No song has id "${songId}"`);
      await addSetItems(
        database,
        plan.setlist.id,
        [await createSongItemFields(database, song)],
        index,
      );
      return song;
    },
    onSuccess: ({ title }) => setStatus(t`Added “${title}”`),
    onError: (error, { index }) => {
      setInsertionIndex(index);
      reportWriteFailure(error);
    },
  });
  const addSong = (songId: string): void => {
    addition.mutate({ songId, index: insertionIndex });
    setInsertionIndex(insertionIndex + 1);
  };

  const footer = (
    <>
      <Text
        aria-live="polite"
        variant="button"
        color="success"
        numberOfLines={1}
        style={styles.status}
      >
        {status}
      </Text>
      <View style={styles.position}>
        <InsertionIndexChip
          items={plan.items}
          value={insertionIndex}
          onChange={setInsertionIndex}
        />
      </View>
      <Button label={t`Done`} onPress={onClose} style={styles.button} />
    </>
  );
  return (
    <SongPickerSheet title={t`Add song`} footer={footer} onPickSong={addSong} onClose={onClose} />
  );
}

const styles = StyleSheet.create({
  status: { width: "100%" },
  position: { flex: 1, alignItems: "flex-start" },
  button: { alignSelf: "center" },
});
