import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_ROOT } from "../tools";
import type { PinnedSource } from "./pinned-sources";

export const GENERATED_DIRECTORY = path.join(PROJECT_ROOT, "assets/generated");

/** The `step` export of `steps/<name>.ts`. A step writes only below `assets/generated/<name>/`. */
export interface ContentStep {
  /** Files and directories, relative to the project root. A change to any of them reruns the step. */
  readonly inputPaths: readonly string[];
  /** Downloaded before the step runs. Any may still be missing: check `isSourceAvailable`. */
  readonly pinnedSources?: readonly PinnedSource[];
  readonly buildOutput: () => Promise<void>;
}

/** Writes bytes as they are, and any other `value` as JSON, to `assets/generated/<contentPath>`. */
export function writeContentFile(contentPath: string, value: unknown): void {
  const outputPath = path.join(GENERATED_DIRECTORY, contentPath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, value instanceof Uint8Array ? value : JSON.stringify(value));
}
