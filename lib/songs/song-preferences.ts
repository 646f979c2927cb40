import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

/** How this device's user plays one song. Preferences never change the song. */
export interface SongPreferences {
  readonly transposeSemis: number;
  readonly capoFret: number;
  readonly flipEnharmonic: boolean;
  /** Auto-scroll speed, 1..MAX_SCROLL_SPEED. */
  readonly scrollSpeed: number;
}

export const MAX_SCROLL_SPEED = 20;
export const DEFAULT_SONG_PREFERENCES: SongPreferences = {
  transposeSemis: 0,
  capoFret: 0,
  flipEnharmonic: false,
  scrollSpeed: 5,
};

const SONG_PREFERENCES_TABLE: TableDefinition<SongPreferences & { songId: string }> = {
  name: "songPreferences",
  primaryKey: ["songId"],
  columns: ["songId", "transposeSemis", "capoFret", "flipEnharmonic", "scrollSpeed"],
};

export async function getSongPreferences(
  reader: SqlReader,
  songId: string,
): Promise<SongPreferences> {
  const [row] = await reader.query<SongPreferences>(
    "SELECT transposeSemis, capoFret, flipEnharmonic, scrollSpeed FROM songPreferences WHERE songId = ?",
    [songId],
  );
  return row ? { ...row, flipEnharmonic: Boolean(row.flipEnharmonic) } : DEFAULT_SONG_PREFERENCES;
}

export async function updateSongPreferences(
  transaction: Transaction,
  songId: string,
  changes: Partial<SongPreferences>,
): Promise<void> {
  const preferences = await getSongPreferences(transaction, songId);
  await upsertRows(transaction, SONG_PREFERENCES_TABLE, [{ ...preferences, ...changes, songId }]);
}
