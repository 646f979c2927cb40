export type DatabaseOpenErrorCode = "open-in-another-tab" | "newer-version" | "migration-failed";

export class DatabaseOpenError extends Error {
  readonly code: DatabaseOpenErrorCode;

  constructor(code: DatabaseOpenErrorCode, message: string) {
    super(message);
    this.name = "DatabaseOpenError";
    this.code = code;
  }
}
