import { createLexicon, createNamedLexicon } from "./lexicon";
import { isInsideSpans, type Span, type Token } from "./tokens";

export interface Quantities {
  readonly minutes: number | null;
  readonly dayCount: number | null;
  readonly songCount: number | null;
  readonly chapterCount: number | null;
  readonly bpm: number | null;
  /** The size of a transposition, without its direction. */
  readonly semitones: number | null;
  readonly timeSignatures: readonly string[];
  readonly spans: readonly Span[];
}

// prettier-ignore
const findNumberWords = createLexicon<number>([
  [0.25, "quarter, quarter of an"], [0.5, "half, half a|an, आधा, आधे, aadha, adha, aadhe, adhe"],
  [1, "one, a, an, whole, full, this, एक, एउटा, ek, euta"], [1.5, "डेढ, dedh"],
  [2, "two, couple, couple of, दुई, दुईवटा, दुइटा, दो, dui, duita, duiwata, do"],
  [3, "three, तीन, तीनवटा, तीनटा, tin, teen, tinta, tinwata"],
  [4, "four, चार, चारवटा, char, chaar, charwata"], [5, "five, पाँच, पाँचवटा, panch, paanch, pach"],
  [6, "six, छह, छवटा"], [7, "seven, सात, saat"], [8, "eight, आठ, aath"], [9, "nine, नौ"],
  [10, "ten, दस, das, dus"], [12, "twelve, बाह्र, बारह"], [14, "fourteen, चौध, चौदह"],
  [15, "fifteen, पन्ध्र, पन्द्रह, pandhra, pandra, pandrah"], [20, "twenty, बीस, bis, bees"],
  [21, "twenty one, एक्काइस, इक्कीस"], [25, "twenty five, पच्चीस, pachis, pachees"],
  [30, "thirty, तीस, tis, tees"], [35, "thirty five"], [40, "forty, चालीस, chalis"],
  [45, "forty five, पैंतालीस"], [50, "fifty, पचास"], [60, "sixty, साठी, साठ"], [90, "ninety, नब्बे"],
]);

const findUnits = createNamedLexicon({
  minute: "min, mins, minut*, minit*, minet*, mnt, मिनेट, मिनट",
  hour: "h, hr, hrs, hour, घण्टा, घंटे, ghanta, ghante",
  day: "day, दिन, दिने, दिनों, din, dino",
  week: "week, wk, wks, हप्ता, हप्ते, हफ्ता, हफ्ते, सप्ताह, साता, hapta, hafta, hafte, saptah",
  fortnight: "fortnight",
  month: "month, महिना, महीने, mahina, mahine",
  year: "year, वर्ष, साल, barsa, saal",
  song: "song, ones, tunes, hymn, carol, choruses, गीत, गाने, गाना, भजन, कोरस, geet, git, gaane, gane, gaano*, gano, geeto*, bhajan*",
  chapter: "chapter, अध्याय, adhyay",
  bpm: "bpm",
  semitone: "semitone, semi, halfstep, frets, सेमिटोन",
  step: "step, tone, स्टेप, टोन",
});

/** "3 slow Nepali songs" has two words between the number and its unit. */
const MAX_SONG_ADJECTIVE_COUNT = 3;
const TIME_SIGNATURE_PATTERN = /^(?:[2-79]|12)\/[248]$/;
const ARTICLE_PATTERN = /^(?:an?|this|whole|full|do|ek|euta|एक|एउटा)$/;

/** Finds times, counts and sizes, written in digits or in words. */
export function extractQuantities(
  tokens: readonly Token[],
  ignoredSpans: readonly Span[],
): Quantities {
  const numbers = [
    ...tokens.flatMap(({ term }, start) =>
      /^\d+(?:\.\d+)?$/.test(term) ? { value: Number(term), start, end: start + 1 } : [],
    ),
    ...findNumberWords(tokens, () => true),
  ]
    .filter(({ start }) => !isInsideSpans(start, ignoredSpans))
    .sort((left, right) => right.end - left.end || left.start - right.start);
  const units = findUnits(tokens, () => true);
  const spans: Span[] = [];

  const readAmount = (unitName: (typeof units)[number]["value"], factor = 1): number | null => {
    const isSong = unitName === "song";
    for (const unit of units.filter(({ value }) => value === unitName)) {
      const number = numbers.find(({ end }) => end <= unit.start);
      if (!number || unit.start - number.end > (isSong ? MAX_SONG_ADJECTIVE_COUNT : 0)) continue;
      const hasOwnUnit = units.some(({ start }) => start >= number.end && start < unit.start);
      if (hasOwnUnit || (isSong && ARTICLE_PATTERN.test(tokens[number.start]!.term))) continue;
      spans.push(number, unit);
      // In "3 half steps" and "2 whole steps", the number before the fraction multiplies it.
      const multiplier = unitName === "step" && numbers.find(({ end }) => end === number.start);
      return number.value * factor * (multiplier ? multiplier.value : 1);
    }
    return null;
  };

  const hourMinutes = readAmount("hour", 60) ?? 0;
  const text = tokens.map(({ term }) => term).join(" ");
  const extraMinutes =
    readAmount("minute") ??
    (text.includes("hour and a half") ? 30 : Number(/\b(\d\d) m\b/.exec(text)?.[1] ?? 0));
  const dayCounts = [
    readAmount("day"),
    readAmount("week", 7),
    readAmount("fortnight", 14),
    /weekly|हप्ताभरि|हफ्ते भर/.test(text) ? 7 : 0,
    readAmount("month", 30),
    readAmount("year", 365),
    // The first "day" of "10 minutes a day for 5 days" is a rate.
    Number(/(\d+) (?:days|din|दिन)/.exec(text)?.[1] ?? 0),
  ];
  return {
    minutes: hourMinutes + extraMinutes || null,
    dayCount: Math.round(Math.max(...dayCounts.map((count) => count ?? 0))) || null,
    songCount:
      Math.round(readAmount("song") ?? Number(/set of (\d)\b(?! min)/.exec(text)?.[1] ?? 0)) ||
      null,
    chapterCount: readAmount("chapter"),
    bpm: readAmount("bpm"),
    semitones: Math.round(readAmount("semitone") ?? readAmount("step", 2) ?? 0) || null,
    timeSignatures: tokens.flatMap(({ term }) => {
      if (term === "waltz") return "3/4";
      return TIME_SIGNATURE_PATTERN.test(term) ? term : [];
    }),
    spans,
  };
}
