import { convertDigitsToAscii } from "../text/devanagari";
import { transliterateDevanagari } from "../text/romanize";

const CONSONANT = "[क-ह]\u093C?";
const VOWEL_SIGN = "[\u093E-\u094C]";
const VIRAMA = "\u094D";

/** Any letter that ends in a vowel sound: everything but the virama. */
const AFTER_VOWEL = "(?<=[\u0901-\u094C])";

const FINAL_CONSONANT_PATTERN = new RegExp(`${AFTER_VOWEL}${CONSONANT}$`);
const HINDI_MEDIAL_CONSONANT_PATTERN = new RegExp(
  `${AFTER_VOWEL}${CONSONANT}(?=${CONSONANT}${VOWEL_SIGN})`,
  "g",
);
const NEPALI_STEM_END_PATTERN = new RegExp(
  `${AFTER_VOWEL}${CONSONANT}(?=(?:को|का|की|मा|ले|लाई|बाट|सँग|भरि|हरू.*)$)`,
);

/** Nepali verb endings and postpositions that keep their final vowel. */
const NEPALI_SOUNDED_ENDING_PATTERN = /(छ|\u0947र|एर|बाट|सँग|तिर|दैन|छैन|होइन|^अब|^आज|^तर|^किन)$/;

/** Marks each inherent vowel that is not spoken with a virama. */
function silenceInherentVowels(word: string, isHindi: boolean): string {
  const stem = word.replace(
    isHindi ? HINDI_MEDIAL_CONSONANT_PATTERN : NEPALI_STEM_END_PATTERN,
    `$&${VIRAMA}`,
  );
  return !isHindi && NEPALI_SOUNDED_ENDING_PATTERN.test(word)
    ? stem
    : stem.replace(FINAL_CONSONANT_PATTERN, `$&${VIRAMA}`);
}

/** Writes Devanagari lyrics in Latin letters as they are sung. Other text is unchanged. */
export function romanizeLyrics(text: string, language: string): string {
  const isHindi = language === "hi";
  return convertDigitsToAscii(text.replace(/\u200C|\u200D/g, "")).replace(
    /[\u0900-\u0963]+|[।॥]/g,
    (word) => {
      const latinWord = transliterateDevanagari(silenceInherentVowels(word, isHindi));
      return isHindi ? latinWord : latinWord.replace(/^v/, "b").replace(/v/g, "w");
    },
  );
}
