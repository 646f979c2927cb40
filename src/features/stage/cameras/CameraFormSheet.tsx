import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { CAMERA_PROTOCOL_IDS, CAMERA_PROTOCOLS } from "@worship/core/stage/camera/camera-protocols";
import { createCameraFormSchema } from "@worship/core/stage/device-forms";
import type { Camera } from "@worship/core/stage/devices";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { DEVICE_TABLES, saveDevice } from "@/lib/stage/device-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { FormChoiceField } from "../controls/ChoiceField";
import { DeleteButton } from "../controls/DeleteButton";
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
  const database = useDatabase();
  const form = useForm({
    resolver: valibotResolver(createCameraFormSchema(useFormMessages())),
    defaultValues: {
      name: camera?.name ?? "",
      protocol: camera?.protocol ?? "sony",
      host: camera?.host ?? "",
      port: String(camera?.port ?? CAMERA_PROTOCOLS.sony.defaultPort),
    },
  });
  const { control } = form;
  const deleteButton = camera && (
    <DeleteButton
      table={DEVICE_TABLES.cameras.name}
      record={camera}
      onDeleted={() => {
        closeCameraSession(camera.id);
        onClose();
      }}
    />
  );
  return (
    <FormSheet
      title={camera ? t`Edit camera` : t`Add camera`}
      form={form}
      secondaryAction={deleteButton}
      onSubmit={async (fields) => {
        const id = camera?.id ?? randomUUID();
        await saveDevice(database, "cameras", { id, ...fields });
        onSaved(id);
      }}
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t`Name`} />
      <FormChoiceField
        control={control}
        name="protocol"
        label={t`Protocol`}
        options={CAMERA_PROTOCOL_IDS.map((value) => ({
          value,
          label: CAMERA_PROTOCOLS[value].label,
        }))}
        onChange={(value) => form.setValue("port", String(CAMERA_PROTOCOLS[value].defaultPort))}
      />
      <FormTextField
        control={control}
        name="host"
        label={t`IP address`}
        hint={t`In its network setup`}
        inputMode="decimal"
      />
      <FormTextField control={control} name="port" label={t`Port`} inputMode="numeric" />
    </FormSheet>
  );
}
