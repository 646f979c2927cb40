import { useLingui } from "@lingui/react/macro";
import {
  createFeedbackMonitor,
  type FeedbackMonitor,
} from "@worship/core/stage/feedback/feedback-monitor";
import type { MixerSession } from "@worship/core/stage/mixer/mixer-session";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { type MicrophoneState, useMicrophone } from "@/lib/audio/use-microphone";
import { playHaptic } from "@/lib/device/haptics";
import { openRoute } from "@/src/components/layout/open-route";
import { showToast } from "@/src/components/overlays/toast";
import { useActiveMixer } from "../mixer/active-mixer";
import { VALUE_FORMATTERS } from "../mixer/mixer-labels";
import { useMixerState } from "../mixer/use-mixer";
import { useStageSettings } from "../use-stage-settings";
import { useFeedback, useLatestSpectrum } from "./feedback-store";

/** Null unless the microphone is the source. */
export const useFeedbackMicrophone = create<MicrophoneState | null>(() => null);

function createMonitor(): FeedbackMonitor {
  return createFeedbackMonitor({
    onDisplayFrame: (spectrum) => useLatestSpectrum.setState(spectrum, true),
    onNewHowl: (howl) => useFeedback.setState({ howl }),
  });
}

function clearSource(): void {
  useLatestSpectrum.setState(null, true);
  useFeedbackMicrophone.setState(null, true);
}

/** Listens only while the Stage tab is in front, since the tuner needs the microphone too. */
function MicrophoneSource(): null {
  const { t } = useLingui();
  const [monitor] = useState(createMonitor);
  const microphone = useMicrophone({ isEnabled: useIsFocused(), onSamples: monitor.pushSamples });
  useEffect(() => useFeedbackMicrophone.setState(microphone, true), [microphone]);
  useEffect(() => clearSource, []);
  // The Feedback section explains the error itself.
  const { errorKind } = microphone;
  useEffect(() => {
    if (errorKind && useStageSettings.getState().section !== "feedback")
      showToast(t`Feedback alerts have stopped, because the microphone is not available.`);
  }, [errorKind, t]);
  return null;
}

function DeskSource({ session }: { session: MixerSession }): ReactNode {
  useEffect(() => {
    const monitor = createMonitor();
    return session.watchSpectrum((spectrum) => monitor.pushSpectrum(spectrum, Date.now()));
  }, [session]);
  useEffect(() => clearSource, []);
  return useMixerState(session).status === "online" ? null : <MicrophoneSource />;
}

/** Feeds the detector while feedback alerts are on. It never writes to the desk. */
export function FeedbackListener(): ReactNode {
  const { t } = useLingui();
  const { isEnabled, prefersMicrophone, howl } = useFeedback();
  const session = useActiveMixer()?.session;
  const isFocused = useIsFocused();
  const announceHowl = useEffectEvent((frequency: string) => {
    const message = t`Feedback at ${frequency}`;
    playHaptic("warning");
    // A phone's screen reader does not speak a view with the alert role by itself.
    if (isFocused) AccessibilityInfo.announceForAccessibility(message);
    else showToast(message, { label: t`Stage`, onPress: () => openRoute("/stage") });
  });
  useEffect(() => {
    if (howl) announceHowl(VALUE_FORMATTERS.hz(howl.frequencyHz));
  }, [howl]);

  if (!isEnabled) return null;
  return session?.driver.hasSpectrum && !prefersMicrophone ? (
    <DeskSource session={session} />
  ) : (
    <MicrophoneSource />
  );
}
