import type { TcpServerHandlers } from "@worship/core/network/sockets";
import { BluetoothError } from "./bluetooth-error";

/** Browsers cannot advertise over Bluetooth. */
export async function listenOverBluetooth(_handlers: TcpServerHandlers): Promise<() => void> {
  throw new BluetoothError("unsupported");
}
