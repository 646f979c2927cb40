import { FLUSH_TIMEOUT_MS } from "@worship/core/band/outbox";
import type { RoomHost } from "@worship/core/band/room-host";
import { listenOverBluetooth } from "@/lib/bluetooth/band-peripheral";
import type { ReleaseResource } from "@/lib/network/hold-resource";

export { createBluetoothDialer } from "@/lib/bluetooth/band-central";

export async function hostBluetoothRoom(room: RoomHost): Promise<ReleaseResource> {
  const stopListening = await listenOverBluetooth(room);
  // The delay lets the room's last message reach the members.
  return () => void setTimeout(stopListening, FLUSH_TIMEOUT_MS);
}
