import {
  CONNECT_TIMEOUT_MS,
  type SocketAddress,
  type Sockets,
  type TcpConnection,
  type TcpHandlers,
} from "@worship/core/network/sockets";

interface NetSocket {
  readonly remoteAddress?: string;
  readonly destroyed: boolean;
  on(event: "data", listener: (bytes: Uint8Array) => void): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  on(event: "end" | "close", listener: () => void): unknown;
  setNoDelay(noDelay: boolean): unknown;
  write(bytes: Uint8Array, encoding: undefined, callback: () => void): unknown;
  destroy(): unknown;
}

interface NetServer {
  on(event: "error", listener: (error: Error) => void): unknown;
  listen(address: SocketAddress, callback: () => void): unknown;
  address(): unknown;
  close(): unknown;
}

/** The subset of Node's `dgram.Socket` that react-native-udp also implements. */
interface DatagramSocket {
  on(
    event: "message",
    listener: (bytes: Uint8Array, sender: { address: string; port: number }) => void,
  ): unknown;
  on(event: "error", listener: (error: Error) => void): unknown;
  on(event: "listening", listener: () => void): unknown;
  bind(port: number, host: string): unknown;
  send(
    bytes: Uint8Array,
    offset: number,
    length: number,
    port: number,
    host: string,
    callback: () => void,
  ): void;
  address(): { port: number };
  close(): unknown;
}

/** Node's `net` and `dgram`, or the React Native libraries that copy their shape. */
interface NodeStyleNetwork extends Pick<Sockets, "getLocalHost"> {
  readonly listenHost: string;
  createConnection(
    options: SocketAddress & { connectTimeout: number },
    onConnect: () => void,
  ): NetSocket;
  createServer(onConnection: (socket: NetSocket) => void): NetServer;
  createDatagramSocket(): DatagramSocket;
}

function adaptTcpSocket(
  socket: NetSocket,
  getHandlers: (connection: TcpConnection) => TcpHandlers,
): TcpConnection {
  const pendingWrites = new Set<() => void>();
  let isClosed = false;
  const connection: TcpConnection = {
    remoteHost: socket.remoteAddress ?? "",
    write: (bytes) =>
      new Promise((resolve) => {
        if (isClosed || socket.destroyed) return resolve();
        pendingWrites.add(resolve);
        socket.write(bytes, undefined, () => {
          pendingWrites.delete(resolve);
          resolve();
        });
      }),
    close: () => void socket.destroy(),
  };
  socket.setNoDelay(true);
  const handlers = getHandlers(connection);
  const reportClose = (): void => {
    if (isClosed) return;
    isClosed = true;
    pendingWrites.forEach((resolve) => resolve());
    handlers.onClose();
  };
  socket.on("data", (bytes) => handlers.onData(new Uint8Array(bytes)));
  socket.on("error", reportClose);
  // On Android, a write between the peer's "end" and the "close" event crashes the app.
  socket.on("end", reportClose);
  socket.on("close", reportClose);
  return connection;
}

export function adaptNodeSockets(network: NodeStyleNetwork): Sockets {
  return {
    getLocalHost: network.getLocalHost,
    connectTcp: ({ host, port }, handlers) =>
      new Promise((resolve, reject) => {
        // Without connectTimeout, two unreachable hosts block both of the Android library's threads.
        const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
        const socket = network.createConnection(options, () => {
          if (socket.destroyed) return;
          clearTimeout(timeout);
          resolve(adaptTcpSocket(socket, () => handlers));
        });
        const abortConnection = (error: Error): void => {
          clearTimeout(timeout);
          socket.destroy();
          reject(error);
        };
        const timeout = setTimeout(
          () =>
            abortConnection(
              new Error(
                `TCP connection to ${host}:${port} timed out after ${CONNECT_TIMEOUT_MS} ms`,
              ),
            ),
          CONNECT_TIMEOUT_MS,
        );
        socket.on("error", abortConnection);
      }),
    listenTcp: (port, { onConnection }) =>
      new Promise((resolve, reject) => {
        const server = network.createServer((socket) => adaptTcpSocket(socket, onConnection));
        server.on("error", reject);
        server.listen({ host: network.listenHost, port }, () =>
          resolve({
            port: (server.address() as SocketAddress).port,
            close: () => void server.close(),
          }),
        );
      }),
    openUdp: (port, onMessage) =>
      new Promise((resolve, reject) => {
        const socket = network.createDatagramSocket();
        let isClosed = false;
        let isListening = false;
        const closeSocket = (): void => {
          if (!isClosed) socket.close();
          isClosed = true;
        };
        socket.on("error", (error) => {
          if (!isListening) closeSocket();
          reject(error);
        });
        socket.on("message", (bytes, sender) =>
          onMessage(new Uint8Array(bytes), { host: sender.address, port: sender.port }),
        );
        socket.on("listening", () => {
          isListening = true;
          resolve({
            port: socket.address().port,
            send: (bytes, recipient) => {
              if (!isClosed)
                socket.send(
                  bytes,
                  0,
                  bytes.length,
                  recipient.port,
                  recipient.host,
                  () => undefined,
                );
            },
            close: closeSocket,
          });
        });
        socket.bind(port, network.listenHost);
      }),
  };
}
