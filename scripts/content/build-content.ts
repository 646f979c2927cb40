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
const MANIFESTS_DIRECTORY = "scripts/content/sources";

/** Both files are written to a step's output directory when it succeeds. */
const INPUTS_FILE_NAME = ".inputs";
const FINGERPRINT_FILE_NAME = ".fingerprint";

/** Lists every content path, so that the app can test for a file without loading the asset table. */
const PATH_LIST_FILE = path.join(GENERATED_DIRECTORY, "paths.json");

/** Files up to this size are compared by content, so that a git checkout does not force a rebuild. */
const MAX_HASHED_FILE_BYTES = 64 * 1024;

type StepInputs = Required<Pick<ContentStep, "inputPaths" | "pinnedSources">>;

function listFiles(inputPath: string): string[] {
  if (!existsSync(inputPath)) return [];
  if (statSync(inputPath).isFile()) return [inputPath];
  return readdirSync(inputPath)
    .sort()
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function computeFingerprint({ inputPaths, pinnedSources }: StepInputs): string {
  const availableSources = pinnedSources.filter((source) => isSourceAvailable(source));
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

function readStateFile(stepName: string, fileName: string): string | null {
  const filePath = path.join(GENERATED_DIRECTORY, stepName, fileName);
  return existsSync(filePath) ? readFileSync(filePath, "utf8") : null;
}

/** Checks the inputs saved by the last build, because importing a step takes longer than this. */
function isCompleteAndUnchanged(stepName: string): boolean {
  const savedInputs = readStateFile(stepName, INPUTS_FILE_NAME);
  if (!savedInputs) return false;
  const inputs: StepInputs = JSON.parse(savedInputs);
  return (
    inputs.pinnedSources.every((source) => isSourceAvailable(source)) &&
    readStateFile(stepName, FINGERPRINT_FILE_NAME) === computeFingerprint(inputs)
  );
}

function getStepInputs(name: string, { inputPaths, pinnedSources = [] }: ContentStep): StepInputs {
  const manifestPaths = pinnedSources.length > 0 ? [MANIFESTS_DIRECTORY] : [];
  return {
    inputPaths: [`scripts/content/steps/${name}.ts`, ...manifestPaths, ...inputPaths],
    pinnedSources,
  };
}

async function runStep(name: string, step: ContentStep): Promise<void> {
  const outputDirectory = path.join(GENERATED_DIRECTORY, name);
  const inputs = getStepInputs(name, step);
  const fingerprint = computeFingerprint(inputs);
  if (readStateFile(name, FINGERPRINT_FILE_NAME) !== fingerprint) {
    // Progress goes to stderr, because `inspect` prints its JSON on stdout.
    console.error(`Building content: ${name}`);
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    await step.buildOutput();
    writeFileSync(path.join(outputDirectory, FINGERPRINT_FILE_NAME), fingerprint);
  }
  writeFileSync(path.join(outputDirectory, INPUTS_FILE_NAME), JSON.stringify(inputs));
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

function writePathList(): void {
  const contentPaths = listFiles(GENERATED_DIRECTORY)
    .filter((filePath) => !path.basename(filePath).startsWith("."))
    .map((filePath) => path.relative(GENERATED_DIRECTORY, filePath).replaceAll(path.sep, "/"));
  writeFileSync(PATH_LIST_FILE, JSON.stringify(contentPaths));
}

/** With `--strict`, which a store build uses, a missing source fails the build. */
async function buildContent(): Promise<void> {
  const stepFiles = listModules<{ step: ContentStep }>(STEPS_DIRECTORY);
  if (existsSync(PATH_LIST_FILE) && stepFiles.every(({ name }) => isCompleteAndUnchanged(name)))
    return;

  // The ES module hooks take a worker thread to start, so only a run that imports steps registers them.
  (await import("tsx/esm/api")).register();
  const steps = await Promise.all(
    stepFiles.map(async ({ name, load }) => ({
      name,
      step: (await load()).step,
    })),
  );
  const isComplete = await prepareSources(steps.flatMap(({ step }) => step.pinnedSources ?? []));
  if (!isComplete && process.argv.includes("--strict")) process.exit(1);
  rmSync(PATH_LIST_FILE, { force: true });
  for (const { name, step } of steps) await runStep(name, step);
  writePathList();
}

void buildContent();
