import { RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable, type TouchableProps } from "../controls/Touchable";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { useHasLargeText } from "../text/use-has-large-text";

export interface ListRowProps extends Omit<TouchableProps, "children"> {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  /** May hold a control only when the row has no `onPress`. */
  readonly trailing?: ReactNode;
  readonly isDestructive?: boolean;
}

/** A row of a menu, sheet or settings card. It is pressable when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactNode {
  // Only a row that is not pressable can hold a wide control, such as a stepper.
  const canWrap = useHasLargeText() && !props.onPress;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? "error" : "primary"} />}
      <View style={[styles.texts, canWrap && styles.wrappingTexts]}>
        <Text color={isDestructive ? "error" : "text"}>{title}</Text>
        {subtitle ? (
          <Text variant="supporting" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!props.onPress)
    return <View style={[styles.row, canWrap && styles.wrappingRow, style]}>{content}</View>;
  return (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.row,
  },
  wrappingRow: { flexWrap: "wrap", alignContent: "center", rowGap: SPACING.xs },
  texts: { flex: 1 },
  wrappingTexts: { minWidth: 140 },
});
