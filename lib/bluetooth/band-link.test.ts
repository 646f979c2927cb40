import { beforeEach, expect, test, vi } from "vitest";
import {
  bleManager,
  emitDiscovery,
  peripheral,
  PERIPHERAL_ID,
  reactNativeBleManager,
  reactNativeBlePeripheral,
} from "@/dev/libraries/bluetooth";
import { expoCrypto } from "@/dev/libraries/device";
import { deviceEvents, reactNative } from "@/dev/libraries/react-native";
import { createSampleSet, createTestHost, joinLocalTestMember } from "@/dev/band/band-fixtures";
import { createBluetoothDialer } from "./band-central";
import { listenOverBluetooth } from "./band-peripheral";

vi.mock("expo-crypto", () => expoCrypto);
vi.mock("react-native", () => reactNative);
vi.mock("react-native-multi-ble-peripheral", () => reactNativeBlePeripheral);
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => reactNativeBleManager }));

async function dialToFailure() {
  const dial = await createBluetoothDialer();
  const failure = dial({}).catch((error) => error);
  await vi.runAllTimersAsync();
  return failure;
}

beforeEach(async () => {
  vi.restoreAllMocks().useFakeTimers().clearAllTimers();
  deviceEvents.removeAllListeners();
  await peripheral.destroy();
});

test.each(["android", "ios"])("a member finds an %s host and receives its set", async (os) => {
  vi.spyOn(reactNative.Platform, "OS", "get").mockReturnValue(os);
  const set = createSampleSet(3);
  const host = createTestHost();
  host.publish({ set });
  await listenOverBluetooth(host);
  const member = joinLocalTestMember(await createBluetoothDialer());
  await vi.advanceTimersByTimeAsync(10_000);
  expect(member.snapshot.topics.set).toEqual(set);
});

test("dialling rejects when only other devices are in range", async () => {
  vi.spyOn(bleManager, "scan").mockImplementation(async () =>
    emitDiscovery({ id: "headphones", rssi: -20, advertising: {} }),
  );
  expect((await dialToFailure()).message).toContain("No band host");
});

test("a host that refuses the subscription is disconnected", async () => {
  await listenOverBluetooth({});
  vi.spyOn(bleManager, "startNotification").mockRejectedValue(new Error("GATT status 133"));
  const disconnect = vi.spyOn(bleManager, "disconnect");
  await dialToFailure();
  expect(disconnect).toHaveBeenCalledWith(PERIPHERAL_ID);
});

test("a phone that cannot advertise rejects and stops listening", async () => {
  vi.spyOn(peripheral, "startAdvertising").mockRejectedValue(new Error("code 5"));
  await expect(listenOverBluetooth({})).rejects.toThrow("code 5");
  expect(deviceEvents.listenerCount("onWrite")).toBe(0);
});
