import type { DraftChange } from "../song-draft";
import { joinValues, type SongMetadata } from "../song-format";
import { isNameList, parseFieldLine } from "./sheet-fields";

/** Collects what the sheet rules take out of a song's lines. */
export interface SheetFindings {
  readonly metadata: SongMetadata;
  readonly changes: DraftChange[];
}

/** Longer lines are never fields or furniture, which also bounds the cost of the patterns. */
const MAX_FIELD_LINE_LENGTH = 400;
const MAX_FOOTER_LINE_COUNT = 10;

const SONG_NUMBER_PATTERN = /^(?:n[úu]mero [^\d]{0,24})?CCLI\b[^\d]{0,24}(\d+)$/i;
const LICENCE_PATTERN = /^(?=.*\bCCLI?\b).*(?:licen[scç]|lizenz)/i;
const PUBLISHER_PATTERN = /music|publishing|songs|admin|\b(?:ltd|inc|llc)\b/i;

const FURNITURE_PATTERNS = [
  LICENCE_PATTERN,
  /^(?:(?:page|seite|पृष्ठ|पेज) ?[\d०-९]+(?: ?(?:of|von|\/) ?\d+)?|\d+ ?(?:of|\/) ?\d+|- ?\d+ ?-)$/i,
  /^N\/A$|https?:\/|\bwww\.\w|\w\.(?:com|org|net)\b/i,
  /SongSelect|all rights reserved|^used by permission|^for use solely|^note: reproduction/i,
  /^(?:printed|generated|created|downloaded|produced) (?:on|by|with|from) .*(?:\d|chord|song)/i,
  /^(?:tabbed|transcribed) by\b/i,
  // The encoding line and audio cues of lyric files for web projectors.
  /^(?:utf-?8~|~mp3~)/i,
];

/** Returns `line` with single spaces, or an empty string when it is too long to be a field. */
export function getFieldText(line: string): string {
  return line.length > MAX_FIELD_LINE_LENGTH ? "" : line.replace(/\s+/g, " ").trim();
}

export function isPageFurniture(text: string): boolean {
  return FURNITURE_PATTERNS.some((pattern) => pattern.test(text));
}

export function recordFurniture({ changes }: SheetFindings, line: string): void {
  if (line.trim()) changes.push({ reason: "page-furniture", before: line.trim(), after: "" });
}

/** Adds `fields` to the findings. The first value wins, except that credits accumulate. */
export function recordFields({ metadata }: SheetFindings, fields: SongMetadata): void {
  const artist = joinValues([metadata.artist, fields.artist]);
  for (const name of Object.keys(fields) as (keyof SongMetadata)[]) metadata[name] ||= fields[name];
  if (artist) metadata.artist = artist;
}

function readFooterLines(texts: readonly string[], findings: SheetFindings): void {
  const copyrightLines: string[] = [];
  for (const text of texts.filter(Boolean)) {
    const fields = parseFieldLine(text);
    const isAuthorLine =
      !fields && !findings.metadata.artist && isNameList(text) && !PUBLISHER_PATTERN.test(text);
    if (fields && !fields.copyright) recordFields(findings, fields);
    else if (!fields && isPageFurniture(text)) recordFurniture(findings, text);
    else if (isAuthorLine) recordFields(findings, { artist: text });
    else copyrightLines.push(text);
  }
  recordFields(findings, { copyright: copyrightLines.join(" ") });
}

/**
 * Removes a SongSelect footer, which runs from the song number to the licence number. The authors
 * follow the song number in the older layout, and stand alone above it since 2023.
 */
export function removeCcliFooter(lines: readonly string[], findings: SheetFindings): string[] {
  const numberIndex = lines.findIndex(
    (line) =>
      /CCLI/i.test(line) &&
      SONG_NUMBER_PATTERN.test(getFieldText(line)) &&
      !LICENCE_PATTERN.test(line),
  );
  if (numberIndex < 0) return [...lines];
  const texts = lines.map(getFieldText);
  recordFields(findings, { ccli: SONG_NUMBER_PATTERN.exec(texts[numberIndex]!)![1] });
  const followingTexts = texts.slice(numberIndex + 1, numberIndex + MAX_FOOTER_LINE_COUNT);
  const footerTexts = followingTexts.slice(
    0,
    followingTexts.findIndex((text) => LICENCE_PATTERN.test(text)) + 1,
  );
  const previousText = texts[numberIndex - 1] ?? "";
  const hasAuthorsAbove =
    footerTexts.length > 0 &&
    texts[numberIndex - 2] === "" &&
    isNameList(previousText) &&
    !/[[{\d]|^chorus$/i.test(previousText);
  readFooterLines(hasAuthorsAbove ? [previousText, ...footerTexts] : footerTexts, findings);
  return [
    ...lines.slice(0, hasAuthorsAbove ? numberIndex - 1 : numberIndex),
    ...lines.slice(numberIndex + 1 + footerTexts.length),
  ];
}
