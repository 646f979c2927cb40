import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { CAMERA_PROTOCOLS } from "@worship/core/stage/camera/camera-protocols";
import type { CameraSession } from "@worship/core/stage/camera/camera-session";
import { createCameraPresetFormSchema } from "@worship/core/stage/device-forms";
import type { Camera, CameraPreset } from "@worship/core/stage/devices";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { showToast } from "@/src/components/overlays/toast";
import { DeviceFormSheet } from "../controls/DeviceFormSheet";
import { LockedNotice } from "../LockedNotice";
import { useFormMessages } from "../use-form-messages";
import { useStageLock } from "../use-stage-lock";

export interface CameraProps {
  readonly camera: Camera;
  readonly session: CameraSession;
  readonly presets: readonly CameraPreset[];
}

interface CameraPresetSheetProps extends CameraProps {
  /** Absent for a new preset. */
  readonly preset?: CameraPreset;
  readonly onClose: () => void;
}

export function CameraPresetSheet({
  camera,
  session,
  presets,
  preset,
  onClose,
}: CameraPresetSheetProps): ReactNode {
  const { t } = useLingui();
  const isLocked = useStageLock();
  const usedNumbers = presets
    .filter(({ id }) => id !== preset?.id)
    .map(({ presetNumber }) => presetNumber);
  const availableNumbers = CAMERA_PROTOCOLS[camera.protocol].presetNumbers.filter(
    (number) => !usedNumbers.includes(number),
  );
  const form = useForm({
    resolver: valibotResolver(createCameraPresetFormSchema(availableNumbers, useFormMessages())),
    defaultValues: {
      name: preset?.name ?? "",
      presetNumber: String(preset?.presetNumber ?? availableNumbers[0] ?? ""),
      storesView: false,
    },
  });
  const { control } = form;
  const storeView = (name: string, presetNumber: number): void =>
    void session.storePreset(presetNumber).then(
      () => showToast(t`Stored the view as ${name}`),
      () =>
        showToast(t`The camera did not store the view.`, {
          label: t`Try again`,
          onPress: () => storeView(name, presetNumber),
        }),
    );

  return (
    <DeviceFormSheet
      kind="cameraPresets"
      device={preset}
      title={preset ? t`Edit preset` : t`Add preset`}
      form={form}
      createDevice={(id, { name, presetNumber }) => ({
        id,
        cameraId: camera.id,
        name,
        presetNumber,
      })}
      onSaved={({ name, presetNumber }, { storesView }) => {
        if (storesView) storeView(name, presetNumber);
      }}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="presetNumber"
        label={t`Preset number on the camera`}
        inputMode="numeric"
      />
      <LockedNotice />
      <Controller
        control={control}
        name="storesView"
        render={({ field }) => (
          <SwitchRow
            title={t`Store the current view`}
            subtitle={t`Replaces what the camera holds at this number. Leave it off to name a view that is already there.`}
            disabled={isLocked}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </DeviceFormSheet>
  );
}
