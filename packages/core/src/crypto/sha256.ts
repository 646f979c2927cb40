import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

export type HashFunction = (bytes: Uint8Array) => Promise<Uint8Array>;

export const computeSha256: HashFunction = async (bytes) =>
  (await import("./primitives")).sha256(bytes);

/** Returns the SHA-256 of `text` as UTF-8, in hexadecimal. */
export async function hashText(text: string): Promise<string> {
  return bytesToHex(await computeSha256(utf8ToBytes(text)));
}
