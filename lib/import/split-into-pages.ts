/** Small enough that one page of songs never holds the UI thread or the database for long. */
export const PAGE_SIZE = 200;

export function splitIntoPages(ids: readonly string[]): string[][] {
  return Array.from({ length: Math.ceil(ids.length / PAGE_SIZE) }, (_, pageIndex) =>
    ids.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE),
  );
}
