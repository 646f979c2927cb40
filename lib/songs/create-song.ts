import type { Song, SongFields, SongSource } from "@worship/core/songs/song";
import { randomUUID } from "expo-crypto";

/** Returns an unsaved song with a new id and the current time. */
export function createSong(fields: SongFields, source: SongSource): Song {
  const now = new Date().toISOString();
  return { ...fields, id: randomUUID(), source, createdAt: now, updatedAt: now };
}
