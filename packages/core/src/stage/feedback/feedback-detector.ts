import type { Spectrum } from "../mixer/model";
import { findSpectralPeaks, type SpectralPeak } from "./spectral-peaks";

// The criteria are those that van Waterschoot and Moonen compare in JAES 58(11), 2010: level,
// prominence, persistence, harmonics and growth.

const MIN_FREQUENCY_HZ = 100;
const MIN_LEVEL_DB = -55;
const MIN_PROMINENCE_DB = 12;
/** Peaks further than this below the loudest bin do not count as a note's partials. */
const DYNAMIC_RANGE_DB = 45;
const HISTORY_MS = 1500;
const MAX_FRAME_GAP_MS = 300;

/** A faster growth needs less time to be told from a note's attack. */
const GROWTH_TESTS = [
  { spanMs: 300, minGrowthDb: 6 },
  { spanMs: 170, minGrowthDb: 12 },
];
const MAX_GROWTH_DEVIATION = 0.05;
/** A steeper rise looks like a pluck. A howl that fast is caught once it holds its level. */
const MAX_GROWTH_DB_PER_MS = 0.22;
/** A growing howl may be this far below the loudest peak. */
const GROWING_MARGIN_DB = 12;

const STEADY_SPAN_MS = 270;
/** For a peak with no recent onset. */
const LONG_STEADY_SPAN_MS = 1000;
const MAX_STEADY_DROP_DB = 1;
/** A howl that has stopped growing is at least this far above every other peak. */
const STEADY_LEAD_DB = 5;

const ONSET_RISE_DB = 5;
const ONSET_SPAN_MS = 100;
/** After this long, the partials that began with a note may have died away. */
const MAX_ONSET_AGE_MS = 600;
const NEW_HIGH_MARGIN_DB = 3;
/** A partial of the same note makes at least this share of a peak's rise. */
const MIN_SHARED_RISE = 0.5;
/** The frequency ratios between a note's strongest partials. */
const PARTIAL_RATIOS = [2, 3, 1 / 2, 1 / 3, 3 / 2, 2 / 3, 4 / 3, 3 / 4];

export type Howl = Pick<SpectralPeak, "frequencyHz" | "levelDb" | "prominenceDb">;

interface Frame {
  readonly timeMs: number;
  readonly levelsDb: ArrayLike<number>;
}

/** Returns the fewest latest frames that cover `spanMs`, or none when the history is shorter. */
function getLatestFrames(history: readonly Frame[], spanMs: number): Frame[] {
  const startIndex = history.findLastIndex(
    ({ timeMs }) => history.at(-1)!.timeMs - timeMs >= spanMs,
  );
  return startIndex < 0 ? [] : history.slice(startIndex);
}

function getRiseDb(frames: readonly Frame[], bin: number): number {
  return frames.at(-1)!.levelsDb[bin]! - frames[0]!.levelsDb[bin]!;
}

/** A feedback loop gains the same dB each second, whereas a note's attack slows down. */
function isGrowingLinearly(frames: readonly Frame[], bin: number, minGrowthDb: number): boolean {
  if (frames.length < 4) return false;
  const first = frames[0]!;
  const growthDb = getRiseDb(frames, bin);
  const slope = growthDb / (frames.at(-1)!.timeMs - first.timeMs);
  if (growthDb < minGrowthDb || slope > MAX_GROWTH_DB_PER_MS) return false;
  const getDeviationDb = ({ levelsDb, timeMs }: Frame): number =>
    Math.abs(levelsDb[bin]! - first.levelsDb[bin]! - slope * (timeMs - first.timeMs));
  return frames.every((frame) => getDeviationDb(frame) <= MAX_GROWTH_DEVIATION * growthDb);
}

function isHoldingLevel(frames: readonly Frame[], bin: number): boolean {
  let highestDb = -Infinity;
  for (const { levelsDb } of frames) {
    highestDb = Math.max(highestDb, levelsDb[bin]!);
    if (highestDb - levelsDb[bin]! > MAX_STEADY_DROP_DB) return false;
  }
  return frames.length > 0;
}

function findPartials(peak: SpectralPeak, peaks: readonly SpectralPeak[]): SpectralPeak[] {
  return peaks.filter(({ frequencyHz, binWidthHz }) => {
    const toleranceHz = Math.max(0.7 * binWidthHz, 0.008 * frequencyHz);
    return PARTIAL_RATIOS.some(
      (ratio) => Math.abs(frequencyHz - ratio * peak.frequencyHz) <= toleranceHz,
    );
  });
}

function hasRisenAlone(
  frames: readonly Frame[],
  peak: SpectralPeak,
  partials: readonly SpectralPeak[],
): boolean {
  const sharedRiseDb = MIN_SHARED_RISE * getRiseDb(frames, peak.bin);
  return partials.every(({ bin }) => getRiseDb(frames, bin) < sharedRiseDb);
}

/** A partial that beats against another string swells too, but only back to where it was. */
function isNewHigh(
  { bin, levelDb }: SpectralPeak,
  history: readonly Frame[],
  riseStart: Frame,
): boolean {
  return history.every(
    ({ timeMs, levelsDb }) =>
      timeMs > riseStart.timeMs || levelDb - levelsDb[bin]! >= NEW_HIGH_MARGIN_DB,
  );
}

function isGrowingHowl(
  peak: SpectralPeak,
  peaks: readonly SpectralPeak[],
  history: readonly Frame[],
): boolean {
  return GROWTH_TESTS.some(({ spanMs, minGrowthDb }) => {
    const frames = getLatestFrames(history, spanMs);
    if (!isGrowingLinearly(frames, peak.bin, minGrowthDb) || !isNewHigh(peak, history, frames[0]!))
      return false;
    // A note that merely starts during the growth rises in one half of it; a crescendo rises in both.
    const middleIndex = frames.length >> 1;
    const halves = [frames.slice(0, middleIndex + 1), frames.slice(middleIndex)];
    return findPartials(peak, peaks).every((partial) =>
      halves.some((half) => hasRisenAlone(half, peak, [partial])),
    );
  });
}

function isSteadyHowl(
  peak: SpectralPeak,
  peaks: readonly SpectralPeak[],
  history: readonly Frame[],
): boolean {
  const isDominant = peaks.every(
    (other) =>
      other === peak ||
      other.frequencyHz < MIN_FREQUENCY_HZ ||
      peak.levelDb - other.levelDb >= STEADY_LEAD_DB,
  );
  if (!isDominant || !isHoldingLevel(getLatestFrames(history, STEADY_SPAN_MS), peak.bin))
    return false;
  const partials = findPartials(peak, peaks);
  const onset = history.findLast(
    ({ levelsDb }) => peak.levelDb - levelsDb[peak.bin]! >= ONSET_RISE_DB,
  );
  if (!onset || history.at(-1)!.timeMs - onset.timeMs > MAX_ONSET_AGE_MS)
    return (
      partials.length === 0 &&
      isHoldingLevel(getLatestFrames(history, LONG_STEADY_SPAN_MS), peak.bin)
    );
  const onsetFrames = history.filter(
    ({ timeMs }) => Math.abs(timeMs - onset.timeMs) <= ONSET_SPAN_MS,
  );
  return isNewHigh(peak, history, onset) && hasRisenAlone(onsetFrames, peak, partials);
}

/**
 * Returns a function that takes successive spectra and gives the howls in each, loudest first.
 * It keeps a reference to recent `levelsDb`, so the caller must not reuse those arrays.
 */
export function createFeedbackDetector(): (spectrum: Spectrum, timeMs: number) => Howl[] {
  let history: Frame[] = [];

  return (spectrum, timeMs) => {
    const { levelsDb } = spectrum;
    const gapMs = timeMs - (history.at(-1)?.timeMs ?? timeMs);
    history =
      gapMs < 0 || gapMs > MAX_FRAME_GAP_MS
        ? []
        : history.filter((frame) => timeMs - frame.timeMs <= HISTORY_MS);
    history.push({ timeMs, levelsDb });

    let loudestDb = -Infinity;
    for (let bin = 0; bin < levelsDb.length; bin++)
      if (levelsDb[bin]! > loudestDb) loudestDb = levelsDb[bin]!;
    if (loudestDb < MIN_LEVEL_DB) return [];
    const peaks = findSpectralPeaks(spectrum, loudestDb - DYNAMIC_RANGE_DB);
    const candidates = peaks
      .filter(
        ({ frequencyHz, levelDb }) => frequencyHz >= MIN_FREQUENCY_HZ && levelDb >= MIN_LEVEL_DB,
      )
      .sort((left, right) => right.levelDb - left.levelDb);
    return candidates.filter(
      (peak) =>
        peak.prominenceDb >= MIN_PROMINENCE_DB &&
        candidates[0]!.levelDb - peak.levelDb <= GROWING_MARGIN_DB &&
        (isGrowingHowl(peak, peaks, history) || isSteadyHowl(peak, peaks, history)),
    );
  };
}
