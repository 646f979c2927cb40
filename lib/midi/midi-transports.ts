import { bluetoothMidiTransport } from "./bluetooth-midi-transport";
import type { MidiTransport } from "./midi-transport";
import { usbMidiTransport } from "./usb-midi-transport";

export const MIDI_TRANSPORTS: readonly MidiTransport[] = [usbMidiTransport, bluetoothMidiTransport];
