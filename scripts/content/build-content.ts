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

function computeFingerprint(inputPaths: readonly string[]): string {
  const hash = createHash("sha256");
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
  await step.prepareInputs?.();
  const outputDirectory = path.join(GENERATED_DIRECTORY, name);
  const fingerprintPath = path.join(outputDirectory, ".fingerprint");
  const fingerprint = computeFingerprint([
    path.join(STEPS_DIRECTORY, `${name}.ts`),
    ...step.inputPaths,
  ]);
  if (existsSync(fingerprintPath) && readFileSync(fingerprintPath, "utf8") === fingerprint) return;

  // Progress goes to stderr, because `inspect` prints its JSON on stdout.
  console.error(`Building content: ${name}`);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  await step.buildOutput();
  writeFileSync(fingerprintPath, fingerprint);
}

async function buildContent(): Promise<void> {
  for (const { name, load } of listModules<{ step: ContentStep }>(STEPS_DIRECTORY)) {
    await runStep(name, (await load()).step);
  }
}

void buildContent();
