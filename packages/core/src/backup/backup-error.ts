export type BackupErrorCode =
  | "not-a-backup"
  | "damaged"
  | "too-large"
  | "newer-format"
  | "passphrase-required"
  | "wrong-passphrase"
  | "access-declined"
  | "not-verified";

export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.name = "BackupError";
    this.code = code;
  }
}
