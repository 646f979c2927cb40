import { createTimeSlicer } from "../../async/time-slicer";
import { isArrangementNote } from "./performance-cues";
import { isRunningOrder } from "./service-sheet";
import { isSongContent, splitSheetLines } from "./sheet-lines";
import { findSheetTitle, getPhrase, type SheetTitle, type TitleOptions } from "./sheet-title";
import { findSongStarts } from "./song-starts";

const MIN_SONG_LINE_COUNT = 4;
const TITLE_SEARCH_LENGTH = 4000;

export function isSameTitle(title: string, otherTitle: string): boolean {
  const removePageSuffix = (text: string): string =>
    getPhrase(text).replace(/ (?:(?:page )?\d+(?: of \d+)?|cont(?:d|inued)?) $/, " ");
  return removePageSuffix(title) === removePageSuffix(otherTitle);
}

export function findPageTitle(page: string, options: TitleOptions): SheetTitle | null {
  return findSheetTitle(splitSheetLines(page.slice(0, TITLE_SEARCH_LENGTH)), options);
}

function isRunningOrderPage(page: string): boolean {
  const lines = splitSheetLines(page.slice(0, TITLE_SEARCH_LENGTH)).filter(Boolean);
  return !lines.some(isSongContent) && isRunningOrder(lines);
}

/** Keeps the title at `titleIndex` on one page with its song, and drops a repetition of it. */
function insertSongBreak(lines: string[], titleIndex: number): void {
  const title = lines[titleIndex]!.trim();
  lines[titleIndex] = `\f{new_song}\n${title}\n`;
  for (let index = titleIndex + 1; index < lines.length; index++) {
    lines[index] = isSameTitle(lines[index]!, title) ? "" : lines[index]!.replace("\f", "");
    if (lines[index]!.trim()) return;
  }
}

/** Starts a page at each title that only the songs' structure reveals, and sets that title apart. */
async function insertSongBreaks(text: string): Promise<string> {
  const lines = text.replaceAll("\f", "\n\f").split("\n");
  const startIndexes = await findSongStarts(lines);
  for (const index of startIndexes) insertSongBreak(lines, index);
  return startIndexes.length > 0 ? lines.join("\n") : text;
}

/** Returns the pages of each song. A page with a new title starts another song. */
export async function splitSongs(text: string, options: TitleOptions): Promise<string[][]> {
  const pages = (await insertSongBreaks(text)).split("\f").filter((page) => page.trim());
  // A running order on a page of its own joins the first song, whose rules then remove it.
  const orderPageCount = pages.length > 1 && isRunningOrderPage(pages[0]!) ? 1 : 0;
  const firstPage = pages.slice(0, orderPageCount + 1).join("\n\n");
  const laterPages = pages.slice(orderPageCount + 1);
  const countLines = (page: string): number => page.match(/\S.*/g)?.length ?? 0;
  let songPages = [firstPage];
  const songs = [songPages];
  const yieldIfDue = createTimeSlicer();
  let songTitle =
    laterPages.length > 0 ? (findPageTitle(firstPage, options)?.metadata.title ?? "") : "";
  for (const page of laterPages) {
    const title = findPageTitle(page, options);
    const startsSong =
      (/^\s*title ?:/i.test(page) ||
        (title?.isDistinct &&
          !isArrangementNote(title.metadata.title) &&
          !isSameTitle(title.metadata.title, songTitle))) &&
      Math.min(countLines(page), countLines(songPages[songPages.length - 1]!)) >=
        MIN_SONG_LINE_COUNT;
    if (startsSong || /^\s*\{new_song\}/.test(page)) {
      songPages = [];
      songs.push(songPages);
      songTitle = title?.metadata.title ?? "";
    }
    songPages.push(page);
    await yieldIfDue();
  }
  return songs;
}
