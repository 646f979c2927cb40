import { createTimeSlicer } from "../async/time-slicer";
import { applyCorrections, type ImportCorrection } from "./cleanup/apply-corrections";
import { ImportError, wrapError } from "./import-errors";
import {
  assertFileSize,
  BYTES_PER_MEGABYTE,
  MAX_ARCHIVE_DEPTH,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_UNPACKED_MEGABYTES,
} from "./import-limits";
import type { ImportReaders } from "./import-readers";
import type { FileSource, ImportOutcome, ImportResult, ImportSource } from "./import-result";
import type { ZipArchive } from "./parsers/zip";
import { createFailure, type FileContent, readBytes, readText } from "./read-source";

export interface ImportOptions {
  readonly readers: ImportReaders;
  readonly corrections?: readonly ImportCorrection[];
  readonly signal?: AbortSignal;
}

/** Where a source lies: in the batch, at depth 0, or inside an archive. */
interface SourceScope extends ImportOptions {
  readonly siblings: readonly ImportSource[];
  readonly depth: number;
  /** Shared by a selected archive and all the archives inside it. */
  readonly totals: { entryCount: number; byteCount: number };
}

/** Directories, and the hidden files that operating systems and version control add. */
const SYSTEM_ENTRY_PATTERN =
  /\/$|(?:^|\/)(?:__MACOSX\/|\.git|\._|\.DS_Store$|\.nomedia$|Thumbs\.db$|desktop\.ini$)/i;
/** One extension, or a chord extension followed by ".txt". "Psalm 23.1" and "St.John" have none. */
const EXTENSION_PATTERN =
  /(?:\.(?:cho|chopro|chordpro|crd|pro))?\.(?:[a-z][a-z\d-]{1,8}|[A-Z][A-Z\d]{1,7})$/;

function splitPath(path: string): { directory: string; fileName: string } {
  const nameIndex = path.lastIndexOf("/") + 1;
  return { directory: path.slice(0, nameIndex), fileName: path.slice(nameIndex) };
}

async function readSource(source: ImportSource, scope: SourceScope): Promise<FileContent> {
  const { directory, fileName } = splitPath(source.name);
  const findSibling = (namePattern: RegExp): FileSource | undefined =>
    scope.siblings.find((sibling): sibling is FileSource => {
      const path = splitPath(sibling.name);
      const isBeside = sibling !== source && path.directory === directory;
      return isBeside && "readBytes" in sibling && namePattern.test(path.fileName);
    });
  const context = { readers: scope.readers, signal: scope.signal, findSibling };
  if ("text" in source) return readText(source.text, { ...context, fileStem: "" });
  assertFileSize(source.byteCount ?? 0);
  const bytes = await source.readBytes().catch((error: unknown) => {
    throw wrapError(error, scope.depth === 0 ? "unreadable-file" : "damaged-file");
  });
  assertFileSize(bytes.length);
  return readBytes(bytes, { ...context, fileStem: fileName.replace(EXTENSION_PATTERN, "") });
}

/** Checks the limits against the archive's directory, before anything is unpacked. */
function enterArchive(archive: ZipArchive, archiveName: string, scope: SourceScope): SourceScope {
  const { totals } = scope;
  const depth = scope.depth + 1;
  const entryCount = totals.entryCount + archive.length;
  const byteCount = archive.reduce((sum, entry) => sum + entry.byteCount, totals.byteCount);
  if (depth > MAX_ARCHIVE_DEPTH)
    throw new ImportError("archive-too-deep", `depth ${depth} exceeds ${MAX_ARCHIVE_DEPTH}`);
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT)
    throw new ImportError(
      "too-many-entries",
      `entryCount ${entryCount} exceeds ${MAX_ARCHIVE_ENTRY_COUNT}`,
    );
  if (byteCount > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new ImportError(
      "archive-too-large",
      `byteCount ${byteCount} exceeds ${MAX_UNPACKED_MEGABYTES} MB`,
    );
  Object.assign(totals, { entryCount, byteCount });
  const siblings = archive
    .filter(({ path }) => !SYSTEM_ENTRY_PATTERN.test(path))
    .map((entry) => ({
      name: `${archiveName}/${entry.path}`,
      byteCount: entry.byteCount,
      readBytes: () => entry.readBytes(),
    }));
  if (siblings.length === 0) throw new ImportError("empty-file", "archive has no files");
  return { ...scope, siblings, depth };
}

async function* importSource(
  source: ImportSource,
  scope: SourceScope,
): AsyncGenerator<ImportOutcome & { name: string }> {
  const { name } = source;
  try {
    const content = await readSource(source, scope);
    if ("outcomes" in content) {
      for (const outcome of content.outcomes) yield { ...outcome, name };
    } else {
      const archiveScope = enterArchive(content.archive, name, scope);
      for (const entry of archiveScope.siblings) yield* importSource(entry, archiveScope);
    }
  } catch (error) {
    yield { ...createFailure(error), name };
  }
}

/**
 * Yields one result for each song and each failed file of `sources`, in order. It never throws,
 * holds one unpacked entry at a time, and stops when `options.signal` is aborted.
 */
export async function* importBatch(
  sources: readonly ImportSource[],
  options: ImportOptions,
): AsyncGenerator<ImportResult> {
  const { corrections = [], signal } = options;
  const yieldIfDue = createTimeSlicer();
  for (const [sourceIndex, source] of sources.entries()) {
    if (signal?.aborted) return;
    const scope = {
      ...options,
      siblings: sources,
      depth: 0,
      totals: { entryCount: 0, byteCount: 0 },
    };
    for await (const outcome of importSource(source, scope)) {
      if (signal?.aborted) return;
      yield outcome.type === "draft"
        ? { ...outcome, sourceIndex, draft: applyCorrections(outcome.draft, corrections) }
        : { ...outcome, sourceIndex };
      await yieldIfDue();
      if (signal?.aborted) return;
    }
  }
}
