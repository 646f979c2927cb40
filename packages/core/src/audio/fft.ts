export interface RealFft {
  /** Bins 0 to size / 2 of the last transform. Each call overwrites both arrays. */
  readonly real: Float64Array;
  readonly imaginary: Float64Array;
  /** Transforms `size` samples without allocating. The result is not normalised. */
  readonly transform: (samples: Float32Array | Float64Array) => void;
}

/** Returns a Hann window of `length` samples, which sums to `length / 2`. */
export function createHannWindow(length: number): Float64Array {
  return new Float64Array(length).map(
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / length) ** 2,
  );
}

/**
 * Creates an FFT for `size` real samples. It packs them into a complex transform of half the size
 * and uses radix-4 butterflies, because array accesses dominate the cost in an interpreter.
 */
export function createRealFft(size: number): RealFft {
  const stageCount = Math.round(Math.log2(size)) - 1;
  if (size < 8 || size !== 2 << stageCount) {
    throw new RangeError(`size must be a power of two of at least 8, got ${size}`);
  }
  const halfSize = size >> 1;
  const real = new Float64Array(halfSize + 1);
  const imaginary = new Float64Array(halfSize + 1);
  const cosines = new Float64Array(size).map((_, index) => Math.cos((2 * Math.PI * index) / size));
  const sines = new Float64Array(size).map((_, index) => -Math.sin((2 * Math.PI * index) / size));
  const reversedIndexes = new Int32Array(halfSize);
  for (let index = 1; index < halfSize; index++) {
    reversedIndexes[index] =
      (reversedIndexes[index >> 1]! >> 1) | ((index & 1) << (stageCount - 1));
  }
  const hasRadix2Stage = stageCount % 2 === 1;

  /** Loads sample pairs in bit-reversed order, applying the radix-2 stage if there is one. */
  function loadSamples(samples: Float32Array | Float64Array): void {
    for (let index = 0; index < halfSize; index += 2) {
      const source = reversedIndexes[index]! << 1;
      const aReal = samples[source]!;
      const aImaginary = samples[source + 1]!;
      const bReal = samples[source + halfSize]!;
      const bImaginary = samples[source + halfSize + 1]!;
      real[index] = hasRadix2Stage ? aReal + bReal : aReal;
      imaginary[index] = hasRadix2Stage ? aImaginary + bImaginary : aImaginary;
      real[index + 1] = hasRadix2Stage ? aReal - bReal : bReal;
      imaginary[index + 1] = hasRadix2Stage ? aImaginary - bImaginary : bImaginary;
    }
  }

  /** Merges each four transforms of length `span` into one. */
  function applyRadix4Stage(re: Float64Array, im: Float64Array, span: number): void {
    const stride = span << 2;
    const twiddleStep = (size / stride) | 0;
    for (let offset = 0; offset < span; offset++) {
      const twiddle = offset * twiddleStep;
      const cos1 = cosines[twiddle]!;
      const sin1 = sines[twiddle]!;
      const cos2 = cosines[2 * twiddle]!;
      const sin2 = sines[2 * twiddle]!;
      const cos3 = cosines[3 * twiddle]!;
      const sin3 = sines[3 * twiddle]!;
      for (let a = offset; a < halfSize; a += stride) {
        const b = a + span;
        const c = b + span;
        const d = c + span;
        const aRe = re[a]!;
        const aIm = im[a]!;
        const bRe = re[b]!;
        const bIm = im[b]!;
        const cRe = re[c]!;
        const cIm = im[c]!;
        const dRe = re[d]!;
        const dIm = im[d]!;
        const rotatedBRe = bRe * cos2 - bIm * sin2;
        const rotatedBIm = bRe * sin2 + bIm * cos2;
        const rotatedCRe = cRe * cos1 - cIm * sin1;
        const rotatedCIm = cRe * sin1 + cIm * cos1;
        const rotatedDRe = dRe * cos3 - dIm * sin3;
        const rotatedDIm = dRe * sin3 + dIm * cos3;
        const evenSumRe = aRe + rotatedBRe;
        const evenSumIm = aIm + rotatedBIm;
        const evenDiffRe = aRe - rotatedBRe;
        const evenDiffIm = aIm - rotatedBIm;
        const oddSumRe = rotatedCRe + rotatedDRe;
        const oddSumIm = rotatedCIm + rotatedDIm;
        const oddDiffRe = rotatedCRe - rotatedDRe;
        const oddDiffIm = rotatedCIm - rotatedDIm;
        re[a] = evenSumRe + oddSumRe;
        im[a] = evenSumIm + oddSumIm;
        re[b] = evenDiffRe + oddDiffIm;
        im[b] = evenDiffIm - oddDiffRe;
        re[c] = evenSumRe - oddSumRe;
        im[c] = evenSumIm - oddSumIm;
        re[d] = evenDiffRe - oddDiffIm;
        im[d] = evenDiffIm + oddDiffRe;
      }
    }
  }

  /** Converts the half-size complex spectrum into the spectrum of the real input. */
  function unpackSpectrum(re: Float64Array, im: Float64Array): void {
    re[halfSize] = re[0]!;
    im[halfSize] = im[0]!;
    for (let low = 0, high = halfSize; low <= high; low++, high--) {
      const lowRe = re[low]!;
      const lowIm = im[low]!;
      const evenRe = 0.5 * (lowRe + re[high]!);
      const evenIm = 0.5 * (lowIm - im[high]!);
      const oddRe = lowIm - evenIm;
      const oddIm = evenRe - lowRe;
      const cos = cosines[low]!;
      const sin = sines[low]!;
      const rotatedRe = oddRe * cos - oddIm * sin;
      const rotatedIm = oddRe * sin + oddIm * cos;
      re[low] = evenRe + rotatedRe;
      im[low] = evenIm + rotatedIm;
      re[high] = evenRe - rotatedRe;
      im[high] = rotatedIm - evenIm;
    }
  }

  return {
    real,
    imaginary,
    transform(samples) {
      loadSamples(samples);
      for (let span = hasRadix2Stage ? 2 : 1; span < halfSize; span <<= 2) {
        applyRadix4Stage(real, imaginary, span);
      }
      unpackSpectrum(real, imaginary);
    },
  };
}
