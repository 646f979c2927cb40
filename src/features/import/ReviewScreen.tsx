import { useLingui } from "@lingui/react/macro";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { useDatabase } from "@/lib/storage/use-database";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { Screen } from "@/src/components/layout/Screen";
import { SongForm } from "@/src/components/songs/SongForm";
import { saveImportJobs, useImportJobs } from "./use-import-jobs";

export function ReviewScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const draft = useImportJobs(({ jobs }) => jobs.find(({ id }) => id === jobId)?.draft);
  if (!draft) return <Redirect href="/import" />;
  return (
    <Screen>
      <SongForm
        title={t`Review song`}
        initialFields={draft.fields}
        onSave={(fields) => saveImportJobs(database, new Map([[jobId, fields]]))}
        onSaved={navigateBack}
      />
    </Screen>
  );
}
