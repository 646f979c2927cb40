import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { ValidatedBackup } from "@worship/core/backup/remove-invalid-records";
import { useEffect } from "react";
import type { PickedFile } from "@/lib/device/pick-files";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";

/** Opens `file` without a passphrase at once. Call `mutate` to try again with one. */
export function useOpenBackup(
  file: PickedFile,
): UseMutationResult<ValidatedBackup, Error, string | null> {
  const opening = useMutation({
    gcTime: 0,
    mutationFn: async (passphrase: string | null) =>
      (await import("@/lib/backup/backup-commands")).readBackupFile(file, passphrase),
  });
  const { mutate: openBackup } = opening;
  useEffect(() => openBackup(null), [openBackup, file]);
  return opening;
}

/** The mutation resolves with the number of songs that were kept as a copy, tagged `copyTag`. */
export function useRestoreBackup({
  includesSettings,
  copyTag,
}: {
  includesSettings: boolean;
  copyTag: string;
}): UseMutationResult<number, Error, ValidatedBackup> {
  const database = useDatabase();
  return useMutation({
    gcTime: 0,
    scope: { id: "backup" },
    mutationFn: async (backup) => {
      const { restoreBackupTables, restoreBackupSettings } =
        await import("@/lib/backup/backup-commands");
      const copyCount = await restoreBackupTables(database, backup, copyTag);
      if (includesSettings) await restoreBackupSettings(backup.settings).catch(reportWriteFailure);
      return copyCount;
    },
  });
}
