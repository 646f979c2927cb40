import { createDataView, decodeUtf8 } from "../bytes";

const MAX_DEPTH = 32;

/** Parses the UBJSON that a StudioLive sends: no optimised containers. Throws on malformed input. */
export function parseUbjson(bytes: Uint8Array): unknown {
  const view = createDataView(bytes);
  let offset = 0;

  /** Returns the offset of the `byteCount` bytes consumed. */
  function consumeBytes(byteCount: number): number {
    if (!(byteCount >= 0 && offset + byteCount <= bytes.length))
      throw new RangeError(`UBJSON length ${byteCount} at offset ${offset} is out of bounds`);
    offset += byteCount;
    return offset - byteCount;
  }

  function consumeMarker(marker: string): boolean {
    const isPresent = bytes[offset] === marker.charCodeAt(0);
    if (isPresent) offset++;
    return isPresent;
  }

  function readString(depth: number): string {
    const start = consumeBytes(Number(readValue(depth + 1)));
    return decodeUtf8(bytes.subarray(start, offset));
  }

  function readArray(depth: number): unknown[] {
    const items: unknown[] = [];
    while (!consumeMarker("]")) items.push(readValue(depth + 1));
    return items;
  }

  function readObject(depth: number): Map<string, unknown> {
    const entries = new Map<string, unknown>();
    while (!consumeMarker("}")) entries.set(readString(depth), readValue(depth + 1));
    return entries;
  }

  function readValue(depth: number): unknown {
    if (depth > MAX_DEPTH) throw new RangeError(`UBJSON nesting exceeds ${MAX_DEPTH} levels`);
    const marker = String.fromCharCode(view.getUint8(consumeBytes(1)));
    // oxfmt-ignore
    switch (marker) {
      case "{": return readObject(depth);
      case "[": return readArray(depth);
      case "S": return readString(depth);
      case "i": return view.getInt8(consumeBytes(1));
      case "U": return view.getUint8(consumeBytes(1));
      case "I": return view.getInt16(consumeBytes(2));
      case "l": return view.getInt32(consumeBytes(4));
      case "L": return view.getInt32(consumeBytes(4)) * 2 ** 32 + view.getUint32(consumeBytes(4));
      case "d": return view.getFloat32(consumeBytes(4));
      case "D": return view.getFloat64(consumeBytes(8));
      case "T": return true;
      case "F": return false;
      case "Z": return null;
      default: throw new SyntaxError(`Unknown UBJSON marker "${marker}" at offset ${offset - 1}`);
    }
  }

  return readValue(0);
}
