import { spawnSync } from "node:child_process";
import { PROJECT_ROOT, runTool, TOOL_ENVIRONMENT } from "@/scripts/tools";
import { PROVIDER_ENVIRONMENT } from "./assistant/provider-settings";
import { EMULATOR_ARGUMENTS } from "./firebase-emulators";

const CLOUD_TEST_COMMAND =
  "vitest run --project cloud && playwright test --project cloud --pass-with-no-tests";

runTool("npm", ["run", "--silent", "build", "--workspace", "functions"]);
const { status, error } = spawnSync(
  "firebase",
  ["emulators:exec", ...EMULATOR_ARGUMENTS, process.argv[2] ?? CLOUD_TEST_COMMAND],
  { cwd: PROJECT_ROOT, env: { ...TOOL_ENVIRONMENT, ...PROVIDER_ENVIRONMENT }, stdio: "inherit" },
);
if (error) throw error;
process.exit(status ?? 1);
