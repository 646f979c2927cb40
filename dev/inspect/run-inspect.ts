import path from "node:path";
import { listModules } from "@/scripts/list-modules";
import { runTool } from "@/scripts/tools";
import type { InspectCommand } from "./inspect-command";

async function runInspect([commandName, ...args]: string[]): Promise<void> {
  const commandFiles = listModules<{ command: InspectCommand }>(path.join(__dirname, "commands"));
  const commandFile = commandFiles.find(({ name }) => name === commandName);
  if (!commandFile) {
    throw new Error(
      `Unknown command "${commandName ?? ""}". Expected one of: ${commandFiles.map(({ name }) => name).join(", ")}`,
    );
  }
  const { command } = await commandFile.load();
  if (command.needsContent)
    runTool(process.execPath, ["--require", "tsx/cjs", "scripts/content/build-content.ts"]);
  const { output, hasFailure } = await command.run(args);
  console.log(JSON.stringify(output, null, 2));
  if (hasFailure) process.exitCode = 1;
}

runInspect(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 2;
});
