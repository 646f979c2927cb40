import * as v from "valibot";
import { waitForTimeout } from "../async/timers";
import type { SocketAddress, Sockets, UdpSocket } from "../network/sockets";
import { createMessageReader, encodeMessage } from "./framing";
import { MAX_NAME_LENGTH } from "./messages";
import { formatRoomAddress, portSchema, ROOM_PORT } from "./room-address";
import type { Dialer } from "./room-member";

const CODE_PREFIX_LENGTH = 2;
const MAX_DATAGRAM_BYTES = 512;
export const DISCOVERY_DURATION_MS = 1200;
const PROBE = "worship-music-bible/find-room";

export const announcementSchema = v.object({
  name: v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH)),
  /** Tells rooms on one network apart. The rest of the code is never announced. */
  codePrefix: v.pipe(v.string(), v.length(CODE_PREFIX_LENGTH)),
  port: portSchema,
});

export type Announcement = v.InferOutput<typeof announcementSchema>;
export type NearbyRoom = Announcement & SocketAddress;

export function createAnnouncement(name: string, code: string, port: number): Announcement {
  return {
    name: name.slice(0, MAX_NAME_LENGTH),
    codePrefix: code.slice(0, CODE_PREFIX_LENGTH),
    port,
  };
}

function readDatagram(bytes: Uint8Array, onMessage: (message: unknown) => void): void {
  if (bytes.length > MAX_DATAGRAM_BYTES) return;
  createMessageReader({ maxBytes: MAX_DATAGRAM_BYTES, onMessage, onOversize: () => undefined })(
    bytes,
  );
}

/** Answers probes. A reply's sender gives the host's address, so the host need not know it. */
export async function answerProbes(
  sockets: Sockets,
  getAnnouncement: () => Announcement,
): Promise<UdpSocket> {
  let socket: UdpSocket | null = null;
  socket = await sockets.openUdp(ROOM_PORT, (bytes, sender) =>
    readDatagram(bytes, (message) => {
      if (message === PROBE) socket?.send(encodeMessage(getAnnouncement()), sender);
    }),
  );
  return socket;
}

/** Returns the hosts of a private /24 network. On any other network, only `localHost` is probed. */
function listProbeHosts(localHost: string): string[] {
  if (!/^(10|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(localHost)) return [localHost];
  const prefix = localHost.replace(/\d+$/, "");
  return Array.from({ length: 254 }, (_, index) => `${prefix}${index + 1}`);
}

/**
 * Finds rooms by unicast, because hotspots often drop multicast, iOS restricts broadcast, and
 * Android gives its hotspot a random address.
 */
export async function probeForRooms(sockets: Sockets): Promise<NearbyRoom[]> {
  const localHost = await sockets.getLocalHost();
  if (!localHost) return [];
  const rooms = new Map<string, NearbyRoom>();
  const socket = await sockets.openUdp(0, (bytes, { host }) =>
    readDatagram(bytes, (message) => {
      const { success, output } = v.safeParse(announcementSchema, message);
      if (success) rooms.set(formatRoomAddress({ host, port: output.port }), { ...output, host });
    }),
  );
  const probe = encodeMessage(PROBE);
  for (const host of listProbeHosts(localHost)) socket.send(probe, { host, port: ROOM_PORT });
  await waitForTimeout(DISCOVERY_DURATION_MS);
  socket.close();
  return [...rooms.values()];
}

interface LocalDialerOptions {
  readonly code: string;
  /** From a QR code or typed. Null leaves it to discovery. */
  readonly address: SocketAddress | null;
  readonly findRooms: () => Promise<readonly NearbyRoom[]>;
}

/** Dials the last known address, then searches, since a restarted hotspot changes its address. */
export function createLocalDialer(
  sockets: Sockets,
  { code, address, findRooms }: LocalDialerOptions,
): Dialer {
  let knownAddress = address;
  return async (handlers) => {
    const connection =
      knownAddress && (await sockets.connectTcp(knownAddress, handlers).catch(() => null));
    if (connection) return connection;
    const room = (await findRooms()).find(({ codePrefix }) => code.startsWith(codePrefix));
    if (!room) throw new Error("No room on the local network matches the code's prefix");
    knownAddress = { host: room.host, port: room.port };
    return sockets.connectTcp(knownAddress, handlers);
  };
}
