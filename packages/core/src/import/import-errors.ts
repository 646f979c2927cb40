export type ImportErrorCode =
  /** The file or archive holds no lyrics or chords. */
  | "empty-file"
  /** One song of a collection has no lyrics. `detail` is its title. */
  | "empty-song"
  /** The body exceeds SONG_LIMITS.bodyLength. `detail` is the title, when known. */
  | "song-too-long"
  | "file-too-large"
  | "archive-too-large"
  | "too-many-entries"
  | "archive-too-deep"
  | "too-many-pages"
  /** Truncated or corrupt content. `detail` is the format name, when known. */
  | "damaged-file"
  | "password-protected"
  /** The file could not be opened, or its text encoding has no decoder. */
  | "unreadable-file"
  /** `detail` names the file that must be selected together with this one. */
  | "missing-companion"
  | "recognition-unavailable"
  /** `detail` names the format. Remedy: save it as .docx. */
  | "unsupported-document"
  /** `detail` names the format. Remedy: save it as .pptx. */
  | "unsupported-slides"
  /** `detail` names the format. Remedy: export it as MusicXML. */
  | "unsupported-score"
  /** `detail` names the format. Remedy: pack the files as .zip. */
  | "unsupported-archive"
  /** `detail` names the format. Remedy: save it as JPEG or PNG. */
  | "unsupported-image"
  /** Audio or video; `detail` names the format. Remedy: choose the chord sheet instead. */
  | "unsupported-media"
  /** `detail` names the format, when known. Remedy: export as ChordPro, OpenLyrics or text. */
  | "unsupported-format";

/** A failure of one file or song. The UI shows `code` and `detail`; `message` is for developers. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly detail: string;

  constructor(code: ImportErrorCode, message: string, detail: string = "") {
    super(message);
    this.name = "ImportError";
    this.code = code;
    this.detail = detail;
  }
}

/** Returns `error` itself when it is an ImportError, and otherwise wraps it with `code`. */
export function wrapError(error: unknown, code: ImportErrorCode, detail: string = ""): ImportError {
  return error instanceof ImportError ? error : new ImportError(code, String(error), detail);
}

/** Maps `records` lazily. A record that throws yields an ImportError, and the rest are still read. */
export function* mapRecords<Input, Output>(
  records: Iterable<Input>,
  readRecord: (record: Input) => Output,
): Generator<Output | ImportError> {
  for (const record of records) {
    try {
      yield readRecord(record);
    } catch (error) {
      yield wrapError(error, "damaged-file");
    }
  }
}
