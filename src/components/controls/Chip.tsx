import { PRESSED_SCALES, RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "style"> {
  readonly label: string;
  readonly isSelected?: boolean;
  readonly icon?: IconName;
  readonly trailingIcon?: IconName;
  /** Truncates a longer label. */
  readonly numberOfLines?: number;
}

/** A 32-high chip inside a full-size touch target. A selected chip shows a tick. */
export function Chip({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  numberOfLines,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "accent" : "text";
  const leadingIcon = isSelected ? "check" : icon;
  return (
    <Touchable {...props} pressedScale={PRESSED_SCALES.button} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant="button" color={color} numberOfLines={numberOfLines} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
    justifyContent: "center",
  },
  chip: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.chip, borderColor: colors.gold },
  label: { flexShrink: 1 },
}));
