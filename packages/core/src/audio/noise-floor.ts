import type { Spectrum } from "./spectrum";

const BAND_EDGES_HZ = [15, 70, 140, 240, 380, 560, 800, 1150, 1600, Infinity];
const NARROW_BAND_COUNT = 4;
/** For Gaussian noise, the mean power over the geometric mean of the spectrum's local minima. */
const MEAN_TO_MINIMUM_RATIO = 5;
const TRACKING_RATE = 0.15;
/** A rise by more than JUMP_RATIO is usually leakage from a note, so it is followed slowly. */
const JUMP_RATIO = 3;
const JUMP_TRACKING_RATE = 0.05;
const MIN_POWER = 1e-14;

/** Tracks the noise power in each band from the local minima between spectral peaks. */
export class NoiseFloor {
  private readonly edgeBins: Int32Array;
  private readonly bandIndexes: Uint8Array;
  /** Power times window length, which is independent of the window. */
  private readonly densities = new Float64Array(BAND_EDGES_HZ.length - 1).fill(1);
  private updateCount = 0;

  constructor(private readonly spectrum: Spectrum) {
    const { binHz, binCount } = spectrum;
    this.edgeBins = Int32Array.from(BAND_EDGES_HZ, (edgeHz) =>
      Math.min(binCount, Math.round(edgeHz / binHz)),
    );
    this.bandIndexes = new Uint8Array(binCount);
    this.edgeBins.forEach((edgeBin, band) => this.bandIndexes.fill(band, edgeBin));
  }

  update(): void {
    const { power, windowLength } = this.spectrum;
    const { densities, edgeBins } = this;
    this.updateCount++;
    for (let band = 0; band < densities.length; band++) {
      const endBin = edgeBins[band + 1]!;
      let logSum = 0;
      let minimumCount = 0;
      for (let bin = edgeBins[band]!; bin < endBin; bin++) {
        const binPower = power[bin]!;
        if (binPower > power[bin + 1]! || binPower > power[bin - 1]!) continue;
        logSum += Math.log(binPower);
        minimumCount++;
        bin++;
      }
      // A band on the skirt of a strong peak has no local minimum.
      const minimumPower =
        minimumCount > 0
          ? Math.exp(logSum / minimumCount)
          : Math.min(power[edgeBins[band]!]!, power[endBin]!);
      const ratio =
        (MEAN_TO_MINIMUM_RATIO * (minimumPower + MIN_POWER) * windowLength) / densities[band]!;
      densities[band]! *=
        ratio **
        Math.max(1 / this.updateCount, ratio > JUMP_RATIO ? JUMP_TRACKING_RATE : TRACKING_RATE);
    }
  }

  getPower(bin: number): number {
    const { densities } = this;
    const band = this.bandIndexes[bin]!;
    // A narrow band has few minima and can be far too low by chance, so the next two bound it.
    const lowerBound =
      band < NARROW_BAND_COUNT ? Math.sqrt(densities[band + 1]! * densities[band + 2]!) : 0;
    return Math.max(densities[band]!, lowerBound) / this.spectrum.windowLength;
  }
}
