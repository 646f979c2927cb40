import { SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";

interface SelectFieldProps extends Pick<FieldFrameProps, "label" | "hint" | "error"> {
  readonly valueText: string;
  readonly onPress: () => void;
  /** A button after the value. */
  readonly children?: ReactNode;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  valueText,
  onPress,
  children,
  ...frameProps
}: SelectFieldProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${valueText}`}
        onPress={onPress}
        style={styles.target}
      >
        <Text style={styles.value}>{valueText}</Text>
        <Icon name="menu-down" />
      </Touchable>
      {children}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  value: { flex: 1 },
});
