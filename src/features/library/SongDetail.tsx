import { useLingui } from "@lingui/react/macro";
import { findArrangementDoubts } from "@worship/core/assistant/music/doubtful-chords";
import type { Chord } from "@worship/core/music/chord";
import type { Song } from "@worship/core/songs/song";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useAssistantSubject } from "@/lib/assistant/use-assistant-subject";
import { useSettings } from "@/lib/settings/use-settings";
import type { SongPreferences } from "@/lib/songs/song-preferences";
import { useSongPreferences } from "@/lib/songs/use-song-preferences";
import { useSong } from "@/lib/songs/use-songs";
import { ChartView } from "@/src/components/chart/ChartView";
import { useArrangement } from "@/src/components/chart/use-arrangement";
import { IconButton } from "@/src/components/controls/IconButton";
import { ChordSheet } from "@/src/components/diagrams/ChordSheet";
import { AppBar } from "@/src/components/layout/AppBar";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { useHasPainted } from "@/src/components/layout/use-has-painted";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { RecordView } from "@/src/components/states/RecordView";
import { ChordDoubtsNotice } from "@/src/features/assistant";
import { AddSongToSetlistSheet } from "@/src/features/setlists";
import { SongCredits } from "./SongCredits";
import { SongHeading } from "./SongHeading";
import { SongKeyControls } from "./SongKeyControls";
import { SongMenuSheet } from "./SongMenuSheet";

interface LoadedSongDetailProps {
  readonly song: Song;
  readonly isPane: boolean;
  readonly preferences: SongPreferences;
  readonly updatePreferences: (changes: Partial<SongPreferences>) => void;
}

function LoadedSongDetail({
  song,
  isPane,
  preferences,
  updatePreferences,
}: LoadedSongDetailProps): ReactNode {
  const { t } = useLingui();
  const view = useSettings((settings) => settings.chartView);
  const scale = useSettings((settings) => settings.chartTextPercent / 100);
  const arrangement = useArrangement(song.body, { ...preferences, songKey: song.key, view });
  const [openSheet, setOpenSheet] = useState<"menu" | "setlists" | null>(null);
  const [pressedChord, setPressedChord] = useState<Chord | null>(null);
  const isTransposed = preferences.transposeSemis !== 0 || preferences.capoFret !== 0;
  const doubtsBySection = useMemo(
    () => (isTransposed ? findArrangementDoubts(arrangement) : []),
    [arrangement, isTransposed],
  );
  const hasPainted = useHasPainted();
  useAssistantSubject({ type: "song", id: song.id });
  const closeSheet = (): void => setOpenSheet(null);
  const params = { id: song.id };

  return (
    <>
      <AppBar hasBackButton={!isPane}>
        <IconButton
          icon="playlist-plus"
          label={t`Add to setlist`}
          onPress={() => setOpenSheet("setlists")}
        />
        <IconButton
          icon="pencil-outline"
          label={t`Edit song`}
          onPress={() => router.push({ pathname: "/song/[id]/edit", params })}
        />
        <IconButton
          icon="dots-vertical"
          label={t`More actions`}
          onPress={() => setOpenSheet("menu")}
        />
        <IconButton
          icon="play"
          variant="filled"
          label={t`Perform`}
          onPress={() => router.push({ pathname: "/song/[id]/perform", params })}
        />
      </AppBar>
      <ScrollContent hasTextFields={false}>
        <SongHeading song={song} />
        <SongKeyControls
          arrangement={arrangement}
          preferences={preferences}
          onChange={updatePreferences}
        />
        <ChordDoubtsNotice doubts={doubtsBySection.flat()} />
        <ChartView
          arrangement={arrangement}
          doubtsBySection={doubtsBySection}
          scale={scale}
          onPressChord={setPressedChord}
        />
        {hasPainted && (
          <>
            <SongCredits body={song.body} />
            <FeatureSlot name="songFooter" props={{ song, arrangement }} />
          </>
        )}
      </ScrollContent>
      {pressedChord && <ChordSheet chord={pressedChord} onClose={() => setPressedChord(null)} />}
      {openSheet === "setlists" && <AddSongToSetlistSheet song={song} onClose={closeSheet} />}
      {openSheet === "menu" && (
        <SongMenuSheet
          song={song}
          arrangement={arrangement}
          onClose={closeSheet}
          onDeleted={isPane ? closeSheet : navigateBack}
        />
      )}
    </>
  );
}

/** A song's chart and controls, as a screen's content or, when `isPane`, beside the list. */
export function SongDetail({
  songId,
  isPane = false,
}: {
  songId: string;
  isPane?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { preferences, updatePreferences } = useSongPreferences(songId);
  const songQuery = useSong(songId);
  return (
    <RecordView
      query={songQuery}
      missingTitle={t`This song is not in your library`}
      hasBackButton={!isPane}
    >
      {(song) =>
        preferences && (
          <LoadedSongDetail
            song={song}
            isPane={isPane}
            preferences={preferences}
            updatePreferences={updatePreferences}
          />
        )
      }
    </RecordView>
  );
}
