import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { useLastBackupText } from "./use-last-backup-text";

export function DataSettings(): ReactNode {
  const { t } = useLingui();
  const lastBackupText = useLastBackupText();
  return (
    <RowSection title={t`Your data`}>
      <LinkRow
        icon="backup-restore"
        title={t`Backup and restore`}
        subtitle={lastBackupText}
        href="/settings/backup"
      />
      <LinkRow
        icon="history"
        title={t`Song usage`}
        subtitle={t`For licence reports`}
        href="/settings/usage"
      />
      <LinkRow icon="trash-can-outline" title={t`Delete my data`} href="/settings/delete-data" />
    </RowSection>
  );
}
