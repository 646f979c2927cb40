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
import { SongList, type SongListProps } from "./SongList";

interface SongBrowserProps extends Omit<SongListProps, "songs" | "scrollResetKey"> {
  readonly allSongs: readonly SongSummary[];
  /** Renders above the search field, with the songs that match the search and filters. */
  readonly renderHeader?: (visibleSongs: readonly SongSummary[]) => ReactNode;
}

/** The search field, filters and list. Search results are in order of relevance. */
export function SongBrowser({ allSongs, renderHeader, ...listProps }: SongBrowserProps): ReactNode {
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
      {renderHeader?.(visibleSongs ?? [])}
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
              {...listProps}
              songs={songs}
              scrollResetKey={JSON.stringify([query, filters, sortOrder])}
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
