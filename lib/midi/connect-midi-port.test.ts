import { beforeEach, expect, test, vi } from "vitest";
import { connectMidiPort } from "./connect-midi-port";

const { usbModule, bleManager, emitEvent } = vi.hoisted(() => {
  const subscriptions = new Set();
  function addListener(name, listener) {
    const subscription = { name, listener, remove: () => subscriptions.delete(subscription) };
    subscriptions.add(subscription);
    return subscription;
  }
  const createAsyncMock = () => vi.fn(async () => undefined);
  return {
    emitEvent: (name, event) =>
      [...subscriptions]
        .filter((entry) => entry.name === name)
        .forEach(({ listener }) => listener(event)),
    usbModule: {
      addListener,
      listPorts: () => [],
      openPort: createAsyncMock(),
      closePort: vi.fn(),
      sendBytes: createAsyncMock(),
    },
    bleManager: {
      connect: createAsyncMock(),
      disconnect: createAsyncMock(),
      retrieveServices: createAsyncMock(),
      startNotification: createAsyncMock(),
      writeWithoutResponse: createAsyncMock(),
      onDidUpdateValueForCharacteristic: (listener) => addListener("value", listener),
      onDisconnectPeripheral: (listener) => addListener("disconnect", listener),
    },
  };
});
vi.mock("@/modules/usb-midi", () => ({ usbMidiModule: usbModule }));
vi.mock("../device/linked-library", () => ({
  requireLinkedLibrary: () => ({ default: bleManager }),
}));
vi.mock("../bluetooth/start-bluetooth", () => ({ startBluetooth: async () => undefined }));

const USB_PORT = { transport: "usb", id: "keys" };
const BLUETOOTH_PORT = { transport: "bluetooth", id: "keys" };

beforeEach(() => {
  emitEvent("onPortsChange");
  emitEvent("disconnect", { peripheral: "keys" });
  vi.clearAllMocks();
});

test("a USB port delivers whole messages from a byte stream", async () => {
  const onMessage = vi.fn();
  await connectMidiPort(USB_PORT, { onMessage });
  emitEvent("onBytes", { portId: "keys", bytes: [0x90, 60, 100, 64, 100] });
  expect(onMessage.mock.calls).toEqual([[[0x90, 60, 100]], [[0x90, 64, 100]]]);
});

test("unplugging notifies the listener", async () => {
  const onDisconnect = vi.fn();
  await connectMidiPort(USB_PORT, { onDisconnect });
  emitEvent("onPortsChange");
  expect(onDisconnect).toHaveBeenCalledOnce();
});

test("sending after an unplug rejects", async () => {
  const connection = await connectMidiPort(USB_PORT);
  emitEvent("onPortsChange");
  await expect(connection.send([0xc0, 1])).rejects.toMatchObject({ kind: "disconnected" });
});

test("a port stays open until its last user closes it", async () => {
  const [first, second] = await Promise.all([connectMidiPort(USB_PORT), connectMidiPort(USB_PORT)]);
  first.close();
  expect(usbModule.closePort).not.toHaveBeenCalled();
  second.close();
  expect(usbModule.closePort).toHaveBeenCalledOnce();
});

test("a failed connection can be retried", async () => {
  usbModule.openPort.mockRejectedValueOnce(new Error("in use"));
  await expect(connectMidiPort(USB_PORT)).rejects.toThrow("in use");
  await expect(connectMidiPort(USB_PORT)).resolves.toBeDefined();
});

test("a Bluetooth port decodes notifications", async () => {
  const onMessage = vi.fn();
  await connectMidiPort(BLUETOOTH_PORT, { onMessage });
  emitEvent("value", {
    peripheral: "keys",
    characteristic: "7772E5DB-3868-4112-A1A9-F2669D106BF3",
    value: [0x80, 0x80, 0x90, 60, 100],
  });
  expect(onMessage).toHaveBeenCalledWith([0x90, 60, 100]);
});

test("a Bluetooth port writes one timestamped packet per message", async () => {
  const connection = await connectMidiPort(BLUETOOTH_PORT);
  await connection.send([0xb0, 0, 1, 0xc0, 5]);
  expect(bleManager.writeWithoutResponse.mock.calls.map((call) => call[3].slice(2))).toEqual([
    [0xb0, 0, 1],
    [0xc0, 5],
  ]);
});
