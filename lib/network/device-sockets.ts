import type { Sockets } from "@worship/core/network/sockets";
import { getIpAddressAsync } from "expo-network";
import TcpSockets from "react-native-tcp-socket";
import UdpSockets from "react-native-udp";
import { adaptNodeSockets } from "./adapt-node-sockets";

const ANY_ADDRESS = "0.0.0.0";

export const deviceSockets: Sockets | null = adaptNodeSockets({
  listenHost: ANY_ADDRESS,
  createConnection: (address, onConnect) => TcpSockets.createConnection(address, onConnect),
  createServer: (onConnection) => TcpSockets.createServer(onConnection),
  createDatagramSocket: () => UdpSockets.createSocket({ type: "udp4" }),
  getLocalHost: async () => {
    const host = await getIpAddressAsync().catch(() => ANY_ADDRESS);
    return host === ANY_ADDRESS ? null : host;
  },
});
