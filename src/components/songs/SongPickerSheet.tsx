import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { Sheet } from "../overlays/Sheet";
import { EmptyState } from "../states/EmptyState";
import { QueryView } from "../states/QueryView";
import { SongBrowser } from "./SongBrowser";

interface SongPickerSheetProps {
  readonly title: string;
  readonly footer?: ReactNode;
  readonly onPickSong: (songId: string) => void;
  readonly onClose: () => void;
}

export function SongPickerSheet({
  title,
  footer,
  onPickSong,
  onClose,
}: SongPickerSheetProps): ReactNode {
  const { t } = useLingui();
  const summariesQuery = useSongSummaries();
  return (
    <Sheet hasOwnList title={title} footer={footer} onClose={onClose}>
      <QueryView query={summariesQuery}>
        {(songs) =>
          songs.length > 0 ? (
            <SongBrowser allSongs={songs} onPressSong={onPickSong} />
          ) : (
            <EmptyState
              icon="music-note-off-outline"
              title={t`No songs found`}
              message={t`Add songs in the Library first.`}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
