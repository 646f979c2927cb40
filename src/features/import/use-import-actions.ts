import { useMemo } from "react";
import { create } from "zustand";
import { deleteUnusedFiles, type ImportStorage } from "@/lib/import/file-repository";
import {
  deleteJobs,
  type ImportJob,
  type JobCategory,
  JOB_TABLES,
} from "@/lib/import/job-repository";
import type { SelectedSource } from "@/lib/import/queue-sources";
import type { DuplicateAction, ReviewedDraft } from "@/lib/import/save-drafts";
import { useMediaStore } from "@/lib/media/use-media-store";
import { invalidateTables, useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { keepUnsavedSources } from "./start-import";

interface ImportActions {
  /** Queues `sources`, then reads the whole queue, including what a restart interrupted. */
  readonly importSources: (sources: readonly SelectedSource[]) => void;
  /** Stops reading. The songs found so far stay. */
  readonly cancelImport: () => void;
  readonly saveDrafts: (category: JobCategory, action?: DuplicateAction) => void;
  readonly saveReviewedDraft: (review: ReviewedDraft) => Promise<void>;
  readonly clearJobs: (statuses: readonly ImportJob["status"][]) => void;
}

/** Work that continues when the Import screen closes. */
export const useImportActivity = create(() => ({ runCount: 0, isSaving: false }));

export function useIsImportBusy(): boolean {
  return useImportActivity(({ runCount, isSaving }) => runCount > 0 || isSaving);
}

let lastRun: Promise<void> = Promise.resolve();
let abortController = new AbortController();

const loadCommands = (): Promise<typeof import("@/lib/import/import-commands")> =>
  import("@/lib/import/import-commands");

/** Awaited before an activity ends, so that the screen never offers a step that is already done. */
function refreshJobs(): Promise<void> {
  return invalidateTables(JOB_TABLES);
}

/** Starts `run` after every earlier run has ended. */
function scheduleRun(run: () => Promise<void>): void {
  useImportActivity.setState(({ runCount }) => ({ runCount: runCount + 1 }));
  lastRun = lastRun
    .then(run)
    .then(refreshJobs)
    .catch(reportWriteFailure)
    .finally(() => useImportActivity.setState(({ runCount }) => ({ runCount: runCount - 1 })));
}

function createImportActions(storage: ImportStorage): ImportActions {
  const { database } = storage;
  const removeJobs = async (statuses: readonly ImportJob["status"][]): Promise<void> => {
    await database.write(JOB_TABLES, (transaction) => deleteJobs(transaction, statuses));
    await deleteUnusedFiles(storage);
  };
  return {
    importSources: (sources) => {
      const { signal } = abortController;
      // Files are listed and stored at once, even while an earlier run is still reading.
      const queueing = loadCommands()
        .then(({ queueSources }) => queueSources(storage, sources, signal))
        .then(keepUnsavedSources, () => keepUnsavedSources(sources));
      scheduleRun(async () => {
        await queueing;
        const { processQueue, deviceReaders } = await loadCommands();
        await processQueue({ ...storage, readers: deviceReaders, signal });
      });
    },
    cancelImport: () => {
      abortController.abort();
      abortController = new AbortController();
      removeJobs(["queued", "parsing"]).catch(reportWriteFailure);
    },
    saveDrafts: (category, action = "keep-both") => {
      useImportActivity.setState({ isSaving: true });
      loadCommands()
        .then(({ saveDrafts }) => saveDrafts(storage, category, action))
        .then(refreshJobs)
        .catch(reportWriteFailure)
        .finally(() => useImportActivity.setState({ isSaving: false }));
    },
    saveReviewedDraft: async (review) => {
      const { saveReviewedDraft, correctDrafts } = await loadCommands();
      const corrections = await saveReviewedDraft(database, review);
      Promise.all([correctDrafts(database, corrections), deleteUnusedFiles(storage)]).catch(
        reportWriteFailure,
      );
    },
    clearJobs: (statuses) => void removeJobs(statuses).catch(reportWriteFailure),
  };
}

export function useImportActions(): ImportActions {
  const database = useDatabase();
  const mediaStore = useMediaStore();
  return useMemo(() => createImportActions({ database, mediaStore }), [database, mediaStore]);
}
