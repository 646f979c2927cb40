import { getFieldText, isPageFurniture } from "./page-furniture";
import { parseFieldLine } from "./sheet-fields";
import { hasChords, isSongContent } from "./sheet-lines";

/** "Rom 8:35-39", "1 Pet 2: 9", "Reading: John 3:16", "यूहन्ना ३:१६" or "Psalm 8". */
const SCRIPTURE_HEADING_PATTERN =
  /^(?:[\w ]{2,20}: )?(?:(?:ps|psalm|भजनसंग्रह|भजन संहिता) [\d०-९]|(?:[1-3१-३] ?)?[^\s\d:]{2,14} [\d०-९]{1,3}: ?[\d०-९])/i;
const NOTE_HEADING_PATTERN =
  /^(?:(?:opening |closing )?prayers?|scriptures?|(?:bible |scripture )?readings?|sermon(?: notes)?|announcements|notices|benediction|प्रार्थना|प्रवचन|सूचना)(?: ?:.*)?$/i;
const NUMBERED_VERSE_PATTERN = /^[\d०-९]{1,3} /;
const MIN_NUMBERED_VERSE_COUNT = 3;
/** Longer than a line of lyrics. */
const MIN_PROSE_LENGTH = 110;
/** Bible sites add footnote letters, which would read as chords, and direction marks. */
const BIBLE_MARKUP_PATTERN = /\[[a-z]\]|[\u202C\u202D]/g;

export function isScriptureHeading(text: string): boolean {
  return SCRIPTURE_HEADING_PATTERN.test(text) && !/^(?:time|duration|length|at)\b/i.test(text);
}

function isBodyText(text: string): boolean {
  const fieldText = getFieldText(text);
  return text !== "" && !parseFieldLine(fieldText) && !isPageFurniture(fieldText);
}

/** A numbered stanza on one line, or a copyright notice, is not prose. */
function isProse(text: string): boolean {
  return (
    text.length >= MIN_PROSE_LENGTH && !/^[\d०-९][.)]|\[| {3}|--/.test(text) && isBodyText(text)
  );
}

/** Returns whether `texts` hold a Bible reading: a reference with numbered verses or with prose. */
export function containsReading(texts: readonly string[]): boolean {
  const numberedVerses = texts.filter((text) => NUMBERED_VERSE_PATTERN.test(text));
  return (
    texts.some(isScriptureHeading) &&
    (numberedVerses.length >= MIN_NUMBERED_VERSE_COUNT || texts.some(isProse))
  );
}

/** Splits `page` above the first reading, prayer or paragraph of prose that follows its last section. */
export function splitTrailingNotes(page: string): { songText: string; notesText: string } {
  const lines = page.split("\n");
  const texts = lines.map((line) => line.replace(BIBLE_MARKUP_PATTERN, "").trim());
  const contentIndex = texts.map(isSongContent).lastIndexOf(true);
  // The line after the last heading or chord row belongs to it, however long it is.
  const lyricIndex =
    texts[contentIndex + 1] || !hasChords(texts[contentIndex] ?? "")
      ? texts.findIndex((text, index) => index > contentIndex && text)
      : contentIndex;
  const startsNotes = (text: string, index: number): boolean =>
    (index > lyricIndex && isProse(text)) ||
    ((isScriptureHeading(text) || NOTE_HEADING_PATTERN.test(text)) &&
      texts.slice(index + 1).some(isBodyText));
  const notesIndex = texts.some(hasChords)
    ? texts.findIndex((text, index) => index > contentIndex && startsNotes(text, index))
    : -1;
  if (notesIndex < 0) return { songText: page, notesText: "" };
  return {
    songText: lines.slice(0, notesIndex).join("\n"),
    notesText: lines.slice(notesIndex).join("\n"),
  };
}
