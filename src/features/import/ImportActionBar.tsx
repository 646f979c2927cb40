import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import type { JobCounts } from "@/lib/import/job-repository";
import { Button } from "@/src/components/controls/Button";
import { ActivityRow } from "@/src/components/states/ActivityRow";
import { FieldRow } from "@/src/components/forms/FieldRow";
import { Text } from "@/src/components/text/Text";
import { DuplicatesSheet } from "./DuplicatesSheet";
import { useImportActions, useImportActivity } from "./use-import-actions";

/** The next step of the import: read, save the clean drafts, settle the rest, finish. */
export function ImportActionBar({ counts }: { counts: JobCounts }): ReactNode {
  const { t } = useLingui();
  const { importSources, cancelImport, saveDrafts, clearJobs } = useImportActions();
  const { runCount, isSaving } = useImportActivity();
  const [isDuplicatesSheetOpen, setIsDuplicatesSheetOpen] = useState(false);
  const { pending: fileCount, check: draftCount } = counts;

  if (fileCount > 0 && runCount > 0) {
    return (
      <ActivityRow
        message={t`${plural(fileCount, { one: "Reading # file…", other: "Reading # files…" })}`}
      >
        <Button variant="outlined" label={t`Cancel`} onPress={cancelImport} />
      </ActivityRow>
    );
  }
  if (fileCount > 0) {
    return (
      <>
        <Text variant="supporting">{t`The import stopped before it finished. Nothing was lost.`}</Text>
        <FieldRow>
          <Button variant="outlined" label={t`Cancel`} onPress={cancelImport} />
          <Button label={t`Continue`} onPress={() => importSources([])} />
        </FieldRow>
      </>
    );
  }
  if (isSaving) return <ActivityRow message={t`Saving songs…`} />;
  if (counts.clean > 0)
    return <Button label={t`Save all clean drafts`} onPress={() => saveDrafts("clean")} />;
  if (draftCount + counts.duplicate > 0) {
    return (
      <>
        {counts.duplicate > 0 && (
          <Button label={t`Decide on duplicates`} onPress={() => setIsDuplicatesSheetOpen(true)} />
        )}
        {draftCount > 0 && (
          <Button
            variant="tonal"
            label={t`${plural(draftCount, { one: "Save # draft without checking", other: "Save # drafts without checking" })}`}
            onPress={() => saveDrafts("check")}
          />
        )}
        {isDuplicatesSheetOpen && (
          <DuplicatesSheet
            duplicateCount={counts.duplicate}
            onSelect={(action) => saveDrafts("duplicate", action)}
            onClose={() => setIsDuplicatesSheetOpen(false)}
          />
        )}
      </>
    );
  }
  const openLibrary = (): void => {
    clearJobs(["saved"]);
    router.dismissTo("/");
  };
  return <Button label={t`Open the Library`} onPress={openLibrary} />;
}
