import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { CameraPreset } from "@worship/core/stage/devices";
import { type ReactNode, useState } from "react";
import { Button } from "@/src/components/controls/Button";
import { Section } from "@/src/components/layout/Section";
import { showToast } from "@/src/components/overlays/toast";
import { EditableRow } from "../controls/EditableRow";
import { UnreachableNotice } from "../NetworkStates";
import { reportStageError } from "../stage-errors";
import { useStageLock } from "../use-stage-lock";
import { CameraPad } from "./CameraPad";
import { type CameraProps, CameraPresetSheet } from "./CameraPresetSheet";

export function CameraControls(props: CameraProps): ReactNode {
  const { t } = useLingui();
  const { camera, session, presets } = props;
  const isLocked = useStageLock();
  const [editing, setEditing] = useState<{ preset?: CameraPreset } | null>(null);
  const connection = useQuery({
    queryKey: ["camera-connection", camera],
    queryFn: () => session.checkConnection().then(() => true),
    gcTime: 0,
  });
  const address = `${camera.host}:${camera.port}`;
  const retryConnection = (): void => void connection.refetch();
  const recallPreset = ({ presetNumber, name }: CameraPreset): void =>
    void session
      .recallPreset(presetNumber)
      .then(() => showToast(t`Moving to ${name}`), reportStageError);

  return (
    <>
      {connection.isError && (
        <UnreachableNotice
          message={t`No camera answers at ${address}. Check its protocol and address, and that this device is on the same Wi-Fi.`}
          onRetry={retryConnection}
        >
          <Button variant="outlined" label={t`Try again`} onPress={retryConnection} />
        </UnreachableNotice>
      )}
      <CameraPad session={session} />
      <Section title={t`Presets`}>
        {presets.map((preset) => (
          <EditableRow
            key={preset.id}
            icon="crosshairs-gps"
            title={preset.name}
            disabled={isLocked}
            onPress={() => recallPreset(preset)}
            onEdit={() => setEditing({ preset })}
          />
        ))}
        <Button variant="tonal" icon="plus" label={t`Add preset`} onPress={() => setEditing({})} />
      </Section>
      {editing && (
        <CameraPresetSheet {...props} preset={editing.preset} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
