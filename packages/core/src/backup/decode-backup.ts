import { utf8toString } from "@exodus/bytes/utf8.js";
import * as v from "valibot";
import { decompressBytes } from "../compression/decompress-bytes";
import { computeSha256, type HashFunction } from "../crypto/sha256";
import { decodeContainer } from "./backup-container";
import { assertBackupSize, type BackupContent, type BackupRow } from "./backup-content";
import { BackupError } from "./backup-error";

/** removeInvalidRecords checks the columns of each row. */
const rowSchema = v.custom<BackupRow>((row) => typeof row === "object" && row !== null);

const contentSchema = v.object({
  createdAt: v.pipe(v.string(), v.isoTimestamp()),
  schemaVersion: v.number(),
  settings: v.record(v.string(), v.string()),
  tables: v.record(v.string(), v.array(rowSchema)),
});

/** Verifies, decrypts and parses a backup file. Throws a BackupError. */
export async function decodeBackup(
  bytes: Uint8Array,
  passphrase: string | null,
  computeChecksum: HashFunction = computeSha256,
): Promise<BackupContent> {
  const payload = await decodeContainer(bytes, passphrase, computeChecksum);
  // A gzip stream ends with its unpacked size.
  const byteCount = payload.subarray(-4).reduceRight((size, byte) => size * 256 + byte, 0);
  assertBackupSize(byteCount);
  try {
    const json = utf8toString(await decompressBytes("gzip", payload, byteCount));
    return v.parse(contentSchema, JSON.parse(json), { abortEarly: true });
  } catch (error) {
    throw new BackupError("damaged", `The payload is not valid backup content: ${String(error)}`);
  }
}
