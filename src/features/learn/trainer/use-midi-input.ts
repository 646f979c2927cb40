import type { MidiMessage } from "@worship/core/midi/midi-parser";
import { useEffect, useEffectEvent, useState } from "react";
import { connectMidiPort } from "@/lib/midi/connect-midi-port";
import type { MidiPort } from "@/lib/midi/midi-transport";

type InputStatus = "connecting" | "connected" | "disconnected";

export interface MidiInputListener {
  readonly onMessage: (message: MidiMessage) => void;
  /** Called when the connection ends, after which no note-off can arrive. */
  readonly onRelease: () => void;
}

/** Listens to `port` while mounted. Remount the caller to connect again. */
export function useMidiInput(
  { transport, id }: MidiPort,
  { onMessage, onRelease }: MidiInputListener,
): InputStatus {
  const [status, setStatus] = useState<InputStatus>("connecting");
  const handleMessage = useEffectEvent(onMessage);
  const handleRelease = useEffectEvent(onRelease);
  useEffect(() => {
    function handleDisconnect(): void {
      setStatus("disconnected");
      handleRelease();
    }
    const pendingConnection = connectMidiPort(
      { transport, id },
      { onMessage: (message) => handleMessage(message), onDisconnect: handleDisconnect },
    ).then((connection) => {
      setStatus("connected");
      return connection;
    }, handleDisconnect);
    return () => {
      void pendingConnection.then((connection) => connection?.close());
      handleRelease();
    };
  }, [transport, id]);
  return status;
}
