import { convertDigitsToAscii } from "../text/devanagari";

/** Omits 0, 1, I, L and O. firestore.rules repeats this alphabet. */
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH = 6;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${CODE_LENGTH}}$`);
/** Bytes from this value up are discarded, because they would bias the first characters. */
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);

export function createRoomCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  let code = "";
  while (code.length < CODE_LENGTH) {
    for (const byte of getRandomBytes(CODE_LENGTH - code.length))
      if (byte < UNBIASED_BYTE_LIMIT) code += ALPHABET[byte % ALPHABET.length];
  }
  return code;
}

/** Accepts any case, spaces, hyphens and Devanagari digits. Returns null for an invalid code. */
export function parseRoomCode(text: string): string | null {
  const code = convertDigitsToAscii(text).replace(/[\s-]/g, "").toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}
