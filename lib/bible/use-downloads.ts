import type { Translation } from "@worship/core/bible/bible";
import { downloadBible } from "@worship/core/bible/online/download-bible";
import { create } from "zustand";
import type { Database } from "../storage/database";
import { installDownload } from "./download-repository";

export type DownloadState =
  | { readonly status: "active"; readonly fraction: number; readonly cancel: () => void }
  | { readonly status: "failed"; readonly error: unknown };

/** Active and failed downloads by translation id. A download outlives the screen that started it. */
export const useDownloads = create<Readonly<Record<string, DownloadState | undefined>>>(() => ({}));

const PROGRESS_STEP = 0.02;

/** Resolves with whether the translation was installed. A failure is kept in useDownloads. */
export async function startDownload(
  database: Database,
  baseUrl: string,
  translation: Translation,
): Promise<boolean> {
  const { id } = translation;
  if (useDownloads.getState()[id]?.status === "active") return false;
  const controller = new AbortController();
  const { signal } = controller;
  let reportedFraction = -Infinity;
  const onProgress = (fraction: number): void => {
    if (fraction - reportedFraction < PROGRESS_STEP) return;
    reportedFraction = fraction;
    useDownloads.setState({
      [id]: { status: "active", fraction, cancel: () => controller.abort() },
    });
  };
  try {
    onProgress(0);
    const download = await downloadBible(baseUrl, id, { signal, onProgress });
    const isCancelled = signal.aborted;
    if (!isCancelled) await installDownload(database, translation, download);
    useDownloads.setState({ [id]: undefined });
    return !isCancelled;
  } catch (error) {
    useDownloads.setState({ [id]: signal.aborted ? undefined : { status: "failed", error } });
    return false;
  }
}
