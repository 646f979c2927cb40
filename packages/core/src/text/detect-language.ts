import { splitSearchTerms } from "../search/fold-text";
import { containsDevanagari } from "./devanagari";

const HINDI_WORD_PATTERN = /^(है|हैं|हूँ|हूं|में|मैं|मुझे|तेरा|तेरी|तेरे|तू|तुझे|नहीं|और|से|ने|हम|मेरे|यीशु)$/;
const NEPALI_WORD_PATTERN = /^(छ|म|र|मेरो|हाम्रो|तिम्रो|हामी|तिमी|येशू)$|तपाई|उहाँ|लाई$|छन्$|छु$|होस्$|हरू/;

/** Returns `"ne"` or `"hi"` for mostly Devanagari lyrics, and `"en"` for any others. */
export function detectLyricLanguage(lyrics: string): string {
  if (!containsDevanagari(lyrics)) return "en";
  const words = splitSearchTerms(lyrics);
  const devanagariWords = words.filter(containsDevanagari);
  if (devanagariWords.length * 4 < words.length) return "en";
  const hindiCount = devanagariWords.filter((word) => HINDI_WORD_PATTERN.test(word)).length;
  const nepaliCount = devanagariWords.filter((word) => NEPALI_WORD_PATTERN.test(word)).length;
  return hindiCount > nepaliCount ? "hi" : "ne";
}
