import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { type Transport, TRANSPORTS } from "@worship/core/band/room-address";
import { Platform } from "react-native";
import { useLocalHost } from "@/lib/network/use-local-host";
import { useServices } from "@/lib/services/services";
import { useHostStatus } from "./band-store";

export const TRANSPORT_NAMES: Record<Transport, MessageDescriptor> = {
  wifi: msg`Wi-Fi`,
  bluetooth: msg`Bluetooth`,
  remote: msg`Internet`,
};

/** Returns the transports that this platform has, the preferred one first. */
export function useTransports(): Transport[] {
  const { sockets } = useServices();
  const isSupported = { wifi: sockets !== null, bluetooth: Platform.OS !== "web", remote: true };
  return TRANSPORTS.filter((transport) => isSupported[transport]);
}

/** Returns this device's address. A hotspot host learns it from the first member who joins. */
export function useHostAddress(): string | null {
  const dialedHost = useHostStatus((status) => status.dialedHost);
  return useLocalHost() ?? dialedHost;
}
