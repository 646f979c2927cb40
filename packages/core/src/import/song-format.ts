import { ImportError } from "./import-errors";
import type { ImportReaders } from "./import-readers";
import type { FileSource } from "./import-result";
import type { DraftChange, GuessedField } from "./song-draft";

type MetadataName =
  | "title"
  | "subtitle"
  | "artist"
  | "key"
  | "tempo"
  | "time"
  | "capo"
  | "duration"
  | "album"
  | "year"
  | "copyright"
  | "ccli"
  | "tag"
  | "x_hymn_number"
  | "x_language"
  | "x_order";

/** Unvalidated values by ChordPro directive name. */
export type SongMetadata = Partial<Record<MetadataName, string>>;

export interface SourceSection {
  /** Empty when `text` is unlabelled or holds its own headings. */
  readonly label: string;
  /** Lyrics with chords in brackets or in rows above them. */
  readonly text: string;
}

/** A song as a format reads it, before the rules that all formats share. */
export interface SourceSong {
  readonly metadata: SongMetadata;
  readonly sections: readonly SourceSection[];
  /** Defaults to the title and sections. */
  readonly sourceText?: string;
  readonly guessedFields?: readonly GuessedField[];
  readonly changes?: readonly DraftChange[];
  readonly isRecognized?: boolean;
  /** Whether the text is the readings and notes of a service sheet. */
  readonly isNotes?: boolean;
}

export interface FormatContext {
  /** The file's name without directory or extension. Empty for pasted text. */
  readonly fileStem: string;
  readonly readers: ImportReaders;
  readonly signal?: AbortSignal;
  /** Finds another file of the same batch or archive directory by its name. */
  readonly findSibling: (namePattern: RegExp) => FileSource | undefined;
}

/** An ImportError stands for one unreadable song; "companion" for a file that another one reads. */
export type FormatEntry = SourceSong | ImportError | "companion";

/** One row of the format table. Formats are detected by content, never by file extension. */
export interface SongFormat<Input> {
  readonly name: string;
  readonly matchesContent: (input: Input) => boolean | Promise<boolean>;
  /** Collections return a generator, so that their songs are converted one at a time. */
  readonly readSongs: (
    input: Input,
    context: FormatContext,
  ) => Iterable<FormatEntry> | Promise<Iterable<FormatEntry>>;
}

/** Returns a song whose `text` holds its own section headings, if it has any. */
export function createTextSong(metadata: SongMetadata, text: string): SourceSong {
  return { metadata, sections: [{ label: "", text }] };
}

/** Joins the distinct non-empty `values`, such as the authors of a song. */
export function joinValues(
  values: readonly (string | undefined)[],
  separator: string = ", ",
): string {
  return [...new Set(values.map((value) => value?.trim()))].filter(Boolean).join(separator);
}

/** Returns `"Bhajan 12"`, or an empty string when `number` is missing or zero. */
export function formatHymnNumber(series: string, number: string): string {
  return /[1-9१-९]/.test(number) ? joinValues([series, number], " ") : "";
}

/** Returns the sibling that matches `namePattern`. Throws an ImportError that asks for `usualName`. */
export function requireCompanion(
  context: FormatContext,
  namePattern: RegExp,
  usualName: string,
): FileSource {
  const companion = context.findSibling(namePattern);
  if (!companion)
    throw new ImportError("missing-companion", `no sibling matches ${namePattern}`, usualName);
  return companion;
}
