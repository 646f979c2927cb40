import { msg, plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { BackupError } from "@worship/core/backup/backup-error";
import { type ReactNode, useState } from "react";
import type { PickedFile } from "@/lib/device/pick-files";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { Button } from "@/src/components/controls/Button";
import { ActivityRow } from "@/src/components/states/ActivityRow";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { TextField } from "@/src/components/forms/TextField";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { describeBackupError } from "./backup-error-messages";
import { BackupSummary } from "./BackupSummary";
import { useOpenBackup, useRestoreBackup } from "./use-restore";

const READ_FAILURE_MESSAGE = msg`The file could not be read. Check that it is on this device, then try again.`;
const WRITE_FAILURE_MESSAGE = msg`Nothing was restored, and your library is unchanged. Check the free space, then try again.`;

/** Shows what is inside `file`, and merges it into the library when the user confirms. */
export function RestoreSheet({
  file,
  onClose,
}: {
  file: PickedFile;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const summariesQuery = useSongSummaries();
  const [passphrase, setPassphrase] = useState("");
  const [settingsChoice, setSettingsChoice] = useState<boolean>();
  const includesSettings = settingsChoice ?? summariesQuery.data?.length === 0;
  const copyTag = t`From backup`;
  const opening = useOpenBackup(file);
  const restore = useRestoreBackup({ includesSettings, copyTag });
  // Every state returns the same Sheet element, so that the sheet stays open between them.
  const sheetProps = { title: t`Restore`, onClose };

  if (opening.isIdle || opening.isPending || summariesQuery.isPending || restore.isPending)
    return (
      // A running restore cannot be stopped, and closing would hide its result.
      <Sheet {...sheetProps} isCloseDisabled={restore.isPending}>
        <ActivityRow message={restore.isPending ? t`Restoring…` : t`Opening the backup…`} />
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
  if (opening.isSuccess) {
    const backup = opening.data;
    const { invalidRecordCount } = backup;
    return (
      <Sheet
        {...sheetProps}
        footer={<Button label={t`Restore`} onPress={() => restore.mutate(backup)} />}
      >
        {restore.error && (
          <Notice
            tone="error"
            message={t(describeBackupError(restore.error, WRITE_FAILURE_MESSAGE))}
          />
        )}
        {invalidRecordCount > 0 && (
          <Notice
            tone="error"
            message={t`${plural(invalidRecordCount, { one: "# item in this backup is damaged and will be left out.", other: "# items in this backup are damaged and will be left out." })} The rest can be restored.`}
          />
        )}
        <BackupSummary content={backup} />
        <SwitchRow
          title={t`Use its settings too`}
          value={includesSettings}
          onChange={setSettingsChoice}
        />
        <Notice message={t`Restoring adds what is missing here. It deletes nothing.`} />
      </Sheet>
    );
  }
  const errorCode = opening.error instanceof BackupError ? opening.error.code : null;
  const errorMessage = t(describeBackupError(opening.error, READ_FAILURE_MESSAGE));
  if (errorCode !== "passphrase-required" && errorCode !== "wrong-passphrase")
    return (
      <Sheet
        {...sheetProps}
        footer={
          errorCode === null && <Button label={t`Try again`} onPress={() => opening.mutate(null)} />
        }
      >
        <Notice tone="error" message={errorMessage} />
      </Sheet>
    );
  const submitPassphrase = (): void => opening.mutate(passphrase);
  return (
    <Sheet
      {...sheetProps}
      footer={<Button label={t`Open backup`} disabled={!passphrase} onPress={submitPassphrase} />}
    >
      {errorCode === "passphrase-required" && <Notice message={errorMessage} />}
      <TextField
        autoFocus
        secureTextEntry
        label={t`Passphrase`}
        error={errorCode === "wrong-passphrase" ? errorMessage : undefined}
        autoCapitalize="none"
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={submitPassphrase}
      />
    </Sheet>
  );
}
