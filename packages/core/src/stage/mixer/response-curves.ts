import type { EqType } from "./model";

export interface EqBand {
  readonly type: EqType;
  readonly frequencyHz: number;
  readonly gainDb: number;
  readonly q: number;
}

/** Uses the analogue prototypes of Bristow-Johnson's "Audio EQ Cookbook"; a desk's own curves differ a little. */
function computeBandGainDb({ type, frequencyHz, gainDb, q }: EqBand, atHz: number): number {
  const isMirrored = type === "highShelf" || type === "highCut";
  const ratio = isMirrored ? frequencyHz / atHz : atHz / frequencyHz;
  const amplitude = 10 ** (gainDb / 40);
  if (type === "lowCut" || type === "highCut") return -10 * Math.log10(1 + ratio ** -4);
  if (type === "lowShelf" || type === "highShelf")
    return (
      10 *
      Math.log10(
        (amplitude ** 2 * (amplitude ** 2 + ratio ** 4)) / (1 + amplitude ** 2 * ratio ** 4),
      )
    );
  const detuning = (1 - ratio ** 2) ** 2;
  const damping = (ratio / q) ** 2;
  return (
    10 * Math.log10((detuning + damping * amplitude ** 2) / (detuning + damping / amplitude ** 2))
  );
}

export function computeEqGainDb(bands: readonly EqBand[], atHz: number): number {
  return bands.reduce((totalDb, band) => totalDb + computeBandGainDb(band, atHz), 0);
}

export function computeCompressorOutputDb(
  inputDb: number,
  settings: { thresholdDb: number; ratio: number; kneeDb: number; gainDb: number },
): number {
  const { thresholdDb, ratio, kneeDb, gainDb } = settings;
  const overshootDb = inputDb - thresholdDb;
  const isInKnee = Math.abs(overshootDb) < kneeDb / 2;
  const excessDb = isInKnee
    ? (overshootDb + kneeDb / 2) ** 2 / (2 * kneeDb)
    : Math.max(0, overshootDb);
  return inputDb - excessDb * (1 - 1 / ratio) + gainDb;
}

const EXPANDER_RATIOS: Readonly<Record<string, number>> = { EXP2: 2, EXP3: 3, EXP4: 4 };

export function computeGateOutputDb(
  inputDb: number,
  { thresholdDb, rangeDb, mode }: { thresholdDb: number; rangeDb: number; mode: string },
): number {
  if (mode === "DUCK") return inputDb > thresholdDb ? inputDb - rangeDb : inputDb;
  if (inputDb >= thresholdDb) return inputDb;
  const ratio = EXPANDER_RATIOS[mode] ?? Infinity;
  return inputDb - Math.min(rangeDb, (thresholdDb - inputDb) * (ratio - 1));
}
