import { type ReactNode, useEffect, useEffectEvent } from "react";
import { readAloudPlayer } from "@/lib/bible/use-read-aloud";
import { useSongPreferences } from "@/lib/songs/use-song-preferences";
import { NightScreen } from "@/src/components/layout/NightScreen";
import { useHasPainted } from "@/src/components/layout/use-has-painted";
import { hideToast } from "@/src/components/overlays/toast";
import { Skeleton } from "@/src/components/states/Skeleton";
import { AudienceDeviceView } from "./AudienceDeviceView";
import { MusicianView } from "./MusicianView";
import { markScreenClosed, markScreenOpen, startPerformance, startSong } from "./session-commands";
import { useIsAudienceDevice } from "./use-audience-feed";

/** Shows the running session. `onOpen` runs once, and may start one. */
export function PerformanceScreen({ onOpen }: { onOpen?: () => void }): ReactNode {
  const openSession = useEffectEvent(() => onOpen?.());
  useEffect(() => {
    hideToast();
    readAloudPlayer.pause();
    openSession();
    markScreenOpen();
    return markScreenClosed;
  }, []);
  const view = useIsAudienceDevice() ? <AudienceDeviceView /> : <MusicianView />;
  // The first render precedes `onOpen`, so it would show the previous session.
  return <NightScreen>{useHasPainted() && view}</NightScreen>;
}

export function ServicePerformanceScreen({ setlistId }: { setlistId: string }): ReactNode {
  return <PerformanceScreen key={setlistId} onOpen={() => startPerformance(setlistId)} />;
}

/** Starts in the key that the song was transposed to in the Library. */
export function SongPerformanceScreen({ songId }: { songId: string }): ReactNode {
  const { preferences } = useSongPreferences(songId);
  if (!preferences)
    return (
      <NightScreen>
        <Skeleton />
      </NightScreen>
    );
  return (
    <PerformanceScreen key={songId} onOpen={() => startSong(songId, preferences.transposeSemis)} />
  );
}
