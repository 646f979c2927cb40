import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { BackUpCard } from "./BackUpCard";
import { BackupOptionsCard } from "./BackupOptionsCard";
import { RestoreCard } from "./RestoreCard";
import { RestoreSheet } from "./RestoreSheet";
import { useRestoreFile } from "./use-restore-file";

export function BackupScreen(): ReactNode {
  const { t } = useLingui();
  const file = useRestoreFile((state) => state.file);
  return (
    <Screen>
      <AppBar title={t`Backup and restore`} />
      <ScrollContent>
        <BackUpCard />
        <Section title={t`Where backups go`}>
          <BackupOptionsCard />
        </Section>
        <Section title={t`Restore`}>
          <RestoreCard />
        </Section>
      </ScrollContent>
      {file && (
        <RestoreSheet
          key={file.name}
          file={file}
          onClose={() => useRestoreFile.setState({ file: null })}
        />
      )}
    </Screen>
  );
}
