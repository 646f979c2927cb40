import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../tools";

/** Files of one commit of a GitHub repository. Each manifest in `sources/` has this shape. */
export interface PinnedSource {
  /** The source's directory in the mirror and in the cache. */
  readonly name: string;
  readonly repository: string;
  readonly commit: string;
  readonly sha256ByPath: Readonly<Record<string, string>>;
}

interface SourceLocations {
  readonly mirrorDirectory: string;
  readonly cacheDirectory: string;
  /** Null forbids downloads. */
  readonly downloadBaseUrl: string | null;
}

const DEFAULT_LOCATIONS: SourceLocations = {
  mirrorDirectory: path.resolve(PROJECT_ROOT, process.env.CONTENT_MIRROR ?? "../shared/content"),
  cacheDirectory: path.join(PROJECT_ROOT, ".cache/content"),
  downloadBaseUrl: process.env.CONTENT_OFFLINE === "1" ? null : "https://raw.githubusercontent.com",
};

/** A download is abandoned when no byte arrives for this long. */
const IDLE_TIMEOUT_MS = 5000;

function getCachePath(source: PinnedSource, filePath: string, locations: SourceLocations): string {
  return path.join(locations.cacheDirectory, source.name, source.commit, filePath);
}

function findLocalFile(
  source: PinnedSource,
  filePath: string,
  locations: SourceLocations,
): string | undefined {
  return [
    path.join(locations.mirrorDirectory, source.name, filePath),
    getCachePath(source, filePath, locations),
  ].find(existsSync);
}

function listMissingFiles(source: PinnedSource, locations: SourceLocations): string[] {
  return Object.keys(source.sha256ByPath).filter(
    (filePath) => !findLocalFile(source, filePath, locations),
  );
}

function verifyChecksum(source: PinnedSource, filePath: string, bytes: Uint8Array): void {
  const actual = createHash("sha256").update(bytes).digest("hex");
  const expected = source.sha256ByPath[filePath];
  if (actual !== expected)
    throw new Error(`${source.name}/${filePath} has sha256 ${actual}, expected ${expected}`);
}

async function downloadBytes(url: string): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${IDLE_TIMEOUT_MS} ms`)),
    IDLE_TIMEOUT_MS,
  ) as unknown as NodeJS.Timeout;
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body)
      throw new Error(`GET ${url} returned status ${response.status}`);
    const chunks: Uint8Array[] = [];
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      chunks.push(chunk.value);
      idleTimer.refresh();
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
  }
}

export function isSourceAvailable(
  source: PinnedSource,
  locations: SourceLocations = DEFAULT_LOCATIONS,
): boolean {
  return listMissingFiles(source, locations).length === 0;
}

/** Reads a file from the mirror or the cache. Throws when it is missing or its sha256 differs. */
export function readSourceFile(
  source: PinnedSource,
  filePath: string,
  locations: SourceLocations = DEFAULT_LOCATIONS,
): Buffer {
  const localPath = findLocalFile(source, filePath, locations);
  if (!localPath)
    throw new Error(`${source.name}/${filePath} is in neither the mirror nor the cache`);
  const bytes = readFileSync(localPath);
  verifyChecksum(source, filePath, bytes);
  return bytes;
}

/**
 * Downloads the files that neither the mirror nor the cache holds, and rejects at the first
 * failure. Each verified file stays in the cache, so the next call resumes after it.
 */
export async function downloadMissingFiles(
  sources: readonly PinnedSource[],
  onProgress: (source: PinnedSource, completedCount: number, totalCount: number) => void,
  locations: SourceLocations = DEFAULT_LOCATIONS,
): Promise<void> {
  for (const source of sources) {
    const missingFiles = listMissingFiles(source, locations);
    for (const [index, filePath] of missingFiles.entries()) {
      if (!locations.downloadBaseUrl) throw new Error("CONTENT_OFFLINE=1 forbids downloads");
      const bytes = await downloadBytes(
        `${locations.downloadBaseUrl}/${source.repository}/${source.commit}/${encodeURI(filePath)}`,
      );
      verifyChecksum(source, filePath, bytes);
      const cachePath = getCachePath(source, filePath, locations);
      mkdirSync(path.dirname(cachePath), { recursive: true });
      writeFileSync(`${cachePath}.partial`, bytes);
      renameSync(`${cachePath}.partial`, cachePath);
      onProgress(source, index + 1, missingFiles.length);
    }
  }
}
