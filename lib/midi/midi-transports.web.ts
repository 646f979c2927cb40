import { type MidiDirection, MidiError, type MidiPort, type MidiTransport } from "./midi-transport";

async function requestAccess(): Promise<MIDIAccess> {
  if (!("requestMIDIAccess" in navigator)) throw new MidiError("unsupported");
  try {
    return await navigator.requestMIDIAccess();
  } catch (error) {
    const isDenied = error instanceof DOMException && /NotAllowed|Security/.test(error.name);
    throw new MidiError(isDenied ? "denied" : "unsupported");
  }
}

function listPorts(access: MIDIAccess): MidiPort[] {
  return [...access.inputs.values(), ...access.outputs.values()]
    .filter((port) => port.state === "connected")
    .map((port) => ({
      transport: "web",
      id: port.id,
      name: port.name ?? port.id,
      directions: [port.type satisfies MidiDirection],
    }));
}

const webMidiTransport: MidiTransport = {
  kind: "web",

  async watchPorts(onChange) {
    const access = await requestAccess();
    const reportPorts = (): void => onChange(listPorts(access));
    access.addEventListener("statechange", reportPorts);
    reportPorts();
    return () => access.removeEventListener("statechange", reportPorts);
  },

  async connect(portId, { onMessage, onDisconnect }) {
    const access = await requestAccess();
    const input = access.inputs.get(portId);
    const output = access.outputs.get(portId);
    const port = input ?? output;
    if (port?.state !== "connected") throw new MidiError("disconnected");

    const subscription = new AbortController();
    const { signal } = subscription;
    const handleMessage = ({ data }: MIDIMessageEvent): void => {
      if (data) onMessage?.([...data]);
    };
    const handleStateChange = (): void => {
      if (port.state === "connected") return;
      subscription.abort();
      onDisconnect?.();
    };
    await port.open();
    input?.addEventListener("midimessage", handleMessage, { signal });
    access.addEventListener("statechange", handleStateChange, { signal });
    return {
      async send(bytes) {
        if (!output || signal.aborted) throw new MidiError("disconnected");
        output.send([...bytes]);
      },
      close: () => subscription.abort(),
    };
  },
};

export const MIDI_TRANSPORTS: readonly MidiTransport[] = [webMidiTransport];
