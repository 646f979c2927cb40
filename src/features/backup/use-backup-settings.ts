import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

const timestampSchema = v.fallback(v.nullable(v.pipe(v.string(), v.isoTimestamp())), null);

export const useBackupSettings = createSettingsStore(
  "backup",
  v.object({
    lastBackupAt: timestampSchema,
    /** When the reminder was last dismissed, or first became possible. */
    lastReminderAt: timestampSchema,
    hasDailyBackupFailed: v.fallback(v.boolean(), false),
    usesPassphrase: v.fallback(v.boolean(), false),
    /** Marks this device's daily backups in a directory that several devices share. */
    deviceId: v.fallback(v.nullable(v.string()), null),
  }),
);
