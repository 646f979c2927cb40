import type { Song } from "../songs/song";
import { printSong } from "../songs/song-chart";

/**
 * Returns the song to save so that nothing of `backupSong` or `localSong` is lost, or null when
 * there is none. A kept copy has an id derived from the backup, so a second restore finds it.
 */
export function mergeBackupSong(
  backupSong: Song,
  localSong: Song | undefined,
  copyTag: string,
): Song | null {
  if (!localSong) return backupSong;
  if (printSong(localSong) === printSong(backupSong)) return null;
  const isOnlyBackupEdited =
    localSong.updatedAt === localSong.createdAt && backupSong.updatedAt !== backupSong.createdAt;
  if (isOnlyBackupEdited) return backupSong;
  return {
    ...backupSong,
    id: getCopyId(backupSong),
    source: "import",
    tags: [...backupSong.tags, copyTag],
  };
}

export function getCopyId({ id, updatedAt }: Song): string {
  return `${id}-${Date.parse(updatedAt).toString(36)}`;
}
