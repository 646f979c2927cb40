import { splitLines } from "../text/lines";
import { insertChords, parseChordLine } from "./chord-line";
import { applyColumnRule, type ChordRow, selectColumnRule } from "./devanagari-columns";
import { LITERAL_SECTION_KINDS, parseDirective } from "./directives";
import { parseSectionHeading } from "./section-labels";

const TAB_WIDTH = 8;
const TABLATURE_PATTERN =
  /^\s*(?:[A-Ga-g][#b]? ?(?:[|:]|--)[-\d|hpbrsxXA-Ge/\\~^()*. ]{6,}|-+[\dx][-\dx]*-)$/;
const BRACKET_CHORD_PATTERN = /\[[A-H][^[\]]{0,16}\]/;

/** Expands tabs and replaces non-breaking spaces, so that a string index is a column. */
export function normalizeColumns(line: string): string {
  const [firstCell = "", ...cells] = line.replace(/[\u00A0\u2000-\u200A\u202F]/g, " ").split("\t");
  return cells
    .reduce(
      (text, cell) => text + " ".repeat(TAB_WIDTH - (text.length % TAB_WIDTH)) + cell,
      firstCell,
    )
    .trimEnd();
}

function isTablature(line: string | undefined): boolean {
  return line !== undefined && line.includes("--") && TABLATURE_PATTERN.test(line);
}

function isPlainLyric(line: string): boolean {
  return (
    line !== "" &&
    !/^\s*[{#]/.test(line) &&
    !BRACKET_CHORD_PATTERN.test(line) &&
    !isTablature(line) &&
    !parseSectionHeading(line) &&
    !parseChordLine(line) &&
    !convertLabelledChords(line)
  );
}

/** Returns the kind of block that `line` opens, "" when it closes one, and null otherwise. */
function getBlockKind(line: string): string | null {
  const content = /^\s*\{(.*)\}$/.exec(line)?.[1];
  const name = content ? parseDirective(content).name : "";
  if (name.startsWith("end_of_")) return "";
  return /^start_of_(.+)/.exec(name)?.[1] ?? null;
}

/** Converts "Intro: A D" or "Intro A D" to a heading and a chord line. Returns null for other lines. */
function convertLabelledChords(line: string): string | null {
  const [, headingText = "", chordText = ""] =
    /^([^:\]]{1,30}[:\]])(.+)$/.exec(line) ??
    /^ *([A-Za-z-]{3,12}(?: \d)?)\.? (.+ .+)$/.exec(line) ??
    [];
  const heading = parseSectionHeading(headingText);
  if (!heading || parseSectionHeading(line)) return null;
  const chords = parseChordLine(chordText);
  return chords && `${heading.label}:\n${insertChords("", chords)}`;
}

/** Converts "A  Bm    I have decided", whose chords stand before the words. Returns null for other lines. */
function convertLeadingChords(line: string): string | null {
  const gapIndex = line.lastIndexOf("   ");
  const chords = gapIndex > 0 ? parseChordLine(line.slice(0, gapIndex)) : null;
  const lyric = line.slice(gapIndex).trim();
  return chords && chords.length > 1 && !parseChordLine(lyric.split(" ", 1)[0]!)
    ? `${insertChords("", chords)} ${lyric}`
    : null;
}

/** Returns whether convertChordsOverLyrics would put any chord line of `text` into brackets. */
export function hasChordLines(text: string): boolean {
  return convertChordsOverLyrics(text).split("[").length > text.split("[").length;
}

/** Merges each chord line into the lyric below it as ChordPro. Other lines pass through. */
export function convertChordsOverLyrics(text: string): string {
  const lines = splitLines(text).map(normalizeColumns);
  const output: (string | ChordRow)[] = [];
  let isInLiteralBlock = false;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    const blockKind = getBlockKind(line);
    if (blockKind !== null) isInLiteralBlock = LITERAL_SECTION_KINDS.has(blockKind);
    if (isInLiteralBlock) {
      output.push(line);
    } else if (isTablature(line)) {
      if (!isTablature(lines[index - 1])) output.push("{start_of_tab}");
      output.push(line);
      if (!isTablature(lines[index + 1])) output.push("{end_of_tab}");
    } else {
      const chords = parseChordLine(line);
      const lyric = chords && isPlainLyric(lines[index + 1] ?? "") ? lines[++index]! : "";
      output.push(
        chords
          ? { chords, lyric }
          : (convertLabelledChords(line) ?? convertLeadingChords(line) ?? line),
      );
    }
  }
  const columnRule = selectColumnRule(output.filter((row) => typeof row !== "string"));
  return output
    .map((row) =>
      typeof row === "string" ? row : insertChords(row.lyric, applyColumnRule(row, columnRule)),
    )
    .join("\n");
}
