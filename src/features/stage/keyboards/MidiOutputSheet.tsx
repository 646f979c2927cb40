import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useMidiPorts } from "@/lib/midi/use-midi-ports";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { useStageSettings } from "../use-stage-settings";

export function MidiOutputSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { ports, errorKind, scanBluetooth, isScanningBluetooth } = useMidiPorts("output");
  return (
    <Sheet title={t`MIDI output`} onClose={onClose}>
      {ports.map(({ transport, id, name }) => (
        <ListRow
          key={`${transport} ${id}`}
          icon={transport === "bluetooth" ? "bluetooth" : "midi-port"}
          title={name}
          onPress={() => {
            useStageSettings.setState({ midiOutput: { transport, id, name } });
            onClose();
          }}
        />
      ))}
      {errorKind === "denied" && (
        <PermissionNotice message={t`The app needs permission to reach your keyboard.`} />
      )}
      {errorKind === "poweredOff" && (
        <Notice tone="warning" message={t`Turn on Bluetooth, then search again.`} />
      )}
      {errorKind === "unsupported" && (
        <Notice
          tone="warning"
          message={t`This device or browser does not offer that kind of MIDI connection.`}
        />
      )}
      {ports.length === 0 && (
        <Notice message={t`No keyboard found. Plug it in by USB and switch it on.`} />
      )}
      {scanBluetooth && (
        <Button
          variant="tonal"
          icon="bluetooth"
          label={isScanningBluetooth ? t`Searching by Bluetooth…` : t`Search by Bluetooth`}
          disabled={isScanningBluetooth}
          onPress={scanBluetooth}
        />
      )}
    </Sheet>
  );
}
