import type { AudioClip } from "@worship/core/audio/audio-clip";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useServices } from "../services/services";
import type { Playback, PlaybackOptions } from "./playback";

/** Plays `clip` until it changes or the component unmounts. Returns a getter of the position. */
export function useClipPlayback(
  clip: AudioClip | null,
  { isLooping, onEnd, onError }: PlaybackOptions & { readonly onError: () => void },
): Playback["getPositionSec"] {
  const { playClip } = useServices().audio;
  const playbackRef = useRef<Playback>(null);
  const handleEnd = useEffectEvent(() => onEnd?.());
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    if (!clip) return;
    playbackRef.current = null;
    const pendingPlayback = playClip(clip, { isLooping, onEnd: () => handleEnd() }).then(
      (playback) => (playbackRef.current = playback),
      () => handleError(),
    );
    return () => void pendingPlayback.then((playback) => playback?.stop());
  }, [clip, isLooping, playClip]);
  return useCallback(() => playbackRef.current?.getPositionSec() ?? 0, []);
}
