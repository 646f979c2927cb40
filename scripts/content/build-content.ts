import { createHash } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";
import { listModules } from "../list-modules";
import { PROJECT_ROOT } from "../tools";
import { type ContentStep, GENERATED_DIRECTORY } from "./content-step";
import { downloadMissingFiles, isSourceAvailable, type PinnedSource } from "./pinned-sources";

const STEPS_DIRECTORY = path.join(__dirname, "steps");

/** Files up to this size are compared by content, so that a git checkout does not force a rebuild. */
const MAX_HASHED_FILE_BYTES = 64 * 1024;

function listFiles(inputPath: string): string[] {
  if (!existsSync(inputPath)) return [];
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath)
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function computeFingerprint(
  inputPaths: readonly string[],
  sources: readonly PinnedSource[],
): string {
  const availableSources = sources.filter((source) => isSourceAvailable(source));
  const hash = createHash("sha256").update(JSON.stringify(availableSources));
  for (const filePath of inputPaths.flatMap((inputPath) =>
    listFiles(path.resolve(PROJECT_ROOT, inputPath)),
  )) {
    const { size, mtimeMs } = statSync(filePath);
    hash
      .update(filePath)
      .update(size <= MAX_HASHED_FILE_BYTES ? readFileSync(filePath) : `${size} ${mtimeMs}`);
  }
  return hash.digest("hex");
}

async function runStep(name: string, step: ContentStep): Promise<void> {
  const outputDirectory = path.join(GENERATED_DIRECTORY, name);
  const fingerprintPath = path.join(outputDirectory, ".fingerprint");
  const fingerprint = computeFingerprint(
    [path.join(STEPS_DIRECTORY, `${name}.ts`), ...step.inputPaths],
    step.pinnedSources ?? [],
  );
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, "utf8") === fingerprint) return;

  // Progress goes to stderr, because `inspect` prints its JSON on stdout.
  console.error(`Building content: ${name}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  await step.buildOutput();
  writeFileSync(fingerprintPath, fingerprint);
}

function printDownloadProgress(
  { name }: PinnedSource,
  completedCount: number,
  totalCount: number,
): void {
  const isComplete = completedCount === totalCount;
  if (isComplete || process.stderr.isTTY)
    process.stderr.write(
      `Downloading ${name}: ${completedCount}/${totalCount} files${isComplete ? "\n" : "\r"}`,
    );
}

/** Returns whether every source is available, after printing one line about any that is not. */
async function prepareSources(sources: readonly PinnedSource[]): Promise<boolean> {
  try {
    await downloadMissingFiles(sources, printDownloadProgress);
    return true;
  } catch (error) {
    const names = new Set(
      sources.filter((source) => !isSourceAvailable(source)).map(({ name }) => name),
    );
    console.error(`Content is incomplete without ${[...names].join(", ")} (${String(error)}).`);
    return false;
  }
}

/** With `--strict`, which a store build uses, a missing source fails the build. */
async function buildContent(): Promise<void> {
  const steps = await Promise.all(
    listModules<{ step: ContentStep }>(STEPS_DIRECTORY).map(async ({ name, load }) => ({
      name,
      step: (await load()).step,
    })),
  );
  const isComplete = await prepareSources(steps.flatMap(({ step }) => step.pinnedSources ?? []));
  if (!isComplete && process.argv.includes("--strict")) process.exit(1);
  for (const { name, step } of steps) await runStep(name, step);
}

void buildContent();
