import { router } from "expo-router";
import { create } from "zustand";
import type { PickedFile } from "@/lib/device/pick-files";

/** The file that the Backup screen is offering to restore. */
export const useRestoreFile = create<{ file: PickedFile | null }>(() => ({ file: null }));

/** Opens the Backup screen with a preview of `file`. Nothing is restored until the user confirms. */
export function openRestore(file: PickedFile): void {
  useRestoreFile.setState({ file });
  router.navigate("/settings/backup");
}
