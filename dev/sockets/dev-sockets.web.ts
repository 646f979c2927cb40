import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { Sockets, TcpConnection, TcpHandlers } from "@worship/core/network/sockets";
import { BRIDGE_PORT, type BridgeListener, type BridgeMessage } from "./bridge-protocol";

const listeners = new Map<string, BridgeListener>();
let bridge: WebSocket | null = null;

function dispatchMessage(message: BridgeMessage): void {
  const listener = listeners.get(message.id);
  if (message.type === "close" || message.type === "failed") listeners.delete(message.id);
  listener?.(message);
}

function connectToBridge(): WebSocket {
  const webSocket = new WebSocket(`ws://127.0.0.1:${BRIDGE_PORT}`);
  webSocket.addEventListener("message", ({ data }) => dispatchMessage(JSON.parse(data)));
  webSocket.addEventListener("close", () => {
    bridge = null;
    for (const id of [...listeners.keys()]) dispatchMessage({ type: "close", id });
  });
  return webSocket;
}

function sendMessage(message: BridgeMessage): void {
  const webSocket = (bridge ??= connectToBridge());
  const text = JSON.stringify(message);
  if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
  else webSocket.addEventListener("open", () => webSocket.send(text), { once: true });
}

/** Sends `request`, and resolves with the local port once the bridge has opened the socket. */
function openSocket(request: BridgeMessage, listener: BridgeListener): Promise<number> {
  return new Promise((resolve, reject) => {
    listeners.set(request.id, (reply) => {
      if (reply.type !== "opened")
        return reject(
          new Error(
            reply.type === "failed" ? reply.reason : `No socket bridge on port ${BRIDGE_PORT}`,
          ),
        );
      listeners.set(request.id, listener);
      resolve(reply.port);
    });
    sendMessage(request);
  });
}

function releaseSocket(id: string): void {
  listeners.delete(id);
  sendMessage({ type: "close", id });
}

function createConnection(id: string, remoteHost: string): TcpConnection {
  return {
    remoteHost,
    write: async (bytes) => sendMessage({ type: "data", id, base64: toBase64(bytes) }),
    close: () => sendMessage({ type: "close", id }),
  };
}

function createTcpListener({ onData, onClose }: TcpHandlers): BridgeListener {
  return (message) => (message.type === "data" ? onData(fromBase64(message.base64)) : onClose());
}

/** Real loopback sockets, opened by `dev/servers/socket-bridge.ts`. Connects on first use. */
export const devSockets: Sockets = {
  getLocalHost: async () => "127.0.0.1",
  connectTcp: async (address, handlers) => {
    const id = crypto.randomUUID();
    await openSocket({ type: "connectTcp", id, address }, createTcpListener(handlers));
    return createConnection(id, address.host);
  },
  listenTcp: async (requestedPort, { onConnection }) => {
    const id = crypto.randomUUID();
    const port = await openSocket({ type: "listenTcp", id, port: requestedPort }, (message) => {
      if (message.type !== "accepted") return;
      const connection = createConnection(message.connectionId, message.remoteHost);
      listeners.set(message.connectionId, createTcpListener(onConnection(connection)));
    });
    return { port, close: () => releaseSocket(id) };
  },
  openUdp: async (requestedPort, onMessage) => {
    const id = crypto.randomUUID();
    const port = await openSocket({ type: "openUdp", id, port: requestedPort }, (message) => {
      if (message.type === "datagram") onMessage(fromBase64(message.base64), message.address);
    });
    return {
      port,
      send: (bytes, address) =>
        sendMessage({ type: "datagram", id, address, base64: toBase64(bytes) }),
      close: () => releaseSocket(id),
    };
  },
};
