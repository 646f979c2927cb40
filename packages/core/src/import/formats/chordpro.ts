import { mapRecords } from "../import-errors";
import { assertPlainText } from "../refusals";
import { findSheetTitle } from "../sheet/sheet-title";
import { createTextSong, type SongFormat, type SourceSong } from "../song-format";

/** Only known names count, because Planning Center writes notes in braces. */
const DIRECTIVE_PATTERN =
  /^[ \t\u00A0]*\{ ?(?:(?:t|st|c|ci|cb|key|time|tempo|capo|artist|author|composer|ccli|copyright)\s?:|(?:title|subtitle|comment|define|meta|x_\w+)[:\s]|(?:so[cvbtg]|start_of_\w+)[:\s}])/im;
const TITLE_PATTERN = /^[ \t]*\{ ?(?:t\s?:|(?:meta:? ?)?title[:\s])/im;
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

function readSong(lines: readonly string[]): SourceSong {
  const sourceText = lines.join("\n");
  const sheetTitle = TITLE_PATTERN.test(sourceText)
    ? null
    : findSheetTitle(lines, { fileStem: "" });
  const hasPlainTitle = sheetTitle?.isDistinct && sheetTitle.startIndex === 0;
  return {
    ...createTextSong(
      hasPlainTitle ? sheetTitle.metadata : {},
      lines.slice(hasPlainTitle ? sheetTitle.lineCount : 0).join("\n"),
    ),
    sourceText,
    guessedFields: hasPlainTitle ? ["title"] : [],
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
