import type { HarmonicSeries } from "./harmonic-series";
import type { PeakList } from "./peak-list";
import type { Spectrum } from "./spectrum";
import { FloatCell } from "./float-cell";

const CENTS_PER_LOG_UNIT = 1200 / Math.LN2;
/** 13 dB. The phase of a weaker partial is unreliable. */
const MIN_PARTIAL_SIGNAL_TO_NOISE = 20;
/** A partial's frequency error at 0 dB signal to noise, as a fraction of the resolution. */
const PHASE_ERROR_SCALE = 0.5;
/** Caps the trust in weak partials of a clean signal, since real strings deviate from the model. */
const MODEL_NOISE_RATIO = 1e-4;
/** Inverse variance of the zero-mean prior on the stretch, in cents per squared harmonic number. */
const STRETCH_PRIOR_WEIGHT = 100;
const STRETCH_RETENTION = 0.95;
const PITCH_RETENTION = 0.85;
const MIN_MOVEMENT_CENTS = 2;
const MOVEMENT_SIGMAS = 3;
const MAX_STRETCH_CENTS = 0.3;

/**
 * Estimates the first partial of a sounding note. As in a strobe tuner, each partial's frequency
 * comes from its phase advance. A weighted regression fits the stiff-string law, which in cents is
 * `pitch + stretch * (harmonic² - 1)`, and frames are averaged by their inverse variance.
 */
export class FrequencyEstimator {
  readonly frequencyHz = new FloatCell();
  /** True when the last frame moved by more than noise explains, which restarts the average. */
  isMoving = false;

  private readonly pitchCents = new FloatCell();
  private readonly pitchWeight = new FloatCell();
  private readonly stretchCovariance = new FloatCell();
  private readonly stretchVariance = new FloatCell();

  constructor(
    private readonly spectrum: Spectrum,
    private readonly peaks: PeakList,
  ) {}

  reset(frequencyHz: number): void {
    this.frequencyHz.set(frequencyHz);
    this.isMoving = false;
    this.pitchWeight.set(0);
    this.stretchCovariance.set(0);
    this.stretchVariance.set(0);
  }

  update(series: HarmonicSeries): void {
    const { spectrum, peaks } = this;
    let weightSum = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    for (let index = 0; index < peaks.count; index++) {
      const harmonic = series.harmonicNumbers[index]!;
      const power = peaks.powers[index]!;
      const noisePower = peaks.noisePowers[index]!;
      if (harmonic === 0 || power < MIN_PARTIAL_SIGNAL_TO_NOISE * noisePower) continue;
      const partialHz = spectrum.refineFrequencyHz(peaks.frequenciesHz[index]!);
      if (!(partialHz > 0)) continue;
      const unitErrorCents =
        (CENTS_PER_LOG_UNIT * PHASE_ERROR_SCALE * spectrum.resolutionHz.get()) / partialHz;
      const weight =
        1 /
        (((noisePower + MODEL_NOISE_RATIO * peaks.strongestPower.get()) / power) *
          unitErrorCents ** 2);
      const x = harmonic * harmonic - 1;
      const y = CENTS_PER_LOG_UNIT * Math.log(partialHz / harmonic);
      weightSum += weight;
      sumX += weight * x;
      sumY += weight * y;
      sumXX += weight * x * x;
      sumXY += weight * x * y;
    }
    this.isMoving = false;
    if (weightSum === 0) return;

    this.stretchVariance.set(
      STRETCH_RETENTION * this.stretchVariance.get() + sumXX - (sumX * sumX) / weightSum,
    );
    this.stretchCovariance.set(
      STRETCH_RETENTION * this.stretchCovariance.get() + sumXY - (sumX * sumY) / weightSum,
    );
    const stretch = Math.max(
      0,
      this.stretchCovariance.get() / (this.stretchVariance.get() + STRETCH_PRIOR_WEIGHT),
    );
    this.addMeasurement(
      (sumY - Math.min(stretch, MAX_STRETCH_CENTS) * sumX) / weightSum,
      weightSum,
    );
  }

  private addMeasurement(pitchCents: number, weight: number): void {
    const changeCents = pitchCents - this.pitchCents.get();
    const noiseCents = Math.sqrt(1 / weight + 1 / this.pitchWeight.get());
    this.isMoving = Math.abs(changeCents) > MIN_MOVEMENT_CENTS + MOVEMENT_SIGMAS * noiseCents;
    this.pitchWeight.set(weight + (this.isMoving ? 0 : PITCH_RETENTION * this.pitchWeight.get()));
    this.pitchCents.set(this.pitchCents.get() + (changeCents * weight) / this.pitchWeight.get());
    this.frequencyHz.set(Math.exp(this.pitchCents.get() / CENTS_PER_LOG_UNIT));
  }
}
