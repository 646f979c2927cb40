import type { ContentReader } from "../content/content-reader";
import type { Song, SongFields } from "../songs/song";

/** One entry of the hymnal asset. */
export interface Hymn extends SongFields {
  readonly id: string;
}

export const HYMNAL_PATH = "hymnal/hymns.data";

/** The first four groups of a version 8 UUID. Its first six bytes are "HYMNAL" in ASCII. */
const HYMN_ID_PREFIX = "48594d4e-414c-8000-8000-";
const LAST_UUID_GROUP_LENGTH = 12;

/** Returns the song id of a hymn. Setlists and other devices store it, so it must never change. */
export function createHymnId(hymnNumber: number): string {
  return HYMN_ID_PREFIX + String(hymnNumber).padStart(LAST_UUID_GROUP_LENGTH, "0");
}

/** Returns the bundled hymns in number order, as unsaved songs with the current time. */
export async function loadHymns(content: ContentReader): Promise<Song[]> {
  const hymns = await content.readJson<Hymn[]>(HYMNAL_PATH);
  const now = new Date().toISOString();
  return hymns.map((hymn) => ({ ...hymn, source: "hymnal", createdAt: now, updatedAt: now }));
}

/** Returns the bundled hymn `songId`, whether or not it is in the library, or null for other ids. */
export async function getHymn(content: ContentReader, songId: string): Promise<Song | null> {
  if (!songId.startsWith(HYMN_ID_PREFIX)) return null;
  const hymns = await loadHymns(content);
  return hymns.find(({ id }) => id === songId) ?? null;
}
