import { createMidiParser } from "@worship/core/midi/midi-parser";
import { usbMidiModule, type UsbMidiModule } from "@/modules/usb-midi";
import { MidiError, type MidiPort, type MidiTransport } from "./midi-transport";

function getNativeModule(): UsbMidiModule {
  if (!usbMidiModule) throw new MidiError("unsupported");
  return usbMidiModule;
}

function listPorts(): MidiPort[] {
  return getNativeModule()
    .listPorts()
    .map(({ id, name, direction }) => ({ transport: "usb", id, name, directions: [direction] }));
}

export const usbMidiTransport: MidiTransport = {
  kind: "usb",

  async watchPorts(onChange) {
    const subscription = getNativeModule().addListener("onPortsChange", () =>
      onChange(listPorts()),
    );
    onChange(listPorts());
    return () => subscription.remove();
  },

  async connect(portId, { onMessage, onDisconnect }) {
    const nativeModule = getNativeModule();
    await nativeModule.openPort(portId);
    const parseBytes = createMidiParser((message) => onMessage?.(message));
    const subscriptions = [
      nativeModule.addListener("onBytes", (event) => {
        if (event.portId === portId) parseBytes(event.bytes);
      }),
      nativeModule.addListener("onPortsChange", () => {
        if (listPorts().some((port) => port.id === portId)) return;
        close();
        onDisconnect?.();
      }),
    ];
    function close(): void {
      for (const subscription of subscriptions) subscription.remove();
      nativeModule.closePort(portId);
    }
    return { send: (bytes) => nativeModule.sendBytes(portId, [...bytes]), close };
  },
};
