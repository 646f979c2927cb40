import { waitForTimeout } from "@worship/core/async/timers";
import { createPacketStream, MAX_PACKET_BYTES } from "@worship/core/band/packet-stream";
import type { Dialer } from "@worship/core/band/room-member";
import type { TcpConnection, TcpHandlers } from "@worship/core/network/sockets";
import { getRandomValues } from "expo-crypto";
import type { Peripheral } from "react-native-ble-manager";
import { getBleLibrary, getBleManager } from "./ble-library";
import { BAND_SERVICE_UUID, MANUFACTURER_TAG, PACKET_CHARACTERISTIC_UUID } from "./band-service";
import { startBluetooth } from "./start-bluetooth";

/** Android ignores an app that starts more than five scans in 30 s. */
const MAX_SCAN_DURATION_MS = 7000;
/** After the first host answers, the scan continues this long in case a nearer one follows. */
const SCAN_SETTLE_MS = 700;
const CONNECT_TIMEOUT_MS = 15_000;

function isBandHost({ advertising }: Peripheral): boolean {
  const manufacturerText = String.fromCharCode(...(advertising.manufacturerRawData?.bytes ?? []));
  return (
    manufacturerText.includes(MANUFACTURER_TAG) ||
    (advertising.serviceUUIDs ?? []).some((uuid) => uuid.toLowerCase() === BAND_SERVICE_UUID)
  );
}

async function findNearestHostId(): Promise<string> {
  const hosts: Peripheral[] = [];
  const subscription = getBleManager().onDiscoverPeripheral((peripheral) => {
    if (isBandHost(peripheral)) hosts.push(peripheral);
  });
  try {
    await getBleManager().scan({ scanMode: getBleLibrary().BleScanMode.LowLatency });
    for (let elapsedMs = 0; elapsedMs < MAX_SCAN_DURATION_MS; elapsedMs += SCAN_SETTLE_MS) {
      const hadHost = hosts.length > 0;
      await waitForTimeout(SCAN_SETTLE_MS);
      if (hadHost) break;
    }
    await getBleManager().stopScan();
  } finally {
    subscription.remove();
  }
  const [nearestHost] = hosts.sort((left, right) => right.rssi - left.rssi);
  if (!nearestHost) throw new Error(`No band host advertised within ${MAX_SCAN_DURATION_MS} ms`);
  return nearestHost.id;
}

async function subscribeToHost(hostId: string): Promise<void> {
  await getBleManager().connect(hostId);
  await getBleManager().retrieveServices(hostId, [BAND_SERVICE_UUID]);
  await getBleManager().startNotification(hostId, BAND_SERVICE_UUID, PACKET_CHARACTERISTIC_UUID);
}

function disconnectHost(hostId: string): void {
  getBleManager()
    .disconnect(hostId)
    .catch(() => undefined);
}

function openStream(hostId: string, { onData, onClose }: TcpHandlers): TcpConnection {
  const stream = createPacketStream(
    getRandomValues(new Uint16Array(1))[0]!,
    (packet) =>
      getBleManager().writeWithoutResponse(
        hostId,
        BAND_SERVICE_UUID,
        PACKET_CHARACTERISTIC_UUID,
        [...packet],
        MAX_PACKET_BYTES,
      ),
    {
      onData,
      onClose: () => {
        subscriptions.forEach((subscription) => subscription.remove());
        disconnectHost(hostId);
        onClose();
      },
    },
  );
  const subscriptions = [
    getBleManager().onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
      if (peripheral === hostId) stream.receivePacket(Uint8Array.from(value));
    }),
    getBleManager().onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === hostId) stream.close();
    }),
  ];
  return stream;
}

async function dialNearestHost(handlers: TcpHandlers): Promise<TcpConnection> {
  const hostId = await findNearestHostId();
  try {
    // iOS never times out a connection attempt.
    await new Promise<void>((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`Bluetooth connection timed out after ${CONNECT_TIMEOUT_MS} ms`)),
        CONNECT_TIMEOUT_MS,
      );
      void subscribeToHost(hostId)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    });
  } catch (error) {
    disconnectHost(hostId);
    throw error;
  }
  return openStream(hostId, handlers);
}

/** Rejects with a BluetoothError when Bluetooth is refused, off or missing. */
export async function createBluetoothDialer(): Promise<Dialer> {
  await startBluetooth();
  return dialNearestHost;
}
