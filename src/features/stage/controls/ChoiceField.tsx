import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import type { ChoiceProps } from "@/src/components/controls/choice";
import { useFormErrorText } from "@/src/components/forms/FormTextField";
import { SelectField } from "@/src/components/forms/SelectField";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";

/** A field that opens its options in a sheet. */
export function ChoiceField<Value>({
  error,
  ...choice
}: ChoiceProps<Value> & { error?: string }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const valueText =
    choice.options.find(({ value }) => value === choice.value)?.label ?? t`Not chosen`;
  return (
    <>
      <SelectField
        label={choice.label}
        error={error}
        valueText={valueText}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface FormChoiceFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends Pick<ChoiceProps<FieldPathValue<Values, Name>>, "label" | "options"> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: Name;
  readonly onChange?: (value: FieldPathValue<Values, Name>) => void;
}

/** A ChoiceField bound to a react-hook-form field. */
export function FormChoiceField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
>({ control, name, onChange, ...props }: FormChoiceFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField
      {...props}
      value={field.value}
      error={useFormErrorText(fieldState.error?.message)}
      onChange={(value) => {
        field.onChange(value);
        onChange?.(value);
      }}
    />
  );
}
