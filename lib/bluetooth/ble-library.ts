/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import { requireLinkedLibrary } from "../device/linked-library";
import { BluetoothError } from "./bluetooth-error";

type BleLibrary = typeof import("react-native-ble-manager");

/** Throws a BluetoothError in a build that lacks the native module. */
export function getBleLibrary(): BleLibrary {
  const library = requireLinkedLibrary<BleLibrary>("BleManager", () =>
    require("react-native-ble-manager"),
  );
  if (!library) throw new BluetoothError("unsupported");
  return library;
}

export function getBleManager(): BleLibrary["default"] {
  return getBleLibrary().default;
}
