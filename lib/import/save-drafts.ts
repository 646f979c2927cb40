import {
  applyCorrections,
  deriveCorrections,
  type ImportCorrection,
} from "@worship/core/import/corrections";
import { isCleanDraft } from "@worship/core/import/song-draft";
import type { Song, SongFields } from "@worship/core/songs/song";
import { parseCommaList } from "@worship/core/text/comma-list";
import { createSong } from "../songs/create-song";
import { getSongs, saveSongs } from "../songs/song-repository";
import type { Database, Transaction } from "../storage/database";
import { saveCorrections } from "./correction-repository";
import { deleteUnusedFiles, type ImportStorage } from "./file-repository";
import {
  getProposedFields,
  getReviewJobs,
  type JobCategory,
  JOB_TABLES,
  listJobIds,
  type ReviewJob,
  saveJobs,
} from "./job-repository";
import { splitIntoPages } from "../storage/split-into-pages";

export type DuplicateAction = "skip" | "replace" | "keep-both";

/** A replacement keeps the song's id, so it stays in its setlists, and keeps the user's filing. */
function replaceSong(song: Song, fields: SongFields): Song {
  return {
    ...song,
    ...fields,
    hymnNumber: fields.hymnNumber ?? song.hymnNumber,
    tags: parseCommaList([...song.tags, ...fields.tags].join()),
    updatedAt: new Date().toISOString(),
  };
}

async function saveReviewJobs(
  transaction: Transaction,
  jobs: readonly ReviewJob[],
  action: DuplicateAction,
): Promise<void> {
  const originalIds =
    action === "keep-both" ? [] : jobs.flatMap(({ duplicateSongId }) => duplicateSongId ?? []);
  const originals = new Map(
    (await getSongs(transaction, originalIds)).map((song) => [song.id, song]),
  );
  const songs: Song[] = [];
  const savedJobs = jobs.map(({ draft, ...job }) => {
    const fields = getProposedFields(draft);
    const original = originals.get(job.duplicateSongId ?? "");
    const isSkipped = action === "skip" && job.category === "duplicate";
    const song = original
      ? replaceSong(original, fields)
      : { ...createSong(fields, "import"), id: job.id };
    if (!isSkipped) songs.push(song);
    const draftSongId = isSkipped ? job.duplicateSongId : song.id;
    return {
      ...job,
      status: "saved" as const,
      title: fields.title,
      key: fields.key,
      draftSongId,
      isSkipped,
    };
  });
  await saveSongs(transaction, songs);
  await saveJobs(transaction, savedJobs);
  await transaction.run(
    "DELETE FROM importDrafts WHERE jobId IN (SELECT value FROM json_each(?))",
    [JSON.stringify(jobs.map(({ id }) => id))],
  );
}

/** Saves every draft of `category`, a page at a time. `action` applies to duplicates. */
export async function saveDrafts(
  storage: ImportStorage,
  category: JobCategory,
  action: DuplicateAction,
): Promise<void> {
  const { database } = storage;
  const pages = splitIntoPages(await listJobIds(database, [category]));
  try {
    for (const jobIds of pages)
      await database.write(JOB_TABLES, async (transaction) =>
        saveReviewJobs(transaction, await getReviewJobs(transaction, jobIds), action),
      );
  } finally {
    // One notification for all pages, because each makes the library rebuild its search index.
    await database.write(["songs"], async () => undefined);
  }
  await deleteUnusedFiles(storage);
}

export interface ReviewedDraft {
  readonly jobId: string;
  /** The fields before the user's typing: the draft's, or their Preeti conversion. */
  readonly shownFields: SongFields;
  readonly savedFields: SongFields;
  readonly action: DuplicateAction;
}

/** Saves one edited draft, and returns the corrections that were learned from the edit. */
export async function saveReviewedDraft(
  database: Database,
  { jobId, shownFields, savedFields, action }: ReviewedDraft,
): Promise<ImportCorrection[]> {
  const corrections = deriveCorrections(shownFields, savedFields);
  await database.write([...JOB_TABLES, "songs", "importCorrections"], async (transaction) => {
    const jobs = await getReviewJobs(transaction, [jobId]);
    await saveReviewJobs(
      transaction,
      jobs.map((job) => ({
        ...job,
        draft: { ...job.draft, fields: savedFields, preetiFields: null },
      })),
      action,
    );
    await saveCorrections(transaction, corrections);
  });
  return corrections;
}

/** Applies newly learned `corrections` to the drafts that are still under review. */
export async function correctDrafts(
  database: Database,
  corrections: readonly ImportCorrection[],
): Promise<void> {
  if (corrections.length === 0) return;
  for (const jobIds of splitIntoPages(
    await listJobIds(database, ["clean", "check", "duplicate"]),
  )) {
    await database.write(JOB_TABLES, async (transaction) => {
      const correctedJobs = (await getReviewJobs(transaction, jobIds)).flatMap((job) => {
        const draft = applyCorrections(job.draft, corrections);
        if (draft.changes.length === job.draft.changes.length) return [];
        return {
          ...job,
          draft,
          title: getProposedFields(draft).title,
          needsCheck: !isCleanDraft(draft),
          isIdentical: false,
        };
      });
      await saveJobs(transaction, correctedJobs);
    });
  }
}
