import { useMutation, useMutationState } from "@tanstack/react-query";
import {
  type DatabaseQueryOptions,
  queryClient,
  useDatabase,
  useDatabaseQuery,
} from "../storage/use-database";
import { reportWriteFailure } from "../storage/write-failures";
import {
  DEFAULT_SONG_PREFERENCES,
  getSongPreferences,
  type SongPreferences,
  updateSongPreferences,
} from "./song-preferences";

interface SongPreferencesResult {
  /** Null while loading. Defaults are used when the read fails, so that the chart still shows. */
  readonly preferences: SongPreferences | null;
  readonly updatePreferences: (changes: Partial<SongPreferences>) => void;
}

const TABLES = ["songPreferences"];

export function createSongPreferencesQuery(songId: string): DatabaseQueryOptions<SongPreferences> {
  return {
    queryKey: ["song-preferences", songId],
    tables: TABLES,
    load: (reader) => getSongPreferences(reader, songId),
  };
}

/** Returns a song's preferences, including changes that are still being written. */
export function useSongPreferences(songId: string): SongPreferencesResult {
  const database = useDatabase();
  const queryOptions = createSongPreferencesQuery(songId);
  const key = queryOptions.queryKey;
  const query = useDatabaseQuery(queryOptions);
  const { mutate } = useMutation({
    mutationKey: key,
    mutationFn: (changes: Partial<SongPreferences>) =>
      database.write(TABLES, (transaction) => updateSongPreferences(transaction, songId, changes)),
    // Covers the time until the refetch ends, so that the value never flickers back.
    onSuccess: (_, changes) =>
      queryClient.setQueryData<SongPreferences>(
        key,
        (stored) => stored && { ...stored, ...changes },
      ),
    onError: reportWriteFailure,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: key, status: "pending" },
    select: ({ state }) => state.variables,
  });
  const preferences: SongPreferences = Object.assign(
    {},
    query.data ?? DEFAULT_SONG_PREFERENCES,
    ...pendingChanges,
  );
  return { preferences: query.isPending ? null : preferences, updatePreferences: mutate };
}
