import type { ContentReader } from "@worship/core/content/content-reader";
import { readAssetBytes, readAssetText } from "./read-asset";

const contentPaths = new Set<string>(require("../../assets/generated/paths.json"));

async function loadAssetModule(path: string): Promise<number> {
  const { assetModules } = await import("./asset-modules");
  return assetModules<number>(`./${path}`);
}

/** Reads generated content from the app's assets. */
export const bundledContent: ContentReader = {
  hasFile: (path) => contentPaths.has(path),
  readJson: async (path) => JSON.parse(await readAssetText(await loadAssetModule(path))),
  readBytes: async (path) => readAssetBytes(await loadAssetModule(path)),
};
