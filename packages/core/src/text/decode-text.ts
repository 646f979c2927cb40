import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";

/** chardet scans its input once for each of its 27 recognisers, so it gets a sample of a long file. */
const SAMPLE_LENGTH = 32 * 1024;

/** Encodings differ only outside ASCII, so the sample surrounds the first such byte. */
function selectSample(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= SAMPLE_LENGTH) return bytes;
  const firstIndex = bytes.findIndex((byte) => byte >= 0x80);
  const startIndex = Math.max(0, firstIndex - SAMPLE_LENGTH / 2);
  return bytes.subarray(startIndex, startIndex + SAMPLE_LENGTH);
}

/**
 * Decodes a text file. Throws when the detected encoding has no decoder. Without the one-line fix
 * in patches/, chardet takes valid UTF-8 with under four non-ASCII characters for Latin-1.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(selectSample(bytes)) ?? undefined);
}
