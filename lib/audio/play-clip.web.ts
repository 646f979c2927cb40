import {
  type AudioClip,
  PCM_FULL_SCALE,
  SYNTHESIS_SAMPLE_RATE,
} from "@worship/core/audio/audio-clip";
import type { Playback, PlaybackOptions } from "./playback";

let sharedContext: AudioContext | undefined;

/** Plays `clip` through Web Audio, which loops it without a gap. */
export async function playClip(
  { samples, sampleRate }: AudioClip,
  { isLooping = false, onEnd }: PlaybackOptions = {},
): Promise<Playback> {
  const context = (sharedContext ??= new AudioContext({ sampleRate: SYNTHESIS_SAMPLE_RATE }));
  await context.resume();
  const buffer = context.createBuffer(1, samples.length, sampleRate);
  buffer.copyToChannel(
    new Float32Array(samples).map((sample) => sample / PCM_FULL_SCALE),
    0,
  );

  const source = new AudioBufferSourceNode(context, { buffer, loop: isLooping });
  const startTimeSec = context.currentTime;
  source.onended = () => onEnd?.();
  source.connect(context.destination);
  source.start(startTimeSec);
  return {
    getPositionSec: () => (context.currentTime - startTimeSec) % buffer.duration,
    stop() {
      source.onended = null;
      source.stop();
      source.disconnect();
    },
  };
}
