import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { useBackupSettings } from "./use-backup-settings";

const REMINDER_INTERVAL_DAYS = 7;
const STALE_BACKUP_DAYS = 30;

function postponeReminder(): void {
  useBackupSettings.setState({
    lastReminderAt: new Date().toISOString(),
    hasDailyBackupFailed: false,
  });
}

function isOlderThan(timestamp: string, dayCount: number): boolean {
  return differenceInCalendarDays(new Date(), timestamp) >= dayCount;
}

/** Suggests a backup at most weekly, starting a week after the library has songs. */
export function BackupReminder(): ReactNode {
  const { t } = useLingui();
  const { lastBackupAt, lastReminderAt, hasDailyBackupFailed } = useBackupSettings();
  const hasSongs = Boolean(useSongSummaries().data?.length);
  useEffect(() => {
    if (hasSongs && !lastReminderAt) postponeReminder();
  }, [hasSongs, lastReminderAt]);

  const isDue =
    hasSongs &&
    lastReminderAt !== null &&
    isOlderThan(lastReminderAt, REMINDER_INTERVAL_DAYS) &&
    (!lastBackupAt || isOlderThan(lastBackupAt, STALE_BACKUP_DAYS));
  if (!isDue && !hasDailyBackupFailed) return null;
  return (
    <View style={styles.frame}>
      <Notice
        tone={hasDailyBackupFailed ? "error" : "info"}
        message={
          hasDailyBackupFailed
            ? t`The daily backup did not finish.`
            : t`Your songs have no recent backup. One file keeps them safe if this device is lost.`
        }
      >
        <View style={styles.actions}>
          <Button
            variant="outlined"
            label={t`Back up`}
            onPress={() => router.push("/settings/backup")}
          />
          <Button variant="text" label={t`Later`} onPress={postponeReminder} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
