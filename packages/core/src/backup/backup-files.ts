import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const BACKUP_SIGNATURE = Uint8Array.from("WMBBACKUP", (character) =>
  character.charCodeAt(0),
);
export const BACKUP_EXTENSION = ".wmbbackup";
export const MAX_BACKUP_MEGABYTES = 200;
export const KEPT_DAILY_BACKUP_COUNT = 7;

export function hasBackupSignature(bytes: Uint8Array): boolean {
  return BACKUP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns a name that sorts by time. A daily backup is marked with the `deviceId` that made it. */
export function createBackupFileName(date: Date, deviceId: string | null): string {
  const suffix = deviceId ? `-daily-${deviceId}` : "";
  return `worship-music-bible-${lightFormat(date, "yyyy-MM-dd-HHmmss")}${suffix}${BACKUP_EXTENSION}`;
}

/** Returns the backups among `fileNames`, newest first. */
export function listBackupFileNames(fileNames: readonly string[]): string[] {
  return fileNames
    .filter((name) => name.endsWith(BACKUP_EXTENSION))
    .sort()
    .reverse();
}

/** Returns this device's surplus daily backups. Manual ones and other devices' are never listed. */
export function listExpiredBackups(fileNames: readonly string[], deviceId: string): string[] {
  return listBackupFileNames(fileNames)
    .filter((name) => name.endsWith(`-daily-${deviceId}${BACKUP_EXTENSION}`))
    .slice(KEPT_DAILY_BACKUP_COUNT);
}

/** Returns the local time in a name from createBackupFileName, or null for a renamed file. */
export function parseBackupFileDate(fileName: string): Date | null {
  const [, day, hours, minutes] = /(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)/.exec(fileName) ?? [];
  const date = parseISO(`${day}T${hours}:${minutes}`);
  return isValid(date) ? date : null;
}
