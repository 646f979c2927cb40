import { SONG_LIMITS } from "../songs/song";
import { ImportError } from "./import-errors";

export const MAX_IMPORT_FILE_COUNT = 100;
/** Applies to a selected file and to each unpacked entry of an archive. */
export const MAX_IMPORT_FILE_MEGABYTES = 100;
/** Applies to a text or XML file, and to each XML part of a document. */
const MAX_TEXT_MEGABYTES = 20;
/** Totals for one selected archive, including the archives inside it. */
export const MAX_UNPACKED_MEGABYTES = 500;
export const MAX_ARCHIVE_ENTRY_COUNT = 30_000;
/** The selected archive is level 1. */
export const MAX_ARCHIVE_DEPTH = 3;

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Throws an ImportError when `byteCount` exceeds MAX_IMPORT_FILE_MEGABYTES. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new ImportError(
      "file-too-large",
      `byteCount ${byteCount} exceeds ${MAX_IMPORT_FILE_MEGABYTES} MB`,
    );
  }
}

/** Throws an ImportError when `length` exceeds SONG_LIMITS.bodyLength. */
export function assertSongLength(length: number, title: string = ""): void {
  if (length > SONG_LIMITS.bodyLength)
    throw new ImportError(
      "song-too-long",
      `length ${length} exceeds ${SONG_LIMITS.bodyLength}`,
      title,
    );
}

/** Throws an ImportError when `byteCount` exceeds MAX_TEXT_MEGABYTES. */
export function assertTextSize(byteCount: number): void {
  if (byteCount > MAX_TEXT_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new ImportError(
      "song-too-long",
      `byteCount ${byteCount} exceeds ${MAX_TEXT_MEGABYTES} MB of text`,
    );
}
