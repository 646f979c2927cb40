import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { AudioClip } from "@worship/core/audio/audio-clip";
import { useState } from "react";
import { useClipPlayback } from "@/lib/audio/use-clip-playback";
import { showToast } from "../overlays/toast";

export const PLAYBACK_FAILED_MESSAGE = msg`The sound could not be played. Try again.`;

interface SoundPlayer {
  readonly isPlaying: boolean;
  /** Replaces the current sound. Null stops it. */
  readonly playSound: (clip: AudioClip | null) => void;
}

/** Plays one sound at a time, and stops it on unmount. */
export function useSoundPlayer(): SoundPlayer {
  const { t } = useLingui();
  const [clip, setClip] = useState<AudioClip | null>(null);
  useClipPlayback(clip, {
    onEnd: () => setClip(null),
    onError() {
      setClip(null);
      showToast(t(PLAYBACK_FAILED_MESSAGE));
    },
  });
  return { isPlaying: clip !== null, playSound: setClip };
}
