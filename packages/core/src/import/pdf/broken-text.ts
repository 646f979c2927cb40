import { containsDevanagari } from "../../text/devanagari";

/** Control, replacement and private-use characters, which a font without a Unicode map yields. */
const UNMAPPED_GLYPH_PATTERN = /[\u0000-\u0008\u000E-\u001F\uE000-\uF8FF\uFFFD]/;

/** A vowel sign without a consonant before it, or a foreign letter that stands for a conjunct. */
const BROKEN_DEVANAGARI_PATTERN =
  /(?:^|[\u093E-\u094D])[\u093E-\u094C]|[\u00C0-\u02FF]|[\u0370-\u08FF]/;

const MAX_BROKEN_DEVANAGARI_RATIO = 0.03;
const MAX_UNMAPPED_RATIO = 0.3;

/** Returns whether the words extracted from a PDF page differ from those that the page shows. */
export function hasBrokenText(words: readonly string[]): boolean {
  const devanagariWords = words.filter(containsDevanagari);
  const brokenWords = devanagariWords.filter(
    (word) => BROKEN_DEVANAGARI_PATTERN.test(word) || UNMAPPED_GLYPH_PATTERN.test(word),
  );
  const unmappedWords = words.filter((word) => UNMAPPED_GLYPH_PATTERN.test(word));
  return (
    brokenWords.length > MAX_BROKEN_DEVANAGARI_RATIO * devanagariWords.length ||
    unmappedWords.length > MAX_UNMAPPED_RATIO * words.length
  );
}
