import { EventEmitter } from "node:events";
import { CONNECT_TIMEOUT_MS } from "@worship/core/network/sockets";
import { expect, onTestFinished, test, vi } from "vitest";
import { LOOPBACK_HOST, loopbackSockets } from "@/dev/sockets/loopback-sockets";
import { adaptNodeSockets } from "./adapt-node-sockets";

const BYTES = Uint8Array.of(1, 2, 3);

async function connectToServer(onData) {
  const server = await loopbackSockets.listenTcp(0, {
    onConnection: (connection) => ({
      onData: (bytes) => onData(connection, bytes),
      onClose: vi.fn(),
    }),
  });
  const handlers = { onData: vi.fn(), onClose: vi.fn() };
  const client = await loopbackSockets.connectTcp(
    { host: LOOPBACK_HOST, port: server.port },
    handlers,
  );
  onTestFinished(() => [client, server].forEach((socket) => socket.close()));
  return { client, handlers };
}

test("TCP carries bytes in both directions", async () => {
  const { client, handlers } = await connectToServer((connection, bytes) =>
    connection.write(bytes),
  );
  await client.write(BYTES);
  await vi.waitFor(() => expect(handlers.onData).toHaveBeenCalledWith(BYTES));
});

test("a close by the server is reported once", async () => {
  const { client, handlers } = await connectToServer((connection) => connection.close());
  await client.write(BYTES);
  await vi.waitFor(() => expect(handlers.onClose).toHaveBeenCalledOnce());
});

test("UDP delivers a datagram with its sender", async () => {
  const onMessage = vi.fn();
  const socket = await loopbackSockets.openUdp(0, onMessage);
  onTestFinished(() => socket.close());
  const address = { host: LOOPBACK_HOST, port: socket.port };
  socket.send(BYTES, address);
  await vi.waitFor(() => expect(onMessage).toHaveBeenCalledWith(BYTES, address));
});

async function connectToFakeSocket() {
  const socket = Object.assign(new EventEmitter(), { setNoDelay() {}, write: vi.fn() });
  const createConnection = vi.fn((_, onConnect) => socket.once("connect", onConnect));
  const pendingConnection = adaptNodeSockets({ createConnection }).connectTcp(
    { host: LOOPBACK_HOST, port: 1 },
    { onClose() {} },
  );
  socket.emit("connect");
  return {
    socket,
    options: createConnection.mock.lastCall[0],
    connection: await pendingConnection,
  };
}

test("the native connection attempt has a timeout", async () => {
  const { options } = await connectToFakeSocket();
  expect(options.connectTimeout).toBe(CONNECT_TIMEOUT_MS);
});

test("nothing is written after the peer has ended the connection", async () => {
  const { socket, connection } = await connectToFakeSocket();
  socket.emit("end");
  void connection.write(BYTES);
  expect(socket.write).not.toHaveBeenCalled();
});

test("a UDP socket that cannot bind is closed", async () => {
  const socket = Object.assign(new EventEmitter(), {
    bind: () => socket.emit("error", new Error("EADDRINUSE")),
    close: vi.fn(),
  });
  await expect(adaptNodeSockets({ createDatagramSocket: () => socket }).openUdp(1)).rejects.toThrow(
    "EADDRINUSE",
  );
  expect(socket.close).toHaveBeenCalledOnce();
});
