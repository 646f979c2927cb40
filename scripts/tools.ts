import { spawnSync } from "node:child_process";
import path from "node:path";
import which from "which";

export const PROJECT_ROOT = path.dirname(__dirname);

/** Keeps the Expo and Firebase CLIs from contacting their own services. */
export const TOOL_ENVIRONMENT: NodeJS.ProcessEnv = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
};

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findCommand(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

/** Returns `CHROMIUM_PATH`, else the first Chromium on PATH, else null. */
export function findChromium(): string | null {
  return process.env.CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map(findCommand).find(Boolean) ?? null;
}

/** Returns the names of the programs that the Firebase emulators need and PATH lacks. */
export function listMissingEmulatorTools(): string[] {
  const namesByCommand = { firebase: "the Firebase CLI", java: "Java" };
  return Object.entries(namesByCommand).flatMap(([command, name]) =>
    findCommand(command) ? [] : name,
  );
}

/** Runs a command to completion, and exits this process when it fails. */
export function runTool(
  command: string,
  args: readonly string[],
  cwd: string = PROJECT_ROOT,
): void {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: TOOL_ENVIRONMENT,
    stdio: "inherit",
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}
