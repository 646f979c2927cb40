import type { Transport } from "@worship/core/band/room-address";
import type { RoomHost } from "@worship/core/band/room-host";
import { useEffect, useState } from "react";
import { create } from "zustand";
import { holdResource, type ReleaseResource } from "@/lib/network/hold-resource";
import { useListenerGeneration } from "@/lib/network/use-listener-generation";
import { type Services, useServices } from "@/lib/services/services";
import { type TransportStatus, useBandSession, useHostStatus, useJoinedRoom } from "./band-store";
import { getTransportProblem } from "./transport-problem";

const SLOW_START_MS = 8000;
/** Bluetooth is retried only on request, because each attempt may open a system prompt. */
const RETRY_DELAYS_MS: Partial<Record<Transport, number>> = { wifi: 5000, remote: 10_000 };

const useRetryCounts = create<Record<Transport, number>>(() => ({
  wifi: 0,
  bluetooth: 0,
  remote: 0,
}));

export function retryTransport(transport: Transport): void {
  useRetryCounts.setState((counts) => ({ [transport]: counts[transport] + 1 }));
}

async function startTransport(
  transport: Transport,
  room: RoomHost,
  services: Services,
): Promise<ReleaseResource> {
  const { hostOverWifi, hostOverBluetooth, hostOverInternet } = await import("./transports");
  if (transport === "wifi") return hostOverWifi(room, services);
  return transport === "bluetooth" ? hostOverBluetooth(room) : hostOverInternet(services);
}

function useHostedTransport(transport: Transport, room: RoomHost | null, generation = 0): void {
  const services = useServices();
  const retryCount = useRetryCounts((counts) => counts[transport]);
  const isHosted = useBandSession(({ hosting }) => hosting?.transports.includes(transport));
  useEffect(() => {
    if (!room || !isHosted) return;
    const setStatus = (status: TransportStatus): void =>
      useHostStatus.setState({ [transport]: status });
    setStatus("starting");
    return holdResource(
      async () => {
        const slowTimeout = setTimeout(() => setStatus("unavailable"), SLOW_START_MS);
        const release = await startTransport(transport, room, services).finally(() =>
          clearTimeout(slowTimeout),
        );
        setStatus("ready");
        return release;
      },
      {
        retryDelayMs: RETRY_DELAYS_MS[transport],
        onError: (error) => setStatus(getTransportProblem(error)),
      },
    );
  }, [transport, room, isHosted, services, generation, retryCount]);
}

function useHostedRoom(): RoomHost | null {
  const code = useBandSession(({ hosting }) => hosting?.code);
  const [room, setRoom] = useState<RoomHost | null>(null);
  useEffect(() => {
    if (!code) return;
    return holdResource(async () => (await import("./transports")).openRoom(code, setRoom), {
      retryDelayMs: RETRY_DELAYS_MS.wifi,
    });
  }, [code]);
  return room?.code === code ? room : null;
}

function useMembershipConnection(): void {
  const services = useServices();
  const membership = useBandSession((session) => session.membership);
  const retryCount = useRetryCounts((counts) => membership && counts[membership.transport]);
  useEffect(() => {
    if (!membership) return;
    return holdResource(
      async () => (await import("./transports")).openMembership(membership, services),
      {
        retryDelayMs: RETRY_DELAYS_MS[membership.transport],
        onError: (error) => useJoinedRoom.setState({ problem: getTransportProblem(error) }),
      },
    );
  }, [membership, services, retryCount]);
}

/** Keeps the connections that useBandSession describes open. Call it once, above the navigator. */
export function useBandConnections(): void {
  const room = useHostedRoom();
  useHostedTransport("wifi", room, useListenerGeneration());
  useHostedTransport("bluetooth", room);
  useHostedTransport("remote", room);
  useMembershipConnection();
}
