import { runTool } from "@/scripts/tools";
import { EMULATOR_ARGUMENTS } from "./firebase-emulators";

const CLOUD_TEST_COMMAND =
  "vitest run --project cloud && playwright test --project cloud --pass-with-no-tests";

runTool("npm", ["run", "--silent", "build", "--workspace", "functions"]);
runTool("firebase", [
  "emulators:exec",
  ...EMULATOR_ARGUMENTS,
  process.argv[2] ?? CLOUD_TEST_COMMAND,
]);
