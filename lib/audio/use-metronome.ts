import { type Meter, renderClickLoop } from "@worship/core/audio/click-track";
import { useEffect, useEffectEvent } from "react";
import { playClip } from "./play-clip";

/** Plays a click while mounted with a non-null `meter`. A new meter restarts on the downbeat. */
export function useMetronome(meter: Meter | null, onError: () => void): void {
  const beatsPerMinute = meter?.beatsPerMinute;
  const beatsPerBar = meter?.beatsPerBar;
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!beatsPerMinute || !beatsPerBar) return;
    const clip = renderClickLoop({ beatsPerMinute, beatsPerBar });
    const pendingPlayback = playClip(clip, { isLooping: true }).catch(() => reportError());
    return () => void pendingPlayback.then((playback) => playback?.stop());
  }, [beatsPerMinute, beatsPerBar]);
}
