import type { Spectrum } from "./spectrum";

const LINES_HZ = [50, 60, 100, 120, 150, 180, 200, 240, 250, 300];
const LINE_TOLERANCE_HZ = 0.7;
/** -23 dBFS. A louder tone at a mains frequency is a note. */
const MAX_HUM_AMPLITUDE = 0.07;
const IDLE_LEARNING_RATE = 0.3;
/** Slow enough that a string tuned through a mains frequency is not learned as hum. */
const SOUNDING_LEARNING_RATE = 0.002;

/** Learns the level of each 50 and 60 Hz mains harmonic, so that hum is not read as a bass note. */
export class MainsHum {
  private readonly amplitudes = new Float64Array(LINES_HZ.length);
  private hasLevels = false;

  constructor(private readonly spectrum: Spectrum) {}

  update(isNoteSounding: boolean): void {
    const { spectrum, amplitudes } = this;
    const { power, binHz } = spectrum;
    const rate = isNoteSounding ? SOUNDING_LEARNING_RATE : IDLE_LEARNING_RATE;
    for (let line = 0; line < LINES_HZ.length; line++) {
      const lineHz = LINES_HZ[line]!;
      const lowerBin = Math.floor(lineHz / binHz);
      const bin = power[lowerBin]! > power[lowerBin + 1]! ? lowerBin : lowerBin + 1;
      const isPeak = power[bin]! >= power[bin - 1]! && power[bin]! >= power[bin + 1]!;
      const isOnLine =
        isPeak && Math.abs(spectrum.interpolatePeakHz(bin) - lineHz) < LINE_TOLERANCE_HZ;
      const peakAmplitude = Math.sqrt(power[bin]!);
      const amplitude = isOnLine && peakAmplitude < MAX_HUM_AMPLITUDE ? peakAmplitude : 0;
      amplitudes[line]! += (this.hasLevels ? rate : 1) * (amplitude - amplitudes[line]!);
    }
    this.hasLevels = true;
  }

  /** Returns the hum power that the window's main lobe spreads to `frequencyHz`. */
  getPower(frequencyHz: number): number {
    const lobeHz = 2.5 * this.spectrum.resolutionHz.get();
    let power = 0;
    for (
      let line = LINES_HZ.length - 1;
      line >= 0 && LINES_HZ[line]! > frequencyHz - lobeHz;
      line--
    ) {
      const distance = (frequencyHz - LINES_HZ[line]!) / lobeHz;
      if (distance > -1) power += (this.amplitudes[line]! * (1 - distance * distance) ** 2) ** 2;
    }
    return power;
  }
}
