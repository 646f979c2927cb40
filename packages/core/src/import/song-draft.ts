import type { ChartWarning } from "../chart/chart";
import type { SongFields } from "../songs/song";

/** The `formatName` of a song that this app exported, which is imported without any change. */
export const OWN_FORMAT_NAME = "Worship Music Bible";

export interface DraftWarning {
  readonly code:
    | ChartWarning["code"]
    /** The text came from a photo or scan. */
    | "recognized-text"
    /** The text holds characters that could not be decoded. */
    | "garbled-text"
    /** The text reads like prose, a table or several songs, and not like one song. */
    | "unlikely-song"
    /** Most chords lie outside the key that the file states. */
    | "key-mismatch"
    /** A bracket looks like a chord but is not one, so it would not transpose. */
    | "unknown-chord";
  /** One-based line number in `fields.body`, or 0 for the whole song. */
  readonly lineNumber: number;
}

/** A value that the file does not state. `capo` and `sections` are parts of the body. */
export type GuessedField =
  | "title"
  | "artist"
  | "key"
  | "tempo"
  | "capo"
  | "language"
  | "hymnNumber"
  | "sections";

/** One edit that the import made to the source's text. An empty `after` is a removal. */
export interface DraftChange {
  readonly reason: "scan-error" | "page-furniture" | "bracket" | "chord-name" | "correction";
  readonly before: string;
  readonly after: string;
}

export interface SongDraft {
  readonly fields: SongFields;
  /** A product or format name such as `"OpenSong"`, the same in every language. */
  readonly formatName: string;
  /** The song's text as the file holds it, without markup, to show beside the draft. */
  readonly sourceText: string;
  readonly warnings: readonly DraftWarning[];
  readonly guessedFields: readonly GuessedField[];
  readonly changes: readonly DraftChange[];
  /** The song converted to Unicode, when its text looks typed in the Preeti font. */
  readonly preetiFields: SongFields | null;
}

/** Returns whether `draft` can be saved without review. */
export function isCleanDraft({ warnings, changes, preetiFields }: SongDraft): boolean {
  return (
    warnings.length === 0 &&
    preetiFields === null &&
    changes.every(({ reason }) => reason === "page-furniture" || reason === "chord-name")
  );
}
