import { type Meter, renderClickLoop } from "@worship/core/audio/click-track";
import { useMemo } from "react";
import { useClipPlayback } from "./use-clip-playback";

/** Plays a click while mounted with a non-null `meter`. A new meter restarts on the downbeat. */
export function useMetronome(meter: Meter | null, onError: () => void): void {
  const beatsPerMinute = meter?.beatsPerMinute;
  const beatsPerBar = meter?.beatsPerBar;
  const clip = useMemo(
    () => (beatsPerMinute && beatsPerBar ? renderClickLoop({ beatsPerMinute, beatsPerBar }) : null),
    [beatsPerMinute, beatsPerBar],
  );
  useClipPlayback(clip, { isLooping: true, onError });
}
