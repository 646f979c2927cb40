import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { PlainTextInput, type PlainTextInputProps } from "./PlainTextInput";

export type TextFieldProps = PlainTextInputProps &
  Pick<FieldFrameProps, "label" | "hint" | "error">;

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <PlainTextInput
        {...inputProps}
        aria-label={label}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { padding: SPACING.md },
  multiline: { minHeight: 96, textAlignVertical: "top" },
});
