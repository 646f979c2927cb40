export interface PlaybackOptions {
  readonly isLooping?: boolean;
  /** Called when the clip plays to its end, but not after `stop`. */
  readonly onEnd?: () => void;
}

export interface Playback {
  /** Returns the position within the clip, from the audio clock. */
  readonly getPositionSec: () => number;
  readonly stop: () => void;
}
