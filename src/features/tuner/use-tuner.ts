import { ChordRecognizer, type RecognizedChord } from "@worship/core/audio/chord-recognizer";
import { NoteTuner, type TunerReading, type TunerSettings } from "@worship/core/audio/note-tuner";
import { parseMidiNote } from "@worship/core/music/pitch";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { SampleHandler } from "@/lib/audio/microphone-stream";
import { type MicrophoneState, useMicrophone } from "@/lib/audio/use-microphone";
import { useLockScreenTuner } from "./use-lock-screen-tuner";
import type { TunerSetup } from "./use-tuner-settings";

export type TunerMode = "notes" | "chords";

interface TunerOptions {
  readonly isEnabled: boolean;
  readonly showsOnLockScreen: boolean;
  readonly onLockScreenStop: () => void;
}

interface TunerState {
  readonly microphone: MicrophoneState;
  readonly reading: TunerReading | null;
  readonly chord: RecognizedChord | null;
}

/** Limits React renders. The strobe animates on the UI thread between readings. */
const DISPLAY_INTERVAL_SEC = 0.08;

function createNoteHandler(
  settings: TunerSettings,
  onReading: (reading: TunerReading | null) => void,
): SampleHandler {
  let tuner: NoteTuner | undefined;
  let pendingSampleCount = 0;
  return (samples, sampleRate) => {
    tuner ??= new NoteTuner(sampleRate, settings);
    tuner.addSamples(samples);
    pendingSampleCount += samples.length;
    if (pendingSampleCount < DISPLAY_INTERVAL_SEC * sampleRate) return;
    pendingSampleCount = 0;
    onReading(tuner.getReading());
  };
}

function createChordHandler(
  a4Hz: number,
  onChord: (chord: RecognizedChord) => void,
): SampleHandler {
  let recognizer: ChordRecognizer | undefined;
  let lastChord: RecognizedChord | null = null;
  return (samples, sampleRate) => {
    recognizer ??= new ChordRecognizer(sampleRate, { a4Hz });
    const chord = recognizer.recognizeChord(samples);
    // The last chord stays on screen after it fades, so its diagram can be read.
    if (chord && chord !== lastChord) onChord(chord);
    lastChord = chord;
  };
}

/** Analyses the microphone while `isEnabled`. Any change of the arguments discards the analysis. */
export function useTuner(
  mode: TunerMode,
  { tuning, a4Hz }: TunerSetup,
  { isEnabled, showsOnLockScreen, onLockScreenStop }: TunerOptions,
): TunerState {
  const [reading, setReading] = useState<TunerReading | null>(null);
  const [chord, setChord] = useState<RecognizedChord | null>(null);
  const handlerRef = useRef<SampleHandler>(null);
  const microphone = useMicrophone({
    isEnabled,
    runsInBackground: showsOnLockScreen,
    onSamples: (samples, sampleRate) => handlerRef.current?.(samples, sampleRate),
  });
  const { isListening } = microphone;
  const showReading = useLockScreenTuner(showsOnLockScreen && isListening, onLockScreenStop);
  const handleReading = useEffectEvent((newReading: TunerReading | null) => {
    setReading(newReading);
    showReading(newReading);
  });

  useEffect(() => {
    if (!isListening) return;
    const stringNotes = tuning.strings.map(parseMidiNote);
    handlerRef.current =
      mode === "notes"
        ? createNoteHandler({ a4Hz, stringNotes }, (newReading) => handleReading(newReading))
        : createChordHandler(a4Hz, setChord);
    return () => {
      handlerRef.current = null;
      setReading(null);
      setChord(null);
    };
  }, [isListening, mode, tuning, a4Hz]);

  return { microphone, reading, chord };
}
