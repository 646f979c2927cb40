import { SONG_SORT_ORDERS } from "@worship/core/songs/song-list";
import * as v from "valibot";
import { createSettingsStore } from "../settings/create-settings-store";

export const useLibrarySettings = createSettingsStore(
  "library",
  v.object({ sortOrder: v.fallback(v.picklist(SONG_SORT_ORDERS), "title") }),
);
