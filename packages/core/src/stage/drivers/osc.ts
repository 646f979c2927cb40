import { concatBytes, createDataView, decodeUtf8, encodeNumbers, encodeUtf8 } from "../bytes";
import type { Parameter } from "../mixer/parameter-map";
import type { WireValue } from "../mixer/scales";

type OscArgument = WireValue | Uint8Array;

interface OscMessage {
  readonly address: string;
  readonly args: readonly OscArgument[];
}

function alignLength(length: number): number {
  return Math.ceil(length / 4) * 4;
}

function padBytes(bytes: Uint8Array): Uint8Array {
  return concatBytes(bytes, new Uint8Array(alignLength(bytes.length) - bytes.length));
}

function encodeArgument(argument: OscArgument, typeTag?: string): Uint8Array {
  if (typeof argument === "string") return padBytes(encodeUtf8(`${argument}\0`));
  if (typeof argument === "number")
    return encodeNumbers(typeTag === "i" ? "Int32" : "Float32", "BE", [argument]);
  return concatBytes(encodeNumbers("Int32", "BE", [argument.length]), padBytes(argument));
}

/** `typeTags` has one of `ifsb` for each argument. An address alone reads its value. */
export function encodeOsc(
  address: string,
  typeTags = "",
  args: readonly OscArgument[] = [],
): Uint8Array {
  if (typeTags === "") return encodeArgument(address);
  return concatBytes(
    encodeArgument(address),
    encodeArgument(`,${typeTags}`),
    ...args.map((argument, index) => encodeArgument(argument, typeTags[index])),
  );
}

export function encodeOscWrite({ address, scale }: Parameter, wire: WireValue): Uint8Array {
  const numberTag = scale.isInteger ? "i" : "f";
  return encodeOsc(address, typeof wire === "string" ? "s" : numberTag, [wire]);
}

/** Returns null for a datagram that is not one well-formed OSC message. */
export function decodeOsc(bytes: Uint8Array): OscMessage | null {
  const view = createDataView(bytes);
  let offset = 0;

  function readString(): string | null {
    const end = bytes.indexOf(0, offset);
    if (end < 0) return null;
    const text = decodeUtf8(bytes.subarray(offset, end));
    offset = alignLength(end + 1);
    return text;
  }

  function readArgument(typeTag: string): OscArgument | null {
    if (typeTag === "s") return readString();
    if (offset + 4 > bytes.length) return null;
    const word = typeTag === "f" ? view.getFloat32(offset) : view.getInt32(offset);
    offset += 4;
    if (typeTag === "f" || typeTag === "i") return word;
    if (typeTag !== "b" || word < 0 || offset + word > bytes.length) return null;
    const blob = bytes.subarray(offset, offset + word);
    offset += alignLength(word);
    return blob;
  }

  const address = readString();
  const typeTags = offset < bytes.length ? readString() : ",";
  if (!address?.startsWith("/") || !typeTags?.startsWith(",")) return null;
  const args = [...typeTags.slice(1)].map(readArgument);
  return args.every((argument) => argument !== null) ? { address, args } : null;
}

/** A Wing puts display text and a position before the value; other desks send the value alone. */
export function getOscValue({ args }: OscMessage): WireValue | undefined {
  const lastArgument = args.at(-1);
  return typeof lastArgument === "object" ? undefined : lastArgument;
}
