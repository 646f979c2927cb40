import { createSocket } from "node:dgram";
import { createConnection, createServer } from "node:net";
import type { Sockets } from "@worship/core/network/sockets";
import { adaptNodeSockets } from "@/lib/network/adapt-node-sockets";

export const LOOPBACK_HOST = "127.0.0.1";

function isLoopbackHost(host: string): boolean {
  return host === LOOPBACK_HOST || host === "localhost";
}

/** Real sockets under Node that listen on, and reach, only 127.0.0.1. */
export const loopbackSockets: Sockets = adaptNodeSockets({
  listenHost: LOOPBACK_HOST,
  getLocalHost: async () => LOOPBACK_HOST,
  createServer,
  createConnection: ({ host, port }, onConnect) => {
    if (!isLoopbackHost(host)) throw new Error(`host "${host}" is not ${LOOPBACK_HOST}`);
    return createConnection({ host: LOOPBACK_HOST, port }, onConnect);
  },
  // dgram passes every destination through `lookup`, so any other host fails before a packet is sent.
  createDatagramSocket: () =>
    createSocket({
      type: "udp4",
      lookup: (host, _options, callback) =>
        process.nextTick(
          callback,
          isLoopbackHost(host) ? null : new Error(`host "${host}" is not ${LOOPBACK_HOST}`),
          LOOPBACK_HOST,
          4,
        ),
    }),
});
