import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { BlockOfType } from "@worship/core/assistant/answer";
import type { SetItemFields } from "@worship/core/sets/setlist";
import type { ReactNode } from "react";
import { View } from "react-native";
import { createSetlist } from "@/lib/sets/setlist-commands";
import { createSongItemFields } from "@/lib/sets/song-item";
import { getSong } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import { showToast } from "@/src/components/overlays/toast";
import { openRouteFromChat } from "../use-chat-session";

export function SongsBlock({
  block: { songs, setName },
}: {
  block: BlockOfType<"songs">;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const { mutate: saveSet, isPending } = useMutation({
    mutationFn: async (name: string) => {
      const items: SetItemFields[] = [];
      for (const { id } of songs) {
        const song = await getSong(database, id);
        if (song) items.push(await createSongItemFields(database, song));
      }
      if (items.length < songs.length)
        showToast(t`Songs that are no longer in your library were left out.`);
      return createSetlist(
        database,
        { name, serviceDate: null, startTime: null, notes: "" },
        items,
      );
    },
    onSuccess: (setlistId) => openRouteFromChat(`/setlist/${setlistId}`),
    onError: reportWriteFailure,
  });
  return (
    <>
      <View>
        {songs.map(({ id, title, detail }, index) => (
          <ListRow
            key={index}
            role="link"
            icon="music-note"
            title={title}
            subtitle={detail}
            onPress={() => openRouteFromChat(`/song/${id}`)}
          />
        ))}
      </View>
      {setName ? (
        <Button
          icon="playlist-plus"
          label={t`Save as setlist`}
          disabled={isPending}
          onPress={() => saveSet(setName)}
        />
      ) : null}
    </>
  );
}
