import { useLingui } from "@lingui/react/macro";
import type { ArrangedSection } from "@worship/core/chart/arrange-chart";
import { listLoopedChords } from "@worship/core/learn/practice-loop";
import { type Chord, formatChord } from "@worship/core/music/chord";
import { getBeatsPerBar } from "@worship/core/performance/tap-tempo";
import type { Song } from "@worship/core/songs/song";
import { RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useMemo, useState } from "react";
import { View } from "react-native";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { ChartSectionView } from "@/src/components/chart/ChartSectionView";
import { Button } from "@/src/components/controls/Button";
import { Stepper } from "@/src/components/controls/Stepper";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useLoopPlayer } from "./use-loop-player";

export interface LoopTarget {
  readonly title: string;
  readonly chords: readonly Chord[];
  /** Absent when the loop is a single chord change. */
  readonly section?: ArrangedSection;
}

interface LoopSheetProps {
  readonly song: Song;
  readonly target: LoopTarget;
  readonly capoFret: number;
  readonly onClose: () => void;
}

const DEFAULT_TEMPO = 80;
const SPEED_PERCENT = { min: 40, max: 150, step: 10 };
const MAX_BARS_PER_CHORD = 2;

export function LoopSheet({
  song,
  target: { title, chords, section },
  capoFret,
  onClose,
}: LoopSheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const beatsPerBar = getBeatsPerBar(song.timeSig);
  const [speedPercent, setSpeedPercent] = useState(100);
  const [beatsPerChord, setBeatsPerChord] = useState(beatsPerBar);
  const [hasBacking, setHasBacking] = useState(true);
  const [hasCountIn, setHasCountIn] = useState(section !== undefined);
  const beatsPerMinute = Math.round(((song.tempo ?? DEFAULT_TEMPO) * speedPercent) / 100);
  const loop = useMemo(
    () => ({
      chords,
      capoFret,
      beatsPerMinute,
      beatsPerBar,
      beatsPerChord,
      hasBacking,
      hasCountIn,
    }),
    [chords, capoFret, beatsPerMinute, beatsPerBar, beatsPerChord, hasBacking, hasCountIn],
  );
  const { isPlaying, chordIndex, togglePlayback } = useLoopPlayer(loop);
  const loopedChords = listLoopedChords(loop);
  useScreenAwake();

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Button
          icon={isPlaying ? "stop" : "play"}
          label={isPlaying ? t`Stop` : t`Play the loop`}
          onPress={togglePlayback}
        />
      }
    >
      <View style={styles.chords}>
        {loopedChords.map((chord, index) => {
          const isSounding = index === chordIndex;
          return (
            <View
              key={index}
              testID={isSounding ? "sounding-chord" : undefined}
              style={[styles.chord, isSounding && styles.soundingChord]}
            >
              <Text variant="chord" color={isSounding ? "onPrimary" : "accent"}>
                {formatChord(chord)}
              </Text>
            </View>
          );
        })}
      </View>
      {loopedChords.length < chords.length && (
        <Notice message={t`Only the first five minutes of this section are looped.`} />
      )}
      {section && <ChartSectionView section={section} view="standard" scale={1} />}
      <View>
        <ListRow
          title={t`Speed`}
          subtitle={`${beatsPerMinute} BPM`}
          trailing={
            <Stepper
              {...SPEED_PERCENT}
              value={speedPercent}
              valueText={`${speedPercent}%`}
              decreaseLabel={t`Slower`}
              increaseLabel={t`Faster`}
              onChange={setSpeedPercent}
            />
          }
        />
        <ListRow
          title={t`Beats per chord`}
          trailing={
            <Stepper
              min={1}
              max={MAX_BARS_PER_CHORD * beatsPerBar}
              value={beatsPerChord}
              valueText={String(beatsPerChord)}
              decreaseLabel={t`Fewer beats`}
              increaseLabel={t`More beats`}
              onChange={setBeatsPerChord}
            />
          }
        />
        <SwitchRow title={t`Chord backing`} value={hasBacking} onChange={setHasBacking} />
        <SwitchRow
          title={t`Count in before each pass`}
          value={hasCountIn}
          onChange={setHasCountIn}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chords: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  chord: {
    minWidth: 44,
    alignItems: "center",
    padding: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.inset,
  },
  soundingChord: { backgroundColor: colors.primary },
}));
