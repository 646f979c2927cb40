import { useEffect, useEffectEvent, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { useServices } from "../services/services";
import { MicrophoneError, type MicrophoneErrorKind, type SampleHandler } from "./microphone-stream";

interface MicrophoneOptions {
  readonly isEnabled: boolean;
  /** By default the microphone is released while the app is in the background. */
  readonly runsInBackground?: boolean;
  readonly onSamples: SampleHandler;
}

export interface MicrophoneState {
  readonly isListening: boolean;
  readonly errorKind: MicrophoneErrorKind | null;
  readonly retry: () => void;
}

/** Resolves when the previous stream has stopped, since stopping one ends the iOS audio session. */
let previousStreamStopped: Promise<unknown> = Promise.resolve();

/** Streams microphone samples while mounted and enabled, and releases the microphone otherwise. */
export function useMicrophone({
  isEnabled,
  runsInBackground = false,
  onSamples,
}: MicrophoneOptions): MicrophoneState {
  const { hasMicrophonePermission, startMicrophone } = useServices().audio;
  const [isListening, setIsListening] = useState(false);
  const [isInBackground, setIsInBackground] = useState(false);
  const [errorKind, setErrorKind] = useState<MicrophoneErrorKind | null>(null);
  const shouldCapture = isEnabled && (runsInBackground || !isInBackground) && errorKind === null;
  const handleSamples = useEffectEvent(onSamples);

  useEffect(() => {
    if (!shouldCapture) return;
    let isCurrent = true;
    const pendingStream = previousStreamStopped.then(async () => {
      if (!isCurrent) return null;
      try {
        const stream = await startMicrophone({
          onSamples(samples, sampleRate) {
            if (isCurrent) handleSamples(samples, sampleRate);
          },
          onError: setErrorKind,
        });
        setIsListening(isCurrent);
        return stream;
      } catch (error) {
        if (isCurrent) setErrorKind(error instanceof MicrophoneError ? error.kind : "busy");
        return null;
      }
    });
    return () => {
      isCurrent = false;
      setIsListening(false);
      previousStreamStopped = Promise.allSettled([pendingStream.then((stream) => stream?.stop())]);
    };
  }, [shouldCapture, startMicrophone]);

  // Android's permission dialog also backgrounds the app, so only a running stream is suspended,
  // and an error is cleared only when clearing it cannot open that dialog again.
  const handleAppState = useEffectEvent(async (appState: AppStateStatus) => {
    if (appState === "background" && isListening) setIsInBackground(true);
    if (appState !== "active") return;
    setIsInBackground(false);
    if (errorKind && (await hasMicrophonePermission())) setErrorKind(null);
  });
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (appState) => void handleAppState(appState),
    );
    return () => subscription.remove();
  }, []);

  return { isListening, errorKind, retry: () => setErrorKind(null) };
}
