import { useLingui } from "@lingui/react/macro";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { FormProvider, useFormContext, type UseFormReturn } from "react-hook-form";
import {
  type Device,
  DEVICE_TABLES,
  type DeviceKind,
  saveDevice,
} from "@/lib/stage/device-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { DeleteButton } from "./DeleteButton";

interface DeviceFormSheetProps<Kind extends DeviceKind, Values extends { name: string }, Output> {
  readonly kind: Kind;
  /** Undefined for a new record. */
  readonly device: Device<Kind> | undefined;
  readonly title: string;
  readonly submitLabel?: string;
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly createDevice: (id: string, fields: Output) => Device<Kind>;
  readonly onSaved?: (device: Device<Kind>, fields: Output) => void;
  readonly onDeleted?: (deviceId: string) => void;
  readonly onClose: () => void;
  /** The fields after the name. */
  readonly children: ReactNode;
}

function NameField(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<{ name: string }>();
  return <FormTextField control={control} name="name" label={t`Name`} />;
}

/** The `host` and `port` fields of the enclosing DeviceFormSheet. */
export function AddressFields(): ReactNode {
  const { t } = useLingui();
  const { control } = useFormContext<{ host: string; port: string }>();
  return (
    <>
      <FormTextField
        control={control}
        name="host"
        label={t`IP address`}
        hint={t`In its network setup`}
        inputMode="decimal"
      />
      <FormTextField control={control} name="port" label={t`Port`} inputMode="numeric" />
    </>
  );
}

/** Names, saves and deletes a mixer, a camera or a preset. */
export function DeviceFormSheet<Kind extends DeviceKind, Values extends { name: string }, Output>({
  kind,
  device,
  createDevice,
  onSaved,
  onDeleted,
  children,
  ...sheetProps
}: DeviceFormSheetProps<Kind, Values, Output>): ReactNode {
  const database = useDatabase();
  const saveFields = async (fields: Output): Promise<void> => {
    const savedDevice = createDevice(device?.id ?? randomUUID(), fields);
    await saveDevice(database, kind, savedDevice);
    onSaved?.(savedDevice, fields);
  };
  const deleteButton = device && (
    <DeleteButton
      table={DEVICE_TABLES[kind].name}
      record={device}
      onDeleted={() => {
        onDeleted?.(device.id);
        sheetProps.onClose();
      }}
    />
  );
  return (
    <FormSheet {...sheetProps} secondaryAction={deleteButton} onSubmit={saveFields}>
      <FormProvider {...sheetProps.form}>
        <NameField />
        {children}
      </FormProvider>
    </FormSheet>
  );
}
