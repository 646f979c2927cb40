import type { ImportErrorCode } from "./import-errors";
import type { SongDraft } from "./song-draft";

export interface FileSource {
  readonly name: string;
  /** When given, an oversized file is refused without being read. */
  readonly byteCount?: number;
  readonly readBytes: () => Promise<Uint8Array>;
}

export interface TextSource {
  readonly name: string;
  readonly text: string;
}

export type ImportSource = FileSource | TextSource;

export type ImportOutcome =
  | { readonly type: "draft"; readonly draft: SongDraft }
  | {
      readonly type: "failure";
      readonly code: ImportErrorCode;
      readonly detail: string;
      readonly message: string;
    }
  /** A file such as SongWords.db, whose songs are reported under its main file. */
  | { readonly type: "companion" };

export type ImportResult = ImportOutcome & {
  readonly sourceIndex: number;
  /** The source's name, followed by the entry's path for an archive: `"songs.zip/a/b.cho"`. */
  readonly name: string;
};
