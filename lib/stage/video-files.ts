import type { DocumentPickerAsset } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";

/** iOS moves the documents directory at each update, so cues store an id and never a URI. */
function getVideoDirectory(): Directory {
  const directory = new Directory(Paths.document, "cue-videos");
  directory.create({ idempotent: true });
  return directory;
}

export async function storeVideo(videoId: string, asset: DocumentPickerAsset): Promise<void> {
  await new File(asset.uri).move(new File(getVideoDirectory(), videoId));
}

/** Resolves with null when this device does not have the video. */
export async function getVideoUri(videoId: string): Promise<string | null> {
  return (
    getVideoDirectory()
      .list()
      .find(({ name }) => name === videoId)?.uri ?? null
  );
}

export async function deleteVideosExcept(keptIds: readonly string[]): Promise<void> {
  for (const file of getVideoDirectory().list()) if (!keptIds.includes(file.name)) file.delete();
}
