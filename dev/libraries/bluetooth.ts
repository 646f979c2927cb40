import { EventEmitter } from "node:events";
import type * as Central from "react-native-ble-manager";
import type * as Peripheral from "react-native-multi-ble-peripheral";
import { deviceEvents, reactNative } from "./react-native";
import { createStandIn, createStandInClass } from "./stand-in";

// The two libraries share one in-memory radio, with the default MTU.
const MAX_PAYLOAD_BYTES = 20;
export const PERIPHERAL_ID = "peripheral";

let advertising: Central.AdvertisingData | null = null;

const { addListener } = reactNative.DeviceEventEmitter;

export function emitDiscovery(peripheral: Central.BleDiscoverPeripheralEvent): void {
  deviceEvents.emit("discovery", peripheral);
}

export function emitNotification(service: string, characteristic: string, value: number[]): void {
  deviceEvents.emit("notification", {
    peripheral: PERIPHERAL_ID,
    service,
    characteristic,
    value: value.slice(0, MAX_PAYLOAD_BYTES),
  } satisfies Central.BleManagerDidUpdateValueForCharacteristicEvent);
}

export function emitDisconnection(): void {
  deviceEvents.emit("disconnection", {
    peripheral: PERIPHERAL_ID,
  } satisfies Central.BleDisconnectPeripheralEvent);
}

const BleState = createStandIn<typeof Central.BleState>({
  Unknown: "unknown",
  Resetting: "resetting",
  TurningOn: "turning_on",
  Unauthorized: "unauthorized",
  Unsupported: "unsupported",
  Off: "off",
  On: "on",
});

export const bleManager = createStandIn<typeof Central.default>({
  isStarted: async () => false,
  async start() {},
  checkState: async () => BleState.On,
  getConnectedPeripherals: async () => [],
  async scan() {
    if (advertising) emitDiscovery({ id: PERIPHERAL_ID, rssi: -60, advertising });
  },
  async stopScan() {},
  async connect() {},
  async disconnect() {},
  retrieveServices: async (id) => createStandIn<Central.PeripheralInfo>({ id }),
  async startNotification() {},
  async writeWithoutResponse(_id, _service, _characteristic, bytes) {
    const value = Buffer.from(bytes.slice(0, MAX_PAYLOAD_BYTES)).toString("base64");
    deviceEvents.emit("onWrite", createStandIn<Peripheral.WriteEvent>({ value }));
  },
  onDiscoverPeripheral: (listener) => addListener("discovery", listener),
  onDidUpdateValueForCharacteristic: (listener) => addListener("notification", listener),
  onDisconnectPeripheral: (listener) => addListener("disconnection", listener),
});

export const reactNativeBleManager = createStandIn<typeof Central>({
  default: bleManager,
  BleState,
  BleScanMode: createStandIn<typeof Central.BleScanMode>({ LowLatency: 2 }),
});

let serviceUuid = "";

export const peripheral: Peripheral.default = Object.assign(
  new EventEmitter(),
  createStandIn<Peripheral.default>({
    addService: async (uuid) => void (serviceUuid = uuid),
    async addCharacteristic() {},
    async startAdvertising(options) {
      const bytes = options?.manufacturerData && [0xff, 0xff, ...options.manufacturerData];
      advertising = bytes
        ? { manufacturerRawData: createStandIn<Central.CustomAdvertisingData>({ bytes }) }
        : { serviceUUIDs: [serviceUuid.toUpperCase()] };
    },
    sendNotification: async (service, characteristic, value) =>
      emitNotification(service, characteristic, [...value]),
    destroy: async () => void (advertising = null),
  }),
);

export const reactNativeBlePeripheral = createStandIn<typeof Peripheral>({
  default: createStandInClass<typeof Peripheral.default>(() => {
    void Promise.resolve().then(() => peripheral.emit("ready"));
    return peripheral;
  }),
  Permission: createStandIn<typeof Peripheral.Permission>({ WRITEABLE: 0x10 }),
  Property: createStandIn<typeof Peripheral.Property>({ WRITE_NO_RESPONSE: 4, NOTIFY: 16 }),
});
