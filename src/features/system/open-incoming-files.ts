import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { BACKUP_EXTENSION, hasBackupSignature } from "@worship/core/backup/backup-files";
import { BYTES_PER_MEGABYTE, MAX_IMPORT_FILE_MEGABYTES } from "@worship/core/import/import-limits";
import type { PickedFile } from "@/lib/device/pick-files";
import { showToast } from "@/src/components/overlays/toast";
import { openRestore } from "@/src/features/backup";
import { startImport } from "@/src/features/import";

/** Chat apps rename files, so the content is checked too. Import reports a file that cannot be read. */
async function isBackupFile({ name, byteCount, readBytes }: PickedFile): Promise<boolean> {
  if (name.endsWith(BACKUP_EXTENSION)) return true;
  if ((byteCount ?? 0) > MAX_IMPORT_FILE_MEGABYTES * BYTES_PER_MEGABYTE) return false;
  return readBytes().then(hasBackupSignature, () => false);
}

/** Opens a single backup in the restore preview, and any other `files` in Import. */
export async function openIncomingFiles(files: readonly PickedFile[]): Promise<void> {
  const [firstFile] = files;
  if (!firstFile)
    showToast(i18n._(msg`Nothing to import. Share the file or the song's text, not a link.`));
  else if (files.length === 1 && (await isBackupFile(firstFile))) openRestore(firstFile);
  else startImport(files);
}
