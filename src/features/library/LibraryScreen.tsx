import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListDetail } from "@/src/components/layout/ListDetail";
import { Screen } from "@/src/components/layout/Screen";
import { TabHeader } from "@/src/components/layout/TabHeader";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { SongBrowser } from "@/src/components/songs/SongBrowser";
import { QueryView } from "@/src/components/states/QueryView";
import { AddSongsSheet } from "./AddSongsSheet";
import { EmptyLibrary } from "./EmptyLibrary";
import { SelectionBar } from "./selection/SelectionBar";
import { useSongSelection } from "./selection/use-song-selection";
import { SongDetail } from "./SongDetail";

function openSongScreen(songId: string): void {
  router.push({ pathname: "/song/[id]", params: { id: songId } });
}

export function LibraryScreen(): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const summariesQuery = useSongSummaries();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const [selectedSongId, setSelectedSongId] = useState<string>();
  const { checkedSongIds, setCheckedSongIds, toggleSong, endSelection } = useSongSelection(
    summariesQuery.data,
  );
  const songs = summariesQuery.data ?? [];
  const songCount = songs.length;
  const toggleAndShowSong = useCallback(
    (songId: string) => {
      toggleSong(songId);
      setSelectedSongId(songId);
    },
    [toggleSong],
  );
  const detailSong = isWide
    ? (songs.find(({ id }) => id === selectedSongId) ?? songs[0])
    : undefined;
  const isSelecting = checkedSongIds !== undefined && songCount > 0;
  const openSong = isWide ? setSelectedSongId : openSongScreen;

  return (
    <Screen isTab>
      <ListDetail
        detail={detailSong && <SongDetail key={detailSong.id} songId={detailSong.id} isPane />}
      >
        {!isSelecting && (
          <TabHeader
            title={t`Library`}
            subtitle={
              songCount > 0
                ? t`${plural(songCount, { one: "# song", other: "# songs" })}`
                : undefined
            }
          >
            {songCount > 0 && (
              <IconButton
                icon="checkbox-multiple-outline"
                label={t`Select songs`}
                onPress={() => setCheckedSongIds(new Set())}
              />
            )}
            <IconButton
              icon="plus"
              variant={detailSong ? "tonal" : "filled"}
              label={t`Add songs`}
              onPress={() => setIsAddSheetOpen(true)}
            />
          </TabHeader>
        )}
        <QueryView query={summariesQuery}>
          {() =>
            songCount === 0 ? (
              <EmptyLibrary />
            ) : (
              <SongBrowser
                allSongs={songs}
                selectedSongId={detailSong?.id}
                checkedSongIds={checkedSongIds}
                renderHeader={(visibleSongs) =>
                  isSelecting && (
                    <SelectionBar
                      checkedSongIds={checkedSongIds}
                      visibleSongs={visibleSongs}
                      onChange={setCheckedSongIds}
                      onClose={endSelection}
                    />
                  )
                }
                onPressSong={isSelecting ? toggleAndShowSong : openSong}
                onLongPressSong={toggleAndShowSong}
              />
            )
          }
        </QueryView>
      </ListDetail>
      {isAddSheetOpen && <AddSongsSheet onClose={() => setIsAddSheetOpen(false)} />}
    </Screen>
  );
}
