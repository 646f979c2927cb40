import { useLingui } from "@lingui/react/macro";
import {
  findHardestChanges,
  listDistinctChords,
  listSectionChords,
} from "@worship/core/learn/song-chords";
import { formatChord } from "@worship/core/music/chord";
import type { Song } from "@worship/core/songs/song";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useAssistantSubject } from "@/lib/assistant/use-assistant-subject";
import { useSettings } from "@/lib/settings/use-settings";
import type { SongPreferences } from "@/lib/songs/song-preferences";
import { useSongPreferences } from "@/lib/songs/use-song-preferences";
import { useSong } from "@/lib/songs/use-songs";
import { describeKeys } from "@/src/components/chart/describe-keys";
import { translateSectionName } from "@/src/components/chart/translate-section-name";
import { useArrangement } from "@/src/components/chart/use-arrangement";
import { Button } from "@/src/components/controls/Button";
import { InstrumentChips } from "@/src/components/diagrams/InstrumentChips";
import { AppBar } from "@/src/components/layout/AppBar";
import { Card } from "@/src/components/layout/Card";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { RowSection } from "@/src/components/layout/RowSection";
import { Section } from "@/src/components/layout/Section";
import { EmptyState } from "@/src/components/states/EmptyState";
import { RecordView } from "@/src/components/states/RecordView";
import { Text } from "@/src/components/text/Text";
import { ChordGrid } from "../chords/ChordGrid";
import { LoopSheet, type LoopTarget } from "./LoopSheet";

function SongPractice({
  song,
  preferences,
}: {
  song: Song;
  preferences: SongPreferences;
}): ReactNode {
  const { t, i18n } = useLingui();
  const instrument = useSettings((settings) => settings.instrument);
  const capoFret = instrument === "piano" || instrument === "bass" ? 0 : preferences.capoFret;
  const arrangement = useArrangement(song.body, { ...preferences, songKey: song.key, capoFret });
  const [loopTarget, setLoopTarget] = useState<LoopTarget | null>(null);
  const { parts, distinctChords, changes } = useMemo(() => {
    const allParts = arrangement.sections.map((section) => ({
      section,
      chords: listSectionChords(section),
    }));
    const songChords = allParts.flatMap(({ chords }) => chords);
    return {
      parts: allParts.filter(({ chords }) => chords.length > 0),
      distinctChords: listDistinctChords(songChords),
      changes: findHardestChanges(songChords, instrument),
    };
  }, [arrangement, instrument]);

  if (parts.length === 0) {
    return (
      <EmptyState
        icon="music-note-off-outline"
        title={t`This song has no chords`}
        message={t`Add chords to its lyrics, then practise them here.`}
      >
        <Button
          label={t`Edit song`}
          onPress={() => router.push({ pathname: "/song/[id]/edit", params: { id: song.id } })}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollContent>
      <View>
        <Text role="heading" aria-level={2} variant="screenTitle" color="textStrong">
          {song.title}
        </Text>
        <Text variant="supporting" color="textMuted">
          {describeKeys(i18n, arrangement)}
        </Text>
      </View>
      <Section title={t`Chords`}>
        <Card>
          <ChordGrid chords={distinctChords} />
        </Card>
      </Section>
      {changes.length > 0 && (
        <RowSection title={t`Hardest changes`}>
          {changes.map(({ from, to, occurrenceCount }) => {
            const title = `${formatChord(from)} – ${formatChord(to)}`;
            return (
              <ListRow
                key={title}
                icon="swap-horizontal"
                title={title}
                subtitle={t`${occurrenceCount}× in this song`}
                onPress={() => setLoopTarget({ title, chords: [from, to] })}
              />
            );
          })}
        </RowSection>
      )}
      <RowSection title={t`Loop a section`}>
        {parts.map(({ section, chords }, index) => {
          const partNumber = index + 1;
          const title = translateSectionName(i18n, section) || t`Part ${partNumber}`;
          return (
            <ListRow
              key={index}
              icon="play-circle-outline"
              title={title}
              subtitle={listDistinctChords(chords).map(formatChord).join(" · ")}
              onPress={() => setLoopTarget({ title, chords, section })}
            />
          );
        })}
      </RowSection>
      <Section title={t`Instrument`}>
        <InstrumentChips />
      </Section>
      {loopTarget && (
        <LoopSheet
          song={song}
          target={loopTarget}
          capoFret={capoFret}
          onClose={() => setLoopTarget(null)}
        />
      )}
    </ScrollContent>
  );
}

export function PracticeScreen({ songId }: { songId: string }): ReactNode {
  const { t } = useLingui();
  const { preferences } = useSongPreferences(songId);
  useAssistantSubject({ type: "song", id: songId });
  return (
    <Screen>
      <RecordView query={useSong(songId)} missingTitle={t`This song is not in your library`}>
        {(song) => (
          <>
            <AppBar title={t`Practise`} />
            {preferences && <SongPractice song={song} preferences={preferences} />}
          </>
        )}
      </RecordView>
    </Screen>
  );
}
