import { useLingui } from "@lingui/react/macro";
import { renderNotes } from "@worship/core/audio/synthesizer";
import { TRAINER_LEVELS, type TrainerLevel } from "@worship/core/learn/chord-trainer";
import { applyMidiMessage, IDLE_KEYBOARD, setKeyPressed } from "@worship/core/midi/keyboard-state";
import { formatChord } from "@worship/core/music/chord";
import { identifyChord } from "@worship/core/music/identify-chord";
import { getNoteName } from "@worship/core/music/pitch";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { Button } from "@/src/components/controls/Button";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { useSoundPlayer } from "@/src/components/diagrams/use-sound-player";
import { AppBar } from "@/src/components/layout/AppBar";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { Card } from "@/src/components/layout/Card";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowCard } from "@/src/components/layout/RowCard";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { useLearnSettings } from "../use-learn-settings";
import { MidiInputList } from "./MidiInputList";
import { OnScreenKeys } from "./OnScreenKeys";
import { RoundCard } from "./RoundCard";
import { useChordTrainer } from "./use-chord-trainer";
import type { MidiInputListener } from "./use-midi-input";

const KEY_TONE_DURATION_SEC = 0.7;

export function ChordTrainerScreen(): ReactNode {
  const { t } = useLingui();
  const [level, setLevel] = useState<TrainerLevel>("common");
  const [isMidiEnabled, setIsMidiEnabled] = useState(false);
  const bestScore = useLearnSettings((settings) => settings.bestScores[level] ?? 0);
  const { keyboard, round, updateKeyboard, beginRound, skipTarget, endRound } =
    useChordTrainer(level);
  const { playSound } = useSoundPlayer();
  useScreenAwake();

  const levelNames = {
    common: t`Common chords`,
    triads: t`All major and minor`,
    extended: t`Sevenths and more`,
  };
  const playedChord = identifyChord(keyboard.soundingNotes) ?? identifyChord(keyboard.pressedNotes);
  const playedName = playedChord
    ? formatChord(playedChord)
    : [...new Set(keyboard.soundingNotes.map(getNoteName))].join(" · ");
  const midiListener: MidiInputListener = {
    onMessage: (message) => updateKeyboard((state) => applyMidiMessage(state, message)),
    onRelease: () => updateKeyboard(() => IDLE_KEYBOARD),
  };

  function toggleKey(note: number): void {
    const isPressed = !keyboard.pressedNotes.includes(note);
    if (isPressed)
      playSound(renderNotes([{ note, startSec: 0, durationSec: KEY_TONE_DURATION_SEC }]));
    updateKeyboard((state) => setKeyPressed(state, note, isPressed), { isLatching: true });
  }

  return (
    <Screen>
      <AppBar title={t`Chord trainer`} />
      <ScrollContent maxWidth={MAX_WIDTHS.form}>
        {round ? (
          <RoundCard round={round} onSkip={skipTarget} onRestart={beginRound} onEnd={endRound} />
        ) : (
          <Card style={styles.card}>
            <Text variant="title">{t`Play ten chords as fast as you can.`}</Text>
            <ChoiceChips
              label={t`Difficulty`}
              options={TRAINER_LEVELS.map((value) => ({ value, label: levelNames[value] }))}
              value={level}
              onChange={setLevel}
            />
            {bestScore > 0 && (
              <Text variant="supporting" color="textMuted">{t`Your best score: ${bestScore}`}</Text>
            )}
            <Button icon="play" label={t`Start`} onPress={beginRound} />
          </Card>
        )}
        <RowCard>
          {isMidiEnabled ? (
            <MidiInputList listener={midiListener} />
          ) : (
            <ListRow
              icon="midi-port"
              title={t`Connect a MIDI keyboard`}
              onPress={() => setIsMidiEnabled(true)}
            />
          )}
        </RowCard>
      </ScrollContent>
      <BottomBar style={styles.keys}>
        <Text
          testID="played-chord"
          aria-live="polite"
          variant="title"
          color={playedChord ? "accent" : "textMuted"}
          maxFontSizeMultiplier={1.3}
          style={styles.played}
        >
          {playedChord
            ? t`You are playing ${playedName}`
            : playedName || t`Tap keys to build a chord`}
        </Text>
        <VoiceOverAnnouncement text={playedChord && !round ? playedName : ""} />
        <OnScreenKeys soundingNotes={keyboard.soundingNotes} onToggle={toggleKey} />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  keys: {
    width: "100%",
    maxWidth: MAX_WIDTHS.form,
    alignSelf: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  played: { textAlign: "center" },
});
