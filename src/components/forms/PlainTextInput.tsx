import { containsDevanagari } from "@worship/core/text/devanagari";
import { SIZES } from "@worship/tokens";
import type { ReactNode, Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { getTextStyle } from "../text/text-style";
import { useColors } from "../theme/use-theme";

export interface PlainTextInputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

/** A themed input without a frame. Its container must show the focus. */
export function PlainTextInput({ style, ...props }: PlainTextInputProps): ReactNode {
  const colors = useColors();
  const { lineHeight, ...textStyle } = getTextStyle(
    "body",
    containsDevanagari(props.value || props.placeholder || ""),
  );
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.gold}
      {...props}
      // A line height shifts the text of a single-line input off centre on iOS.
      style={[
        textStyle,
        styles.input,
        { color: colors.text },
        props.multiline && { lineHeight },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
