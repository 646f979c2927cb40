import { type Permission, PermissionsAndroid, Platform } from "react-native";
import type { BleState } from "react-native-ble-manager";
import { waitForTimeout } from "@worship/core/async/timers";
import { getBleLibrary, getBleManager } from "./ble-library";
import { BluetoothError } from "./bluetooth-error";

const ANDROID_12_API_LEVEL = 31;
/** iOS reports an unknown state until the user has answered its permission prompt. */
const STATE_TIMEOUT_MS = 30_000;
const STATE_POLL_INTERVAL_MS = 200;

function listAndroidPermissions(needsAdvertising: boolean): Permission[] {
  const { PERMISSIONS } = PermissionsAndroid;
  if (Number(Platform.Version) < ANDROID_12_API_LEVEL) return [PERMISSIONS.ACCESS_FINE_LOCATION];
  const permissions: Permission[] = [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT];
  return needsAdvertising ? [...permissions, PERMISSIONS.BLUETOOTH_ADVERTISE] : permissions;
}

async function waitForStableState(): Promise<BleState> {
  const { Unknown, Resetting, TurningOn } = getBleLibrary().BleState;
  const transientStates = [Unknown, Resetting, TurningOn];
  const deadlineMs = Date.now() + STATE_TIMEOUT_MS;
  let state = await getBleManager().checkState();
  while (transientStates.includes(state) && Date.now() < deadlineMs) {
    await waitForTimeout(STATE_POLL_INTERVAL_MS);
    state = await getBleManager().checkState();
  }
  return state;
}

/**
 * Requests the Bluetooth permissions and starts BleManager. Resolves when the radio is on, and
 * otherwise rejects with a BluetoothError. Import it only from a module that has a web twin.
 */
export async function startBluetooth({ needsAdvertising = false } = {}): Promise<void> {
  if (Platform.OS === "android") {
    const results = await PermissionsAndroid.requestMultiple(
      listAndroidPermissions(needsAdvertising),
    );
    const isGranted = Object.values(results).every(
      (result) => result === PermissionsAndroid.RESULTS.GRANTED,
    );
    if (!isGranted) throw new BluetoothError("denied");
  }
  try {
    if (!(await getBleManager().isStarted())) await getBleManager().start({ showAlert: false });
  } catch {
    throw new BluetoothError("unsupported");
  }
  const state = await waitForStableState();
  const { Unauthorized, Unsupported, On } = getBleLibrary().BleState;
  if (state === Unauthorized) throw new BluetoothError("denied");
  if (state === Unsupported) throw new BluetoothError("unsupported");
  if (state !== On) throw new BluetoothError("poweredOff");
}
