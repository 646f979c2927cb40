import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useSong } from "@/lib/songs/use-songs";
import { AppBar } from "@/src/components/layout/AppBar";
import { NightScreen } from "@/src/components/layout/NightScreen";
import { RecordView } from "@/src/components/states/RecordView";
import { PerformedSong } from "./PerformedSong";

export function SongPerformanceScreen({ songId }: { songId: string }): ReactNode {
  const { t } = useLingui();
  const songQuery = useSong(songId);
  return (
    <NightScreen>
      <RecordView query={songQuery} missingTitle={t`This song is not in your library`}>
        {(song) => (
          <>
            <AppBar />
            <PerformedSong song={song} />
          </>
        )}
      </RecordView>
    </NightScreen>
  );
}
