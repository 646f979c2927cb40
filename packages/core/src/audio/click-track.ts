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

/** Renders `beatCount` clicks, each at its exact sample, with an accent on each downbeat. */
export function renderClicks({ beatsPerMinute, beatsPerBar }: Meter, beatCount: number): AudioClip {
  const samplesPerBeat = (60 * SYNTHESIS_SAMPLE_RATE) / beatsPerMinute;
  const samples = new Int16Array(Math.round(beatCount * samplesPerBeat));
  const accentedClick = renderClick(1760, 0.9);
  const plainClick = renderClick(1320, 0.6);
  for (let beat = 0; beat < beatCount; beat++) {
    samples.set(
      beat % beatsPerBar === 0 ? accentedClick : plainClick,
      Math.round(beat * samplesPerBeat),
    );
  }
  return { samples, sampleRate: SYNTHESIS_SAMPLE_RATE };
}

/** Renders whole bars to be looped by the audio clock, so no JavaScript timer affects the tempo. */
export function renderClickLoop(meter: Meter): AudioClip {
  const barDurationSec = (60 * meter.beatsPerBar) / meter.beatsPerMinute;
  return renderClicks(meter, Math.ceil(MIN_LOOP_DURATION_SEC / barDurationSec) * meter.beatsPerBar);
}
