/** Mono 16-bit PCM. */
export interface AudioClip {
  readonly samples: Int16Array;
  readonly sampleRate: number;
}

/** The sample rate of every sound that the app synthesises. */
export const SYNTHESIS_SAMPLE_RATE = 24_000;
export const PCM_FULL_SCALE = 32_767;

const WAV_HEADER_BYTES = 44;

export function encodeWav({ samples, sampleRate }: AudioClip): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode("RIFF"), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  view.setUint32(16, 16, true); // Format chunk size
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * 2, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode("data"), 36);
  view.setUint32(40, samples.byteLength, true);
  new Int16Array(bytes.buffer, WAV_HEADER_BYTES).set(samples);
  return bytes;
}
