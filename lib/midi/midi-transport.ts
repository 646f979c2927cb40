import type { MidiMessage } from "@worship/core/midi/midi-parser";
import { BluetoothError, type BluetoothErrorKind } from "../bluetooth/bluetooth-error";

type MidiTransportKind = "web" | "usb" | "bluetooth";
/** From the app's side: an input delivers messages and an output accepts them. */
export type MidiDirection = "input" | "output";

export interface MidiPort {
  readonly transport: MidiTransportKind;
  /** Unique within the transport, and stable across reconnection. */
  readonly id: string;
  readonly name: string;
  readonly directions: readonly MidiDirection[];
}

export interface MidiListener {
  readonly onMessage?: (message: MidiMessage) => void;
  /** Called once when the device is unplugged or out of range, but not after `close`. */
  readonly onDisconnect?: () => void;
}

export interface MidiConnection {
  /** Sends one or more complete messages. */
  readonly send: (bytes: Iterable<number>) => Promise<void>;
  readonly close: () => void;
}

export interface MidiTransport {
  readonly kind: MidiTransportKind;
  /** Reports the port list now and after each change. Resolves to the unsubscribe function. */
  readonly watchPorts: (onChange: (ports: MidiPort[]) => void) => Promise<() => void>;
  readonly connect: (portId: string, listener: MidiListener) => Promise<MidiConnection>;
}

export type MidiErrorKind = BluetoothErrorKind | "disconnected";

export class MidiError extends Error {
  constructor(readonly kind: MidiErrorKind) {
    super(`MIDI is unavailable: ${kind}`);
    this.name = "MidiError";
  }
}

/** Classifies a rejection from any transport. */
export function getMidiErrorKind(error: unknown): MidiErrorKind {
  return error instanceof MidiError || error instanceof BluetoothError
    ? error.kind
    : "disconnected";
}
