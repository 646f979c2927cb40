import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useMidiPorts } from "@/lib/midi/use-midi-ports";
import { Button } from "@/src/components/controls/Button";
import { RadioRow } from "@/src/components/layout/RadioRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { ActivityRow } from "@/src/components/states/ActivityRow";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { useStageSettings } from "../use-stage-settings";

export function MidiOutputSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { ports, errorKind, retry, scanBluetooth, isScanningBluetooth } = useMidiPorts("output");
  const chosenPort = useStageSettings((settings) => settings.midiOutput);
  const errorMessages = {
    poweredOff: t`Turn on Bluetooth, then search again.`,
    unsupported: t`This device or browser does not offer that kind of MIDI connection.`,
    disconnected: t`The search for keyboards failed. Try again.`,
  };
  return (
    <Sheet title={t`MIDI output`} onClose={onClose}>
      {ports.length > 0 && (
        <View role="radiogroup" aria-label={t`MIDI output`}>
          {ports.map(({ transport, id, name }) => (
            <RadioRow
              key={`${transport} ${id}`}
              isChecked={transport === chosenPort?.transport && id === chosenPort.id}
              title={name}
              subtitle={transport === "bluetooth" ? t`Bluetooth` : undefined}
              onPress={() => {
                useStageSettings.setState({ midiOutput: { transport, id, name } });
                onClose();
              }}
            />
          ))}
        </View>
      )}
      {errorKind === "denied" && (
        <PermissionNotice
          message={t`The app needs permission to reach your keyboard.`}
          onRetry={retry}
        />
      )}
      {errorKind && errorKind !== "denied" && (
        <Notice tone="warning" message={errorMessages[errorKind]} />
      )}
      {ports.length === 0 && !errorKind && (
        <Notice message={t`No keyboard found. Plug it in by USB and switch it on.`} />
      )}
      {isScanningBluetooth && <ActivityRow message={t`Searching by Bluetooth…`} />}
      {scanBluetooth && !isScanningBluetooth && (
        <Button
          variant="tonal"
          icon="bluetooth"
          label={t`Search by Bluetooth`}
          onPress={scanBluetooth}
        />
      )}
    </Sheet>
  );
}
