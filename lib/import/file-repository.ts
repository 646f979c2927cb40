import type { MediaStore } from "../media/media-store";
import type { Database } from "../storage/database";

export interface ImportStorage {
  readonly database: Database;
  readonly mediaStore: MediaStore | null;
}

export interface ImportFile {
  readonly id: string;
  /** Files of one group are read together, since a song database may need its companion file. */
  readonly groupId: string;
  readonly name: string;
  readonly kind: "file" | "text" | "photo" | "set";
}

/** Exactly one of the two is set. */
export interface FileContent {
  readonly mediaName: string | null;
  readonly bytes: Uint8Array | null;
}

export const IMPORT_PHOTO_PREFIX = "import-photo-";

/** Returns the stored copy of the file `fileId`, or null when it is gone or is not of `kind`. */
export async function readStoredFile(
  { database, mediaStore }: ImportStorage,
  fileId: string,
  kind: ImportFile["kind"],
): Promise<Uint8Array | null> {
  const [content] = await database.query<FileContent>(
    "SELECT mediaName, bytes FROM importFiles WHERE id = ? AND kind = ?",
    [fileId, kind],
  );
  if (!content) return null;
  // SQLite returns an empty blob as null.
  return content.mediaName
    ? (mediaStore?.get(content.mediaName) ?? null)
    : (content.bytes ?? new Uint8Array());
}

/** Deletes the copies that no unfinished import and no photo under review needs. */
export async function deleteUnusedFiles({ database, mediaStore }: ImportStorage): Promise<void> {
  const condition = `
    groupId NOT IN (SELECT groupId FROM importFiles JOIN importJobs USING (id) WHERE status IN ('queued', 'parsing'))
    AND NOT (kind = 'photo' AND id IN (SELECT fileId FROM importJobs WHERE status = 'review'))`;
  const photos = await database.write(["importFiles"], async (transaction) => {
    const rows = await transaction.query<{ mediaName: string }>(
      `SELECT mediaName FROM importFiles WHERE mediaName IS NOT NULL AND ${condition}`,
    );
    await transaction.run(`DELETE FROM importFiles WHERE ${condition}`);
    return rows;
  });
  // Access to the user's directory can lapse, which must not fail an import that has succeeded.
  await Promise.allSettled(photos.map(({ mediaName }) => mediaStore?.remove(mediaName)));
}
