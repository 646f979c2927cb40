import {
  deriveRoomKey,
  encryptDialer,
  encryptServer,
  type RoomEncryption,
} from "@worship/core/band/encrypted-stream";
import { FLUSH_TIMEOUT_MS } from "@worship/core/band/outbox";
import type { RoomHost } from "@worship/core/band/room-host";
import type { Dialer } from "@worship/core/band/room-member";
import { createBluetoothDialer } from "@/lib/bluetooth/band-central";
import { listenOverBluetooth } from "@/lib/bluetooth/band-peripheral";
import { getRandomBytes } from "@/lib/device/random-bytes";
import type { ReleaseResource } from "@/lib/network/hold-resource";

/** Any device in range can subscribe to a host's notifications, so every stream is encrypted. */
async function createEncryption(code: string): Promise<RoomEncryption> {
  return { roomKey: await deriveRoomKey(code), getRandomBytes };
}

export async function hostBluetoothRoom(room: RoomHost): Promise<ReleaseResource> {
  const stopListening = await listenOverBluetooth(
    encryptServer(room, await createEncryption(room.code)),
  );
  // The delay lets the room's last message reach the members.
  return () => void setTimeout(stopListening, FLUSH_TIMEOUT_MS);
}

export async function createEncryptedDialer(code: string): Promise<Dialer> {
  return encryptDialer(await createBluetoothDialer(), await createEncryption(code));
}
