import { useLingui } from "@lingui/react/macro";
import { formatDate } from "@/lib/i18n/format-date";
import { useBackupSettings } from "./use-backup-settings";

export function useLastBackupText(): string {
  const { t, i18n } = useLingui();
  const lastBackupAt = useBackupSettings((settings) => settings.lastBackupAt);
  if (!lastBackupAt) return t`No backup yet`;
  const date = formatDate(i18n, new Date(lastBackupAt));
  return t`Last backup: ${date}`;
}
