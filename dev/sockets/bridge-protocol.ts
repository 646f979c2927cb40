import type { SocketAddress } from "@worship/core/network/sockets";

export const BRIDGE_PORT = 8091;

/** A JSON message between the page and the bridge. `id` names one socket; `base64` holds bytes. */
export type BridgeMessage = { readonly id: string } & (
  | { readonly type: "connectTcp"; readonly address: SocketAddress }
  | { readonly type: "listenTcp" | "openUdp" | "opened"; readonly port: number }
  | { readonly type: "failed"; readonly reason: string }
  | { readonly type: "accepted"; readonly connectionId: string; readonly remoteHost: string }
  | { readonly type: "data"; readonly base64: string }
  | { readonly type: "datagram"; readonly base64: string; readonly address: SocketAddress }
  | { readonly type: "close" }
);

export type BridgeListener = (message: BridgeMessage) => void;
