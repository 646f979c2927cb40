import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import type { Database } from "@/lib/storage/database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { runBackup } from "./run-backup";

/** Shares a backup of a database that the app could not open for normal use. */
export function ExportDataButton({ database }: { database: Database }): ReactNode {
  const { t } = useLingui();
  const dataExport = useMutation({
    mutationFn: () => runBackup(database, { store: null, passphrase: null }),
    onError: reportWriteFailure,
  });
  return (
    <Button
      variant="tonal"
      icon="export-variant"
      label={t`Export my data`}
      isBusy={dataExport.isPending}
      onPress={() => dataExport.mutate()}
    />
  );
}
