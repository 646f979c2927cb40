import { getChordSemitones } from "../music/chord-notes";
import { SEMITONES_PER_OCTAVE } from "../music/note";
import { convertHzToMidi, STANDARD_A4_HZ } from "../music/pitch";
import { Spectrum } from "./spectrum";
import { FloatCell } from "./float-cell";

export interface RecognizedChord {
  readonly rootPitchClass: number;
  readonly suffix: string;
}

interface ChordTemplate extends RecognizedChord {
  readonly pitchClasses: readonly number[];
}

interface RecognizerOptions {
  /** The chord qualities to choose among. */
  readonly suffixes?: readonly string[];
  readonly a4Hz?: number;
}

const STRUMMED_SUFFIXES = ["", "m", "7", "m7", "maj7", "sus4"];

/** Lengths are in decimated samples: a hop is about 93 ms and a window about 370 ms. */
const FFT_SIZE = 2048;
const HOP_LENGTH = 512;
const WINDOW_HOPS = FFT_SIZE / HOP_LENGTH;
const SPECTRUM_RETENTION = 0.8;
const ONSET_ENERGY_RATIO = 2;
/** A slow strum has one onset per string, so onsets this close belong to one chord. */
const MIN_STRUM_INTERVAL_HOPS = 6;

/** Strings fade at different rates, so the name is kept once a strum is this old and this quiet. */
const FADED_STRUM = { minHops: 14, energyRatio: 0.1 };

const LOWEST_NOTE = 38;
const HIGHEST_NOTE = 88;
/** Above this MIDI note a peak is increasingly likely to be an overtone. */
const ROLL_OFF_NOTE = 68;
const FLOOR_RADIUS_BINS = 24;
const MIN_PEAK_TO_FLOOR = 2;
/** Noise practically never reaches this ratio, so a chord must have several peaks that do. */
const TONAL_PEAK_TO_FLOOR = 5;
const MIN_CHORD_TONE_COUNT = 3;
const MIN_PEAK_AMPLITUDE = 1e-4;
/** Harmonics 3, 5, 6 and 7 in semitones, with their expected share of the fundamental's salience. */
const OVERTONE_SEMITONES = [19, 28, 31, 34];
const OVERTONE_SHARES = [0.5, 0.35, 0.3, 0.2];
const BASS_ROOT_BONUS = 0.03;
const MIN_SIMILARITY = 0.75;
/** The weakest chord tone's salience relative to the strongest, which rejects a single note. */
const MIN_TONE_RATIO = 0.15;
const SALIENCE_EXPONENT = 0.5;
const MAX_OCTAVE_BOOST = 2;
/** A higher note replaces the bass note only when it is this many times as salient. */
const BASS_REPLACEMENT_RATIO = 2.5;
const CHROMA_EXPONENT = 0.4;

/** Names the chord of the latest strum in a stream. It allocates only when constructed. */
export class ChordRecognizer {
  private readonly a4Hz: number;
  private readonly spectrum: Spectrum;
  private readonly templates: readonly ChordTemplate[];
  /** A decaying sum of the amplitude spectra since the strum began. */
  private readonly amplitudes: Float64Array;
  private readonly logAmplitudeSums: Float64Array;
  private readonly peakPitches: Float64Array;
  private readonly peakSaliences: Float64Array;
  private readonly noteSaliences = new Float64Array(128);
  private readonly chroma = new Float64Array(SEMITONES_PER_OCTAVE);
  private peakCount = 0;
  private tonalPeakCount = 0;
  private bassPitchClass = 0;
  private hopsSinceOnset = MIN_STRUM_INTERVAL_HOPS;
  private readonly lastEnergy = new FloatCell();
  private readonly strumEnergy = new FloatCell();
  private chord: RecognizedChord | null = null;

  constructor(
    sampleRate: number,
    { suffixes = STRUMMED_SUFFIXES, a4Hz = STANDARD_A4_HZ }: RecognizerOptions = {},
  ) {
    this.a4Hz = a4Hz;
    this.spectrum = new Spectrum(sampleRate, FFT_SIZE, HOP_LENGTH, (energy) =>
      this.analyzeHop(energy),
    );
    const { binCount } = this.spectrum;
    this.amplitudes = new Float64Array(binCount);
    this.logAmplitudeSums = new Float64Array(binCount + 1);
    this.peakPitches = new Float64Array(binCount);
    this.peakSaliences = new Float64Array(binCount);
    this.templates = suffixes.flatMap((suffix) =>
      Array.from({ length: SEMITONES_PER_OCTAVE }, (_, rootPitchClass) => ({
        rootPitchClass,
        suffix,
        pitchClasses: getChordSemitones(suffix).map(
          (semitones) => (rootPitchClass + semitones) % SEMITONES_PER_OCTAVE,
        ),
      })),
    );
  }

  /** Consumes a block of any length. The same chord is always returned as the same object. */
  recognizeChord(samples: Float32Array): RecognizedChord | null {
    this.spectrum.addSamples(samples);
    return this.chord;
  }

  private analyzeHop(energy: number): void {
    const { amplitudes, logAmplitudeSums, spectrum } = this;
    if (
      energy > ONSET_ENERGY_RATIO * this.lastEnergy.get() &&
      this.hopsSinceOnset >= MIN_STRUM_INTERVAL_HOPS
    )
      this.hopsSinceOnset = 0;
    this.lastEnergy.set(energy);
    this.strumEnergy.set(
      this.hopsSinceOnset === 0 ? energy : Math.max(this.strumEnergy.get(), energy),
    );
    this.hopsSinceOnset++;
    const hasFaded =
      this.hopsSinceOnset > FADED_STRUM.minHops &&
      energy < FADED_STRUM.energyRatio * this.strumEnergy.get();
    if (hasFaded || this.hopsSinceOnset < WINDOW_HOPS - 1) return;

    spectrum.update(Math.min(this.hopsSinceOnset, WINDOW_HOPS));
    const retention = this.hopsSinceOnset > WINDOW_HOPS ? SPECTRUM_RETENTION : 0;
    for (let bin = 0; bin < amplitudes.length; bin++) {
      amplitudes[bin] =
        retention * amplitudes[bin]! + Math.sqrt(spectrum.power[bin]!) + Number.EPSILON;
      logAmplitudeSums[bin + 1] = logAmplitudeSums[bin]! + Math.log(amplitudes[bin]!);
    }
    this.findPeaks();
    this.assignNotes();
    this.computeChroma();
    this.chord = this.tonalPeakCount < MIN_CHORD_TONE_COUNT ? null : this.matchTemplates();
  }

  /** Lists the peaks that stand above the geometric mean of their neighbouring bins. */
  private findPeaks(): void {
    const { amplitudes, logAmplitudeSums } = this;
    this.peakCount = this.tonalPeakCount = 0;
    for (let bin = 1; bin < amplitudes.length - FLOOR_RADIUS_BINS; bin++) {
      const amplitude = amplitudes[bin]!;
      if (amplitude <= amplitudes[bin - 1]! || amplitude < amplitudes[bin + 1]!) continue;
      const startBin = Math.max(0, bin - FLOOR_RADIUS_BINS);
      const endBin = bin + FLOOR_RADIUS_BINS;
      const floor = Math.exp(
        (logAmplitudeSums[endBin]! - logAmplitudeSums[startBin]!) / (endBin - startBin),
      );
      const excess = amplitude - MIN_PEAK_TO_FLOOR * floor;
      if (excess < MIN_PEAK_AMPLITUDE) continue;
      const pitch = convertHzToMidi(this.spectrum.interpolatePeakHz(bin, amplitudes), this.a4Hz);
      if (pitch < LOWEST_NOTE - 0.5 || pitch > HIGHEST_NOTE) continue;
      if (amplitude > TONAL_PEAK_TO_FLOOR * floor) this.tonalPeakCount++;
      this.peakPitches[this.peakCount] = pitch;
      this.peakSaliences[this.peakCount++] = excess ** SALIENCE_EXPONENT;
    }
  }

  /** Assigns peaks to semitones after removing the instrument's overall tuning offset. */
  private assignNotes(): void {
    const { peakPitches, peakSaliences, noteSaliences } = this;
    let cosineSum = 0;
    let sineSum = 0;
    for (let index = 0; index < this.peakCount; index++) {
      cosineSum += peakSaliences[index]! * Math.cos(2 * Math.PI * peakPitches[index]!);
      sineSum += peakSaliences[index]! * Math.sin(2 * Math.PI * peakPitches[index]!);
    }
    const tuningOffset = Math.atan2(sineSum, cosineSum) / (2 * Math.PI);
    noteSaliences.fill(0);
    for (let index = 0; index < this.peakCount; index++) {
      const pitch = peakPitches[index]! - tuningOffset;
      const note = Math.round(pitch);
      const salience = peakSaliences[index]! * Math.cos(Math.PI * (pitch - note));
      noteSaliences[note] = Math.max(noteSaliences[note]!, salience);
    }
  }

  /** Subtracts each note's overtones from the bass up, and folds the rest into pitch classes. */
  private computeChroma(): void {
    const { noteSaliences, chroma } = this;
    let bassSalience = 0;
    chroma.fill(0);
    for (let note = LOWEST_NOTE; note <= HIGHEST_NOTE; note++) {
      const salience = noteSaliences[note]!;
      if (salience <= 0) continue;
      // A small microphone weakens a low fundamental, so its octave also indicates its level.
      const level = Math.max(
        salience,
        Math.min(MAX_OCTAVE_BOOST * salience, noteSaliences[note + SEMITONES_PER_OCTAVE]!),
      );
      for (let index = 0; index < OVERTONE_SEMITONES.length; index++) {
        noteSaliences[note + OVERTONE_SEMITONES[index]!]! -= OVERTONE_SHARES[index]! * level;
      }
      if (salience > BASS_REPLACEMENT_RATIO * bassSalience) {
        bassSalience = salience;
        this.bassPitchClass = note % SEMITONES_PER_OCTAVE;
      }
      const weight = Math.min(1, (HIGHEST_NOTE - note) / (HIGHEST_NOTE - ROLL_OFF_NOTE));
      chroma[note % SEMITONES_PER_OCTAVE]! += (weight * salience) ** 2;
    }
    for (let pitchClass = 0; pitchClass < SEMITONES_PER_OCTAVE; pitchClass++) {
      chroma[pitchClass] = chroma[pitchClass]! ** CHROMA_EXPONENT;
    }
  }

  private matchTemplates(): RecognizedChord | null {
    const { chroma, templates } = this;
    let squareSum = 0;
    let strongest = 0;
    for (let pitchClass = 0; pitchClass < SEMITONES_PER_OCTAVE; pitchClass++) {
      squareSum += chroma[pitchClass]! ** 2;
      strongest = Math.max(strongest, chroma[pitchClass]!);
    }
    let bestTemplate: ChordTemplate | null = null;
    let bestScore = MIN_SIMILARITY;
    for (let index = 0; index < templates.length; index++) {
      const template = templates[index]!;
      const { pitchClasses } = template;
      let sum = 0;
      let audibleCount = 0;
      for (let tone = 0; tone < pitchClasses.length; tone++) {
        sum += chroma[pitchClasses[tone]!]!;
        if (chroma[pitchClasses[tone]!]! > MIN_TONE_RATIO * strongest) audibleCount++;
      }
      const bonus = template.rootPitchClass === this.bassPitchClass ? BASS_ROOT_BONUS : 0;
      const score = sum / Math.sqrt(squareSum * pitchClasses.length) + bonus;
      if (audibleCount < MIN_CHORD_TONE_COUNT || score <= bestScore) continue;
      bestScore = score;
      bestTemplate = template;
    }
    return bestTemplate;
  }
}
