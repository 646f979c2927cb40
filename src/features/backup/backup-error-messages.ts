import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { BackupError, type BackupErrorCode } from "@worship/core/backup/backup-error";
import { MAX_BACKUP_MEGABYTES } from "@worship/core/backup/backup-files";

const ERROR_MESSAGES: Record<BackupErrorCode, MessageDescriptor> = {
  "not-a-backup": msg`This is not a backup from this app. Choose a file that ends in .wmbbackup.`,
  damaged: msg`This backup is damaged or incomplete. Nothing was changed. Try another copy.`,
  "too-large": msg`A backup can hold at most ${MAX_BACKUP_MEGABYTES} MB.`,
  "newer-format": msg`This backup was made by a newer version. Update the app, then restore it.`,
  "passphrase-required": msg`This backup is protected. Enter its passphrase.`,
  "wrong-passphrase": msg`That is not this backup's passphrase. Nothing was changed.`,
  "access-declined": msg`No folder was chosen, so nothing was backed up. Try again and choose one.`,
  "not-verified": msg`The backup could not be read back. Choose another folder and try again.`,
};

/** Returns the message for a BackupError, and `fallbackMessage` for a failure of the device. */
export function describeBackupError(
  error: Error,
  fallbackMessage: MessageDescriptor,
): MessageDescriptor {
  return error instanceof BackupError ? ERROR_MESSAGES[error.code] : fallbackMessage;
}
