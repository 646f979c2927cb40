export type DatabaseRow = Readonly<Record<string, unknown>>;

/** An imported SQLite file, open in memory. */
export interface ImportDatabase {
  readonly queryRows: (sql: string) => Promise<DatabaseRow[]>;
  readonly close: () => Promise<void>;
}

export interface ExtractedText {
  /** Lines in reading order, with a form feed between pages. Chords are in brackets or in rows. */
  readonly text: string;
  /** Whether any of `text` came from text recognition and so may hold scan errors. */
  readonly isRecognized: boolean;
}

/** The platform's part of an import. A reader may throw an ImportError to state its reason. */
export interface ImportReaders {
  readonly openDatabase: (bytes: Uint8Array) => Promise<ImportDatabase>;
  readonly readPdf: (bytes: Uint8Array, signal?: AbortSignal) => Promise<ExtractedText>;
  readonly recognizeImage: (bytes: Uint8Array, signal?: AbortSignal) => Promise<ExtractedText>;
}
