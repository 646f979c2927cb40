import { createHannWindow, createRealFft } from "../../audio/fft";
import type { Spectrum } from "../mixer/model";

const FFT_SIZE = 4096;
const HOP_SIZE = 2048;
const MAX_FREQUENCY_HZ = 16_000;
/** Makes a full-scale sine read 0 dB through a Hann window. */
const POWER_SCALE = (4 / FFT_SIZE) ** 2;
const MIN_POWER = 1e-13;

/** Returns a function that takes blocks of any length, and reports a spectrum about every 45 ms. */
export function createSpectrumAnalyzer(
  sampleRate: number,
  onSpectrum: (spectrum: Spectrum, timeMs: number) => void,
): (samples: Float32Array) => void {
  const fft = createRealFft(FFT_SIZE);
  const hannWindow = createHannWindow(FFT_SIZE);
  const binWidthHz = sampleRate / FFT_SIZE;
  const binCount = Math.min(FFT_SIZE / 2, Math.floor(MAX_FREQUENCY_HZ / binWidthHz));
  const frequenciesHz = Array.from({ length: binCount }, (_, bin) => bin * binWidthHz);
  const frame = new Float32Array(FFT_SIZE);
  const windowedFrame = new Float64Array(FFT_SIZE);
  let frameLength = 0;
  let sampleCount = 0;

  function analyzeFrame(): void {
    for (let index = 0; index < FFT_SIZE; index++)
      windowedFrame[index] = frame[index]! * hannWindow[index]!;
    fft.transform(windowedFrame);
    const { real, imaginary } = fft;
    const levelsDb = new Float32Array(binCount);
    for (let bin = 0; bin < binCount; bin++) {
      const power = real[bin]! * real[bin]! + imaginary[bin]! * imaginary[bin]!;
      levelsDb[bin] = 10 * Math.log10(power * POWER_SCALE + MIN_POWER);
    }
    onSpectrum({ frequenciesHz, levelsDb }, (1000 * sampleCount) / sampleRate);
  }

  return (samples) => {
    let offset = 0;
    while (offset < samples.length) {
      const block = samples.subarray(offset, offset + FFT_SIZE - frameLength);
      frame.set(block, frameLength);
      frameLength += block.length;
      sampleCount += block.length;
      offset += block.length;
      if (frameLength < FFT_SIZE) return;
      analyzeFrame();
      frame.copyWithin(0, HOP_SIZE);
      frameLength -= HOP_SIZE;
    }
  };
}
