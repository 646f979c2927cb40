import { useLingui } from "@lingui/react/macro";
import { useMutation, useQuery } from "@tanstack/react-query";
import { listBackupFileNames, parseBackupFileDate } from "@worship/core/backup/backup-files";
import { lightFormat } from "date-fns/lightFormat";
import type { ReactNode } from "react";
import { type PickedFile, pickFiles } from "@/lib/device/pick-files";
import { formatDate } from "@/lib/i18n/format-date";
import type { MediaStoreProvider } from "@/lib/media/media-store";
import { useMediaStoreProvider } from "@/lib/media/use-media-store";
import { Button } from "@/src/components/controls/Button";
import { RowCard } from "@/src/components/layout/RowCard";
import { ListRow } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { useBackupSettings } from "./use-backup-settings";
import { useRestoreFile } from "./use-restore-file";

export const STORED_BACKUPS_KEY = "stored-backups";
const MAX_LISTED_BACKUPS = 20;

async function listStoredBackups(provider: MediaStoreProvider | null): Promise<PickedFile[]> {
  if (!provider || !(await provider.hasAccess())) return [];
  const { store } = provider;
  return listBackupFileNames(await store.list())
    .slice(0, MAX_LISTED_BACKUPS)
    .map((name) => ({
      name,
      byteCount: null,
      readBytes: async () => (await store.get(name)) ?? new Uint8Array(),
    }));
}

export function RestoreCard(): ReactNode {
  const { t, i18n } = useLingui();
  const provider = useMediaStoreProvider();
  const lastBackupAt = useBackupSettings((settings) => settings.lastBackupAt);
  const storedBackups = useQuery({
    queryKey: [STORED_BACKUPS_KEY, provider?.id, lastBackupAt],
    queryFn: () => listStoredBackups(provider),
    gcTime: 0,
  });
  const filePicker = useMutation({
    mutationFn: () => pickFiles({ multiple: false }),
    onSuccess: ([file = null]) => useRestoreFile.setState({ file }),
  });
  return (
    <>
      {filePicker.isError && (
        <Notice tone="error" message={t`The file picker could not be opened. Try again.`} />
      )}
      <RowCard>
        <ListRow
          icon="folder-open-outline"
          title={t`Choose a backup file`}
          onPress={() => filePicker.mutate()}
        />
        {storedBackups.data?.map((file) => {
          const date = parseBackupFileDate(file.name);
          return (
            <ListRow
              key={file.name}
              testID="stored-backup"
              icon="history"
              title={date ? `${formatDate(i18n, date)}, ${lightFormat(date, "HH:mm")}` : file.name}
              onPress={() => useRestoreFile.setState({ file })}
            />
          );
        })}
      </RowCard>
      {storedBackups.isError && (
        <Notice tone="error" message={t`The backups in your folder could not be listed.`}>
          <Button
            variant="outlined"
            label={t`Try again`}
            onPress={() => void storedBackups.refetch()}
          />
        </Notice>
      )}
    </>
  );
}
