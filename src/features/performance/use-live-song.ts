import type { Arrangement } from "@worship/core/chart/arrange-chart";
import type { LiveItem } from "@worship/core/performance/live-set";
import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";
import { useSettings } from "@/lib/settings/use-settings";
import { DEFAULT_SONG_PREFERENCES, type SongPreferences } from "@/lib/songs/song-preferences";
import { useSongPreferences } from "@/lib/songs/use-song-preferences";
import { useSong } from "@/lib/songs/use-songs";
import { useArrangement } from "@/src/components/chart/use-arrangement";
import { useSession } from "./session-store";

const preferencesSchema = v.object({
  transposeSemis: v.number(),
  capoFret: v.number(),
  flipEnharmonic: v.boolean(),
  scrollSpeed: v.number(),
});

/** Preferences for songs that a host has sent. The songPreferences table holds library songs only. */
export const useGuestPreferences = createSettingsStore(
  "guest-song-preferences",
  v.object({ bySongId: v.fallback(v.record(v.string(), preferencesSchema), {}) }),
);

interface LiveSong {
  /** False until this device's capo is known. Until then, show no key or chord. */
  readonly isReady: boolean;
  readonly arrangement: Arrangement;
  readonly preferences: SongPreferences;
  readonly updatePreferences: (changes: Partial<SongPreferences>) => void;
}

/** Arranges `item` in the leader's key, with this device's own capo and view. */
export function useLiveSong(item: LiveItem | null): LiveSong {
  const songId = item?.song?.id ?? "";
  const view = useSettings((settings) => settings.chartView);
  const transposeSemis = useSession(({ position, transposeByItemId }) =>
    position.currentItemId === item?.id
      ? position.transposeSemis
      : transposeByItemId[item?.id ?? ""],
  );
  // Reads run in this order, so a song that enters the library already has its preferences.
  const library = useSongPreferences(songId);
  const librarySongQuery = useSong(songId);
  const guestPreferences = useGuestPreferences(({ bySongId }) => bySongId[songId]);
  const isInLibrary = librarySongQuery.data !== null;
  const preferences =
    (isInLibrary ? library.preferences : guestPreferences) ?? DEFAULT_SONG_PREFERENCES;
  const arrangement = useArrangement(item?.song?.body ?? "", {
    ...preferences,
    songKey: item?.song?.key ?? "",
    keyOverride: item?.keyOverride,
    transposeSemis,
    view,
  });
  const updateGuestPreferences = (changes: Partial<SongPreferences>): void =>
    useGuestPreferences.setState(({ bySongId }) => ({
      bySongId: { ...bySongId, [songId]: { ...preferences, ...changes } },
    }));
  return {
    isReady: !librarySongQuery.isPending && library.preferences !== null,
    arrangement,
    preferences,
    updatePreferences: isInLibrary ? library.updatePreferences : updateGuestPreferences,
  };
}
