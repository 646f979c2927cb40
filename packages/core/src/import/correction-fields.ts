/** A `line` correction removes a header or footer, so its `after` is empty. */
export const CORRECTION_FIELDS = [
  "artist",
  "hymnSeries",
  "label",
  "chord",
  "word",
  "line",
] as const;
