import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import type { SqlReader } from "../storage/database";
import { listCueVideoIds } from "./cue-repository";
import { deleteVideosExcept, storeVideo } from "./video-files";

/** A form that is still open may hold one of these, although no saved cue does. */
const idsPickedSinceLaunch: string[] = [];

/** Copies a video that the user picks into the app, and deletes those that no cue uses. Null if cancelled. */
export async function pickCueVideo(
  reader: SqlReader,
): Promise<{ videoId: string; fileName: string } | null> {
  const { assets } = await getDocumentAsync({
    type: "video/*",
    base64: false,
    copyToCacheDirectory: true,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // AVPlayer needs the file extension.
  const videoId = randomUUID() + (/\.\w{1,5}$/.exec(asset.name)?.[0] ?? ".mp4");
  idsPickedSinceLaunch.push(videoId);
  await deleteVideosExcept([...idsPickedSinceLaunch, ...(await listCueVideoIds(reader))]);
  await storeVideo(videoId, asset);
  return { videoId, fileName: asset.name };
}
