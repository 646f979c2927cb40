export type ImportErrorCode =
  "empty-file" | "file-too-large" | "song-too-long" | "unsupported-format" | "unreadable-file";

/** A failure of one file. The UI translates `code`; `message` is for developers. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode, message: string) {
    super(message);
    this.name = "ImportError";
    this.code = code;
  }
}
