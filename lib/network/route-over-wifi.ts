import type { Sockets } from "@worship/core/network/sockets";
import { localNetworkModule } from "@/modules/local-network";

let openingCount = 0;

async function openOnLocalNetwork<Socket>(openSocket: () => Promise<Socket>): Promise<Socket> {
  localNetworkModule?.bindProcessToWifi();
  openingCount++;
  try {
    return await openSocket();
  } finally {
    openingCount--;
    if (openingCount === 0) localNetworkModule?.unbindProcess();
  }
}

/**
 * Android sends everything over mobile data when the Wi-Fi has no internet. This binds the process
 * to Wi-Fi only while a socket opens. react-native-tcp-socket's `interface: "wifi"` never unbinds
 * it, which would cut off the internet, and every new socket once that Wi-Fi is gone.
 * A TCP server needs no binding, because it answers on the network that a connection came from.
 */
export function routeOverWifi(sockets: Sockets): Sockets {
  return {
    ...sockets,
    openOnLocalNetwork,
    connectTcp: (address, handlers) =>
      openOnLocalNetwork(() => sockets.connectTcp(address, handlers)),
    openUdp: (port, onMessage) => openOnLocalNetwork(() => sockets.openUdp(port, onMessage)),
  };
}
