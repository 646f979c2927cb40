import { expect, test } from "vitest";
import { createRealFft } from "./fft";

test.each([8, 16, 64, 128])("a %i-point FFT equals the discrete Fourier transform", (size) => {
  const samples = new Float64Array(size).map((_, index) => Math.sin(index * index + 1));
  const fft = createRealFft(size);
  fft.transform(samples);
  for (let bin = 0; bin <= size / 2; bin++) {
    const correlate = (basis) =>
      samples.reduce(
        (sum, sample, index) => sum + sample * basis((-2 * Math.PI * bin * index) / size),
        0,
      );
    expect(fft.real[bin]).toBeCloseTo(correlate(Math.cos), 9);
    expect(fft.imaginary[bin]).toBeCloseTo(correlate(Math.sin), 9);
  }
});

test("rejects a size that is not a power of two", () => {
  expect(() => createRealFft(1000)).toThrow(RangeError);
});
