import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";
import type { ExpoConfig } from "expo/config";
import appJson from "../app.json";
import packageJson from "../package.json";
import { listReleaseChecks } from "./release-checks";
import { PROJECT_ROOT } from "./tools";

const ENVIRONMENT_FILE_PATH = path.join(PROJECT_ROOT, ".env.local");

function readGitOutput(...args: string[]): string {
  return execFileSync("git", args, { cwd: PROJECT_ROOT, encoding: "utf8" }).trim();
}

function readPreviousConfig(): ExpoConfig | null {
  const [tag] = readGitOutput(
    "tag",
    "--list",
    "v*",
    "--no-contains",
    "HEAD",
    "--sort=-version:refname",
  ).split("\n");
  return tag ? JSON.parse(readGitOutput("show", `${tag}:app.json`)).expo : null;
}

if (existsSync(ENVIRONMENT_FILE_PATH)) process.loadEnvFile(ENVIRONMENT_FILE_PATH);

const checks = listReleaseChecks({
  config: appJson.expo,
  previousConfig: readPreviousConfig(),
  packageVersion: packageJson.version,
  environment: process.env,
  hasUncommittedChanges: readGitOutput("status", "--porcelain") !== "",
});
for (const { requirement, isMet } of checks)
  console.log(`${isMet ? "ok  " : "FAIL"} ${requirement}`);
console.log("\nThe checks on real devices are listed in docs/release.md.");
process.exitCode = checks.every(({ isMet }) => isMet) ? 0 : 1;
