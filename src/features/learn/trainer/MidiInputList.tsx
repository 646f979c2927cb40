import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { MidiPort } from "@/lib/midi/midi-transport";
import { useMidiPorts } from "@/lib/midi/use-midi-ports";
import { ListRow } from "@/src/components/layout/ListRow";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { type MidiInputListener, useMidiInput } from "./use-midi-input";

interface PortRowProps {
  readonly port: MidiPort;
  readonly listener: MidiInputListener;
}

function ConnectionRow({
  port,
  listener,
  onRetry,
}: PortRowProps & { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  const status = useMidiInput(port, listener);
  const subtitles = {
    connecting: t`Connecting…`,
    connected: t`Connected`,
    disconnected: t`Disconnected. Tap to connect again.`,
  };
  return (
    <View aria-live="polite">
      <ListRow
        icon={status === "connected" ? "piano" : "piano-off"}
        title={port.name}
        subtitle={subtitles[status]}
        onPress={status === "disconnected" ? onRetry : undefined}
      />
      <VoiceOverAnnouncement text={`${port.name}: ${subtitles[status]}`} />
    </View>
  );
}

/** A wired port connects by itself. A Bluetooth port waits for a tap, since it may be someone else's. */
function PortRow({ port, listener }: PortRowProps): ReactNode {
  const { t } = useLingui();
  const [attemptCount, setAttemptCount] = useState(port.transport === "bluetooth" ? 0 : 1);
  const connectPort = (): void => setAttemptCount(attemptCount + 1);
  if (attemptCount === 0)
    return (
      <ListRow
        icon="bluetooth"
        title={port.name}
        subtitle={t`Tap to connect`}
        onPress={connectPort}
      />
    );
  return <ConnectionRow key={attemptCount} port={port} listener={listener} onRetry={connectPort} />;
}

export function MidiInputList({ listener }: { listener: MidiInputListener }): ReactNode {
  const { t } = useLingui();
  const { ports, errorKind, retry, scanBluetooth, isScanningBluetooth } = useMidiPorts("input");
  const errorMessages = {
    poweredOff: t`Switch Bluetooth on, then search again.`,
    unsupported: t`MIDI is not available here. Use the keys on the screen.`,
    disconnected: t`The search for keyboards failed. Try again.`,
  };
  return (
    <>
      {ports.map((port) => (
        <PortRow key={`${port.transport}:${port.id}`} port={port} listener={listener} />
      ))}
      {ports.length === 0 && !errorKind && (
        <ListRow
          icon="piano-off"
          title={t`No keyboard is connected`}
          subtitle={t`Plug one in with a USB cable, or use the keys on the screen.`}
        />
      )}
      {errorKind && (
        <View style={styles.notice}>
          {errorKind === "denied" ? (
            <PermissionNotice
              message={t`The app needs your permission to find MIDI keyboards.`}
              onRetry={retry}
            />
          ) : (
            <Notice tone="warning" message={errorMessages[errorKind]} />
          )}
        </View>
      )}
      {scanBluetooth && (
        <ListRow
          icon="bluetooth-audio"
          title={
            isScanningBluetooth
              ? t`Searching for Bluetooth keyboards…`
              : t`Search for Bluetooth keyboards`
          }
          onPress={isScanningBluetooth ? undefined : scanBluetooth}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { paddingVertical: SPACING.md } });
