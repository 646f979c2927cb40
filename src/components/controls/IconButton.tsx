import { PRESSED_SCALES, RADII, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { Icon, type IconName } from "../text/Icon";
import { createThemedStyles } from "../theme/use-theme";
import { Touchable, type TouchableProps } from "./Touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  readonly icon: IconName;
  /** The spoken label. */
  readonly label: string;
  readonly variant?: "plain" | "tonal" | "filled";
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      pressedScale={PRESSED_SCALES.icon}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon name={icon} color={variant === "filled" ? "onPrimary" : "primary"} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  plain: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  tonal: { backgroundColor: colors.tonal },
  filled: { backgroundColor: colors.primary },
}));
