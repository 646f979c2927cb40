import { fromBase64 } from "@exodus/bytes/base64.js";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";

/** Returns the first `length` bytes as one character each, for matching a file signature. */
export function readSignature(bytes: Uint8Array, length: number = 64): string {
  return String.fromCharCode(...bytes.subarray(0, length));
}

/** Decodes bytes whose `encoding` the format states. */
export function decodeBytes(bytes: Uint8Array, encoding: string = "windows-1252"): string {
  return legacyHookDecode(bytes, encoding);
}

export function decodeBase64(text: string): Uint8Array {
  return fromBase64(text.replace(/\s/g, ""));
}

/** A cursor over little-endian binary data. Reading past the end throws a RangeError. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  offset: number;

  constructor(bytes: Uint8Array, offset: number = 0) {
    this.bytes = bytes;
    this.offset = offset;
  }

  get remainingCount(): number {
    return this.bytes.length - this.offset;
  }

  seekTo(offset: number): this {
    this.offset = offset;
    return this;
  }

  readBytes(byteCount: number): Uint8Array {
    if (byteCount < 0 || byteCount > this.remainingCount)
      throw new RangeError(`byteCount ${byteCount} at offset ${this.offset} is out of range`);
    this.offset += byteCount;
    return this.bytes.subarray(this.offset - byteCount, this.offset);
  }

  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  /** Reads a field of `byteCount` bytes whose text ends at the first zero byte. */
  readPaddedText(byteCount: number, encoding?: string): string {
    return decodeBytes(this.readBytes(byteCount), encoding).split("\0", 1)[0]!;
  }
}
