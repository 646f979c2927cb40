import { concatBytes } from "@noble/hashes/utils.js";
import { pushInTimeSlices } from "../async/time-slicer";
import { computeSha256, type HashFunction } from "../crypto/sha256";
import { type BackupEncryption, encodeContainer } from "./backup-container";
import { assertBackupSize, type BackupContent } from "./backup-content";

interface EncodeOptions {
  /** A faster SHA-256 than the JavaScript one. */
  readonly computeChecksum?: HashFunction;
  /** Longer JSON is written as stored gzip blocks: quicker, but about four times as large. */
  readonly maxCompressedByteCount?: number;
}

/** Each chunk gets its own Huffman tables, so smaller ones are slower. */
const GZIP_CHUNK_LENGTH = 32 * 1024;

export async function encodeBackup(
  content: BackupContent,
  encryption: BackupEncryption | null,
  { computeChecksum = computeSha256, maxCompressedByteCount = Infinity }: EncodeOptions = {},
): Promise<Uint8Array> {
  const { Gzip } = await import("fflate");
  const json = new TextEncoder().encode(JSON.stringify(content));
  assertBackupSize(json.length);
  // Encrypting the uncompressed bytes would cost as much as compressing them.
  const level = encryption || json.length <= maxCompressedByteCount ? 1 : 0;
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ level, mtime: 0 }, (chunk) => chunks.push(chunk));
  await pushInTimeSlices(gzip, json, GZIP_CHUNK_LENGTH);
  const bytes = await encodeContainer(concatBytes(...chunks), encryption, computeChecksum);
  assertBackupSize(bytes.length);
  return bytes;
}
