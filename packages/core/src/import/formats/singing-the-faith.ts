import { normalizeColumns } from "../../chart/chords-over-lyrics";
import { splitParagraphs } from "../sheet/sheet-lines";
import {
  formatHymnNumber,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

const SOURCE_LINE_PATTERN = /^[ \t]*Reproduced\sfrom\sSinging\sthe\sFaith\D*(\d*)/im;
/** An asterisk marks a verse that may be left out. */
const VERSE_NUMBER_PATTERN = /^(?:\* ?)?(\d{1,2})\.? +/;
/** Verses are indented by four spaces. */
const CHORUS_INDENT = "      ";

function readStanza(lines: readonly string[]): SourceSection {
  const number = VERSE_NUMBER_PATTERN.exec(lines[0]!)?.[1];
  const text = lines.map((line) => line.replace(VERSE_NUMBER_PATTERN, "").trim()).join("\n");
  if (number) return { label: `Verse ${number}`, text };
  return { label: lines.every((line) => line.startsWith(CHORUS_INDENT)) ? "Chorus" : "", text };
}

function readSong(text: string): SourceSong {
  const { 1: number = "", index } = SOURCE_LINE_PATTERN.exec(text)!;
  const lines = text
    .slice(0, index)
    .replace(/\\[ib]0?/g, "")
    .split("\n")
    .map(normalizeColumns);
  // Lyrics are numbered or indented, and the credits below them are not.
  const creditIndex =
    lines.map((line) => /^[ *\d]/.test(line)).lastIndexOf(true) + 1 || lines.length;
  const sections = splitParagraphs(lines.slice(0, creditIndex)).map(readStanza);
  return {
    metadata: {
      title: sections[0]?.text.split("\n", 1)[0]!.replace(/[,;:.]$/, ""),
      artist: lines.slice(creditIndex).join(" "),
      copyright: text.slice(index),
      x_hymn_number: formatHymnNumber("Singing the Faith", number),
    },
    sections,
    sourceText: text,
  };
}

/** The electronic words edition of the hymnbook, in which the first line serves as the title. */
export const singingTheFaithFormat: SongFormat<string> = {
  name: "Singing the Faith",
  matchesContent: (text) => SOURCE_LINE_PATTERN.test(text),
  readSongs: (text) => [readSong(text)],
};
