import { encodeBackup } from "@worship/core/backup/backup-content";
import { generateSongs } from "./sample-songs";

/** Returns a backup file with `rowCount` songs and as many Bible notes. */
export async function createLargeBackup(rowCount: number): Promise<Buffer> {
  const createdAt = "2027-01-01T00:00:00.000Z";
  const songs = generateSongs(rowCount).map((song) => ({
    ...song,
    tags: JSON.stringify(song.tags),
  }));
  const annotations = songs.map(({ id, title }, index) => ({
    id,
    translationId: "WEB",
    ref: `PSA ${(index % 150) + 1}:1`,
    kind: "note",
    color: null,
    text: title.repeat(5),
    createdAt,
  }));
  return Buffer.from(
    await encodeBackup(
      { createdAt, schemaVersion: 7, settings: {}, tables: { songs, annotations } },
      null,
    ),
  );
}
