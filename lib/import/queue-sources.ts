import { isSetFile } from "@worship/core/export/set-file";
import { ImportError } from "@worship/core/import/import-errors";
import { assertFileSize, BYTES_PER_MEGABYTE } from "@worship/core/import/import-limits";
import type { TextSource } from "@worship/core/import/import-result";
import { randomUUID } from "expo-crypto";
import type { PickedFile } from "../device/pick-files";
import type { MediaStore } from "../media/media-store";
import type { Database } from "../storage/database";
import {
  IMPORT_PHOTO_PREFIX,
  type ImportStorage,
  type NewFile,
  saveFiles,
} from "./file-repository";
import { type ImportJob, JOB_TABLES, saveJobs } from "./job-repository";

export type SelectedSource = PickedFile | TextSource;

interface QueueEntry {
  readonly job: ImportJob;
  readonly file: NewFile | null;
}

/** Extensions decide only storage and scheduling. The format is always detected from the content. */
const PHOTO_EXTENSION_PATTERN = /\.(?:jpe?g|png|webp)$/i;
const PDF_EXTENSION_PATTERN = /\.pdf$/i;

const MAX_TRANSACTION_BYTES = 4 * BYTES_PER_MEGABYTE;

/** Resolves with `mediaName`, or with null when no MediaStore is active or it refuses. */
async function storePhoto(
  mediaStore: MediaStore | null,
  mediaName: string,
  bytes: Uint8Array,
): Promise<string | null> {
  const isStored = await mediaStore?.put(mediaName, bytes).then(
    () => true,
    () => false,
  );
  return isStored ? mediaName : null;
}

async function readSource(
  source: SelectedSource,
  id: string,
  batchId: string,
  mediaStore: MediaStore | null,
): Promise<NewFile> {
  const file = { id, groupId: id, name: source.name, mediaName: null };
  if ("text" in source)
    return { ...file, kind: "text", bytes: new TextEncoder().encode(source.text) };
  assertFileSize(source.byteCount ?? 0);
  const bytes = await source.readBytes();
  assertFileSize(bytes.length);
  if (isSetFile(bytes)) return { ...file, kind: "set", bytes };
  const photoExtension = PHOTO_EXTENSION_PATTERN.exec(source.name)?.[0];
  if (photoExtension)
    return {
      ...file,
      kind: "photo",
      bytes,
      mediaName: await storePhoto(mediaStore, IMPORT_PHOTO_PREFIX + id + photoExtension, bytes),
    };
  // A file that may need recognition has its own group, so that it holds no other result back.
  return {
    ...file,
    kind: "file",
    bytes,
    groupId: PDF_EXTENSION_PATTERN.test(source.name) ? id : batchId,
  };
}

function saveEntries(database: Database, entries: readonly QueueEntry[]): Promise<void> {
  return database.write(JOB_TABLES, async (transaction) => {
    await saveJobs(
      transaction,
      entries.map(({ job }) => job),
    );
    await saveFiles(
      transaction,
      entries.flatMap(({ file }) => file ?? []),
    );
  });
}

/** A source that cannot be read gives a failed job. */
async function createEntry(
  source: SelectedSource,
  batchId: string,
  mediaStore: MediaStore | null,
): Promise<QueueEntry> {
  const id = randomUUID();
  const job = { id, fileId: id, fileName: source.name };
  try {
    const file = await readSource(source, id, batchId, mediaStore);
    return { job: { ...job, status: "queued", resultCount: 0 }, file };
  } catch (error) {
    const errorCode = error instanceof ImportError ? error.code : "unreadable-file";
    return { job: { ...job, status: "failed", error: errorCode }, file: null };
  }
}

/**
 * Stores a copy of each source with a queued job, so that the import survives a restart. When a
 * write fails, it stops and returns the sources that are not stored.
 */
export async function queueSources(
  { database, mediaStore }: ImportStorage,
  sources: readonly SelectedSource[],
  signal: AbortSignal,
): Promise<SelectedSource[]> {
  const batchId = randomUUID();
  const entries: QueueEntry[] = [];
  let storedCount = 0;
  for (const [index, source] of sources.entries()) {
    entries.push(await createEntry(source, batchId, mediaStore));
    if (signal.aborted) break;
    const byteCount = entries.reduce((sum, { file }) => sum + (file?.bytes.length ?? 0), 0);
    if (byteCount <= MAX_TRANSACTION_BYTES && index < sources.length - 1) continue;
    try {
      await saveEntries(database, entries.splice(0));
    } catch {
      return sources.slice(storedCount);
    }
    storedCount = index + 1;
  }
  return [];
}
