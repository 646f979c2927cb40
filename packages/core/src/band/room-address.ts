import * as v from "valibot";
import type { SocketAddress } from "../network/sockets";
import { convertDigitsToAscii } from "../text/devanagari";

export const TRANSPORTS = ["wifi", "bluetooth", "remote"] as const;
export type Transport = (typeof TRANSPORTS)[number];

/** The UDP port for discovery, and the preferred TCP port. Both lie below the ephemeral range. */
export const ROOM_PORT = 28_770;

export const portSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535));
const addressSchema = v.object({ host: v.pipe(v.string(), v.ipv4()), port: portSchema });

/** Parses `"192.168.43.1"` or `"192.168.43.1:5000"`. Returns null for anything else. */
export function parseRoomAddress(text: string): SocketAddress | null {
  const [, host, port] = /^([\d.]+)(?::(\d+))?$/.exec(convertDigitsToAscii(text.trim())) ?? [];
  const address = { host, port: port ? Number(port) : ROOM_PORT };
  return v.is(addressSchema, address) ? address : null;
}

export function formatRoomAddress({ host, port }: SocketAddress): string {
  return port === ROOM_PORT ? host : `${host}:${port}`;
}
