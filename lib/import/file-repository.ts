import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { MediaStore } from "../media/media-store";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { Database, Transaction } from "../storage/database";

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

interface FileRow extends ImportFile {
  /** Set when the MediaStore holds the content instead of the database. */
  readonly mediaName: string | null;
  readonly byteCount: number;
}

export interface NewFile extends Omit<FileRow, "byteCount"> {
  readonly bytes: Uint8Array;
}

export const IMPORT_PHOTO_PREFIX = "import-photo-";

const CHUNK_BYTE_COUNT = 256 * 1024;

const FILES_TABLE: TableDefinition<FileRow> = {
  name: "importFiles",
  primaryKey: ["id"],
  columns: ["id", "groupId", "name", "kind", "mediaName", "byteCount"],
};

export async function saveFiles(
  transaction: Transaction,
  files: readonly NewFile[],
): Promise<void> {
  await upsertRows(
    transaction,
    FILES_TABLE,
    files.map(({ bytes, ...file }) => ({ ...file, byteCount: bytes.length })),
  );
  for (const { id, bytes } of files.filter(({ mediaName }) => !mediaName)) {
    for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTE_COUNT) {
      const base64 = toBase64(bytes.subarray(byteOffset, byteOffset + CHUNK_BYTE_COUNT));
      await transaction.run("INSERT INTO importFileChunks VALUES (?, ?, ?)", [
        id,
        byteOffset,
        base64,
      ]);
    }
  }
}

/** Returns the stored copy of the file `fileId`, or null when it is gone or is not of `kind`. */
export async function readStoredFile(
  { database, mediaStore }: ImportStorage,
  fileId: string,
  kind: ImportFile["kind"],
): Promise<Uint8Array | null> {
  const [file] = await database.query<FileRow>(
    "SELECT * FROM importFiles WHERE id = ? AND kind = ?",
    [fileId, kind],
  );
  if (!file) return null;
  if (file.mediaName) return mediaStore?.get(file.mediaName) ?? null;
  const bytes = new Uint8Array(file.byteCount);
  for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTE_COUNT) {
    const [chunk] = await database.query<{ base64: string }>(
      "SELECT base64 FROM importFileChunks WHERE fileId = ? AND byteOffset = ?",
      [fileId, byteOffset],
    );
    if (!chunk) return null;
    bytes.set(fromBase64(chunk.base64), byteOffset);
  }
  return bytes;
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
