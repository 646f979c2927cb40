import { BackupError } from "./backup-error";
import { MAX_BACKUP_MEGABYTES } from "./backup-files";

export type BackupRow = Record<string, string | number | null>;

export interface BackupContent {
  readonly createdAt: string;
  /** The database's `user_version`. */
  readonly schemaVersion: number;
  /** The persisted JSON of each settings store, by store name. */
  readonly settings: Record<string, string>;
  readonly tables: Record<string, BackupRow[]>;
}

/** Throws a BackupError when `byteCount` exceeds MAX_BACKUP_MEGABYTES. */
export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1024 * 1024) {
    throw new BackupError("too-large", `byteCount ${byteCount} exceeds ${MAX_BACKUP_MEGABYTES} MB`);
  }
}
