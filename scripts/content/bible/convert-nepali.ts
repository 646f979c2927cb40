import type { Verse } from "@worship/core/bible/bible";
import { readSourceFile } from "../pinned-sources";
import nepaliSource from "../sources/nepali-ulb.json";
import type { BookConverter } from "./source-text";

/** These verses also hold the next one, which the source does not mark. */
const JOINED_VERSES = new Set(["ACT 1:21", "ACT 8:37"]);

const NOTE_START_PATTERN = /[[(](?:नोट|टिपोट|टिप्पणी)/;

/** A note before the verse's words: JHN 8:1 ends it with a comma, and the others with a bracket. */
const LEADING_NOTE_PATTERN =
  /^(?:\[([^\]]*?हेर्नुहोस्),|\[([^\]]*)\]|[[(]([^)]*)\))[\s,।]*(?:[०-९]+ )?/;

/** The footnote of LEV 20:7, which the source prints after the chapter's last verse. */
const DISPLACED_NOTE_PATTERN = / \[१\]([^]*?) 20:7 \[१\] (.*)/;

/** Typists wrote `|` and `l` for the danda, and `B` is द्य on the Preeti keyboard. */
function mendStrayCharacters(text: string): string {
  return text
    .replace(/^\s*\|| s5\s*$/g, "")
    .replace(/[|l]/g, "।")
    .replace(/।\s*।/g, "।")
    .replace(/B/g, "द्य")
    .replace(/\s+/g, " ")
    .trim();
}

function separateNote(text: string): Pick<Verse, "text" | "note"> {
  const noteIndex = text.search(NOTE_START_PATTERN);
  if (noteIndex < 0) return { text };
  // After the verse's words, a note runs to the end, because a variant reading follows it.
  if (noteIndex > 0)
    return { text: text.slice(0, noteIndex).replace(/अर्थात् $/, "।"), note: text.slice(noteIndex) };
  const [leadingNote, ...captures] = LEADING_NOTE_PATTERN.exec(text)!;
  return { text: text.slice(leadingNote.length), note: captures.join("").trim() };
}

export const convertNepaliBook: BookConverter = ({ code, number }) => {
  const usfm = readSourceFile(
    nepaliSource,
    `nep/usfm/${String(number).padStart(2, "0")}${code}NPIULB.SFM`,
  )
    .toString()
    .replace(DISPLACED_NOTE_PATTERN, " (नोटः $2)$1");
  const [, ...chapterTexts] = usfm.split(/^\\c \d+/m);
  return chapterTexts.map((chapterText, chapterIndex) =>
    [...chapterText.matchAll(/^\\v (\d+) (.*)/gm)].map(([, digits, sourceText]) => {
      const verse = Number(digits);
      const { text, note } = separateNote(mendStrayCharacters(sourceText!));
      const endVerse = JOINED_VERSES.has(`${code} ${chapterIndex + 1}:${verse}`)
        ? verse + 1
        : undefined;
      // A no-break space keeps the danda from starting a line.
      return {
        verse,
        endVerse,
        text: text.replace(/[[\]]/g, "").trim().replace(/ ।/g, "\u00A0।"),
        note,
      };
    }),
  );
};
