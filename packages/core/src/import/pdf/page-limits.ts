import { ImportError } from "../import-errors";

export const MAX_PDF_PAGE_COUNT = 2000;
/** Pages of one PDF that need text recognition, which takes seconds for each. */
export const MAX_SCANNED_PAGE_COUNT = 100;

export function assertPageCount(pageCount: number, maxPageCount: number): void {
  if (pageCount > maxPageCount)
    throw new ImportError("too-many-pages", `pageCount ${pageCount} exceeds ${maxPageCount}`);
}
