import { fromHex, toHex } from "@exodus/bytes/hex.js";
import { concatBytes, decodeUtf8, encodeUtf8 } from "@worship/core/stage/bytes";

export type WireFields = Readonly<Record<string, unknown>>;

/** One case of `inspect wire`. A send has `operation`; a receive has `hex` or `text`. */
export interface WireVector extends WireFields {
  readonly id: string;
  readonly device: string;
  readonly direction: "send" | "receive";
  readonly operation?: WireFields;
  readonly hex?: string;
  readonly text?: string;
}

export function getReceivedBytes({ hex, text = "" }: WireVector): Uint8Array {
  return hex === undefined ? encodeUtf8(text) : fromHex(hex.replace(/\s/g, ""));
}

export function formatPackets(
  packets: readonly Uint8Array[],
  format: "hex" | "text" = "hex",
): WireFields {
  const bytes = concatBytes(...packets);
  return format === "hex" ? { hex: toHex(bytes) } : { text: decodeUtf8(bytes) };
}

/** Turns `"up-left"`, `"low shelf"` or `"PEQ"` into camel case. */
export function toCamelCase(text: string): string {
  const words = text.split(/[-_ ]|(?<=[a-z])(?=[A-Z])/).map((word) => word.toLowerCase());
  return words.join(" ").replace(/ (.)/g, (_, letter: string) => letter.toUpperCase());
}

export function createUnknownOperationError({ device, operation }: WireVector): Error {
  return new Error(`device "${device}" has no operation "${operation?.op}"`);
}
