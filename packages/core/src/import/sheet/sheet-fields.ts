import { parseSectionHeading } from "../../chart/section-labels";
import { parseKey } from "../../music/key";
import { parseTempo, parseTimeSignature } from "../../songs/song-values";
import { convertDigitsToAscii } from "../../text/devanagari";
import { parseDuration } from "../../text/duration";
import { isCommonWord } from "../cleanup/common-words";
import { splitHymnNumber } from "../cleanup/hymn-number";
import type { SongMetadata } from "../song-format";

/** Fields with free text, which need a colon after their name. */
const TEXT_FIELD_PATTERNS: readonly (readonly [keyof SongMetadata, RegExp])[] = [
  ["title", /^(?:title|song(?: title| name)?|titel|शीर्षक)$/i],
  ["subtitle", /^subtitle$/i],
  [
    "artist",
    /^(?:artists?|authors?|composers?|lyricist|(?:song)?writers?|singer|by|गायक|लेखक|रचना|रचनाकार|शब्द|संगीत|सङ्गीत)$/i,
  ],
  ["album", /^album$/i],
  ["year", /^year$/i],
  ["copyright", /^copyright$/i],
  ["ccli", /^ccli$/i],
  ["x_order", /^(?:flow|order|sequence)$/i],
  ["x_hymn_number", /^(?:(?:hymn|song) )?(?:number|no\.?)$/i],
  ["tag", /^(?:keywords|tags|topics?|themes?)$/i],
];

const CREDIT_ROLE =
  "(?:words|music|musik|lyrics?|text|tune|melody|melodie|written|composed|arranged)";
const CREDIT_PATTERN = new RegExp(
  `^(?:${CREDIT_ROLE}(?: ?(?:and|und|&|/|,|\\+) ?${CREDIT_ROLE})*(?: by:?| ?:)|by) (.+)$`,
  "i",
);
const LATER_ROLE_PATTERN = new RegExp(`[,;.]? ${CREDIT_ROLE}(?: by:?|:) `, "gi");
const AUTHOR_WITH_DATES_PATTERN = /^[^()]{5,60} \((?:\d{4} ?[-–] ?\d{4}|[bd]\. ?\d{4})\)$/;
const ROMAN_FRETS = ["I", "II", "III", "IV", "V", "VI", "VII"];
const SETTING_NAME =
  "key|scale|tonart|स्केल|tempo|bpm|time(?: signature)?|beat|meter|ताल|capo|duration";
const SETTING_PATTERN = new RegExp(`^(${SETTING_NAME})?(?: of| on)? ?[-–:=]? ?(.*)$`, "i");
const SETTING_SEPARATOR_PATTERN = new RegExp(
  `[|,;•·]| in (?=\\d+/\\d)| (?=(?:${SETTING_NAME}) ?[-–:= ] ?[\\dA-G])`,
  "i",
);

/** Returns whether most words of `text` start with a capital letter. */
export function isTitleCase(text: string): boolean {
  const words = text.match(/[A-Za-zÀ-ž][A-Za-zÀ-ž'’]*/g) ?? [];
  const mainWords = words.filter(
    (word) => !/^(?:a|an|and|at|by|for|in|is|of|on|the|to|with|van|von|de|et|al|feat)$/.test(word),
  );
  const capitalisedCount = mainWords.filter((word) => word[0] !== word[0]!.toLowerCase()).length;
  return capitalisedCount > 0 && capitalisedCount >= 0.75 * mainWords.length;
}

/** Returns whether `text` reads like the names of people or of a band, and not like a lyric. */
export function isNameList(text: string): boolean {
  const words = text.match(/[A-Za-zÀ-ž'’]{2,}/g)?.filter((word) => word !== "and") ?? [];
  return (
    isTitleCase(text) &&
    !/[,!?;]$/.test(text) &&
    words.filter(isCommonWord).length * 2 <= words.length
  );
}

/** Returns the names in a credit such as "Words and Music by A. Smith", or null for other text. */
export function parseCredit(text: string): string | null {
  if (
    AUTHOR_WITH_DATES_PATTERN.test(text) &&
    isNameList(text.split("(")[0]!) &&
    !CREDIT_PATTERN.test(text)
  )
    return text;
  const names = CREDIT_PATTERN.exec(text)?.[1];
  if (!names || !(text.includes(":") || isNameList(names))) return null;
  return names.replace(LATER_ROLE_PATTERN, ", ");
}

/** Parses "Key - F", "Key of G", "Capo 2nd fret", "72 bpm" or "4/4". */
function parseNamedSetting(text: string): SongMetadata | null {
  const [, writtenName = "", value = ""] = SETTING_PATTERN.exec(convertDigitsToAscii(text)) ?? [];
  const name = writtenName.toLowerCase();
  if (name && text.endsWith(":")) return value ? null : {};
  if (/key|scale|tonart|स्केल/.test(name)) {
    const key = value.replace(/[[\]]| \(.*\)$/g, "");
    return parseKey(key) && { key };
  }
  if (name === "capo") {
    if (ROMAN_FRETS.includes(value)) return { capo: String(ROMAN_FRETS.indexOf(value) + 1) };
    const capo = /^(?:fret )?(\d{1,2})(?:st|nd|rd|th)?(?: fret)?(?: \(.*\))?$/i.exec(value)?.[1];
    return capo || /^no(?:ne| capo)?$/i.test(value) ? { capo } : null;
  }
  if (name === "duration") return parseDuration(value) ? { duration: value } : null;
  if (/tempo|bpm/i.test(text)) return parseTempo(value) ? { tempo: value } : null;
  return parseTimeSignature(value) ? { time: value } : null;
}

/** Also parses "C Major", "G shapes", "Bhajan 397" and "#22025", and skips "Sounds in Bb". */
function parseSetting(text: string): SongMetadata | null {
  const key = /^[A-G][#b♯♭]?(?: [Mm]ajor$| [Mm]inor$|m?(?= shapes$))/.exec(text)?.[0];
  if (key) return { key };
  if (/^#\d{5,8}$/.test(text)) return { ccli: text };
  if (/^(?:sounds in [A-G]\S{0,2}|unknown bpm)$/i.test(text)) return {};
  const numberedTitle = parseSectionHeading(text) ? null : splitHymnNumber(text, false);
  return numberedTitle?.title === ""
    ? { x_hymn_number: numberedTitle.hymnNumber }
    : parseNamedSetting(text);
}

/** Parses a line of only settings, such as "Key - F | Tempo - 72 | Time - 4/4". */
export function parseSettings(text: string): SongMetadata | null {
  // A bare "3/4" may be a page number.
  if (/^[\d /]*$/.test(text)) return null;
  const parts = text.replace(/^\((.*)\)$/, "$1").split(SETTING_SEPARATOR_PATTERN);
  if (!parts.some((part) => part.trim())) return null;
  const settings: SongMetadata = {};
  for (const part of parts.map((value) => value.trim()).filter(Boolean)) {
    const setting = parseSetting(part);
    if (!setting) return null;
    Object.assign(settings, setting);
  }
  return settings;
}

/** Returns the metadata that a whole line states, or null. `text` has single spaces. */
export function parseFieldLine(text: string): SongMetadata | null {
  const [, name, value] = /^([^:]{2,16}?) ?: ?(.*)$/.exec(text) ?? [];
  const field = name && TEXT_FIELD_PATTERNS.find(([, pattern]) => pattern.test(name));
  if (field) return { [field[0]]: value };
  if (/^(?:©.{4}|copyright\b|\(c\) ?\d{4}|public domain\.?$)/i.test(text))
    return { copyright: text };
  const artist = text.includes("[") ? null : parseCredit(text);
  return artist ? { artist } : parseSettings(text);
}
