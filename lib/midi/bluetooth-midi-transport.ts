import { decodeBleMidiPacket, encodeBleMidiPackets } from "@worship/core/midi/ble-midi-packet";
import { createMidiParser } from "@worship/core/midi/midi-parser";
import type { Peripheral } from "react-native-ble-manager";
import { getBleManager } from "../bluetooth/ble-library";
import { startBluetooth } from "../bluetooth/start-bluetooth";
import { MidiError, type MidiPort, type MidiTransport } from "./midi-transport";

const SERVICE_UUID = "03b80e5a-ede8-4b33-a751-6ce34ec4c700";
const CHARACTERISTIC_UUID = "7772e5db-3868-4112-a1a9-f2669d106bf3";
/** iOS never times out a connection attempt. */
const CONNECT_TIMEOUT_MS = 10_000;

/** Rejections are ignored because the peripheral may already be disconnected. */
function disconnectPeripheral(peripheralId: string): void {
  getBleManager()
    .disconnect(peripheralId)
    .catch(() => undefined);
}

async function connectPeripheral(peripheralId: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new MidiError("disconnected")), CONNECT_TIMEOUT_MS);
  });
  try {
    await Promise.race([getBleManager().connect(peripheralId), timeout]);
    await getBleManager().retrieveServices(peripheralId, [SERVICE_UUID]);
    await getBleManager().startNotification(peripheralId, SERVICE_UUID, CHARACTERISTIC_UUID);
  } catch (error) {
    disconnectPeripheral(peripheralId);
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export const bluetoothMidiTransport: MidiTransport = {
  kind: "bluetooth",

  async watchPorts(onChange) {
    await startBluetooth();
    const ports = new Map<string, MidiPort>();
    const addPeripheral = ({ id, name, advertising }: Peripheral): void => {
      const portName = name ?? advertising?.localName ?? id;
      if (ports.get(id)?.name === portName) return;
      ports.set(id, {
        transport: "bluetooth",
        id,
        name: portName,
        directions: ["input", "output"],
      });
      onChange([...ports.values()]);
    };
    onChange([]);
    // A connected peripheral does not advertise.
    (await getBleManager().getConnectedPeripherals([SERVICE_UUID])).forEach(addPeripheral);
    const subscription = getBleManager().onDiscoverPeripheral(addPeripheral);
    try {
      await getBleManager().scan({ serviceUUIDs: [SERVICE_UUID] });
    } catch (error) {
      subscription.remove();
      throw error;
    }
    return () => {
      subscription.remove();
      getBleManager()
        .stopScan()
        .catch(() => undefined);
    };
  },

  async connect(portId, { onMessage, onDisconnect }) {
    await startBluetooth();
    await connectPeripheral(portId);
    const parseBytes = createMidiParser((message) => onMessage?.(message));
    const subscriptions = [
      getBleManager().onDidUpdateValueForCharacteristic(({ peripheral, characteristic, value }) => {
        if (peripheral !== portId || characteristic.toLowerCase() !== CHARACTERISTIC_UUID) return;
        parseBytes(decodeBleMidiPacket(value));
      }),
      getBleManager().onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral !== portId) return;
        removeSubscriptions();
        onDisconnect?.();
      }),
    ];
    function removeSubscriptions(): void {
      for (const subscription of subscriptions) subscription.remove();
    }
    return {
      async send(bytes) {
        for (const packet of encodeBleMidiPackets(bytes, Date.now())) {
          await getBleManager().writeWithoutResponse(
            portId,
            SERVICE_UUID,
            CHARACTERISTIC_UUID,
            packet,
          );
        }
      },
      close() {
        removeSubscriptions();
        disconnectPeripheral(portId);
      },
    };
  },
};
