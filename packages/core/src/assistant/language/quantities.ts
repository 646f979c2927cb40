import type { Concept } from "./concepts";
import { createLexicon, createNamedLexicon, type LexiconMatch } from "./lexicon";
import {
  createTermSet,
  getSpanText,
  isInsideSpans,
  joinTerms,
  type Span,
  type Token,
} from "./tokens";

const SONG_KINDS = ["fast", "slow", "english", "nepali", "hindi"] as const;

/** A number of songs of one kind, as in "3 fast, 2 slow". Its span is the word for the kind. */
interface SongQuota extends Span {
  readonly kind: (typeof SONG_KINDS)[number];
  readonly count: number;
}

export interface Quantities {
  readonly minutes: number | null;
  readonly dayCount: number | null;
  readonly songCount: number | null;
  readonly songQuotas: readonly SongQuota[];
  readonly chapterCount: number | null;
  readonly bpm: number | null;
  /** The size of a transposition, without its direction. */
  readonly semitones: number | null;
  readonly timeSignatures: readonly string[];
  readonly spans: readonly Span[];
}

// oxfmt-ignore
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
  day: "day, mornings, evenings, nights, दिन, दिने, दिनों, din, dino",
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
export const MAX_SET_SONGS = 60;
const TIME_SIGNATURE_PATTERN = /^(?:[2-79]|12)\/[248]$/;
const ARTICLE_PATTERN = /^(?:an?|this|whole|full|do|ek|euta|एक|एउटा)$/;

// oxfmt-ignore
const findSpokenTimeSignatures = createNamedLexicon({
  "2/4": "two four time", "3/4": "waltz, three four time|beat|feel|meter|metre, in three four, triple time|meter|metre, three quarter time",
  "4/4": "four four, common time", "6/8": "six eight", "9/8": "nine eight", "12/8": "twelve eight",
});
/** These follow a time that tells when or how old, and not for how long. */
const DATE_MARKERS = createTermSet("ago old olds back पहिले अघि पहले pehle pahile aghi");
const CLOCK_RANGE_PATTERN =
  /\b(\d\d?):(\d\d) (?:(?:to|till|until|and|देखि|से|dekhi|se) )?(\d\d?):(\d\d)\b/;
/** What may stand between a count and its kind: "2 of them Nepali", "2 ota nepali". */
const QUOTA_LINK_PATTERN = /^(?:of them|of which|w?ota|wata|ta|वटा|ओटा)?$/i;
const MINUTES_PER_HALF_DAY = 720;

/** Returns the minutes of "from 10:15 to 10:40", or 0. */
function readClockRange(text: string): number {
  const [startHour = 0, startMinute = 0, endHour = 0, endMinute = 0] = (
    CLOCK_RANGE_PATTERN.exec(text) ?? []
  )
    .slice(1)
    .map(Number);
  return (
    ((endHour - startHour) * 60 + endMinute - startMinute + MINUTES_PER_HALF_DAY) %
    MINUTES_PER_HALF_DAY
  );
}

function findSongQuotas(
  tokens: readonly Token[],
  numbers: readonly (Span & { value: number })[],
  concepts: readonly LexiconMatch<Concept>[],
): SongQuota[] {
  return tokens.flatMap((_, start) => {
    const kind = SONG_KINDS.find((name) =>
      concepts.some((match) => match.value === name && match.start === start),
    );
    const number = numbers.find(
      ({ end }) =>
        end <= start && QUOTA_LINK_PATTERN.test(getSpanText(tokens, { start: end, end: start })),
    );
    const isCount =
      number &&
      tokens[number.start]!.clauseIndex === tokens[start]!.clauseIndex &&
      !ARTICLE_PATTERN.test(tokens[number.start]!.term);
    return kind && isCount
      ? { kind, count: Math.min(number.value, MAX_SET_SONGS), start, end: start + 1 }
      : [];
  });
}

/** Finds times, counts and sizes, written in digits or in words. */
export function extractQuantities(
  tokens: readonly Token[],
  concepts: readonly LexiconMatch<Concept>[],
  ignoredSpans: readonly Span[],
): Quantities {
  const spokenTimeSignatures = findSpokenTimeSignatures(tokens, () => true);
  const numbers = [
    ...tokens.flatMap(({ term }, start) =>
      /^\d+(?:\.\d+)?$/.test(term) ? { value: Number(term), start, end: start + 1 } : [],
    ),
    ...findNumberWords(tokens, () => true),
  ]
    .filter(({ start }) => !isInsideSpans(start, [...ignoredSpans, ...spokenTimeSignatures]))
    .sort((left, right) => right.end - left.end || left.start - right.start);
  const units = findUnits(tokens, () => true);
  const spans: Span[] = [...spokenTimeSignatures];

  const readAmount = (unitName: (typeof units)[number]["value"], factor = 1): number | null => {
    const isSong = unitName === "song";
    for (const unit of units.filter(({ value }) => value === unitName)) {
      const number = numbers.find(({ end }) => end <= unit.start);
      if (!number || unit.start - number.end > (isSong ? MAX_SONG_ADJECTIVE_COUNT : 0)) continue;
      const hasOwnUnit = units.some(({ start }) => start >= number.end && start < unit.start);
      if (hasOwnUnit || (isSong && ARTICLE_PATTERN.test(tokens[number.start]!.term))) continue;
      spans.push(number, unit);
      if (!isSong && DATE_MARKERS.has(tokens[unit.end]?.term ?? "")) continue;
      // In "3 half steps" and "2 whole steps", the number before the fraction multiplies it.
      const multiplier = unitName === "step" && numbers.find(({ end }) => end === number.start);
      return number.value * factor * (multiplier ? multiplier.value : 1);
    }
    return null;
  };

  const hourMinutes = readAmount("hour", 60) ?? 0;
  const text = joinTerms(tokens);
  const extraMinutes =
    readAmount("minute") ??
    (text.includes("hour and a half") ? 30 : Number(/\b(\d\d) m\b/.exec(text)?.[1] ?? 0));
  const dayCounts = [
    readAmount("day"),
    readAmount("week", 7),
    readAmount("fortnight", 14) ?? (text.includes("fortnight") ? 14 : 0),
    /weekly|^week of|week long|हप्ताभरि|हफ्ते भर/.test(text) ? 7 : 0,
    /mon(?:day)? (?:to )?fri|weekdays/.test(text) ? 5 : 0,
    readAmount("month", 30),
    readAmount("year", 365),
    // The first "day" of "10 minutes a day for 5 days" is a rate.
    Number(/(\d+) (?:days|din|दिन)/.exec(text)?.[1] ?? 0),
  ];
  const clockText = tokens
    .flatMap(({ text: word }, index) => (isInsideSpans(index, ignoredSpans) ? [] : word))
    .join(" ");
  const minutes = hourMinutes + extraMinutes || readClockRange(clockText) || null;
  const statedSongCount = Math.round(
    readAmount("song") ?? Number(/set of (\d)\b(?! min)/.exec(text)?.[1] ?? 0),
  );
  const quotas = findSongQuotas(tokens, numbers, concepts);
  const quotaTotal = quotas.reduce((sum, { count }) => sum + count, 0);
  // "3 slow songs" describes the whole set, but "5 songs, 3 slow" and "20 min, one slow" a part.
  const isPartial =
    quotas.length > 1 || quotaTotal < statedSongCount || (minutes !== null && quotaTotal === 1);
  const quotaSongCount =
    minutes && quotaTotal >= statedSongCount ? 0 : Math.max(quotaTotal, statedSongCount);
  return {
    minutes,
    dayCount: Math.round(Math.max(...dayCounts.map((count) => count ?? 0))) || null,
    songCount: (isPartial ? quotaSongCount : statedSongCount) || null,
    songQuotas: isPartial ? quotas : [],
    chapterCount: readAmount("chapter"),
    bpm: readAmount("bpm"),
    semitones: Math.round(readAmount("semitone") ?? readAmount("step", 2) ?? 0) || null,
    timeSignatures: [
      ...spokenTimeSignatures.map(({ value }) => value),
      ...tokens.map(({ term }) => term).filter((term) => TIME_SIGNATURE_PATTERN.test(term)),
    ],
    spans,
  };
}
