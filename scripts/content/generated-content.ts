import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { ContentReader } from "@worship/core/content/content-reader";
import { GENERATED_DIRECTORY } from "./content-step";

function resolveContentPath(contentPath: string): string {
  return path.join(GENERATED_DIRECTORY, contentPath);
}

/** Reads generated content from disk. A step may read the output of the steps that sort before it. */
export const generatedContent: ContentReader = {
  hasFile: (contentPath) => existsSync(resolveContentPath(contentPath)),
  readJson: async (contentPath) =>
    JSON.parse(await readFile(resolveContentPath(contentPath), "utf8")),
  readBytes: async (contentPath) => new Uint8Array(await readFile(resolveContentPath(contentPath))),
};
