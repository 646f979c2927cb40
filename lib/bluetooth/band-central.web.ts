import type { Dialer } from "@worship/core/band/room-member";
import { BluetoothError } from "./bluetooth-error";

/** Web Bluetooth needs a device chooser for each search, so it cannot rejoin by itself. */
export async function createBluetoothDialer(): Promise<Dialer> {
  throw new BluetoothError("unsupported");
}
