import { MAX_IMPORT_FILE_COUNT } from "@worship/core/import/import-limits";
import { router } from "expo-router";
import { create } from "zustand";
import type { PickedFile } from "@/lib/device/pick-files";
import type { SelectedSource } from "@/lib/import/queue-sources";

interface Selection {
  /** Sources that the Import screen has not queued yet. */
  readonly sources: readonly SelectedSource[];
  /** Sources that could not be stored. Typed text and a camera photo exist nowhere else. */
  readonly unsavedSources: readonly SelectedSource[];
  /** The size of the latest selection when it exceeded MAX_IMPORT_FILE_COUNT, or 0. */
  readonly rejectedFileCount: number;
}

export const useSelection = create<Selection>(() => ({
  sources: [],
  unsavedSources: [],
  rejectedFileCount: 0,
}));

export function selectSources(newSources: readonly SelectedSource[]): void {
  useSelection.setState(({ sources }) =>
    newSources.length > MAX_IMPORT_FILE_COUNT
      ? { rejectedFileCount: newSources.length }
      : { sources: [...sources, ...newSources], rejectedFileCount: 0 },
  );
}

export function keepUnsavedSources(sources: readonly SelectedSource[]): void {
  useSelection.setState(({ unsavedSources }) => ({
    unsavedSources: [...unsavedSources, ...sources],
  }));
}

export function retryUnsavedSources(): void {
  useSelection.setState(({ sources, unsavedSources }) => ({
    sources: [...sources, ...unsavedSources],
    unsavedSources: [],
  }));
}

/** Opens the Import screen and imports `files` there: songs, archives, photos or set files. */
export function startImport(files: readonly PickedFile[]): void {
  selectSources(files);
  router.navigate("/import");
}
