const SAMPLE_LENGTH = 20_000;
const DELIMITERS = [",", ";", "\t", "|"];

export interface CsvTable {
  readonly rows: string[][];
  /** Whether the text ends inside a quoted field. That row is not in `rows`. */
  readonly isTruncated: boolean;
}

export async function parseCsv(text: string, delimiter: string | undefined): Promise<CsvTable> {
  const { default: Papa } = await import("papaparse");
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, skipEmptyLines: "greedy" });
  const isTruncated = errors.some(({ code }) => code === "MissingQuotes");
  return { rows: isTruncated ? data.slice(0, -1) : data, isTruncated };
}

/** Returns the delimiter with which one of the first rows passes `isExpectedRow`. */
export async function findDelimiter(
  text: string,
  isExpectedRow: (cells: readonly string[]) => boolean,
): Promise<string | undefined> {
  const { default: Papa } = await import("papaparse");
  const sample = text.slice(0, SAMPLE_LENGTH);
  return DELIMITERS.find((delimiter) =>
    Papa.parse<string[]>(sample, { delimiter, preview: 8 }).data.some(isExpectedRow),
  );
}
