import { useEffect, useState } from "react";
import {
  getMidiErrorKind,
  type MidiDirection,
  type MidiErrorKind,
  type MidiPort,
  type MidiTransport,
} from "./midi-transport";
import { MIDI_TRANSPORTS } from "./midi-transports";

interface PortList {
  readonly ports: readonly MidiPort[];
  readonly errorKind: MidiErrorKind | null;
}

interface MidiPorts extends PortList {
  /** Starts the transport that failed again, as after a permission is granted. */
  readonly retry: () => void;
  readonly isScanningBluetooth: boolean;
  /** Requests the Bluetooth permissions and scans until unmount. Null in a browser. */
  readonly scanBluetooth: (() => void) | null;
}

const wiredTransport = MIDI_TRANSPORTS.find(({ kind }) => kind !== "bluetooth");
const bluetoothTransport = MIDI_TRANSPORTS.find(({ kind }) => kind === "bluetooth");

/** Watches `transport` once `attemptCount` is positive, and restarts when it changes. */
function useTransportPorts(transport: MidiTransport | undefined, attemptCount: number): PortList {
  const [portList, setPortList] = useState<PortList>({ ports: [], errorKind: null });
  useEffect(() => {
    if (!transport || attemptCount === 0) return;
    const subscription = transport
      .watchPorts((ports) => setPortList({ ports, errorKind: null }))
      .catch((error: unknown) => setPortList({ ports: [], errorKind: getMidiErrorKind(error) }));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [transport, attemptCount]);
  return portList;
}

/** Lists the ports of one direction while mounted. A browser prompts for permission on mount. */
export function useMidiPorts(direction: MidiDirection): MidiPorts {
  const [scanCount, setScanCount] = useState(0);
  const [wiredAttemptCount, setWiredAttemptCount] = useState(1);
  const wired = useTransportPorts(wiredTransport, wiredAttemptCount);
  const bluetooth = useTransportPorts(bluetoothTransport, scanCount);
  const scanBluetooth = (): void => setScanCount((count) => count + 1);
  return {
    ports: [...wired.ports, ...bluetooth.ports].filter((port) =>
      port.directions.includes(direction),
    ),
    errorKind: bluetooth.errorKind ?? wired.errorKind,
    isScanningBluetooth: scanCount > 0 && bluetooth.errorKind === null,
    scanBluetooth: bluetoothTransport ? scanBluetooth : null,
    retry: bluetooth.errorKind ? scanBluetooth : () => setWiredAttemptCount((count) => count + 1),
  };
}
