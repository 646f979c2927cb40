import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type {
  TcpConnection,
  TcpHandlers,
  TcpServer,
  UdpSocket,
} from "@worship/core/network/sockets";
import { type WebSocket, WebSocketServer } from "ws";
import { BRIDGE_PORT, type BridgeListener, type BridgeMessage } from "../sockets/bridge-protocol";
import { LOOPBACK_HOST, loopbackSockets } from "../sockets/loopback-sockets";

type OpenSocket = TcpConnection | TcpServer | UdpSocket;

/** Metro's server and the export server. */
const ALLOWED_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):(8081|8090)$/;

function servePage(page: WebSocket): void {
  const sockets = new Map<string, OpenSocket>();
  const sendMessage: BridgeListener = (message) => page.send(JSON.stringify(message));
  const createHandlers = (id: string): TcpHandlers => ({
    onData: (bytes) => sendMessage({ type: "data", id, base64: toBase64(bytes) }),
    onClose: () => {
      sockets.delete(id);
      sendMessage({ type: "close", id });
    },
  });

  function acceptConnection(serverId: string, connection: TcpConnection): TcpHandlers {
    const connectionId = randomUUID();
    sockets.set(connectionId, connection);
    sendMessage({
      type: "accepted",
      id: serverId,
      connectionId,
      remoteHost: connection.remoteHost,
    });
    return createHandlers(connectionId);
  }

  async function registerSocket(id: string, opening: Promise<OpenSocket>): Promise<void> {
    try {
      const socket = await opening;
      if (page.readyState !== page.OPEN) return socket.close();
      sockets.set(id, socket);
      sendMessage({ type: "opened", id, port: "port" in socket ? socket.port : 0 });
    } catch (error) {
      sendMessage({ type: "failed", id, reason: String(error) });
    }
  }

  function handleMessage(message: BridgeMessage): unknown {
    const { id } = message;
    const socket = sockets.get(id);
    switch (message.type) {
      case "connectTcp":
        return registerSocket(id, loopbackSockets.connectTcp(message.address, createHandlers(id)));
      case "listenTcp":
        return registerSocket(
          id,
          loopbackSockets.listenTcp(message.port, {
            onConnection: (connection) => acceptConnection(id, connection),
          }),
        );
      case "openUdp":
        return registerSocket(
          id,
          loopbackSockets.openUdp(message.port, (bytes, address) =>
            sendMessage({ type: "datagram", id, address, base64: toBase64(bytes) }),
          ),
        );
      case "data":
        return socket && "write" in socket && socket.write(fromBase64(message.base64));
      case "datagram":
        return (
          socket && "send" in socket && socket.send(fromBase64(message.base64), message.address)
        );
      case "close":
        sockets.delete(id);
        return socket?.close();
    }
  }

  page.on("message", (data) => handleMessage(JSON.parse(String(data))));
  page.on("error", () => page.terminate());
  page.on("close", () => sockets.forEach((socket) => socket.close()));
}

/** Opens loopback sockets for a browser, so that it runs the phone's own sync and mixer code. */
export async function startServer(): Promise<string[]> {
  const server = new WebSocketServer({
    host: LOOPBACK_HOST,
    port: BRIDGE_PORT,
    verifyClient: ({ origin }: { origin: string }) => ALLOWED_ORIGIN_PATTERN.test(origin),
  });
  server.on("connection", servePage);
  await once(server, "listening");
  return [`Socket bridge: ws://${LOOPBACK_HOST}:${BRIDGE_PORT}`];
}
