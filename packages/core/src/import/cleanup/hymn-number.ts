import { convertDigitsToAscii } from "../../text/devanagari";

interface NumberedTitle {
  /** Empty when the text is only a number. */
  readonly title: string;
  readonly hymnNumber: string;
}

/** The series of the Nepali hymnbook, each of which starts at 1, and the English word. */
const SERIES_PATTERNS: readonly (readonly [string, string])[] = [
  ["Bal Chorus", "baa?l[ -]?(?:chorus|sangati)|बाल ?(?:कोरस|सङ्गति|संगति)|bc"],
  ["Bhajan", "(?:[a-z]{4,10}iya |ख्री\\S{3,8} )?(?:bhajan|भजन)|भ|b"],
  ["Chorus", "chorus|कोरस|को|c"],
  ["Hymn", "hymn"],
];

const SERIES = SERIES_PATTERNS.map(([, pattern]) => pattern).join("|");
const NUMBER = String.raw`([\d०-९]{1,4})(?![\w०-९])`;
const SERIES_AND_NUMBER = String.raw`(${SERIES})[ .:#-]{0,3}(?:(?:no|नं|नम्बर)[ .:]{0,3})?${NUMBER}`;
const LEADING_PATTERN = new RegExp(String.raw`^${SERIES_AND_NUMBER}[ .:)–-]*(.*)$`, "i");
const TRAILING_PATTERN = new RegExp(
  String.raw`^(.*?)[ ,([–-]+${SERIES_AND_NUMBER}[)\]]?(?:[ -]+mp3)?$`,
  "i",
);
/** A bare number needs a separator, a leading zero or a title in capitals, unlike the one in "10000 Reasons". */
const BARE_NUMBER_PATTERN = new RegExp(
  String.raw`^(?=#|0|[०-९]|\d+ ?[.:)–-] |\d{1,3} [^a-z]+$)#?${NUMBER}[ .:)–-]+(.+)$`,
);
const MAX_TITLE_LENGTH = 200;

/**
 * Splits "Bhajan 397(Title)", "Title - B281" or "12. Title". The letters B and C name a series only
 * when `isNepali`, since "C7" is otherwise a chord.
 */
export function splitHymnNumber(text: string, isNepali: boolean): NumberedTitle | null {
  if (text.length > MAX_TITLE_LENGTH || !/[\d०-९]/.test(text)) return null;
  const leading = LEADING_PATTERN.exec(text);
  const trailing = TRAILING_PATTERN.exec(text);
  const bare = BARE_NUMBER_PATTERN.exec(text);
  const series = leading?.[1] ?? trailing?.[2] ?? "";
  const number = leading?.[2] ?? trailing?.[3] ?? bare?.[1];
  const title = leading?.[3] ?? trailing?.[1] ?? bare?.[2] ?? "";
  if (!number || (!isNepali && /^[a-z]{1,2}$/i.test(series))) return null;
  const [seriesName = ""] =
    SERIES_PATTERNS.find(([, pattern]) => new RegExp(`^(?:${pattern})$`, "i").test(series)) ?? [];
  return {
    title: title.replace(/^\(([^()]*)\)$/, "$1").trim(),
    hymnNumber: `${seriesName} ${Number(convertDigitsToAscii(number))}`.trim(),
  };
}
