import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

/** Hashes what a user can edit in a song, setlist or set item. Stored hashes depend on this encoding. */
export function hashRecordContent(record: object): string {
  // A song item's label only mirrors the song's title.
  const isSongItem = "type" in record && record.type === "song";
  const ignoredKeys = ["createdAt", "updatedAt", ...(isSongItem ? ["label"] : [])];
  const keys = Object.keys(record).filter((key) => !ignoredKeys.includes(key));
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(record, keys.sort()))));
}
