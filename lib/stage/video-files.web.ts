import type { DocumentPickerAsset } from "expo-document-picker";
import { createStore, delMany, get, keys, set } from "idb-keyval";

const videoStore = createStore("cue-videos", "videos");

export async function storeVideo(videoId: string, asset: DocumentPickerAsset): Promise<void> {
  await set(videoId, asset.file, videoStore);
}

/** Resolves with null when this browser does not have the video. */
export async function getVideoUri(videoId: string): Promise<string | null> {
  const file = await get<Blob>(videoId, videoStore);
  return file ? URL.createObjectURL(file) : null;
}

export async function deleteVideosExcept(keptIds: readonly string[]): Promise<void> {
  const storedIds = await keys<string>(videoStore);
  await delMany(
    storedIds.filter((videoId) => !keptIds.includes(videoId)),
    videoStore,
  );
}
