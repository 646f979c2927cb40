import { useMutation } from "@tanstack/react-query";
import { usePathname } from "expo-router";
import { useEffect } from "react";
import type { MediaStoreProvider } from "@/lib/media/media-store";
import { useMediaStoreProvider } from "@/lib/media/use-media-store";
import { useDatabase } from "@/lib/storage/use-database";
import { useAudienceOutput } from "@/src/features/audience";
import { useBandSession } from "@/src/features/band";
import { runDailyBackup } from "./run-backup";
import { useBackupSettings } from "./use-backup-settings";

/** A backup starts only on these screens, so never while the user performs, mixes or tunes. */
const IDLE_PATHNAMES = new Set(["/", "/setlists", "/bible", "/learn", "/settings"]);
const START_DELAY_MS = 3000;

export function DailyBackup(): null {
  const database = useDatabase();
  const activeProvider = useMediaStoreProvider();
  const pathname = usePathname();
  const isProjecting = useAudienceOutput((output) => output.isOn);
  const isInBand = useBandSession(({ hosting, membership }) => (hosting ?? membership) !== null);
  // Encoding a backup blocks the JavaScript thread, which also serves the band and the audience.
  const isIdle = IDLE_PATHNAMES.has(pathname) && !isProjecting && !isInBand;
  const { mutate: startBackup } = useMutation({
    scope: { id: "backup" },
    mutationFn: (provider: MediaStoreProvider) => runDailyBackup(database, provider),
    onError: () => useBackupSettings.setState({ hasDailyBackupFailed: true }),
  });
  useEffect(() => {
    if (!activeProvider || !isIdle) return;
    const timeout = setTimeout(() => startBackup(activeProvider), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [activeProvider, isIdle, startBackup]);
  return null;
}
