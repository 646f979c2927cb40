import { useLingui } from "@lingui/react/macro";
import type { Song, SongFields } from "@worship/core/songs/song";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { saveSongs } from "@/lib/songs/song-repository";
import { useSong } from "@/lib/songs/use-songs";
import { useDatabase } from "@/lib/storage/use-database";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { Screen } from "@/src/components/layout/Screen";
import { SongForm } from "@/src/components/songs/SongForm";
import { RecordView } from "@/src/components/states/RecordView";
import { DeleteSongRow } from "./DeleteSongRow";

export function EditSongScreen({ songId }: { songId: string }): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const songQuery = useSong(songId);
  const [isDeleted, setIsDeleted] = useState(false);
  const saveSong = (song: Song, fields: SongFields): Promise<void> =>
    database.write(["songs"], (transaction) =>
      saveSongs(transaction, [{ ...song, ...fields, updatedAt: new Date().toISOString() }]),
    );

  // Runs after the render that lifts the form's unsaved-changes guard.
  useEffect(() => {
    if (isDeleted) router.dismissTo("/");
  }, [isDeleted]);

  return (
    <Screen>
      <RecordView query={songQuery} missingTitle={t`This song is not in your library`}>
        {(song) => (
          <SongForm
            title={t`Edit song`}
            initialFields={song}
            allowsLeaving={isDeleted}
            onSave={(fields) => saveSong(song, fields)}
            onSaved={navigateBack}
          >
            <DeleteSongRow song={song} onDeleted={() => setIsDeleted(true)} />
          </SongForm>
        )}
      </RecordView>
    </Screen>
  );
}
