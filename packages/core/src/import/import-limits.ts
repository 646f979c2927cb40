import { ImportError } from "./import-error";

export const MAX_IMPORT_FILE_COUNT = 100;
export const MAX_IMPORT_FILE_MEGABYTES = 20;

/** Throws an ImportError when `byteCount` exceeds MAX_IMPORT_FILE_MEGABYTES. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024) {
    throw new ImportError(
      "file-too-large",
      `byteCount ${byteCount} exceeds ${MAX_IMPORT_FILE_MEGABYTES} MB`,
    );
  }
}
