import type { MainsHum } from "./mains-hum";
import type { NoiseFloor } from "./noise-floor";
import type { Spectrum } from "./spectrum";
import { FloatCell } from "./float-cell";

const MAX_PEAK_COUNT = 24;
const MIN_PEAK_HZ = 26;
/** All ratios are of power. */
const MIN_SIGNAL_TO_NOISE = 6;
const MIN_SIGNAL_TO_HUM = 3;
/** Above the Hann window's highest side lobe, which is 31.5 dB down. */
const MIN_RATIO_TO_STRONGEST = 2e-3;
/** -90 dBFS. */
const MIN_POWER = 1e-9;
/** Compresses power so that weak partials still count as evidence of a fundamental. */
const SALIENCE_EXPONENT = 0.35;
/** Subtracting part of the threshold fades in the salience of a marginal peak. */
const THRESHOLD_SUBTRACTION = 0.8;

/** The peaks of one spectrum in ascending frequency, as parallel arrays of length `count`. */
export class PeakList {
  count = 0;
  readonly totalSalience = new FloatCell();
  readonly strongestPower = new FloatCell();
  readonly frequenciesHz = new Float64Array(MAX_PEAK_COUNT);
  readonly powers = new Float64Array(MAX_PEAK_COUNT);
  readonly noisePowers = new Float64Array(MAX_PEAK_COUNT);
  readonly saliences = new Float64Array(MAX_PEAK_COUNT);

  update(spectrum: Spectrum, noiseFloor: NoiseFloor, hum: MainsHum): void {
    const { power, binCount } = spectrum;
    const firstBin = Math.round(MIN_PEAK_HZ / spectrum.binHz);
    let strongestPower = 0;
    for (let bin = firstBin; bin < binCount; bin++) {
      if (power[bin]! > strongestPower) strongestPower = power[bin]!;
    }
    const minPower = Math.max(MIN_POWER, strongestPower * MIN_RATIO_TO_STRONGEST);
    this.strongestPower.set(strongestPower);
    this.count = 0;
    this.totalSalience.set(0);
    for (let bin = firstBin; bin < binCount; bin++) {
      const binPower = power[bin]!;
      if (binPower < minPower || binPower < power[bin + 1]! || binPower <= power[bin - 1]!)
        continue;
      const noisePower = noiseFloor.getPower(bin);
      if (binPower < MIN_SIGNAL_TO_NOISE * noisePower) continue;
      const frequencyHz = spectrum.interpolatePeakHz(bin);
      const humPower = hum.getPower(frequencyHz);
      if (binPower < MIN_SIGNAL_TO_HUM * humPower) continue;

      const salience =
        (binPower - THRESHOLD_SUBTRACTION * Math.max(minPower, MIN_SIGNAL_TO_NOISE * noisePower)) **
        SALIENCE_EXPONENT;
      this.frequenciesHz[this.count] = frequencyHz;
      this.powers[this.count] = binPower;
      this.noisePowers[this.count] = noisePower + humPower;
      this.saliences[this.count] = salience;
      this.totalSalience.set(this.totalSalience.get() + salience);
      if (++this.count === MAX_PEAK_COUNT) return;
    }
  }
}
