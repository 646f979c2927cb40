import { concatBytes } from "@noble/ciphers/utils.js";
import { Gzip, gunzipSync, strFromU8, strToU8 } from "fflate";
import * as v from "valibot";
import { yieldToEventLoop } from "../async/timers";
import { type BackupEncryption, decodeContainer, encodeContainer } from "./backup-container";
import { BackupError } from "./backup-error";
import { MAX_BACKUP_MEGABYTES } from "./backup-files";

const rowSchema = v.record(v.string(), v.union([v.string(), v.number(), v.null()]));

const backupContentSchema = v.object({
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  /** The database's `user_version`. */
  schemaVersion: v.number(),
  /** The persisted JSON of each settings store, by store name. */
  settings: v.record(v.string(), v.string()),
  tables: v.record(v.string(), v.array(rowSchema)),
});

export type BackupRow = v.InferOutput<typeof rowSchema>;
export type BackupContent = v.InferOutput<typeof backupContentSchema>;

/** Hermes compresses one chunk in less than MAX_BLOCKING_MS. */
const COMPRESSION_CHUNK_BYTES = 16 * 1024;
const MAX_BLOCKING_MS = 30;

/** Throws a BackupError when `byteCount` exceeds MAX_BACKUP_MEGABYTES. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new BackupError("too-large", `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
  }
}

/** Yields to the event loop between chunks, so that a daily backup does not freeze the screen. */
async function compressBytes(bytes: Uint8Array): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: 1, mtime: 0 }, (chunk) => chunks.push(chunk));
  let lastYieldMs = Date.now();
  for (let offset = 0; offset < bytes.length; offset += COMPRESSION_CHUNK_BYTES) {
    const endOffset = offset + COMPRESSION_CHUNK_BYTES;
    gzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    if (Date.now() - lastYieldMs < MAX_BLOCKING_MS) continue;
    await yieldToEventLoop();
    lastYieldMs = Date.now();
  }
  return concatBytes(...chunks);
}

export async function encodeBackup(
  content: BackupContent,
  encryption: BackupEncryption | null,
): Promise<Uint8Array> {
  const json = strToU8(JSON.stringify(content));
  assertBackupSize(json.length);
  return encodeContainer(await compressBytes(json), encryption);
}

/** Verifies, decrypts and validates a backup file. Throws a BackupError. */
export async function decodeBackup(
  bytes: Uint8Array,
  passphrase: string | null,
): Promise<BackupContent> {
  const payload = await decodeContainer(bytes, passphrase);
  // A gzip stream ends with its unpacked size, which gunzipSync allocates.
  assertBackupSize(payload.subarray(-4).reduceRight((size, byte) => size * 256 + byte, 0));
  try {
    return v.parse(backupContentSchema, JSON.parse(strFromU8(gunzipSync(payload))));
  } catch (error) {
    throw new BackupError("damaged", `The payload is not valid backup content: ${String(error)}`);
  }
}
