import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";

interface ModuleFile<Exports> {
  /** The file name without its extension. */
  readonly name: string;
  readonly load: () => Promise<Exports>;
}

/** Lists the TypeScript modules directly inside `directory`, by name, without their tests. */
export function listModules<Exports>(directory: string): ModuleFile<Exports>[] {
  const fileNames = existsSync(directory) ? readdirSync(directory).sort() : [];
  return fileNames
    .filter((fileName) => /^[\w-]+\.ts$/.test(fileName))
    .map((fileName) => ({
      name: path.basename(fileName, ".ts"),
      load: () => import(pathToFileURL(path.join(directory, fileName)).href),
    }));
}
