import type { PeakList } from "./peak-list";
import { FloatCell } from "./float-cell";

/** The tuner's range of 30 to 1500 Hz, with half a semitone of margin. */
const MIN_FUNDAMENTAL_HZ = 29;
const MAX_FUNDAMENTAL_HZ = 1550;
const SEED_PEAK_COUNT = 4;
const MAX_SEED_HARMONIC = 8;
/** Each missing harmonic scales the salience of all higher ones, which penalises subharmonics. */
const GAP_DISCOUNT = 0.87;
const HARMONIC_DISCOUNT = 0.985;
/** A peak matches a harmonic within the sum of the first two tolerances, capped by the third. */
const TOLERANCE = { ofFrequency: 0.016, ofResolution: 0.2, ofFundamental: 0.15 };
/** The candidate's weight in the spacing estimate, as a fraction of the total salience. */
const CANDIDATE_WEIGHT = 0.3;
const MIN_PERIODS_PER_WINDOW = 2;

/** A fundamental frequency and the peaks that it explains. */
export class HarmonicSeries {
  readonly fundamentalHz = new FloatCell();
  /** The explained salience after discounts, or 0 when nothing matches. */
  readonly score = new FloatCell();
  readonly signalToNoise = new FloatCell();
  /** The harmonic number of each peak, or 0 for a peak outside the series. */
  readonly harmonicNumbers: Uint8Array;

  constructor(private readonly peaks: PeakList) {
    this.harmonicNumbers = new Uint8Array(peaks.frequenciesHz.length);
  }

  /** Matches peaks upward from `candidateHz`, re-estimating the spacing to follow a stiff string. */
  matchCandidate(candidateHz: number, resolutionHz: number): void {
    const { count, frequenciesHz, saliences, powers, noisePowers } = this.peaks;
    const { harmonicNumbers } = this;
    const baseToleranceHz = TOLERANCE.ofResolution * resolutionHz;
    const maxToleranceHz = TOLERANCE.ofFundamental * candidateHz;
    let spacingHz = candidateHz;
    let spacingWeight = CANDIDATE_WEIGHT * this.peaks.totalSalience.get();
    let lastHarmonic = 0;
    let discount = 1;
    let score = 0;
    let signalToNoise = 0;
    harmonicNumbers.fill(0);
    for (let index = 0; index < count; index++) {
      const frequencyHz = frequenciesHz[index]!;
      const harmonic = (frequencyHz / spacingHz + 0.5) | 0;
      if (harmonic <= lastHarmonic) continue;
      const errorHz = Math.abs(frequencyHz - harmonic * spacingHz);
      if (
        errorHz > maxToleranceHz ||
        errorHz > baseToleranceHz + TOLERANCE.ofFrequency * frequencyHz
      )
        continue;

      const salience = saliences[index]!;
      discount *= GAP_DISCOUNT ** (harmonic - lastHarmonic - 1);
      score += discount * salience;
      signalToNoise += powers[index]! / noisePowers[index]!;
      discount *= HARMONIC_DISCOUNT;
      spacingWeight += salience * harmonic;
      spacingHz += (salience * (frequencyHz - harmonic * spacingHz)) / spacingWeight;
      harmonicNumbers[index] = lastHarmonic = harmonic;
    }
    this.fundamentalHz.set(spacingHz);
    this.score.set(score);
    this.signalToNoise.set(signalToNoise);
  }

  /** Matches the best fundamental among the strongest peaks and their integer fractions. */
  matchBest(resolutionHz: number): void {
    const { count, frequenciesHz } = this.peaks;
    let bestScore = 0;
    let bestHz = MAX_FUNDAMENTAL_HZ;
    let salienceLimit = Infinity;
    for (let rank = 0; rank < SEED_PEAK_COUNT && rank < count; rank++) {
      const seedIndex = this.findStrongestPeak(salienceLimit);
      salienceLimit = this.peaks.saliences[seedIndex]!;
      for (let harmonic = 1; harmonic <= MAX_SEED_HARMONIC; harmonic++) {
        const candidateHz = frequenciesHz[seedIndex]! / harmonic;
        if (candidateHz < MIN_FUNDAMENTAL_HZ || candidateHz < MIN_PERIODS_PER_WINDOW * resolutionHz)
          break;
        if (candidateHz > MAX_FUNDAMENTAL_HZ) continue;
        this.matchCandidate(candidateHz, resolutionHz);
        if (this.score.get() <= bestScore) continue;
        bestScore = this.score.get();
        bestHz = candidateHz;
      }
    }
    this.matchCandidate(bestHz, resolutionHz);
  }

  private findStrongestPeak(salienceLimit: number): number {
    const { count, saliences } = this.peaks;
    let strongestIndex = 0;
    let strongestSalience = 0;
    for (let index = 0; index < count; index++) {
      const salience = saliences[index]!;
      if (salience <= strongestSalience || salience >= salienceLimit) continue;
      strongestIndex = index;
      strongestSalience = salience;
    }
    return strongestIndex;
  }
}
