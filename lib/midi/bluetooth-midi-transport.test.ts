import { beforeEach, expect, test, vi } from "vitest";
import {
  bleManager,
  emitDisconnection,
  emitDiscovery,
  emitNotification,
  PERIPHERAL_ID,
  reactNativeBleManager,
} from "@/dev/libraries/bluetooth";
import { deviceEvents, reactNative } from "@/dev/libraries/react-native";
import { bluetoothMidiTransport as transport } from "./bluetooth-midi-transport";
import { getMidiErrorKind } from "./midi-transport";

vi.mock("react-native", () => reactNative);
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));

/** iOS reports UUIDs in upper case. */
const SERVICE_UUID = "03B80E5A-EDE8-4B33-A751-6CE34EC4C700";
const CHARACTERISTIC_UUID = "7772E5DB-3868-4112-A1A9-F2669D106BF3";
let library;

beforeEach(() => {
  vi.restoreAllMocks().useFakeTimers();
  deviceEvents.removeAllListeners();
  library = reactNativeBleManager;
});

test("a discovered keyboard is listed by its advertised name", async () => {
  const onChange = vi.fn();
  await transport.watchPorts(onChange);
  emitDiscovery({ id: PERIPHERAL_ID, advertising: { localName: "Stage piano" } });
  expect(onChange.mock.lastCall[0]).toMatchObject([{ id: PERIPHERAL_ID, name: "Stage piano" }]);
});

test("notifications are decoded", async () => {
  const onMessage = vi.fn();
  await transport.connect(PERIPHERAL_ID, { onMessage });
  emitNotification(SERVICE_UUID, CHARACTERISTIC_UUID, [0x80, 0x80, 0x90, 60, 100]);
  expect(onMessage).toHaveBeenCalledWith([0x90, 60, 100]);
});

test("each message is written as one timestamped packet", async () => {
  const write = vi.spyOn(bleManager, "writeWithoutResponse");
  await (await transport.connect(PERIPHERAL_ID, {})).send([0xb0, 0, 1, 0xc0, 5]);
  expect(write.mock.calls.map((call) => call[3].slice(2))).toEqual([
    [0xb0, 0, 1],
    [0xc0, 5],
  ]);
});

test("a keyboard that leaves the range is reported", async () => {
  const onDisconnect = vi.fn();
  await transport.connect(PERIPHERAL_ID, { onDisconnect });
  emitDisconnection();
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test("a keyboard that never answers times out", async () => {
  vi.spyOn(bleManager, "connect").mockReturnValue(new Promise(() => {}));
  const errorKind = transport.connect(PERIPHERAL_ID, {}).catch(getMidiErrorKind);
  await vi.runAllTimersAsync();
  expect(await errorKind).toBe("disconnected");
});

test("a refused permission is reported as denied", async () => {
  vi.spyOn(bleManager, "checkState").mockResolvedValue(library.BleState.Unauthorized);
  expect(await transport.watchPorts(vi.fn()).catch(getMidiErrorKind)).toBe("denied");
});

test("a build without the library is reported as unsupported", async () => {
  library = null;
  expect(await transport.watchPorts(vi.fn()).catch(getMidiErrorKind)).toBe("unsupported");
});
