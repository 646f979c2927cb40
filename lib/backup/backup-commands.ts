// The one entry of the backup code, which the app loads on first use.
import { assertBackupSize } from "@worship/core/backup/backup-content";
import { BackupError } from "@worship/core/backup/backup-error";
import { decodeBackup } from "@worship/core/backup/decode-backup";
import { encodeBackup } from "@worship/core/backup/encode-backup";
import {
  removeInvalidRecords,
  type ValidatedBackup,
} from "@worship/core/backup/remove-invalid-records";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import type { PickedFile } from "../device/pick-files";
import { getRandomBytes } from "../device/random-bytes";
import type { MediaStore } from "../media/media-store";
import type { Database } from "../storage/database";
import { readBackupSettings } from "./backup-settings";
import { readBackupTables } from "./read-tables";
import { assertSchemaSupported } from "./restore-tables";

export { restoreBackupSettings } from "./backup-settings";
export { restoreBackupTables } from "./restore-tables";

/** SHA-256 in native code. */
async function computeChecksum(bytes: Uint8Array): Promise<Uint8Array> {
  return new Uint8Array(
    await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
  );
}

/** Unencrypted content longer than `maxCompressedByteCount` is not compressed. */
export async function createBackupBytes(
  database: Database,
  passphrase: string | null,
  maxCompressedByteCount: number,
): Promise<Uint8Array> {
  const content = {
    createdAt: new Date().toISOString(),
    settings: await readBackupSettings(),
    ...(await readBackupTables(database)),
  };
  const encryption = passphrase === null ? null : { passphrase, getRandomBytes };
  return encodeBackup(content, encryption, { computeChecksum, maxCompressedByteCount });
}

/** Writes a backup and reads it back. Throws, and leaves no file, when either fails. */
export async function storeBackup(
  store: MediaStore,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  const expectedChecksum = await computeChecksum(bytes);
  try {
    await store.put(name, bytes);
    const storedBytes = await store.get(name);
    if (storedBytes && (await computeChecksum(storedBytes)).join() === expectedChecksum.join())
      return;
    throw new BackupError(
      "not-verified",
      `"${name}" read back differently from the ${bytes.length} bytes written`,
    );
  } catch (error) {
    // A partial file would be offered for restoring, and would push a good daily backup out.
    await Promise.allSettled([store.remove(name)]);
    throw error;
  }
}

export async function readBackupFile(
  file: PickedFile,
  passphrase: string | null,
): Promise<ValidatedBackup> {
  assertBackupSize(file.byteCount ?? 0);
  const content = await decodeBackup(await file.readBytes(), passphrase, computeChecksum);
  assertSchemaSupported(content);
  return removeInvalidRecords(content);
}
