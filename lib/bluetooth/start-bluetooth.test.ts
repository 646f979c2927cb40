import { beforeEach, expect, test, vi } from "vitest";
import { reactNativeBleManager } from "@/dev/libraries/bluetooth";
import { reactNative } from "@/dev/libraries/react-native";
import { getBleManager } from "./ble-library";
import { startBluetooth } from "./start-bluetooth";

vi.mock("react-native", () => reactNative);
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));

const { PermissionsAndroid, Platform } = reactNative;
let library;

beforeEach(() => {
  vi.restoreAllMocks();
  library = reactNativeBleManager;
});

test.each([
  [30, ["ACCESS_FINE_LOCATION"]],
  [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT", "BLUETOOTH_ADVERTISE"]],
])("a host on API level %i requests %j", async (apiLevel, names) => {
  vi.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  const requestMultiple = vi.spyOn(PermissionsAndroid, "requestMultiple");
  await startBluetooth({ needsAdvertising: true });
  expect(requestMultiple).toHaveBeenCalledWith(names.map((name) => `android.permission.${name}`));
});

test("a refused permission rejects as denied", async () => {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  vi.spyOn(PermissionsAndroid, "requestMultiple").mockResolvedValue({
    [PERMISSIONS.BLUETOOTH_SCAN]: RESULTS.NEVER_ASK_AGAIN,
  });
  await expect(startBluetooth()).rejects.toMatchObject({ kind: "denied" });
});

test.each([
  ["Unauthorized", "denied"],
  ["Unsupported", "unsupported"],
  ["Off", "poweredOff"],
])("the state %s rejects as %s", async (state, kind) => {
  vi.spyOn(getBleManager(), "checkState").mockResolvedValue(library.BleState[state]);
  await expect(startBluetooth()).rejects.toMatchObject({ kind });
});

test("an unknown state is polled until the radio is on", async () => {
  vi.spyOn(getBleManager(), "checkState").mockResolvedValueOnce(library.BleState.Unknown);
  await expect(startBluetooth()).resolves.toBeUndefined();
});

test("a device without a Bluetooth adapter rejects as unsupported", async () => {
  vi.spyOn(getBleManager(), "start").mockRejectedValue("No bluetooth support");
  await expect(startBluetooth()).rejects.toMatchObject({ kind: "unsupported" });
});

test("a build without the library rejects as unsupported", async () => {
  library = null;
  await expect(startBluetooth()).rejects.toMatchObject({ kind: "unsupported" });
});
