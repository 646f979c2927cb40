import type { BackupContent } from "@worship/core/backup/backup-content";
import { encodeBackup } from "@worship/core/backup/encode-backup";
import { computeChecksum } from "./node-checksum";
import { generateSongs } from "./sample-songs";

export const LARGE_BACKUP_SERVICE = { name: "Generated service", itemCount: 8 };

/** Returns `rowCount` songs, as many Bible notes, and LARGE_BACKUP_SERVICE. */
export function createLargeBackupContent(rowCount: number): BackupContent {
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
  const { name, itemCount } = LARGE_BACKUP_SERVICE;
  const setlistId = "generated-service";
  const setlists = [
    { id: setlistId, name, serviceDate: null, startTime: null, notes: "", createdAt },
  ];
  const setItems = songs.slice(0, itemCount).map(({ id, title }, position) => ({
    id,
    setlistId,
    position,
    type: "song",
    songId: id,
    verseRef: null,
    label: title,
    durationSec: 240,
    isDurationEstimated: 0,
    keyOverride: null,
    notes: "",
    servingPeople: "[]",
  }));
  return {
    createdAt,
    schemaVersion: 7,
    settings: {},
    tables: { songs, annotations, setlists, setItems },
  };
}

/** Returns the result of createLargeBackupContent as a backup file. */
export async function createLargeBackup(rowCount: number): Promise<Buffer> {
  return Buffer.from(
    await encodeBackup(createLargeBackupContent(rowCount), null, { computeChecksum }),
  );
}
