import { parseChordLine } from "../../chart/chord-line";
import { parseSectionHeading } from "../../chart/section-labels";
import { splitSearchTerms } from "../../search/fold-text";
import { splitHymnNumber } from "../cleanup/hymn-number";
import type { SongMetadata } from "../song-format";
import { getFieldText, isPageFurniture } from "./page-furniture";
import { isNameList, isTitleCase, parseFieldLine, parseSettings } from "./sheet-fields";
import { hasChords, isSongContent } from "./sheet-lines";

export interface TitleOptions {
  readonly fileStem: string;
  /** Whether the text comes from a page layout, which sets the header apart from the song. */
  readonly isPrinted?: boolean;
}

export interface SheetTitle {
  /** The title, and any artist, key or hymn number written with it. */
  readonly metadata: SongMetadata & { readonly title: string };
  readonly startIndex: number;
  readonly lineCount: number;
  /** The index after the block of credits and notes that the title opens, or 0 without such a block. */
  readonly headerEndIndex: number;
  /** Whether more than its position marks it as a title, so that it may start another song. */
  readonly isDistinct: boolean;
}

const FIRST_STANZA_PATTERN = /^(?:को[.:ः]|[1१][.)])/;
/** A line in sentence case of five words or more. */
const SENTENCE_PATTERN = /^\S+(?: [a-z]\S*){4}/;
const BAND_NAME_PATTERN = / (?:Worship|Music|Band)$/;
const VERSION_PATTERN =
  /\d|\b(?:final|live|copy|alt\w*|acoustic|version|chords?|lyrics|chart|capo|key|edit\w*|english|nepali|hindi)\b/i;
const SERVICE_LABEL_PATTERN =
  /^(?:(?:opening|closing|offering|communion|response)(?: song| hymn)?|song \d) ?[:–-] +(?=\S)/i;
const MAX_TITLE_LENGTH = 90;
const MAX_HEADER_LINE_COUNT = 12;

/** Returns the folded words of `text` between spaces, so that `includes` matches whole words. */
export function getPhrase(text: string): string {
  return ` ${splitSearchTerms(text.replace(/\[[^[\]]*\]/g, "")).join(" ")} `;
}

/** Removes the song's part in the service from "Closing song: Title". */
export function removeServiceLabel(text: string): string {
  return text.replace(SERVICE_LABEL_PATTERN, "");
}

/** Splits "Title (G)", "Title - Key of G" and "Title [G, 72 bpm, 4/4]". */
export function splitTitleSettings(text: string): SongMetadata & { title: string } {
  const [, title, suffix] =
    /^([^[]+?) ?\(([^()]+)\)$/.exec(text) ??
    /^([^[]+?) \[([^[\]]+)\]$/.exec(text) ??
    /^([^[]+?) (?:[-–] |(?=key ?[-:]))(.+)$/i.exec(text) ??
    [];
  if (!title || !suffix || (text.endsWith("]") && !isTitleCase(title))) return { title: text };
  const settings = parseSettings(suffix) ?? parseSettings(`Key ${suffix}`);
  return settings ? { ...settings, title } : { title: text };
}

/** Splits "Title by Artist" or "Title - Artist", unless the lyrics sing those words, as in "Saved by Grace". */
export function splitArtist(text: string, lyricLines: readonly string[]): SongMetadata {
  const [, title, separator, artist] =
    /^(.+?)(?: (?:[Cc]hords|[Ll]yrics|[Tt]ab))? (by|[Bb]y:|[-–]) (.+)$/.exec(text) ?? [];
  const isSung = (words: string): boolean =>
    getPhrase(lyricLines.join(" ")).includes(getPhrase(words));
  // A dash also joins a title to its subtitle, so it needs more evidence than "by".
  const isCredit =
    title &&
    artist &&
    !isSung(artist) &&
    (/by/i.test(separator!)
      ? isTitleCase(artist)
      : (isNameList(artist) || BAND_NAME_PATTERN.test(artist)) &&
        !VERSION_PATTERN.test(artist) &&
        isSung(title) &&
        /[a-z]/i.test(title));
  return isCredit
    ? { title, artist }
    : { title: text.replace(/ (?:chords|lyrics)$|^["“](.*)["”]$/i, "$1") };
}

/** Splits a title from an artist whom a tab or a run of spaces sets apart. */
function splitAtGap(
  line: string,
  title: string,
  lyricLines: readonly string[],
): SongMetadata | null {
  const parts = line.trim().split(/ {3,}/);
  const credit =
    parts.length === 2 && parts.join(" ") === title
      ? splitArtist(parts.join(" by "), lyricLines)
      : null;
  return credit?.artist && isNameList(credit.artist) && credit.artist.includes(" ") ? credit : null;
}

function removeArtistSuffix(title: string, artist: string): string {
  const [, bareTitle, suffix] = /^(.+) (?:by|[-–]) (.+)$/.exec(title) ?? [];
  return bareTitle && suffix === artist ? bareTitle : title;
}

/** Moves a chord progression that stands beside the title, after a gap, to a line of its own. */
export function splitTitleChords(lines: readonly string[]): string[] {
  const titleIndex = lines.findIndex(Boolean);
  return lines.flatMap((line, index) => {
    if (index !== titleIndex || !getFieldText(line)) return [line];
    const [, title = "", chordRow = ""] = /^ *(\S.*?) {2,}(\S.*)$/.exec(line) ?? [];
    const isTitle = isTitleCase(title) && !isSongContent(title) && !title.includes(":");
    const chordCount = isTitle ? (parseChordLine(chordRow)?.length ?? 0) : 0;
    return chordCount > 1 ? [title, "", chordRow, ""] : [line];
  });
}

export function isCapitals(text: string): boolean {
  return /[A-Z]{2}/.test(text) && !/[a-z]/.test(text);
}

/** Returns the end of the paragraph at `startIndex` when it has no chords and the song below has. */
function findHeaderEnd(lines: readonly string[], startIndex: number): number {
  const endIndex = lines.indexOf("", startIndex);
  const isHeader =
    endIndex > 0 &&
    endIndex - startIndex <= MAX_HEADER_LINE_COUNT &&
    !lines.slice(startIndex + 1, endIndex).some(isSongContent) &&
    lines.slice(endIndex).some(hasChords);
  return isHeader ? endIndex : 0;
}

/** Finds the title among the first `lines` of a page. Returns null when the page opens with the song. */
export function findSheetTitle(
  lines: readonly string[],
  { fileStem, isPrinted }: TitleOptions,
): SheetTitle | null {
  const startIndex = lines.findIndex((line) => {
    const text = getFieldText(line);
    return (
      line && !/^(?:#|\{.*\}$|\d+$)/.test(text) && !parseFieldLine(text) && !isPageFurniture(text)
    );
  });
  if (startIndex < 0) return null;
  const [text = "", nextText = "", thirdText = ""] = lines
    .slice(startIndex, startIndex + 3)
    .map(getFieldText);
  const laterLines = lines.slice(startIndex + 1);
  const { title, ...settings } = splitTitleSettings(removeServiceLabel(text));
  if (!title || title.length > MAX_TITLE_LENGTH || /[,;]$/.test(title) || !laterLines.some(Boolean))
    return null;
  if (
    parseChordLine(text) ||
    isSongContent(title) ||
    (FIRST_STANZA_PATTERN.test(title) && nextText)
  )
    return null;

  const endsHeader = (line: string): boolean =>
    line === "" ||
    /^[#{]/.test(line) ||
    FIRST_STANZA_PATTERN.test(line) ||
    isPageFurniture(line) ||
    Boolean(parseFieldLine(line) ?? parseSectionHeading(line)) ||
    (parseChordLine(line) !== null && !SENTENCE_PATTERN.test(title));
  const hasArtistLine =
    !endsHeader(nextText) &&
    !isSongContent(nextText) &&
    isNameList(nextText) &&
    (endsHeader(thirdText) ||
      isSongContent(thirdText) ||
      (isTitleCase(title) &&
        !isTitleCase(thirdText) &&
        getPhrase(fileStem).startsWith(getPhrase(title)))) &&
    // In a song typed wholly in capitals, the second line of a couplet also looks like a name.
    laterLines.slice(1).some((line) => isSongContent(line) || (line && !isTitleCase(line)));
  const hasHymnNumber = /^\D/.test(splitHymnNumber(title, true)?.hymnNumber ?? "");
  const standsOutFromLyrics =
    hasHymnNumber ||
    (isCapitals(title) && !isCapitals(nextText)) ||
    (isTitleCase(title) &&
      (isSongContent(nextText) ||
        (!isTitleCase(nextText) && getPhrase(nextText).startsWith(getPhrase(title))) ||
        (!isTitleCase(nextText) && getPhrase(title) === getPhrase(fileStem))));
  const mayOpenHeader = isPrinted || (isTitleCase(title) && !isCapitals(nextText));
  const headerEndIndex = mayOpenHeader ? findHeaderEnd(lines, startIndex) : 0;
  if (!endsHeader(nextText) && !hasArtistLine && !standsOutFromLyrics && !headerEndIndex)
    return null;

  const { title: artist, ...artistSettings } = splitTitleSettings(nextText);
  const credit = hasArtistLine
    ? {
        ...artistSettings,
        title: removeArtistSuffix(title, artist),
        artist: artist.replace(/^\((.*)\)$/, "$1"),
      }
    : (splitAtGap(lines[startIndex]!, title, laterLines) ?? splitArtist(title, laterLines));
  return {
    metadata: { title, ...settings, ...credit },
    startIndex,
    headerEndIndex,
    lineCount: hasArtistLine ? 2 : 1,
    isDistinct:
      !/^[([]|[:.]$|^repeat\b|^(?:soft|softly|loud|slow)$/i.test(title) &&
      (hasHymnNumber ||
        isTitleCase(title) ||
        parseFieldLine(nextText)?.key !== undefined ||
        getPhrase(laterLines.slice(0, 8).join(" ")).includes(getPhrase(title))),
  };
}
