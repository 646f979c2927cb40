import { insertChords, parseChordLine, type PositionedChord } from "../../chart/chord-line";
import { normalizeColumns } from "../../chart/chords-over-lyrics";
import { printDirective } from "../../chart/print-chart";
import { splitLines } from "../../text/lines";
import { replaceRepeatBrackets } from "../cleanup/repeat-marks";
import type { SourceSection } from "../song-format";
import { expandSectionCode } from "./section-codes";

/** In a row that is known to hold chords, "GCD" is three of them. */
const ADJACENT_CHORDS_PATTERN = /^(?!\(?FADE)\(?[A-G]{2,}\d?\)?$/;

function parseChordRow(row: string): PositionedChord[] {
  return [...row.replace(/[[\]]/g, " ").matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    text: ADJACENT_CHORDS_PATTERN.test(text) ? text.replace(/\B(?=[A-G])/g, " ") : text,
    column: index,
  }));
}

/** Underscores and runs of spaces only pad syllables to their chords, and bars break the line. */
function mergeChordRow(lyric: string, chords: readonly PositionedChord[]): string {
  return insertChords(lyric.replaceAll("|", "\n"), chords)
    .replaceAll("_", "")
    .replace(/ +/g, " ")
    .replace(/ ?\n\s*/g, "\n");
}

/** Lines that start with a digit belong to that verse and share the chord row above them. */
function parseBlock(code: string, lines: readonly string[]): SourceSection[] {
  const linesByVerse = new Map<string, string[]>();
  const getVerseNumber = (line: string): string => /^[1-9]/.exec(line)?.[0] ?? "";
  let verseNumber = lines.map(getVerseNumber).find(Boolean) ?? "";
  let chords: PositionedChord[] = [];
  function appendLine(text: string): void {
    if (!linesByVerse.has(verseNumber)) linesByVerse.set(verseNumber, []);
    linesByVerse.get(verseNumber)!.push(text);
  }

  lines.forEach((line, index) => {
    if (line.startsWith(".")) {
      chords = parseChordRow(line.slice(1));
      const nextLine = lines[index + 1] ?? "";
      if (!/^[^.;]/.test(nextLine) || (parseChordLine(nextLine)?.length ?? 0) > 1)
        appendLine(insertChords("", chords.splice(0)));
    } else if (line.startsWith(";")) {
      appendLine(printDirective({ name: "comment", value: line.slice(1).trim() }));
    } else if (line === "") {
      appendLine("");
    } else {
      verseNumber = getVerseNumber(line);
      appendLine(mergeChordRow(line.replace(/^[1-9]\./, "  ").replace(/^[ 1-9]/, ""), chords));
      if (!verseNumber) chords = [];
    }
  });
  if (linesByVerse.size === 0) appendLine("");
  return [...linesByVerse].map(([number, verseLines]) => ({
    label: expandSectionCode(number ? code.replace(/\d{1,2}$/, "") + number : code),
    text: verseLines.join("\n"),
  }));
}

/**
 * Parses the lyrics of OpenSong and Worship Assistant. `[V1]` is a label, and the first character
 * types each other line: "." chords, ";" a comment, a space lyrics, a digit a numbered verse.
 */
export function parseDotChordText(text: string): SourceSection[] {
  const blocks = [{ code: "", lines: [] as string[] }];
  for (const line of splitLines(replaceRepeatBrackets(text)).map(normalizeColumns)) {
    const [, code, remark] = /^ ?\[([^[\]]*)\]([^[\]]*)$/.exec(line) ?? [];
    const isPrintBreak = /^ ?-(?:--|!!|__)/.test(line);
    if (code !== undefined) blocks.push({ code, lines: remark ? [`;${remark}`] : [] });
    else if (!isPrintBreak) blocks[blocks.length - 1]!.lines.push(line);
  }
  return blocks.flatMap(({ code, lines }) => parseBlock(code, lines));
}
