import type { ContentReader } from "@worship/core/content/content-reader";
import { readAssetBytes, readAssetText } from "./read-asset";

const assetModules = require.context("../../assets/generated", true, /\.(bible|idx|data)$/);
const assetKeys = new Set(assetModules.keys());

/** Reads generated content from the app's assets. */
export const bundledContent: ContentReader = {
  hasFile: (path) => assetKeys.has(`./${path}`),
  readJson: async (path) => JSON.parse(await readAssetText(assetModules<number>(`./${path}`))),
  readBytes: async (path) => readAssetBytes(assetModules<number>(`./${path}`)),
};
