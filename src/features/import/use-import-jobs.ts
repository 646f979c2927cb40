import { ImportError, type ImportErrorCode } from "@worship/core/import/import-error";
import type { SongDraft } from "@worship/core/import/import-songs";
import type { SongFields } from "@worship/core/songs/song";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createSong } from "@/lib/songs/create-song";
import { saveSongs } from "@/lib/songs/song-repository";
import type { Database } from "@/lib/storage/database";

export interface ImportJob {
  readonly id: string;
  readonly fileName: string;
  readonly status: "queued" | "parsing" | "review" | "saved" | "failed";
  readonly error?: ImportErrorCode;
  readonly draft?: SongDraft;
}

export interface ImportSource {
  readonly fileName: string;
  readonly readDrafts: () => Promise<SongDraft[]>;
}

export const useImportJobs = create<{ jobs: readonly ImportJob[] }>(() => ({ jobs: [] }));

function replaceJob(jobId: string, replacements: readonly ImportJob[]): void {
  useImportJobs.setState(({ jobs }) => ({
    jobs: jobs.flatMap((job) => (job.id === jobId ? replacements : job)),
  }));
}

/** Reads `sources` one at a time. Each song becomes its own job, and a failure affects only its source. */
export async function runImport(sources: readonly ImportSource[]): Promise<void> {
  const queuedJobs = sources.map(({ fileName }): ImportJob => ({
    id: randomUUID(),
    fileName,
    status: "queued",
  }));
  useImportJobs.setState(({ jobs }) => ({
    jobs: [
      ...queuedJobs,
      ...jobs.filter(({ status }) => status !== "saved" && status !== "failed"),
    ],
  }));
  for (const [index, job] of queuedJobs.entries()) {
    replaceJob(job.id, [{ ...job, status: "parsing" }]);
    try {
      const drafts = await sources[index]!.readDrafts();
      replaceJob(
        job.id,
        drafts.map((draft) => ({ ...job, id: randomUUID(), status: "review", draft })),
      );
    } catch (error) {
      replaceJob(job.id, [
        {
          ...job,
          status: "failed",
          error: error instanceof ImportError ? error.code : "unreadable-file",
        },
      ]);
    }
  }
}

/** Saves one song per job in a single transaction. A song takes its job's id, so a repeat adds nothing. */
export async function saveImportJobs(
  database: Database,
  fieldsByJobId: ReadonlyMap<string, SongFields>,
): Promise<void> {
  const songs = [...fieldsByJobId].map(([id, fields]) => ({ ...createSong(fields, "import"), id }));
  await database.write(["songs"], (transaction) => saveSongs(transaction, songs));
  useImportJobs.setState(({ jobs }) => ({
    jobs: jobs.map((job) => {
      const fields = fieldsByJobId.get(job.id);
      return fields ? { ...job, status: "saved", draft: { fields, warnings: [] } } : job;
    }),
  }));
}
