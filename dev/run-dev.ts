import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { listMissingEmulatorTools, PROJECT_ROOT, runTool, TOOL_ENVIRONMENT } from "@/scripts/tools";
import { PROVIDER_ENVIRONMENT } from "./assistant/provider-settings";
import { EMULATOR_ARGUMENTS } from "./firebase-emulators";
import { startStandInServers } from "./stand-in-servers";

const children: ChildProcess[] = [];
let isStopping = false;

/** Each child leads its own process group, so that it receives exactly one SIGINT, from here. */
function startChild(command: string, args: readonly string[], cwd: string): ChildProcess {
  const child = spawn(command, args, {
    cwd,
    env: { ...TOOL_ENVIRONMENT, ...PROVIDER_ENVIRONMENT },
    stdio: ["ignore", "inherit", "inherit"],
    detached: true,
  });
  children.push(child);
  return child;
}

async function stopChildren(exitCode: number): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  const runningChildren = children.filter(
    (child) => child.exitCode === null && child.signalCode === null,
  );
  runningChildren.forEach((child) => child.kill("SIGINT"));
  await Promise.all(runningChildren.map((child) => once(child, "exit")));
  process.exit(exitCode);
}

function startEmulators(): void {
  const missingTools = listMissingEmulatorTools();
  if (missingTools.length > 0) {
    console.warn(
      `Running without the Firebase emulators. Missing from PATH: ${missingTools.join(", ")}.`,
    );
    return;
  }
  runTool("npm", ["run", "--silent", "build", "--workspace", "functions"]);
  startChild("firebase", ["emulators:start", ...EMULATOR_ARGUMENTS], PROJECT_ROOT);
}

async function runDev(): Promise<void> {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, () => void stopChildren(0));
  await startStandInServers();
  startEmulators();
  const hostArgument = process.argv.includes("--lan") ? "--lan" : "--localhost";
  const expo = startChild(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", hostArgument],
    __dirname,
  );
  expo.on("exit", (exitCode) => void stopChildren(exitCode ?? 1));
  console.log("Worship Music Bible: http://localhost:8081 (Ctrl-C stops everything)");
}

void runDev();
