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
import { splitTrailingNotes } from "./service-notes";
import { isRunningOrder } from "./service-sheet";
import { isNameList, parseFieldLine } from "./sheet-fields";
import {
  hasChords,
  isSongContent,
  printComment,
  splitParagraphs,
  splitSheetLines,
} from "./sheet-lines";
import { findSheetTitle, splitTitleChords, type TitleOptions } from "./sheet-title";
import { isSameTitle, splitSongs } from "./split-songs";

interface SheetOptions extends TitleOptions {
  readonly isRecognized?: boolean;
  /** Values that the format states outside the text. */
  readonly metadata?: SongMetadata;
  /** Used when the text has no title. */
  readonly fallbackTitle?: string;
}

const PAGE_BREAK = "\n\f";
/** OnSong users invent header names, and old sheets start with mail headers. */
const CUSTOM_FIELD_PATTERN = /^\/?[A-Za-z][\w -]{1,24}:/;
const NOTE_FIELD_PATTERN =
  /^(?:from|to|date|subject|tuning|difficulty|strumming|notes?|book|tempo|original ?key|youtube|video|link|url) ?:/i;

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
    const lines = hideCustomFields(splitTitleChords(removeRunningOrder(pageLines, findings)));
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

function* readSongsAndNotes(
  songs: readonly string[][],
  options: SheetOptions,
): Generator<FormatEntry> {
  const noteTexts: string[] = [];
  yield* mapRecords(songs, (pages) => {
    const { songText, notesText } = splitTrailingNotes(pages.join(PAGE_BREAK));
    if (notesText) noteTexts.push(notesText.replaceAll("\f", "").trim());
    return readSheetSong(songText.split(PAGE_BREAK), options);
  });
  if (noteTexts.length > 0) yield { ...createTextSong({}, noteTexts.join("\n\n")), isNotes: true };
}

/**
 * Reads the songs of free text in which form feeds divide pages. The readings and notes between
 * several songs are collected in one last entry, so that they are neither sung nor lost.
 */
export async function readSheet(
  text: string,
  options: SheetOptions,
): Promise<Iterable<FormatEntry>> {
  const songs = await splitSongs(text, options);
  return songs.length > 1
    ? readSongsAndNotes(songs, options)
    : mapRecords(songs, (pages) => readSheetSong(pages, options));
}
