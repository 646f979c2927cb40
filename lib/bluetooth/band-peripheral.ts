import { waitForTimeout } from "@worship/core/async/timers";
import { createPacketServer } from "@worship/core/band/packet-stream";
import type { TcpServerHandlers } from "@worship/core/network/sockets";
// eslint-disable-next-line import/no-nodejs-modules -- The npm package, which the library's API requires.
import { Buffer } from "buffer";
import { DeviceEventEmitter, Platform } from "react-native";
import Peripheral, { Permission, Property } from "react-native-multi-ble-peripheral";
import {
  BAND_SERVICE_UUID,
  MANUFACTURER_ID,
  MANUFACTURER_TAG,
  PACKET_CHARACTERISTIC_UUID,
} from "./band-service";
import { startBluetooth } from "./start-bluetooth";

/** The library has no send queue, and the system drops notifications that come faster. */
const NOTIFICATION_INTERVAL_MS = 8;

async function startAdvertising(peripheral: Peripheral): Promise<void> {
  await new Promise((resolve, reject) => peripheral.once("ready", resolve).once("error", reject));
  await peripheral.addService(BAND_SERVICE_UUID, true);
  await peripheral.addCharacteristic(
    BAND_SERVICE_UUID,
    PACKET_CHARACTERISTIC_UUID,
    // The library never answers a write request on iOS, so members write without response.
    Property.WRITE_NO_RESPONSE | Property.NOTIFY,
    Permission.WRITEABLE,
  );
  // Without options, iOS advertises the UUID of every added service.
  await peripheral.startAdvertising(
    Platform.OS === "android"
      ? {
          includeDeviceName: false,
          manufacturerId: MANUFACTURER_ID,
          manufacturerData: Buffer.from(MANUFACTURER_TAG),
        }
      : undefined,
  );
}

/** Accepts members over Bluetooth LE until the returned function is called. */
export async function listenOverBluetooth(handlers: TcpServerHandlers): Promise<() => void> {
  await startBluetooth({ needsAdvertising: true });
  const peripheral = new Peripheral();
  let sendQueue = Promise.resolve();

  async function sendNotification(packet: Uint8Array): Promise<void> {
    await peripheral
      .sendNotification(BAND_SERVICE_UUID, PACKET_CHARACTERISTIC_UUID, Buffer.from(packet))
      .catch(() => undefined);
    await waitForTimeout(NOTIFICATION_INTERVAL_MS);
  }

  const server = createPacketServer(
    (packet) => (sendQueue = sendQueue.then(() => sendNotification(packet))),
    handlers,
  );
  // `peripheral.on("write")` never fires on Android, where the event's id is a string, not a number.
  const subscription = DeviceEventEmitter.addListener("onWrite", ({ value }: { value?: string }) =>
    server.receivePacket(new Uint8Array(Buffer.from(value ?? "", "base64"))),
  );
  const stopListening = (): void => {
    server.close();
    subscription.remove();
    peripheral.destroy().catch(() => undefined);
  };

  try {
    await startAdvertising(peripheral);
  } catch (error) {
    stopListening();
    throw error;
  }
  return stopListening;
}
