import type { Database } from "./database";

export type DatabaseOpenErrorCode = "open-in-another-tab" | "newer-version" | "migration-failed";

export class DatabaseOpenError extends Error {
  readonly code: DatabaseOpenErrorCode;
  /** The database at its stored version, for exporting only. */
  readonly storedDatabase: Database | null;

  constructor(
    code: DatabaseOpenErrorCode,
    message: string,
    storedDatabase: Database | null = null,
  ) {
    super(message);
    this.name = "DatabaseOpenError";
    this.code = code;
    this.storedDatabase = storedDatabase;
  }
}
