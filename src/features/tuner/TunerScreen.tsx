import { useLingui } from "@lingui/react/macro";
import { renderNotes } from "@worship/core/audio/synthesizer";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, use, useEffect, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { playHaptic } from "@/lib/device/haptics";
import { useScreenAwake } from "@/lib/device/use-screen-awake";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch";
import { Chip } from "@/src/components/controls/Chip";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { useSoundPlayer } from "@/src/components/diagrams/use-sound-player";
import { AppBar } from "@/src/components/layout/AppBar";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { Screen } from "@/src/components/layout/Screen";
import { ThemeContext } from "@/src/components/theme/use-theme";
import { ChordDisplay } from "./ChordDisplay";
import { MicrophoneNotice } from "./MicrophoneNotice";
import { NoteDisplay } from "./NoteDisplay";
import { StringButtons } from "./StringButtons";
import { TUNER_INSTRUMENT_NAMES, TUNING_NAMES } from "./tuner-names";
import { TunerSetupSheet } from "./TunerSetupSheet";
import { type TunerMode, useTuner } from "./use-tuner";
import { useTunerSetup } from "./use-tuner-settings";

const TONE_DURATION_SEC = 2.5;
/** The silent tail keeps the microphone off until the room's reverberation has faded. */
const TONE_OPTIONS = { decaySec: 3, tailSec: 0.5 };
const CHROMATIC_TONES = ["C4", "D4", "E4", "F4", "G4", "A4"];

export function TunerScreen(): ReactNode {
  const { t } = useLingui();
  const appTheme = use(ThemeContext);
  const isFocused = useIsFocused();
  const setup = useTunerSetup();
  const { instrument, tuning, a4Hz } = setup;
  const [mode, setMode] = useState<TunerMode>("notes");
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const [toneNote, setToneNote] = useState<number | null>(null);
  const { isPlaying: isPlayingTone, playSound } = useSoundPlayer();
  const [isLockScreenOn, setIsLockScreenOn] = useState(useLocalSearchParams().lockScreen === "1");
  const hasLockScreen = lockScreenPitch !== null && mode === "notes";
  const { microphone, reading, chord } = useTuner(mode, setup, {
    isEnabled: isFocused && !isPlayingTone,
    showsOnLockScreen: hasLockScreen && isLockScreenOn,
    onLockScreenStop: () => setIsLockScreenOn(false),
  });
  const isLocked = reading?.isLocked ?? false;
  const hasStrings = tuning.strings.length > 0;
  useScreenAwake();
  useEffect(() => {
    if (isLocked) playHaptic("selection");
  }, [isLocked]);

  function toggleTone(note: number): void {
    if (isPlayingTone && note === toneNote) return playSound(null);
    setToneNote(note);
    playSound(
      renderNotes([{ note, startSec: 0, durationSec: TONE_DURATION_SEC }], {
        ...TONE_OPTIONS,
        a4Hz,
      }),
    );
  }

  const setupLabel = [
    t(TUNER_INSTRUMENT_NAMES[instrument]),
    tuning.id !== "standard" && t(TUNING_NAMES[tuning.id]),
    `${a4Hz} Hz`,
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <>
      <ThemeContext value={isLocked ? "inTune" : appTheme}>
        {isLocked && <StatusBar style="light" />}
        <Screen>
          <AppBar title={t`Tuner`} />
          <ScrollView contentContainerStyle={styles.content}>
            <SegmentedControl<TunerMode>
              label={t`Tuner mode`}
              options={[
                { value: "notes", label: t({ message: "Notes", context: "musical notes" }) },
                { value: "chords", label: t`Chords` },
              ]}
              value={mode}
              onChange={setMode}
            />
            <View style={styles.setup}>
              <Chip
                label={setupLabel}
                trailingIcon="menu-down"
                onPress={() => setIsSetupOpen(true)}
              />
              {hasLockScreen && (
                <Chip
                  role="switch"
                  aria-checked={isLockScreenOn}
                  icon="cellphone-lock"
                  label={t`Show on lock screen`}
                  isSelected={isLockScreenOn}
                  onPress={() => setIsLockScreenOn(!isLockScreenOn)}
                />
              )}
            </View>
            <View style={styles.display}>
              {microphone.errorKind && (
                <MicrophoneNotice errorKind={microphone.errorKind} onRetry={microphone.retry} />
              )}
              {!microphone.errorKind && mode === "notes" && (
                <NoteDisplay reading={reading} tuning={tuning} isPlayingTone={isPlayingTone} />
              )}
              {!microphone.errorKind && mode === "chords" && (
                <ChordDisplay recognized={chord} setup={setup} />
              )}
            </View>
          </ScrollView>
          {mode === "notes" && (
            <BottomBar style={styles.strings}>
              <StringButtons
                strings={hasStrings ? tuning.strings : CHROMATIC_TONES}
                activeNote={isPlayingTone ? toneNote : (reading?.targetNote ?? null)}
                onPress={toggleTone}
              />
            </BottomBar>
          )}
        </Screen>
      </ThemeContext>
      {isSetupOpen && <TunerSetupSheet onClose={() => setIsSetupOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  setup: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.sm,
  },
  display: { flexGrow: 1, justifyContent: "center" },
  strings: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
