import { useLingui } from "@lingui/react/macro";
import { EMPTY_SONG_FIELDS, type SongFields } from "@worship/core/songs/song";
import { router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { createSong } from "@/lib/songs/create-song";
import { saveSongs } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { Screen } from "@/src/components/layout/Screen";
import { SongForm } from "@/src/components/songs/SongForm";

export function NewSongScreen(): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const savedSongId = useRef("");
  const saveSong = async (fields: SongFields): Promise<void> => {
    const song = createSong(fields, "manual");
    await database.write(["songs"], (transaction) => saveSongs(transaction, [song]));
    savedSongId.current = song.id;
  };
  return (
    <Screen>
      <SongForm
        title={t`New song`}
        initialFields={EMPTY_SONG_FIELDS}
        onSave={saveSong}
        onSaved={() =>
          router.replace({ pathname: "/song/[id]", params: { id: savedSongId.current } })
        }
      />
    </Screen>
  );
}
