import type { SetItem, Setlist } from "@worship/core/sets/setlist";
import type { Song } from "@worship/core/songs/song";
import { getSongs } from "../songs/song-repository";
import type { SqlReader } from "../storage/database";
import { listSetItems } from "./set-item-repository";
import { getSetlist } from "./setlist-repository";

export interface PlannedItem extends SetItem {
  /** Null unless `type` is `"song"`. */
  readonly song: Song | null;
}

/** A setlist with everything needed to perform it without another read. */
export interface ServicePlan {
  readonly setlist: Setlist;
  readonly items: readonly PlannedItem[];
}

export async function getServicePlan(
  reader: SqlReader,
  setlistId: string,
): Promise<ServicePlan | null> {
  const setlist = await getSetlist(reader, setlistId);
  if (!setlist) return null;
  const items = await listSetItems(reader, setlistId);
  const songs = await getSongs(
    reader,
    items.flatMap(({ songId }) => songId ?? []),
  );
  const songsById = new Map(songs.map((song) => [song.id, song]));
  return {
    setlist,
    items: items.map((item) => ({ ...item, song: songsById.get(item.songId ?? "") ?? null })),
  };
}
