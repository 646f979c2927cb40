import type { RoomHost } from "@worship/core/band/room-host";
import type { Dialer } from "@worship/core/band/room-member";
import type { ReleaseResource } from "@/lib/network/hold-resource";
import { TransportError } from "./transport-problem";

// Band sync over Bluetooth runs only on phones.

export async function hostBluetoothRoom(_room: RoomHost): Promise<ReleaseResource> {
  throw new TransportError("unsupported");
}

export async function createBluetoothDialer(): Promise<Dialer> {
  throw new TransportError("unsupported");
}
