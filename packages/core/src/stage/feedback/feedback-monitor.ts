import type { Spectrum } from "../mixer/model";
import { createFeedbackDetector, type Howl } from "./feedback-detector";
import { createSpectrumAnalyzer } from "./spectrum-analyzer";

const DISPLAY_INTERVAL_MS = 90;
/** A howl that goes on is reported again after this long. */
const REPEAT_INTERVAL_MS = 4000;
const SAME_HOWL_OCTAVES = 1 / 8;

interface FeedbackHandlers {
  /** Called about 10 times a second. */
  readonly onDisplayFrame: (spectrum: Spectrum) => void;
  readonly onNewHowl: (howl: Howl) => void;
}

/** Takes one source: either a desk's spectra or a microphone's samples. */
export interface FeedbackMonitor {
  readonly pushSpectrum: (spectrum: Spectrum, timeMs: number) => void;
  readonly pushSamples: (samples: Float32Array, sampleRate: number) => void;
}

export function createFeedbackMonitor({
  onDisplayFrame,
  onNewHowl,
}: FeedbackHandlers): FeedbackMonitor {
  const detectFeedback = createFeedbackDetector();
  let analyzer: { sampleRate: number; analyzeSamples: (samples: Float32Array) => void } | undefined;
  let lastDisplayMs = -Infinity;
  let recentReports: { frequencyHz: number; timeMs: number }[] = [];

  function pushSpectrum(spectrum: Spectrum, timeMs: number): void {
    if (Math.abs(timeMs - lastDisplayMs) >= DISPLAY_INTERVAL_MS) {
      lastDisplayMs = timeMs;
      onDisplayFrame(spectrum);
    }
    const [howl] = detectFeedback(spectrum, timeMs);
    if (!howl) return;
    recentReports = recentReports.filter(
      (report) => Math.abs(timeMs - report.timeMs) < REPEAT_INTERVAL_MS,
    );
    if (
      recentReports.some(
        ({ frequencyHz }) =>
          Math.abs(Math.log2(frequencyHz / howl.frequencyHz)) < SAME_HOWL_OCTAVES,
      )
    )
      return;
    recentReports.push({ frequencyHz: howl.frequencyHz, timeMs });
    onNewHowl(howl);
  }

  return {
    pushSpectrum,
    pushSamples: (samples, sampleRate) => {
      if (analyzer?.sampleRate !== sampleRate)
        analyzer = { sampleRate, analyzeSamples: createSpectrumAnalyzer(sampleRate, pushSpectrum) };
      analyzer.analyzeSamples(samples);
    },
  };
}
