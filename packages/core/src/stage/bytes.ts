import { utf8fromStringLoose, utf8toStringLoose } from "@exodus/bytes/utf8.js";

export { concatBytes } from "@noble/hashes/utils.js";

export function encodeUtf8(text: string): Uint8Array {
  return utf8fromStringLoose(text);
}

/** Malformed sequences decode as U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
  return utf8toStringLoose(bytes);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

const BYTE_COUNTS = { Int16: 2, Uint16: 2, Int32: 4, Uint32: 4, Float32: 4 };

type NumberFormat = keyof typeof BYTE_COUNTS;
type ByteOrder = "BE" | "LE";

export function encodeNumbers(
  format: NumberFormat,
  byteOrder: ByteOrder,
  values: readonly number[],
): Uint8Array {
  const bytes = new Uint8Array(values.length * BYTE_COUNTS[format]);
  const view = createDataView(bytes);
  const setter = `set${format}` as const;
  values.forEach((value, index) =>
    view[setter](index * BYTE_COUNTS[format], value, byteOrder === "LE"),
  );
  return bytes;
}

/** Decodes every whole number in `bytes`, and ignores a trailing partial one. */
export function decodeNumbers(
  format: NumberFormat,
  byteOrder: ByteOrder,
  bytes: Uint8Array,
): number[] {
  const view = createDataView(bytes);
  const getter = `get${format}` as const;
  const byteCount = BYTE_COUNTS[format];
  const values: number[] = [];
  for (let offset = 0; offset + byteCount <= bytes.length; offset += byteCount)
    values.push(view[getter](offset, byteOrder === "LE"));
  return values;
}

/**
 * Returns a stream parser that yields the frames between `delimiter` bytes, without the delimiter.
 * A frame longer than `maxLength` is dropped.
 */
export function createDelimitedParser(
  delimiter: number,
  maxLength: number,
): (chunk: Uint8Array) => Uint8Array[] {
  const frame = new Uint8Array(maxLength);
  let length = 0;
  return (chunk) => {
    const frames: Uint8Array[] = [];
    for (const byte of chunk) {
      if (byte === delimiter) {
        if (length <= maxLength) frames.push(frame.slice(0, length));
        length = 0;
      } else {
        if (length < maxLength) frame[length] = byte;
        length++;
      }
    }
    return frames;
  };
}
