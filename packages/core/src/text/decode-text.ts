import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";

/**
 * Decodes a text file. Throws when the detected encoding has no decoder. Without the one-line fix
 * in patches/, chardet takes valid UTF-8 with under four non-ASCII characters for Latin-1.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes) ?? undefined);
}
