import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { SONG_LIMITS } from "@worship/core/songs/song";
import {
  type FormErrorCode,
  MAX_FIELD_LENGTH,
  MAX_NOTES_LENGTH,
} from "@worship/core/text/form-schemas";
import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
}

const { minTempo, maxTempo } = SONG_LIMITS;

function describeLengthLimit(maxLength: number): MessageDescriptor {
  return msg`Use at most ${maxLength} characters.`;
}

const ERROR_MESSAGES: Record<FormErrorCode, MessageDescriptor> = {
  required: msg`Fill this in.`,
  "too-long": describeLengthLimit(MAX_FIELD_LENGTH),
  "notes-too-long": describeLengthLimit(MAX_NOTES_LENGTH),
  "body-too-long": describeLengthLimit(SONG_LIMITS.bodyLength),
  "invalid-tempo": msg`Use a number from ${minTempo} to ${maxTempo}.`,
  "invalid-time-signature": msg`Write it like 4/4 or 6/8.`,
  "invalid-duration": msg`Write minutes, like 5, or minutes and seconds, like 4:30.`,
  "invalid-date": msg`Choose a valid date.`,
};

/** Translates a schema message that is a FormErrorCode. Any other message is already translated. */
export function useFormErrorText(message: string | undefined): string | undefined {
  const { t } = useLingui();
  return message && message in ERROR_MESSAGES
    ? t(ERROR_MESSAGES[message as FormErrorCode])
    : message;
}

/** A TextField bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFormErrorText(fieldState.error?.message);
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      error={error}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
