import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { WebSocketServer } from "ws";
import { LOOPBACK_HOST, loopbackSockets } from "../../sockets/loopback-sockets";

interface Receiver {
  readonly receive: (bytes: Uint8Array) => void;
}

export interface LoopbackServer<Handler> {
  readonly port: number;
  readonly listHandlers: () => Handler[];
  /** While unreachable, the server drops its clients and ignores new ones. */
  readonly setReachable: (isReachable: boolean) => void;
  readonly close: () => void;
}

/** Listens on 127.0.0.1, and makes one handler for each client. A `port` of 0 takes a free one. */
export async function startLoopbackServer<Handler extends Receiver>(
  transport: "udp" | "tcp" | "websocket",
  port: number,
  createHandler: (send: (bytes: Uint8Array) => void) => Handler,
): Promise<LoopbackServer<Handler>> {
  const clients = new Map<unknown, { handler: Handler; disconnect?: () => void }>();
  let isReachable = true;

  function acceptClient(
    id: unknown,
    send: (bytes: Uint8Array) => void,
    disconnect?: () => void,
  ): void {
    if (isReachable) clients.set(id, { handler: createHandler(send), disconnect });
    else disconnect?.();
  }

  async function listenUdp(): Promise<{ port: number; close(): void }> {
    const socket = await loopbackSockets.openUdp(port, (datagram, sender) => {
      if (!clients.has(sender.port))
        acceptClient(sender.port, (bytes) => socket.send(bytes, sender));
      clients.get(sender.port)?.handler.receive(datagram);
    });
    return socket;
  }

  function listenTcp(): Promise<{ port: number; close(): void }> {
    return loopbackSockets.listenTcp(port, {
      onConnection: (connection) => {
        acceptClient(connection, (bytes) => void connection.write(bytes), connection.close);
        return {
          onData: (bytes) => clients.get(connection)?.handler.receive(bytes),
          onClose: () => clients.delete(connection),
        };
      },
    });
  }

  async function listenWebSocket(): Promise<{ port: number; close(): void }> {
    const server = new WebSocketServer({ host: LOOPBACK_HOST, port });
    server.on("connection", (webSocket) => {
      acceptClient(
        webSocket,
        (bytes) => webSocket.send(bytes, { binary: false }),
        () => webSocket.terminate(),
      );
      webSocket.on("message", (data: Buffer) => clients.get(webSocket)?.handler.receive(data));
      webSocket.on("error", () => webSocket.terminate());
      webSocket.on("close", () => clients.delete(webSocket));
    });
    await once(server, "listening");
    return { port: (server.address() as AddressInfo).port, close: () => server.close() };
  }

  function setReachable(nextIsReachable: boolean): void {
    isReachable = nextIsReachable;
    if (isReachable) return;
    clients.forEach(({ disconnect }) => disconnect?.());
    clients.clear();
  }

  const listener = await { udp: listenUdp, tcp: listenTcp, websocket: listenWebSocket }[
    transport
  ]();
  return {
    port: listener.port,
    listHandlers: () => [...clients.values()].map(({ handler }) => handler),
    setReachable,
    close: () => {
      setReachable(false);
      listener.close();
    },
  };
}
