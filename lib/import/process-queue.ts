import { parseSetFile, type SetFile, SetFileError } from "@worship/core/export/set-file";
import { importBatch } from "@worship/core/import/import-batch";
import { ImportError } from "@worship/core/import/import-errors";
import type { ImportReaders } from "@worship/core/import/import-readers";
import type { ImportResult, ImportSource } from "@worship/core/import/import-result";
import { isCleanDraft, type SongDraft } from "@worship/core/import/song-draft";
import { randomUUID } from "expo-crypto";
import type { SqlReader, Transaction } from "../storage/database";
import { listCorrections } from "./correction-repository";
import { type DuplicateFinder, loadDuplicateFinder } from "./duplicate-finder";
import {
  deleteUnusedFiles,
  type ImportFile,
  type ImportStorage,
  readStoredFile,
} from "./file-repository";
import { getProposedFields, type ImportJob, JOB_TABLES, saveJobs } from "./job-repository";
import { mergeSetFile, SET_FILE_TABLES } from "./merge-set-file";
import { PAGE_SIZE } from "../storage/split-into-pages";

interface PendingFile extends ImportFile {
  /** Null once all of the file's results are stored. */
  readonly resultCount: number | null;
}

interface QueueContext extends ImportStorage {
  readonly readers: ImportReaders;
  readonly signal: AbortSignal;
}

type NewJob = ImportJob & { readonly draft?: SongDraft };

const FLUSH_INTERVAL_MS = 500;

/** Files with a group of their own come last, since recognition makes them slow. */
function listNextGroup(reader: SqlReader): Promise<PendingFile[]> {
  return reader.query(`
    SELECT id, groupId, name, kind, resultCount FROM importFiles LEFT JOIN importJobs USING (id)
    WHERE groupId = (SELECT groupId FROM importFiles JOIN importJobs USING (id) ORDER BY groupId = id, importFiles.rowid)
    ORDER BY importFiles.rowid`);
}

async function readFileBytes(
  storage: ImportStorage,
  { id, kind }: ImportFile,
): Promise<Uint8Array> {
  const bytes = await readStoredFile(storage, id, kind);
  if (!bytes) throw new ImportError("unreadable-file", `the stored copy of file ${id} is missing`);
  return bytes;
}

async function readFileText(storage: ImportStorage, file: ImportFile): Promise<string> {
  return new TextDecoder().decode(await readFileBytes(storage, file));
}

async function createSource(storage: ImportStorage, file: ImportFile): Promise<ImportSource> {
  return file.kind === "text"
    ? { name: file.name, text: await readFileText(storage, file) }
    : { name: file.name, readBytes: () => readFileBytes(storage, file) };
}

async function createJobs(
  result: ImportResult,
  fileId: string,
  findDuplicate: DuplicateFinder,
): Promise<NewJob[]> {
  if (result.type === "companion") return [];
  const job = { id: randomUUID(), fileId, fileName: result.name };
  if (result.type === "failure")
    return [{ ...job, status: "failed", error: result.code, errorDetail: result.detail }];
  const { draft } = result;
  const fields = getProposedFields(draft);
  const duplicate = await findDuplicate({ ...fields, id: job.id }, fileId);
  return [
    {
      ...job,
      status: "review",
      draft,
      title: fields.title,
      key: fields.key,
      isPreeti: draft.preetiFields !== null,
      needsCheck: !isCleanDraft(draft),
      duplicateSongId: duplicate?.song.id,
      isIdentical: duplicate?.isIdentical,
    },
  ];
}

/** Records that the files before `fileIndex` are done, and how far the one at that index has come. */
async function saveProgress(
  transaction: Transaction,
  files: readonly ImportFile[],
  fileIndex: number,
  resultCount: number,
): Promise<void> {
  const finishedIds = files.slice(0, fileIndex).map(({ id }) => id);
  await transaction.run("DELETE FROM importJobs WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(finishedIds),
  ]);
  await transaction.run(
    "UPDATE importJobs SET status = 'parsing', resultCount = max(resultCount, ?) WHERE id = ?",
    [resultCount, files[fileIndex]?.id ?? null],
  );
}

async function importSongFiles(
  context: QueueContext,
  files: readonly PendingFile[],
  findDuplicate: DuplicateFinder,
): Promise<void> {
  const { database, readers, signal } = context;
  const sources = await Promise.all(files.map((file) => createSource(context, file)));
  const corrections = await listCorrections(database);
  const jobs: NewJob[] = [];
  let fileIndex = 0;
  let resultCount = 0;
  let flushedAtMs = 0;
  // Jobs and progress commit together, so a restart neither repeats nor loses a song.
  const flushJobs = async (): Promise<void> => {
    await database.write(JOB_TABLES, async (transaction) => {
      await saveJobs(transaction, jobs.splice(0));
      await saveProgress(transaction, files, fileIndex, resultCount);
    });
    flushedAtMs = Date.now();
  };

  await flushJobs();
  for await (const result of importBatch(sources, { readers, corrections, signal })) {
    if (signal.aborted) return;
    resultCount = result.sourceIndex === fileIndex ? resultCount + 1 : 1;
    fileIndex = result.sourceIndex;
    const file = files[fileIndex]!;
    if (resultCount > (file.resultCount ?? Infinity))
      jobs.push(...(await createJobs(result, file.id, findDuplicate)));
    if (jobs.length >= PAGE_SIZE || Date.now() - flushedAtMs > FLUSH_INTERVAL_MS) await flushJobs();
  }
  if (signal.aborted) return;
  fileIndex = files.length;
  await flushJobs();
}

async function createSetJobs(
  transaction: Transaction,
  file: ImportFile,
  setFile: SetFile,
): Promise<ImportJob[]> {
  const { setlist, items, songs } = setFile;
  const keptIds = await mergeSetFile(transaction, setFile);
  const details = [
    {
      title: setlist.name,
      setlistId: setlist.id,
      isSkipped: [setlist, ...items].some(({ id }) => keptIds.has(id)),
    },
    ...songs.map(({ id, title, key }) => ({
      title,
      key,
      draftSongId: id,
      isSkipped: keptIds.has(id),
    })),
  ];
  return details.map((detail) => ({
    ...detail,
    id: randomUUID(),
    fileId: file.id,
    fileName: file.name,
    status: "saved",
  }));
}

async function importSetFile(storage: ImportStorage, file: ImportFile): Promise<void> {
  const text = await readFileText(storage, file);
  await storage.database.write([...JOB_TABLES, ...SET_FILE_TABLES], async (transaction) => {
    try {
      await saveJobs(transaction, await createSetJobs(transaction, file, parseSetFile(text)));
    } catch (error) {
      if (!(error instanceof SetFileError)) throw error;
      await saveJobs(transaction, [
        {
          id: randomUUID(),
          fileId: file.id,
          fileName: file.name,
          status: "failed",
          error: error.code,
        },
      ]);
    }
    await saveProgress(transaction, [file], 1, 0);
  });
}

/** Reads every queued file into jobs, from where an earlier run stopped. Runs must not overlap. */
export async function processQueue(context: QueueContext): Promise<void> {
  let findDuplicate: DuplicateFinder | undefined;
  while (!context.signal.aborted) {
    const files = await listNextGroup(context.database);
    if (!files[0]) break;
    if (files[0].kind === "set") {
      await importSetFile(context, files[0]);
    } else {
      findDuplicate ??= await loadDuplicateFinder(context.database);
      await importSongFiles(context, files, findDuplicate);
    }
    await deleteUnusedFiles(context);
  }
}
