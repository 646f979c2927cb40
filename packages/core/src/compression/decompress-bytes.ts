import { pushInTimeSlices } from "../async/time-slicer";

/** Deflate expands at most 1,032 times, so a false size is noticed within 17 MB. */
const CHUNK_LENGTH = 16_384;

/** Decompresses in time slices. Throws a RangeError as soon as the output exceeds `maxByteCount`. */
export async function decompressBytes(
  format: "deflate-raw" | "gzip",
  compressedBytes: Uint8Array,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { Gunzip, Inflate } = await import("fflate");
  const output = new Uint8Array(maxByteCount);
  let outputLength = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  };
  const stream = format === "gzip" ? new Gunzip(appendChunk) : new Inflate(appendChunk);
  await pushInTimeSlices(stream, compressedBytes, CHUNK_LENGTH);
  return output.subarray(0, outputLength);
}
