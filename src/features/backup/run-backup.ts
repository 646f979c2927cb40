import { createBackupFileName, listExpiredBackups } from "@worship/core/backup/backup-files";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";
import { shareFile } from "@/lib/device/share-file";
import type { MediaStore, MediaStoreProvider } from "@/lib/media/media-store";
import { readSecret } from "@/lib/settings/secret-storage";
import type { Database } from "@/lib/storage/database";
import { useBackupSettings } from "./use-backup-settings";

interface BackupOptions {
  /** Without a store, the file leaves by the share sheet or a download. */
  readonly store: MediaStore | null;
  readonly passphrase: string | null;
  /** Set for a daily backup. */
  readonly deviceId?: string;
}

const DEVICE_ID_LENGTH = 6;

/** About 2,000 songs. A phone has no JIT, and would keep the user waiting while it compressed more. */
const MAX_FOREGROUND_COMPRESSION_BYTES = Platform.OS === "web" ? Infinity : 4 * 1024 * 1024;

export async function runBackup(
  database: Database,
  { store, passphrase, deviceId }: BackupOptions,
): Promise<void> {
  const { createBackupBytes, storeBackup } = await import("@/lib/backup/backup-commands");
  const now = new Date();
  const name = createBackupFileName(now, deviceId ?? null);
  const maxCompressedByteCount = deviceId ? Infinity : MAX_FOREGROUND_COMPRESSION_BYTES;
  const bytes = await createBackupBytes(database, passphrase, maxCompressedByteCount);
  if (store) await storeBackup(store, name, bytes);
  else await shareFile({ name, mimeType: "application/octet-stream", bytes });
  useBackupSettings.setState({ lastBackupAt: now.toISOString(), hasDailyBackupFailed: false });
}

async function hasUserData(database: Database): Promise<boolean> {
  const rows = await database.query(
    "SELECT 1 FROM songs UNION ALL SELECT 1 FROM setlists UNION ALL SELECT 1 FROM annotations UNION ALL SELECT 1 FROM readingPlans LIMIT 1",
  );
  return rows.length > 0;
}

async function removeExpiredBackups(store: MediaStore, deviceId: string): Promise<void> {
  const names = listExpiredBackups(await store.list(), deviceId);
  await Promise.all(names.map((name) => store.remove(name)));
}

/** Backs up once per calendar day, when that needs no question, and removes surplus daily backups. */
export async function runDailyBackup(
  database: Database,
  { store, hasAccess }: MediaStoreProvider,
): Promise<void> {
  const settings = useBackupSettings.getState();
  if (settings.lastBackupAt && differenceInCalendarDays(new Date(), settings.lastBackupAt) === 0)
    return;
  const passphrase = settings.usesPassphrase ? await readSecret("backupPassphrase") : null;
  // A browser forgets the passphrase on reload, and must not write an unprotected backup instead.
  if (settings.usesPassphrase && passphrase === null) return;
  // Backups of an emptied database would push the good ones out.
  if (!(await hasAccess()) || !(await hasUserData(database))) return;

  const deviceId = settings.deviceId ?? randomUUID().slice(0, DEVICE_ID_LENGTH);
  useBackupSettings.setState({ deviceId });
  await runBackup(database, { store, passphrase, deviceId });
  // The backup has succeeded, and the next daily backup retries a failed removal.
  await removeExpiredBackups(store, deviceId).catch(() => undefined);
}
