import { FloatCell } from "./float-cell";

export interface Decimator {
  readonly outputRate: number;
  /** The latest output samples, oldest first. It is complete only during `onHop`. */
  readonly history: Float64Array;
  readonly addSamples: (samples: Float32Array) => void;
}

interface DecimatorOptions {
  readonly sampleRate: number;
  readonly historyLength: number;
  readonly hopLength: number;
  /** Called after every `hopLength` output samples with the energy of their first difference. */
  readonly onHop: (energy: number) => void;
}

export const PASSBAND_HZ = 2200;
const INTERMEDIATE_RATE_HZ = 11_025;
const TARGET_RATE_HZ = 5700;
const DC_BLOCKER_POLE = 0.985;
/** Keeps the filter state out of the slow subnormal range during digital silence. */
const SUBNORMAL_GUARD = 1e-15;

function createLowPass(
  cornerHz: number,
  quality: number,
  sampleRate: number,
): (input: number) => number {
  const warped = Math.tan((Math.PI * cornerHz) / sampleRate);
  const scale = 1 / (1 + warped / quality + warped * warped);
  const gain = warped * warped * scale;
  const feedback1 = 2 * (warped * warped - 1) * scale;
  const feedback2 = (1 - warped / quality + warped * warped) * scale;
  const state = new Float64Array(2);
  return (input) => {
    const scaled = gain * input;
    const output = scaled + state[0]!;
    state[0] = 2 * scaled - feedback1 * output + state[1]!;
    state[1] = scaled - feedback2 * output;
    return output;
  };
}

/**
 * Reduces a stream to about 5.7 kHz in two stages: a triangular filter, which costs two additions
 * per input sample, and then a fourth-order Chebyshev low-pass. Blocks may have any length.
 */
export function createDecimator({
  sampleRate,
  historyLength,
  hopLength,
  onHop,
}: DecimatorOptions): Decimator {
  if (!(sampleRate > 2 * PASSBAND_HZ)) {
    throw new RangeError(`sampleRate must exceed ${2 * PASSBAND_HZ} Hz, got ${sampleRate}`);
  }
  const firstFactor = Math.max(1, Math.floor(sampleRate / INTERMEDIATE_RATE_HZ));
  const intermediateRate = sampleRate / firstFactor;
  const secondFactor = Math.round(intermediateRate / TARGET_RATE_HZ);
  const firstGain = 1 / (firstFactor * firstFactor);
  const filterFirstSection = createLowPass(0.58 * PASSBAND_HZ, 0.785, intermediateRate);
  const filterSecondSection = createLowPass(PASSBAND_HZ, 3.56, intermediateRate);
  const history = new Float64Array(historyLength);
  const hopStartIndex = historyLength - hopLength;
  const state = {
    sum: new FloatCell(),
    rampSum: new FloatCell(),
    carry: new FloatCell(),
    firstCount: 0,
    lastInput: new FloatCell(),
    lastOutput: new FloatCell(),
  };
  let secondCount = 0;
  let writeIndex = hopStartIndex;

  /** Removes DC from the newest hop in place, and returns the energy of its first difference. */
  function removeHopOffset(): number {
    let lastInput = state.lastInput.get();
    let lastOutput = state.lastOutput.get();
    let energy = 0;
    for (let index = hopStartIndex; index < historyLength; index++) {
      const input = history[index]!;
      const difference = input - lastInput + SUBNORMAL_GUARD;
      lastInput = input;
      history[index] = lastOutput = difference + DC_BLOCKER_POLE * lastOutput;
      energy += difference * difference;
    }
    state.lastInput.set(lastInput);
    state.lastOutput.set(lastOutput);
    return energy;
  }

  function addIntermediateSample(sample: number): void {
    const filtered = filterSecondSection(filterFirstSection(sample + SUBNORMAL_GUARD));
    if (++secondCount < secondFactor) return;
    secondCount = 0;
    history[writeIndex++] = filtered;
    if (writeIndex < historyLength) return;
    onHop(removeHopOffset());
    history.copyWithin(0, hopLength);
    writeIndex = hopStartIndex;
  }

  function addSamples(samples: Float32Array): void {
    let sum = state.sum.get();
    let rampSum = state.rampSum.get();
    let carry = state.carry.get();
    let { firstCount } = state;
    for (let index = 0, length = samples.length; index < length; index++) {
      sum += samples[index]!;
      rampSum += sum;
      if (++firstCount < firstFactor) continue;
      // rampSum is the falling half of one triangle; its complement is the rising half of the next.
      addIntermediateSample((carry + rampSum) * firstGain || 0);
      carry = firstFactor * sum - rampSum;
      sum = rampSum = firstCount = 0;
    }
    state.sum.set(sum);
    state.rampSum.set(rampSum);
    state.carry.set(carry);
    state.firstCount = firstCount;
  }

  return { outputRate: intermediateRate / secondFactor, history, addSamples };
}
