import { useLingui } from "@lingui/react/macro";
import type { Translation } from "@worship/core/bible/bible";
import { type DownloadState, startDownload, useDownloads } from "@/lib/bible/use-downloads";
import { useServices } from "@/lib/services/services";
import { useDatabase } from "@/lib/storage/use-database";
import { showToast } from "@/src/components/overlays/toast";

/** The state of a translation's download, and a function that starts it. */
export function useDownload(translation: Translation): [DownloadState | undefined, () => void] {
  const { t } = useLingui();
  const database = useDatabase();
  const { bibleEndpoints } = useServices();
  // A right-to-left name at the start of the toast would reverse the whole sentence.
  const { id, abbreviation } = translation;
  const runDownload = async (): Promise<void> => {
    if (await startDownload(database, bibleEndpoints.freeUseApi, translation))
      showToast(t`${abbreviation} now works offline`);
  };
  return [useDownloads((downloads) => downloads[id]), () => void runDownload()];
}
