import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { CAMERA_PROTOCOL_IDS, CAMERA_PROTOCOLS } from "@worship/core/stage/camera/camera-protocols";
import { createCameraFormSchema } from "@worship/core/stage/device-forms";
import type { Camera } from "@worship/core/stage/devices";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormChoiceField } from "../controls/ChoiceField";
import { AddressFields, DeviceFormSheet } from "../controls/DeviceFormSheet";
import { useFormMessages } from "../use-form-messages";
import { closeCameraSession } from "./camera-sessions";

interface CameraFormSheetProps {
  /** Absent for a new camera. */
  readonly camera?: Camera;
  readonly onSaved: (cameraId: string) => void;
  readonly onClose: () => void;
}

export function CameraFormSheet({ camera, onSaved, onClose }: CameraFormSheetProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    resolver: valibotResolver(createCameraFormSchema(useFormMessages())),
    defaultValues: {
      name: camera?.name ?? "",
      protocol: camera?.protocol ?? "sony",
      host: camera?.host ?? "",
      port: String(camera?.port ?? CAMERA_PROTOCOLS.sony.defaultPort),
    },
  });
  return (
    <DeviceFormSheet
      kind="cameras"
      device={camera}
      title={camera ? t`Edit camera` : t`Add camera`}
      form={form}
      createDevice={(id, fields) => ({ id, ...fields })}
      onSaved={({ id }) => onSaved(id)}
      onDeleted={closeCameraSession}
      onClose={onClose}
    >
      <FormChoiceField
        control={form.control}
        name="protocol"
        label={t`Protocol`}
        options={CAMERA_PROTOCOL_IDS.map((value) => ({
          value,
          label: CAMERA_PROTOCOLS[value].label,
        }))}
        onChange={(value) => form.setValue("port", String(CAMERA_PROTOCOLS[value].defaultPort))}
      />
      <AddressFields />
    </DeviceFormSheet>
  );
}
