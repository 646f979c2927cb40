import { createDecimator, type Decimator, PASSBAND_HZ } from "./decimator";
import { createHannWindow, createRealFft, type RealFft } from "./fft";
import { FloatCell } from "./float-cell";

const TWO_PI = 2 * Math.PI;

/** Decimates a stream, and transforms its newest samples under a Hann window of variable length. */
export class Spectrum {
  readonly binHz: number;
  /** Bins below this index lie in the decimator's passband. */
  readonly binCount: number;
  /** Scaled so that a sinusoid's peak is its squared amplitude for every window length. */
  readonly power: Float64Array;
  windowLength = 0;
  /** The reciprocal of the window's duration. A peak's main lobe is four times as wide. */
  readonly resolutionHz = new FloatCell();

  private previousWindowLength = 0;
  private readonly decimator: Decimator;
  private readonly fft: RealFft;
  private readonly frame: Float64Array;
  private readonly windows: readonly Float64Array[];
  private readonly previousReal: Float64Array;
  private readonly previousImaginary: Float64Array;

  /** `size` and `hopLength` count decimated samples. `onHop` receives the energy of each hop. */
  constructor(
    sampleRate: number,
    private readonly size: number,
    private readonly hopLength: number,
    onHop: (energy: number) => void,
  ) {
    this.decimator = createDecimator({ sampleRate, historyLength: size, hopLength, onHop });
    this.binHz = this.decimator.outputRate / size;
    this.binCount = Math.min(size / 2, Math.floor(PASSBAND_HZ / this.binHz));
    this.power = new Float64Array(this.binCount + 1);
    this.fft = createRealFft(size);
    this.frame = new Float64Array(size);
    this.previousReal = new Float64Array(size / 2 + 1);
    this.previousImaginary = new Float64Array(size / 2 + 1);
    this.windows = Array.from({ length: size / hopLength }, (_, index) => {
      const length = (index + 1) * hopLength;
      return createHannWindow(length).map((weight) => (4 * weight) / length);
    });
  }

  /** Consumes a block of any length, calling `onHop` for each hop that it completes. */
  addSamples(samples: Float32Array): void {
    this.decimator.addSamples(samples);
  }

  /** Analyses the last `hopCount` hops. Call it at most once, from `onHop`. */
  update(hopCount: number): void {
    const { history, outputRate } = this.decimator;
    const { frame, power, fft, binCount } = this;
    const { real, imaginary } = fft;
    const weights = this.windows[hopCount - 1]!;
    const { length } = weights;
    const offset = this.size - length;
    for (let index = 0; index < length; index++)
      frame[index] = history[offset + index]! * weights[index]!;
    frame.fill(0, length);

    this.previousReal.set(real);
    this.previousImaginary.set(imaginary);
    this.previousWindowLength = this.windowLength;
    this.windowLength = length;
    this.resolutionHz.set(outputRate / length);
    fft.transform(frame);
    for (let bin = 0; bin <= binCount; bin++) {
      const re = real[bin]!;
      const im = imaginary[bin]!;
      power[bin] = re * re + im * im;
    }
  }

  /** Returns the frequency of the local maximum at `bin`, by a parabola through the log levels. */
  interpolatePeakHz(bin: number, levels: Float64Array = this.power): number {
    const rise = Math.log(levels[bin]! / levels[bin - 1]!);
    const fall = Math.log(levels[bin]! / levels[bin + 1]!);
    return (bin + ((0.5 * (rise - fall)) / (rise + fall) || 0)) * this.binHz;
  }

  /** Refines `estimateHz` from the phase advance between the centres of the last two windows. */
  refineFrequencyHz(estimateHz: number): number {
    const bin = Math.round(estimateHz / this.binHz);
    const re = this.fft.real[bin]!;
    const im = this.fft.imaginary[bin]!;
    const previousRe = this.previousReal[bin]!;
    const previousIm = this.previousImaginary[bin]!;
    const centerShift = (this.windowLength - this.previousWindowLength) / 2;
    const elapsedSec = (this.hopLength - centerShift) / this.decimator.outputRate;
    const phaseAdvance = Math.atan2(
      im * previousRe - re * previousIm,
      re * previousRe + im * previousIm,
    );
    const errorCycles =
      phaseAdvance / TWO_PI + (bin * centerShift) / this.size - estimateHz * elapsedSec;
    return estimateHz + (errorCycles - Math.round(errorCycles)) / elapsedSec;
  }
}
