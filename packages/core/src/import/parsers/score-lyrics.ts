import type { SourceSection } from "../song-format";

export interface ScoreNote {
  /** The chords that start on this note, each in brackets. */
  readonly chords: string;
  /** One syllable per verse. A syllable that ends its word is followed by a space. */
  readonly syllables: (string | undefined)[];
}

export const MAX_VERSE_COUNT = 30;

const MIN_LINE_LENGTH = 26;
const LONG_LINE_LENGTH = 36;
const MAX_LINE_LENGTH = 64;
const BRACKET_PATTERN = /\[[^[\]]*\]/g;
const CHORDS_PER_LINE_PATTERN = /(?:\[[^\]]*\]){1,8}/g;
/** Fewer syllables under one verse alone are an uneven verse, and not a refrain. */
const MIN_REFRAIN_SYLLABLE_COUNT = 12;

/** Words that have a capital letter anywhere in a line of a hymn. */
const CAPITALISED_WORD_PATTERN =
  /^(?:I|God|Lord|Jesus|Christ|King|Father|Son|Spirit|Holy|Ghost|Savior|Saviour|Lamb|Word|He|Him|His|Thee|Thou|Thy|Thine|You|Your)\b/;

/** German capitalises every noun, so there a capital letter does not mark a line. */
const GERMAN_WORD_PATTERN = / (?:und|ist|nicht|ich|wir) /;

function startsPoeticLine(lineText: string, word: string, isGerman: boolean): boolean {
  const followsPunctuation = /[,.;:!?।]["'’”]? $/.test(lineText);
  if (lineText.length > (followsPunctuation ? LONG_LINE_LENGTH : MAX_LINE_LENGTH)) return true;
  if (isGerman) return followsPunctuation && lineText.length > MIN_LINE_LENGTH;
  if (lineText.length <= MIN_LINE_LENGTH || !/^["'‘’“]?[A-Z]/.test(word)) return false;
  return followsPunctuation || !CAPITALISED_WORD_PATTERN.test(word);
}

/** Staves do not end where lines of verse do, so lines are found by capitals and punctuation. */
function breakIntoLines(text: string): string {
  const isGerman = GERMAN_WORD_PATTERN.test(text.replace(BRACKET_PATTERN, ""));
  let lineText = "";
  return text
    .split(/\s+/)
    .map((token) => {
      const word = token.replace(BRACKET_PATTERN, "");
      const startsLine = startsPoeticLine(lineText, word, isGerman);
      lineText = `${startsLine ? "" : lineText}${word} `;
      return (startsLine ? "\n" : " ") + token;
    })
    .join("")
    .trim();
}

function printVerse(notes: readonly ScoreNote[], verseIndex: number): string {
  return breakIntoLines(
    notes.map(({ chords, syllables }) => chords + (syllables[verseIndex] ?? "")).join(""),
  );
}

/** Returns a section per verse. Closing words that are written once under many verses are the chorus. */
export function convertNotesToSections(notes: readonly ScoreNote[]): SourceSection[] {
  const verseCount = notes.reduce((count, { syllables }) => Math.max(count, syllables.length), 0);
  if (verseCount === 0) {
    const chordLines = notes
      .map(({ chords }) => chords)
      .join("")
      .match(CHORDS_PER_LINE_PATTERN);
    return [{ label: "", text: (chordLines ?? []).join("\n").replaceAll("][", "] [") }];
  }
  const refrainIndex = notes.map(({ syllables }) => syllables.length > 1).lastIndexOf(true) + 1;
  const refrainNotes = notes.slice(refrainIndex);
  const hasRefrain =
    verseCount > 1 &&
    refrainNotes.filter(({ syllables }) => syllables[0]).length >= MIN_REFRAIN_SYLLABLE_COUNT;
  const sections = Array.from({ length: verseCount }, (_, verseIndex) => ({
    label: `Verse ${verseIndex + 1}`,
    text: printVerse(hasRefrain ? notes.slice(0, refrainIndex) : notes, verseIndex),
  }));
  if (hasRefrain) sections.splice(1, 0, { label: "Chorus", text: printVerse(refrainNotes, 0) });
  return sections;
}
