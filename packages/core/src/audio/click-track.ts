import { type AudioClip, PCM_FULL_SCALE, SYNTHESIS_SAMPLE_RATE } from "./audio-clip";

export interface Meter {
  readonly beatsPerMinute: number;
  readonly beatsPerBar: number;
}

const CLICK_DURATION_SEC = 0.04;
const CLICK_DECAY_SEC = 0.007;
/** A loop is rounded by at most half a sample, so this length bounds drift to 0.7 ms in 10 minutes. */
const MIN_LOOP_DURATION_SEC = 20;

function renderClick(frequencyHz: number, gain: number): Int16Array {
  return new Int16Array(CLICK_DURATION_SEC * SYNTHESIS_SAMPLE_RATE).map((_, index) => {
    const timeSec = index / SYNTHESIS_SAMPLE_RATE;
    const envelope = gain * PCM_FULL_SCALE * Math.exp(-timeSec / CLICK_DECAY_SEC);
    return envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}

/** Rounds each beat from the start of the clip, so rounding errors do not accumulate. */
export function getBeatSampleIndex({ beatsPerMinute }: Meter, beat: number): number {
  return Math.round((beat * 60 * SYNTHESIS_SAMPLE_RATE) / beatsPerMinute);
}

export function createSilentBeats(meter: Meter, beatCount: number): AudioClip {
  return {
    samples: new Int16Array(getBeatSampleIndex(meter, beatCount)),
    sampleRate: SYNTHESIS_SAMPLE_RATE,
  };
}

/** Adds a click to every beat of the clip, in place. A downbeat peaks at `level` of full scale. */
export function mixClicks({ samples }: AudioClip, meter: Meter, level: number): void {
  const accentedClick = renderClick(1760, level);
  const plainClick = renderClick(1320, 0.7 * level);
  for (let beat = 0; getBeatSampleIndex(meter, beat) < samples.length; beat++) {
    const click = beat % meter.beatsPerBar === 0 ? accentedClick : plainClick;
    const offset = getBeatSampleIndex(meter, beat);
    for (let index = 0; index < click.length; index++) samples[offset + index]! += click[index]!;
  }
}

export function renderClicks(meter: Meter, beatCount: number): AudioClip {
  const clip = createSilentBeats(meter, beatCount);
  mixClicks(clip, meter, 0.9);
  return clip;
}

/** Renders whole bars to be looped by the audio clock, so no JavaScript timer affects the tempo. */
export function renderClickLoop(meter: Meter): AudioClip {
  const barDurationSec = (60 * meter.beatsPerBar) / meter.beatsPerMinute;
  return renderClicks(meter, Math.ceil(MIN_LOOP_DURATION_SEC / barDurationSec) * meter.beatsPerBar);
}
