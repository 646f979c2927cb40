import { type MidiConnection, MidiError, type MidiListener, type MidiPort } from "./midi-transport";
import { MIDI_TRANSPORTS } from "./midi-transports";

interface SharedConnection {
  readonly connection: Promise<MidiConnection>;
  readonly listeners: Set<MidiListener>;
}

type PortAddress = Pick<MidiPort, "transport" | "id">;

const sharedConnections = new Map<string, SharedConnection>();

function openSharedConnection(key: string, port: PortAddress): SharedConnection {
  const transport = MIDI_TRANSPORTS.find(({ kind }) => kind === port.transport);
  if (!transport) throw new MidiError("unsupported");
  const listeners = new Set<MidiListener>();
  const connection = transport.connect(port.id, {
    onMessage: (message) => listeners.forEach((listener) => listener.onMessage?.(message)),
    onDisconnect() {
      const disconnectedListeners = [...listeners];
      sharedConnections.delete(key);
      listeners.clear();
      for (const listener of disconnectedListeners) listener.onDisconnect?.();
    },
  });
  connection.catch(() => sharedConnections.delete(key));
  return { connection, listeners };
}

/**
 * Connects to `port`. Callers share one device connection, which closes with the last of them, so
 * leaving the chord trainer does not disconnect a keyboard that Stage is using.
 */
export async function connectMidiPort(
  port: PortAddress,
  listener: MidiListener = {},
): Promise<MidiConnection> {
  const key = `${port.transport}:${port.id}`;
  const shared = sharedConnections.get(key) ?? openSharedConnection(key, port);
  sharedConnections.set(key, shared);
  const subscriber = { ...listener };
  shared.listeners.add(subscriber);
  const connection = await shared.connection;
  return {
    async send(bytes) {
      if (!shared.listeners.has(subscriber)) throw new MidiError("disconnected");
      await connection.send(bytes);
    },
    close() {
      if (!shared.listeners.delete(subscriber) || shared.listeners.size > 0) return;
      sharedConnections.delete(key);
      connection.close();
    },
  };
}
