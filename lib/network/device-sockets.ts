/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import type { Sockets } from "@worship/core/network/sockets";
import { getIpAddressAsync } from "expo-network";
import UdpSockets from "react-native-udp";
import { requireLinkedLibrary } from "../device/linked-library";
import { adaptNodeSockets } from "./adapt-node-sockets";
import { routeOverWifi } from "./route-over-wifi";

const ANY_ADDRESS = "0.0.0.0";

const TcpSockets = requireLinkedLibrary<typeof import("react-native-tcp-socket").default>(
  "TcpSockets",
  () => require("react-native-tcp-socket"),
);

export const deviceSockets: Sockets | null =
  TcpSockets &&
  routeOverWifi(
    adaptNodeSockets({
      listenHost: ANY_ADDRESS,
      createConnection: (options, onConnect) => TcpSockets.createConnection(options, onConnect),
      createServer: (onConnection) => TcpSockets.createServer(onConnection),
      createDatagramSocket: () => UdpSockets.createSocket({ type: "udp4" }),
      getLocalHost: async () => {
        const host = await getIpAddressAsync().catch(() => ANY_ADDRESS);
        return host === ANY_ADDRESS ? null : host;
      },
    }),
  );
