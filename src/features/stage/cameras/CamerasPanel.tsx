import { useLingui } from "@lingui/react/macro";
import type { Camera, StageDevices } from "@worship/core/stage/devices";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/lib/services/services";
import { Button } from "@/src/components/controls/Button";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { IconButton } from "@/src/components/controls/IconButton";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { EmptyState } from "@/src/components/states/EmptyState";
import { NoSocketsState } from "../NetworkStates";
import { getCameraSession } from "./camera-sessions";
import { CameraControls } from "./CameraControls";
import { CameraFormSheet } from "./CameraFormSheet";

export function CamerasPanel({
  devices: { cameras, cameraPresets },
}: {
  devices: StageDevices;
}): ReactNode {
  const { t } = useLingui();
  const { sockets } = useServices();
  const [selectedId, setSelectedId] = useState<string>();
  const [editing, setEditing] = useState<{ camera?: Camera } | null>(null);
  if (!sockets) return <NoSocketsState />;
  const camera = cameras.find(({ id }) => id === selectedId) ?? cameras[0];

  return (
    <>
      {camera ? (
        <ScrollContent>
          <View style={styles.header}>
            <View style={styles.chips}>
              <ChoiceChips
                label={t`Cameras`}
                options={cameras.map(({ id, name }) => ({ value: id, label: name }))}
                value={camera.id}
                onChange={setSelectedId}
              />
            </View>
            <IconButton
              icon="pencil-outline"
              label={t`Edit camera`}
              onPress={() => setEditing({ camera })}
            />
            <IconButton icon="plus" label={t`Add camera`} onPress={() => setEditing({})} />
          </View>
          <CameraControls
            key={camera.id}
            camera={camera}
            session={getCameraSession(sockets, camera)}
            presets={cameraPresets.filter(({ cameraId }) => cameraId === camera.id)}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="video-outline"
          title={t`Aim your cameras`}
          message={t`Add a PTZ camera that speaks VISCA over IP. Then pan, tilt and zoom it, and save its views by name.`}
        >
          <Button icon="plus" label={t`Add camera`} onPress={() => setEditing({})} />
        </EmptyState>
      )}
      {editing && (
        <CameraFormSheet
          camera={editing.camera}
          onSaved={setSelectedId}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: "row" }, chips: { flex: 1 } });
