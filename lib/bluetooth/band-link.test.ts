import { EventEmitter } from "node:events";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createSampleSet, createTestHost, joinLocalTestMember } from "@/dev/band/band-fixtures";

// Both libraries are replaced by one in-memory radio with the event shapes of their native code.
const radio = new EventEmitter();
const platform = { OS: "android" };
let advertising;

function addListener(eventName, listener) {
  radio.on(eventName, listener);
  return { remove: () => radio.off(eventName, listener) };
}

class Peripheral extends EventEmitter {
  constructor() {
    super();
    void Promise.resolve().then(() => this.emit("ready"));
  }
  async addService(uuid) {
    this.serviceUuid = uuid;
  }
  async addCharacteristic() {}
  async destroy() {}
  async startAdvertising(options) {
    advertising = options
      ? { manufacturerRawData: { bytes: [0xff, 0xff, ...options.manufacturerData] } }
      : { serviceUUIDs: [this.serviceUuid.toUpperCase()] };
  }
  async sendNotification(_service, _characteristic, packet) {
    radio.emit("notification", { peripheral: "host", value: [...packet.subarray(0, 20)] });
  }
}

const bleManager = {
  async scan() {
    radio.emit("discovery", { id: "headphones", rssi: -20, advertising: {} });
    radio.emit("discovery", { id: "host", rssi: -60, advertising });
  },
  async writeWithoutResponse(_id, _service, _characteristic, bytes) {
    radio.emit("onWrite", { value: Buffer.from(bytes.slice(0, 20)).toString("base64") });
  },
  async stopScan() {},
  async connect() {},
  async disconnect() {},
  async retrieveServices() {},
  async startNotification() {},
  onDiscoverPeripheral: (listener) => addListener("discovery", listener),
  onDidUpdateValueForCharacteristic: (listener) => addListener("notification", listener),
  onDisconnectPeripheral: (listener) => addListener("disconnection", listener),
};

vi.doMock("react-native", () => ({ Platform: platform, DeviceEventEmitter: { addListener } }));
vi.doMock("react-native-multi-ble-peripheral", () => ({
  default: Peripheral,
  Permission: {},
  Property: {},
}));
vi.doMock("../device/linked-library", () => ({
  requireLinkedLibrary: () => ({ default: bleManager, BleScanMode: {} }),
}));
vi.doMock("expo-crypto", () => ({ getRandomValues: (values) => values.fill(0x1234) }));
vi.doMock("./start-bluetooth", () => ({ startBluetooth: async () => {} }));
const { createBluetoothDialer } = await import("./band-central");
const { listenOverBluetooth } = await import("./band-peripheral");

beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  radio.removeAllListeners();
  vi.useRealTimers();
});

test.each(["android", "ios"])("a member finds an %s host and receives its set", async (os) => {
  platform.OS = os;
  const set = createSampleSet(3);
  const host = createTestHost();
  host.publish({ set });
  await listenOverBluetooth(host);
  const member = joinLocalTestMember(await createBluetoothDialer());
  await vi.advanceTimersByTimeAsync(10_000);
  expect(member.snapshot.topics.set).toEqual(set);
});

test("dialling rejects when no host is in range", async () => {
  advertising = {};
  const dial = await createBluetoothDialer();
  await Promise.all([
    expect(dial({})).rejects.toThrow("No band host"),
    vi.advanceTimersByTimeAsync(10_000),
  ]);
});

test("a phone that cannot advertise rejects and stops listening", async () => {
  vi.spyOn(Peripheral.prototype, "startAdvertising").mockRejectedValueOnce(new Error("code 5"));
  await expect(listenOverBluetooth({})).rejects.toThrow("code 5");
  expect(radio.listenerCount("onWrite")).toBe(0);
});
