import { insertChords, parseChordLine } from "../../chart/chord-line";
import { normalizeColumns } from "../../chart/chords-over-lyrics";
import { parseLyricLine } from "../../chart/parse-lyric-line";
import { printDirective } from "../../chart/print-chart";
import { parseSectionHeading } from "../../chart/section-labels";
import { splitChordText } from "../../music/chord-text";
import { convertDigitsToAscii } from "../../text/devanagari";
import { splitLines } from "../../text/lines";
import { expandSectionCode } from "../parsers/section-codes";
import { isPerformanceCue } from "./performance-cues";

/** Ultimate Guitar's chord and tab tags, and Planning Center's style tags. */
const MARKUP_PATTERN = /\[\/?(?:ch|tab)\]|<\/?[biut]>/gi;
const SEPARATOR_PATTERN = /^(?:[-=_*~]{3,}|\{* ?(?:COLUMN|PAGE)_BREAK ?\}*)$/i;
/** "C1", "B2" and "E" are chords, so those codes count only with a colon. */
const SECTION_CODE_PATTERN = /^\[?(v ?\d|(?:ch|pc|br) ?\d?|[cb] ?\d?(?=:))[\]:.]?$/i;
const FIELD_DIRECTIVE_PATTERN = /^\{((?:title|artist|key|tempo|time|capo|x_hymn_number):.*)\}$/i;
const FINGERING_PATTERN = /^(?:[A-G]\S{0,8}[ :=-]+[x\d](?:[ -]?[x\d]){5} *)+$|^chords(?: used)?:$/i;
/** SongSelect files a bridge as "Misc 1" and names it in parentheses on the next line. */
const NAMED_MISC_PATTERN = /^Misc \d *\n(?=\([A-Z][\w -]{2,16}\) *$)/gm;
const MAX_HEADING_LINE_LENGTH = 100;

export function printComment(text: string): string {
  return printDirective({ name: "comment", value: text.trim() });
}

export function hasChords(line: string): boolean {
  if (!line.includes("[")) return parseChordLine(line) !== null;
  return parseLyricLine(line).segments.some(({ chord }) => chord && splitChordText(chord));
}

/** Returns whether `line` is a heading or has chords, so that it cannot belong to the header. */
export function isSongContent(line: string): boolean {
  return hasChords(line) || parseSectionHeading(line.trim().split(/:|(?<=\])/, 1)[0]!) !== null;
}

/** Splits a heading from the chords or remark after it: "Intro: [G] [C]", "[Verse 1] - softly". */
export function splitHeadingLine(text: string): string[] | null {
  const [, heading, remainder] =
    /^\[([^:\]]+): ([^\]]+)\]$/.exec(text) ??
    /^(\[[^\]]+\]|[^[\]:]+?(?= [-–] |:))[-–: ]+(.+)$/.exec(text) ??
    [];
  if (!heading || !remainder || !parseSectionHeading(heading)) return null;
  const chordRow = parseChordLine(remainder);
  if (chordRow) return [heading, insertChords("", chordRow)];
  if (hasChords(remainder)) return [heading, remainder];
  if (!text.startsWith(`${heading}:`) || remainder.startsWith("("))
    return [heading, printComment(remainder)];
  // "Chorus: words" keeps its columns for a chord row above it, and is labelled later by its mark.
  return /^(?:chorus|refrain|कोरस)$/i.test(heading) ? null : [heading, remainder];
}

/** Rewrites "~Chorus:", "**Verse 1**", "V1" and "[Verse 1] - softly" as parseChart reads them. */
function normalizeHeading(text: string): string[] | null {
  if (text.length > MAX_HEADING_LINE_LENGTH) return null;
  const bareText = text.replace(/^[-~*#=_<{\s]+|[-~*=_>}.\s]+$/g, "").replace(/ +/g, " ");
  if (parseSectionHeading(bareText)) return [bareText];
  const repeated = parseSectionHeading(/^[([]?repeat:? (.+?)[)\]]?$/i.exec(bareText)?.[1] ?? "");
  if (repeated)
    return [
      repeated.kind === "chorus"
        ? printDirective({ name: "chorus", value: repeated.label })
        : printComment(text),
    ];
  const code = SECTION_CODE_PATTERN.exec(bareText)?.[1];
  if (code) return [expandSectionCode(code)];
  return splitHeadingLine(text);
}

function normalizeLine(line: string): string[] {
  const text = line.trim();
  if (text === "" || SEPARATOR_PATTERN.test(text)) return [""];
  if (/^(?:<hr ?\/?>|\{new_song\})$/i.test(text)) return [];
  if (text.length <= MAX_HEADING_LINE_LENGTH && FINGERING_PATTERN.test(text)) return [`# ${text}`];
  if (/^Misc \d$/.test(text)) return [`${text}:`];
  const semitones = /^TRANSPOSE KEY ([+-]?\d{1,2})$/i.exec(text)?.[1];
  if (semitones) return [printDirective({ name: "transpose", value: semitones })];
  if (/^REDEFINE KEY [+-]?\d{1,2}$/i.test(text)) return [printComment(text)];
  const field = FIELD_DIRECTIVE_PATTERN.exec(text)?.[1];
  if (field) return [field.replace("x_hymn_", "")];
  // Outside ChordPro, other braces hold a note to the band.
  const note = /^\{\{?([^{}]+)\}\}?$/.exec(text)?.[1] ?? (isPerformanceCue(text) && text);
  return normalizeHeading(text) ?? [note ? printComment(note) : line];
}

/** Text copied from a web page often has a blank line after every line. */
function removeDoubleSpacing(lines: string[]): string[] {
  const isDoubleSpaced =
    lines.filter(Boolean).length >= 6 && lines.every((line, index) => !line || !lines[index + 1]);
  return isDoubleSpaced ? lines.filter((line, index) => line || !lines[index - 1]) : lines;
}

/** Hymnbooks print "1  Amazing grace". A bare number counts when two stanzas start with 1 and 2. */
function punctuateVerseNumbers(lines: string[]): string[] {
  const numbers = lines.map((line, index) => {
    const number = /^ *([1-9१-९]) +[^\d\sa-z]/.exec(line)?.[1];
    const previousLine = lines[index - 1];
    return number && (!previousLine || parseChordLine(previousLine))
      ? convertDigitsToAscii(number)
      : "";
  });
  if (!numbers.join("").includes("12")) return lines;
  return lines.map((line, index) => (numbers[index] ? line.replace(/(?<=\S) /, ".") : line));
}

/** Splits a sheet into lines without tabs, markup or decoration. A blank line is an empty string. */
export function splitSheetLines(text: string): string[] {
  const lines = splitLines(text.replace(MARKUP_PATTERN, "").replace(NAMED_MISC_PATTERN, "")).map(
    normalizeColumns,
  );
  return punctuateVerseNumbers(removeDoubleSpacing(lines)).flatMap(normalizeLine);
}

/** Returns the runs of non-blank `lines`. */
export function splitParagraphs(lines: readonly string[]): string[][] {
  const paragraphs: string[][] = [];
  lines.forEach((line, index) => {
    if (line && !lines[index - 1]) paragraphs.push([]);
    if (line) paragraphs[paragraphs.length - 1]!.push(line);
  });
  return paragraphs;
}
