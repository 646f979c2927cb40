import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";

/** Two big-endian uint32 values: the payload's length, and its inflated length or 0 for plain JSON. */
const HEADER_BYTES = 8;
const MIN_DEFLATE_BYTES = 1024;

export function encodeMessage(message: unknown): Uint8Array {
  const json = strToU8(JSON.stringify(message));
  const isDeflated = json.length >= MIN_DEFLATE_BYTES;
  const payload = isDeflated ? deflateSync(json) : json;
  const bytes = new Uint8Array(HEADER_BYTES + payload.length);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, payload.length);
  header.setUint32(4, isDeflated ? json.length : 0);
  bytes.set(payload, HEADER_BYTES);
  return bytes;
}

/** Returns undefined for a malformed payload. */
function decodePayload(payload: Uint8Array, inflatedLength: number): unknown {
  try {
    const json =
      inflatedLength > 0 ? inflateSync(payload, { out: new Uint8Array(inflatedLength) }) : payload;
    return JSON.parse(strFromU8(json));
  } catch {
    return undefined;
  }
}

interface MessageReaderOptions {
  readonly maxBytes: number;
  readonly onMessage: (message: unknown) => void;
  /** Called once for a header above `maxBytes`. The rest of the stream is ignored. */
  readonly onOversize: () => void;
}

/** Returns a function that takes a stream's chunks and reports each whole, well-formed message. */
export function createMessageReader({
  maxBytes,
  onMessage,
  onOversize,
}: MessageReaderOptions): (chunk: Uint8Array) => void {
  const headerBytes = new Uint8Array(HEADER_BYTES);
  const header = new DataView(headerBytes.buffer);
  let buffer = headerBytes;
  let filledLength = 0;
  let isOversize = false;

  return (chunk) => {
    let offset = 0;
    while (!isOversize) {
      const part = chunk.subarray(offset, offset + buffer.length - filledLength);
      buffer.set(part, filledLength);
      offset += part.length;
      filledLength += part.length;
      if (filledLength < buffer.length) return;
      filledLength = 0;
      if (buffer === headerBytes) {
        isOversize = Math.max(header.getUint32(0), header.getUint32(4)) > maxBytes;
        if (isOversize) return onOversize();
        buffer = new Uint8Array(header.getUint32(0));
      } else {
        const message = decodePayload(buffer, header.getUint32(4));
        buffer = headerBytes;
        if (message !== undefined) onMessage(message);
      }
    }
  };
}
