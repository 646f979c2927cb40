import {
  type Announcement,
  answerProbes,
  createAnnouncement,
  createLocalDialer,
  type NearbyRoom,
  probeForRooms,
} from "@worship/core/band/discovery";
import { createKeyExchange, type KeyExchange } from "@worship/core/band/key-exchange";
import { formatRoomAddress, parseRoomAddress, ROOM_PORT } from "@worship/core/band/room-address";
import { createRoomHost, type RoomHost } from "@worship/core/band/room-host";
import { type Dialer, joinRoom } from "@worship/core/band/room-member";
import { createSecureDialer } from "@worship/core/band/secure-channel";
import type { Sockets } from "@worship/core/network/sockets";
import { getRandomBytes } from "@/lib/device/random-bytes";
import { browseRooms, isLocalNetworkDenied, publishRoom } from "@/lib/network/bonjour";
import { holdResource, type ReleaseResource } from "@/lib/network/hold-resource";
import { listenOnPort } from "@/lib/network/listen-on-port";
import type { Services } from "@/lib/services/services";
import {
  type Membership,
  useBandSession,
  useHostedTopics,
  useHostStatus,
  useJoinedRoom,
} from "./band-store";
import { createSignedInDialer, hostRemoteRoom } from "./remote-transport";
import { TransportError } from "./transport-problem";

// This module loads on first use of band sync. Bluetooth and Firebase load only when chosen.

const PROBE_PORT_RETRY_DELAY_MS = 2000;

async function requireLocalNetwork({ sockets }: Services): Promise<Sockets> {
  if (!sockets) throw new TransportError("unsupported");
  if (await isLocalNetworkDenied()) throw new TransportError("denied");
  return sockets;
}

export async function findNearbyRooms(sockets: Sockets): Promise<NearbyRoom[]> {
  const results = await Promise.allSettled([browseRooms(), probeForRooms(sockets)]);
  const rooms = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  return [...new Map(rooms.map((room) => [formatRoomAddress(room), room])).values()];
}

async function loadKeyExchange(code: string): Promise<KeyExchange> {
  return createKeyExchange(await import("@worship/core/crypto/primitives"), code, getRandomBytes);
}

/** Opens the room that the Wi-Fi and Bluetooth transports share. */
export async function openRoom(
  code: string,
  onOpen: (room: RoomHost) => void,
): Promise<ReleaseResource> {
  const room = createRoomHost(await loadKeyExchange(code), (snapshot) =>
    useHostStatus.setState(snapshot),
  );
  room.publish(useHostedTopics.getState());
  const unsubscribe = useHostedTopics.subscribe((topics) => room.publish(topics));
  onOpen(room);
  return () => {
    unsubscribe();
    // Android also unmounts the app when it destroys the activity, and the room must outlive that.
    if (useBandSession.getState().hosting?.code !== code) room.announceEnd();
    room.close();
    useHostStatus.setState(useHostStatus.getInitialState());
  };
}

export async function hostOverWifi(room: RoomHost, services: Services): Promise<ReleaseResource> {
  const sockets = await requireLocalNetwork(services);
  const server = await listenOnPort(sockets, ROOM_PORT, room);
  const getAnnouncement = (): Announcement =>
    createAnnouncement(useHostedTopics.getState().set?.name ?? "", room.code, server.port);
  const releaseFunctions = [
    server.close,
    holdResource(() => publishRoom(getAnnouncement())),
    holdResource(async () => (await answerProbes(sockets, getAnnouncement)).close, {
      retryDelayMs: PROBE_PORT_RETRY_DELAY_MS,
    }),
  ];
  useHostStatus.setState({ port: server.port });
  return () => releaseFunctions.forEach((release) => release());
}

export async function hostOverBluetooth(room: RoomHost): Promise<ReleaseResource> {
  return (await import("./bluetooth-transport")).hostBluetoothRoom(room);
}

export async function hostOverInternet({ firebase }: Services): Promise<ReleaseResource> {
  if (!firebase) throw new TransportError("unavailable");
  return hostRemoteRoom(firebase);
}

async function createDialer(membership: Membership, services: Services): Promise<Dialer> {
  const { transport, code, address } = membership;
  switch (transport) {
    case "wifi": {
      const sockets = await requireLocalNetwork(services);
      const dial = createLocalDialer(sockets, {
        code,
        address: parseRoomAddress(address),
        findRooms: () => findNearbyRooms(sockets),
      });
      return createSecureDialer(dial, await loadKeyExchange(code));
    }
    case "bluetooth": {
      const dial = await (await import("./bluetooth-transport")).createBluetoothDialer();
      return createSecureDialer(dial, await loadKeyExchange(code));
    }
    case "remote":
      if (!services.firebase) throw new TransportError("unavailable");
      return createSignedInDialer(services.firebase, code);
  }
}

export async function openMembership(
  membership: Membership,
  services: Services,
): Promise<ReleaseResource> {
  const { deviceId, name, role } = membership;
  const dial = await createDialer(membership, services);
  useJoinedRoom.setState({ problem: null });
  return joinRoom({
    identity: { deviceId, name, role },
    dial,
    onChange: (snapshot) => useJoinedRoom.setState(snapshot),
  });
}
