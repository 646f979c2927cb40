import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { TunerReading } from "@worship/core/audio/note-tuner";
import { getNoteName, getOctave } from "@worship/core/music/pitch";
import { openSettings } from "expo-linking";
import { useEffect, useEffectEvent, useRef } from "react";
import { holdResource } from "@/lib/network/hold-resource";
import { lockScreenPitch } from "@/lib/system/lock-screen-pitch";
import type { PitchContent } from "@/lib/system/system-types";
import { showToast } from "@/src/components/overlays/toast";
import { formatCents } from "./format-cents";

type ReadingListener = (reading: TunerReading | null) => void;

/** Both systems drop updates that come much faster. */
const UPDATE_INTERVAL_MS = 500;
/** A forgotten tuner must not listen through a whole service. */
const SESSION_TIMEOUT_MS = 15 * 60_000;

function describeReading(reading: TunerReading | null): PitchContent {
  const labels = { tunerLabel: i18n._(msg`Tuner`), stopLabel: i18n._(msg`Stop`) };
  if (!reading)
    return {
      ...labels,
      title: labels.tunerLabel,
      text: i18n._(msg`Play one note`),
      cents: 0,
      isLocked: false,
    };
  const { targetNote, isLocked } = reading;
  const cents = Math.round(reading.cents);
  const offset = formatCents(cents);
  const title = `${getNoteName(targetNote)}${getOctave(targetNote)}`;
  return {
    ...labels,
    title,
    text: i18n._(isLocked ? msg`In tune` : msg`${offset} cents`),
    cents,
    isLocked,
  };
}

/**
 * Keeps the pitch on the lock screen while `isEnabled`, and returns the listener to call with each
 * reading. `onStop` is called when the user presses Stop, permission is refused or time runs out.
 */
export function useLockScreenTuner(isEnabled: boolean, onStop: () => void): ReadingListener {
  const listenerRef = useRef<ReadingListener>(null);
  const handleStop = useEffectEvent(onStop);

  useEffect(() => {
    if (!isEnabled || !lockScreenPitch) return;
    const { start } = lockScreenPitch;
    async function openSession(): Promise<() => void> {
      const session = await start(describeReading(null), () => handleStop());
      const startedAtMs = Date.now();
      let updatedAtMs = 0;
      // Android pauses timers in the background, so the readings drive both limits.
      listenerRef.current = (reading) => {
        const nowMs = Date.now();
        if (nowMs - startedAtMs >= SESSION_TIMEOUT_MS) return handleStop();
        if (nowMs - updatedAtMs < UPDATE_INTERVAL_MS) return;
        updatedAtMs = nowMs;
        session.update(describeReading(reading));
      };
      return () => {
        listenerRef.current = null;
        session.stop();
      };
    }
    return holdResource(openSession, {
      onError: () => {
        handleStop();
        showToast(
          i18n._(msg`To show the tuner on the lock screen, allow it in this app's settings.`),
          {
            label: i18n._(msg`Open settings`),
            onPress: () => void openSettings(),
          },
        );
      },
    });
  }, [isEnabled]);

  return (reading) => listenerRef.current?.(reading);
}
