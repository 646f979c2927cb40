import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { detect } from "chardet";

/** Decodes a text file. Throws when the detected encoding has no decoder. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, detect(bytes) ?? undefined);
}
