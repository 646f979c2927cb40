import { insertChords, type PositionedChord } from "../../chart/chord-line";
import { parseSectionHeading } from "../../chart/section-labels";
import { parseChord } from "../../music/chord";
import { containsDevanagari } from "../../text/devanagari";
import { isCommonWord } from "./common-words";

// Preeti is a font that draws Devanagari glyphs in place of Latin characters, in visual order.

/** Each row holds keys, then the glyph of each key. "m" and "{" are resolved by GLYPH_RULES. */
const KEY_ROWS = [
  ["abcdefghijklnopqrstuvwxyz", "ब द अ म भ ा न ज ष् व प ि ल य उ त्र च क त ग ख ध ह थ श"],
  ["ABCDEFGHIJKLMNOPQRSTUVWXYZ", "ब् द्य ऋ म् भ् ँ न् ज् क्ष् व् प् ी ः ल् इ ए त्त च् क् त् ग् ख् ध् ह् थ् श्"],
  ["0123456789)!@#$%^&*(", "ण् ज्ञ द्द घ द्ध छ ट ठ ड ढ ० १ २ ३ ४ ५ ६ ७ ८ ९"],
  ["`~-_=+[]}\\|;:'\"<.>/?’”", "ञ ञ् ( ) . ं ृ े ै ् ्र स स् ु ू ? । श्र र रु ु ू"],
  ["¿åß¡¢£¤¥§ª«°´¶ÅËÌÍÎØÝ", "रू द्व द्म ज्ञ् द्घ घ् झ् र्\u200D ट्ट ङ ्र ङ्ढ झ ठ्ठ हृ ङ्ग न्न ङ्क ङ्ख ्य ट्ठ"],
  ["çˆ‰‹›„•˜÷ÛÜÙÚ…æÆÖ±–©‘", "ॐ फ् झ् ङ्घ द्र ध्र ड्ड ऽ / ! % ; ’ ‘ “ ” = + - र ॅ"],
] as const;

const GLYPH_BY_KEY = new Map(
  KEY_ROWS.flatMap(([keys, glyphs]) =>
    glyphs.split(" ").map((glyph, index) => [keys.charAt(index), glyph] as const),
  ),
);

const SIGNS = String.raw`(?:[\u093E-\u094C]|[\u0901-\u0902]){0,3}`;
const CLUSTER = String.raw`(?:[क-ह]\u094D){0,4}[क-ह]`;

/** Applied in order: join glyphs that draw one letter, then move signs to their logical position. */
const GLYPH_RULES = (
  [
    [`त्र(${SIGNS})m`, "क्र$1"],
    [`त्त(${SIGNS})m`, "क्त$1"],
    [`प((?:्र)?${SIGNS})m`, "फ$1"],
    [`भ(${SIGNS})m`, "झ$1"],
    [`उ(${SIGNS})m`, "ऊ$1"],
    ["इ\\{", "ई"],
    ["्ा", ""],
    [`(${SIGNS})्र`, "्र$1"],
    [`ि(${CLUSTER})`, "$1ि"],
    [`(${CLUSTER}${SIGNS})\\{`, "र्$1"],
    [`(ँ|ं)(${SIGNS})`, "$2$1"],
    ["ाे|ेा", "ो"],
    ["ाै|ैा", "ौ"],
    ["अा", "आ"],
    ["अो", "ओ"],
    ["अौ", "औ"],
    ["एे", "ऐ"],
  ] as const
).map(([pattern, replacement]) => [new RegExp(pattern, "g"), replacement] as const);

const BRACKET_PATTERN = /\[([A-G][^[\]\s]{0,10})\]/g;
/** Key sequences that are frequent in Preeti text and absent from Latin-script words. */
const PREETI_WORD_PATTERN = /^[^[{]*[a-z;/\d][\]}{|]|;[a-zA-Z]|[a-z/][LF]|\/f|[bdghjkqtvxz]f|l[;/]/;
const MIN_PREETI_WORD_RATIO = 0.4;
const MIN_PREETI_WORD_COUNT = 3;
const MAX_WORD_LENGTH = 40;

function listWords(line: string): string[] {
  return line.replace(BRACKET_PATTERN, "").match(/\S{2,}/g) ?? [];
}

function isPreetiWord(word: string): boolean {
  return word.length <= MAX_WORD_LENGTH && PREETI_WORD_PATTERN.test(word);
}

/** Directives, headings and English lines keep their Latin letters. */
function isLatinLine(line: string): boolean {
  if (/^\s*\{[a-z_]+[:}]|^# /i.test(line) || parseSectionHeading(line)) return true;
  const words = listWords(line);
  const englishWords = words.filter((word) => isCommonWord(word.replace(/[,.;:!?]$/, "")));
  return englishWords.length > words.filter(isPreetiWord).length;
}

export function containsPreetiWord(text: string): boolean {
  return listWords(text).some(isPreetiWord);
}

export function isPreetiText(text: string): boolean {
  // Nearly every Nepali sentence has one of these vowel signs, and English lyrics have none.
  if (!/f[\]}]|[a-z]L/.test(text) || containsDevanagari(text)) return false;
  const words = text
    .split("\n")
    .filter((line) => !isLatinLine(line))
    .flatMap(listWords);
  const preetiCount = words.filter(isPreetiWord).length;
  return preetiCount >= Math.max(MIN_PREETI_WORD_COUNT, MIN_PREETI_WORD_RATIO * words.length);
}

function convertKeys(text: string): string {
  return GLYPH_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.replace(/\S/g, (key) => GLYPH_BY_KEY.get(key) ?? key),
  );
}

/** A chord inside a word is taken out for the conversion and put back on its cluster. */
function convertWord(word: string): string {
  const chords: PositionedChord[] = [];
  let keys = "";
  word.split(BRACKET_PATTERN).forEach((piece, index) => {
    if (index % 2 === 0) keys += piece;
    else if (!parseChord(piece)) keys += `[${piece}]`;
    else chords.push({ text: piece, column: convertKeys(keys.replace(/l$/, "")).length });
  });
  return insertChords(convertKeys(keys), chords);
}

/** Converts ChordPro text typed in Preeti to Unicode: `o]z"` becomes येशू. */
export function convertPreetiText(text: string): string {
  return text
    .split("\n")
    .map((line) => (isLatinLine(line) ? line : line.replace(/\S{1,200}/g, convertWord)))
    .join("\n");
}
