import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { type SetlistDetails, setlistFormSchema } from "@worship/core/sets/set-forms";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { DateTimeField } from "@/src/components/forms/DateTimeField";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";

interface ServiceFormSheetProps {
  readonly title: string;
  readonly submitLabel?: string;
  readonly initialDetails: SetlistDetails;
  readonly onSubmit: (details: SetlistDetails) => Promise<void>;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

export function ServiceFormSheet({
  initialDetails: { name, serviceDate, startTime, notes },
  children,
  ...sheetProps
}: ServiceFormSheetProps): ReactNode {
  const { t } = useLingui();
  const form = useForm({
    resolver: valibotResolver(setlistFormSchema),
    defaultValues: { name, serviceDate: serviceDate ?? "", startTime: startTime ?? "", notes },
  });
  const { control } = form;
  return (
    <FormSheet {...sheetProps} form={form}>
      <FormTextField control={control} name="name" label={t`Service name`} />
      <Controller
        control={control}
        name="serviceDate"
        render={({ field }) => (
          <DateTimeField
            mode="date"
            label={t`Date`}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="startTime"
        render={({ field }) => (
          <DateTimeField
            mode="time"
            label={t`Start time`}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {children}
      <FormTextField multiline control={control} name="notes" label={t`Notes`} />
    </FormSheet>
  );
}
