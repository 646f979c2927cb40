import { EventEmitter } from "node:events";
import type TcpSockets from "react-native-tcp-socket";
import type UdpSockets from "react-native-udp";
import type Zeroconf from "react-native-zeroconf";
import type { Service } from "react-native-zeroconf";
import { createStandIn, createStandInClass } from "./stand-in";

export const expoNetwork = createStandIn<typeof import("expo-network")>({
  getIpAddressAsync: async () => "127.0.0.1",
});

type TcpSocket = ReturnType<typeof TcpSockets.createConnection>;
type UdpSocket = ReturnType<typeof UdpSockets.createSocket>;

export const tcpSocket: TcpSocket = Object.assign(
  new EventEmitter(),
  createStandIn<TcpSocket>({ setNoDelay: () => tcpSocket, destroy: () => tcpSocket }),
);

export const tcpSockets = createStandIn<typeof TcpSockets>({
  createConnection: (_options, onConnect) => tcpSocket.once("connect", onConnect),
});

export const udpSocket: UdpSocket = Object.assign(
  new EventEmitter(),
  createStandIn<UdpSocket>({
    bind() {},
    send() {},
    close: () => undefined,
    address: () => ({ address: "127.0.0.1", port: 50_000, family: "IPv4" }),
  }),
);

export const udpSockets = createStandIn<typeof UdpSockets>({ createSocket: () => udpSocket });

/** It has found two services and resolved one. */
export const zeroconf: Zeroconf = createStandIn({
  on: () => zeroconf,
  scan() {},
  stop() {},
  checkLocalNetworkAccess: async () => "granted",
  // The system renames a service whose name is taken.
  publishService: async () => createStandIn<Service>({ name: "Worship Music Bible K7 (2)" }),
  unpublishService: async () => null,
  getServices: () => ({
    resolved: createStandIn<Service>({
      ipv4: ["127.0.0.1"],
      port: 28_770,
      txt: { name: "Saturday", prefix: "K7" },
    }),
    unresolved: createStandIn<Service>({ name: "unresolved" }),
  }),
});

export const reactNativeZeroconf = createStandIn<typeof import("react-native-zeroconf")>({
  default: createStandInClass<typeof Zeroconf>(() => zeroconf),
});
