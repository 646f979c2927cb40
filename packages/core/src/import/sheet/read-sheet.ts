import { parseSectionHeading } from "../../chart/section-labels";
import { repairScannedLine } from "../cleanup/scan-errors";
import { mapRecords } from "../import-errors";
import { assertSongLength } from "../import-limits";
import type { GuessedField } from "../song-draft";
import {
  createTextSong,
  type FormatEntry,
  type SongMetadata,
  type SourceSong,
} from "../song-format";
import {
  getFieldText,
  isPageFurniture,
  recordFields,
  recordFurniture,
  removeCcliFooter,
  type SheetFindings,
} from "./page-furniture";
import { isNameList, parseFieldLine } from "./sheet-fields";
import {
  hasChords,
  isSongContent,
  printComment,
  splitParagraphs,
  splitSheetLines,
} from "./sheet-lines";
import { findSheetTitle, getPhrase, type SheetTitle, type TitleOptions } from "./sheet-title";

export interface SheetOptions extends TitleOptions {
  readonly isRecognized?: boolean;
  /** Values that the format states outside the text. */
  readonly metadata?: SongMetadata;
  /** Used when the text has no title. */
  readonly fallbackTitle?: string;
}

const RUNNING_ORDER_PATTERN = /order of (?:service|worship)|running order|set ?list|service sheet/i;
const SERVICE_ITEM_PATTERN =
  /^\W*(?:\d+\W+)?(?:song \d|(?:opening|closing) (?:song|hymn|prayer)|sermon|announcements|notices|benediction)\b/i;
/** OnSong users invent header names, and old sheets start with mail headers. */
const CUSTOM_FIELD_PATTERN = /^\/?[A-Za-z][\w -]{1,24}:/;
const NOTE_FIELD_PATTERN =
  /^(?:from|to|date|subject|tuning|difficulty|strumming|notes?|book|tempo|original ?key|youtube|video|link|url) ?:/i;
const MIN_SONG_LINE_COUNT = 4;
const TITLE_SEARCH_LENGTH = 4000;

/** Returns the index of the first heading or chord, or -1 for plain lyrics. */
function findContentIndex(lines: readonly string[]): number {
  return lines.findIndex((line) => isSongContent(line) && !/^[^[]{0,24}key ?:/i.test(line));
}

/** Turns unknown "Name: value" lines of the header into remarks, which are kept but not shown. */
function hideCustomFields(lines: readonly string[]): string[] {
  const contentIndex = findContentIndex(lines);
  const headerParagraphs =
    contentIndex < 0
      ? splitParagraphs(lines).slice(0, 1)
      : splitParagraphs(lines.slice(0, contentIndex));
  const isKnownField = (line: string): boolean => parseFieldLine(getFieldText(line)) !== null;
  const customFields = new Set(
    headerParagraphs
      .filter((paragraph) =>
        paragraph.some((line) => isKnownField(line) || NOTE_FIELD_PATTERN.test(line)),
      )
      .flat()
      .filter((line) => CUSTOM_FIELD_PATTERN.test(line) && !isKnownField(line)),
  );
  return lines.map((line) => (customFields.has(line) ? `# ${line}` : line));
}

function isRunningOrder(lines: readonly string[]): boolean {
  return (
    lines.some((line) => RUNNING_ORDER_PATTERN.test(line)) ||
    lines.filter((line) => SERVICE_ITEM_PATTERN.test(line)).length > 1
  );
}

/** Removes a service's running order, which ends at the last paragraph above the first song's content. */
function removeRunningOrder(lines: string[], findings: SheetFindings): string[] {
  const headerLines = lines.slice(0, Math.max(0, findContentIndex(lines)));
  const paragraphs = splitParagraphs(headerLines);
  const titleLine = paragraphs.pop()?.[0] ?? "";
  const orderLines = paragraphs.flat();
  if (!isRunningOrder(orderLines)) return lines;
  orderLines.forEach((line) => recordFurniture(findings, line));
  return lines.slice(headerLines.lastIndexOf(titleLine));
}

/** Takes fields, credits and furniture out of one page. Settings inside the song stay there. */
export function removeFields(lines: readonly string[], findings: SheetFindings): string[] {
  const pageLines = removeCcliFooter(lines, findings);
  const lastIndex = pageLines.map(Boolean).lastIndexOf(true);
  const chordFlags = pageLines.map(hasChords);
  const firstChordIndex = chordFlags.indexOf(true);
  const lastChordIndex = chordFlags.lastIndexOf(true);
  return pageLines.flatMap((line, index) => {
    const text = getFieldText(line);
    if (!text || /^(?:#\D|\{)/.test(text)) return [line];
    const fields = parseFieldLine(text);
    const isInsideSong = index > firstChordIndex && index < lastChordIndex;
    if (fields?.key && isInsideSong) return [`{key: ${fields.key}}`];
    if (isInsideSong && (fields?.capo || fields?.tempo || fields?.time))
      return [printComment(text)];
    const isPageNumber = index === lastIndex && /^[\d०-९]{1,3}$/.test(text);
    if (fields) recordFields(findings, fields);
    else if (isPageNumber || isPageFurniture(text)) recordFurniture(findings, text);
    else return [line];
    return [];
  });
}

/** In a chord sheet, plain lines that stand apart above the first chords are notes to the band. */
function convertPreamble(lines: readonly string[]): string[] {
  const contentIndex = lines.some(hasChords) ? findContentIndex(lines) : -1;
  const startsAtBeginning = /^\W*(?:intro|verse ?1?\W*$)/i.test(lines[contentIndex] ?? "");
  return lines.map((line, index) => {
    if (index >= contentIndex || /^$|^[#{]/.test(line)) return line;
    const standsAlone = !lines[index - 1] && !lines[index + 1];
    return startsAtBeginning || standsAlone ? printComment(line) : line;
  });
}

function isSameTitle(title: string, otherTitle: string): boolean {
  const removePageSuffix = (text: string): string =>
    getPhrase(text).replace(/ (?:(?:page )?\d+(?: of \d+)?|cont(?:d|inued)?) $/, " ");
  return removePageSuffix(title) === removePageSuffix(otherTitle);
}

/** Reads the `pages` of one song. */
export function readSheetSong(pages: readonly string[], options: SheetOptions): SourceSong {
  assertSongLength(pages.reduce((length, page) => length + page.length, 0));
  const findings: SheetFindings = { metadata: { ...options.metadata }, changes: [] };
  const guessedFields: GuessedField[] = [];

  /** The first names in the header are the artist, and other plain lines are notes. */
  function readHeaderLine(line: string): string {
    const text = getFieldText(line);
    if (/^[#{]/.test(text) || parseFieldLine(text) || isPageFurniture(text)) return line;
    if (findings.metadata.artist || !isNameList(text)) return printComment(line);
    recordFields(findings, { artist: text });
    guessedFields.push("artist");
    return "";
  }

  function readFirstPage(pageLines: string[]): string[] {
    const lines = hideCustomFields(removeRunningOrder(pageLines, findings));
    const hasTitleField =
      findings.metadata.title ||
      lines.some((line) => line.includes(":") && parseFieldLine(getFieldText(line))?.title);
    const title = hasTitleField ? null : findSheetTitle(lines, options);
    if (!title) return lines;
    recordFields(findings, title.metadata);
    guessedFields.push(...(["title", "artist"] as const).filter((name) => title.metadata[name]));
    for (let index = title.startIndex + title.lineCount; index < title.headerEndIndex; index++)
      lines[index] = readHeaderLine(lines[index]!);
    lines.splice(title.startIndex, title.lineCount);
    const numberIndex = lines.slice(0, title.startIndex).findIndex((line) => /^ *\d+$/.test(line));
    if (numberIndex >= 0) {
      recordFields(findings, { x_hymn_number: lines.splice(numberIndex, 1)[0] });
      guessedFields.push("hymnNumber");
    }
    return lines;
  }

  function removeRunningTitle(lines: string[]): string[] {
    const title = findSheetTitle(lines, options);
    if (title && isSameTitle(title.metadata.title, findings.metadata.title ?? ""))
      lines
        .splice(title.startIndex, title.lineCount)
        .forEach((line) => recordFurniture(findings, line));
    return lines;
  }

  const pageTexts = pages.map((page, pageIndex) => {
    const lines = splitSheetLines(page).map((line) =>
      options.isRecognized ? repairScannedLine(line, findings.changes) : line,
    );
    const bodyLines = removeFields(
      pageIndex === 0 ? readFirstPage(lines) : removeRunningTitle(lines),
      findings,
    );
    return splitParagraphs(bodyLines)
      .map((paragraph) => paragraph.join("\n"))
      .join("\n\n");
  });
  // Where headings divide the song, a page break does not.
  const hasHeadings = pageTexts.length > 1 && pageTexts[0]!.split("\n").some(parseSectionHeading);
  const lines = convertPreamble(pageTexts.join(hasHeadings ? "\n" : "\n\n").split("\n"));
  recordFields(findings, { title: options.fallbackTitle });
  return {
    ...createTextSong(findings.metadata, lines.join("\n")),
    sourceText: pages.join("\n"),
    changes: findings.changes,
    guessedFields,
    isRecognized: options.isRecognized,
  };
}

function isRunningOrderPage(page: string): boolean {
  const lines = splitSheetLines(page.slice(0, TITLE_SEARCH_LENGTH));
  return !lines.some(isSongContent) && isRunningOrder(lines);
}

/** Yields the pages of each song. A page with a new title starts another song. */
function* splitSongs(text: string, options: TitleOptions): Generator<string[]> {
  const pages = text.split("\f").filter((page) => page.trim());
  // A running order on a page of its own joins the first song, whose rules then remove it.
  const orderPageCount = pages.length > 1 && isRunningOrderPage(pages[0]!) ? 1 : 0;
  const firstPage = pages.slice(0, orderPageCount + 1).join("\n\n");
  const laterPages = pages.slice(orderPageCount + 1);
  const findTitle = (page: string): SheetTitle | null =>
    findSheetTitle(splitSheetLines(page.slice(0, TITLE_SEARCH_LENGTH)), options);
  const countLines = (page: string): number => page.match(/\S.*/g)?.length ?? 0;
  let songPages = [firstPage];
  let songTitle = laterPages.length > 0 ? (findTitle(firstPage)?.metadata.title ?? "") : "";
  for (const page of laterPages) {
    const title = findTitle(page);
    const startsSong =
      (/^\s*title ?:/i.test(page) ||
        (title?.isDistinct && !isSameTitle(title.metadata.title, songTitle))) &&
      Math.min(countLines(page), countLines(songPages[songPages.length - 1]!)) >=
        MIN_SONG_LINE_COUNT;
    if (startsSong || /^\s*\{new_song\}/.test(page)) {
      yield songPages;
      songPages = [];
      songTitle = title?.metadata.title ?? "";
    }
    songPages.push(page);
  }
  yield songPages;
}

/** Reads the songs of free text in which form feeds divide pages. */
export function readSheet(text: string, options: SheetOptions): Iterable<FormatEntry> {
  return mapRecords(splitSongs(text, options), (pages) => readSheetSong(pages, options));
}
