import { useLingui } from "@lingui/react/macro";
import { getLinkedVerses, setLinkedVerses } from "@worship/core/bible/linked-verses";
import { encodeReference, formatReferenceCode } from "@worship/core/bible/reference";
import type { Song } from "@worship/core/songs/song";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { getSong, saveSongs } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { openPassage } from "@/src/components/bible/open-passage";
import { VersePickerSheet } from "@/src/components/bible/VersePickerSheet";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { RowCard } from "@/src/components/layout/RowCard";
import { Section } from "@/src/components/layout/Section";
import { showToast } from "@/src/components/overlays/toast";
import { PassageLink } from "./PassageLink";

/** The passages of a song's `x_verses` directive. */
export function LinkedVerses({ song }: { song: Song }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const entries = useMemo(() => getLinkedVerses(song.body), [song.body]);

  const updateEntries = (change: (entries: string[]) => string[]): Promise<void> =>
    database.write(["songs"], async (transaction) => {
      const storedSong = await getSong(transaction, song.id);
      if (!storedSong) throw new Error(`No song has id "${song.id}"`);
      const body = setLinkedVerses(storedSong.body, change(getLinkedVerses(storedSong.body)));
      await saveSongs(transaction, [{ ...storedSong, body, updatedAt: new Date().toISOString() }]);
    });
  const addEntry = (entry: string): void =>
    void updateEntries((current) => [...current, entry]).catch(reportWriteFailure);
  const removeEntry = (entry: string): void =>
    void updateEntries((current) => current.filter((other) => other !== entry)).then(
      () => showToast(t`Link removed`, { label: t`Undo`, onPress: () => addEntry(entry) }),
      reportWriteFailure,
    );

  return (
    <Section title={t`Linked verses`}>
      {entries.length > 0 && (
        <RowCard>
          {entries.map((entry) => {
            const passageName = formatReferenceCode(entry, i18n.locale);
            return (
              <PassageLink
                key={entry}
                reference={entry}
                onPress={() => openPassage(entry)}
                trailing={
                  <IconButton
                    icon="link-off"
                    label={t`Unlink ${passageName}`}
                    onPress={() => removeEntry(entry)}
                  />
                }
              />
            );
          })}
        </RowCard>
      )}
      <Button
        variant="outlined"
        icon="link-plus"
        label={t`Link a verse`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      />
      {isPickerOpen && (
        <VersePickerSheet
          title={t`Link a verse`}
          onPick={(reference) => addEntry(encodeReference(reference))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start" },
});
