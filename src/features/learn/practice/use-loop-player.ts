import { useLingui } from "@lingui/react/macro";
import {
  getChordIndexAt,
  type PracticeLoop,
  renderPracticeLoop,
} from "@worship/core/learn/practice-loop";
import { useEffect, useMemo, useState } from "react";
import { useClipPlayback } from "@/lib/audio/use-clip-playback";
import { PLAYBACK_FAILED_MESSAGE } from "@/src/components/diagrams/use-sound-player";
import { showToast } from "@/src/components/overlays/toast";

interface LoopPlayer {
  readonly isPlaying: boolean;
  /** The index of the sounding chord, or -1 for none. */
  readonly chordIndex: number;
  readonly togglePlayback: () => void;
}

const POSITION_POLL_INTERVAL_MS = 50;

/** Loops `loop`, restarting when it changes. The highlighted chord follows the audio clock. */
export function useLoopPlayer(loop: PracticeLoop): LoopPlayer {
  const { t } = useLingui();
  const [isPlaying, setIsPlaying] = useState(false);
  const [chordIndex, setChordIndex] = useState(-1);
  const clip = useMemo(() => (isPlaying ? renderPracticeLoop(loop) : null), [isPlaying, loop]);
  const getPositionSec = useClipPlayback(clip, {
    isLooping: true,
    onError() {
      setIsPlaying(false);
      showToast(t(PLAYBACK_FAILED_MESSAGE));
    },
  });
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(
      () => setChordIndex(getChordIndexAt(loop, getPositionSec())),
      POSITION_POLL_INTERVAL_MS,
    );
    return () => {
      clearInterval(timer);
      setChordIndex(-1);
    };
  }, [isPlaying, loop, getPositionSec]);
  return { isPlaying, chordIndex, togglePlayback: () => setIsPlaying(!isPlaying) };
}
