import { useQuery } from "@tanstack/react-query";
import { useServices } from "../services/services";

const POLL_INTERVAL_MS = 3000;

/** Returns this device's current IPv4 address. It is null when unknown, as on most hotspot hosts. */
export function useLocalHost(): string | null {
  const { sockets } = useServices();
  const { data } = useQuery({
    queryKey: ["local-host"],
    queryFn: async () => (await sockets?.getLocalHost()) ?? null,
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  return data ?? null;
}
