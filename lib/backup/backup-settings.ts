import AsyncStorage from "@react-native-async-storage/async-storage";
import type { BackupContent } from "@worship/core/backup/backup-content";
import { reloadSettings, SETTINGS_KEY_PREFIX } from "../settings/create-settings-store";

/** Stores that belong to this device. A restore must never switch the cloud assistant on. */
const DEVICE_STORE_NAMES = new Set([
  "backup",
  "media",
  "performance-session",
  "band-session",
  "audience-output",
  "assistant",
  "system",
  "stage",
]);

export async function readBackupSettings(): Promise<BackupContent["settings"]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith(SETTINGS_KEY_PREFIX),
  );
  const entries = (await AsyncStorage.multiGet(keys)).map(
    ([key, value]) => [key.slice(SETTINGS_KEY_PREFIX.length), value ?? ""] as const,
  );
  return Object.fromEntries(entries.filter(([name]) => !DEVICE_STORE_NAMES.has(name)));
}

export async function restoreBackupSettings(settings: BackupContent["settings"]): Promise<void> {
  for (const [name, value] of Object.entries(settings)) {
    if (!DEVICE_STORE_NAMES.has(name))
      await AsyncStorage.setItem(SETTINGS_KEY_PREFIX + name, value);
  }
  await reloadSettings();
}
