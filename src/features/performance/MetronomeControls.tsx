import { useLingui } from "@lingui/react/macro";
import {
  addTap,
  clampTempo,
  getBeatsPerBar,
  getTappedTempo,
} from "@worship/core/performance/tap-tempo";
import { SONG_LIMITS, type SongFields } from "@worship/core/songs/song";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMetronome } from "@/lib/audio/use-metronome";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Stepper } from "@/src/components/controls/Stepper";
import { showToast } from "@/src/components/overlays/toast";

const DEFAULT_TEMPO = 80;

export function MetronomeControls({ song }: { song: SongFields }): ReactNode {
  const { t } = useLingui();
  const [tempo, setTempo] = useState(clampTempo(song.tempo ?? DEFAULT_TEMPO));
  const [isPlaying, setIsPlaying] = useState(false);
  const tapTimesRef = useRef<number[]>([]);
  useMetronome(
    isPlaying ? { beatsPerMinute: tempo, beatsPerBar: getBeatsPerBar(song.timeSig) } : null,
    () => {
      setIsPlaying(false);
      showToast(t`The click could not be played.`);
    },
  );

  function recordTap(): void {
    tapTimesRef.current = addTap(tapTimesRef.current, performance.now());
    setTempo(getTappedTempo(tapTimesRef.current) ?? tempo);
  }

  return (
    <View style={styles.controls}>
      <IconButton
        variant="tonal"
        icon={isPlaying ? "stop" : "play"}
        label={isPlaying ? t`Stop the click` : t`Start the click`}
        onPress={() => setIsPlaying(!isPlaying)}
      />
      <Stepper
        value={tempo}
        min={SONG_LIMITS.minTempo}
        max={SONG_LIMITS.maxTempo}
        valueText={String(tempo)}
        decreaseLabel={t`Slower tempo`}
        increaseLabel={t`Faster tempo`}
        onChange={setTempo}
      />
      <Button variant="outlined" label={t`Tap tempo`} onPress={recordTap} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
});
