import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { formatRoomAddress } from "@worship/core/band/room-address";
import type { ReactNode } from "react";
import { useServices } from "@/lib/services/services";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowSection } from "@/src/components/layout/RowSection";

const SEARCH_INTERVAL_MS = 3000;

export function NearbyRooms({ onPick }: { onPick: (address: string) => void }): ReactNode {
  const { t } = useLingui();
  const { sockets } = useServices();
  const { data: rooms = [] } = useQuery({
    queryKey: ["nearby-rooms"],
    queryFn: async () => (sockets ? (await import("./transports")).findNearbyRooms(sockets) : []),
    gcTime: 0,
    refetchInterval: SEARCH_INTERVAL_MS,
  });
  return (
    <RowSection title={t`Nearby`}>
      {rooms.length === 0 && (
        <ListRow
          icon="radar"
          title={t`Looking for a leader`}
          subtitle={t`Join the leader's hotspot or Wi-Fi first.`}
        />
      )}
      {rooms.map((room) => {
        const address = formatRoomAddress(room);
        return (
          <ListRow
            key={address}
            icon="access-point"
            title={room.name || t`Leader`}
            subtitle={address}
            onPress={() => onPick(address)}
          />
        );
      })}
    </RowSection>
  );
}
