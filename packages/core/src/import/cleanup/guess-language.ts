import { detectLyricLanguage } from "../../text/detect-language";

/** Frequent words of each language that the others lack. The Nepali and Hindi ones are romanised. */
const MARKER_WORDS: Record<string, string> = {
  en: "the and you your my is lord of love will with thy our",
  ne: "mero timro hamro haamro hami haami timi tapai tapaai tapaiko chha cha chhan garchu garchhu lai laai sadhai",
  hi: "hai hain mein tera teri tere mujhe tujhe nahi aur mera yeshua khuda",
  de: "und ich der ist nicht dich dir mein gott herr wir",
  nl: "het een ik mijn zijn niet heer wij uw",
  da: "og jeg er gud til det på",
  es: "señor dios el los eres y con jesús",
  pt: "senhor deus meu não você teu é em",
  fr: "je est dieu seigneur nous les et dans",
  pl: "się nie jest mnie pan że bóg",
  id: "yang tuhan engkau kau dan aku",
  vi: "chúa của và xin ngài",
};

const LANGUAGE_BY_WORD = new Map(
  Object.entries(MARKER_WORDS).flatMap(([language, words]) =>
    words.split(" ").map((word) => [word, language] as const),
  ),
);
const MIN_MARKER_COUNT = 2;
const MIN_MARKER_LETTER_RATIO = 0.01;

/** Letters that suggest a language when its words do not. */
// oxfmt-ignore
const MARKER_LETTERS = Object.entries({
  pl: /[łęąśż]/, vi: /[ơưạếệ]/, de: /ß/, ru: /[а-я]/, el: /[α-ω]/, ar: /[\u0627-\u064A]/,
  bn: /[\u0995-\u09B9]/, ta: /[\u0B95-\u0BB9]/, te: /[\u0C15-\u0C39]/, ml: /[\u0D15-\u0D39]/,
  ko: /[가-힣]/, ja: /[ぁ-ん]/, zh: /[一-龥]/,
});

/** Returns the BCP 47 code of the language that `lyrics` most likely use, by default English. */
export function guessLanguage(lyrics: string): string {
  const scriptLanguage = detectLyricLanguage(lyrics);
  if (scriptLanguage !== "en") return scriptLanguage;
  const counts = new Map([["en", MIN_MARKER_COUNT - 1]]);
  for (const word of new Set(lyrics.toLowerCase().split(/[\s,.;:!?-]+/))) {
    const language = LANGUAGE_BY_WORD.get(word);
    if (language) counts.set(language, (counts.get(language) ?? 0) + 1);
  }
  const [language, count] = [...counts].reduce((best, entry) =>
    entry[1] > best[1] ? entry : best,
  );
  if (count > MIN_MARKER_COUNT) return language;
  const isFrequent = (pattern: RegExp): boolean =>
    lyrics.split(pattern).length - 1 > MIN_MARKER_LETTER_RATIO * lyrics.length;
  return MARKER_LETTERS.find(([, pattern]) => isFrequent(pattern))?.[0] ?? language;
}
