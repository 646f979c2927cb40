import type { SetFileErrorCode } from "@worship/core/export/set-file";
import type { ImportErrorCode } from "@worship/core/import/import-errors";
import type { SongDraft } from "@worship/core/import/song-draft";
import type { SongFields } from "@worship/core/songs/song";
import { type TableDefinition, upsertRows } from "../storage/bulk-rows";
import type { SqlReader, Transaction } from "../storage/database";

export type JobErrorCode = ImportErrorCode | SetFileErrorCode;

/** SQLite returns a stored boolean as 0 or 1. */
type Flag = boolean | number | null;

export interface ImportJob {
  readonly id: string;
  readonly fileId: string;
  readonly fileName: string;
  readonly status: "queued" | "parsing" | "review" | "saved" | "failed";
  readonly error?: JobErrorCode | null;
  readonly errorDetail?: string | null;
  /** The song that the draft became, or that it was skipped for. */
  readonly draftSongId?: string | null;
  /** Set for the service of a set file. */
  readonly setlistId?: string | null;
  readonly title?: string | null;
  readonly key?: string | null;
  readonly needsCheck?: Flag;
  readonly isPreeti?: Flag;
  /** A library song, or a job under review, whose song will take the job's id. */
  readonly duplicateSongId?: string | null;
  readonly isIdentical?: Flag;
  /** Whether the library's own version was kept. */
  readonly isSkipped?: Flag;
  /** How many results of a parsing file are stored, which a resumed import skips. */
  readonly resultCount?: number | null;
}

/** In list order. */
const JOB_CATEGORIES = [
  "pending",
  "service",
  "failed",
  "check",
  "duplicate",
  "clean",
  "saved",
  "skipped",
] as const;
export type JobCategory = (typeof JOB_CATEGORIES)[number];
export type JobCounts = Readonly<Record<JobCategory, number>>;

export interface ListedJob extends ImportJob {
  readonly category: JobCategory;
}

export interface ReviewJob extends ListedJob {
  readonly draft: SongDraft;
}

export const JOB_TABLES = ["importJobs", "importDrafts", "importFiles"];

const JOBS_TABLE: TableDefinition<ImportJob> = {
  name: "importJobs",
  primaryKey: ["id"],
  // oxfmt-ignore
  columns: [
    "id", "fileId", "fileName", "status", "error", "errorDetail", "draftSongId", "setlistId", "title",
    "key", "needsCheck", "isPreeti", "duplicateSongId", "isIdentical", "isSkipped", "resultCount",
  ],
};

const DRAFTS_TABLE: TableDefinition<{ jobId: string; draft: SongDraft }> = {
  name: "importDrafts",
  primaryKey: ["jobId"],
  columns: ["jobId", "draft"],
};

/** A draft stops being a duplicate when its original is deleted or discarded. */
const SELECT_JOBS = `
  SELECT job.*, job.rowid AS position, CASE
    WHEN status IN ('queued', 'parsing') THEN 'pending'
    WHEN status = 'failed' THEN 'failed'
    WHEN setlistId IS NOT NULL THEN 'service'
    WHEN status = 'saved' THEN iif(isSkipped, 'skipped', 'saved')
    WHEN EXISTS (SELECT 1 FROM songs WHERE id = job.duplicateSongId)
      OR EXISTS (SELECT 1 FROM importDrafts WHERE jobId = job.duplicateSongId) THEN 'duplicate'
    ELSE iif(needsCheck, 'check', 'clean')
  END AS category FROM importJobs AS job`;

/** Returns the fields that saving `draft` stores. Unconverted Preeti text would be unreadable. */
export function getProposedFields(draft: SongDraft): SongFields {
  return draft.preetiFields ?? draft.fields;
}

/** Inserts or replaces `jobs`, with the draft of each that has one. */
export async function saveJobs(
  transaction: Transaction,
  jobs: readonly (ImportJob & { draft?: SongDraft })[],
): Promise<void> {
  await upsertRows(
    transaction,
    JOBS_TABLE,
    jobs.map((job) => ({ ...job, draft: undefined })),
  );
  await upsertRows(
    transaction,
    DRAFTS_TABLE,
    jobs.flatMap(({ id, draft }) => (draft ? { jobId: id, draft } : [])),
  );
}

export async function countJobs(reader: SqlReader): Promise<JobCounts> {
  const rows = await reader.query<{ category: JobCategory; jobCount: number }>(
    `SELECT category, count(*) AS jobCount FROM (${SELECT_JOBS}) GROUP BY category`,
  );
  const getCount = (category: JobCategory): number =>
    rows.find((row) => row.category === category)?.jobCount ?? 0;
  return Object.fromEntries(
    JOB_CATEGORIES.map((category) => [category, getCount(category)]),
  ) as JobCounts;
}

/** Returns the first `limit` jobs of `category`, or of all categories for null. */
export function listJobs(
  reader: SqlReader,
  category: JobCategory | null,
  limit: number,
): Promise<ListedJob[]> {
  return reader.query(
    `SELECT * FROM (${SELECT_JOBS}) WHERE ? IS NULL OR category = ? ORDER BY instr(?, category), position LIMIT ?`,
    [category, category, JOB_CATEGORIES.join(), limit],
  );
}

export async function listJobIds(
  reader: SqlReader,
  categories: readonly JobCategory[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM (${SELECT_JOBS}) WHERE instr(?, category) ORDER BY position`,
    [categories.join()],
  );
  return rows.map(({ id }) => id);
}

/** Returns those of `jobIds` that are still under review. */
export async function getReviewJobs(
  reader: SqlReader,
  jobIds: readonly string[],
): Promise<ReviewJob[]> {
  const rows = await reader.query<ListedJob & { draft: string }>(
    `SELECT * FROM (${SELECT_JOBS}) JOIN importDrafts ON jobId = id WHERE id IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [JSON.stringify(jobIds)],
  );
  return rows.map((row) => ({ ...row, draft: JSON.parse(row.draft) as SongDraft }));
}

export function deleteJobs(
  transaction: Transaction,
  statuses: readonly ImportJob["status"][],
): Promise<void> {
  return transaction.run("DELETE FROM importJobs WHERE instr(?, status)", [statuses.join()]);
}
