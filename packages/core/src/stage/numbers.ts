export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function isIntegerInRange(value: number, { min, max }: NumberRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** Returns `[1, 2, …, count]`. */
export function listOrdinals(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index + 1);
}

/** An amplitude of 1 is 0 dB. Zero, negative and NaN amplitudes give -Infinity. */
export function convertAmplitudeToDb(amplitude: number): number {
  return amplitude > 0 ? 20 * Math.log10(amplitude) : -Infinity;
}
