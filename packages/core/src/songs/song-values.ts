import { convertDigitsToAscii } from "../text/devanagari";
import { SONG_LIMITS } from "./song";

/** Parses `"72"` or `"72.5 bpm"` to whole beats per minute. Returns null outside SONG_LIMITS. */
export function parseTempo(text: string): number | null {
  const match = /^(\d{1,3}(?:\.\d+)?) ?(?:bpm)?$/i.exec(convertDigitsToAscii(text.trim()));
  const tempo = Math.round(Number(match?.[1]));
  return tempo >= SONG_LIMITS.minTempo && tempo <= SONG_LIMITS.maxTempo ? tempo : null;
}

/** Normalises a time signature such as `"6 / 8"` to `"6/8"`. Returns null for other text. */
export function parseTimeSignature(text: string): string | null {
  const signature = convertDigitsToAscii(text).replace(/\s/g, "");
  return /^[1-9]\d?\/(1|2|4|8|16)$/.test(signature) ? signature : null;
}
