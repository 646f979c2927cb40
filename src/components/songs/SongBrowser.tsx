import { useLingui } from "@lingui/react/macro";
import type { SongSummary } from "@worship/core/songs/song";
import { filterSongs, NO_SONG_FILTERS, sortSongs } from "@worship/core/songs/song-list";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLibrarySettings } from "@/lib/songs/use-library-settings";
import { useSongSearch } from "@/lib/songs/use-songs";
import { Button } from "../controls/Button";
import { SearchField } from "../forms/SearchField";
import { EmptyState } from "../states/EmptyState";
import { QueryView } from "../states/QueryView";
import { SongFilterBar } from "./SongFilterBar";
import { SongList } from "./SongList";

interface SongBrowserProps {
  readonly allSongs: readonly SongSummary[];
  readonly selectedSongId?: string;
  readonly onPressSong: (songId: string) => void;
}

/** The search field, filters and list. Search results are in order of relevance. */
export function SongBrowser({
  allSongs,
  selectedSongId,
  onPressSong,
}: SongBrowserProps): ReactNode {
  const { t } = useLingui();
  const sortOrder = useLibrarySettings((settings) => settings.sortOrder);
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState(NO_SONG_FILTERS);
  const search = useSongSearch(query);
  const sortedSongs = useMemo(() => sortSongs(allSongs, sortOrder), [allSongs, sortOrder]);
  const orderedSongs = query.trim() ? search.data : sortedSongs;
  const visibleSongs = useMemo(
    () => orderedSongs && filterSongs(orderedSongs, filters),
    [orderedSongs, filters],
  );
  const showAllSongs = (): void => {
    setQuery("");
    setFilters(NO_SONG_FILTERS);
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t`Search songs`}
          placeholder={t`Title, lyrics or number`}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <SongFilterBar songs={allSongs} filters={filters} onChange={setFilters} />
      <QueryView query={{ ...search, data: visibleSongs }}>
        {(songs) =>
          songs.length > 0 ? (
            <SongList
              songs={songs}
              scrollResetKey={JSON.stringify([query, filters, sortOrder])}
              selectedSongId={selectedSongId}
              onPressSong={onPressSong}
            />
          ) : (
            <EmptyState
              icon="music-note-off-outline"
              title={t`No songs found`}
              message={t`Try fewer words, or a line you remember.`}
            >
              <Button variant="tonal" label={t`Show all songs`} onPress={showAllSongs} />
            </EmptyState>
          )
        }
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg } });
