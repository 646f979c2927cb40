import type { Sockets, UdpListener, UdpSocket } from "../../network/sockets";
import { createKeyedListeners, type KeyedListeners } from "../keyed-listeners";
import type { TransportOpener } from "../transport";
import { CAMERA_PROTOCOLS } from "./camera-protocols";

interface SharedSocket {
  readonly socket: Promise<UdpSocket>;
  readonly listenersByHost: KeyedListeners<string, Uint8Array>;
}

const sharedSockets = new WeakMap<Sockets, SharedSocket>();

function openSharedSocket(sockets: Sockets): SharedSocket {
  const listenersByHost = createKeyedListeners<string, Uint8Array>();
  const onMessage: UdpListener = (datagram, { host }) => listenersByHost.notify(host, datagram);
  const socket = sockets
    .openUdp(CAMERA_PROTOCOLS.sony.defaultPort, onMessage)
    .catch(() => sockets.openUdp(0, onMessage));
  return { socket, listenersByHost };
}

/** Some Sony cameras reply to port 52381 rather than the sender's, so all of them share that socket. */
export const openSonyTransport: TransportOpener = async (sockets, address, { onData }) => {
  const shared = sharedSockets.get(sockets) ?? openSharedSocket(sockets);
  sharedSockets.set(sockets, shared);
  const unsubscribe = shared.listenersByHost.subscribe(address.host, onData);
  const socket = await shared.socket.catch((error: unknown) => {
    sharedSockets.delete(sockets);
    throw error;
  });
  return {
    send: (packet) => socket.send(packet, address),
    close: () => {
      unsubscribe();
      if (shared.listenersByHost.listKeys().length > 0) return;
      sharedSockets.delete(sockets);
      socket.close();
    },
  };
};
