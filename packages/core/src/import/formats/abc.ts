import { parseChord } from "../../music/chord";
import { mapRecords } from "../import-errors";
import { assertSongLength } from "../import-limits";
import { convertNotesToSections, MAX_VERSE_COUNT, type ScoreNote } from "../parsers/score-lyrics";
import { joinValues, type SongFormat, type SourceSong } from "../song-format";

interface Staff {
  readonly voice: string;
  readonly notes: (ScoreNote & { readonly barIndex: number })[];
  verseCount: number;
}

/** A quoted chord, a note or stack of notes, a bar line, or an inline field, decoration or grace group. */
const MUSIC_TOKEN_PATTERN =
  /"([^"]*)"|\[[A-Za-z]:[^[\]]*\]|![^!\s]*!|\+[^+\s]*\+|\{[^{}]*\}|(\[[\^_=]*[A-Ga-g][^[\]|]*\]|[A-Ga-g])|(\|+)/g;
/** A syllable with its hyphen, or one of the marks that skip notes. */
const LYRIC_TOKEN_PATTERN = /((?:\\-|[^\s*_|-])+)( ?-)?|[*_|-]/g;
const TEX_ACCENTS = new Map(
  Object.entries({ "`": "\u0300", "'": "\u0301", "^": "\u0302", "~": "\u0303", '"': "\u0308" }),
);
const TIME_SYMBOLS = new Map([
  ["C", "4/4"],
  ["C|", "2/2"],
]);

function decodeAccents(text: string): string {
  return text.replace(/\\([`'^~"])([A-Za-z])/g, (_, accent: string, letter: string) =>
    (letter + TEX_ACCENTS.get(accent)).normalize("NFC"),
  );
}

function appendNotes({ notes }: Staff, line: string): void {
  let chords = "";
  let barIndex = (notes[notes.length - 1]?.barIndex ?? 0) + 1;
  for (const [, quotedText, note, barLine] of line.matchAll(MUSIC_TOKEN_PATTERN)) {
    if (quotedText && /^[A-G]/.test(quotedText) && parseChord(quotedText))
      chords += `[${quotedText}]`;
    if (barLine) barIndex++;
    if (note) {
      notes.push({ chords, barIndex, syllables: [] });
      chords = "";
    }
  }
}

/** Puts the syllables of one `w:` line under the notes of `staff`, as its next verse. */
function alignLyrics(staff: Staff, line: string): void {
  const { notes } = staff;
  const verseIndex = Math.min(staff.verseCount++, MAX_VERSE_COUNT - 1);
  let noteIndex = 0;
  for (const [mark, syllable, hyphen] of line
    .replace(/^\s*\d+\.[~ ]?/, "")
    .matchAll(LYRIC_TOKEN_PATTERN)) {
    if (mark === "|") {
      const barIndex = notes[noteIndex - 1]?.barIndex;
      while (noteIndex < notes.length && notes[noteIndex]!.barIndex === barIndex) noteIndex++;
      continue;
    }
    // Syllables beyond the last note stay on it, so that no word is lost.
    const { syllables } = notes[Math.min(noteIndex, notes.length - 1)]!;
    if (syllable) {
      const text = syllable.replaceAll("~", " ").replaceAll("\\", "");
      syllables[verseIndex] = (syllables[verseIndex] ?? "") + text + (hyphen ? "" : " ");
    }
    noteIndex += hyphen === " -" ? 2 : 1;
  }
}

/** Returns the notes of the first voice that has lyrics. */
function readMelody(lines: readonly string[]): ScoreNote[] {
  const staves: Staff[] = [];
  let voice = "";
  let isContinued = false;
  for (const line of lines) {
    voice = /^\[?V: *([^\s\]]+)/.exec(line)?.[1] ?? voice;
    const lastStaff = staves[staves.length - 1];
    if (line.startsWith("w:") && lastStaff) {
      alignLyrics(lastStaff, line.slice(2));
      isContinued = false;
    } else if (!/^[A-Za-z+]:/.test(line)) {
      const staff = isContinued && lastStaff ? lastStaff : { voice, notes: [], verseCount: 0 };
      appendNotes(staff, line);
      if (staff !== lastStaff && staff.notes.length > 0) staves.push(staff);
      isContinued = line.endsWith("\\");
    }
  }
  const melodyVoice = (staves.find(({ verseCount }) => verseCount > 0) ?? staves[0])?.voice;
  return staves.filter((staff) => staff.voice === melodyVoice).flatMap(({ notes }) => notes);
}

/** Dorian, Phrygian and Aeolian tunes have a minor tonic chord. */
function readKey(field: string): string {
  const [, tonic = "", mode = ""] = /^([A-G][#b]?) ?([A-Za-z]*)/.exec(field) ?? [];
  return /^(?:m$|min|aeo|dor|phr)/i.test(mode) ? `${tonic}m` : tonic;
}

function readTune(text: string): SourceSong {
  assertSongLength(text.length);
  const lines = decodeAccents(text)
    .split("\n")
    .map((line) => line.replace(/(?<!\\)%.*/, "").trim());
  const getFields = (name: string): string[] =>
    lines.filter((line) => line.startsWith(`${name}:`)).map((line) => line.slice(2).trim());
  const [time = ""] = getFields("M");
  const isCopyright = (credit: string): boolean => /^copyright|©/i.test(credit);
  const credits = getFields("C").filter((credit) => !isCopyright(credit));
  return {
    metadata: {
      title: getFields("T")[0],
      artist: joinValues(
        credits.map((credit) => credit.replace(/^words: */i, "")),
        " ",
      ),
      key: readKey(getFields("K")[0] ?? ""),
      tempo: /(?:^|\[)Q:(?:[^=\]\n]{0,60}=)? ?(\d+)/m.exec(text)?.[1],
      time: TIME_SYMBOLS.get(time) ?? time,
      copyright: getFields("C")
        .find(isCopyright)
        ?.replace(/^copyright: */i, ""),
    },
    sections: [
      ...convertNotesToSections(readMelody(lines)),
      { label: "", text: getFields("W").join("\n") },
    ],
  };
}

/** ABC notation. `X:` starts each tune, `w:` lines lie under a staff and `W:` lines follow the music. */
export const abcFormat: SongFormat<string> = {
  name: "ABC",
  matchesContent: (text) => /^X:\s?\s?\d/m.test(text) && /^K:/m.test(text),
  readSongs: (text) => mapRecords(text.split(/^X:.*/m).slice(1), readTune),
};
