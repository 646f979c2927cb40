import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { BackupContent } from "@worship/core/backup/backup-content";
import { BackupError } from "@worship/core/backup/backup-error";
import { type ReactNode, useEffect, useState } from "react";
import { restoreBackupSettings } from "@/lib/backup/backup-settings";
import { restoreBackupTables } from "@/lib/backup/restore-tables";
import type { PickedFile } from "@/lib/device/pick-files";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { TextField } from "@/src/components/forms/TextField";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { Skeleton } from "@/src/components/states/Skeleton";
import { describeBackupError } from "./backup-error-messages";
import { BackupSummary } from "./BackupSummary";

/** Shows what is inside `file`, and merges it into the library when the user confirms. */
export function RestoreSheet({
  file,
  onClose,
}: {
  file: PickedFile;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const summariesQuery = useSongSummaries();
  const [passphrase, setPassphrase] = useState("");
  const [settingsChoice, setSettingsChoice] = useState<boolean>();
  const includesSettings = settingsChoice ?? summariesQuery.data?.length === 0;
  const copyTag = t`From backup`;
  const {
    mutate: openBackup,
    data: content,
    error: openError,
    isPending: isOpening,
  } = useMutation({
    gcTime: 0,
    mutationFn: async (enteredPassphrase: string | null) =>
      (await import("@/lib/backup/backup-file")).readBackupFile(file, enteredPassphrase),
  });
  const restore = useMutation({
    gcTime: 0,
    mutationFn: async (backup: BackupContent) => {
      const keptCopyCount = await restoreBackupTables(database, backup, copyTag);
      if (includesSettings) await restoreBackupSettings(backup.settings).catch(reportWriteFailure);
      return keptCopyCount;
    },
  });
  useEffect(() => openBackup(null), [openBackup, file]);
  const sheetProps = { title: t`Restore`, onClose };

  if (isOpening || summariesQuery.isPending || restore.isPending)
    return (
      <Sheet {...sheetProps}>
        <Skeleton />
      </Sheet>
    );
  if (restore.isSuccess) {
    const copyCount = restore.data;
    return (
      <Sheet {...sheetProps} footer={<Button label={t`Done`} onPress={onClose} />}>
        <Notice tone="success" message={t`The backup is restored.`} />
        {copyCount > 0 && (
          <Notice
            message={t`${plural(copyCount, { one: "# song was different in the backup.", other: "# songs were different in the backup." })} Both versions are kept; look for the tag “${copyTag}”.`}
          />
        )}
      </Sheet>
    );
  }
  if (content) {
    return (
      <Sheet
        {...sheetProps}
        footer={<Button label={t`Restore`} onPress={() => restore.mutate(content)} />}
      >
        <BackupSummary content={content} />
        <SwitchRow
          title={t`Use its settings too`}
          value={includesSettings}
          onChange={setSettingsChoice}
        />
        {restore.error ? (
          <Notice tone="error" message={t(describeBackupError(restore.error))} />
        ) : (
          <Notice message={t`Restoring adds what is missing here. It deletes nothing.`} />
        )}
      </Sheet>
    );
  }
  const errorCode = openError instanceof BackupError ? openError.code : null;
  const needsPassphrase = errorCode === "passphrase-required" || errorCode === "wrong-passphrase";
  return (
    <Sheet
      {...sheetProps}
      footer={
        needsPassphrase && <Button label={t`Open backup`} onPress={() => openBackup(passphrase)} />
      }
    >
      {openError && (
        <Notice
          tone={errorCode === "passphrase-required" ? "info" : "error"}
          message={t(describeBackupError(openError))}
        />
      )}
      {needsPassphrase && (
        <TextField
          secureTextEntry
          label={t`Passphrase`}
          autoCapitalize="none"
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={() => openBackup(passphrase)}
        />
      )}
    </Sheet>
  );
}
