import { useLingui } from "@lingui/react/macro";
import { createSongFormValues } from "@worship/core/songs/song-form";
import { type ReactNode, useEffect, useState } from "react";
import { getProposedFields, getReviewJobs, type ReviewJob } from "@/lib/import/job-repository";
import type { DuplicateAction } from "@/lib/import/save-drafts";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { Screen } from "@/src/components/layout/Screen";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { SongForm } from "@/src/components/songs/SongForm";
import { RecordView } from "@/src/components/states/RecordView";
import { DraftNotes } from "./DraftNotes";
import { DraftSource } from "./DraftSource";
import { DuplicateNotice } from "./DuplicateNotice";
import { PreetiNotice } from "./PreetiNotice";
import { useImportActions } from "./use-import-actions";

function ReviewForm({ job }: { job: ReviewJob }): ReactNode {
  const { t } = useLingui();
  const { saveReviewedDraft } = useImportActions();
  const deleteRow = useUndoableDelete();
  const isWide = useIsWide();
  const { fields, preetiFields } = job.draft;
  const [shownFields, setShownFields] = useState(getProposedFields(job.draft));
  const [action, setAction] = useState<DuplicateAction>("keep-both");
  const [isDiscarded, setIsDiscarded] = useState(false);
  const source = <DraftSource job={job} />;
  const discardDraft = (): void =>
    deleteRow({
      table: "importJobs",
      id: job.id,
      message: t`Draft discarded`,
      onDeleted: () => setIsDiscarded(true),
    });
  useEffect(() => {
    if (isDiscarded) navigateBack();
  }, [isDiscarded]);

  return (
    <SongForm
      title={t`Review song`}
      initialFields={getProposedFields(job.draft)}
      allowsLeaving={isDiscarded}
      aside={isWide && source}
      renderHeader={(form) => (
        <>
          {job.category === "duplicate" && job.duplicateSongId && (
            <DuplicateNotice songId={job.duplicateSongId} action={action} onChange={setAction} />
          )}
          {preetiFields && (
            <PreetiNotice
              convertedFields={preetiFields}
              isConverted={shownFields === preetiFields}
              onToggle={() => {
                const nextFields = shownFields === preetiFields ? fields : preetiFields;
                setShownFields(nextFields);
                form.reset(createSongFormValues(nextFields), { keepDefaultValues: true });
              }}
            />
          )}
          {shownFields === fields && <DraftNotes draft={job.draft} />}
          {!isWide && source}
        </>
      )}
      onSave={(savedFields) =>
        saveReviewedDraft({ jobId: job.id, shownFields, savedFields, action })
      }
      onSaved={navigateBack}
    >
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t`Discard draft`}
        onPress={discardDraft}
      />
    </SongForm>
  );
}

export function ReviewScreen({ jobId }: { jobId: string }): ReactNode {
  const { t } = useLingui();
  // The job is read once, so that the form stays up while its own save removes the draft.
  const jobQuery = useDatabaseQuery({
    queryKey: ["import-job", jobId],
    tables: [],
    gcTime: 0,
    load: async (database) => (await getReviewJobs(database, [jobId]))[0] ?? null,
  });
  return (
    <Screen>
      <RecordView query={jobQuery} missingTitle={t`Draft not found`}>
        {(job) => <ReviewForm job={job} />}
      </RecordView>
    </Screen>
  );
}
