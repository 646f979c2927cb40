import { pushInTimeSlices } from "../async/time-slicer";

/** Deflate expands at most 1,032 times, so a false size is noticed within 17 MB. */
const CHUNK_LENGTH = 16_384;

/** Decompresses in time slices. Throws a RangeError as soon as the output exceeds `maxByteCount`. */
export async function decompressBytes(
  format: "deflate-raw" | "gzip",
  compressedBytes: Uint8Array,
  maxByteCount: number,
): Promise<Uint8Array> {
  const { Gunzip, Inflate, inflateSync } = await import("fflate");
  const output = new Uint8Array(maxByteCount);
  let outputLength = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  };
  if (format === "deflate-raw" && compressedBytes.length <= CHUNK_LENGTH) {
    // A stream allocates over 128 kB of buffers, which a ZIP would repeat for each small entry.
    appendChunk(inflateSync(compressedBytes));
  } else {
    const stream = format === "gzip" ? new Gunzip(appendChunk) : new Inflate(appendChunk);
    await pushInTimeSlices(stream, compressedBytes, CHUNK_LENGTH);
  }
  return output.subarray(0, outputLength);
}
