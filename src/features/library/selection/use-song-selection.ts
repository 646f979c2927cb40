import type { SongSummary } from "@worship/core/songs/song";
import { useCallback, useMemo, useState } from "react";

interface SongSelection {
  /** In the order in which they were checked. Undefined outside selection mode. */
  readonly checkedSongIds: ReadonlySet<string> | undefined;
  readonly setCheckedSongIds: (songIds: ReadonlySet<string>) => void;
  /** Also starts selection mode. */
  readonly toggleSong: (songId: string) => void;
  readonly endSelection: () => void;
}

/** The returned functions are stable, so a toggle renders only its own row again. */
export function useSongSelection(songs: readonly SongSummary[] | undefined): SongSelection {
  const [storedIds, setCheckedSongIds] = useState<ReadonlySet<string>>();
  // A checked song can be deleted elsewhere, such as in the detail pane or by a restore.
  const checkedSongIds = useMemo(() => {
    if (!storedIds) return undefined;
    const librarySongIds = new Set(songs?.map(({ id }) => id));
    return new Set([...storedIds].filter((songId) => librarySongIds.has(songId)));
  }, [storedIds, songs]);
  const toggleSong = useCallback((songId: string) => {
    setCheckedSongIds((previousIds) => {
      const songIds = new Set(previousIds);
      if (songIds.has(songId)) songIds.delete(songId);
      else songIds.add(songId);
      return songIds;
    });
  }, []);
  const endSelection = useCallback(() => setCheckedSongIds(undefined), []);
  return { checkedSongIds, setCheckedSongIds, toggleSong, endSelection };
}
