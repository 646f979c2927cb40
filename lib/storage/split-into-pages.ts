/** Small enough that one page of songs never holds the UI thread or the database for long. */
export const PAGE_SIZE = 200;

export function splitIntoPages(ids: readonly string[], pageSize: number = PAGE_SIZE): string[][] {
  return Array.from({ length: Math.ceil(ids.length / pageSize) }, (_, pageIndex) =>
    ids.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}
