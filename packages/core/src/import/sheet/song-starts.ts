import { createTimeSlicer } from "../../async/time-slicer";
import { parseChordLine } from "../../chart/chord-line";
import { getFieldText, isPageFurniture } from "./page-furniture";
import { isArrangementNote, isPerformanceCue } from "./performance-cues";
import { isScriptureHeading } from "./service-notes";
import { isServiceTitle } from "./service-sheet";
import { isTitleCase, parseFieldLine } from "./sheet-fields";
import { hasChords, isSongContent } from "./sheet-lines";
import { getPhrase, isCapitals, removeServiceLabel, splitTitleSettings } from "./sheet-title";

/** A plain line with the non-blank lines around it. */
interface TitleCandidate {
  readonly text: string;
  /** Whether a blank line, capitals or a parenthesis distinguishes it from the line above. */
  readonly isSetApart: boolean;
  readonly earlierTexts: readonly string[];
  readonly laterTexts: readonly string[];
}

const INTRO_PATTERN = /^\W*(?:\w+ )?intro\b/i;
const VERSE_PATTERN = /^\W*(?:verse|stanza|v ?\d)/i;
const FIRST_VERSE_PATTERN = /^\W*(?:verse|stanza|v) ?1\b/i;
/** What follows a title on its line: a key, a capo, an artist or the second song of a medley. */
const TITLE_SUFFIX_PATTERN = / ?[(/:].*| (?:by|x|capo|[-–]) .*|[ -][A-G][#b]?m?$/i;
const MAX_TITLE_LENGTH = 70;
/** These counts leave out blank lines. */
const MIN_SONG_LINE_COUNT = 12;
const MAX_SONG_LINE_COUNT = 80;
const MAX_INTRO_LINE_COUNT = 8;

function containsPhrase(texts: readonly string[], phrase: string): boolean {
  return getPhrase(texts.filter((text) => !parseChordLine(text)).join(" ")).includes(phrase);
}

function isIntroLine(text: string): boolean {
  return (
    INTRO_PATTERN.test(text) ||
    Boolean(parseFieldLine(text) ?? parseChordLine(text.replace(/[[\]]/g, " ")))
  );
}

/**
 * Returns the lines between the candidate and a first verse that the earlier song does not have,
 * or null when no such verse follows.
 */
function findLinesBeforeNewVerse({ earlierTexts, laterTexts }: TitleCandidate): string[] | null {
  const headingIndex = laterTexts
    .slice(0, MAX_INTRO_LINE_COUNT)
    .findIndex((text) => FIRST_VERSE_PATTERN.test(text));
  if (headingIndex < 0) return null;
  const lyric = laterTexts.slice(headingIndex + 1).find((text) => !parseChordLine(text)) ?? "";
  return containsPhrase(earlierTexts, getPhrase(lyric)) ? null : laterTexts.slice(0, headingIndex);
}

/** Returns whether the candidate is the title of its later lines, and no part of the earlier song. */
function isSongTitle(candidate: TitleCandidate): boolean {
  const { text, isSetApart, earlierTexts, laterTexts } = candidate;
  const linesBeforeVerse = findLinesBeforeNewVerse(candidate);
  const hasIntro = INTRO_PATTERN.test(laterTexts[0] ?? "");
  const hasKey = splitTitleSettings(text).key !== undefined;
  if (!linesBeforeVerse && !hasIntro && !hasKey) return false;
  const title = text.replace(TITLE_SUFFIX_PATTERN, "");
  const phrase = getPhrase(title);
  if (!phrase.trim() || containsPhrase(earlierTexts, phrase)) return false;

  const isSung = containsPhrase(laterTexts, phrase);
  // A single word that is not sung names a singer or an instrument.
  const hasSeveralWords = title.includes(" ");
  const otherLines = linesBeforeVerse?.filter((line) => !isIntroLine(line));
  const opensVerse = otherLines?.length === 0;
  // A second first verse is evidence enough for a title that touches other lines.
  const restartsVerses =
    otherLines !== undefined &&
    otherLines.length <= Number(isSetApart) &&
    !otherLines.some(isSongContent) &&
    earlierTexts.some((line) => VERSE_PATTERN.test(line));
  if (isSung && hasSeveralWords && restartsVerses) return true;
  if (!isSetApart) return false;
  if (!isSung) return opensVerse && isTitleCase(title) && hasSeveralWords;
  return (
    opensVerse || (hasIntro && hasSeveralWords) || ((hasIntro || hasKey) && isTitleCase(title))
  );
}

function isPlainLine(text: string): boolean {
  return (
    text.length <= MAX_TITLE_LENGTH &&
    !/^[^\wÀ-ÿ\u0900-\u097F]|[,.:;]$/.test(text) &&
    !isSongContent(text) &&
    !parseFieldLine(text) &&
    !isPageFurniture(text) &&
    !isPerformanceCue(text) &&
    !isArrangementNote(text) &&
    !(text.includes(":") && isScriptureHeading(text))
  );
}

/** Returns the indexes of the titles in a chord sheet whose songs follow each other without page breaks. */
export async function findSongStarts(lines: readonly string[]): Promise<number[]> {
  const lineTexts = lines.map(getFieldText);
  const lineIndexes = [...lineTexts.keys()].filter((index) => lineTexts[index]);
  const texts = lineTexts.filter(Boolean);
  if (!texts.some(hasChords)) return [];
  const yieldIfDue = createTimeSlicer();
  const startIndexes: number[] = [];
  let songIndex = texts.findIndex(isSongContent);
  const preamble = texts.slice(0, songIndex - 1);
  const opensWithNotes =
    isServiceTitle(texts[0]!) || preamble.slice(0, -1).some(isScriptureHeading);
  const firstTitleIndex = songIndex > 1 && opensWithNotes ? songIndex - 1 : -1;
  for (const [index, line] of texts.entries()) {
    if (index !== firstTitleIndex && index < songIndex + MIN_SONG_LINE_COUNT) continue;
    const text = removeServiceLabel(line);
    if (!isPlainLine(text)) continue;
    await yieldIfDue();
    const previousText = index === firstTitleIndex ? "" : lineTexts[lineIndexes[index]! - 1]!;
    // A line under a chord row is that row's lyric, unless it is written as a title.
    if (parseChordLine(previousText) && !isTitleCase(text)) continue;
    const candidate = {
      text,
      isSetApart:
        previousText === "" ||
        text !== line ||
        ((isCapitals(text) || / \(.*\)$/.test(text)) && !parseChordLine(previousText)),
      earlierTexts: texts.slice(Math.max(songIndex, index - MAX_SONG_LINE_COUNT), index),
      laterTexts: texts.slice(index + 1, index + MAX_SONG_LINE_COUNT),
    };
    if (!isSongTitle(candidate)) continue;
    startIndexes.push(lineIndexes[index]!);
    songIndex = index;
  }
  return startIndexes;
}
