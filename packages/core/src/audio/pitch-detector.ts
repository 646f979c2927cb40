import { FrequencyEstimator } from "./frequency-estimator";
import { HarmonicSeries } from "./harmonic-series";
import { MainsHum } from "./mains-hum";
import { NoiseFloor } from "./noise-floor";
import { PeakList } from "./peak-list";
import { Spectrum } from "./spectrum";
import { FloatCell } from "./float-cell";

/** Lengths are in decimated samples: a hop is about 23 ms and a full window about 186 ms. */
const FFT_SIZE = 1024;
const HOP_LENGTH = 128;
const FULL_WINDOW_HOPS = FFT_SIZE / HOP_LENGTH;
const MIN_WINDOW_HOPS = 2;
/** While the pitch moves, a shorter window follows it sooner if it still resolves the partials. */
const MOVING_WINDOW_HOPS = 6;
const MIN_MOVING_WINDOW_HZ = 55;

const ONSET_ENERGY_RATIO = 3;
const ENVELOPE_RETENTION = 0.9;

/** Starting a note needs more evidence than sustaining one. */
const START = { signalToNoise: 60, scoreFraction: 0.33 };
const SUSTAIN = { signalToNoise: 8, scoreFraction: 0.15 };
const MAX_MISSED_HOPS = 2;
/** A rival fundamental wins when its relative lead, less the margin, sums to the threshold. */
const RIVAL_MARGIN = 0.05;
const RIVAL_THRESHOLD = 0.6;
const MIN_ONSET_INTERVAL_HOPS = 4;
/** A relative frequency difference of about 70 cents. */
const SAME_NOTE_TOLERANCE = 0.04;
const ATTACK_HOPS = 12;

/** A streaming monophonic pitch detector for 30 to 1500 Hz. It allocates only when constructed. */
export class PitchDetector {
  private readonly spectrum: Spectrum;
  private readonly noiseFloor: NoiseFloor;
  private readonly hum: MainsHum;
  private readonly estimator: FrequencyEstimator;
  private readonly peaks = new PeakList();
  private readonly currentSeries = new HarmonicSeries(this.peaks);
  private readonly bestSeries = new HarmonicSeries(this.peaks);

  /** The tracked fundamental, or 0 when no note sounds. */
  private readonly noteHz = new FloatCell();
  private hopCount = 0;
  private hopsSinceOnset = FULL_WINDOW_HOPS;
  private windowHops = FULL_WINDOW_HOPS;
  private missedHops = 0;
  private noteHops = 0;
  private readonly rivalEvidence = new FloatCell();
  private readonly energyEnvelope = new FloatCell();

  constructor(sampleRate: number) {
    this.spectrum = new Spectrum(sampleRate, FFT_SIZE, HOP_LENGTH, (energy) =>
      this.analyzeHop(energy),
    );
    this.noiseFloor = new NoiseFloor(this.spectrum);
    this.hum = new MainsHum(this.spectrum);
    this.estimator = new FrequencyEstimator(this.spectrum, this.peaks);
  }

  /** Consumes a block of any length. Returns the first partial in Hz, or null for no note. */
  detectPitch(samples: Float32Array): number | null {
    this.spectrum.addSamples(samples);
    return this.noteHz.get() > 0 ? this.estimator.frequencyHz.get() : null;
  }

  private analyzeHop(energy: number): void {
    const isOnset = energy > ONSET_ENERGY_RATIO * this.energyEnvelope.get();
    this.energyEnvelope.set(Math.max(energy, ENVELOPE_RETENTION * this.energyEnvelope.get()));
    // The noise floor and the hum levels start from the first full window.
    if (++this.hopCount < FULL_WINDOW_HOPS) return;

    this.hopsSinceOnset++;
    if (
      isOnset &&
      this.hopCount > FULL_WINDOW_HOPS &&
      this.hopsSinceOnset > MIN_ONSET_INTERVAL_HOPS
    ) {
      this.hopsSinceOnset = this.windowHops = 1;
      this.noteHops = 0;
      this.estimator.reset(this.estimator.frequencyHz.get());
    } else {
      const isShortened = this.estimator.isMoving && this.noteHz.get() > MIN_MOVING_WINDOW_HZ;
      this.windowHops = Math.min(
        this.windowHops + 1,
        isShortened ? MOVING_WINDOW_HOPS : FULL_WINDOW_HOPS,
      );
    }
    this.spectrum.update(this.windowHops);
    if (this.windowHops < MIN_WINDOW_HOPS) return;

    if (this.hopsSinceOnset > FULL_WINDOW_HOPS) {
      this.noiseFloor.update();
      this.hum.update(this.noteHz.get() > 0);
    }
    this.peaks.update(this.spectrum, this.noiseFloor, this.hum);
    this.trackNote();
  }

  private meetsThreshold(series: HarmonicSeries, threshold: typeof START): boolean {
    return (
      series.signalToNoise.get() > threshold.signalToNoise &&
      series.score.get() > threshold.scoreFraction * this.peaks.totalSalience.get()
    );
  }

  private trackNote(): void {
    const { currentSeries, bestSeries } = this;
    const resolutionHz = this.spectrum.resolutionHz.get();
    bestSeries.matchBest(resolutionHz);
    const canStart = this.meetsThreshold(bestSeries, START);
    if (this.noteHz.get() === 0) {
      this.noteHops = 0;
      if (canStart) this.startNote();
      return;
    }

    const isSameNote =
      bestSeries.score.get() > 0 &&
      Math.abs(bestSeries.fundamentalHz.get() / this.noteHz.get() - 1) < SAME_NOTE_TOLERANCE;
    currentSeries.matchCandidate(
      isSameNote && canStart ? bestSeries.fundamentalHz.get() : this.noteHz.get(),
      resolutionHz,
    );
    const rivalLead =
      canStart && !isSameNote ? 1 - currentSeries.score.get() / bestSeries.score.get() : 0;
    this.rivalEvidence.set(Math.max(0, this.rivalEvidence.get() + rivalLead - RIVAL_MARGIN));
    // During the attack, each frame is better evidence than all earlier ones.
    const isProvisional = ++this.noteHops < ATTACK_HOPS;
    if (this.rivalEvidence.get() > RIVAL_THRESHOLD || (isProvisional && rivalLead > 0)) {
      this.startNote();
    } else if (this.meetsThreshold(currentSeries, SUSTAIN)) {
      this.missedHops = 0;
      this.estimator.update(currentSeries);
      this.noteHz.set(
        canStart ? currentSeries.fundamentalHz.get() : this.estimator.frequencyHz.get(),
      );
    } else if (++this.missedHops > MAX_MISSED_HOPS) {
      this.noteHz.set(0);
      this.estimator.reset(0);
    }
  }

  private startNote(): void {
    this.noteHz.set(this.bestSeries.fundamentalHz.get());
    this.missedHops = 0;
    this.rivalEvidence.set(0);
    this.estimator.reset(this.noteHz.get());
  }
}
