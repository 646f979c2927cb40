import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { BackupError } from "@worship/core/backup/backup-error";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useMediaStoreProvider } from "@/lib/media/use-media-store";
import { useSecret } from "@/lib/settings/use-secret";
import { useDatabase } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { Card } from "@/src/components/layout/Card";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";
import { describeBackupError } from "./backup-error-messages";
import { PassphraseSheet } from "./PassphraseSheet";
import { runBackup } from "./run-backup";
import { useBackupSettings } from "./use-backup-settings";
import { useLastBackupText } from "./use-last-backup-text";

export function BackUpCard(): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const provider = useMediaStoreProvider();
  const lastBackupText = useLastBackupText();
  const usesPassphrase = useBackupSettings((settings) => settings.usesPassphrase);
  const storedPassphrase = useSecret("backupPassphrase");
  const [isPassphraseSheetOpen, setIsPassphraseSheetOpen] = useState(false);
  const backup = useMutation({
    scope: { id: "backup" },
    mutationFn: async (passphrase: string | null) => {
      if (provider && !(await provider.hasAccess()) && !(await provider.requestAccess())) {
        throw new BackupError(
          "access-declined",
          `Access to media store "${provider.id}" was declined`,
        );
      }
      await runBackup(database, { store: provider?.store ?? null, passphrase });
    },
  });
  const startBackup = (): void => {
    if (!usesPassphrase) backup.mutate(null);
    else if (storedPassphrase) backup.mutate(storedPassphrase);
    else setIsPassphraseSheetOpen(true);
  };
  const failureMessage = provider
    ? msg`The backup was not saved. Check the free space and the folder, then try again.`
    : msg`The backup was not made. Check the free space, then try again.`;

  return (
    <Card style={styles.card}>
      <Text variant="title" color="textStrong">
        {lastBackupText}
      </Text>
      <Text
        variant="supporting"
        color="textMuted"
      >{t`One file holds your songs, setlists, notes, plans, chats, progress and settings.`}</Text>
      <Button
        icon="cloud-upload-outline"
        label={backup.isPending ? t`Backing up…` : t`Back up now`}
        isBusy={backup.isPending}
        onPress={startBackup}
      />
      {backup.isSuccess && (
        <Notice
          tone="success"
          message={
            provider
              ? t`The backup is saved and checked.`
              : t`The backup file is ready. Keep it somewhere other than this device.`
          }
        />
      )}
      {backup.error && (
        <Notice tone="error" message={t(describeBackupError(backup.error, failureMessage))} />
      )}
      {isPassphraseSheetOpen && (
        <PassphraseSheet onSaved={backup.mutate} onClose={() => setIsPassphraseSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
