import { mapRecords } from "../import-errors";
import { assertSongLength } from "../import-limits";
import { assertPlainText } from "../refusals";
import { getFieldText, type SheetFindings } from "../sheet/page-furniture";
import { removeFields } from "../sheet/read-sheet";
import { parseSettings } from "../sheet/sheet-fields";
import { splitHeadingLine } from "../sheet/sheet-lines";
import { findSheetTitle } from "../sheet/sheet-title";
import { createTextSong, type SongFormat, type SourceSong } from "../song-format";

/** Only known names count, because Planning Center writes notes in braces. */
const DIRECTIVE_PATTERN =
  /^[ \t\u00A0]*\{ ?(?:(?:t|st|c|ci|cb|key|time|tempo|capo|artist|author|composer|ccli|copyright)\s?:|(?:title|subtitle|comment|define|meta|x_\w+)[:\s]|(?:so[cvbtg]|start_of_\w+)[:\s}])/im;
const TITLE_PATTERN = /^[ \t]*\{ ?(?:t\s?:|(?:meta:? ?)?title[:\s])/im;
const NOTE_PATTERN = /^\{(st|subtitle|c|ci|comment) ?: ?([^{}]+)\}$/i;
const HIGHLIGHT_PATTERN = /\{[se]oh\}/gi;
const NEW_SONG_PATTERN = /^[ \t]*\{(?:new_song|ns)\}/im;

/** Splits at `{new_song}`, and at a second title below lyrics, as in files joined end to end. */
function* splitSongs(text: string): Generator<string[]> {
  for (const songText of text.split(NEW_SONG_PATTERN).filter((part) => part.trim())) {
    let lines: string[] = [];
    let hasTitle = false;
    let hasLyrics = false;
    for (const line of songText.split("\n")) {
      if (TITLE_PATTERN.test(line)) {
        if (hasLyrics) {
          yield lines;
          lines = [];
        }
        hasTitle = true;
        hasLyrics = false;
      }
      hasLyrics ||= hasTitle && /^\s*[^\s{#]/.test(line);
      lines.push(line);
    }
    yield lines;
  }
}

/** Frees what a subtitle or comment would hide: "Key of G", "Capo 2", "Intro: G C". */
function unwrapNote(line: string): string[] {
  const [, name, value] = NOTE_PATTERN.exec(getFieldText(line)) ?? [];
  if (!value) return [line];
  if (parseSettings(value)) return [value];
  return (/^c/i.test(name!) && splitHeadingLine(value)) || [line];
}

function readSong(sourceLines: readonly string[]): SourceSong {
  const sourceText = sourceLines.join("\n");
  assertSongLength(sourceText.length);
  const lines = sourceText.replace(HIGHLIGHT_PATTERN, "").split("\n").flatMap(unwrapNote);
  const sheetTitle = TITLE_PATTERN.test(sourceText)
    ? null
    : findSheetTitle(lines, { fileStem: "" });
  const plainTitle = sheetTitle?.isDistinct && sheetTitle.startIndex === 0 ? sheetTitle : null;
  const findings: SheetFindings = { metadata: { ...plainTitle?.metadata }, changes: [] };
  const bodyLines = removeFields(lines.slice(plainTitle?.lineCount), findings);
  return {
    ...createTextSong(findings.metadata, bodyLines.join("\n")),
    sourceText,
    changes: findings.changes,
    guessedFields: plainTitle ? ["title"] : [],
  };
}

/** ChordPro with directives, including SongSelect's. */
export const chordProFormat: SongFormat<string> = {
  name: "ChordPro",
  matchesContent: (text) => DIRECTIVE_PATTERN.test(text),
  readSongs: (text) => {
    assertPlainText(text);
    return mapRecords(splitSongs(text), readSong);
  },
};
