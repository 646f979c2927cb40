import { createTimeSlicer } from "../../async/time-slicer";
import { parseChordLine } from "../../chart/chord-line";
import { getFieldText, isPageFurniture } from "./page-furniture";
import { isPerformanceCue } from "./performance-cues";
import { isTitleCase, parseFieldLine } from "./sheet-fields";
import { hasChords, isSongContent } from "./sheet-lines";
import { getPhrase, isCapitals, splitTitleSettings } from "./sheet-title";

const RUNNING_ORDER_PATTERN = /order of (?:service|worship)|running order|set ?list|service sheet/i;
const SERVICE_ITEM_PATTERN =
  /^\W*(?:\d+\W+)?(?:song \d|(?:opening|closing) (?:song|hymn|prayer)|sermon|announcements|notices|benediction)\b/i;
/** A date such as "17 Nov 2024", "Nov 17, 2024" or "2024-11-17", or "171124" beside a word for the service. */
const SERVICE_TITLE_PATTERN =
  /\b(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? (?:\d\d?\w{0,2},? )?20\d\d\b|\b\d{1,4}([/.-])\d\d?\1\d{2,4}\b|^\d{6}$|^(?=.*\b\d{6}\b).*(?:worship|service|praise|song)|^(?:worship script|set ?list)\b/i;
const INTRO_PATTERN = /^\W*intro\b/i;
const FIRST_VERSE_PATTERN = /^\W*(?:verse|v) ?1\b/i;
/** What follows a title on its line: a key, an artist or the second song of a medley. */
const TITLE_SUFFIX_PATTERN = / ?[(/].*| (?:by|x|[-–]) .*|[ -][A-G][#b]?m?$/i;
const MAX_TITLE_LENGTH = 70;
const MAX_SERVICE_HEADING_LINE_COUNT = 3;
/** These counts leave out blank lines. */
const MIN_SONG_LINE_COUNT = 12;
const MAX_SONG_LINE_COUNT = 80;
const MAX_INTRO_LINE_COUNT = 8;

export function isServiceTitle(text: string): boolean {
  return (
    text.length <= MAX_TITLE_LENGTH &&
    SERVICE_TITLE_PATTERN.test(text.trim()) &&
    !parseFieldLine(text)
  );
}

export function isRunningOrder(lines: readonly string[]): boolean {
  return (
    (lines.length <= MAX_SERVICE_HEADING_LINE_COUNT && isServiceTitle(lines[0] ?? "")) ||
    lines.some((line) => RUNNING_ORDER_PATTERN.test(line)) ||
    lines.filter((line) => SERVICE_ITEM_PATTERN.test(line)).length > 1
  );
}

function containsPhrase(texts: readonly string[], phrase: string): boolean {
  return getPhrase(texts.filter((text) => !parseChordLine(text)).join(" ")).includes(phrase);
}

/** Returns whether `laterTexts` open with a first verse that `earlierTexts` do not have. */
function opensNewFirstVerse(
  earlierTexts: readonly string[],
  laterTexts: readonly string[],
): boolean {
  const headingIndex = laterTexts
    .slice(0, MAX_INTRO_LINE_COUNT)
    .findIndex((text) => FIRST_VERSE_PATTERN.test(text));
  const isIntroLine = (text: string): boolean =>
    INTRO_PATTERN.test(text) ||
    Boolean(parseFieldLine(text) ?? parseChordLine(text.replace(/[[\]]/g, " ")));
  if (headingIndex < 0 || !laterTexts.slice(0, headingIndex).every(isIntroLine)) return false;
  const lyric = laterTexts.slice(headingIndex + 1).find((text) => !parseChordLine(text)) ?? "";
  return !containsPhrase(earlierTexts, getPhrase(lyric));
}

/** Returns whether the plain line `text` is the title of `laterTexts`, and no part of `earlierTexts`. */
function isSongTitle(
  text: string,
  earlierTexts: readonly string[],
  laterTexts: readonly string[],
): boolean {
  const title = text.replace(TITLE_SUFFIX_PATTERN, "");
  const phrase = getPhrase(title);
  const hasNewFirstVerse = opensNewFirstVerse(earlierTexts, laterTexts);
  const hasOpening =
    INTRO_PATTERN.test(laterTexts[0] ?? "") || splitTitleSettings(text).key !== undefined;
  if (!phrase.trim() || !(hasNewFirstVerse || hasOpening) || containsPhrase(earlierTexts, phrase))
    return false;
  if (containsPhrase(laterTexts, phrase)) return hasNewFirstVerse || isTitleCase(title);
  // A single word that is not sung names a singer or an instrument.
  return hasNewFirstVerse && isTitleCase(title) && title.includes(" ");
}

function mayBeTitle(text: string, previousText: string): boolean {
  return (
    (previousText === "" ||
      ((isCapitals(text) || / \(.*\)$/.test(text)) && !parseChordLine(previousText))) &&
    text.length <= MAX_TITLE_LENGTH &&
    !/^[^\wÀ-ÿ\u0900-\u097F]|[,.:;]$|: /.test(text) &&
    !isSongContent(text) &&
    !parseFieldLine(text) &&
    !isPageFurniture(text) &&
    !isPerformanceCue(text)
  );
}

/** Returns the indexes of the titles in a chord sheet whose songs follow each other without page breaks. */
export async function findSongStarts(lines: readonly string[]): Promise<number[]> {
  const lineTexts = lines.map(getFieldText);
  const lineIndexes = [...lineTexts.keys()].filter((index) => lineTexts[index]);
  const texts = lineTexts.filter(Boolean);
  if (!texts.some(hasChords)) return [];
  const startIndexes: number[] = [];
  let songIndex = texts.findIndex(isSongContent);
  const yieldIfDue = createTimeSlicer();
  for (const [index, text] of texts.entries()) {
    const lineIndex = lineIndexes[index]!;
    const isFirstTitle = index > 0 && index === songIndex - 1 && isServiceTitle(texts[0]!);
    if (!isFirstTitle && index < songIndex + MIN_SONG_LINE_COUNT) continue;
    if (!mayBeTitle(text, isFirstTitle ? "" : lineTexts[lineIndex - 1]!)) continue;
    await yieldIfDue();
    const earlierTexts = texts.slice(Math.max(songIndex, index - MAX_SONG_LINE_COUNT), index);
    if (!isSongTitle(text, earlierTexts, texts.slice(index + 1, index + MAX_SONG_LINE_COUNT)))
      continue;
    startIndexes.push(lineIndex);
    songIndex = index;
  }
  return startIndexes;
}
