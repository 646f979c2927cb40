import { equalBytes } from "@noble/ciphers/utils.js";
import {
  assertBackupSize,
  type BackupContent,
  decodeBackup,
  encodeBackup,
} from "@worship/core/backup/backup-content";
import { BackupError } from "@worship/core/backup/backup-error";
import type { PickedFile } from "../device/pick-files";
import { getRandomBytes } from "../device/random-bytes";
import type { MediaStore } from "../media/media-store";
import type { Database } from "../storage/database";
import { readBackupSettings } from "./backup-settings";
import { readBackupTables } from "./read-tables";
import { assertSchemaSupported } from "./restore-tables";

export async function createBackupBytes(
  database: Database,
  passphrase: string | null,
): Promise<Uint8Array> {
  const content = {
    createdAt: new Date().toISOString(),
    settings: await readBackupSettings(),
    ...(await readBackupTables(database)),
  };
  return encodeBackup(content, passphrase === null ? null : { passphrase, getRandomBytes });
}

/** Writes a backup and reads it back. A copy that differs is removed, and a BackupError is thrown. */
export async function storeBackup(
  store: MediaStore,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await store.put(name, bytes);
  const storedBytes = await store.get(name);
  if (storedBytes && equalBytes(storedBytes, bytes)) return;
  await store.remove(name);
  throw new BackupError(
    "not-verified",
    `"${name}" read back differently from the ${bytes.length} bytes written`,
  );
}

export async function readBackupFile(
  file: PickedFile,
  passphrase: string | null,
): Promise<BackupContent> {
  assertBackupSize(file.byteCount ?? 0);
  const content = await decodeBackup(await file.readBytes(), passphrase);
  assertSchemaSupported(content);
  return content;
}
